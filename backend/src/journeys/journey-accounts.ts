import { Refusal } from '@intercity/domain/refusal';
import { isEarlyStart, maySeeTrip } from '@intercity/domain/trip';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import type { Trip } from '../trips/trip.entity';
import { AccountDeleted, AccountDeletionAsked, AccountSuspended } from '../users/account.events';
import { StandingLowered } from '../verification/verification.events';
import { TripEndings } from './trip-endings';

const UNENDED = 'SELECT * FROM trips WHERE "driverId" = $1 AND "endedAt" IS NULL';

/** What a suspension, a revoked document or a deletion does to the trips that a person posted. */
@Injectable()
export class JourneyAccounts {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly endings: TripEndings,
    events: EventBus,
  ) {
    events.on(AccountSuspended, ({ userId }) => this.cancelComingTrips(userId));
    events.on(StandingLowered, ({ user }) =>
      this.cancelComingTrips(user.id, (trip) => user.driverVerified && maySeeTrip(user, trip)),
    );
    events.on(AccountDeletionAsked, async ({ userId }) => {
      if (await db.exists(`${UNENDED} LIMIT 1`, [userId])) throw new Refusal('STILL_DRIVING');
    });
    events.on(AccountDeleted, ({ userId }) => this.erasePersonalDetails(userId));
  }

  private async cancelComingTrips(
    driverId: string,
    mayStay?: (trip: Trip) => boolean,
  ): Promise<void> {
    const trips = await this.db.rows<Trip>(`${UNENDED} ORDER BY "departAt" FOR NO KEY UPDATE`, [
      driverId,
    ]);
    for (const trip of trips) {
      // Passengers who are in the car keep their live map and SOS until they arrive.
      const isOnTheRoad =
        trip.status === 'started' && !isEarlyStart(trip.departAt, this.clock.now());
      if (!isOnTheRoad && !mayStay?.(trip)) await this.endings.cancel(trip);
    }
  }

  /** A meeting point can be the driver's own door. */
  private async erasePersonalDetails(driverId: string): Promise<void> {
    await this.db.write(
      `UPDATE trips SET notes = '', car = car || '{"plate": ""}', stops = (
         SELECT jsonb_agg(stop || '{"meetingPoint": ""}' ORDER BY position)
         FROM jsonb_array_elements(stops) WITH ORDINALITY AS listed(stop, position))
       WHERE "driverId" = $1`,
      [driverId],
    );
  }
}
