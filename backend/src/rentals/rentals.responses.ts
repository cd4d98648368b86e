import { type ClockTime, type Instant, toInstant } from '@intercity/domain/cairo-time';
import type { CalendarDate } from '@intercity/domain/calendar';
import { DISPUTE_REASONS, type DisputeReason } from '@intercity/domain/cases';
import type { Piastres, Pounds } from '@intercity/domain/money';
import { mayDo } from '@intercity/domain/rental-actions';
import { refundOnCancelling } from '@intercity/domain/rental-money';
import type { RentalTerms } from '@intercity/domain/rental-terms';
import {
  type Claim,
  CLAIM_STATUSES,
  type Complaint,
  type Extension,
  type Inspection,
  INSPECTION_STATUSES,
  RENTAL_ENDINGS,
  RENTAL_ROLES,
  RENTAL_TRANSITIONS,
  type RentalEnding,
  type RentalRole,
  type RentalState,
  type RentalStatus,
} from '@intercity/domain/rentals';
import { statusesOf } from '@intercity/domain/status';
import { TimelineEntry } from '../history/timeline-entry.response';
import * as Out from '../http/response-fields';
import { PublicProfile } from '../users/public-profile';
import type { Rental, RentedCar } from './rental.entity';

const NULLABLE = { nullable: true };
const ONCE_AGREED = { nullable: true, description: 'Shown once confirmed, unless cancelled.' };

class RentedCarView implements RentedCar {
  @Out.Text() model!: string;
  @Out.WholeNumber() year!: number;
  @Out.Text() cityPlaceId!: string;
  @Out.Text(NULLABLE) photoUrl!: string | null;
  @Out.Text(ONCE_AGREED) plate!: string | null;
  @Out.Text(ONCE_AGREED) handoverAddress!: string | null;
}

class AgreedTerms implements RentalTerms {
  @Out.Pounds() dailyRate!: Pounds;
  @Out.Pounds() deposit!: Pounds;
  @Out.Text() pickupTime!: ClockTime;
  @Out.Text() returnTime!: ClockTime;
  @Out.WholeNumber() minDays!: number;
  @Out.WholeNumber(NULLABLE) dailyKm!: number | null;
  @Out.Pounds() extraKmRate!: Pounds;
}

class InspectionView implements Inspection {
  @Out.Id() id!: string;
  @Out.Choice(INSPECTION_STATUSES) status!: Inspection['status'];
  @Out.Choice(RENTAL_ROLES) recordedBy!: RentalRole;
  @Out.Instant() recordedAt!: Instant;
  @Out.Instant() answerBy!: Instant;
  @Out.Text({ list: true }) photoUrls!: string[];
  @Out.WholeNumber() odometer!: number;
  @Out.WholeNumber() fuelPercent!: number;
  @Out.Text() note!: string;
}

class ExtensionView implements Extension {
  @Out.Id() id!: string;
  @Out.CalendarDate() startDate!: CalendarDate;
  @Out.CalendarDate() endDate!: CalendarDate;
  @Out.Piastres() amount!: Piastres;
  @Out.Instant() answerBy!: Instant;
}

class ClaimView implements Claim {
  @Out.Choice(CLAIM_STATUSES) status!: Claim['status'];
  @Out.WholeNumber() lateDays!: number;
  @Out.Piastres() lateAmount!: Piastres;
  @Out.WholeNumber() extraKm!: number;
  @Out.Piastres() extraKmAmount!: Piastres;
  @Out.Piastres() fuelAmount!: Piastres;
  @Out.Piastres() damageAmount!: Piastres;
  @Out.Piastres() amount!: Piastres;
  @Out.Piastres() paid!: Piastres;
  @Out.Text() note!: string;
  @Out.Text({ list: true }) photoUrls!: string[];
  @Out.Instant() answerBy!: Instant;
}

class ComplaintView implements Complaint {
  @Out.Choice(DISPUTE_REASONS) reason!: DisputeReason;
  @Out.Choice(RENTAL_ROLES) by!: RentalRole;
  @Out.Text() note!: string;
  @Out.Text({ list: true }) photoUrls!: string[];
}

