import { Module } from '@nestjs/common';
import { OffersController } from './offers.controller';
import { OpenRequests } from './open-requests';
import { ServiceJobs } from './service-jobs';
import { ServiceQueries } from './service-queries';
import { ServiceRequestsController } from './service-requests.controller';
import { ServiceUpkeep } from './service-upkeep';

@Module({
  controllers: [ServiceRequestsController, OffersController],
  providers: [OpenRequests, ServiceJobs, ServiceQueries, ServiceUpkeep],
  exports: [OpenRequests, ServiceJobs],
})
export class ServiceRequestsModule {}
