import { Module } from '@nestjs/common';
import { CsvExports } from './csv-exports';
import { OverviewController } from './overview.controller';
import { OverviewService } from './overview.service';

@Module({ controllers: [OverviewController], providers: [OverviewService, CsvExports] })
export class OverviewModule {}
