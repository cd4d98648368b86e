import { Refusal } from '@intercity/domain/refusal';
import { assertTransition } from '@intercity/domain/status';
import type { TopUpStatus } from '@intercity/domain/top-ups';
import { Injectable } from '@nestjs/common';
import { Audit } from '../audit/audit';
import { Database } from '../database/database';
import { PushSender } from '../notifications/push-sender';
import { PaymentSessions } from './payment-sessions';
import { TopUp } from './top-up.entity';
import { TopUpsService } from './top-ups.service';

/** With no provider to report on a payment, a person does: the payer, or an operator. */
@Injectable()
export class TopUpDecisions {
  constructor(
    private readonly db: Database,
    private readonly audit: Audit,
    private readonly push: PushSender,
    private readonly sessions: PaymentSessions,
    private readonly topUps: TopUpsService,
  ) {}

  /** Saying the same again changes nothing. */
  byPayer(
    userId: string,
    id: string,
    gateway: TopUp['gateway'],
    status: TopUpStatus,
  ): Promise<TopUp> {
    return this.db.transaction(async () => {
      const topUp = await this.topUps.poll(userId, id);
      if (topUp.gateway !== gateway) throw new Refusal('NOT_FOUND');
      if (topUp.status !== status) await this.end(topUp, status);
      return topUp;
    });
  }

  confirmTransfer(operatorId: string, id: string, bankReference: string): Promise<TopUp> {
    return this.byOperator(operatorId, id, 'confirmed', (topUp) =>
      this.end(topUp, 'done', bankReference),
    );
  }

  rejectTransfer(operatorId: string, id: string, reason: string): Promise<TopUp> {
    return this.byOperator(operatorId, id, 'rejected', async (topUp) => {
      await this.end(topUp, 'failed');
      await this.db.update(TopUp, topUp, { reason });
    });
  }

  private byOperator(
    operatorId: string,
    id: string,
    verdict: 'confirmed' | 'rejected',
    apply: (topUp: TopUp) => Promise<void>,
  ): Promise<TopUp> {
    return this.db.transaction(async () => {
      const topUp = await this.db.lock(TopUp, id);
      const { gateway, userId, amount } = topUp;
      if (gateway !== 'transfer') throw new Refusal('NOT_FOUND');
      await apply(topUp);
      await this.audit.record(operatorId, `transfer.${verdict}`, id, { userId, amount });
      await this.push.deliver(userId, {
        type: `transfer_${verdict}`,
        subject: { kind: 'top_up', id },
        details: { amount },
      });
      return topUp;
    });
  }

  private async end(topUp: TopUp, status: TopUpStatus, bankReference?: string): Promise<void> {
    assertTransition(TopUp.transitions, topUp.status, status);
    await this.sessions.end(topUp.reference, status, bankReference);
    await this.topUps.followGateway(topUp);
  }
}
