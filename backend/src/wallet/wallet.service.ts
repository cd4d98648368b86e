import { type Piastres, piastres } from '@intercity/domain/money';
import type { Subject } from '@intercity/domain/subject';
import type { ReportableEarning } from '@intercity/domain/withdrawals';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { FEES, Ledger, PAYOUTS, spendableOf, TOP_UPS } from './ledger';
import type { Cause } from './movement';
import { Transaction } from './transaction.entity';
import { Wallet } from './wallet.entity';

/** A top-up or a withdrawal. */
interface Transfer {
  id: string;
  userId: string;
  amount: Piastres;
}

interface OperatorRefund {
  payerId: string;
  payeeId: string;
  amount: Piastres;
  subject: Subject;
}

const OF_USER = 'SELECT * FROM wallets WHERE "userId" = $1';

const causeOf = (kind: 'top_up' | 'withdrawal', refId: string): Cause => ({
  purpose: kind,
  refKind: kind,
  refId,
});

/** Money that enters, leaves or is corrected. Call these inside the command's transaction. */
@Injectable()
export class WalletService {
  constructor(
    private readonly db: Database,
    private readonly ledger: Ledger,
  ) {}

  async open(userId: string): Promise<void> {
    await this.db.insert(Wallet, { userId, balance: piastres(0), held: piastres(0) });
  }

  walletOf(userId: string): Promise<Wallet> {
    return this.db.one<Wallet>(OF_USER, [userId]);
  }

  /** A command that will touch several people's wallets locks them all first. */
  lock(userIds: readonly string[]): Promise<void> {
    return this.ledger.lock(userIds);
  }

  lockOne(userId: string): Promise<Wallet> {
    return this.db.one<Wallet>(`${OF_USER} FOR NO KEY UPDATE`, [userId]);
  }

  earningsReportableAt(userId: string, moment: Date): Promise<ReportableEarning[]> {
    return this.db.rows<ReportableEarning>(
      `SELECT amount, "reportableUntil" FROM transactions
       WHERE "userId" = $1 AND "reportableUntil" > $2`,
      [userId, moment],
    );
  }

  credit({ id, userId, amount }: Transfer): Promise<void> {
    return this.ledger.post(
      causeOf('top_up', id),
      [{ from: TOP_UPS, to: spendableOf(userId), amount }],
      [{ userId, type: 'topup', amount }],
    );
  }

  logFailedTopUp({ id, userId, amount }: Transfer): Promise<void> {
    return this.ledger.post(
      causeOf('top_up', id),
      [],
      [{ userId, type: 'topup', amount, status: 'failed' }],
    );
  }

  withdraw({ id, userId, amount }: Transfer): Promise<void> {
    return this.ledger.post(
      causeOf('withdrawal', id),
      [{ from: spendableOf(userId), to: PAYOUTS, amount }],
      [{ userId, type: 'withdrawal', amount, status: 'pending' }],
    );
  }

  /** A failed withdrawal goes back to the balance. */
  async endWithdrawal({ id, userId, amount }: Transfer, status: 'done' | 'failed'): Promise<void> {
    await this.db.manager.update(
      Transaction,
      { userId, refId: id, type: 'withdrawal' },
      { status },
    );
    if (status === 'done') return;
    await this.ledger.post(
      causeOf('withdrawal', id),
      [{ from: PAYOUTS, to: spendableOf(userId), amount }],
      [{ userId, type: 'refund', amount }],
    );
  }

  /** Returns what came from the payee's balance. The fee account covers the rest. */
  async refund({ payerId, payeeId, amount, subject }: OperatorRefund): Promise<Piastres> {
    await this.ledger.lock([payerId, payeeId]);
    const fromPayee = piastres(Math.min(amount, (await this.walletOf(payeeId)).balance));
    await this.ledger.post(
      { purpose: 'operator_refund', refKind: subject.kind, refId: subject.id },
      [
        { from: spendableOf(payeeId), to: spendableOf(payerId), amount: fromPayee },
        { from: FEES, to: spendableOf(payerId), amount: piastres(amount - fromPayee) },
      ],
      [
        { userId: payeeId, type: 'payment', amount: fromPayee },
        { userId: payerId, type: 'refund', amount },
      ],
    );
    return fromPayee;
  }

  /** For a person who closes their account and chooses to give up what is left. */
  forfeit(userId: string, amount: Piastres): Promise<void> {
    return this.ledger.post(
      { purpose: 'closed_account', refKind: 'user', refId: userId },
      [{ from: spendableOf(userId), to: FEES, amount }],
      [{ userId, type: 'payment', amount }],
    );
  }
}
