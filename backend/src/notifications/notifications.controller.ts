import { Body, Controller, Get, Put, Query } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import * as In from '../http/request-fields';
import { Returns, ReturnsNothing } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { NotificationView, UnreadCount } from './notifications.responses';
import { NotificationsService } from './notifications.service';
import { PushSender } from './push-sender';

class PushToken {
  @In.Text({ max: 4096 }) token!: string;
}

class ReadMark {
  @In.Id({ optional: true, description: 'The newest one seen. Otherwise all.' }) upToId?: string;
}

@EvenIfSuspended()
@Controller()
export class NotificationsController {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly push: PushSender,
  ) {}

  @Get('notifications')
  @ReturnsPage(NotificationView)
  listNotifications(
    @Me() me: SignedInUser,
    @Query() query: PageQuery,
  ): Promise<Page<NotificationView>> {
    return this.notifications.list(me.id, query);
  }

  @Get('notifications/unread')
  @Returns(UnreadCount)
  countUnreadNotifications(@Me() me: SignedInUser): Promise<UnreadCount> {
    return this.notifications.countUnread(me.id);
  }

  @Command('notifications/read')
  @Returns(UnreadCount)
  async markNotificationsRead(
    @Me() me: SignedInUser,
    @Body() { upToId }: ReadMark,
  ): Promise<UnreadCount> {
    await this.notifications.markRead(me.id, upToId);
    return this.notifications.countUnread(me.id);
  }

  @Put('me/push-token')
  @ReturnsNothing()
  registerPushToken(@Me() me: SignedInUser, @Body() { token }: PushToken): Promise<void> {
    return this.push.register(me.id, token);
  }
}
