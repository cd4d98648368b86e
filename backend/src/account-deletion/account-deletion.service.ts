import type { Piastres } from '@intercity/domain/money';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { AccountDeletionAsked } from '../users/account.events';
import type { User } from '../users/user.entity';
import { WalletService } from '../wallet/wallet.service';
import type { Withdrawal } from '../withdrawals/withdrawal.entity';
import type { NewWithdrawal } from '../withdrawals/withdrawals.requests';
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
    private readonly erasure: Erasure,
  ) {}

  async check(userId: string): Promise<DeletionCheck> {
    const objections = await this.events.objectionsTo(new AccountDeletionAsked(userId));
    const { balance, held } = await this.wallets.walletOf(userId);
    const blockers = held > 0 ? [...objections, stillHeld(held)] : objections;
    return {
      balance,
      blockers: blockers.map(({ code, message, details = {} }) => ({ code, message, details })),
    };
  }

  withdrawEverything(userId: string, request: NewWithdrawal): Promise<Withdrawal> {
    return this.db.transaction(async () => {
      await this.lockIdleAccount(userId);
      return this.withdrawals.request(userId, request, { isClosing: true });
    });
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

  private async lockIdleAccount(userId: string): Promise<{ user: User; balance: Piastres }> {
    const user = await this.db.one<User>(LOCK_LIVE_USER, [userId]);
    await this.events.publish(new AccountDeletionAsked(userId));
    const { balance, held } = await this.wallets.lockOne(userId);
    if (held > 0) throw stillHeld(held);
    return { user, balance };
  }
}
