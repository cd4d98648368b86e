import { DAY } from './durations';

/** `YYYY-MM-DD`. It has no zone, so a clock change cannot alter a count of days. */
export type CalendarDate = string;

/** Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Numbered as `Date` does, from Sunday = 0, in the order of an Egyptian week. */
export const WEEKDAYS = [6, 0, 1, 2, 3, 4, 5] as const;

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

export function weekdayOf(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function dayCount({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY + 1;
}

export function datesIn(range: DateRange): CalendarDate[] {
  return Array.from({ length: dayCount(range) }, (_, day) => addDays(range.startDate, day));
}

export function rangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}
