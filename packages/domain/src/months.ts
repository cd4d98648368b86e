import { addDays, type CalendarDate, datesIn, weekdayOf, WEEKDAYS } from './calendar';

/** The first day of the month that lies `months` after this date's. */
export function monthStart(date: CalendarDate, months = 0): CalendarDate {
  const start = new Date(date);
  start.setUTCMonth(start.getUTCMonth() + months, 1);
  return start.toISOString().slice(0, 10);
}

/** The whole weeks, Saturday to Friday, that cover this date's month. */
export function weeksAround(date: CalendarDate): CalendarDate[][] {
  const [first, next] = [monthStart(date), monthStart(date, 1)];
  const daysBefore = WEEKDAYS.findIndex((weekday) => weekday === weekdayOf(first));
  const weeks: CalendarDate[][] = [];
  for (let day = addDays(first, -daysBefore); day < next; day = addDays(day, 7)) {
    weeks.push(datesIn({ startDate: day, endDate: addDays(day, 6) }));
  }
  return weeks;
}
