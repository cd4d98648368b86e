import { quoteCancellation, seatsPaidByBooker } from '@intercity/domain/booking-terms';
import { toInstant } from '@intercity/domain/cairo-time';
import { seatShare } from '@intercity/domain/cost-split';
import { toPiastres } from '@intercity/domain/money';
import { Refusal } from '@intercity/domain/refusal';
import type { Trip } from '../trips/trip.entity';
import { toTripView } from '../trips/trips.responses';
import type { PublicProfile } from '../users/public-profile';
import type { Booking } from './booking.entity';
import { type Ticket, toBookingView } from './bookings.responses';

export type BookingRow = Booking & Pick<Ticket, 'passenger' | 'companions' | 'invitations'>;
export type TripRow = Trip & { driver: PublicProfile };

function roleOf(readerId: string, booking: BookingRow): Ticket['role'] {
  if (readerId === booking.passengerId) return 'booker';
  if (readerId === booking.driverId) return 'driver';
  if (booking.companions.some(({ id }) => id === readerId)) return 'companion';
  throw new Refusal('NOT_FOUND');
}

/** Refuses anyone who is not on the booking. */
export function toTicket(readerId: string, booking: BookingRow, trip: TripRow, now: Date): Ticket {
  const { status, seats, passenger, companions } = booking;
  const role = roleOf(readerId, booking);
  const withPlate = role === 'driver' || status === 'accepted' || status === 'completed';
  const seatsJoining = status === 'pending' ? seats : 0;
  const quote = role === 'booker' ? quoteCancellation(booking, trip, now) : null;
  return {
    ...toBookingView(booking),
    note: role === 'companion' ? '' : booking.note,
    role,
    trip: toTripView(trip, trip.driver, { withPlate }),
    passenger,
    companions,
    invitations: role === 'booker' ? booking.invitations : [],
    ownSeats: { booker: seatsPaidByBooker(booking), companion: 1, driver: 0 }[role],
    seatCharge: booking.seatCharge ?? toPiastres(seatShare(trip, booking, seatsJoining)),
    cancellation: quote && { ...quote, freeUntil: toInstant(quote.freeUntil) },
  };
}
