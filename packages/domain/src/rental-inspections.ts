import { readWholeNumber } from './input';
import type { Range } from './limits';
import { Refusal } from './refusal';
import type { Inspection, InspectionStage, RentalState, RentalStatus } from './rentals';

export const INSPECTION_PHOTOS: Range = { min: 1, max: 8 };
export const ODOMETER_KM: Range = { min: 0, max: 2_000_000 };
export const FUEL_PERCENT: Range = { min: 0, max: 100 };
export const CONDITION_NOTE_LENGTH = { max: 500, multiline: true } as const;

const STAGE_BY_STATUS: Partial<Record<RentalStatus, InspectionStage>> = {
  confirmed: 'handover',
  active: 'return',
};

/** The change of hands that comes next. */
export const stageOf = ({ status }: RentalState): InspectionStage | undefined =>
  STAGE_BY_STATUS[status];

/** The record that has been made and not yet agreed. */
export function openInspectionOf(rental: RentalState): Inspection | null {
  const stage = stageOf(rental);
  return stage ? rental[stage] : null;
}

export function readOdometer(input: unknown, rental: RentalState): number {
  const odometer = readWholeNumber(input, ODOMETER_KM);
  const min = stageOf(rental) === 'return' ? (rental.handover?.odometer ?? 0) : 0;
  if (odometer < min) throw new Refusal('ODOMETER_WENT_BACK', { min }).at('odometer');
  return odometer;
}
