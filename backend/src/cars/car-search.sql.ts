import type { CarSort } from '@intercity/domain/cars';
import { earliestPickupOn } from '@intercity/domain/rental-terms';
import { MAX, NIL } from 'uuid';
import type { Cursor } from '../paging/paging';
import type { CarQuery } from './cars.requests';
import { CAR_SUMMARY_SQL, type CarSummary } from './cars.responses';

interface Order {
  rankOf(car: CarSummary): number;
  /** Lies just before the first car. */
  startOf(query: CarQuery): Cursor;
  indexRange: string;
  orderBy: string;
}

export const ORDERS: Record<CarSort, Order> = {
  price: {
    rankOf: (car) => car.dailyRate,
    startOf: ({ minRate }) => ({ rank: minRate, id: NIL }),
    indexRange: '("dailyRate", id) > ($1::numeric::bigint, $2) AND "dailyRate" <= $5',
    orderBy: '"dailyRate", id',
  },
  rating: {
    rankOf: (car) => car.ratingAvg,
    startOf: () => ({ rank: Infinity, id: MAX }),
    indexRange: '("ratingAvg", id) < ($1, $2)',
    orderBy: '"ratingAvg" DESC, id DESC',
  },
};

const PASSES_FILTERS = `"dailyRate" BETWEEN $4 AND $5 AND seats >= $6
  AND transmission = coalesce($7, transmission) AND ("instantBooking" OR NOT $8)`;

// OFFSET 0 keeps each check one index probe, in place of a scan of every car's days.
const IS_FREE = `$9::date IS NULL OR (
  "minDays" <= $10::date - $9 + 1 AND "pickupTime" >= $11
  AND NOT EXISTS (SELECT FROM car_reservations WHERE "carId" = cars.id
    AND "endDate" >= $9 AND "startDate" <= $10 AND state <> 'requested' OFFSET 0)
  AND NOT EXISTS (SELECT FROM blocked_dates WHERE "carId" = cars.id
    AND date BETWEEN $9 AND $10 OFFSET 0))`;

/**
 * Walks an index in the order asked, one city at a time or the whole country at once, and stops
 * when the page is full. The CASE and the `(SELECT $n)`s hide their values from the planner, which
 * would otherwise plan each search anew, expect a handful of matches, and check and sort every car.
 */
export function carSearchStatement(
  query: CarQuery,
  cityIds: string[] | undefined,
  now: Date,
): [text: string, values: unknown[]] {
  const { startOf, indexRange, orderBy } = ORDERS[query.sort];
  const { rank, id } = query.cursor ?? startOf(query);
  const { minRate, maxRate, seats, transmission, instantBooking, startDate, endDate } = query;
  const page = [rank, id, query.limit + 1];
  const filters = [minRate, maxRate, seats, transmission, instantBooking];
  const dates = [startDate, endDate, startDate && earliestPickupOn(startDate, now)];
  const values = [...page, ...filters, ...dates];

  const walk = (place: string): string => `SELECT ${CAR_SUMMARY_SQL} FROM cars
    WHERE active AND ${place} AND ${indexRange} AND CASE WHEN ${PASSES_FILTERS} THEN ${IS_FREE} END
    ORDER BY ${orderBy}`;
  if (!cityIds) return [`${walk('true')} LIMIT $3`, values];
  return [
    `SELECT found.* FROM unnest((SELECT $12::text[])) city,
       LATERAL (${walk('"cityPlaceId" = city')} LIMIT (SELECT $3::int)) found
     ORDER BY ${orderBy} LIMIT $3`,
    [...values, cityIds],
  ];
}
