import type { Notice } from '@intercity/domain/notice';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { Realtime } from '../realtime/realtime';
import { User } from '../users/user.entity';
import { Notification } from './notification.entity';
import { toNotificationView } from './notifications.responses';
import type { PushSender } from './push-sender';

@Injectable()
export class SocketPushSender implements PushSender {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
  ) {}

  register(userId: string, pushToken: string | null): Promise<void> {
    return this.db.update(User, { id: userId }, { pushToken });
  }

  async deliver(userId: string, { type, subject, details = {} }: Notice): Promise<void> {
    const notification = await this.db.insert(Notification, {
      id: newId(),
      createdAt: this.clock.now(),
      userId,
      type,
      payload: { subject, details },
      readAt: null,
    });
    this.realtime.toUsers([userId], 'notify', toNotificationView(notification));
  }
}
