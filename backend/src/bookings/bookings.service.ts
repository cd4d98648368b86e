import {
  assertBookingOpen,
  assertMayRide,
  cancelledAs,
  quoteCancellation,
  quoteSeats,
} from '@intercity/domain/booking-terms';
import { bookingDeadlines, hasLapsed } from '@intercity/domain/bookings';
import { earliest } from '@intercity/domain/durations';
import type { Standing } from '@intercity/domain/people';
import { Refusal } from '@intercity/domain/refusal';
import { assertPriceShown, assertRefundShown } from '@intercity/domain/shown-amount';
import { assertTransition } from '@intercity/domain/status';
import { assertNotOverdue } from '@intercity/domain/trip';
import { stopAt, timeAtStop } from '@intercity/domain/trip-legs';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database, type Identified } from '../database/database';
import { EventBus } from '../events/event-bus';
import { History } from '../history/history';
import { TripSeats } from '../trips/trip-seats';
import { Trip } from '../trips/trip.entity';
import { UsersService } from '../users/users.service';
import { Holds } from '../wallet/holds';
import { BookingEndings } from './booking-endings';
import { BookingNotices } from './booking-notices';
import { BookingStore } from './booking-store';
import { Booking } from './booking.entity';
import { BookingAccepted } from './booking.events';
import type { BookingCancellation, BookingDecline, NewBooking } from './bookings.requests';

export type Rider = Standing & Identified;

function draftBooking(trip: Trip, passenger: Rider, request: NewBooking, now: Date): Booking {
  assertMayRide(trip, passenger);
  const quote = quoteSeats(trip, request);
  const departAt = timeAtStop(trip, quote.fromIndex);
  assertBookingOpen(trip.status, earliest(departAt, trip.closesAt), now);
  assertPriceShown(request.expectedAmount, quote.amount);

  const status = trip.autoAccept ? 'accepted' : 'pending';
  return {
    id: newId(),
    createdAt: now,
    tripId: trip.id,
    passengerId: passenger.id,
    driverId: trip.driverId,
    status,
    seats: request.seats,
    note: request.note ?? '',
    ...quote,
    holdId: newId(),
    fromPlaceId: stopAt(trip.stops, quote.fromIndex).placeId,
    toPlaceId: stopAt(trip.stops, quote.toIndex).placeId,
    departAt,
    arriveAt: timeAtStop(trip, quote.toIndex),
    ...bookingDeadlines({ status, createdAt: now, departAt }, now),
    acceptedAt: trip.autoAccept ? now : null,
    tripChangedAt: null,
    seatCharge: null,
    ending: null,
    declineReason: null,
    endedAt: null,
  };
}

/** What a passenger and a driver do to one booking. */
@Injectable()
export class BookingsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly history: History,
    private readonly holds: Holds,
    private readonly tripSeats: TripSeats,
    private readonly store: BookingStore,
    private readonly endings: BookingEndings,
    private readonly notices: BookingNotices,
    private readonly events: EventBus,
  ) {}

  book(passengerId: string, request: NewBooking): Promise<Booking> {
    return this.db.transaction(async () => {
      // Sent together, and run in this order.
      const [passenger, trip, isCompanion] = await Promise.all([
        this.users.lockActive(passengerId),
        this.db.lock(Trip, request.tripId),
        this.store.isCompanionOn(request.tripId, passengerId),
      ]);
      if (isCompanion) throw new Refusal('ALREADY_BOOKED');
      const booking = await this.db.insert(
        Booking,
        draftBooking(trip, passenger, request, this.clock.now()),
      );
      const cause = { purpose: 'seats', refKind: 'booking', refId: booking.id } as const;
      await this.holds.place(passengerId, booking.amount, cause, booking.holdId);

      if (trip.autoAccept) await this.takeSeats(trip, booking);
      const notice = trip.autoAccept ? 'booking_made' : 'booking_requested';
      await this.notices.tell(trip.driverId, booking, notice);
      return booking;
    });
  }

  accept(driverId: string, bookingId: string): Promise<Booking> {
    return this.db.transaction(async () => {
      const { trip, booking } = await this.store.lockAs('driverId', driverId, bookingId);
      const now = this.clock.now();
      assertTransition(Booking.transitions, booking.status, 'accepted');
      if (hasLapsed(booking, now)) throw new Refusal('BOOKING_LAPSED');
      assertNotOverdue(trip, now);

      const { remindAt } = bookingDeadlines({ ...booking, status: 'accepted' }, now);
      await this.history.move(Booking, booking, 'accepted', { acceptedAt: now, remindAt });
      await this.takeSeats(trip, booking);
      await this.notices.tellRiders(booking, 'booking_accepted');
      return booking;
    });
  }

  decline(driverId: string, bookingId: string, { reason }: BookingDecline): Promise<Booking> {
    return this.db.transaction(async () => {
      const { trip, booking } = await this.store.lockAs('driverId', driverId, bookingId);
      await this.endings.end(trip, [booking], 'declined');
      await this.db.update(Booking, booking, { declineReason: reason });
      return booking;
    });
  }

  cancel(bookerId: string, bookingId: string, request: BookingCancellation): Promise<Booking> {
    return this.db.transaction(async () => {
      const { trip, booking } = await this.store.lockAs('passengerId', bookerId, bookingId);
      assertTransition(Booking.transitions, booking.status, 'cancelled');
      const quote = quoteCancellation(booking, trip, this.clock.now());
      if (!quote) throw new Refusal('RIDE_UNDER_WAY');
      assertRefundShown(request.expectedRefund, quote.refund);

      await this.endings.end(trip, [booking], cancelledAs(booking, quote.isLate));
      return booking;
    });
  }

  private async takeSeats(trip: Trip, booking: Booking): Promise<void> {
    await this.tripSeats.take(trip, booking, booking.seats);
    await this.endings.declineUnfitting(trip);
    await this.events.publish(new BookingAccepted(booking));
  }
}
