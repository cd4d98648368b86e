import { Module } from '@nestjs/common';
import { OffersController } from './offers.controller';
import { OpenRequests } from './open-requests';
import { ServiceAccounts } from './service-accounts';
import { ServiceDeals } from './service-deals';
import { ServiceJobs } from './service-jobs';
import { ServiceQueries } from './service-queries';
import { ServiceRequestsController } from './service-requests.controller';

@Module({
  controllers: [ServiceRequestsController, OffersController],
  providers: [OpenRequests, ServiceJobs, ServiceQueries, ServiceDeals, ServiceAccounts],
  exports: [OpenRequests, ServiceJobs],
})
export class ServiceRequestsModule {}
