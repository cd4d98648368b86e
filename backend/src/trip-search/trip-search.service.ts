import { toInstant } from '@intercity/domain/cairo-time';
import { later } from '@intercity/domain/durations';
import { isVerifiedWoman, type Standing } from '@intercity/domain/people';
import {
  assertSearchable,
  isSameRoute,
  MAIN_ROUTES,
  type Route,
  spanOf,
} from '@intercity/domain/trip-search';
import { Injectable } from '@nestjs/common';
import { NIL } from 'uuid';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { type Page, pageOf } from '../paging/paging';
import { type Lanes, lanesOf } from './lanes';
import type { Search } from './matching-parts';
import { outlookStatement, pageStatement, type Position } from './trip-search.sql';
import type { TripCriteria, TripSearchQuery } from './trip-search.requests';
import type { TripDay, TripMatch } from './trip-search.responses';

type Moments = 'departAt' | 'arriveAt';
type MatchRow = Omit<TripMatch, Moments | 'fromDistanceKm' | 'toDistanceKm'> &
  Record<Moments, string> & { sortValue: number };

// A cursor's one number holds the sort value, and below it the milliseconds since midnight.
const SORT_VALUE_UNIT = 1e8;

const LATEST_TRIPS_SAMPLED = 300;
const MOST_POSTED_ROUTES = `SELECT "originPlaceId", "destPlaceId"
  FROM (SELECT * FROM trips ORDER BY id DESC LIMIT ${LATEST_TRIPS_SAMPLED}) latest
  WHERE status = 'open' AND NOT "womenOnly"
  GROUP BY 1, 2 ORDER BY count(DISTINCT "driverId") DESC, count(*) DESC, 1, 2
  LIMIT ${MAIN_ROUTES.length}`;

function startOf({
  criteria: { cursor, date, timeOfDay },
  now,
}: Search<TripSearchQuery>): Position {
  if (!cursor) {
    const [since] = spanOf(date, timeOfDay);
    return { sortValue: 0, departAt: since > now ? since : now, id: NIL };
  }
  return {
    sortValue: Math.floor(cursor.rank / SORT_VALUE_UNIT),
    departAt: later(spanOf(date)[0], cursor.rank % SORT_VALUE_UNIT),
    id: cursor.id,
  };
}

/** Changes the row itself, since copying it costs more than parsing it did. */
function toMatch(row: MatchRow, { from, to }: Lanes): TripMatch {
  return Object.assign(row, {
    sortValue: undefined as unknown,
    departAt: toInstant(new Date(row.departAt)),
    arriveAt: toInstant(new Date(row.arriveAt)),
    fromDistanceKm: from.kmTo(row.fromPlaceId),
    toDistanceKm: to.kmTo(row.toPlaceId),
  });
}

@Injectable()
export class TripSearchService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async find(rider: Standing, query: TripSearchQuery): Promise<Page<TripMatch>> {
    const search = this.searchFor(rider, query, query.nearby);
    const rows = await this.db.rows<{ match: MatchRow }>(...pageStatement(search, startOf(search)));
    const midnight = spanOf(query.date)[0].getTime();
    const { items, nextCursor } = pageOf(
      rows.map(({ match }) => match),
      query,
      (row) => row,
      (row) => row.sortValue * SORT_VALUE_UNIT + (Date.parse(row.departAt) - midnight),
    );
    return { items: items.map((row) => toMatch(row, search.lanes)), nextCursor };
  }

  outlook(rider: Standing, criteria: TripCriteria): Promise<TripDay[]> {
    return this.db.rows<TripDay>(...outlookStatement(this.searchFor(rider, criteria)));
  }

  async popularRoutes(): Promise<Route[]> {
    const posted = await this.db.rows<Route>(MOST_POSTED_ROUTES);
    const others = MAIN_ROUTES.filter((main) => !posted.some((route) => isSameRoute(route, main)));
    return [...posted, ...others].slice(0, MAIN_ROUTES.length);
  }

  private searchFor<Criteria extends Route>(
    rider: Standing,
    criteria: Criteria,
    nearby?: boolean,
  ): Search<Criteria> {
    assertSearchable(criteria);
    return {
      criteria,
      lanes: lanesOf(criteria, nearby),
      seesWomenOnly: isVerifiedWoman(rider),
      now: this.clock.now(),
    };
  }
}
