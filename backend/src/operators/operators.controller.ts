import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { Creates, IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { AuditLog } from './audit-log';
import { AuditQuery, NewOperator } from './operators.requests';
import { AuditEntryView, OperatorView, toOperatorView } from './operators.responses';
import { OperatorsService } from './operators.service';

@OperatorsOnly()
@Controller('admin')
export class OperatorsController {
  constructor(
    private readonly operators: OperatorsService,
    private readonly auditLog: AuditLog,
  ) {}

  @Get('operators')
  @ReturnsPage(OperatorView)
  listOperators(@Query() query: PageQuery): Promise<Page<OperatorView>> {
    return this.operators.list(query);
  }

  @Command('operators')
  @Creates(OperatorView)
  async addOperator(
    @Me() me: SignedInOperator,
    @Body() { name, ...credentials }: NewOperator,
  ): Promise<OperatorView> {
    return toOperatorView(await this.operators.addColleague(me.id, name, credentials));
  }

  @Command('operators/:id/disable')
  @Returns(OperatorView)
  async disableOperator(@Me() me: SignedInOperator, @IdParam() id: string): Promise<OperatorView> {
    return toOperatorView(await this.operators.setAccess(me.id, id, 'disabled'));
  }

  @Command('operators/:id/enable')
  @Returns(OperatorView)
  async enableOperator(@Me() me: SignedInOperator, @IdParam() id: string): Promise<OperatorView> {
    return toOperatorView(await this.operators.setAccess(me.id, id, 'enabled'));
  }

  @Get('audit')
  @ReturnsPage(AuditEntryView)
  listAuditEntries(@Query() query: AuditQuery): Promise<Page<AuditEntryView>> {
    return this.auditLog.list(query);
  }
}
