// A trip is a list of stops, origin and destination included. Leg `i` runs from stop `i` to the
// next, and seats and prices are kept for each leg.
import { later, MINUTE } from './durations';
import { SEAT_PRICE_POUNDS } from './limits';
import { type Pounds, pounds } from './money';
import { Refusal } from './refusal';

export interface Stop {
  placeId: string;
  /** Empty when the driver gave none. */
  meetingPoint: string;
  /** Estimated road distance from the origin. */
  km: number;
  /** Estimated time since departure. */
  minutes: number;
}

/** From one stop to a later one. */
export interface Part {
  fromIndex: number;
  toIndex: number;
}

export interface Fares {
  pricePerSeat: Pounds;
  legPrices: readonly Pounds[];
}

export function wholeRoute(stops: readonly unknown[]): Part {
  return { fromIndex: 0, toIndex: stops.length - 1 };
}

export function partsOf(stops: readonly unknown[]): Part[] {
  return stops.flatMap((_, toIndex) =>
    Array.from({ length: toIndex }, (__, fromIndex) => ({ fromIndex, toIndex })),
  );
}

/** An end that is left out is the trip's own. Undefined unless the trip runs that way. */
export function findPart(
  stops: readonly Pick<Stop, 'placeId'>[],
  fromPlaceId?: string,
  toPlaceId?: string,
): Part | undefined {
  const indexOf = (placeId: string): number => stops.findIndex((stop) => stop.placeId === placeId);
  const fromIndex = fromPlaceId ? indexOf(fromPlaceId) : 0;
  const toIndex = toPlaceId ? indexOf(toPlaceId) : stops.length - 1;
  return fromIndex >= 0 && fromIndex < toIndex ? { fromIndex, toIndex } : undefined;
}

export function placeIdsAlong(
  stops: readonly { placeId: string }[],
  { fromIndex, toIndex }: Part,
): string[] {
  return stops.slice(fromIndex, toIndex + 1).map(({ placeId }) => placeId);
}

/** A negative index counts from the destination. */
export function stopAt<AnyStop>(stops: readonly AnyStop[], index: number): AnyStop {
  const stop = stops.at(index);
  if (stop === undefined) throw new RangeError(`The trip has no stop ${index}`);
  return stop;
}

export function timeAtStop(trip: { departAt: Date; stops: readonly Stop[] }, index: number): Date {
  return later(trip.departAt, stopAt(trip.stops, index).minutes * MINUTE);
}

export function partPrice({ pricePerSeat, legPrices }: Fares, part: Part): Pounds {
  const prices = legPrices.slice(part.fromIndex, part.toIndex);
  if (prices.length === legPrices.length) return pricePerSeat;
  const sum = prices.reduce((total: number, price) => total + price, 0);
  return pounds(Math.min(Math.max(sum, SEAT_PRICE_POUNDS.min), pricePerSeat));
}

/** Without a part, the seats that are free along the whole route. */
export function seatsLeftOn(legSeatsLeft: readonly number[], part?: Part): number {
  return Math.min(...legSeatsLeft.slice(part?.fromIndex, part?.toIndex));
}

export function assertSeatsLeft(legSeatsLeft: readonly number[], part: Part, seats: number): void {
  const seatsLeft = seatsLeftOn(legSeatsLeft, part);
  if (seats > seatsLeft) throw new Refusal('NOT_ENOUGH_SEATS', { seatsLeft }).at('seats');
}

/** A negative `change` takes seats, and a positive one gives them back. */
export function withSeatsChanged(
  legSeatsLeft: readonly number[],
  { fromIndex, toIndex }: Part,
  change: number,
): number[] {
  return legSeatsLeft.map((left, leg) =>
    leg >= fromIndex && leg < toIndex ? left + change : left,
  );
}

export function isSoldOut(legSeatsLeft: readonly number[]): boolean {
  return legSeatsLeft.every((left) => left === 0);
}
