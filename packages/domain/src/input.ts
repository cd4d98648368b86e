// Readers for values as people type them. Each returns the clean value or throws a Refusal, and
// serves both the forms and the server.
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { cairoMoment, type ClockTime, isSkippedByClockChange } from './cairo-time';
import { addDays, type CalendarDate } from './calendar';
import type { Range } from './limits';
import { type Pounds, pounds } from './money';
import { Refusal } from './refusal';
import { tidy, withLatinDigits } from './text';

export type Reader<Value> = (input: unknown) => Value;

export interface TextRule {
  readonly min?: number;
  readonly max: number;
  readonly multiline?: boolean;
}

const WHOLE_NUMBER = /^-?(\d+|[1-9]\d{0,2}([,،٬\s]\d{3})+)$/;
const CONTROL_OR_BROKEN_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;
const CODE_UNITS_IN_LONGEST_EMOJI = 16;
const EMAIL_LENGTH = { max: 254 };
const MOMENT = /^(.{10})T(\d\d:\d\d)(?::[0-5]\d(?:\.\d{1,9})?)?(Z|[+-](?:0\d|1[0-4]):[0-5]\d)?$/;

export function isBlank(input: unknown): boolean {
  return input === undefined || input === null || (typeof input === 'string' && !tidy(input));
}

function readString(input: unknown): string {
  if (isBlank(input)) throw new Refusal('REQUIRED');
  if (typeof input !== 'string') throw new Refusal('NOT_TEXT');
  if (CONTROL_OR_BROKEN_CHARACTER.test(input)) throw new Refusal('UNREADABLE_TEXT');
  return tidy(input);
}

/** Text in which digits carry the meaning: numbers, dates, phones, codes. */
export function readFigures(input: unknown): string {
  return withLatinDigits(readString(input));
}

export function readText(input: unknown, { min = 1, max, multiline }: TextRule): string {
  const text = multiline ? readString(input) : readString(input).replace(/\s+/g, ' ');
  // An emoji counts as the one character that people see.
  const length = text.length > max * CODE_UNITS_IN_LONGEST_EMOJI ? Infinity : countGraphemes(text);
  if (length > max) throw new Refusal('TOO_LONG', { max });
  if (length < min) throw new Refusal('TOO_SHORT', { min });
  return text;
}

/** For text that goes in a database index, where its size counts and not how it looks. */
export function readIndexedText(input: unknown, { max }: TextRule): string {
  const text = readText(input, { max });
  if (text.length > max) throw new Refusal('TOO_LONG', { max });
  return text;
}

export function readWholeNumber(input: unknown, { min, max }: Range): number {
  if (isBlank(input)) throw new Refusal('REQUIRED');
  const figures = typeof input === 'string' ? readFigures(input) : JSON.stringify(input);
  if (!WHOLE_NUMBER.test(figures)) throw new Refusal('NOT_A_WHOLE_NUMBER');
  return readNumber(Number(figures.replace(/[^\d-]/g, '')), { min, max });
}

export function readPounds(input: unknown, range: Range): Pounds {
  return pounds(readWholeNumber(input, range));
}

/** A blank means none. */
export function readOptionalPounds(input: unknown, range: Range): Pounds {
  return isBlank(input) ? pounds(0) : readPounds(input, range);
}

/** A measurement from a device, such as a latitude. */
export function readNumber(input: unknown, { min, max }: Range): number {
  if (typeof input === 'number' && input >= min && input <= max) return input;
  throw new Refusal('OUT_OF_RANGE', { min, max });
}

export function readFlag(input: unknown): boolean {
  if (input === true || input === 'true') return true;
  if (input === false || input === 'false') return false;
  throw new Refusal('NOT_A_CHOICE', { choices: 'true, false' });
}

export function readChoice<Choice extends string>(
  input: unknown,
  choices: readonly Choice[],
): Choice {
  if (isBlank(input)) throw new Refusal('REQUIRED');
  const choice = choices.find((candidate) => candidate === input);
  if (!choice) throw new Refusal('NOT_A_CHOICE', { choices: choices.join(', ') });
  return choice;
}

export function readEmail(input: unknown): string {
  const email = withLatinDigits(readIndexedText(input, EMAIL_LENGTH)).toLowerCase();
  if (!/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)) throw new Refusal('INVALID_EMAIL');
  return email;
}

export function readDate(input: unknown): CalendarDate {
  const date = readFigures(input);
  const exists = /^20\d\d-\d\d-\d\d$/.test(date) && Date.parse(date) && addDays(date, 0) === date;
  if (!exists) throw new Refusal('INVALID_DATE');
  return date;
}

export function readClockTime(input: unknown): ClockTime {
  const time = readFigures(input).padStart(5, '0');
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) throw new Refusal('INVALID_TIME');
  return time;
}

/** ISO 8601. Without an offset, it is a time on a Cairo clock. */
export function readMoment(input: unknown): Date {
  const [text, datePart, timePart, offset] = MOMENT.exec(readFigures(input)) ?? [];
  if (!text) throw new Refusal('INVALID_MOMENT');
  const [date, time] = [readDate(datePart), readClockTime(timePart)];
  if (offset) return new Date(text);
  if (isSkippedByClockChange(date, time)) throw new Refusal('TIME_SKIPPED', { date, time });
  return cairoMoment(date, time);
}

export function optional<Value>(read: Reader<Value>): Reader<Value | undefined> {
  return (input) => (isBlank(input) ? undefined : read(input));
}
