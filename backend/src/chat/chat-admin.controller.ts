import { Controller, Get, Query } from '@nestjs/common';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { Audit } from '../audit/audit';
import { Case } from '../cases/case.entity';
import { Database } from '../database/database';
import { IdParam } from '../http/routes';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { ChatQueries } from './chat-queries';
import { CaseMessage } from './chat.responses';

/** An operator reaches a thread only through a case about it. */
@OperatorsOnly()
@Controller('admin')
export class ChatAdminController {
  constructor(
    private readonly db: Database,
    private readonly audit: Audit,
    private readonly chats: ChatQueries,
  ) {}

  @Get('cases/:id/messages')
  @ReturnsPage(CaseMessage)
  async listCaseMessages(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<CaseMessage>> {
    const about = await this.db.get(Case, id);
    const userId = about.reporterId ?? about.againstId;
    await this.audit.recordView(me.id, 'chat.viewed', id, userId ? { userId } : {});
    return this.chats.messagesInCase(about, query);
  }
}
