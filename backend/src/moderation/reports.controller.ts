import { Body, Controller, Get, Query } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { NewReport, ReportSubject } from './moderation.requests';
import { Reporting, ReportView, toReportView } from './reports.responses';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Get('reporting')
  @Returns(Reporting)
  getReporting(@Me() me: SignedInUser, @Query() subject: ReportSubject): Promise<Reporting> {
    return this.reports.reportingOn(me.id, subject);
  }

  @Command('reports')
  @EvenIfSuspended()
  @Creates(ReportView)
  async fileReport(@Me() me: SignedInUser, @Body() report: NewReport): Promise<ReportView> {
    return toReportView(await this.reports.file(me.id, report));
  }
}
