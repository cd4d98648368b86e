import { type MiddlewareConsumer, Module, type NestModule } from '@nestjs/common';
import compression from 'compression';
import { CasesModule } from '../cases/cases.module';
import { PositionPurge } from './position-purge';
import { Positions } from './positions';
import { ShareLinks } from './share-links';
import { SharePageController } from './share-page.controller';
import { TrackingAdminController } from './tracking-admin.controller';
import { TrackingController } from './tracking.controller';
import { TrackingGateway } from './tracking.gateway';
import { TrackingService } from './tracking.service';
import { Travellers } from './travellers';

@Module({
  imports: [CasesModule],
  controllers: [TrackingController, TrackingAdminController, SharePageController],
  providers: [Travellers, Positions, PositionPurge, ShareLinks, TrackingService, TrackingGateway],
})
export class TrackingModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(compression()).forRoutes(SharePageController);
  }
}
