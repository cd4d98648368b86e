import { toInstant } from '@intercity/domain/cairo-time';
import { later } from '@intercity/domain/durations';
import { Refusal } from '@intercity/domain/refusal';
import { assertTransition } from '@intercity/domain/status';
import {
  ACCOUNT_KEPT,
  PAYOUT_RESERVATION,
  type PayoutObstacle,
} from '@intercity/domain/withdrawals';
import { Injectable } from '@nestjs/common';
import { Audit } from '../audit/audit';
import { CasesService } from '../cases/cases.service';
import { isReportedSql } from '../cases/cases.sql';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { History } from '../history/history';
import { PushSender } from '../notifications/push-sender';
import { type Page, pageOf, queueOrder } from '../paging/paging';
import { Realtime } from '../realtime/realtime';
import { User } from '../users/user.entity';
import { UsersService } from '../users/users.service';
import { WalletService } from '../wallet/wallet.service';
import { ClosingWithdrawals } from './closing-withdrawals';
import { Withdrawal } from './withdrawal.entity';
import { ClosingWithdrawalPaid } from './withdrawal.events';
import type { PayoutQuery } from './withdrawals.requests';
import { type PayoutReservation, type PayoutView, toWithdrawalView } from './withdrawals.responses';

type Decision = { status: 'paid'; reference: string } | { status: 'rejected'; reason: string };
type QueuedWithdrawal = Withdrawal & { isReported: boolean; operatorName: string };

const UNRESERVED = { reservedBy: null, reservedUntil: null };

const WITH_STATUS = `
  SELECT *, ${isReportedSql('withdrawals."userId"')} AS "isReported",
    (SELECT name FROM operators WHERE id = withdrawals."reservedBy") AS "operatorName"
  FROM withdrawals WHERE status = $1`;

/** How a withdrawal is paid, or goes back to the wallet. */
@Injectable()
export class Payouts {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly history: History,
    private readonly audit: Audit,
    private readonly users: UsersService,
    private readonly wallets: WalletService,
    private readonly cases: CasesService,
    private readonly closings: ClosingWithdrawals,
    private readonly events: EventBus,
    private readonly push: PushSender,
    private readonly realtime: Realtime,
  ) {}

  async list(operatorId: string, query: PayoutQuery): Promise<Page<PayoutView>> {
    const [order, bounds] = queueOrder(query, query.status === 'requested');
    const rows = await this.db.rows<QueuedWithdrawal>(`${WITH_STATUS} AND ${order}`, [
      query.status,
      ...bounds,
    ]);
    const judged = await Promise.all(
      rows.map(async (row) => ({ ...row, obstacle: await this.obstacleTo(row, row.isReported) })),
    );
    return pageOf(await this.users.withAccounts(judged), query, (row) => ({
      ...toWithdrawalView(row),
      user: row.user,
      obstacle: row.obstacle,
      reservation: this.reservationOf(row, operatorId),
    }));
  }

  /** The transfer is sent outside this system, so only taking turns stops it being sent twice. */
  reserve(operatorId: string, id: string): Promise<void> {
    return this.db.transaction(async () => {
      const withdrawal = await this.db.lock(Withdrawal, id);
      assertTransition(Withdrawal.transitions, withdrawal.status, 'paid');
      this.assertFreeFor(operatorId, withdrawal);
      await this.assertPayable(withdrawal);
      await this.db.update(Withdrawal, withdrawal, {
        reservedBy: operatorId,
        reservedUntil: later(this.clock.now(), PAYOUT_RESERVATION),
      });
      this.realtime.refreshOperators();
    });
  }

  release(operatorId: string, id: string): Promise<void> {
    return this.db.transaction(async () => {
      const withdrawal = await this.db.lock(Withdrawal, id);
      if (withdrawal.reservedBy !== operatorId) return;
      await this.db.update(Withdrawal, withdrawal, UNRESERVED);
      this.realtime.refreshOperators();
    });
  }

  /** A transfer that was sent is recorded whoever holds the reservation, which then stops them. */
  decide(operatorId: string, id: string, decision: Decision): Promise<Withdrawal> {
    return this.db.transaction(async () => {
      const { status } = decision;
      const { userId, amount, isClosing } = await this.db.get(Withdrawal, id);
      // Paying it deletes the person, who comes before their wallet in the lock order.
      if (isClosing) await this.db.lock(User, userId);
      const withdrawal = await this.db.lock(Withdrawal, id);
      if (status === 'paid') await this.assertPayable(withdrawal);
      else this.assertFreeFor(operatorId, withdrawal);

      await this.end(withdrawal, decision);
      await this.audit.record(operatorId, `withdrawal.${status}`, id, { userId, amount });
      await this.push.deliver(userId, {
        type: `withdrawal_${status}`,
        subject: { kind: 'withdrawal', id },
        details: { amount },
      });
      if (status === 'rejected' || !isClosing) return withdrawal;
      await this.events.publish(new ClosingWithdrawalPaid(userId));
      return this.db.get(Withdrawal, id);
    });
  }

  /** For a person who keeps their account after all. Whoever reserved it may have sent the money. */
  callOff(id: string): Promise<void> {
    return this.db.transaction(async () => {
      const withdrawal = await this.db.lock(Withdrawal, id);
      if (withdrawal.reservedBy) throw new Refusal('CLOSING_UNDER_WAY');
      await this.end(withdrawal, { status: 'rejected', reason: ACCOUNT_KEPT });
    });
  }

  private async end(withdrawal: Withdrawal, decision: Decision): Promise<void> {
    const changes = { ...decision, ...UNRESERVED, decidedAt: this.clock.now() };
    await this.history.move(Withdrawal, withdrawal, decision.status, changes);
    await this.wallets.endWithdrawal(withdrawal, decision.status === 'paid' ? 'done' : 'failed');
    this.realtime.refreshOperators();
  }

  private assertFreeFor(operatorId: string, { reservedBy, reservedUntil }: Withdrawal): void {
    if (reservedBy !== operatorId && reservedUntil && reservedUntil > this.clock.now()) {
      throw new Refusal('PAYOUT_RESERVED');
    }
  }

  private reservationOf(
    { reservedBy, reservedUntil, operatorName }: QueuedWithdrawal,
    operatorId: string,
  ): PayoutReservation | null {
    return (
      reservedUntil && {
        operatorName,
        isMine: reservedBy === operatorId,
        until: toInstant(reservedUntil),
        hasLapsed: reservedUntil <= this.clock.now(),
      }
    );
  }

  private async assertPayable(withdrawal: Withdrawal): Promise<void> {
    const isReported = await this.cases.isReported(withdrawal.userId);
    const obstacle = await this.obstacleTo(withdrawal, isReported);
    if (obstacle === 'open_report') throw new Refusal('PAYOUT_AWAITS_REPORT');
    if (obstacle === 'account_in_use') throw new Refusal('ACCOUNT_BACK_IN_USE');
    if (obstacle) throw new Refusal('PAYOUT_TOO_EARLY', { at: toInstant(withdrawal.payableAt) });
  }

  private async obstacleTo(
    { userId, status, payableAt, isClosing, reservedBy }: Withdrawal,
    isReported: boolean,
  ): Promise<PayoutObstacle | null> {
    if (status !== 'requested') return null;
    if (isReported) return 'open_report';
    // Once it is reserved the money may have gone, and that must be recorded whatever followed.
    if (isClosing && !reservedBy && (await this.closings.isAccountInUse(userId)))
      return 'account_in_use';
    return payableAt > this.clock.now() ? 'recent_earnings' : null;
  }
}
