import { SEAT_PRICE_POUNDS } from '@intercity/domain/limits';
import { TRIP_WISHES, type TripWish } from '@intercity/domain/trip-search';
import type { Lanes } from './lanes';
import type { TripCriteria } from './trip-search.requests';

export interface Search<Criteria = TripCriteria> {
  criteria: Criteria;
  lanes: Lanes;
  seesWomenOnly: boolean;
  now: Date;
}

/** Adds a value to a statement, and gives the SQL that stands for it. */
export type Bind = (value: unknown, type: string) => string;

export type Statement = [text: string, values: unknown[]];

/**
 * Each value goes in a subquery, out of the planner's sight. PostgreSQL then keeps one plan, where
 * it would otherwise plan every search afresh, which takes longer than running it.
 */
export function statement(write: (bind: Bind) => string): Statement {
  const values: unknown[] = [];
  return [write((value, type) => `(SELECT $${values.push(value)}::${type})`), values];
}

const GRANTS: Record<TripWish, string> = {
  autoAccept: 'trip."autoAccept"',
  womenOnly: 'trip."womenOnly"',
  noSmoking: 'NOT trip.smoking',
  airConditioning: 'trip."airConditioning"',
  twoInBack: 'trip."twoInBack"',
  largeLuggage: `trip.luggage = 'large'`,
  pets: 'trip.pets',
  sharedCost: 'trip."sharedCost" IS NOT NULL',
};

/** SQL for the seats left on each leg of the `trip_parts` row with this alias. */
export const legSeatsSql = (part: string): string =>
  `trip."legSeatsLeft"[${part}."fromIndex" + 1 : ${part}."toIndex"]`;

function isInLane({ from, to }: Lanes): string[] {
  const cities = [
    ...(from.kind === 'city' ? ['fromPlaceId'] : []),
    ...(to.kind === 'city' ? ['toPlaceId'] : []),
  ];
  const columns =
    cities.length === 2 ? cities : ['fromGovernorateId', 'toGovernorateId', ...cities];
  return columns.map((column) => `part."${column}" = lane."${column}"`);
}

/** A trip that calls at two towns of one area is listed once, at the best of them. */
function isBestPartOfTrip({ from, to }: Lanes, seats: string, bind: Bind): string[] {
  if (from.cityIds.length === 1 && to.cityIds.length === 1) return [];
  const [origins, dests] = [bind(from.cityIds, 'text[]'), bind(to.cityIds, 'text[]')];
  const rankOf = (part: string): string =>
    `(array_position(${origins}, ${part}."fromPlaceId"), array_position(${dests}, ${part}."toPlaceId"))`;
  return [
    `(cardinality(trip."legSeatsLeft") = 1 OR NOT EXISTS (
       SELECT FROM trip_parts better
       WHERE better."tripId" = trip.id AND ${seats} <= ALL(${legSeatsSql('better')})
         AND ${rankOf('better')} IS NOT NULL AND ${rankOf('better')} < ${rankOf('part')}))`,
  ];
}

function grantsWishes(wishes: TripWish[], bind: Bind): string[] {
  if (wishes.length === 0) return [];
  const granted = TRIP_WISHES.map((wish) => `CASE WHEN ${GRANTS[wish]} THEN '${wish}' END`);
  return [`ARRAY[${granted.join()}] @> ${bind(wishes, 'text[]')}`];
}

/**
 * True when every condition is. Written this way, the planner expects nearly every row to pass, so
 * it reads the index that is in the wanted order and stops early, rather than sorting a whole day.
 */
const allOf = (conditions: string[]): string =>
  `nullif(${conditions.join(' AND ')}, false) IS NOT NULL`;

/** `FROM` and `WHERE` for the parts that a rider could book, in an outer query's `lane` and `day`. */
export function matchingParts({ criteria, lanes, seesWomenOnly, now }: Search, bind: Bind): string {
  const seats = bind(criteria.seats, 'int');
  const partSuits = allOf([
    'part."departAt" >= day.since AND part."departAt" < day.until',
    `part."departAt" > ${bind(now, 'timestamptz')}`,
    `part.price <= ${bind(criteria.maxPrice ?? SEAT_PRICE_POUNDS.max, 'int')}`,
  ]);
  const tripSuits = allOf([
    `${seats} <= ALL(${legSeatsSql('part')})`,
    `(NOT trip."womenOnly" OR ${bind(seesWomenOnly, 'boolean')})`,
    ...grantsWishes(criteria.wishes, bind),
    ...isBestPartOfTrip(lanes, seats, bind),
  ]);
  return `FROM trip_parts part JOIN trips trip ON trip.id = part."tripId"
    WHERE ${[...isInLane(lanes), partSuits, tripSuits].join(' AND ')}`;
}
