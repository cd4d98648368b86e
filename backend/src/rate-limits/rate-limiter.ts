import { later, MINUTE } from '@intercity/domain/durations';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Secret } from '../config/secret';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { RateCount } from './rate-count.entity';

export interface RateLimit {
  name: string;
  max: number;
  /** In milliseconds, from the first use. */
  per: number;
}

export function minutesUntil(moment: Date, now: Date): number {
  return Math.ceil((moment.getTime() - now.getTime()) / MINUTE);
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

  async spend(limit: RateLimit, party: string): Promise<void> {
    const now = this.clock.now();
    const { count, resetsAt } = await this.db.one<RateCount>(
      `INSERT INTO rate_counts AS counted (key, count, "resetsAt") VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         count = CASE WHEN counted."resetsAt" <= $2 THEN 1 ELSE counted.count + 1 END,
         "resetsAt" = CASE WHEN counted."resetsAt" <= $2 THEN $3 ELSE counted."resetsAt" END
       RETURNING *`,
      [this.keyOf(limit, party), now, later(now, limit.per)],
    );
    if (count > limit.max) {
      throw new Refusal('RATE_LIMITED', { minutes: minutesUntil(resetsAt, now) });
    }
  }

  /** For an attempt that should not count after all. */
  async giveBack(limit: RateLimit, party: string): Promise<void> {
    await this.db.manager.decrement(RateCount, { key: this.keyOf(limit, party) }, 'count', 1);
  }

  private keyOf({ name }: RateLimit, party: string): string {
    return this.secret.hash(`${name}:${party}`);
  }
}
