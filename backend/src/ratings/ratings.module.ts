import { Module } from '@nestjs/common';
import { RatingsController } from './ratings.controller';
import { RatingsService } from './ratings.service';
import { Reviews } from './reviews';

@Module({
  controllers: [RatingsController],
  providers: [RatingsService, Reviews],
  exports: [RatingsService],
})
export class RatingsModule {}
