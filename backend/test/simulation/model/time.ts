// A moment is milliseconds since 1970, and a day is a Cairo date counted from 1 January 1970.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Both ends are included. */
export interface Days {
  first: number;
  last: number;
}

const CAIRO_HOUR = new Intl.DateTimeFormat('en', {
  timeZone: 'Africa/Cairo',
  hour: 'numeric',
  hourCycle: 'h23',
});

function offsetAt(moment: number): number {
  return ((Number(CAIRO_HOUR.format(moment)) - new Date(moment).getUTCHours() + 24) % 24) * HOUR;
}

export const dayOf = (moment: number): number => Math.floor((moment + offsetAt(moment)) / DAY);

export function momentOn(day: number, hour = 0): number {
  const inSummer = day * DAY + (hour - 3) * HOUR;
  return offsetAt(inSummer) === 3 * HOUR ? inSummer : inSummer + HOUR;
}

export const weekdayOf = (day: number): number => new Date(day * DAY).getUTCDay();
export const instantText = (moment: number): string => new Date(moment).toISOString();
export const dateText = (day: number): string => instantText(day * DAY).slice(0, 10);

export const overlap = (a: Days, b: Days): boolean => a.first <= b.last && b.first <= a.last;

export function eachDay({ first, last }: Days): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
