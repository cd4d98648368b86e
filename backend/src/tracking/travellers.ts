import { Refusal } from '@intercity/domain/refusal';
import { type Part, wholeRoute } from '@intercity/domain/trip-legs';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { Trip } from '../trips/trip.entity';

/** The driver, an accepted passenger or a companion, with their part of the route. */
export interface Traveller extends Part {
  trip: Trip;
  /** They gave up their seat, which is not so when the whole trip ended. */
  hasCancelled: boolean;
}

const RIDE = `
  SELECT "fromIndex", "toIndex", status = 'cancelled' AND ending <> 'trip_cancelled' AS "hasCancelled"
  FROM bookings
  WHERE "tripId" = $1 AND "acceptedAt" IS NOT NULL AND ("passengerId" = $2
    OR EXISTS (SELECT FROM invitations WHERE "bookingId" = bookings.id AND "companionId" = $2))
  ORDER BY "hasCancelled" LIMIT 1`;

@Injectable()
export class Travellers {
  constructor(private readonly db: Database) {}

  async find(userId: string, tripId: string): Promise<Traveller | undefined> {
    const trip = await this.db.get(Trip, tripId);
    if (trip.driverId === userId) return { trip, ...wholeRoute(trip.stops), hasCancelled: false };
    const ride = await this.db.row<Omit<Traveller, 'trip'>>(RIDE, [tripId, userId]);
    return ride && { trip, ...ride };
  }

  /** To anyone without a seat, the journey does not exist. */
  async getAboard(userId: string, tripId: string): Promise<Traveller> {
    const traveller = await this.find(userId, tripId);
    if (!traveller || traveller.hasCancelled) throw new Refusal('NOT_FOUND');
    return traveller;
  }
}
