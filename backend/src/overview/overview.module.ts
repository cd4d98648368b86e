import { Module } from '@nestjs/common';
import { CsvExports } from './csv-exports';
import { DailyActivity } from './daily-activity';
import { OverviewController } from './overview.controller';
import { OverviewService } from './overview.service';

@Module({
  controllers: [OverviewController],
  providers: [DailyActivity, OverviewService, CsvExports],
})
export class OverviewModule {}
