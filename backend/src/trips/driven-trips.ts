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

const DRIVEN = 'SELECT * FROM trips WHERE "driverId" = $1';
const ONE = `${DRIVEN} AND id = $2`;
const REST_OF_SERIES = `${DRIVEN} AND "seriesId" = $2 AND "departAt" > $3
  AND "endedAt" IS NULL AND "startedAt" IS NULL ORDER BY "departAt"`;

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

/** A driver's own trips. Another person's is not found. */
@Injectable()
export class DrivenTrips {
  constructor(
    private readonly db: Database,
    private readonly users: UsersService,
  ) {}

  get(driverId: string, tripId: string): Promise<Trip> {
    return this.db.one<Trip>(ONE, [driverId, tripId]);
  }

  lock(driverId: string, tripId: string): Promise<Trip> {
    return this.db.one<Trip>(`${ONE} FOR NO KEY UPDATE`, [driverId, tripId]);
  }

  restOfSeries({ driverId, seriesId, departAt }: Trip): Promise<Trip[]> {
    return this.db.rows<Trip>(REST_OF_SERIES, [driverId, seriesId, departAt]);
  }

  lockRestOfSeries({ driverId, seriesId, departAt }: Trip): Promise<Trip[]> {
    return this.db.rows<Trip>(`${REST_OF_SERIES} FOR NO KEY UPDATE`, [
      driverId,
      seriesId,
      departAt,
    ]);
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
    if (!when) {
      return this.db.rows(`${DRIVEN} AND id < $2 ORDER BY id DESC LIMIT $3`, [
        driverId,
        ...newestFirst(query),
      ]);
    }
    const { rest, start } = LISTS[when];
    const after = cursor ? [new Date(cursor.rank), cursor.id] : start;
    return this.db.rows(`${DRIVEN} AND ${rest} LIMIT $4`, [driverId, ...after, limit + 1]);
  }
}
