import type { DateRange } from '@intercity/domain/calendar';
import { assertWithinCalendar } from '@intercity/domain/car-calendar';
import { readDate } from '@intercity/domain/input';
import { ifValid } from '@intercity/domain/refusal';

/** Dates from a link or an earlier visit, unless they are malformed or have passed. */
export function upcomingRange(given: Partial<DateRange> = {}): DateRange | undefined {
  return ifValid(() => {
    const range = { startDate: readDate(given.startDate), endDate: readDate(given.endDate) };
    assertWithinCalendar(range, new Date());
    return range;
  });
}
