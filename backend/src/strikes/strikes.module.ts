import { Module } from '@nestjs/common';
import { StrikesAdminController } from './strikes-admin.controller';
import { StrikesController } from './strikes.controller';
import { StrikesService } from './strikes.service';

@Module({
  controllers: [StrikesController, StrikesAdminController],
  providers: [StrikesService],
  exports: [StrikesService],
})
export class StrikesModule {}