export class RentalView implements RentalState {
  @Out.Id() id!: string;
  @Out.Id() carId!: string;
  @Out.Id() renterId!: string;
  @Out.Nested(PublicProfile) renter!: PublicProfile;
  @Out.Nested(PublicProfile) owner!: PublicProfile;
  @Out.Nested(RentedCarView) car!: RentedCarView;
  @Out.Nested(AgreedTerms) terms!: AgreedTerms;
  @Out.Choice(statusesOf(RENTAL_TRANSITIONS)) status!: RentalStatus;
  @Out.Choice(RENTAL_ENDINGS, NULLABLE) ending!: RentalEnding | null;

  @Out.CalendarDate() startDate!: CalendarDate;
  @Out.CalendarDate() endDate!: CalendarDate;
  @Out.WholeNumber() days!: number;
  @Out.Instant() pickupAt!: Instant;
  @Out.Instant() returnAt!: Instant;
  @Out.Instant() answerBy!: Instant;
  @Out.Instant(NULLABLE) endedAt!: Instant | null;
  @Out.Instant(NULLABLE) claimBy!: Instant | null;

  @Out.Piastres({ description: 'Days × rate, without the deposit.' }) amount!: Piastres;
  @Out.Piastres({ description: 'The rent paid to the owner, before the fee.' }) paid!: Piastres;
  @Out.Piastres({ nullable: true, description: 'The rent refunded if the renter cancels now.' })
  refundIfCancelled!: Piastres | null;

  @Out.Nested(ExtensionView, NULLABLE) extension!: ExtensionView | null;
  @Out.Nested(InspectionView, NULLABLE) handover!: InspectionView | null;
  @Out.Nested(InspectionView, NULLABLE) return!: InspectionView | null;
  @Out.Flag() licenceSeen!: boolean;
  @Out.Nested(ClaimView, NULLABLE) claim!: ClaimView | null;
  @Out.Choice(DISPUTE_REASONS, { list: true }) disputes!: DisputeReason[];
  @Out.Nested(ComplaintView, { list: true }) complaints!: ComplaintView[];
  @Out.Text(NULLABLE) resolution!: string | null;
}

export class RentalDetails extends RentalView {
  @Out.Nested(TimelineEntry, { list: true }) timeline!: TimelineEntry[];
  @Out.Flag({ description: 'The renter before this one is overdue.' }) isCarDelayed!: boolean;
}

export class CarEarnings {
  @Out.Id({ description: 'The car’s.' }) id!: string;
  @Out.Text() model!: string;
  @Out.WholeNumber() year!: number;
  @Out.Piastres({ description: 'After fees, with claims.' }) earned!: Piastres;
  @Out.Piastres({ description: 'From confirmed and active rentals.' }) expected!: Piastres;
  @Out.WholeNumber() daysRented!: number;
}

export type RentalRow = Rental &
  Pick<RentalView, 'renter' | 'owner'> &
  Pick<RentedCarView, 'photoUrl'>;

export function toRentalView(row: RentalRow, now: Date): RentalView {
  const isAgreed = row.confirmedAt !== null && row.status !== 'cancelled';
  const mayCancel = mayDo('cancel', { rental: row, role: 'renter', now });
  return {
    id: row.id,
    carId: row.carId,
    renterId: row.renterId,
    renter: row.renter,
    owner: row.owner,
    car: {
      ...row.car,
      photoUrl: row.photoUrl,
      ...(!isAgreed && { plate: null, handoverAddress: null }),
    },
    terms: row.terms,
    status: row.status,
    ending: row.ending,
    startDate: row.startDate,
    endDate: row.endDate,
    days: row.days,
    pickupAt: toInstant(row.pickupAt),
    returnAt: toInstant(row.returnAt),
    answerBy: toInstant(row.answerBy),
    endedAt: toInstant(row.endedAt),
    claimBy: toInstant(row.claimBy),
    amount: row.amount,
    paid: row.paid,
    refundIfCancelled: mayCancel ? refundOnCancelling(row, 'renter', now) : null,
    extension: row.extension,
    handover: row.handover,
    return: row.return,
    licenceSeen: row.licenceSeen,
    claim: row.claim,
    disputes: row.disputes,
    complaints: row.complaints,
    resolution: row.resolution,
  };
}
