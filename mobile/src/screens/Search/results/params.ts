import type { CalendarDate } from '@intercity/domain/calendar';
import { readDate, type Reader, readPounds, readWholeNumber } from '@intercity/domain/input';
import { SEAT_PRICE_POUNDS, SEATS } from '@intercity/domain/limits';
import type { Pounds } from '@intercity/domain/money';
import { ifValid } from '@intercity/domain/refusal';
import {
  type Route,
  type TimeOfDay,
  TIMES_OF_DAY,
  TRIP_SORTS,
  TRIP_WISHES,
  type TripSort,
  type TripWish,
} from '@intercity/domain/trip-search';
import type { SearchRoutes } from '../../../navigation/routes/search';
import type { Search } from '../../../storage/recentSearches';

export type ResultsParams = SearchRoutes['TripResults'];

export interface Filters {
  timeOfDay?: TimeOfDay;
  maxPrice?: Pounds;
  wishes: TripWish[];
}

export interface Asked extends Route {
  date?: CalendarDate;
  seats: number;
  sort: TripSort;
  filters: Filters;
}

export const NO_FILTERS: Filters = { wishes: [] };

export const readMaxPrice: Reader<Pounds> = (given) => readPounds(given, SEAT_PRICE_POUNDS);

export const countFilters = ({ timeOfDay, maxPrice, wishes }: Filters): number =>
  [timeOfDay, maxPrice, ...wishes].filter(Boolean).length;

export const toParams = (search: Search): ResultsParams => ({
  ...search,
  seats: String(search.seats),
});

export function toFilterParams({ timeOfDay, maxPrice, wishes }: Filters): Partial<ResultsParams> {
  return { timeOfDay, maxPrice: maxPrice?.toString(), wishes: wishes.join() || undefined };
}

/** A link may be old or mistyped, so whatever makes no sense is left out. */
export function readParams(params: ResultsParams, today: CalendarDate): Asked {
  const date = ifValid(() => readDate(params.date));
  return {
    originPlaceId: params.originPlaceId,
    destPlaceId: params.destPlaceId,
    date: date && date >= today ? date : undefined,
    seats: ifValid(() => readWholeNumber(params.seats, SEATS)) ?? SEATS.min,
    sort: TRIP_SORTS.find((sort) => sort === params.sort) ?? 'time',
    filters: {
      timeOfDay: TIMES_OF_DAY.find((time) => time === params.timeOfDay),
      maxPrice: ifValid(() => readMaxPrice(params.maxPrice)),
      wishes: TRIP_WISHES.filter((wish) => params.wishes?.split(',').includes(wish)),
    },
  };
}
