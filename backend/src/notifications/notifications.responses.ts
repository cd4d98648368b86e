import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import { NOTICE_TYPES, type NoticeType } from '@intercity/domain/codes';
import type { Details } from '@intercity/domain/refusal';
import * as Out from '../http/response-fields';
import { SubjectView } from '../http/subject.response';
import type { Notification } from './notification.entity';

class NotificationPayload {
  @Out.Nested(SubjectView) subject!: SubjectView;
  @Out.Details() details!: Details;
}

export class NotificationView {
  @Out.Id() id!: string;
  @Out.Id() userId!: string;
  @Out.Choice(NOTICE_TYPES) type!: NoticeType;
  @Out.Nested(NotificationPayload) payload!: NotificationPayload;
  @Out.Instant({ nullable: true }) readAt!: Instant | null;
  @Out.Instant() createdAt!: Instant;
}

export class UnreadCount {
  @Out.WholeNumber() count!: number;
}

export function toNotificationView(notification: Notification): NotificationView {
  const { id, userId, type, payload, readAt, createdAt } = notification;
  return { id, userId, type, payload, readAt: toInstant(readAt), createdAt: toInstant(createdAt) };
}
