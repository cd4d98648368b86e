import { toInstant } from '@intercity/domain/cairo-time';
import { Injectable } from '@nestjs/common';
import type { AuditEntry } from '../audit/audit-entry.entity';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { newestFirst, type Page, pageOf } from '../paging/paging';
import { AccountDeleted } from '../users/account.events';
import { profileSql } from '../users/public-profile';
import type { AuditQuery } from './operators.requests';
import type { AuditEntryView } from './operators.responses';

const PERSON_ID = `coalesce((details->>'userId')::uuid, (details->>'ownerId')::uuid, "subjectId")`;

const ENTRIES = `
  SELECT entry.*, operators.name AS "operatorName",
    ${profileSql(PERSON_ID)} AS person
  FROM audit_entries entry JOIN operators ON operators.id = entry."operatorId"
  WHERE ($1::uuid IS NULL OR "operatorId" = $1) AND NOT ($2 AND action LIKE '%.viewed')
    AND entry.id < $3
  ORDER BY entry.id DESC LIMIT $4`;

@Injectable()
export class AuditLog {
  constructor(
    private readonly db: Database,
    events: EventBus,
  ) {
    // The entry stays, but a reason that an operator typed can name the person.
    events.on(AccountDeleted, ({ userId }) =>
      db.write(
        `UPDATE audit_entries SET details = details - 'reason'
         WHERE details ? 'reason' AND ${PERSON_ID} = $1`,
        [userId],
      ),
    );
  }

  async list(query: AuditQuery): Promise<Page<AuditEntryView>> {
    const rows = await this.db.rows<AuditEntry & Pick<AuditEntryView, 'operatorName' | 'person'>>(
      ENTRIES,
      [query.operatorId, query.decisionsOnly, ...newestFirst(query)],
    );
    return pageOf(rows, query, (row) => ({ ...row, createdAt: toInstant(row.createdAt) }));
  }
}
