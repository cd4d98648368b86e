import { caseKindOf, type CaseReason, type CaseSubjectKind } from '@intercity/domain/cases';
import type { Point } from '@intercity/domain/distance';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Audit } from '../audit/audit';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { History } from '../history/history';
import { Realtime } from '../realtime/realtime';
import { AccountDeletionAsked } from '../users/account.events';
import { Case } from './case.entity';
import { isReportedSql } from './cases.sql';

interface NewCase {
  /** Decides whether it is an SOS, a dispute or a report. */
  reason: CaseReason;
  subject: { kind: CaseSubjectKind; id: string };
  /** The trip that a booking is on. */
  tripId?: string;
  reporterId?: string;
  againstId?: string;
  note?: string;
  position?: Point;
}

export interface Ruling {
  operatorId: string;
  resolution: string;
}

const ALREADY_OPEN = `
  SELECT * FROM cases WHERE "subjectId" = $1 AND kind = $2 AND status = 'open'
    AND CASE kind WHEN 'dispute' THEN reason = $3 ELSE "reporterId" = $4 END
  FOR NO KEY UPDATE`;

@Injectable()
export class CasesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly history: History,
    private readonly audit: Audit,
    private readonly realtime: Realtime,
    events: EventBus,
  ) {
    events.on(AccountDeletionAsked, async ({ userId }) => {
      if (await this.isReported(userId)) throw new Refusal('REPORT_UNDER_REVIEW');
    });
  }

  /** Opening it again while it is open gives the same case, with any newer position. */
  open({ subject, reason, position, ...given }: NewCase): Promise<Case> {
    return this.db.transaction(async () => {
      const kind = caseKindOf(reason);
      this.realtime.refreshOperators();
      await this.db.lockName(`case ${subject.id}`);
      const open = await this.db.row<Case>(ALREADY_OPEN, [
        subject.id,
        kind,
        reason,
        given.reporterId,
      ]);
      if (open) {
        await this.db.update(Case, open, { position });
        return open;
      }
      return this.db.insert(Case, {
        id: newId(),
        createdAt: this.clock.now(),
        kind,
        reason,
        status: 'open',
        subjectKind: subject.kind,
        subjectId: subject.id,
        tripId: subject.kind === 'trip' ? subject.id : (given.tripId ?? null),
        reporterId: given.reporterId ?? null,
        againstId: given.againstId ?? null,
        note: given.note ?? '',
        position: position ?? null,
        resolution: null,
        resolvedAt: null,
        resolvedById: null,
      });
    });
  }

  /** Takes a locked case. Without a ruling, the two sides settled it themselves. */
  async resolve(locked: Case, ruling?: Ruling): Promise<void> {
    await this.history.move(Case, locked, 'resolved', {
      resolvedAt: this.clock.now(),
      resolvedById: ruling?.operatorId,
      resolution: ruling?.resolution,
    });
    const userId = locked.againstId ?? locked.reporterId;
    if (ruling) {
      await this.audit.record(
        ruling.operatorId,
        'case.resolved',
        locked.id,
        userId ? { userId } : {},
      );
    }
    this.realtime.refreshOperators();
  }

  /** Call it in the transaction that ends what was disputed. Does nothing if none is open. */
  async resolveDisputes(rentalId: string, ruling?: Ruling): Promise<void> {
    const disputes = await this.db.rows<Case>(
      `SELECT * FROM cases WHERE "subjectId" = $1 AND kind = 'dispute' AND status = 'open'
       ORDER BY id FOR NO KEY UPDATE`,
      [rentalId],
    );
    for (const dispute of disputes) await this.resolve(dispute, ruling);
  }

  isReported(userId: string): Promise<boolean> {
    return this.db.exists(`SELECT WHERE ${isReportedSql('$1')}`, [userId]);
  }

  /** Removes where people were when they pressed SOS on this trip. */
  async forgetPositions(tripId: string): Promise<void> {
    await this.db.write('UPDATE cases SET position = NULL WHERE "subjectId" = $1', [tripId]);
  }
}
