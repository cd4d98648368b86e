import { Module } from '@nestjs/common';
import { CarCalendar } from './car-calendar';
import { CarListings } from './car-listings';
import { CarQueries } from './car-queries';
import { CarSearch } from './car-search';
import { CarsController } from './cars.controller';

@Module({
  controllers: [CarsController],
  providers: [CarCalendar, CarListings, CarQueries, CarSearch],
  exports: [CarCalendar, CarListings],
})
export class CarsModule {}
