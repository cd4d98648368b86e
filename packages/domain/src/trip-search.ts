import { cairoMoment } from './cairo-time';
import { addDays, type CalendarDate } from './calendar';
import { greatCircleKm } from './distance';
import { citiesNear, cityIdsIn, type NearbyCity } from './place-areas';
import { placeOf, PLACES } from './places';
import { Refusal } from './refusal';

/** Each end is a city or a whole governorate. */
export interface Route {
  originPlaceId: string;
  destPlaceId: string;
}

export const TRIP_SORTS = ['time', 'price', 'rating'] as const;
export type TripSort = (typeof TRIP_SORTS)[number];

/** What a rider may insist on. */
export const TRIP_WISHES = [
  'autoAccept',
  'womenOnly',
  'noSmoking',
  'airConditioning',
  'twoInBack',
  'largeLuggage',
  'pets',
  'sharedCost',
] as const;
export type TripWish = (typeof TRIP_WISHES)[number];

export const TIMES_OF_DAY = ['night', 'morning', 'afternoon', 'evening'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];
const TIME_OF_DAY_STARTS = ['00:00', '06:00', '12:00', '18:00'];

export const DAYS_IN_OUTLOOK = 7;
/** A day's trips are counted up to here, so that a busy route costs no more than a quiet one. */
export const MOST_TRIPS_COUNTED = 10;
export const MAX_RIDE_ALERTS = 20;

/** Offered until enough trips have been posted to tell which routes are popular. */
export const MAIN_ROUTES: readonly Route[] = [
  { originPlaceId: 'cairo', destPlaceId: 'alexandria' },
  { originPlaceId: 'mansoura', destPlaceId: 'cairo' },
  { originPlaceId: 'alexandria', destPlaceId: 'cairo' },
  { originPlaceId: 'cairo', destPlaceId: 'port-said' },
  { originPlaceId: 'cairo', destPlaceId: 'hurghada' },
  { originPlaceId: 'cairo', destPlaceId: 'assiut' },
];

export function isSameRoute(first: Route, second: Route): boolean {
  return first.originPlaceId === second.originPlaceId && first.destPlaceId === second.destPlaceId;
}

/** One governorate twice is fine: it finds the trips between its towns. */
export function assertSearchable({ originPlaceId, destPlaceId }: Route): void {
  if (originPlaceId === destPlaceId && placeOf(originPlaceId).kind === 'city') {
    throw new Refusal('SAME_CITY').at('destPlaceId');
  }
}

/** The route as a driver can post it, with a governorate's capital in its place. */
export function betweenCities({ originPlaceId, destPlaceId }: Route): Route {
  const cityFor = (placeId: string): string =>
    PLACES.find((place) => place.isCapital && place.governorateId === placeId)?.id ?? placeId;
  return { originPlaceId: cityFor(originPlaceId), destPlaceId: cityFor(destPlaceId) };
}

/** Towns that could stand in for one end. Those nearer the other end would turn the trip around. */
export function townsAround(placeId: string, otherEndId: string): NearbyCity[] {
  const atOtherEnd = cityIdsIn(otherEndId);
  return citiesNear(placeId).filter(
    (town) =>
      !atOtherEnd.includes(town.placeId) &&
      town.distanceKm < greatCircleKm(placeOf(town.placeId), placeOf(otherEndId)),
  );
}

// Resolving a Cairo time costs more than the search that needs it.
const boundariesByDate = new Map<CalendarDate, Date[]>();

/** From the first moment of a Cairo day, or of one part of it, up to the first moment after. */
export function spanOf(date: CalendarDate, timeOfDay?: TimeOfDay): [since: Date, until: Date] {
  const boundaries = boundariesByDate.get(date) ?? [
    ...TIME_OF_DAY_STARTS.map((time) => cairoMoment(date, time)),
    cairoMoment(addDays(date, 1)),
  ];
  boundariesByDate.set(date, boundaries);
  const first = timeOfDay ? TIMES_OF_DAY.indexOf(timeOfDay) : 0;
  return [boundaries[first], boundaries.at(timeOfDay ? first + 1 : -1)] as [Date, Date];
}
