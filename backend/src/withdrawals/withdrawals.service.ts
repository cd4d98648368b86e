import { piastres } from '@intercity/domain/money';
import { attempt, Refusal } from '@intercity/domain/refusal';
import {
  assertWithdrawable,
  earliestPayout,
  readPayoutAccount,
} from '@intercity/domain/withdrawals';
import { Injectable } from '@nestjs/common';
import { isReportedSql } from '../cases/cases.sql';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { newestFirst, type PageQuery } from '../paging/paging';
import { Realtime } from '../realtime/realtime';
import { AccountDeleted, AccountDeletionAsked } from '../users/account.events';
import { UsersService } from '../users/users.service';
import { WalletService } from '../wallet/wallet.service';
import { Withdrawal } from './withdrawal.entity';
import type { NewWithdrawal } from './withdrawals.requests';

const OF_USER = 'SELECT * FROM withdrawals WHERE "userId" = $1';
const ORDINARY_AND_WAITING = `${OF_USER} AND status = 'requested' AND NOT "isClosing" LIMIT 1`;
const ONE_OF_USER = `
  SELECT *, status = 'requested' AND ${isReportedSql('withdrawals."userId"')} AS "awaitsReport"
  FROM withdrawals WHERE "userId" = $1 AND id = $2`;

@Injectable()
export class WithdrawalsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly wallets: WalletService,
    private readonly realtime: Realtime,
    events: EventBus,
  ) {
    events.on(AccountDeletionAsked, async ({ userId }) => {
      if (await db.exists(ORDINARY_AND_WAITING, [userId]))
        throw new Refusal('WITHDRAWAL_STILL_OPEN');
    });
    events.on(AccountDeleted, ({ userId }) =>
      db.manager.update(Withdrawal, { userId }, { accountDetails: '', reason: null }),
    );
  }

  listOf(userId: string, query: PageQuery): Promise<Withdrawal[]> {
    return this.db.rows<Withdrawal>(`${OF_USER} AND id < $2 ORDER BY id DESC LIMIT $3`, [
      userId,
      ...newestFirst(query),
    ]);
  }

  getOwn(userId: string, id: string): Promise<Withdrawal & { awaitsReport: boolean }> {
    return this.db.one(ONE_OF_USER, [userId, id]);
  }

  /** A closing withdrawal has no minimum, and takes exactly the whole balance. */
  request(
    userId: string,
    { amount, method, accountDetails: typed }: NewWithdrawal,
    { isClosing = false } = {},
  ): Promise<Withdrawal> {
    return this.db.transaction(async () => {
      const accountDetails = attempt(() => readPayoutAccount(typed, method));
      if (accountDetails instanceof Refusal) throw accountDetails.at('accountDetails');
      await this.users.lockLive(userId);
      const { balance, held } = await this.wallets.lockOne(userId);
      assertWithdrawable(amount, balance, isClosing);

      const createdAt = this.clock.now();
      const earnings = await this.wallets.earningsReportableAt(userId, createdAt);
      const withdrawal = await this.db.insert(Withdrawal, {
        id: newId(),
        createdAt,
        userId,
        amount,
        method,
        accountDetails,
        status: 'requested',
        isClosing,
        payableAt: earliestPayout(earnings, piastres(balance + held - amount), createdAt),
        reservedBy: null,
        reservedUntil: null,
        reference: null,
        reason: null,
        decidedAt: null,
      });
      await this.wallets.withdraw(withdrawal);
      this.realtime.refreshOperators();
      return withdrawal;
    });
  }
}
