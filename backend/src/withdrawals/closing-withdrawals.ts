import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { AccountDeletionAsked } from '../users/account.events';
import { WalletService } from '../wallet/wallet.service';
import type { Withdrawal } from './withdrawal.entity';

const WAITING = `SELECT * FROM withdrawals WHERE "userId" = $1 AND status = 'requested' AND "isClosing"`;

/** A closing withdrawal has no minimum, so it is paid only when its account can go with it. */
@Injectable()
export class ClosingWithdrawals {
  constructor(
    private readonly db: Database,
    private readonly events: EventBus,
    private readonly wallets: WalletService,
  ) {}

  waitingOf(userId: string): Promise<Withdrawal | undefined> {
    return this.db.row<Withdrawal>(WAITING, [userId]);
  }

  /** Whether money has arrived, or something has been started, since the wallet was emptied. */
  async isAccountInUse(userId: string): Promise<boolean> {
    const objections = await this.events.objectionsTo(new AccountDeletionAsked(userId));
    const { balance, held } = await this.wallets.lockOne(userId);
    return objections.length > 0 || balance + held > 0;
  }
}
