import { cairoDate } from '@intercity/domain/cairo-time';
import { readDate } from '@intercity/domain/input';
import { placeOf } from '@intercity/domain/places';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import * as In from '../http/request-fields';
import { type Page, pageById, PageLimit } from '../paging/paging';
import type { RouteOnDate } from '../trip-search/trip-search.requests';
import type { RouteDemandView, WaitingRiders } from './ride-alerts.responses';

/** The id of the last row seen: its date, origin and destination. */
function readCursor(given: unknown): string[] {
  const text = typeof given === 'string' ? given : '';
  const [, date, ...placeIds] = /^([\d-]+)_([a-z\d-]+)_([a-z\d-]+)$/.exec(text) ?? [];
  if (!date) throw new Refusal('INVALID_CURSOR');
  return [readDate(date), ...placeIds];
}

/** What an alert may name to mean this town. */
export const areasOf = (placeId: string): string[] => [placeId, placeOf(placeId).governorateId];

export class RouteDemandQuery extends PageLimit {
  @In.Field(readCursor, { type: String }, { optional: true }) cursor?: string[];
}

/** What other people's alerts tell a driver. */
@Injectable()
export class RouteDemand {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** The soonest first. */
  async list(
    driverId: string,
    { limit, cursor }: RouteDemandQuery,
  ): Promise<Page<RouteDemandView>> {
    const rows = await this.db.rows<RouteDemandView>(
      `SELECT date, "originPlaceId", "destPlaceId", count(*) AS people, sum(seats) AS seats,
         concat_ws('_', to_char(date, 'YYYY-MM-DD'), "originPlaceId", "destPlaceId") AS id
       FROM ride_alerts
       WHERE "userId" <> $1 AND (date, "originPlaceId", "destPlaceId") > ($3, $4, $5)
       GROUP BY 1, 2, 3 ORDER BY 1, 2, 3 LIMIT $2`,
      [driverId, limit + 1, ...(cursor ?? [cairoDate(this.clock.now()), '', ''])],
    );
    return pageById(rows, { limit });
  }

  /** Includes those who would take any town of either governorate. */
  on(driverId: string, { originPlaceId, destPlaceId, date }: RouteOnDate): Promise<WaitingRiders> {
    return this.db.one<WaitingRiders>(
      `SELECT count(DISTINCT "userId") AS people FROM ride_alerts
       WHERE "userId" <> $1 AND date = $2 AND "originPlaceId" = ANY($3) AND "destPlaceId" = ANY($4)`,
      [driverId, date, areasOf(originPlaceId), areasOf(destPlaceId)],
    );
  }
}
