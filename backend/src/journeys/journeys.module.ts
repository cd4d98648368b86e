import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module';
import { StrikesModule } from '../strikes/strikes.module';
import { TripsModule } from '../trips/trips.module';
import { JourneyAccounts } from './journey-accounts';
import { JourneyDeadlines } from './journey-deadlines';
import { JourneysController } from './journeys.controller';
import { JourneysService } from './journeys.service';
import { TripEditing } from './trip-editing';
import { TripEndings } from './trip-endings';
import { TripReading } from './trip-reading';

@Module({
  imports: [StrikesModule, TripsModule, BookingsModule],
  controllers: [JourneysController],
  providers: [
    JourneysService,
    TripEditing,
    TripEndings,
    TripReading,
    JourneyDeadlines,
    JourneyAccounts,
  ],
  exports: [JourneysService],
})
export class JourneysModule {}
