import { Module } from '@nestjs/common';
import { PriceGuideModule } from '../price-guide/price-guide.module';
import { StrikesModule } from '../strikes/strikes.module';
import { VehiclesModule } from '../vehicles/vehicles.module';
import { DrivenTrips } from './driven-trips';
import { TripListing } from './trip-listing';
import { TripPosting } from './trip-posting';
import { TripSeats } from './trip-seats';
import { TripsController } from './trips.controller';

const SERVICES = [DrivenTrips, TripListing, TripPosting, TripSeats];

@Module({
  imports: [VehiclesModule, StrikesModule, PriceGuideModule],
  controllers: [TripsController],
  providers: SERVICES,
  exports: SERVICES,
})
export class TripsModule {}
