import { later } from '@intercity/domain/durations';
import type { Piastres } from '@intercity/domain/money';
import { Refusal } from '@intercity/domain/refusal';
import { MAX_AWAITED_TRANSFERS, type TopUpStatus } from '@intercity/domain/top-ups';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Settings } from '../config/settings';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { EventBus } from '../events/event-bus';
import { History } from '../history/history';
import { newestFirst, type PageQuery } from '../paging/paging';
import { Realtime } from '../realtime/realtime';
import { AccountDeleted, AccountDeletionAsked } from '../users/account.events';
import { UsersService } from '../users/users.service';
import { WalletService } from '../wallet/wallet.service';
import { TopUpGateway } from './top-up-gateway';
import { TopUp } from './top-up.entity';

const PENDING_OF_USER = `SELECT * FROM top_ups WHERE "userId" = $1 AND status = 'pending'`;
const AWAITED_TRANSFERS = `${PENDING_OF_USER} AND gateway = 'transfer'`;

@Injectable()
export class TopUpsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly history: History,
    private readonly users: UsersService,
    private readonly wallets: WalletService,
    private readonly gateway: TopUpGateway,
    private readonly realtime: Realtime,
    deadlines: Deadlines,
    events: EventBus,
  ) {
    deadlines.register({
      name: 'top-up expires',
      entity: TopUp,
      due: `status = 'pending' AND "expiresAt" <= $1`,
      enforce: (topUp) => this.followGateway(topUp, 'cancelled'),
    });
    events.on(AccountDeletionAsked, async ({ userId }) => {
      if (await db.exists(AWAITED_TRANSFERS, [userId])) throw new Refusal('TRANSFER_STILL_OPEN');
    });
    events.on(AccountDeleted, ({ userId }) => this.forget(userId));
  }

  create(userId: string, amount: Piastres): Promise<TopUp> {
    return this.db.transaction(async () => {
      await this.users.lockLive(userId);
      if ((await this.db.rows(AWAITED_TRANSFERS, [userId])).length >= MAX_AWAITED_TRANSFERS) {
        throw new Refusal('TOO_MANY_TRANSFERS', { max: MAX_AWAITED_TRANSFERS });
      }
      const createdAt = this.clock.now();
      const session = await this.gateway.createSession(amount);
      const topUp = await this.db.insert(TopUp, {
        id: newId(),
        createdAt,
        userId,
        amount,
        status: 'pending',
        gateway: this.settings.topUpGateway,
        reference: session.id,
        reason: null,
        expiresAt: session.lifetime ? later(createdAt, session.lifetime) : null,
      });
      this.tellOperators(topUp);
      return topUp;
    });
  }

  /** Locks a person's own top-up, and brings it up to date with the gateway. */
  poll(userId: string, id: string): Promise<TopUp> {
    return this.db.transaction(async () => {
      const topUp = await this.db.lock(TopUp, id);
      if (topUp.userId !== userId) throw new Refusal('NOT_FOUND');
      const hasExpired = topUp.expiresAt !== null && topUp.expiresAt <= this.clock.now();
      await this.followGateway(topUp, hasExpired ? 'cancelled' : 'pending');
      return topUp;
    });
  }

  awaitedTransfersOf(userId: string, query: PageQuery): Promise<TopUp[]> {
    return this.db.rows<TopUp>(`${AWAITED_TRANSFERS} AND id < $2 ORDER BY id DESC LIMIT $3`, [
      userId,
      ...newestFirst(query),
    ]);
  }

  /** Ends a locked top-up as its session ended. Only a pending one moves, so it credits once. */
  async followGateway(topUp: TopUp, ifUnpaid: TopUpStatus = 'pending'): Promise<void> {
    if (topUp.status !== 'pending') return;
    const reported = await this.gateway.status(topUp.reference);
    const status = reported === 'pending' ? ifUnpaid : reported;
    if (status === 'pending') return;
    await this.history.move(TopUp, topUp, status);
    if (status === 'done') await this.wallets.credit(topUp);
    else await this.wallets.logFailedTopUp(topUp);
    this.tellOperators(topUp);
  }

  private tellOperators({ gateway }: TopUp): void {
    if (gateway === 'transfer') this.realtime.refreshOperators();
  }

  private async forget(userId: string): Promise<void> {
    const pending = await this.db.rows<TopUp>(`${PENDING_OF_USER} FOR NO KEY UPDATE`, [userId]);
    for (const topUp of pending) await this.followGateway(topUp, 'cancelled');
    await this.db.write(
      'UPDATE top_ups SET reason = NULL WHERE "userId" = $1 AND reason IS NOT NULL',
      [userId],
    );
  }
}
