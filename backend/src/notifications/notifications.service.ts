import type { Notice } from '@intercity/domain/notice';
import { Injectable } from '@nestjs/common';
import { SignedOut } from '../auth/auth.events';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { newestFirst, type Page, pageOf, type PageQuery } from '../paging/paging';
import { AccountDeleted } from '../users/account.events';
import { Notification } from './notification.entity';
import {
  type NotificationView,
  toNotificationView,
  type UnreadCount,
} from './notifications.responses';
import { PushSender } from './push-sender';

// A badge shows "99+", so counting further would only cost time.
const MAX_COUNTED = 100;

@Injectable()
export class NotificationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    push: PushSender,
    events: EventBus,
  ) {
    events.on(SignedOut, ({ userId }) => push.register(userId, null));
    events.on(AccountDeleted, ({ userId }) => db.delete(Notification, { userId }));
  }

  async list(userId: string, query: PageQuery): Promise<Page<NotificationView>> {
    const rows = await this.db.rows<Notification>(
      'SELECT * FROM notifications WHERE "userId" = $1 AND id < $2 ORDER BY id DESC LIMIT $3',
      [userId, ...newestFirst(query)],
    );
    return pageOf(rows, query, toNotificationView);
  }

  countUnread(userId: string): Promise<UnreadCount> {
    return this.db.one<UnreadCount>(
      `SELECT count(*) FROM (
         SELECT FROM notifications WHERE "userId" = $1 AND "readAt" IS NULL LIMIT ${MAX_COUNTED}
       ) unread`,
      [userId],
    );
  }

  /** For a notice of something that the person has since seen for themselves. */
  async withdrawUnread(userId: string, { type, subject }: Notice): Promise<void> {
    await this.db.write(
      `DELETE FROM notifications
       WHERE "userId" = $1 AND "readAt" IS NULL AND type = $2 AND payload->'subject'->>'id' = $3`,
      [userId, type, subject.id],
    );
  }

  /** Without `upToId`, marks them all. */
  async markRead(userId: string, upToId?: string): Promise<void> {
    await this.db.write(
      `UPDATE notifications SET "readAt" = $3
       WHERE "userId" = $1 AND "readAt" IS NULL AND id <= coalesce($2, id)`,
      [userId, upToId, this.clock.now()],
    );
  }
}
