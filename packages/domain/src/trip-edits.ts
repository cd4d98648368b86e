import type { Pounds } from './money';
import { Refusal } from './refusal';
import type { TripRules } from './trip';
import { seatsLeftOn, type Stop } from './trip-legs';

interface Promised extends TripRules {
  originPlaceId: string;
  destPlaceId: string;
  stops: readonly Stop[];
  sharedCost: Pounds | null;
}

const townsOf = ({ stops }: Promised): string => stops.map((stop) => stop.placeId).join();

/** What people relied on when they booked stays as it was. */
export function assertKeepsPromises(before: Promised, after: Promised): void {
  for (const end of ['originPlaceId', 'destPlaceId'] as const) {
    if (before[end] !== after[end]) throw new Refusal('ROUTE_IS_FIXED').at(end);
  }
  if (townsOf(before) !== townsOf(after)) throw new Refusal('ROUTE_IS_FIXED').at('stops');
  if ((after.sharedCost ?? Infinity) > (before.sharedCost ?? Infinity)) {
    throw new Refusal('SHARED_COST_IS_FIXED').at('sharedCost');
  }
  for (const condition of ['verifiedOnly', 'womenOnly'] as const) {
    if (before[condition] !== after[condition])
      throw new Refusal('CONDITION_IS_FIXED').at(condition);
  }
}

interface Seating {
  seatsTotal: number;
  legSeatsLeft: readonly number[];
}

/** On the busiest leg. */
export function seatsTaken({ seatsTotal, legSeatsLeft }: Seating): number {
  return seatsTotal - seatsLeftOn(legSeatsLeft);
}

/** The seats left on each leg once the trip offers `seatsTotal`. */
export function seatsLeftAfterResize(trip: Seating, seatsTotal: number): number[] {
  const taken = seatsTaken(trip);
  if (seatsTotal < taken) throw new Refusal('SEATS_ALREADY_TAKEN', { taken }).at('seatsTotal');
  return trip.legSeatsLeft.map((left) => left + seatsTotal - trip.seatsTotal);
}
