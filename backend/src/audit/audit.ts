import type { Details } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { AuditEntry } from './audit-entry.entity';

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
}
