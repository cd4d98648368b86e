import type { CalendarDate } from '@intercity/domain/calendar';
import * as Out from '../http/response-fields';
import { RouteView } from '../trip-search/trip-search.responses';
import type { RideAlert } from './ride-alert.entity';

export class RideAlertView extends RouteView {
  @Out.Id() id!: string;
  @Out.CalendarDate() date!: CalendarDate;
  @Out.WholeNumber() seats!: number;
}

/** How many are waiting, never who. */
export class RouteDemandView extends RouteView {
  @Out.Text() id!: string;
  @Out.CalendarDate() date!: CalendarDate;
  @Out.WholeNumber() people!: number;
  @Out.WholeNumber({ description: 'Wanted by all of them together.' }) seats!: number;
}

export class WaitingRiders {
  @Out.WholeNumber() people!: number;
}

export function toRideAlertView(alert: RideAlert): RideAlertView {
  const { id, originPlaceId, destPlaceId, date, seats } = alert;
  return { id, originPlaceId, destPlaceId, date, seats };
}
