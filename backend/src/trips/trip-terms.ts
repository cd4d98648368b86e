import { earlier, later } from '@intercity/domain/durations';
import { pounds } from '@intercity/domain/money';
import { type RunningCosts, tripCost } from '@intercity/domain/price-guide';
import { Refusal } from '@intercity/domain/refusal';
import {
  ABANDONED_AFTER,
  DEFAULT_TRIP_RULES,
  DEPARTURE_REMINDER,
  rulesOf,
} from '@intercity/domain/trip';
import { stopAt, timeAtStop } from '@intercity/domain/trip-legs';
import {
  defaultLegPrices,
  placeIdsOf,
  planOf,
  planStops,
  reversedPlan,
} from '@intercity/domain/trip-route';
import { assertSeatsFit, type VehicleDetails } from '@intercity/domain/vehicle';
import type { StoredRecord } from '../database/columns';
import type { Trip } from './trip.entity';
import type { TripChanges, TripOffer } from './trips.requests';

type Progress = 'status' | 'legSeatsLeft' | 'startedAt' | 'endedAt';

/** The columns of a trip that follow from its driver's offer. */
export type TripTerms = Omit<Trip, keyof StoredRecord | Progress | 'driverId' | 'seriesId'>;

export interface Circumstances {
  car: VehicleDetails;
  costs: RunningCosts;
  now: Date;
}

export function termsFor(offer: TripOffer, { car, costs, now }: Circumstances): TripTerms {
  const { departAt, seatsTotal, pricePerSeat, tolls = pounds(0) } = offer;
  const rules = rulesOf({ ...DEFAULT_TRIP_RULES, ...withoutGaps(offer) });
  assertSeatsFit(car, { ...rules, seatsTotal });
  const stops = planStops(offer);
  const legs = stops.length - 1;
  const legPrices = offer.legPrices ?? defaultLegPrices(stops, pricePerSeat);
  if (legPrices.length !== legs) {
    throw new Refusal('NOT_A_LIST', { min: legs, max: legs }).at('legPrices');
  }
  const remindAt = earlier(departAt, DEPARTURE_REMINDER);

  return {
    vehicleId: offer.vehicleId,
    car,
    originPlaceId: offer.originPlaceId,
    destPlaceId: offer.destPlaceId,
    stops,
    departAt,
    arriveAt: timeAtStop({ departAt, stops }, -1),
    seatsTotal,
    pricePerSeat,
    legPrices,
    sharedCost: offer.sharedCost ?? null,
    tolls,
    estimatedCost: tripCost(costs, stopAt(stops, -1).km, tolls).total,
    autoAccept: offer.autoAccept ?? false,
    notes: offer.notes ?? '',
    ...rules,
    remindAt: remindAt > now ? remindAt : null,
    closesAt: later(departAt, ABANDONED_AFTER),
  };
}

export function wayBackOf(offer: TripOffer): TripOffer {
  if (!offer.dropoffText) throw new Refusal('REQUIRED').at('dropoffText');
  return { ...offer, ...reversedPlan(offer), legPrices: offer.legPrices?.toReversed() };
}

export function offerAfter(trip: Trip, changes: TripChanges): TripOffer {
  const before = { ...trip, ...planOf(trip.stops) };
  const after = { ...before, ...withoutGaps(changes) };
  const legPricesHold =
    after.pricePerSeat === before.pricePerSeat &&
    placeIdsOf(after).join() === placeIdsOf(before).join();
  return legPricesHold ? after : { ...after, legPrices: changes.legPrices };
}

/** A field that a request left out must not hide the value spread before it. */
function withoutGaps<Request extends object>(request: Request): Request {
  return Object.fromEntries(
    Object.entries(request).filter(([, value]) => value !== undefined),
  ) as Request;
}
