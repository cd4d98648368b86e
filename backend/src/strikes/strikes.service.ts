import { cairoDate, toInstant } from '@intercity/domain/cairo-time';
import { Refusal } from '@intercity/domain/refusal';
import { postingPausedUntil, strikesCountingAt } from '@intercity/domain/strikes';
import type { Subject } from '@intercity/domain/subject';
import { Injectable } from '@nestjs/common';
import { Audit } from '../audit/audit';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { PushSender } from '../notifications/push-sender';
import { newestFirst, pageOf, type PageQuery } from '../paging/paging';
import { Strike } from './strike.entity';
import { type StrikeRecord, toStrikeView } from './strikes.responses';

@Injectable()
export class StrikesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly audit: Audit,
    private readonly push: PushSender,
  ) {}

  /** Notes a driver's or owner's cancellation. `stranded` says that someone had been accepted. */
  async record(userId: string, subject: Subject, stranded: boolean): Promise<void> {
    const strike = { userId, subject, stranded, waivedAt: null };
    await this.db.insert(Strike, { id: newId(), createdAt: this.clock.now(), ...strike });
    const until = stranded && toInstant(await this.pausedUntil(userId));
    if (until) {
      await this.push.deliver(userId, {
        type: 'posting_paused',
        subject,
        details: { role: 'driver', until },
      });
    }
  }

  /** When the person could post again, were they to strand people `moreStrikes` times now. */
  async pausedUntil(userId: string, moreStrikes = 0): Promise<Date | null> {
    const now = this.clock.now();
    const more = Array.from({ length: moreStrikes }, () => now);
    return postingPausedUntil([...(await this.strandingTimes(userId)), ...more], now);
  }

  async assertMayPost(userId: string): Promise<void> {
    const until = await this.pausedUntil(userId);
    if (until) throw new Refusal('POSTING_PAUSED', { date: cairoDate(until) });
  }

  async recordOf(userId: string, query: PageQuery): Promise<StrikeRecord> {
    const now = this.clock.now();
    const struckAt = await this.strandingTimes(userId);
    const strikes = await this.db.rows<Strike>(
      'SELECT * FROM strikes WHERE "userId" = $1 AND id < $2 ORDER BY id DESC LIMIT $3',
      [userId, ...newestFirst(query)],
    );
    return {
      ...pageOf(strikes, query, toStrikeView),
      counting: strikesCountingAt(struckAt, now),
      pausedUntil: toInstant(postingPausedUntil(struckAt, now)),
    };
  }

  waive(operatorId: string, strikeId: string, reason: string): Promise<Strike> {
    return this.db.transaction(async () => {
      const strike = await this.db.lock(Strike, strikeId);
      if (strike.waivedAt) throw new Refusal('WRONG_STATUS', { status: 'waived' });
      await this.db.update(Strike, strike, { waivedAt: this.clock.now() });
      await this.audit.record(operatorId, 'strike.waived', strike.userId, { strikeId, reason });
      await this.push.deliver(strike.userId, {
        type: 'strike_waived',
        subject: strike.subject,
        details: { role: 'driver' },
      });
      return strike;
    });
  }

  private async strandingTimes(userId: string): Promise<Date[]> {
    const strikes = await this.db.rows<Pick<Strike, 'createdAt'>>(
      'SELECT "createdAt" FROM strikes WHERE "userId" = $1 AND stranded AND "waivedAt" IS NULL',
      [userId],
    );
    return strikes.map(({ createdAt }) => createdAt);
  }
}
