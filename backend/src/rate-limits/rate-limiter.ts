import { later, MINUTE } from '@intercity/domain/durations';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Secret } from '../config/secret';
import { Database } from '../database/database';
import type { Objection } from '../database/pipeline';
import { Deadlines } from '../deadlines/deadlines';
import { RateCount } from './rate-count.entity';

export interface RateLimit {
  name: string;
  max: number;
  /** In milliseconds, from the first use. */
  per: number;
}

const COUNT_AND_FIND_EXCESS = `
  WITH spent AS (
    INSERT INTO rate_counts AS counted (key, count, "resetsAt") VALUES ($1, 1, $3)
    ON CONFLICT (key) DO UPDATE SET
      count = CASE WHEN counted."resetsAt" <= $2 THEN 1 ELSE counted.count + 1 END,
      "resetsAt" = CASE WHEN counted."resetsAt" <= $2 THEN $3 ELSE counted."resetsAt" END
    RETURNING *
  ) SELECT "resetsAt" FROM spent WHERE count > $4`;

const FIND_USED_UP =
  'SELECT "resetsAt" FROM rate_counts WHERE key = $1 AND "resetsAt" > $2 AND count >= $3';

export function minutesUntil(moment: Date, now: Date): number {
  return Math.ceil((moment.getTime() - now.getTime()) / MINUTE);
}

function waitFrom(now: Date): Objection<Pick<RateCount, 'resetsAt'>> {
  return ([used]) =>
    used && new Refusal('RATE_LIMITED', { minutes: minutesUntil(used.resetsAt, now) });
}

/** Counts in the database, so that a limit holds across servers and restarts. */
@Injectable()
export class RateLimiter {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secret: Secret,
    deadlines: Deadlines,
  ) {
    deadlines.expire(RateCount, '"resetsAt" <= $1');
  }

  spend(limit: RateLimit, party: string): Promise<void> {
    const now = this.clock.now();
    const values = [this.keyOf(limit, party), now, later(now, limit.per), limit.max];
    return this.db.ensure(COUNT_AND_FIND_EXCESS, values, waitFrom(now));
  }

  /** For a limit that counts only the attempts that fail. */
  assertSomeLeft(limit: RateLimit, party: string): Promise<void> {
    const now = this.clock.now();
    return this.db.ensure(FIND_USED_UP, [this.keyOf(limit, party), now, limit.max], waitFrom(now));
  }

  /** For an attempt that should not count after all. */
  async giveBack(limit: RateLimit, party: string): Promise<void> {
    await this.db.manager.decrement(RateCount, { key: this.keyOf(limit, party) }, 'count', 1);
  }

  private keyOf({ name }: RateLimit, party: string): string {
    return this.secret.hash(`${name}:${party}`);
  }
}
