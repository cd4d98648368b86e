import { type ClockTime, clockTimeOf, dateOf, type Instant } from '@intercity/domain/cairo-time';
import { addDays, type CalendarDate, type DateRange } from '@intercity/domain/calendar';
import { MINUTE } from '@intercity/domain/durations';
import { type Piastres, type Pounds, poundsFigure, toPiastres } from '@intercity/domain/money';
import { nationalNumber } from '@intercity/domain/phone';
import { placeOf } from '@intercity/domain/places';
import { attempt, Refusal } from '@intercity/domain/refusal';
import { withLatinDigits } from '@intercity/domain/text';
import i18next from 'i18next';
import { isRtl, t } from '.';

const A_SUNDAY = '2023-01-01';

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Dates arrive as Cairo dates, so they are formatted without any change of zone. */
export function formatDateParts(
  date: CalendarDate | Instant,
  parts: Intl.DateTimeFormatOptions,
): string {
  const locale = isRtl() ? 'ar-EG' : 'en-GB';
  const key = locale + JSON.stringify(parts);
  const format =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { ...parts, timeZone: 'UTC' });
  dateFormats.set(key, format);
  return withLatinDigits(format.format(new Date(dateOf(date as Instant))));
}

export function formatDate(date: CalendarDate | Instant): string {
  return formatDateParts(date, { weekday: 'short', day: 'numeric', month: 'short' });
}

/** From Sunday = 0. */
export function formatWeekday(weekday: number): string {
  return formatDateParts(addDays(A_SUNDAY, weekday), { weekday: 'short' });
}

export function formatMonth(date: CalendarDate | Instant): string {
  return formatDateParts(date, { month: 'long', year: 'numeric' });
}

/** `10 Mar`, `10 – 12 Mar` or `30 Mar – 2 Apr`. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const end = formatDateParts(endDate, { day: 'numeric', month: 'short' });
  if (startDate === endDate) return end;
  const month = startDate.slice(0, 7) === endDate.slice(0, 7) ? undefined : 'short';
  return `${formatDateParts(startDate, { day: 'numeric', month })} – ${end}`;
}

/** An ISO 8601 interval, such as `2027-03-10/2027-03-12`. */
const formatInterval = (interval: string): string =>
  formatDateRange({ startDate: interval.slice(0, 10), endDate: interval.slice(-10) });

export function formatClock(time: ClockTime | Instant): string {
  const [hours, minutes] = (time.includes('T') ? clockTimeOf(time as Instant) : time).split(':');
  const figures = `${Number(hours) % 12 || 12}:${minutes}`;
  return t(Number(hours) < 12 ? 'common.units.am' : 'common.units.pm', { figures });
}

export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)} · ${formatClock(instant)}`;
}

export function formatDuration(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return t('common.units.minutes', { count: minutes });
  if (minutes === 0) return t('common.units.hours', { count: hours });
  return t('common.units.hoursAndMinutes', { hours, minutes });
}

export function formatTimeLeft(until: Instant, now: Date): string {
  return formatDuration(Math.max(0, Math.floor((Date.parse(until) - now.getTime()) / MINUTE)));
}

export const formatMoney = (amount: Piastres): string =>
  t('common.units.money', { figure: poundsFigure(amount) });

export const formatPounds = (price: Pounds): string => formatMoney(toPiastres(price));

export function formatPlace(placeId: string): string {
  const place = attempt(() => placeOf(placeId));
  // A newer server can know a town that this version of the app does not.
  if (place instanceof Refusal) return placeId;
  const name = isRtl() ? place.nameAr : place.nameEn;
  return place.kind === 'city' ? name : t('common.governorate', { name });
}

export function formatRoute(fromPlaceId: string, toPlaceId: string): string {
  return t('common.route', { from: formatPlace(fromPlaceId), to: formatPlace(toPlaceId) });
}

export function formatName({ name, isDeleted }: { name: string; isDeleted: boolean }): string {
  return isDeleted ? t('common.person.deleted') : name;
}

/** Keeps a phone number or IBAN in order inside Arabic text. */
export const leftToRight = (text: string): string => `\u2066${text}\u2069`;

export const formatPhone = (phone: string): string =>
  leftToRight(nationalNumber(phone).replace(/^(\d{3})(\d{4})/, '$1\u00A0$2\u00A0'));

export const formatIban = (iban: string): string => leftToRight(iban.replace(/.{4}(?=.)/g, '$& '));

/** Keeps a name, plate or address in its own direction inside a sentence. */
export const isolated = (text: string): string => `\u2068${text}\u2069`;

/** In a catalogue, write `{{value, money}}`. */
const CATALOGUE_FORMATS = {
  money: formatMoney,
  pounds: formatPounds,
  date: formatDate,
  dates: formatInterval,
  clock: formatClock,
  moment: (at: Instant) => t('common.moment', { date: formatDate(at), time: formatClock(at) }),
  duration: formatDuration,
  hours: (count: number) => t('common.units.hours', { count }),
  seats: (count: number) => t('common.units.seats', { count }),
  place: formatPlace,
  phone: formatPhone,
  isolated,
};

for (const [name, format] of Object.entries(CATALOGUE_FORMATS)) {
  i18next.services.formatter?.add(name, (value: unknown) => format(value as never));
}
