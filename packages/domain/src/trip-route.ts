import { drivingMinutes, greatCircleKm, roadKm } from './distance';
import { type Range, SEAT_PRICE_POUNDS } from './limits';
import { type Pounds, pounds } from './money';
import { NEARBY_KM } from './place-areas';
import { cityOf, type Place, PLACES } from './places';
import { Refusal } from './refusal';
import { type Stop, stopAt } from './trip-legs';

export const STOPS_BETWEEN: Range = { min: 0, max: 4 };
export const EXTRA_MINUTES: Range = { min: 0, max: 180 };
export const LEG_PRICE_POUNDS: Range = { min: 1, max: SEAT_PRICE_POUNDS.max };

const SUGGESTED_TOWNS = 6;
/** A town is on the way when it lengthens the trip by no more than this share. */
const SMALL_DETOUR = 0.1;

/** A stop as the driver describes it. */
export interface Waypoint {
  placeId: string;
  meetingPoint?: string;
  /** Allowed for traffic or a break before this stop, beyond the estimated driving time. */
  extraMinutes?: number;
}

interface RoutePlan {
  originPlaceId: string;
  destPlaceId: string;
  pickupText: string;
  dropoffText?: string | null;
  stops?: readonly Waypoint[];
}

/** Each stop with the next. */
export function legsOf<AnyStop>(stops: readonly AnyStop[]): [from: AnyStop, to: AnyStop][] {
  return stops.slice(1).map((to, leg) => [stopAt(stops, leg), to]);
}

export function assertDifferentCities(
  plan: Pick<RoutePlan, 'originPlaceId' | 'destPlaceId'>,
): void {
  if (plan.originPlaceId === plan.destPlaceId) throw new Refusal('SAME_CITY').at('destPlaceId');
}

export function placeIdsOf(plan: Omit<RoutePlan, 'pickupText'>): string[] {
  const between = plan.stops?.map((stop) => stop.placeId) ?? [];
  return [plan.originPlaceId, ...between, plan.destPlaceId];
}

export function assertNoRepeatedStop(plan: RoutePlan): void {
  const placeIds = placeIdsOf(plan);
  const isRepeated = ({ placeId }: Waypoint): boolean =>
    placeIds.indexOf(placeId) !== placeIds.lastIndexOf(placeId);
  if (plan.stops?.some(isRepeated)) throw new Refusal('REPEATED_STOP').at('stops');
}

/** Every stop from origin to destination, with its estimated distance and time. */
export function planStops(plan: RoutePlan): Stop[] {
  assertDifferentCities(plan);
  assertNoRepeatedStop(plan);
  const destination: Waypoint = { placeId: plan.destPlaceId, meetingPoint: plan.dropoffText ?? '' };
  const stops = [{ placeId: plan.originPlaceId, meetingPoint: plan.pickupText, km: 0, minutes: 0 }];
  for (const { placeId, meetingPoint = '', extraMinutes = 0 } of [
    ...(plan.stops ?? []),
    destination,
  ]) {
    const last = stopAt(stops, -1);
    const km = Math.max(1, Math.round(roadKm(cityOf(last.placeId), cityOf(placeId))));
    const minutes = last.minutes + drivingMinutes(km) + extraMinutes;
    stops.push({ placeId, meetingPoint, km: last.km + km, minutes });
  }
  return stops;
}

/** The plan that gives these stops. */
export function planOf(stops: readonly Stop[]): RoutePlan & {
  dropoffText: string;
  stops: Required<Waypoint>[];
} {
  const [origin, destination] = [stopAt(stops, 0), stopAt(stops, -1)];
  return {
    originPlaceId: origin.placeId,
    destPlaceId: destination.placeId,
    pickupText: origin.meetingPoint,
    dropoffText: destination.meetingPoint,
    stops: legsOf(stops.slice(0, -1)).map(([from, to]) => ({
      placeId: to.placeId,
      meetingPoint: to.meetingPoint,
      extraMinutes: to.minutes - from.minutes - drivingMinutes(to.km - from.km),
    })),
  };
}

/** The way back, through the same meeting points. */
export function reversedPlan(plan: RoutePlan): RoutePlan {
  return {
    originPlaceId: plan.destPlaceId,
    destPlaceId: plan.originPlaceId,
    pickupText: plan.dropoffText ?? '',
    dropoffText: plan.pickupText,
    stops: plan.stops?.map(({ placeId, meetingPoint }) => ({ placeId, meetingPoint })).reverse(),
  };
}

/** Each leg's share of the price by distance. Rounding the running total keeps the sum exact. */
export function defaultLegPrices(stops: readonly Stop[], pricePerSeat: Pounds): Pounds[] {
  const priceUpTo = ({ km }: Stop): number =>
    Math.round((pricePerSeat * km) / stopAt(stops, -1).km);
  return legsOf(stops).map(([from, to]) =>
    pounds(Math.max(LEG_PRICE_POUNDS.min, priceUpTo(to) - priceUpTo(from))),
  );
}

function detoursKm(route: readonly Place[], town: Place): number[] {
  return legsOf(route).map(
    ([from, to]) => roadKm(from, town) + roadKm(town, to) - roadKm(from, to),
  );
}

/** The leg that a new stop lengthens least, which is also its position among the stops between. */
export function bestLegFor(placeIds: readonly string[], placeId: string): number {
  const detours = detoursKm(placeIds.map(cityOf), cityOf(placeId));
  return detours.indexOf(Math.min(...detours));
}

/** The largest towns that add little distance, in the order that the car would pass them. */
export function townsOnTheWay(placeIds: readonly string[]): string[] {
  const route = placeIds.map(cityOf);
  const origin = stopAt(route, 0);
  const allowedKm = roadKm(origin, stopAt(route, -1)) * SMALL_DETOUR;
  return PLACES.filter(
    (town) =>
      town.kind === 'city' &&
      // Search already offers the trip to people this close to one of its stops.
      route.every((stop) => greatCircleKm(stop, town) > NEARBY_KM) &&
      Math.min(...detoursKm(route, town)) <= allowedKm,
  )
    .sort((first, second) => (second.population ?? 0) - (first.population ?? 0))
    .slice(0, SUGGESTED_TOWNS)
    .sort((first, second) => roadKm(origin, first) - roadKm(origin, second))
    .map((town) => town.id);
}
