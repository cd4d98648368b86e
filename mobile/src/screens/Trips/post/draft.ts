import type { NewTrip, StopView, TripView } from '@intercity/api-client';
import {
  cairoDate,
  type ClockTime,
  clockTimeOf,
  dateOf,
  toInstant,
} from '@intercity/domain/cairo-time';
import { addDays, type CalendarDate, weekdayOf } from '@intercity/domain/calendar';
import { readMoment } from '@intercity/domain/input';
import { Refusal } from '@intercity/domain/refusal';
import { DEFAULT_TRIP_RULES, rulesOf, type TripRules } from '@intercity/domain/trip';
import { timeAtStop } from '@intercity/domain/trip-legs';
import { defaultLegPrices, planOf, planStops, type Waypoint } from '@intercity/domain/trip-route';
import { type Departure, departuresOf } from '@intercity/domain/trip-schedule';

/** On a Cairo clock. Either may be empty. */
export interface DateAndTime {
  date: CalendarDate;
  time: ClockTime;
}

/** A trip as it is typed. Fields have the API's names, so that a refusal finds its field. */
export interface TripDraft extends TripRules {
  originPlaceId: string;
  destPlaceId: string;
  pickupText: string;
  dropoffText: string;
  stops: Required<Waypoint>[];
  departAt: DateAndTime;
  returnAt: DateAndTime | null;
  repeat: { weekdays: number[]; weeks: number } | null;
  vehicleId: string;
  seatsTotal: number;
  pricePerSeat: string;
  /** Null while the legs are priced by distance. */
  legPrices: string[] | null;
  /** Null for a fixed price. */
  sharedCost: string | null;
  tolls: string;
  autoAccept: boolean;
  notes: string;
}

export const BLANK_DRAFT: TripDraft = {
  ...DEFAULT_TRIP_RULES,
  originPlaceId: '',
  destPlaceId: '',
  pickupText: '',
  dropoffText: '',
  stops: [],
  departAt: { date: '', time: '' },
  returnAt: null,
  repeat: null,
  vehicleId: '',
  seatsTotal: 3,
  pricePerSeat: '',
  legPrices: null,
  sharedCost: null,
  tolls: '',
  autoAccept: false,
  notes: '',
};

export function draftOf(trip: TripView): TripDraft {
  const isByDistance =
    trip.legPrices.join() === defaultLegPrices(trip.stops, trip.pricePerSeat).join();
  return {
    ...BLANK_DRAFT,
    ...rulesOf(trip),
    ...planOf(trip.stops),
    departAt: { date: dateOf(trip.departAt), time: clockTimeOf(trip.departAt) },
    vehicleId: trip.vehicleId,
    seatsTotal: trip.seatsTotal,
    pricePerSeat: String(trip.pricePerSeat),
    legPrices: isByDistance ? null : trip.legPrices.map(String),
    sharedCost: trip.sharedCost?.toString() ?? null,
    tolls: trip.tolls > 0 ? String(trip.tolls) : '',
    autoAccept: trip.autoAccept,
    notes: trip.notes,
  };
}

/** The same trip tomorrow, or on the day after its own if that is still to come. */
export function draftLike(trip: TripView, now: Date): TripDraft {
  const draft = draftOf(trip);
  const [today, { date, time }] = [cairoDate(now), draft.departAt];
  return { ...draft, departAt: { date: addDays(date > today ? date : today, 1), time } };
}

export function textOf({ date, time }: DateAndTime): string {
  if (!date || !time) throw new Refusal('DATE_AND_TIME_NEEDED');
  return `${date}T${time}`;
}

export const momentOf = (typed: DateAndTime): Date => readMoment(textOf(typed));

export function timedStopsOf(draft: TripDraft): StopView[] {
  const trip = { departAt: momentOf(draft.departAt), stops: planStops(draft) };
  return trip.stops.map((stop, index) => ({ ...stop, at: toInstant(timeAtStop(trip, index)) }));
}

/** The day of the first trip is always among them. */
export function repeatDaysOf({ departAt, repeat }: TripDraft): number[] {
  const firstDay = departAt.date ? [weekdayOf(departAt.date)] : [];
  return [...new Set([...firstDay, ...(repeat?.weekdays ?? [])])];
}

export function repeatOf(draft: TripDraft): NewTrip['repeat'] {
  return draft.repeat ? { ...draft.repeat, weekdays: repeatDaysOf(draft) } : undefined;
}

export function departuresIn(draft: TripDraft): Departure[] {
  const { departAt, returnAt } = draft;
  return departuresOf({
    departAt: momentOf(departAt),
    returnAt: returnAt ? momentOf(returnAt) : undefined,
    repeat: repeatOf(draft),
  });
}
