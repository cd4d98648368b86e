import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import { CHAT_STATES, type ChatState, nameOfThread } from '@intercity/domain/chat';
import { DEAL_KINDS, type DealKind } from '@intercity/domain/deals';
import * as Out from '../http/response-fields';
import { PublicProfile } from '../users/public-profile';
import type { Message } from './message.entity';

export class MessageView {
  @Out.Id() id!: string;
  @Out.Id({ nullable: true }) bookingId!: string | null;
  @Out.Id({ nullable: true }) rentalId!: string | null;
  @Out.Id({ nullable: true }) requestId!: string | null;
  @Out.Id() senderId!: string;
  @Out.Text() clientId!: string;
  @Out.Text({ description: "Empty once the sender's account is deleted." }) body!: string;
  @Out.Instant() sentAt!: Instant;
  @Out.Instant({ nullable: true }) readAt!: Instant | null;
}

export class CaseMessage extends MessageView {
  @Out.Nested(PublicProfile) sender!: PublicProfile;
}

export class ChatView {
  @Out.Choice(CHAT_STATES) state!: ChatState;
  @Out.Nested(PublicProfile) other!: PublicProfile;
}

export class UnreadChat {
  @Out.Choice(DEAL_KINDS) kind!: DealKind;
  @Out.Id() id!: string;
  @Out.WholeNumber() count!: number;
}

export function toMessageView(message: Message): MessageView {
  const { id, dealKind, dealId, senderId, clientId, body, sentAt, readAt } = message;
  return {
    id,
    bookingId: null,
    rentalId: null,
    requestId: null,
    ...nameOfThread({ kind: dealKind, id: dealId }),
    senderId,
    clientId,
    body,
    sentAt: toInstant(sentAt),
    readAt: toInstant(readAt),
  };
}
