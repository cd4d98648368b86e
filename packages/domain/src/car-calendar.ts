import { cairoDate } from './cairo-time';
import { addDays, type CalendarDate, type DateRange, datesIn } from './calendar';
import { Refusal } from './refusal';

export const CALENDAR_DAYS = 366;

/** Why a day is marked. Where several reasons apply, the first one here counts. */
export const CAR_DAY_STATES = ['rented', 'blocked', 'requested'] as const;
export type CarDayState = (typeof CAR_DAY_STATES)[number];

export interface CarPeriod extends DateRange {
  state: CarDayState;
}

/** The days that can be rented or blocked: a year from today. */
export function calendarWindow(now: Date): DateRange {
  const startDate = cairoDate(now);
  return { startDate, endDate: addDays(startDate, CALENDAR_DAYS - 1) };
}

export function assertWithinCalendar({ startDate, endDate }: DateRange, now: Date): void {
  if (endDate < startDate) throw new Refusal('END_BEFORE_START').at('endDate');
  const window = calendarWindow(now);
  if (startDate < window.startDate) throw new Refusal('BEYOND_CAR_CALENDAR').at('startDate');
  if (endDate > window.endDate) throw new Refusal('BEYOND_CAR_CALENDAR').at('endDate');
}

export function stateOn(
  date: CalendarDate,
  periods: readonly CarPeriod[],
): CarDayState | undefined {
  const covering = periods.filter(({ startDate, endDate }) => startDate <= date && date <= endDate);
  return CAR_DAY_STATES.find((state) => covering.some((period) => period.state === state));
}

/** A request takes no day: several people may ask for the same ones. */
const isTaken = (state: CarDayState | undefined): boolean =>
  state === 'rented' || state === 'blocked';

/** Joins dates, given in order, into unbroken runs. */
export function runsOf(dates: readonly CalendarDate[]): DateRange[] {
  const runs: DateRange[] = [];
  for (const date of dates) {
    const run = runs.at(-1);
    if (run && addDays(run.endDate, 1) === date) run.endDate = date;
    else runs.push({ startDate: date, endDate: date });
  }
  return runs;
}

function refuseFirstRun(
  code: 'CAR_DATES_OVERLAP' | 'CAR_DATES_RENTED',
  dates: readonly CalendarDate[],
): void {
  const [run] = runsOf(dates);
  if (run) throw new Refusal(code, { days: `${run.startDate}/${run.endDate}` }).at('startDate');
}

export function assertDaysFree(range: DateRange, periods: readonly CarPeriod[]): void {
  const taken = datesIn(range).filter((date) => isTaken(stateOn(date, periods)));
  refuseFirstRun('CAR_DATES_OVERLAP', taken);
}

export function assertDaysBlockable(range: DateRange, periods: readonly CarPeriod[]): void {
  const rented = datesIn(range).filter((date) => stateOn(date, periods) === 'rented');
  refuseFirstRun('CAR_DATES_RENTED', rented);
}
