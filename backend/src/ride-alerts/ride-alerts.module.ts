import { Module } from '@nestjs/common';
import { RideAlertNotices } from './ride-alert-notices';
import { RideAlertsController } from './ride-alerts.controller';
import { RideAlertsService } from './ride-alerts.service';
import { RouteDemand } from './route-demand';

@Module({
  controllers: [RideAlertsController],
  providers: [RideAlertsService, RideAlertNotices, RouteDemand],
  exports: [RideAlertsService],
})
export class RideAlertsModule {}
