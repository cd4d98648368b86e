import { bookingDeadlines, type BookingStatus, hasLapsed } from '@intercity/domain/bookings';
import { timeAtStop } from '@intercity/domain/trip-legs';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import type { Trip } from '../trips/trip.entity';
import { BookingEndings } from './booking-endings';
import { BookingNotices } from './booking-notices';
import { BookingStore, type Party, RIDER_IDS_OF_TRIP } from './booking-store';
import { Booking } from './booking.entity';

const only = (status: BookingStatus, bookings: Party[]): Party[] =>
  bookings.filter((booking) => booking.status === status);

/** Carries a change in a trip through to its bookings. The trip is locked and already saved. */
@Injectable()
export class TripBookings {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly store: BookingStore,
    private readonly endings: BookingEndings,
    private readonly notices: BookingNotices,
  ) {}

  liveOn(tripId: string): Promise<Booking[]> {
    return this.store.liveOn(tripId);
  }

  /** Accepted passengers and their companions. Nobody, once the trip has ended. */
  async riderIdsOf(tripId: string): Promise<string[]> {
    const sql = `SELECT ${RIDER_IDS_OF_TRIP} AS ids`;
    return (await this.db.one<{ ids: string[] }>(sql, [tripId])).ids;
  }

  async tripStarted(trip: Trip, { isEarly }: { isEarly: boolean }): Promise<void> {
    const live = await this.store.liveOn(trip.id);
    await this.endings.end(trip, only('pending', live), 'lapsed');
    for (const booking of only('accepted', live)) {
      await this.notices.tellRiders(booking, isEarly ? 'ride_started_early' : 'ride_started');
    }
  }

  async tripCompleted(trip: Trip): Promise<void> {
    await this.endings.end(trip, await this.store.liveOn(trip.id), 'arrived');
  }

  /** Returns how many accepted bookings were stranded. */
  async tripCancelled(trip: Trip): Promise<number> {
    const live = await this.store.liveOn(trip.id);
    const stranded = only('accepted', live).length;
    await this.endings.end(trip, live, 'trip_cancelled');
    return stranded;
  }

  /** For a new time or car. */
  async tripChanged(trip: Trip): Promise<void> {
    const now = this.clock.now();
    // A later departure must not revive a request that the sweep has yet to end.
    const lapsed = (await this.store.liveOn(trip.id)).filter((booking) => hasLapsed(booking, now));
    await this.endings.end(trip, lapsed, 'lapsed');
    for (const booking of await this.store.liveOn(trip.id)) {
      const departAt = timeAtStop(trip, booking.fromIndex);
      await this.db.update(Booking, booking, {
        departAt,
        arriveAt: timeAtStop(trip, booking.toIndex),
        ...bookingDeadlines({ ...booking, departAt }, now),
        tripChangedAt: now,
      });
      await this.notices.tellRiders(booking, 'ride_changed');
    }
  }

  /** For fewer seats. */
  declineUnfitting(trip: Trip): Promise<void> {
    return this.endings.declineUnfitting(trip);
  }
}
