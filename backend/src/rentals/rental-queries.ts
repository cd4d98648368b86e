import { earlier } from '@intercity/domain/durations';
import { afterFee, type Piastres } from '@intercity/domain/money';
import { RETURN_GRACE } from '@intercity/domain/rental-deadlines';
import { Injectable } from '@nestjs/common';
import { NIL } from 'uuid';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { History } from '../history/history';
import { newestFirst, type Page, pageOf, type PageQuery } from '../paging/paging';
import { profileSql } from '../users/public-profile';
import { roleIn } from './rental-store';
import { Rental, RENTAL_IS_OPEN } from './rental.entity';
import type { MyRentalsQuery } from './rentals.requests';
import {
  type CarEarnings,
  type RentalDetails,
  type RentalRow,
  type RentalView,
  toRentalView,
} from './rentals.responses';

const withPeople = (rentals: string): string => `
  SELECT rental.*, cars."photoUrls"[1] AS "photoUrl",
    ${profileSql('rental."renterId"')} AS renter, ${profileSql('rental."ownerId"')} AS owner
  FROM (${rentals}) rental
  JOIN cars ON cars.id = rental."carId"`;

/** One indexed read for each side. `$1` is the renter, `$2` the owner, and either may be null. */
function myList(columns: string, filter: string, order: string): string {
  const side = (party: string): string => `(
    SELECT ${columns} FROM rentals
    WHERE ${party} AND ($3::uuid IS NULL OR "carId" = $3) AND ${filter} ORDER BY ${order} LIMIT $5)`;
  const both = `${side('"renterId" = $1')} UNION ALL ${side('"ownerId" = $2')}`;
  return `${withPeople(`${both} ORDER BY ${order} LIMIT $5`)} ORDER BY ${order}`;
}

// The status is the first digit, and the pickup time in milliseconds the other thirteen.
const URGENCY = `(
  array_position(ARRAY['requested', 'active', 'returned', 'confirmed'], status) * 1e13
  + extract(epoch FROM "pickupAt") * 1000)::bigint`;

const ONE = withPeople('SELECT * FROM rentals WHERE id = $1');
const ALL = myList('*', 'id < $4', 'id DESC');
const PAST = myList('*', `NOT ${RENTAL_IS_OPEN} AND id < $4`, 'id DESC');
const CURRENT = myList(
  `*, ${URGENCY} AS urgency`,
  `${RENTAL_IS_OPEN} AND (${URGENCY}, id) > ($6, $4)`,
  'urgency, id',
);

const TAKEN_BACK = `(SELECT coalesce(sum(refund.amount), 0) FROM transactions refund
  WHERE "refId" = rentals.id AND purpose = 'operator_refund' AND type = 'payment')::bigint`;

const EARNINGS = `
  SELECT cars.id, cars.model, cars.year, totals.* FROM cars, LATERAL (
    SELECT coalesce(sum(earning - ${TAKEN_BACK}), 0) AS earned,
      coalesce(sum(amount) FILTER (WHERE status IN ('confirmed', 'active')), 0) AS booked,
      coalesce(sum(days) FILTER (WHERE status = 'returned'), 0) AS "daysRented"
    FROM rentals WHERE "carId" = cars.id) totals
  WHERE cars."ownerId" = $1 AND cars.id < $2 AND (cars."removedAt" IS NULL OR earned > 0)
  ORDER BY cars.id DESC LIMIT $3`;

const OVERDUE = `
  SELECT FROM rentals
  WHERE "carId" = $1 AND status = 'active' AND "return" IS NULL AND "returnAt" <= $2`;

@Injectable()
export class RentalQueries {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly history: History,
  ) {}

  /** Without `partyId`, the caller has already checked who is asking. */
  async detailsOf(rentalId: string, partyId?: string): Promise<RentalDetails> {
    const row = await this.db.one<RentalRow>(ONE, [rentalId]);
    if (partyId) roleIn(row, partyId);
    return {
      ...toRentalView(row, this.clock.now()),
      timeline: await this.history.timelineOf(rentalId),
      isCarDelayed: row.status === 'confirmed' && (await this.isCarOverdue(row.carId)),
    };
  }

  /** The answer to a command. */
  async after(command: Promise<Rental>): Promise<RentalDetails> {
    return this.detailsOf((await command).id);
  }

  async listOf(userId: string, query: MyRentalsQuery): Promise<Page<RentalView>> {
    const { role, when, carId, cursor, limit } = query;
    const whose = [role === 'owner' ? null : userId, role === 'renter' ? null : userId, carId];
    const [sql, paging] =
      when === 'current'
        ? [CURRENT, [cursor?.id ?? NIL, limit + 1, Math.trunc(cursor?.rank ?? 0)]]
        : [when === 'past' ? PAST : ALL, newestFirst(query)];
    const rows = await this.db.rows<RentalRow & { urgency?: number }>(sql, [...whose, ...paging]);
    const now = this.clock.now();
    return pageOf(
      rows,
      query,
      (row) => toRentalView(row, now),
      ({ urgency = 0 }) => urgency,
    );
  }

  async earningsOf(ownerId: string, query: PageQuery): Promise<Page<CarEarnings>> {
    type Row = Omit<CarEarnings, 'expected'> & { booked: Piastres };
    const rows = await this.db.rows<Row>(EARNINGS, [ownerId, ...newestFirst(query)]);
    return pageOf(rows, query, ({ booked, ...car }) => ({ ...car, expected: afterFee(booked) }));
  }

  isCarOverdue(carId: string): Promise<boolean> {
    const dueBy = earlier(this.clock.now(), RETURN_GRACE);
    return this.db.exists(OVERDUE, [carId, dueBy]);
  }
}
