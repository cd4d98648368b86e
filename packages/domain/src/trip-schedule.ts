import {
  cairoDate,
  cairoMoment,
  clockTimeOf,
  isSkippedByClockChange,
  toInstant,
} from './cairo-time';
import { addDays, weekdayOf, WEEKDAYS } from './calendar';
import type { Range } from './limits';
import { Refusal } from './refusal';

export const REPEAT_WEEKS: Range = { min: 1, max: 8 };

export interface WeeklyRepeat {
  /** From Sunday = 0. */
  weekdays: readonly number[];
  weeks: number;
}

interface Schedule {
  departAt: Date;
  returnAt?: Date;
  repeat?: WeeklyRepeat;
}

export interface Departure {
  departAt: Date;
  isReturn: boolean;
}

export interface TimeOnRoad {
  departAt: Date;
  arriveAt: Date;
}

/** Days from the first departure, which always counts, to each of the others. */
function repeatDays({ departAt, repeat }: Schedule): number[] {
  if (!repeat) return [0];
  const firstDate = cairoDate(departAt);
  return Array.from({ length: repeat.weeks * WEEKDAYS.length }, (_, day) => day).filter(
    (day) => day === 0 || repeat.weekdays.includes(weekdayOf(addDays(firstDate, day))),
  );
}

/** The same Cairo clock time, so a change of the clocks moves nobody's commute. */
function daysLater(moment: Date, days: number): Date {
  if (days === 0) return moment;
  const [date, time] = [addDays(cairoDate(moment), days), clockTimeOf(toInstant(moment))];
  if (isSkippedByClockChange(date, time)) {
    throw new Refusal('TIME_SKIPPED', { date, time }).at('repeat');
  }
  return cairoMoment(date, time);
}

/** Each trip out, followed by its return if there is one. */
export function departuresOf(schedule: Schedule): Departure[] {
  const { departAt, returnAt } = schedule;
  return repeatDays(schedule).flatMap((days) => [
    { departAt: daysLater(departAt, days), isReturn: false },
    ...(returnAt ? [{ departAt: daysLater(returnAt, days), isReturn: true }] : []),
  ]);
}

export function assertReturnsAfterArrival(returnAt: Date, arriveAt: Date): void {
  if (returnAt < arriveAt) {
    throw new Refusal('RETURN_BEFORE_ARRIVAL', { arriveAt: toInstant(arriveAt) }).at('returnAt');
  }
}

/** A driver is on one road at a time. The refusal names the date of the first clash. */
export function assertNoClash(planned: readonly TimeOnRoad[], posted: readonly TimeOnRoad[]): void {
  const all = [...planned, ...posted];
  const clash = planned.find((trip) =>
    all.some(
      (other) => other !== trip && other.departAt < trip.arriveAt && trip.departAt < other.arriveAt,
    ),
  );
  if (!clash) return;
  const time = clockTimeOf(toInstant(clash.departAt));
  throw new Refusal('TRIPS_OVERLAP', { date: cairoDate(clash.departAt), time }).at('departAt');
}
