import type { Part, Route } from './route';
import type { Vehicle } from './vehicle';
import { sum } from './world';

export interface TripTerms {
  vehicle: Vehicle;
  route: Route;
  departAt: number;
  seatsTotal: number;
  pricePerSeat: number;
  /** By distance, if left out. */
  legPrices?: number[];
  sharedCost: number | null;
  autoAccept: boolean;
  verifiedOnly: boolean;
  womenOnly: boolean;
}

export const arrivalOf = ({ departAt, route }: TripTerms): number =>
  departAt + route.timeTo(route.legs);

export const clash = (a: TripTerms, b: TripTerms): boolean =>
  a.departAt < arrivalOf(b) && b.departAt < arrivalOf(a);

export function priceOf({ route, pricePerSeat, legPrices }: TripTerms, { from, to }: Part): number {
  if (to - from === route.legs) return pricePerSeat;
  const legs = (legPrices ?? route.pricesByDistance(pricePerSeat)).slice(from, to);
  return Math.min(pricePerSeat, Math.max(20, sum(legs)));
}

/** A new price or route prices the legs afresh. */
export function revised(before: TripTerms, changes: Partial<TripTerms>): TripTerms {
  const after = { ...before, ...changes };
  const legsStand = after.pricePerSeat === before.pricePerSeat && after.route.equals(before.route);
  return legsStand ? after : { ...after, legPrices: changes.legPrices };
}

/** What must hold of an edit while people are booked. */
export function keepsPromises(before: TripTerms, after: TripTerms): boolean {
  const costRises = (after.sharedCost ?? Infinity) > (before.sharedCost ?? Infinity);
  return after.route.equals(before.route) && !costRises;
}
