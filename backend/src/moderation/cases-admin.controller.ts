import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, ReturnsPage } from '../paging/paging';
import { CaseFiles } from './case-files';
import { CaseFile, CaseSummary } from './cases.responses';
import { CaseQuery, CaseRefund, CaseResolution } from './moderation.requests';
import { Refunds } from './refunds';
import { ReportsService } from './reports.service';

@OperatorsOnly()
@Controller('admin/cases')
export class CasesAdminController {
  constructor(
    private readonly files: CaseFiles,
    private readonly reports: ReportsService,
    private readonly refunds: Refunds,
  ) {}

  @Get()
  @ReturnsPage(CaseSummary)
  listCases(@Query() query: CaseQuery): Promise<Page<CaseSummary>> {
    return this.files.list(query);
  }

  @Get(':id')
  @Returns(CaseFile)
  getCase(@IdParam() id: string): Promise<CaseFile> {
    return this.files.get(id);
  }

  @Command(':id/resolve')
  @Returns(CaseFile)
  async resolveCase(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() { resolution }: CaseResolution,
  ): Promise<CaseFile> {
    await this.reports.answer(id, { operatorId: me.id, resolution });
    return this.files.get(id);
  }

  @Command(':id/refund')
  @Returns(CaseFile)
  async refundCase(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() refund: CaseRefund,
  ): Promise<CaseFile> {
    await this.refunds.grant(me.id, id, refund);
    return this.files.get(id);
  }
}
