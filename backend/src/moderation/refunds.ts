import { assertRefundable } from '@intercity/domain/cases';
import { type Piastres, piastres } from '@intercity/domain/money';
import { Refusal } from '@intercity/domain/refusal';
import type { Subject } from '@intercity/domain/subject';
import { Injectable } from '@nestjs/common';
import { Audit } from '../audit/audit';
import { Case } from '../cases/case.entity';
import { Database } from '../database/database';
import { PushSender } from '../notifications/push-sender';
import { ServiceJobs } from '../service-requests/service-jobs';
import { profileSql } from '../users/public-profile';
import { WalletService } from '../wallet/wallet.service';
import { CASE_SUBJECT, type CaseSubject } from './case-subjects';
import type { CasePayment } from './cases.responses';
import type { CaseRefund } from './moderation.requests';

const PAYMENTS = `
  WITH totals AS (
    SELECT "userId", false AS "isHeld",
      sum(amount) FILTER (WHERE purpose <> 'operator_refund') AS paid,
      coalesce(sum(amount) FILTER (WHERE type = 'refund'), 0) AS refunded
    FROM transactions WHERE "refId" = $1 AND (type = 'payment' OR purpose = 'operator_refund')
    GROUP BY 1
    UNION ALL
    SELECT "payerId", true, amount, 0
    FROM service_requests job JOIN holds ON holds.id = job."holdId"
    WHERE job.id = $1 AND holds."endedAt" IS NULL
  )
  SELECT ${profileSql('users.id')} AS payer, paid, "isHeld",
    CASE WHEN "deletedAt" IS NULL THEN paid - refunded ELSE 0 END AS refundable
  FROM totals JOIN users ON users.id = "userId" WHERE paid > 0 ORDER BY users.id`;

@Injectable()
export class Refunds {
  constructor(
    private readonly db: Database,
    private readonly wallets: WalletService,
    private readonly jobs: ServiceJobs,
    private readonly push: PushSender,
    private readonly audit: Audit,
  ) {}

  /** One for each payer, since companions pay for their own seats. */
  paymentsFor(subjectId: string): Promise<CasePayment[]> {
    return this.db.rows<CasePayment>(PAYMENTS, [subjectId]);
  }

  grant(operatorId: string, caseId: string, refund: CaseRefund): Promise<void> {
    const { payerId, amount, expectedRefundable } = refund;
    return this.db.transaction(async () => {
      const { subjectKind: kind, subjectId: id } = await this.db.get(Case, caseId);
      if (kind === 'service_request') await this.jobs.lockUpToDate(id);
      const { providerId } = await this.db.one<CaseSubject>(CASE_SUBJECT[kind], [id]);
      await this.wallets.lock([payerId, providerId]);

      const payment = (await this.paymentsFor(id)).find(({ payer }) => payer.id === payerId);
      const refundable = payment?.refundable ?? piastres(0);
      if (refundable !== (expectedRefundable ?? refundable)) throw new Refusal('ALREADY_REFUNDED');
      assertRefundable(amount, refundable);

      if (payment?.isHeld) await this.jobs.refundFromHold(id, amount);
      else await this.takeBack(providerId, payerId, amount, { kind, id });
      await this.audit.record(operatorId, 'case.refunded', caseId, { userId: payerId, amount });
    });
  }

  private async takeBack(
    payeeId: string,
    payerId: string,
    amount: Piastres,
    subject: Subject,
  ): Promise<void> {
    const charged = await this.wallets.refund({ payerId, payeeId, amount, subject });
    await this.push.deliver(payerId, { type: 'refund_granted', subject, details: { amount } });
    if (charged === 0) return;
    await this.push.deliver(payeeId, {
      type: 'refund_charged',
      subject,
      details: { amount: charged },
    });
  }
}
