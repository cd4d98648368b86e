import { DEAL_KINDS, type DealKind } from '@intercity/domain/deals';
import { readChoice } from '@intercity/domain/input';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { IdParam, Returns } from '../http/routes';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { ChatQueries } from './chat-queries';
import { ChatView, MessageView, UnreadChat } from './chat.responses';

const KIND = { name: 'kind', type: String, enum: DEAL_KINDS };

const KindParam = (): ParameterDecorator =>
  Param(KIND.name, { transform: (given: unknown) => readChoice(given, DEAL_KINDS) });

@Controller()
export class ChatController {
  constructor(private readonly chats: ChatQueries) {}

  @Get('chats/unread')
  @ReturnsPage(UnreadChat)
  listUnreadChats(@Me() me: SignedInUser, @Query() query: PageQuery): Promise<Page<UnreadChat>> {
    return this.chats.unread(me.id, query);
  }

  @Get('chats/:kind/:id')
  @ApiParam(KIND)
  @Returns(ChatView)
  getChat(
    @Me() me: SignedInUser,
    @KindParam() kind: DealKind,
    @IdParam() id: string,
  ): Promise<ChatView> {
    return this.chats.chat(me.id, { kind, id });
  }

  @Get('chats/:kind/:id/messages')
  @ApiParam(KIND)
  @ReturnsPage(MessageView)
  listMessages(
    @Me() me: SignedInUser,
    @KindParam() kind: DealKind,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<MessageView>> {
    return this.chats.messages(me.id, { kind, id }, query);
  }

  @Get('bookings/:id/messages')
  @ReturnsPage(MessageView)
  listBookingMessages(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<MessageView>> {
    return this.listMessages(me, 'booking', id, query);
  }
}
