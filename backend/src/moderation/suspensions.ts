import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Audit } from '../audit/audit';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { PushSender } from '../notifications/push-sender';
import { AccountSuspended } from '../users/account.events';
import { User } from '../users/user.entity';

@Injectable()
export class Suspensions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly audit: Audit,
    private readonly push: PushSender,
  ) {}

  suspend(operatorId: string, id: string, reason: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.update(User, await this.lockIf('active', id), {
        suspendedAt: this.clock.now(),
      });
      await this.events.publish(new AccountSuspended(id));
      await this.audit.record(operatorId, 'user.suspended', id, { reason });
      await this.push.deliver(id, { type: 'account_suspended', subject: { kind: 'user', id } });
    });
  }

  restore(operatorId: string, id: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.update(User, await this.lockIf('suspended', id), { suspendedAt: null });
      await this.audit.record(operatorId, 'user.restored', id);
      await this.push.deliver(id, { type: 'account_restored', subject: { kind: 'user', id } });
    });
  }

  private async lockIf(expected: 'active' | 'suspended', id: string): Promise<User> {
    const user = await this.db.lock(User, id);
    if (user.deletedAt) throw new Refusal('NOT_FOUND');
    const status = user.suspendedAt ? 'suspended' : 'active';
    if (status !== expected) throw new Refusal('WRONG_STATUS', { status });
    return user;
  }
}
