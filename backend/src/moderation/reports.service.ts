import { MAX_REPORTS_A_DAY, reportableReasons } from '@intercity/domain/cases';
import { DAY } from '@intercity/domain/durations';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Case } from '../cases/case.entity';
import { CasesService, type Ruling } from '../cases/cases.service';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { type Deal, Deals } from '../deals/deals';
import { PushSender } from '../notifications/push-sender';
import { type RateLimit, RateLimiter } from '../rate-limits/rate-limiter';
import { ServiceJobs } from '../service-requests/service-jobs';
import { UsersService } from '../users/users.service';
import { Statement } from '../wallet/statement';
import type { NewReport, ReportSubject } from './moderation.requests';
import { type Reporting, toReportView } from './reports.responses';

const REPORTS: RateLimit = { name: 'reports', max: MAX_REPORTS_A_DAY, per: DAY };

const EARNINGS = `
  SELECT max("reportableUntil") AS "withheldUntil" FROM transactions
  WHERE "userId" = $1 AND "refId" = $2 AND "reportableUntil" IS NOT NULL`;

@Injectable()
export class ReportsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly deals: Deals,
    private readonly statement: Statement,
    private readonly jobs: ServiceJobs,
    private readonly cases: CasesService,
    private readonly users: UsersService,
    private readonly limiter: RateLimiter,
    private readonly push: PushSender,
  ) {}

  async reportingOn(userId: string, { kind, id }: ReportSubject): Promise<Reporting> {
    return this.reportingFor(userId, await this.deals.get(kind, id));
  }

  file(reporterId: string, { subject, reason, note }: NewReport): Promise<Case> {
    return this.db.transaction(async () => {
      await this.limiter.spend(REPORTS, reporterId);
      if (subject.kind === 'service_request') await this.jobs.lockUpToDate(subject.id);
      const deal = await this.deals.get(subject.kind, subject.id);
      const { against, reasons, latest } = await this.reportingFor(reporterId, deal);
      if (latest?.status === 'open') throw new Refusal('ALREADY_REPORTED');
      if (!reasons.includes(reason)) throw new Refusal('REPORTING_CLOSED').at('reason');
      const { tripId } = deal;
      return this.cases.open({ subject, reason, note, reporterId, againstId: against.id, tripId });
    });
  }

  /** Closes a report or an SOS. */
  answer(caseId: string, ruling: Ruling): Promise<void> {
    return this.db.transaction(async () => {
      const open = await this.db.lock(Case, caseId);
      if (open.kind === 'dispute') throw new Refusal('DISPUTE_NEEDS_RULING');
      await this.cases.resolve(open, ruling);
      if (open.kind !== 'report' || !open.reporterId) return;
      const subject = { kind: open.subjectKind, id: open.subjectId };
      await this.push.deliver(open.reporterId, { type: 'report_resolved', subject });
    });
  }

  private async reportingFor(userId: string, deal: Deal): Promise<Reporting> {
    const againstId = await this.otherSideOf(userId, deal);
    if (!againstId || deal.stage === 'unagreed') throw new Refusal('NOTHING_TO_REPORT');
    const earnings = await this.db.one<{ withheldUntil: Date | null }>(EARNINGS, [
      deal.providerId,
      deal.id,
    ]);
    const latest = await this.db.row<Case>(
      `SELECT * FROM cases WHERE "subjectId" = $1 AND "reporterId" = $2 AND kind = 'report'
       ORDER BY id DESC LIMIT 1`,
      [deal.id, userId],
    );
    return {
      against: await this.users.publicProfileOf(againstId),
      reasons: reportableReasons({ ...deal, ...earnings }, this.clock.now()),
      latest: latest ? toReportView(latest) : null,
    };
  }

  /** A companion is not a party to the booking, but paid for a seat of it. */
  private async otherSideOf(userId: string, deal: Deal): Promise<string | null> {
    if (userId === deal.providerId) return deal.customerId;
    const hasPaid = userId === deal.customerId || (await this.statement.mentions(userId, deal.id));
    if (!hasPaid) throw new Refusal('NOT_FOUND');
    return deal.providerId;
  }
}
