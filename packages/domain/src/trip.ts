import { cairoDate } from './cairo-time';
import { addDays, type CalendarDate } from './calendar';
import { earlier, HOUR, later, MINUTE } from './durations';
import type { Range } from './limits';
import { isVerifiedWoman, type Standing } from './people';
import { Refusal } from './refusal';
import { statusesOf, type StatusTable } from './status';

export type TripStatus = 'open' | 'full' | 'started' | 'completed' | 'cancelled';

export const TRIP_TRANSITIONS: StatusTable<TripStatus> = {
  open: ['full', 'started', 'cancelled'],
  full: ['open', 'started', 'cancelled'],
  started: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};
export const TRIP_STATUSES = statusesOf(TRIP_TRANSITIONS);

/** What a trip's timeline can hold. */
export type TripEvent = TripStatus | 'posted' | 'changed';

export const LUGGAGE_SIZES = ['small', 'medium', 'large'] as const;
export type LuggageSize = (typeof LUGGAGE_SIZES)[number];

export interface TripRules {
  luggage: LuggageSize;
  smoking: boolean;
  pets: boolean;
  airConditioning: boolean;
  twoInBack: boolean;
  verifiedOnly: boolean;
  womenOnly: boolean;
}

export const DEFAULT_TRIP_RULES: TripRules = {
  luggage: 'medium',
  smoking: false,
  pets: false,
  airConditioning: false,
  twoInBack: false,
  verifiedOnly: false,
  womenOnly: false,
};

export const MEETING_POINT_LENGTH = { max: 120 } as const;
export const TRIP_NOTES_LENGTH = { max: 500, multiline: true } as const;
export const SHARED_COST_POUNDS: Range = { min: 20, max: 20_000 };

const MIN_HOURS_BEFORE_DEPARTURE = 1;
/** Starting earlier than this needs a confirmation. */
const EARLY_START = 2 * HOUR;
/** How long after departure a trip may wait before its passengers cancel free. */
export const LATE_START = 30 * MINUTE;
/** How long after departure an unstarted trip counts as cancelled by its driver. */
export const ABANDONED_AFTER = 3 * HOUR;
/** How long after its estimated arrival a started trip completes by itself. */
export const AUTO_COMPLETE_AFTER = 12 * HOUR;
export const DEPARTURE_REMINDER = 2 * HOUR;

/** Just the rules, out of anything that has them. */
export function rulesOf(trip: TripRules): TripRules {
  const { luggage, smoking, pets, airConditioning, twoInBack, verifiedOnly, womenOnly } = trip;
  return { luggage, smoking, pets, airConditioning, twoInBack, verifiedOnly, womenOnly };
}

export function maySeeTrip(person: Standing, { womenOnly }: Partial<TripRules>): boolean {
  return !womenOnly || isVerifiedWoman(person);
}

export function assertMayOfferRules(driver: Standing, rules: Partial<TripRules>): void {
  if (!maySeeTrip(driver, rules)) throw new Refusal('WOMEN_ONLY_DRIVER').at('womenOnly');
}

export function isAwaitingStart(status: TripStatus): status is 'open' | 'full' {
  return status === 'open' || status === 'full';
}

export function hasTripEnded(status: TripStatus): boolean {
  return TRIP_TRANSITIONS[status].length === 0;
}

export function assertFarEnoughAhead(departAt: Date, now: Date): void {
  if (departAt < later(now, MIN_HOURS_BEFORE_DEPARTURE * HOUR)) {
    throw new Refusal('DEPARTURE_TOO_SOON').at('departAt');
  }
}

/** From `closesAt` on, a trip counts as ended, whether or not the sweep has reached it. */
export function assertNotOverdue({ closesAt }: { closesAt: Date }, now: Date): void {
  if (now >= closesAt) throw new Refusal('TRIP_TIME_PASSED');
}

export function startOpensOn(departAt: Date): CalendarDate {
  return addDays(cairoDate(departAt), -1);
}

export function assertStartIsOpen(departAt: Date, now: Date): void {
  const date = startOpensOn(departAt);
  if (cairoDate(now) < date) throw new Refusal('TOO_EARLY_TO_START', { date });
}

export function isEarlyStart(departAt: Date, now: Date): boolean {
  return now < earlier(departAt, EARLY_START);
}
