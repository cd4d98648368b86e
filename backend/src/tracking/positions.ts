import type { Point } from '@intercity/domain/distance';
import { Refusal } from '@intercity/domain/refusal';
import { POSITION_INTERVAL } from '@intercity/domain/tracking';
import { Injectable } from '@nestjs/common';
import { RIDER_IDS_OF_TRIP } from '../bookings/booking-store';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { Realtime } from '../realtime/realtime';
import type { Trip } from '../trips/trip.entity';
import { type CarPosition, toCarPosition } from './tracking.responses';
import type { TripLocation } from './trip-location.entity';

type TrackedTrip = Pick<Trip, 'status' | 'stops' | 'departAt'> & { riderIds: string[] };

const RECORD = `
  WITH trip AS (SELECT id, status, stops, "departAt" FROM trips WHERE id = $1 AND "driverId" = $2),
  recorded AS (
    INSERT INTO trip_locations ("tripId", tick, lat, lon, "recordedAt")
    SELECT id, $3, $4, $5, $6 FROM trip WHERE status = 'started'
    ON CONFLICT ("tripId", tick) DO UPDATE SET lat = $4, lon = $5, "recordedAt" = $6
  )
  SELECT *, ${RIDER_IDS_OF_TRIP} AS "riderIds" FROM trip`;

const LATEST = 'SELECT * FROM trip_locations WHERE "tripId" = $1 ORDER BY tick DESC LIMIT 1';

@Injectable()
export class Positions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
  ) {}

  async record(driverId: string, tripId: string, { lat, lon }: Point): Promise<CarPosition> {
    const recordedAt = this.clock.now();
    const tick = Math.floor(recordedAt.getTime() / POSITION_INTERVAL);
    const values = [tripId, driverId, tick, lat, lon, recordedAt];
    const trip = await this.db.one<TrackedTrip>(RECORD, values);
    if (trip.status !== 'started') throw new Refusal('TRIP_NOT_UNDER_WAY');

    const position = toCarPosition({ tripId, tick, lat, lon, recordedAt }, trip, recordedAt);
    this.realtime.toUsers([driverId, ...trip.riderIds], 'trip:location', position);
    return position;
  }

  async latest(trip: Trip): Promise<CarPosition | null> {
    const location = await this.db.row<TripLocation>(LATEST, [trip.id]);
    return location ? toCarPosition(location, trip, this.clock.now()) : null;
  }
}
