import type { Pounds } from './money';
import { Refusal } from './refusal';
import { assertNotOverdue, isAwaitingStart, type TripRules, type TripStatus } from './trip';
import { seatsLeftOn, type Stop } from './trip-legs';
import { detailsOf, type VehicleDetails } from './vehicle';

interface Promised extends TripRules {
  originPlaceId: string;
  destPlaceId: string;
  stops: readonly Stop[];
  sharedCost: Pounds | null;
}

const townsOf = ({ stops }: Promised): string => stops.map((stop) => stop.placeId).join();

export function assertMayEdit(trip: { status: TripStatus; closesAt: Date }, now: Date): void {
  if (!isAwaitingStart(trip.status)) throw new Refusal('WRONG_STATUS', { status: trip.status });
  assertNotOverdue(trip, now);
}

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
    if (before[condition] !== after[condition]) {
      throw new Refusal('CONDITION_IS_FIXED').at(condition);
    }
  }
}

interface Rendezvous {
  departAt: Date;
  stops: readonly Stop[];
  car: VehicleDetails;
}

function rendezvousOf({ departAt, stops, car }: Rendezvous): string {
  const meetings = stops.map(({ placeId, meetingPoint, minutes }) => [
    placeId,
    meetingPoint,
    minutes,
  ]);
  return JSON.stringify([departAt, meetings, detailsOf(car)]);
}

/** A new time, meeting point or car. Passengers are told of it, and may cancel free. */
export function upsetsPlans(before: Rendezvous, after: Rendezvous): boolean {
  return rendezvousOf(before) !== rendezvousOf(after);
}

interface Seating {
  seatsTotal: number;
  legSeatsLeft: readonly number[];
}

/** On the busiest leg. */
export function seatsTaken({ seatsTotal, legSeatsLeft }: Seating): number {
  return seatsTotal - seatsLeftOn(legSeatsLeft);
}

/** The seats left on each leg after an edit. The legs change only while no seat is taken. */
export function seatsLeftAfterEdit(trip: Seating, seatsTotal: number, legs: number): number[] {
  const taken = seatsTaken(trip);
  if (seatsTotal < taken) throw new Refusal('SEATS_ALREADY_TAKEN', { taken }).at('seatsTotal');
  if (taken === 0) return Array.from({ length: legs }, () => seatsTotal);
  return trip.legSeatsLeft.map((left) => left + seatsTotal - trip.seatsTotal);
}
