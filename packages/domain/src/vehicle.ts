import { readText } from './input';
import type { Range } from './limits';
import { Refusal } from './refusal';
import { withLatinDigits } from './text';

export const VEHICLE_TEXT_LENGTH = { max: 40 } as const;
/** The driver's seat included. */
export const VEHICLE_SEATS: Range = { min: 2, max: 15 };
const PLATE_LENGTH = { max: 20 };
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

/** `س ص ع 1234` or `ABC 123`. Arabic letters stand apart, as they do on the plate. */
export function readPlate(input: unknown): string {
  const typed = withLatinDigits(readText(input, PLATE_LENGTH)).toUpperCase();
  if (!/\d/.test(typed) || /[^\dA-Zء-ي\s|-]/.test(typed)) throw new Refusal('INVALID_PLATE');
  const compact = typed.replace(/ـ/g, '').replace(/(\d)\s(?=\d)/g, '$1');
  return (compact.match(/\d+|[A-Z]+|[ء-ي]/g) ?? []).join(' ');
}

export function passengerSeatsIn({ seats }: Pick<VehicleDetails, 'seats'>): number {
  return seats - 1;
}
