import { SubscribeMessage } from '@nestjs/websockets';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Payload, SocketEvents } from '../realtime/socket-events';
import { MessagesSeen, NewMessage } from './chat.requests';
import type { MessageView } from './chat.responses';
import { ChatService, type ReadReceipt } from './chat.service';

@SocketEvents()
export class ChatGateway {
  constructor(private readonly chat: ChatService) {}

  @SubscribeMessage('chat:send')
  send(@Me() me: SignedInUser, @Payload(NewMessage) message: NewMessage): Promise<MessageView> {
    return this.chat.send(me.id, message);
  }

  @SubscribeMessage('chat:read')
  markRead(
    @Me() me: SignedInUser,
    @Payload(MessagesSeen) seen: MessagesSeen,
  ): Promise<ReadReceipt> {
    return this.chat.markRead(me.id, seen);
  }
}
