import type { CalendarDate } from '@intercity/domain/calendar';
import { ACTIVITY_DAYS } from '@intercity/domain/operators';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { Audit } from '../audit/audit';
import * as In from '../http/request-fields';
import { Returns } from '../http/routes';
import { CsvExports } from './csv-exports';
import { DailyActivity } from './daily-activity';
import { Activity, QueueSizes } from './overview.responses';
import { OverviewService } from './overview.service';
import { LEDGER_SPREADSHEET, type Spreadsheet, WITHDRAWALS_SPREADSHEET } from './spreadsheets';

class ActivityQuery {
  @In.WholeNumber(ACTIVITY_DAYS, { optional: true }) days: number = ACTIVITY_DAYS.default;
}

class ExportQuery {
  @In.CalendarDate({ optional: true }) startDate?: CalendarDate;
  @In.CalendarDate({ optional: true }) endDate?: CalendarDate;
}

const ReturnsCsv = (): MethodDecorator =>
  ApiOkResponse({
    description: 'Oldest first, in EGP and Cairo time.',
    content: { 'text/csv': {} },
  });

@OperatorsOnly()
@Controller('admin')
export class OverviewController {
  constructor(
    private readonly overview: OverviewService,
    private readonly activity: DailyActivity,
    private readonly csv: CsvExports,
    private readonly audit: Audit,
  ) {}

  @Get('queues')
  @Returns(QueueSizes)
  getQueueSizes(): Promise<QueueSizes> {
    return this.overview.queueSizes();
  }

  @Get('activity')
  @Returns(Activity)
  async getActivity(@Query() { days }: ActivityQuery): Promise<Activity> {
    return { days: await this.activity.ofLast(days) };
  }

  @Get('exports/ledger')
  @ReturnsCsv()
  exportLedger(
    @Me() me: SignedInOperator,
    @Query() dates: ExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    return this.send(LEDGER_SPREADSHEET, me, dates, response);
  }

  @Get('exports/withdrawals')
  @ReturnsCsv()
  exportWithdrawals(
    @Me() me: SignedInOperator,
    @Query() dates: ExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    return this.send(WITHDRAWALS_SPREADSHEET, me, dates, response);
  }

  private async send(
    sheet: Spreadsheet,
    me: SignedInOperator,
    dates: ExportQuery,
    response: Response,
  ): Promise<void> {
    await this.audit.record(me.id, `${sheet.name}.exported`, null, { ...dates });
    await this.csv.write(
      sheet,
      dates,
      response.attachment(`${sheet.name}.csv`).set('Cache-Control', 'no-store'),
    );
  }
}
