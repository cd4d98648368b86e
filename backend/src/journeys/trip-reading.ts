import { Refusal } from '@intercity/domain/refusal';
import { maySeeTrip } from '@intercity/domain/trip';
import { seatsTaken } from '@intercity/domain/trip-edits';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../access/caller';
import { TripBookings } from '../bookings/trip-bookings';
import { Database } from '../database/database';
import { History } from '../history/history';
import type { Trip } from '../trips/trip.entity';
import { toTripView } from '../trips/trips.responses';
import { profileSql, type PublicProfile } from '../users/public-profile';
import type { TripDetails } from './journeys.responses';

const TRIP_WITH_DRIVER = `SELECT *, ${profileSql('"driverId"')} AS driver FROM trips WHERE id = $1`;

/** A trip as its driver, an accepted rider or anyone else may see it. */
@Injectable()
export class TripReading {
  constructor(
    private readonly db: Database,
    private readonly history: History,
    private readonly bookings: TripBookings,
  ) {}

  async detailsFor(reader: SignedInUser, tripId: string): Promise<TripDetails> {
    const trip = await this.db.one<Trip & { driver: PublicProfile }>(TRIP_WITH_DRIVER, [tripId]);
    const isDriver = trip.driverId === reader.id;
    const isInTheCar = isDriver || (await this.isRiding(reader.id, trip));
    if (!isInTheCar && !maySeeTrip(reader, trip)) throw new Refusal('NOT_FOUND');
    return {
      ...toTripView(trip, trip.driver, { withPlate: isInTheCar }),
      timeline: isDriver ? await this.history.timelineOf(trip.id) : [],
    };
  }

  private async isRiding(userId: string, trip: Trip): Promise<boolean> {
    return seatsTaken(trip) > 0 && (await this.bookings.riderIdsOf(trip.id)).includes(userId);
  }
}
