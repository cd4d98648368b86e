import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module';
import { BookingAccounts } from './booking-accounts';
import { BookingDeadlines } from './booking-deadlines';
import { BookingDeals } from './booking-deals';
import { BookingEndings } from './booking-endings';
import { BookingNotices } from './booking-notices';
import { BookingStore } from './booking-store';
import { BookingsController } from './bookings.controller';
import { BookingsService } from './bookings.service';
import { InvitationsController } from './invitations.controller';
import { InvitationsService } from './invitations.service';
import { Tickets } from './tickets';
import { TripBookings } from './trip-bookings';

@Module({
  imports: [TripsModule],
  controllers: [BookingsController, InvitationsController],
  providers: [
    BookingStore,
    BookingNotices,
    BookingEndings,
    BookingsService,
    InvitationsService,
    TripBookings,
    Tickets,
    BookingDeadlines,
    BookingDeals,
    BookingAccounts,
  ],
  exports: [BookingsService, TripBookings],
})
export class BookingsModule {}
