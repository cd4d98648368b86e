import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { CarsModule } from '../cars/cars.module';
import { JourneysModule } from '../journeys/journeys.module';
import { RatingsModule } from '../ratings/ratings.module';
import { RentalsModule } from '../rentals/rentals.module';
import { RideAlertsModule } from '../ride-alerts/ride-alerts.module';
import { TopUpsModule } from '../top-ups/top-ups.module';
import { TripsModule } from '../trips/trips.module';
import { VehiclesModule } from '../vehicles/vehicles.module';
import { VerificationModule } from '../verification/verification.module';
import { SampleCars } from './sample-cars';
import { SampleData } from './sample-data';
import { SamplePeople } from './sample-people';
import { SampleRentals } from './sample-rentals';
import { SampleReviews } from './sample-reviews';
import { SampleTrips } from './sample-trips';

@Module({
  imports: [
    VerificationModule,
    VehiclesModule,
    TopUpsModule,
    TripsModule,
    BookingsModule,
    JourneysModule,
    CarsModule,
    RentalsModule,
    RatingsModule,
    RideAlertsModule,
  ],
  providers: [SampleData, SamplePeople, SampleTrips, SampleReviews, SampleCars, SampleRentals],
})
export class SampleDataModule {}
