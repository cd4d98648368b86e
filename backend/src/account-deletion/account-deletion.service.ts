import type { Piastres } from '@intercity/domain/money';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { AccountDeletionAsked } from '../users/account.events';
import type { User } from '../users/user.entity';
import { WalletService } from '../wallet/wallet.service';
import { ClosingWithdrawals } from '../withdrawals/closing-withdrawals';
import { Payouts } from '../withdrawals/payouts';
import type { Withdrawal } from '../withdrawals/withdrawal.entity';
import { ClosingWithdrawalPaid } from '../withdrawals/withdrawal.events';
import type { NewWithdrawal } from '../withdrawals/withdrawals.requests';
import { toWithdrawalView } from '../withdrawals/withdrawals.responses';
import { WithdrawalsService } from '../withdrawals/withdrawals.service';
import type { DeletionCheck } from './account-deletion.responses';
import { Erasure } from './erasure';

// Stronger than the usual lock: it also waits for any new row that refers to this user.
const LOCK_LIVE_USER = 'SELECT * FROM users WHERE id = $1 AND "deletedAt" IS NULL FOR UPDATE';

const stillHeld = (held: Piastres): Refusal => new Refusal('MONEY_STILL_HELD', { held });

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly db: Database,
    private readonly events: EventBus,
    private readonly wallets: WalletService,
    private readonly withdrawals: WithdrawalsService,
    private readonly closings: ClosingWithdrawals,
    private readonly payouts: Payouts,
    private readonly erasure: Erasure,
  ) {
    events.on(ClosingWithdrawalPaid, ({ userId }) => this.finishClosing(userId));
  }

  async check(userId: string): Promise<DeletionCheck> {
    const objections = await this.events.objectionsTo(new AccountDeletionAsked(userId));
    const { balance, held } = await this.wallets.walletOf(userId);
    const blockers = held > 0 ? [...objections, stillHeld(held)] : objections;
    const closing = await this.closings.waitingOf(userId);
    return {
      balance,
      closingWithdrawal: closing ? toWithdrawalView(closing) : null,
      blockers: blockers.map(({ code, message, details = {} }) => ({ code, message, details })),
    };
  }

  /** The account stays until the money has gone, so that a failed transfer has a wallet to return to. */
  withdrawEverything(userId: string, request: NewWithdrawal): Promise<Withdrawal> {
    return this.db.transaction(async () => {
      await this.lockIdleAccount(userId);
      return this.withdrawals.request(userId, request, { isClosing: true });
    });
  }

  async keep(userId: string): Promise<void> {
    const closing = await this.closings.waitingOf(userId);
    if (closing) await this.payouts.callOff(closing.id);
  }

  /** `givenUp` must be the whole balance, so nobody loses money that they did not see. */
  delete(userId: string, givenUp: Piastres): Promise<void> {
    return this.db.transaction(async () => {
      const { user, balance } = await this.lockIdleAccount(userId);
      if (balance > 0) {
        if (balance !== givenUp) throw new Refusal('BALANCE_REMAINS', { balance });
        await this.wallets.forfeit(userId, balance);
      }
      await this.erasure.erase(user);
    });
  }

  private async finishClosing(userId: string): Promise<void> {
    const user = await this.db.one<User>(LOCK_LIVE_USER, [userId]);
    if (!(await this.closings.isAccountInUse(userId))) await this.erasure.erase(user);
  }

  private async lockIdleAccount(userId: string): Promise<{ user: User; balance: Piastres }> {
    const user = await this.db.one<User>(LOCK_LIVE_USER, [userId]);
    if (await this.closings.waitingOf(userId)) throw new Refusal('WITHDRAWAL_STILL_OPEN');
    await this.events.publish(new AccountDeletionAsked(userId));
    const { balance, held } = await this.wallets.lockOne(userId);
    if (held > 0) throw stillHeld(held);
    return { user, balance };
  }
}
