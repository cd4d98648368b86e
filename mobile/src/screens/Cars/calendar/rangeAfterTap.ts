import type { CalendarDate, DateRange } from '@intercity/domain/calendar';

/** A first tap picks one day. A second stretches the range to it, or clears the same day. */
export function rangeAfterTap(
  range: DateRange | undefined,
  date: CalendarDate,
): DateRange | undefined {
  if (!range || range.startDate !== range.endDate || date < range.startDate) {
    return { startDate: date, endDate: date };
  }
  return date === range.startDate ? undefined : { ...range, endDate: date };
}
