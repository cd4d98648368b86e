import { earlier, MINUTE } from '@intercity/domain/durations';
import type { Details } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { AuditEntry } from './audit-entry.entity';

const ONE_SITTING = 15 * MINUTE;

const RECENT_VIEW = `
  SELECT FROM (SELECT * FROM audit_entries WHERE "operatorId" = $1 ORDER BY id DESC LIMIT 20) latest
  WHERE action = $2 AND "subjectId" = $3 AND "createdAt" > $4`;

@Injectable()
export class Audit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Notes what an operator did, such as `withdrawal.paid`. Entries outlive deleted accounts. */
  async record(
    operatorId: string,
    action: `${string}.${string}`,
    subjectId: string | null,
    details: Details = {},
  ): Promise<void> {
    const entry = { operatorId, action, subjectId, details };
    await this.db.insert(AuditEntry, { id: newId(), createdAt: this.clock.now(), ...entry });
  }

  /** For something private that an open page keeps reloading, so one sitting makes one entry. */
  async recordView(
    operatorId: string,
    action: `${string}.viewed`,
    subjectId: string,
    details?: Details,
  ): Promise<void> {
    const since = earlier(this.clock.now(), ONE_SITTING);
    if (await this.db.exists(RECENT_VIEW, [operatorId, action, subjectId, since])) return;
    await this.record(operatorId, action, subjectId, details);
  }
}
