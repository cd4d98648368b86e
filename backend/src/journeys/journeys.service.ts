import { toInstant } from '@intercity/domain/cairo-time';
import { later } from '@intercity/domain/durations';
import { totalOf } from '@intercity/domain/money';
import { assertTransition } from '@intercity/domain/status';
import {
  assertNotOverdue,
  assertStartIsOpen,
  AUTO_COMPLETE_AFTER,
  isEarlyStart,
} from '@intercity/domain/trip';
import { Injectable } from '@nestjs/common';
import { type Booking, IS_LIVE } from '../bookings/booking.entity';
import { TripBookings } from '../bookings/trip-bookings';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { anyIdOf } from '../database/plans';
import { History } from '../history/history';
import { StrikesService } from '../strikes/strikes.service';
import { DrivenTrips } from '../trips/driven-trips';
import { TripListing } from '../trips/trip-listing';
import { Trip } from '../trips/trip.entity';
import type { CancellationScope } from './journeys.requests';
import type { TripCancellationCost } from './journeys.responses';
import { TripEndings } from './trip-endings';

@Injectable()
export class JourneysService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly history: History,
    private readonly strikes: StrikesService,
    private readonly driven: DrivenTrips,
    private readonly listing: TripListing,
    private readonly bookings: TripBookings,
    private readonly endings: TripEndings,
  ) {}

  start(driverId: string, tripId: string): Promise<Trip> {
    return this.onOwnTrip(driverId, tripId, async (trip, now) => {
      assertTransition(Trip.transitions, trip.status, 'started');
      assertStartIsOpen(trip.departAt, now);
      assertNotOverdue(trip, now);
      await this.history.move(Trip, trip, 'started', {
        startedAt: now,
        remindAt: null,
        closesAt: later(trip.arriveAt, AUTO_COMPLETE_AFTER),
      });
      await this.listing.withdraw(trip);
      await this.bookings.tripStarted(trip, { isEarly: isEarlyStart(trip.departAt, now) });
    });
  }

  complete(driverId: string, tripId: string): Promise<Trip> {
    return this.onOwnTrip(driverId, tripId, (trip) => this.endings.complete(trip));
  }

  cancel(driverId: string, tripId: string, { restOfSeries }: CancellationScope): Promise<Trip> {
    return this.onOwnTrip(driverId, tripId, async (trip, now) => {
      // By now it counts as completed, even if the sweep is late.
      if (trip.status === 'started') assertNotOverdue(trip, now);
      await this.endings.cancelWithStrike(
        trip,
        restOfSeries ? await this.driven.lockRestOfSeries(trip) : [],
      );
    });
  }

  /** What `cancel` would do now. */
  async cancellationCost(
    driverId: string,
    tripId: string,
    { restOfSeries }: CancellationScope,
  ): Promise<TripCancellationCost> {
    const trip = await this.driven.get(driverId, tripId);
    const trips = [trip, ...(restOfSeries ? await this.driven.restOfSeries(trip) : [])];
    const live = await this.db.rows<Booking>(
      `SELECT * FROM bookings WHERE "tripId" = ${anyIdOf('$1')} AND ${IS_LIVE}`,
      [trips.map(({ id }) => id)],
    );
    const accepted = live.filter(({ status }) => status === 'accepted');
    const countingStrikes = new Set(accepted.map((booking) => booking.tripId)).size;
    return {
      trips: trips.length,
      bookings: live.length,
      refund: totalOf(live.map(({ amount }) => amount)),
      countingStrikes,
      pausedUntil:
        countingStrikes > 0
          ? toInstant(await this.strikes.pausedUntil(driverId, countingStrikes))
          : null,
    };
  }

  private onOwnTrip(
    driverId: string,
    tripId: string,
    act: (trip: Trip, now: Date) => Promise<void>,
  ): Promise<Trip> {
    return this.db.transaction(async () => {
      const trip = await this.driven.lock(driverId, tripId);
      await act(trip, this.clock.now());
      return trip;
    });
  }
}
