import { optional, readText, readWholeNumber } from './input';
import type { Range } from './limits';
import type { Standing } from './people';
import { Refusal } from './refusal';
import {
  type Inspection,
  INSPECTION_STAGES,
  type InspectionStage,
  type RentalRole,
  type RentalState,
  type RentalStatus,
} from './rentals';

/** For a record or a claim. */
export const EVIDENCE_PHOTOS: Range = { min: 0, max: 8 };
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

export interface StagedInspection {
  stage: InspectionStage;
  inspection: Inspection;
}

export function inspectionsOf(rental: RentalState): StagedInspection[] {
  return INSPECTION_STAGES.flatMap((stage) => {
    const inspection = rental[stage];
    return inspection ? [{ stage, inspection }] : [];
  });
}

/** The record that has been made and not yet agreed. */
export function openInspectionOf(rental: RentalState): StagedInspection | undefined {
  return inspectionsOf(rental).find(({ stage }) => stage === stageOf(rental));
}

/** At handover, an owner looks at any licence that we have not approved. */
export function mustSeeLicence(
  rental: RentalState,
  role: RentalRole,
  renter: Pick<Standing, 'licenceVerified'>,
): boolean {
  return role === 'owner' && stageOf(rental) === 'handover' && !renter.licenceVerified;
}

export function readLicenceSeen(isSeen: boolean): true {
  if (!isSeen) throw new Refusal('LICENCE_NOT_SEEN').at('licenceSeen');
  return isSeen;
}

export function readInspectionPhotos(photoUrls: string[]): string[] {
  if (photoUrls.length === 0) throw new Refusal('CAR_NOT_PHOTOGRAPHED').at('photoUrls');
  return photoUrls;
}

export const readConditionNote = optional((note) => readText(note, CONDITION_NOTE_LENGTH));

export function readOdometer(input: unknown, rental: RentalState): number {
  const odometer = readWholeNumber(input, ODOMETER_KM);
  const min = stageOf(rental) === 'return' ? (rental.handover?.odometer ?? 0) : 0;
  if (odometer < min) throw new Refusal('ODOMETER_WENT_BACK', { min }).at('odometer');
  return odometer;
}
