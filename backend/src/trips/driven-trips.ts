import { Injectable } from '@nestjs/common';
import { MAX, NIL } from 'uuid';
import { Database } from '../database/database';
import { newestFirst, type Page, pageOf } from '../paging/paging';
import { UsersService } from '../users/users.service';
import type { Trip } from './trip.entity';
import type { MyTripsQuery } from './trips.requests';
import { type MeetingPoint, toTripView, type TripView } from './trips.responses';

// Enough to see past the longest series with its returns.
const TRIPS_REMEMBERED = 200;

const LISTS = {
  upcoming: {
    rest: '"endedAt" IS NULL AND ("departAt", id) > ($2, $3) ORDER BY "departAt", id',
    start: ['-infinity', NIL],
    rankOf: (trip: Trip) => Number(trip.departAt),
  },
  past: {
    rest: '("endedAt", id) < ($2, $3) AND "endedAt" IS NOT NULL ORDER BY "endedAt" DESC, id DESC',
    start: ['infinity', MAX],
    rankOf: (trip: Trip) => Number(trip.endedAt),
  },
};

/** A driver's own trips. */
@Injectable()
export class DrivenTrips {
  constructor(
    private readonly db: Database,
    private readonly users: UsersService,
  ) {}

  /** To anyone but its driver, there is no such trip to change. */
  lock(driverId: string, tripId: string): Promise<Trip> {
    return this.db.one<Trip>(
      'SELECT * FROM trips WHERE id = $1 AND "driverId" = $2 FOR NO KEY UPDATE',
      [tripId, driverId],
    );
  }

  async viewOf(trip: Trip): Promise<TripView> {
    return toTripView(trip, await this.users.publicProfileOf(trip.driverId), { withPlate: true });
  }

  async list(driverId: string, query: MyTripsQuery): Promise<Page<TripView>> {
    const driver = await this.users.publicProfileOf(driverId);
    const toView = (trip: Trip): TripView => toTripView(trip, driver, { withPlate: true });
    const rankOf = query.when && LISTS[query.when].rankOf;
    return pageOf(await this.rowsFor(driverId, query), query, toView, rankOf);
  }

  /** Where this driver has met people before, most recent first. */
  meetingPoints(driverId: string): Promise<MeetingPoint[]> {
    return this.db.rows<MeetingPoint>(
      `SELECT stop."placeId", stop."meetingPoint" AS text
       FROM (
         SELECT "createdAt", stops FROM trips WHERE "driverId" = $1
         ORDER BY id DESC LIMIT ${TRIPS_REMEMBERED}
       ) trip, jsonb_to_recordset(trip.stops) AS stop("placeId" text, "meetingPoint" text)
       WHERE stop."meetingPoint" <> ''
       GROUP BY 1, 2 ORDER BY max(trip."createdAt") DESC, 1, 2`,
      [driverId],
    );
  }

  private rowsFor(driverId: string, query: MyTripsQuery): Promise<Trip[]> {
    const { when, cursor, limit } = query;
    const mine = 'SELECT * FROM trips WHERE "driverId" = $1';
    if (!when) {
      return this.db.rows(`${mine} AND id < $2 ORDER BY id DESC LIMIT $3`, [
        driverId,
        ...newestFirst(query),
      ]);
    }
    const { rest, start } = LISTS[when];
    const after = cursor ? [new Date(cursor.rank), cursor.id] : start;
    return this.db.rows(`${mine} AND ${rest} LIMIT $4`, [driverId, ...after, limit + 1]);
  }
}
