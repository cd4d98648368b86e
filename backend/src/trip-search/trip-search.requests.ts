import type { CalendarDate } from '@intercity/domain/calendar';
import { readChoice, readFigures } from '@intercity/domain/input';
import { SEAT_PRICE_POUNDS, SEATS } from '@intercity/domain/limits';
import type { Pounds } from '@intercity/domain/money';
import {
  type Route,
  type TimeOfDay,
  TIMES_OF_DAY,
  TRIP_SORTS,
  TRIP_WISHES,
  type TripSort,
  type TripWish,
} from '@intercity/domain/trip-search';
import { IntersectionType } from '@nestjs/swagger';
import * as In from '../http/request-fields';
import { PageQuery } from '../paging/paging';

const readWishes = (given: unknown): TripWish[] =>
  readFigures(given)
    .split(',')
    .map((wish) => readChoice(wish, TRIP_WISHES));

export class RouteOnDate implements Route {
  @In.PlaceId({ description: 'A city or a governorate.' }) originPlaceId!: string;
  @In.PlaceId({ description: 'A city or a governorate.' }) destPlaceId!: string;
  @In.CalendarDate({ description: 'At the stop where the rider boards.' }) date!: CalendarDate;
}

export class WantedSeats extends RouteOnDate {
  @In.WholeNumber(SEATS, { optional: true }) seats: number = SEATS.min;
}

export class TripCriteria extends WantedSeats {
  @In.Choice(TIMES_OF_DAY, { optional: true, description: 'Six hours each, from midnight.' })
  timeOfDay?: TimeOfDay;
  @In.Pounds(SEAT_PRICE_POUNDS, { optional: true }) maxPrice?: Pounds;
  @In.Field(
    readWishes,
    { type: String },
    { optional: true, description: `Separated by commas: any of ${TRIP_WISHES.join(', ')}.` },
  )
  wishes: TripWish[] = [];
}

export class TripSearchQuery extends IntersectionType(TripCriteria, PageQuery) {
  @In.Choice(TRIP_SORTS, { optional: true }) sort: TripSort = 'time';
  @In.Flag({ optional: true, description: 'Lists only the trips from or to a nearby town.' })
  nearby: boolean = false;
}
