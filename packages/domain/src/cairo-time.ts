import { DateTime, IANAZone } from 'luxon';
import type { CalendarDate } from './calendar';
import { HOUR, MINUTE } from './durations';

/**
 * ISO 8601 with Cairo's offset. Its date and clock time can be read from the text, so a phone with
 * outdated zone rules still shows them right.
 */
export type Instant = string & { readonly zone: 'cairo' };
/** `HH:mm` on a Cairo clock. */
export type ClockTime = string;

const CAIRO = IANAZone.create('Africa/Cairo');

// Asking Intl for an offset costs more than the rest of a search row. Clocks change on the hour.
const offsetByHour = new Map<number, number>();

function offsetMinutesAt(moment: Date): number {
  const hour = Math.floor(moment.getTime() / HOUR);
  const offset = offsetByHour.get(hour) ?? CAIRO.offset(hour * HOUR);
  offsetByHour.set(hour, offset);
  return offset;
}

export function toInstant(moment: Date): Instant;
export function toInstant(moment: Date | null): Instant | null;
export function toInstant(moment: Date | null): Instant | null {
  if (!moment) return null;
  const offset = offsetMinutesAt(moment);
  const wallTime = new Date(moment.getTime() + offset * MINUTE).toISOString().slice(0, -1);
  return `${wallTime}+0${offset / 60}:00` as Instant;
}

export const dateOf = (instant: Instant): CalendarDate => instant.slice(0, 10);
export const clockTimeOf = (instant: Instant): ClockTime => instant.slice(11, 16);
export const cairoDate = (moment: Date): CalendarDate => dateOf(toInstant(moment));

/** A time that the clocks skip moves forward an hour; one that happens twice is the first. */
export function cairoMoment(date: CalendarDate, time: ClockTime = '00:00'): Date {
  const candidates = DateTime.fromISO(`${date}T${time}`, { zone: CAIRO }).getPossibleOffsets();
  return new Date(Math.min(...candidates.map((candidate) => candidate.toMillis())));
}

export function isSkippedByClockChange(date: CalendarDate, time: ClockTime): boolean {
  return clockTimeOf(toInstant(cairoMoment(date, time))) !== time;
}
