import { Module } from '@nestjs/common';
import { PlaceSeed } from './place-seed';
import { PlacesController } from './places.controller';

@Module({ controllers: [PlacesController], providers: [PlaceSeed] })
export class PlacesModule {}
