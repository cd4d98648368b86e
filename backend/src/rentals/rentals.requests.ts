import type { CalendarDate } from '@intercity/domain/calendar';
import { REPORT_NOTE_LENGTH } from '@intercity/domain/cases';
import { REASON_LENGTH } from '@intercity/domain/limits';
import { type Piastres, type Pounds, pounds } from '@intercity/domain/money';
import {
  CONDITION_NOTE_LENGTH,
  EVIDENCE_PHOTOS,
  FUEL_PERCENT,
  ODOMETER_KM,
} from '@intercity/domain/rental-inspections';
import {
  type ClaimChoices,
  DAMAGE_CLAIM_POUNDS,
  FUEL_CLAIM_POUNDS,
} from '@intercity/domain/rental-money';
import { AWARD_POUNDS, RENTAL_RULINGS, type RentalRuling } from '@intercity/domain/rental-rulings';
import {
  INSPECTION_STAGES,
  type InspectionStage,
  RENTAL_ROLES,
  type RentalRole,
} from '@intercity/domain/rentals';
import * as In from '../http/request-fields';
import { PageQuery } from '../paging/paging';

const OPTIONAL = { optional: true };

export class NewRental {
  @In.Id() carId!: string;
  @In.CalendarDate() startDate!: CalendarDate;
  @In.CalendarDate() endDate!: CalendarDate;
  /** Days × rate, without the deposit. */
  @In.ShownAmount() expectedAmount?: Piastres;
  @In.ShownAmount() expectedDeposit?: Piastres;
}

export class RentalCancellation {
  /** Without the deposit. */
  @In.ShownAmount() expectedRefund?: Piastres;
}

export class MyRentalsQuery extends PageQuery {
  @In.Choice(RENTAL_ROLES, { optional: true, description: 'Both, if left out.' })
  role?: RentalRole;
  @In.Choice(['current', 'past'], {
    optional: true,
    description: 'Current ones come by status, then by pickup. Otherwise the newest is first.',
  })
  when?: 'current' | 'past';
  @In.Id(OPTIONAL) carId?: string;
}

export class RentalComplaint {
  @In.Text(REPORT_NOTE_LENGTH) note!: string;
  @In.FileUrl({ list: EVIDENCE_PHOTOS, optional: true }) photoUrls: string[] = [];
}

class LicenceCheck {
  @In.Flag({
    optional: true,
    description: 'Needed from the owner at handover, unless the renter’s licence is approved.',
  })
  licenceSeen: boolean = false;
}

export class NewInspection extends LicenceCheck {
  @In.Choice(INSPECTION_STAGES) stage!: InspectionStage;
  @In.FileUrl({ list: EVIDENCE_PHOTOS }) photoUrls!: string[];
  @In.WholeNumber(ODOMETER_KM) odometer!: number;
  @In.WholeNumber(FUEL_PERCENT) fuelPercent!: number;
  @In.Text(CONDITION_NOTE_LENGTH, OPTIONAL) note: string = '';
}

export class InspectionConfirmation extends LicenceCheck {
  @In.Id() inspectionId!: string;
}

export class InspectionDispute extends RentalComplaint {
  @In.Id() inspectionId!: string;
}

export class NewExtension {
  @In.CalendarDate({ description: 'The new last day.' }) endDate!: CalendarDate;
}

export class ExtensionAnswer {
  @In.Id() extensionId!: string;
}

export class NewClaim implements ClaimChoices {
  @In.Flag(OPTIONAL) forLateDays: boolean = false;
  @In.Flag(OPTIONAL) forExtraKm: boolean = false;
  @In.Pounds(FUEL_CLAIM_POUNDS, OPTIONAL) fuel: Pounds = pounds(0);
  @In.Pounds(DAMAGE_CLAIM_POUNDS, OPTIONAL) damage: Pounds = pounds(0);
  @In.Text(CONDITION_NOTE_LENGTH, OPTIONAL) note: string = '';
  @In.FileUrl({ list: EVIDENCE_PHOTOS, optional: true }) photoUrls: string[] = [];
}

export class RentalDecision {
  @In.Choice(RENTAL_RULINGS) ruling!: RentalRuling;
  @In.Text(REASON_LENGTH, { description: 'Both sides read it.' }) resolution!: string;
  @In.Piastres(AWARD_POUNDS, { optional: true, description: 'What an `award` gives the owner.' })
  amount?: Piastres;
  @In.WholeNumber(ODOMETER_KM, { optional: true, description: 'Corrects a disputed reading.' })
  odometer?: number;
}
