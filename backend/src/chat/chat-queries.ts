import { chatStateOf, type Thread } from '@intercity/domain/chat';
import { Injectable } from '@nestjs/common';
import type { Case } from '../cases/case.entity';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { Deals } from '../deals/deals';
import { newestFirst, type Page, pageOf, type PageQuery } from '../paging/paging';
import { profileSql, type PublicProfile } from '../users/public-profile';
import { UsersService } from '../users/users.service';
import {
  type CaseMessage,
  type ChatView,
  type MessageView,
  toMessageView,
  type UnreadChat,
} from './chat.responses';
import type { Message } from './message.entity';

const IN_THREAD =
  'SELECT * FROM messages WHERE "dealId" = $1 AND id < $2 ORDER BY id DESC LIMIT $3';

const UNREAD = `
  SELECT "dealKind" AS kind, "dealId" AS id, count(*) FROM messages
  WHERE "recipientId" = $1 AND "readAt" IS NULL AND "dealId" < $2
  GROUP BY "dealId", "dealKind" ORDER BY "dealId" DESC LIMIT $3`;

// An SOS is about a whole trip, so it shows the threads that its sender has on that trip.
const IN_CASE = `
  SELECT messages.*, ${profileSql('"senderId"')} AS sender FROM messages
  WHERE messages.id < $3 AND "dealId" = ANY($1::uuid || ARRAY(
    SELECT id FROM bookings WHERE "tripId" = $1 AND $2 IN ("passengerId", "driverId")))
  ORDER BY messages.id DESC LIMIT $4`;

@Injectable()
export class ChatQueries {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly deals: Deals,
    private readonly users: UsersService,
  ) {}

  async chat(userId: string, { kind, id }: Thread): Promise<ChatView> {
    const deal = await this.deals.getFor(userId, kind, id);
    const other = await this.users.publicProfileOf(deal.otherId);
    return { other, state: other.isDeleted ? 'read_only' : chatStateOf(deal, this.clock.now()) };
  }

  async messages(userId: string, thread: Thread, query: PageQuery): Promise<Page<MessageView>> {
    await this.deals.getFor(userId, thread.kind, thread.id);
    const rows = await this.db.rows<Message>(IN_THREAD, [thread.id, ...newestFirst(query)]);
    return pageOf(rows, query, toMessageView);
  }

  async unread(userId: string, query: PageQuery): Promise<Page<UnreadChat>> {
    const rows = await this.db.rows<UnreadChat>(UNREAD, [userId, ...newestFirst(query)]);
    return pageOf(rows, query, (row) => row);
  }

  async messagesInCase(
    { subjectId, reporterId }: Case,
    query: PageQuery,
  ): Promise<Page<CaseMessage>> {
    const rows = await this.db.rows<Message & { sender: PublicProfile }>(IN_CASE, [
      subjectId,
      reporterId,
      ...newestFirst(query),
    ]);
    return pageOf(rows, query, (row) => ({ ...toMessageView(row), sender: row.sender }));
  }
}
