import type { NewTrip } from '@intercity/api-client';
import {
  optional,
  readFigures,
  readOptionalPounds,
  readPounds,
  readText,
} from '@intercity/domain/input';
import { SEAT_PRICE_POUNDS } from '@intercity/domain/limits';
import type { Pounds } from '@intercity/domain/money';
import { TOLLS_POUNDS } from '@intercity/domain/price-guide';
import { ifValid, Refusal } from '@intercity/domain/refusal';
import {
  assertFarEnoughAhead,
  MEETING_POINT_LENGTH,
  SHARED_COST_POUNDS,
  TRIP_NOTES_LENGTH,
} from '@intercity/domain/trip';
import { stopAt } from '@intercity/domain/trip-legs';
import {
  assertDifferentCities,
  assertNoRepeatedStop,
  LEG_PRICE_POUNDS,
} from '@intercity/domain/trip-route';
import { assertReturnsAfterArrival } from '@intercity/domain/trip-schedule';
import { type Form, useForm } from '../../../hooks/useForm';
import {
  type DateAndTime,
  momentOf,
  repeatOf,
  textOf,
  timedStopsOf,
  type TripDraft,
} from './draft';

export type TripForm = Form<TripDraft, NewTrip>;

export const readSeatPrice = (typed: string): Pounds => readPounds(typed, SEAT_PRICE_POUNDS);
export const readTolls = (typed: string): Pounds => readOptionalPounds(typed, TOLLS_POUNDS);
export const readSharedCost = (typed: string | null): Pounds | null =>
  typed === null ? null : readPounds(typed, SHARED_COST_POUNDS);

const readMeetingPoint = (typed: unknown): string => readText(typed, MEETING_POINT_LENGTH);

function readReturn(typed: DateAndTime, draft: TripDraft): string {
  const [returnAt, stops] = [momentOf(typed), ifValid(() => timedStopsOf(draft))];
  if (stops) assertReturnsAfterArrival(returnAt, new Date(stopAt(stops, -1).at));
  return textOf(typed);
}

/** A trip that is being edited may keep its `postedDeparture`, however near that has come. */
export function useTripForm(initial: TripDraft, postedDeparture?: string): TripForm {
  return useForm(initial, {
    originPlaceId: readFigures,
    destPlaceId(placeId, draft) {
      if (placeId) assertDifferentCities(draft);
      return readFigures(placeId);
    },
    pickupText: readMeetingPoint,
    dropoffText: (typed, { returnAt }) =>
      returnAt ? readMeetingPoint(typed) : (optional(readMeetingPoint)(typed) ?? null),
    stops(stops, draft) {
      assertNoRepeatedStop(draft);
      return stops.map((stop) => ({
        ...stop,
        meetingPoint: optional(readMeetingPoint)(stop.meetingPoint),
      }));
    },
    departAt(typed) {
      if (textOf(typed) !== postedDeparture) assertFarEnoughAhead(momentOf(typed), new Date());
      return textOf(typed);
    },
    returnAt: (typed, draft) => (typed ? readReturn(typed, draft) : undefined),
    repeat: (_, draft) => repeatOf(draft),
    vehicleId(vehicleId) {
      if (!vehicleId) throw new Refusal('UNKNOWN_VEHICLE');
      return vehicleId;
    },
    pricePerSeat: readSeatPrice,
    legPrices: (prices) => prices?.map((typed) => readPounds(typed, LEG_PRICE_POUNDS)),
    sharedCost: readSharedCost,
    tolls: readTolls,
    notes: (typed) => optional((notes) => readText(notes, TRIP_NOTES_LENGTH))(typed) ?? null,
  });
}
