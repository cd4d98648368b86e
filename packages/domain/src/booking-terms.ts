// Who may book, for how much, and what cancelling costs.
import { type BookingEnding, type BookingStatus, isLive } from './bookings';
import { cancellationRefund, freeCancellationUntil, isLateCancellation } from './cancellation';
import { later } from './durations';
import { type Piastres, type Pounds, toPiastres } from './money';
import { isVerifiedWoman, type Standing } from './people';
import { Refusal } from './refusal';
import { isAwaitingStart, LATE_START, type TripRules, type TripStatus } from './trip';
import {
  assertSeatsLeft,
  type Fares,
  findPart,
  type Part,
  partPrice,
  type Stop,
} from './trip-legs';

interface TripOnSale extends Fares {
  stops: readonly Stop[];
  legSeatsLeft: readonly number[];
}

interface SeatsWanted {
  seats: number;
  fromPlaceId?: string;
  toPlaceId?: string;
}

interface SeatQuote extends Part {
  seatPrice: Pounds;
  amount: Piastres;
}

interface BookedSeats {
  status: BookingStatus;
  seats: number;
  seatPrice: Pounds;
  companions: readonly unknown[];
  departAt: Date;
  tripChangedAt: Date | null;
}

export function assertMayRide(
  trip: TripRules & { driverId: string },
  rider: Standing & { id: string },
): void {
  if (trip.driverId === rider.id) throw new Refusal('OWN_TRIP');
  if (trip.womenOnly && !isVerifiedWoman(rider)) throw new Refusal('TRIP_FOR_WOMEN_ONLY');
  if (trip.verifiedOnly && rider.verification !== 'verified') {
    throw new Refusal('TRIP_FOR_VERIFIED_ONLY');
  }
}

export function assertBookingOpen(tripStatus: TripStatus, boardsAt: Date, now: Date): void {
  if (!isAwaitingStart(tripStatus) || now >= boardsAt) throw new Refusal('BOOKING_CLOSED');
}

export function quoteSeats(
  trip: TripOnSale,
  { seats, fromPlaceId, toPlaceId }: SeatsWanted,
): SeatQuote {
  const part = findPart(trip.stops, fromPlaceId, toPlaceId);
  if (!part) {
    const field = findPart(trip.stops, fromPlaceId) ? 'toPlaceId' : 'fromPlaceId';
    throw new Refusal('NOT_ON_ROUTE').at(field);
  }
  assertSeatsLeft(trip.legSeatsLeft, part, seats);
  const seatPrice = partPrice(trip, part);
  return { ...part, seatPrice, amount: toPiastres(seatPrice, seats) };
}

/** What the booker gets back for their own seats by cancelling now. Null if it is too late. */
export function quoteCancellation(
  booking: BookedSeats,
  trip: { departAt: Date; startedAt: Date | null },
  now: Date,
): { refund: Piastres; isLate: boolean; freeUntil: Date | null } | null {
  if (!isLive(booking) || (trip.startedAt && now >= booking.departAt)) return null;

  const isDriverLate = (trip.startedAt ?? now) >= later(trip.departAt, LATE_START);
  const isFree = booking.status === 'pending' || booking.tripChangedAt !== null || isDriverLate;
  const isLate = !isFree && isLateCancellation(booking.departAt, now);
  const held = toPiastres(booking.seatPrice, seatsPaidByBooker(booking));
  const freeUntil = isFree || isLate ? null : freeCancellationUntil(booking.departAt);
  return { refund: cancellationRefund(held, isLate), isLate, freeUntil };
}

export function cancelledAs({ status }: { status: BookingStatus }, isLate = false): BookingEnding {
  if (status === 'pending') return 'withdrawn';
  return isLate ? 'cancelled_late' : 'cancelled_free';
}

export function seatsPaidByBooker(booking: Pick<BookedSeats, 'seats' | 'companions'>): number {
  return booking.seats - booking.companions.length;
}

export function takesCompanions(
  booking: { status: BookingStatus },
  trip: { status: TripStatus },
): boolean {
  return isLive(booking) && isAwaitingStart(trip.status);
}
