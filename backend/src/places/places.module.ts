import { Module } from '@nestjs/common';
import { PlaceSeed } from './place-seed';

@Module({ providers: [PlaceSeed] })
export class PlacesModule {}
