import { Module } from '@nestjs/common';
import { PriceGuideController } from './price-guide.controller';
import { PriceGuideService } from './price-guide.service';

@Module({
  controllers: [PriceGuideController],
  providers: [PriceGuideService],
  exports: [PriceGuideService],
})
export class PriceGuideModule {}
