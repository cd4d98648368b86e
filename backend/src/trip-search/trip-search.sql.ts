import { addDays } from '@intercity/domain/calendar';
import { DEFAULT_TRIP_RULES } from '@intercity/domain/trip';
import {
  DAYS_IN_OUTLOOK,
  MOST_TRIPS_COUNTED,
  spanOf,
  type TripSort,
} from '@intercity/domain/trip-search';
import { profileSql } from '../users/public-profile';
import type { Lanes } from './lanes';
import {
  type Bind,
  legSeatsSql,
  matchingParts,
  type Search,
  type Statement,
  statement,
} from './matching-parts';
import type { TripSearchQuery } from './trip-search.requests';

/** The last trip of the page before. */
export interface Position {
  sortValue: number;
  departAt: Date;
  id: string;
}

/** Lower comes first, and departure breaks a tie. */
const SORT_VALUES: Record<TripSort, string> = {
  time: '0',
  price: 'part.price',
  rating: 'part."ratingRank"',
};

const TRIP_COLUMNS = [
  ...['status', 'driverId', 'vehicleId', 'originPlaceId', 'destPlaceId'],
  ...['seatsTotal', 'sharedCost', 'autoAccept', 'notes', ...Object.keys(DEFAULT_TRIP_RULES)],
]
  .map((column) => `trip."${column}"`)
  .join();

const MATCH_COLUMNS = `part."tripId" AS id, part."fromPlaceId", part."toPlaceId",
  part."departAt", part."arriveAt", part.price AS "pricePerSeat", ${TRIP_COLUMNS},
  trip.stops -> part."fromIndex" ->> 'meetingPoint' AS "pickupText",
  concat_ws(' ', trip.car ->> 'make', trip.car ->> 'model') AS "carName",
  (SELECT min(seats) FROM unnest(${legSeatsSql('part')}) seats) AS "seatsLeft"`;

const DRIVER = profileSql('found."driverId"');

function laneTable({ pairs }: Lanes, bind: Bind): string {
  const columns = (['id', 'governorateId'] as const).flatMap((key) => [
    pairs.map(({ from }) => from[key]),
    pairs.map(({ to }) => to[key]),
  ]);
  const rows =
    pairs.length === 1
      ? `(SELECT ${columns.map(([only]) => bind(only, 'text')).join()})`
      : `unnest(${columns.map((column) => bind(column, 'text[]')).join()})`;
  return `${rows} lane ("fromPlaceId", "toPlaceId", "fromGovernorateId", "toGovernorateId")`;
}

/** Where to start and stop reading the index that is already in this order. */
function indexRange(sort: TripSort, after: Position, bind: Bind): string {
  const last = `${bind(after.departAt, 'timestamptz')}, ${bind(after.id, 'uuid')}`;
  return sort === 'time'
    ? `(part."departAt", part."tripId") > (${last}) AND part."departAt" < day.until`
    : `part.date = day.date AND (${SORT_VALUES[sort]}, part."departAt", part."tripId")
         > (${bind(after.sortValue, 'int')}, ${last})`;
}

/**
 * One page and one row more. Each lane gives its first rows, and the best of those are kept.
 * A row comes as JSON, which Node.js reads much faster than thirty columns.
 */
export function pageStatement(search: Search<TripSearchQuery>, after: Position): Statement {
  const { date, timeOfDay, sort, limit } = search.criteria;
  return statement((bind) => {
    const span = spanOf(date, timeOfDay).map((moment) => bind(moment, 'timestamptz'));
    const firstRows = `ORDER BY "sortValue", "departAt", id LIMIT ${bind(limit + 1, 'int')}`;
    return `SELECT to_json(match) AS match FROM (
      SELECT found.*, ${DRIVER} AS driver
      FROM ${laneTable(search.lanes, bind)},
        (SELECT ${bind(date, 'date')}, ${span.join()}) day (date, since, until),
        LATERAL (
          SELECT ${MATCH_COLUMNS}, ${SORT_VALUES[sort]} AS "sortValue"
          ${matchingParts(search, bind)} AND ${indexRange(sort, after, bind)} ${firstRows}
        ) found
      ${firstRows}) match`;
  });
}

/** A week of days. Only each day's cheapest few trips are read, which also gives the lowest price. */
export function outlookStatement(search: Search): Statement {
  const { date: firstDate, timeOfDay } = search.criteria;
  const dates = Array.from({ length: DAYS_IN_OUTLOOK }, (_, day) => addDays(firstDate, day));
  const spans = dates.map((date) => spanOf(date, timeOfDay));
  const [starts, ends] = [spans.map(([since]) => since), spans.map(([, until]) => until)];
  return statement(
    (bind) => `SELECT day.date, cheapest.*
      FROM ${laneTable(search.lanes, bind)},
        unnest(${bind(dates, 'date[]')}, ${bind(starts, 'timestamptz[]')}, ${bind(ends, 'timestamptz[]')})
          day (date, since, until),
        LATERAL (
          SELECT count(*) AS trips, min(price) AS "lowestPrice" FROM (
            SELECT part.price ${matchingParts(search, bind)} AND part.date = day.date
            ORDER BY part.price LIMIT ${MOST_TRIPS_COUNTED}
          ) counted
        ) cheapest
      ORDER BY day.date`,
  );
}
