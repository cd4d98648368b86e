import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { anyIdOf } from '../database/plans';
import { newestFirst, type Page, pageOf, type PageQuery, soonestFirst } from '../paging/paging';
import { Trip } from '../trips/trip.entity';
import { profileSql } from '../users/public-profile';
import { LIVE_IDS_OF_RIDER } from './booking-store';
import { IS_LIVE } from './booking.entity';
import type { MyBookingsQuery } from './bookings.requests';
import type { Ticket } from './bookings.responses';
import { type BookingRow, toTicket, type TripRow } from './ticket-view';

const BOOKINGS = `
  SELECT *, ${profileSql('"passengerId"')} AS passenger,
    ARRAY(SELECT ${profileSql('"companionId"')} FROM invitations
      WHERE "bookingId" = bookings.id AND "companionId" IS NOT NULL ORDER BY id) AS companions,
    ARRAY(SELECT json_build_object('token', token) FROM invitations
      WHERE "bookingId" = bookings.id AND "companionId" IS NULL ORDER BY id) AS invitations
  FROM bookings`;

const TRIPS = `
  SELECT *, ${profileSql('"driverId"')} AS driver FROM trips WHERE id = ${anyIdOf('$1')}`;

const riddenNewestFirst = (condition: string): string => `
  ${BOOKINGS} WHERE id IN (
    (SELECT id FROM bookings WHERE "passengerId" = $1 AND id < $2 AND ${condition}
      ORDER BY id DESC LIMIT $3)
    UNION ALL
    (SELECT "bookingId" FROM invitations JOIN bookings ON bookings.id = "bookingId"
      WHERE "companionId" = $1 AND "bookingId" < $2 AND ${condition}
      ORDER BY "bookingId" DESC LIMIT $3)
  ) ORDER BY id DESC LIMIT $3`;

/** Reads bookings, in two statements however many there are. */
@Injectable()
export class Tickets {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async get(readerId: string, bookingId: string): Promise<Ticket> {
    const [ticket] = await this.read(readerId, `${BOOKINGS} WHERE id = $1`, [bookingId]);
    if (!ticket) throw new Refusal('NOT_FOUND');
    return ticket;
  }

  async ofRider(riderId: string, query: MyBookingsQuery): Promise<Page<Ticket>> {
    if (query.when === 'upcoming') {
      return this.inOrderOf(riderId, query, 'departAt', `id IN (${LIVE_IDS_OF_RIDER})`);
    }
    const sql = riddenNewestFirst(query.when === 'past' ? `NOT ${IS_LIVE}` : 'true');
    const tickets = await this.read(riderId, sql, [riderId, ...newestFirst(query)]);
    return pageOf(tickets, query, (ticket) => ticket);
  }

  awaiting(driverId: string, query: PageQuery): Promise<Page<Ticket>> {
    return this.inOrderOf(driverId, query, 'answerBy', `"driverId" = $1 AND status = 'pending'`);
  }

  async onTrip(driverId: string, tripId: string, query: PageQuery): Promise<Page<Ticket>> {
    if ((await this.db.get(Trip, tripId)).driverId !== driverId) throw new Refusal('NOT_FOUND');
    const sql = `${BOOKINGS} WHERE "tripId" = $1 AND id < $2 ORDER BY id DESC LIMIT $3`;
    const tickets = await this.read(driverId, sql, [tripId, ...newestFirst(query)]);
    return pageOf(tickets, query, (ticket) => ticket);
  }

  /** `condition` has the reader as `$1`. */
  private async inOrderOf(
    readerId: string,
    query: PageQuery,
    moment: 'departAt' | 'answerBy',
    condition: string,
  ): Promise<Page<Ticket>> {
    const tickets = await this.read(
      readerId,
      `${BOOKINGS} WHERE ${condition} AND ("${moment}", id) > ($2, $3)
       ORDER BY "${moment}", id LIMIT $4`,
      [readerId, ...soonestFirst(query)],
    );
    return pageOf(
      tickets,
      query,
      (ticket) => ticket,
      (ticket) => Date.parse(ticket[moment]),
    );
  }

  private async read(readerId: string, sql: string, values: unknown[]): Promise<Ticket[]> {
    const bookings = await this.db.rows<BookingRow>(sql, values);
    if (bookings.length === 0) return [];
    const trips = await this.db.rows<TripRow>(TRIPS, [bookings.map(({ tripId }) => tripId)]);
    const now = this.clock.now();
    return bookings.flatMap((booking) =>
      trips
        .filter(({ id }) => id === booking.tripId)
        .map((trip) => toTicket(readerId, booking, trip, now)),
    );
  }
}
