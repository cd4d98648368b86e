import { Module } from '@nestjs/common';
import { CasesModule } from '../cases/cases.module';
import { ServiceRequestsModule } from '../service-requests/service-requests.module';
import { CaseErasure } from './case-erasure';
import { CaseFiles } from './case-files';
import { CasesAdminController } from './cases-admin.controller';
import { Refunds } from './refunds';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';
import { SupportController } from './support.controller';
import { Suspensions } from './suspensions';
import { UserDirectory } from './user-directory';
import { UsersAdminController } from './users-admin.controller';

@Module({
  imports: [CasesModule, ServiceRequestsModule],
  controllers: [ReportsController, SupportController, CasesAdminController, UsersAdminController],
  providers: [ReportsService, CaseFiles, CaseErasure, Refunds, UserDirectory, Suspensions],
})
export class ModerationModule {}
