import { readText } from './input';
import { type Range, SEATS } from './limits';
import { Refusal } from './refusal';
import { withLatinDigits } from './text';

export const VEHICLE_TEXT_LENGTH = { max: 40 } as const;
/** The driver's seat included. */
export const VEHICLE_SEATS: Range = { min: 2, max: 15 };
/** For reading a request without the clock. `assertModelYear` narrows it. */
export const ANY_YEAR: Range = { min: 0, max: 9999 };
const PLATE_LENGTH = { max: 20 };
const SEATS_WITH_A_MIDDLE_ONE = 5;
const OLDEST_MODEL_YEAR = 1970;

export interface VehicleDetails {
  make: string;
  model: string;
  year: number;
  color: string;
  plate: string;
  seats: number;
}

/** Next year's models go on sale this year. */
export function modelYears(now: Date): Range {
  return { min: OLDEST_MODEL_YEAR, max: now.getUTCFullYear() + 1 };
}

export function assertModelYear(year: number, now: Date): void {
  const { min, max } = modelYears(now);
  if (year < min || year > max) throw new Refusal('OUT_OF_RANGE', { min, max }).at('year');
}

/** `ABC-123` stays as typed. Arabic letters stand apart, as on the plate: `س ص ع 1234`. */
export function readPlate(input: unknown): string {
  // Pasted plates keep their letters apart with non-joiners, or with the letters' isolated forms.
  const plain = readText(input, PLATE_LENGTH)
    .normalize('NFKC')
    .replace(/\u200C/g, '');
  const typed = withLatinDigits(plain).toUpperCase();
  if (!/\d/.test(typed) || /[^\dA-Zء-ي\s|./-]/.test(typed)) throw new Refusal('INVALID_PLATE');
  if (!/[ء-ي]/.test(typed)) return typed;
  const compact = typed.replace(/ـ/g, '').replace(/(\d)\s(?=\d)/g, '$1');
  return (compact.match(/\d+|[A-Z]+|[ء-ي]/g) ?? []).join(' ');
}

/** Just the details, to freeze onto a trip. */
export function detailsOf({
  make,
  model,
  year,
  color,
  plate,
  seats,
}: VehicleDetails): VehicleDetails {
  return { make, model, year, color, plate, seats };
}

type Seated = Pick<VehicleDetails, 'seats'>;

/** Promising at most two in the back leaves a middle seat empty, where the car has one. */
export function seatsToOffer({ seats }: Seated, twoInBack: boolean): Range {
  const keptEmpty = twoInBack && seats >= SEATS_WITH_A_MIDDLE_ONE ? 1 : 0;
  return { min: SEATS.min, max: Math.min(seats - 1 - keptEmpty, SEATS.max) };
}

export function assertSeatsFit(
  car: Seated,
  offer: { seatsTotal: number; twoInBack: boolean },
): void {
  const { max } = seatsToOffer(car, offer.twoInBack);
  if (offer.seatsTotal > max) throw new Refusal('TOO_MANY_SEATS', { max }).at('seatsTotal');
}
