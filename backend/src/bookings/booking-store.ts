import { seatsPaidByBooker } from '@intercity/domain/booking-terms';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Trip } from '../trips/trip.entity';
import { type Booking, IS_LIVE } from './booking.entity';

/** Someone whose money is held for seats of a booking. */
export interface Payer {
  userId: string;
  holdId: string;
  seats: number;
}

/** A booking with the companions who pay for their own seats. */
export interface Party extends Booking {
  companions: Payer[];
}

export interface LockedBooking {
  trip: Trip;
  booking: Party;
}

const PARTIES = `
  SELECT *, ARRAY(
    SELECT json_build_object('userId', "companionId", 'holdId', invitations."holdId", 'seats', 1)
    FROM invitations WHERE "bookingId" = bookings.id AND "companionId" IS NOT NULL
  ) AS companions
  FROM bookings`;

const LOCK_TRIP = `
  SELECT * FROM trips WHERE id = (SELECT "tripId" FROM bookings WHERE id = $1) FOR NO KEY UPDATE`;

const COMPANION_SEAT = `
  SELECT FROM invitations JOIN bookings ON bookings.id = "bookingId"
  WHERE "tripId" = $1 AND "companionId" = $2 AND ${IS_LIVE}`;

/** The ids of the live bookings on which the person `$1` rides, as booker or companion. */
export const LIVE_IDS_OF_RIDER = `
  SELECT id FROM bookings WHERE "passengerId" = $1 AND ${IS_LIVE}
  UNION ALL
  SELECT bookings.id FROM invitations JOIN bookings ON bookings.id = "bookingId"
  WHERE "companionId" = $1 AND ${IS_LIVE}`;

/** An array of the accepted passengers and their companions on the trip `$1`. */
export const RIDER_IDS_OF_TRIP = `ARRAY(
  SELECT unnest("passengerId" || ARRAY(
    SELECT "companionId" FROM invitations
    WHERE "bookingId" = bookings.id AND "companionId" IS NOT NULL))
  FROM bookings WHERE "tripId" = $1 AND status = 'accepted')`;

export function payersOf(booking: Party): Payer[] {
  const { passengerId, holdId, companions } = booking;
  return [{ userId: passengerId, holdId, seats: seatsPaidByBooker(booking) }, ...companions];
}

export function riderIdsOf(booking: Party): string[] {
  return payersOf(booking).map(({ userId }) => userId);
}

@Injectable()
export class BookingStore {
  constructor(private readonly db: Database) {}

  get(bookingId: string): Promise<Party> {
    return this.db.one<Party>(`${PARTIES} WHERE id = $1`, [bookingId]);
  }

  /** The trip's lock guards its bookings and their invitations too. */
  async lock(bookingId: string): Promise<LockedBooking> {
    const trip = await this.db.one<Trip>(LOCK_TRIP, [bookingId]);
    return { trip, booking: await this.get(bookingId) };
  }

  /** For something that only one side may do. To a stranger, the booking does not exist. */
  async lockAs(
    side: 'passengerId' | 'driverId',
    userId: string,
    bookingId: string,
  ): Promise<LockedBooking> {
    const { trip, booking } = await this.lock(bookingId);
    if (booking[side] === userId) return { trip, booking };
    const isOnIt = [booking.driverId, ...riderIdsOf(booking)].includes(userId);
    throw new Refusal(isOnIt ? 'FORBIDDEN' : 'NOT_FOUND');
  }

  liveOn(tripId: string): Promise<Party[]> {
    return this.db.rows<Party>(`${PARTIES} WHERE "tripId" = $1 AND ${IS_LIVE} ORDER BY id`, [
      tripId,
    ]);
  }

  isCompanionOn(tripId: string, userId: string): Promise<boolean> {
    return this.db.exists(COMPANION_SEAT, [tripId, userId]);
  }

  /** In the order in which their trips must be locked. */
  liveOf(riderId: string): Promise<Party[]> {
    return this.db.rows<Party>(`${PARTIES} WHERE id IN (${LIVE_IDS_OF_RIDER}) ORDER BY "tripId"`, [
      riderId,
    ]);
  }
}
