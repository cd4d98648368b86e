import { toInstant } from '@intercity/domain/cairo-time';
import { Injectable } from '@nestjs/common';
import { LIVE_IDS_OF_RIDER } from '../bookings/booking-store';
import { Clock } from '../clock/clock';
import { Database, type Identified } from '../database/database';
import type { Agenda, Appointment } from './agenda.responses';

// iOS keeps only 64 scheduled notifications for an app.
const MAX_APPOINTMENTS = 30;

const DRIVING = `
  SELECT id FROM trips WHERE "driverId" = $1 AND "endedAt" IS NULL AND status = 'started'
  ORDER BY "departAt"`;

const APPOINTMENTS = `
  SELECT * FROM (
    SELECT 'trip' AS kind, id, "originPlaceId" AS "placeId", "departAt" AS at FROM trips
    WHERE "driverId" = $1 AND "endedAt" IS NULL
    UNION ALL
    SELECT 'booking', id, "fromPlaceId", "departAt" FROM bookings
    WHERE id IN (${LIVE_IDS_OF_RIDER}) AND status = 'accepted'
    UNION ALL
    SELECT 'rental', id, car->>'cityPlaceId', "pickupAt" FROM rentals
    WHERE ("renterId" = $1 OR "ownerId" = $1) AND status = 'confirmed'
  ) appointments
  WHERE at > $2 ORDER BY at, id LIMIT ${MAX_APPOINTMENTS}`;

@Injectable()
export class AgendaService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async of(userId: string): Promise<Agenda> {
    const [driving, appointments] = await Promise.all([
      this.db.rows<Identified>(DRIVING, [userId]),
      this.db.rows<Omit<Appointment, 'at'> & { at: Date }>(APPOINTMENTS, [
        userId,
        this.clock.now(),
      ]),
    ]);
    return {
      drivingTripIds: driving.map(({ id }) => id),
      appointments: appointments.map((row) => ({ ...row, at: toInstant(row.at) })),
    };
  }
}
