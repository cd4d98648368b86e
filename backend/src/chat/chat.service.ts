import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import {
  chatStateOf,
  MAX_MESSAGES_PER_MINUTE,
  nameOfThread,
  type Thread,
  type ThreadName,
  threadNamedBy,
} from '@intercity/domain/chat';
import { MINUTE } from '@intercity/domain/durations';
import type { Notice } from '@intercity/domain/notice';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database, type Identified } from '../database/database';
import { Deals } from '../deals/deals';
import { EventBus } from '../events/event-bus';
import { NotificationsService } from '../notifications/notifications.service';
import { PushSender } from '../notifications/push-sender';
import { type RateLimit, RateLimiter } from '../rate-limits/rate-limiter';
import { Realtime } from '../realtime/realtime';
import { AccountDeleted } from '../users/account.events';
import { User } from '../users/user.entity';
import type { MessagesSeen, NewMessage } from './chat.requests';
import { type MessageView, toMessageView } from './chat.responses';
import type { Message } from './message.entity';

export interface ReadReceipt extends ThreadName {
  readerId: string;
  /** Null when there was nothing new to read. */
  upToId: string | null;
  readAt: Instant;
}

const SENDING: RateLimit = { name: 'messages', max: MAX_MESSAGES_PER_MINUTE, per: MINUTE };

// A socket outlives its handshake, so both accounts are checked here.
const STORE = `
  INSERT INTO messages (id, "dealKind", "dealId", "senderId", "recipientId", "clientId", body, "sentAt")
  SELECT $1, $2, $3, sender.id, recipient.id, $6, $7, $8 FROM users sender, users recipient
  WHERE sender.id = $4 AND sender."suspendedAt" IS NULL
    AND recipient.id = $5 AND recipient."deletedAt" IS NULL
  ON CONFLICT DO NOTHING
  RETURNING NOT EXISTS (
    SELECT FROM messages WHERE "recipientId" = $5 AND "dealId" = $3 AND "readAt" IS NULL
  ) AS "isOnlyUnread"`;

const SENT_BEFORE =
  'SELECT * FROM messages WHERE "senderId" = $1 AND "dealId" = $2 AND "clientId" = $3';

const MARK_READ = `
  WITH marked AS (
    UPDATE messages SET "readAt" = $4
    WHERE "recipientId" = $1 AND "dealId" = $2 AND "readAt" IS NULL AND id <= coalesce($3, id)
    RETURNING id
  ) SELECT id FROM marked ORDER BY id DESC LIMIT 1`;

const noticeAbout = ({ kind, id }: Thread): Notice => ({
  type: 'new_message',
  subject: { kind, id },
});

@Injectable()
export class ChatService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly deals: Deals,
    private readonly limiter: RateLimiter,
    private readonly realtime: Realtime,
    private readonly push: PushSender,
    private readonly notifications: NotificationsService,
    events: EventBus,
  ) {
    events.on(AccountDeleted, ({ userId }) =>
      db.rows(`UPDATE messages SET body = '' WHERE "senderId" = $1`, [userId]),
    );
  }

  /** A message sent again gets its first answer, even if the thread has closed since. */
  async send(senderId: string, { body, clientId, ...name }: NewMessage): Promise<MessageView> {
    const thread = threadNamedBy(name);
    // Taken before any waiting, so that messages keep the order in which they arrived.
    const [id, sentAt] = [newId(), this.clock.now()];
    const deal = await this.deals.getFor(senderId, thread.kind, thread.id);
    const state = chatStateOf(deal, sentAt);
    const message: Message = {
      id,
      dealKind: deal.kind,
      dealId: deal.id,
      senderId,
      recipientId: deal.otherId,
      clientId,
      body,
      sentAt,
      readAt: null,
    };
    if (state === 'open' && (await this.deliver(message))) return toMessageView(message);

    const earlier = await this.db.row<Message>(SENT_BEFORE, [senderId, deal.id, clientId]);
    if (earlier) return toMessageView(earlier);
    if ((await this.db.get(User, senderId)).suspendedAt) throw new Refusal('ACCOUNT_SUSPENDED');
    throw new Refusal(state === 'waiting' ? 'CHAT_NOT_OPEN' : 'CHAT_READ_ONLY');
  }

  async markRead(readerId: string, { upToId, ...name }: MessagesSeen): Promise<ReadReceipt> {
    const thread = threadNamedBy(name);
    const { otherId } = await this.deals.getFor(readerId, thread.kind, thread.id);
    const now = this.clock.now();
    // Withdrawn first, so that the notice of a message that arrives meanwhile stays.
    await this.notifications.withdrawUnread(readerId, noticeAbout(thread));
    const newest = await this.db.row<Identified>(MARK_READ, [readerId, thread.id, upToId, now]);
    const receipt: ReadReceipt = {
      ...nameOfThread(thread),
      readerId,
      upToId: newest?.id ?? null,
      readAt: toInstant(now),
    };
    if (newest) this.realtime.toUsers([readerId, otherId], 'chat:read', receipt);
    return receipt;
  }

  /** False when nothing was stored. A run of unread messages makes one notification. */
  private deliver(message: Message): Promise<boolean> {
    const { id, dealKind, dealId, senderId, recipientId, clientId, body, sentAt } = message;
    const values = [id, dealKind, dealId, senderId, recipientId, clientId, body, sentAt];
    return this.db.transaction(async () => {
      await this.limiter.spend(SENDING, senderId);
      const stored = await this.db.row<{ isOnlyUnread: boolean }>(STORE, values);
      if (!stored) return false;
      this.realtime.toUsers([senderId, recipientId], 'chat:message', toMessageView(message));
      if (stored.isOnlyUnread) {
        await this.push.deliver(recipientId, noticeAbout({ kind: dealKind, id: dealId }));
      }
      return true;
    });
  }
}
