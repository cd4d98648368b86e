import type { CarSort } from '@intercity/domain/cars';
import { MAX, NIL } from 'uuid';
import type { Cursor } from '../paging/paging';
import { CAR_SUMMARY_SQL } from './cars.responses';

interface Order {
  column: 'dailyRate' | 'ratingAvg';
  /** Lies before the first car. */
  start: Cursor;
  afterCursor: string;
  orderBy: string;
}

export const ORDERS: Record<CarSort, Order> = {
  price: {
    column: 'dailyRate',
    start: { rank: 0, id: NIL },
    afterCursor: '("dailyRate", id) > ($1::numeric::bigint, $2)',
    orderBy: '"dailyRate", id',
  },
  rating: {
    column: 'ratingAvg',
    start: { rank: Infinity, id: MAX },
    afterCursor: '("ratingAvg", id) < ($1, $2)',
    orderBy: '"ratingAvg" DESC, id DESC',
  },
};

const FILTERS = `active AND "dailyRate" BETWEEN $4 AND $5 AND seats >= $6
  AND transmission = coalesce($7, transmission) AND ("instantBooking" OR NOT $8)`;

// OFFSET 0 keeps each check one index probe per car, so the search stops once its page is full.
const FREE_ON_DATES = `$9::date IS NULL OR (
  "minDays" <= $10::date - $9 + 1 AND "pickupTime" >= $11
  AND NOT EXISTS (SELECT FROM car_reservations WHERE "carId" = cars.id
    AND "endDate" >= $9 AND "startDate" <= $10 AND state <> 'requested' OFFSET 0)
  AND NOT EXISTS (SELECT FROM blocked_dates WHERE "carId" = cars.id
    AND date BETWEEN $9 AND $10 OFFSET 0))`;

/** With cities, as `$12`, each gives its best page from the index, and those pages are merged. */
export function carSearchSql(sort: CarSort, hasCities: boolean): string {
  const { afterCursor, orderBy } = ORDERS[sort];
  const matches = `SELECT ${CAR_SUMMARY_SQL} FROM cars
    WHERE ${afterCursor} AND ${FILTERS} AND (${FREE_ON_DATES})`;
  const firstPage = `ORDER BY ${orderBy} LIMIT $3`;
  if (!hasCities) return `${matches} ${firstPage}`;
  return `SELECT found.* FROM unnest($12::text[]) city,
    LATERAL (${matches} AND "cityPlaceId" = city ${firstPage}) found ${firstPage}`;
}
