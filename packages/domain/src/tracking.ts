import { drivingMinutes, greatCircleKm, type Point, roadKm } from './distance';
import { DAY, HOUR, later, MINUTE, SECOND } from './durations';
import type { Range } from './limits';
import { nearestCity } from './place-areas';
import { placeOf } from './places';
import { type Stop, stopAt } from './trip-legs';

export const LATITUDE: Range = { min: -90, max: 90 };
export const LONGITUDE: Range = { min: -180, max: 180 };
export const EMERGENCY_NUMBER = '122';

export const POSITION_INTERVAL = 15 * SECOND;
export const POSITION_STALE_AFTER = MINUTE;
/** Counted from the end of the trip. */
export const POSITIONS_KEPT_FOR = 30 * DAY;
export const SHARED_AFTER_END = 2 * HOUR;
/** A car this near its origin has not set off, however early its driver tapped Start. */
const STILL_AT_ORIGIN_KM = 15;

/** A jammed or mocked receiver can put a car far abroad, where no town or estimate means anything. */
export function isNearEgypt({ lat, lon }: Point): boolean {
  return lat > 21.5 && lat < 32 && lon > 24.5 && lon < 37;
}

export interface Timetable {
  departAt: Date;
  stops: readonly Pick<Stop, 'placeId' | 'minutes'>[];
}

interface Arrival {
  stopIndex: number;
  at: Date;
}

/** For each stop that is still ahead. The destination always is. */
export function estimateArrivals({ departAt, stops }: Timetable, car: Point, now: Date): Arrival[] {
  const places = stops.map(({ placeId }) => placeOf(placeId));
  const here = { ...car, governorate: nearestCity(car).governorate };
  // The car is on the leg that would grow least by passing through its position.
  const detours = places.slice(1).map((to, leg) => {
    const from = stopAt(places, leg);
    return roadKm(from, here) + roadKm(here, to) - roadKm(from, to);
  });
  const next = detours.indexOf(Math.min(...detours)) + 1;

  const isWaiting = now < departAt && greatCircleKm(car, stopAt(places, 0)) < STILL_AT_ORIGIN_KM;
  const minutesToNext = drivingMinutes(roadKm(here, stopAt(places, next)));
  return stops.slice(next).map(({ minutes }, stopsBetween) => ({
    stopIndex: next + stopsBetween,
    at: later(
      isWaiting ? departAt : now,
      (minutesToNext + minutes - stopAt(stops, next).minutes) * MINUTE,
    ),
  }));
}

/** Until the trip ends, this counts from when it would end by itself. */
export function shareLinkExpiry(trip: { endedAt: Date | null; closesAt: Date }): Date {
  return later(trip.endedAt ?? trip.closesAt, SHARED_AFTER_END);
}
