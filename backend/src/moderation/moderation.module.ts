import { Module } from '@nestjs/common';
import { CasesModule } from '../cases/cases.module';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';
import { Suspensions } from './suspensions';
import { UserDirectory } from './user-directory';
import { UsersAdminController } from './users-admin.controller';

@Module({
  imports: [CasesModule],
  controllers: [ReportsController, UsersAdminController],
  providers: [ReportsService, UserDirectory, Suspensions],
})
export class ModerationModule {}
