import { Controller, Get, Query } from '@nestjs/common';
import { OperatorsOnly } from '../access/access.decorators';
import { IdParam } from '../http/routes';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { ChatQueries } from './chat.queries';
import { CaseMessage } from './chat.responses';

/** An operator reaches a thread only through a case about it. */
@OperatorsOnly()
@Controller('admin')
export class ChatAdminController {
  constructor(private readonly chats: ChatQueries) {}

  @Get('cases/:id/messages')
  @ReturnsPage(CaseMessage)
  listCaseMessages(@IdParam() id: string, @Query() query: PageQuery): Promise<Page<CaseMessage>> {
    return this.chats.messagesInCase(id, query);
  }
}
