import type { Instant } from './cairo-time';
import type { DateRange } from './calendar';
import type { DisputeReason } from './cases';
import type { Piastres } from './money';
import type { RentalTerms } from './rental-terms';
import type { StatusTable } from './status';

export type RentalStatus =
  'requested' | 'confirmed' | 'declined' | 'active' | 'returned' | 'cancelled';

export const RENTAL_TRANSITIONS: StatusTable<RentalStatus> = {
  requested: ['confirmed', 'declined', 'cancelled'],
  confirmed: ['active', 'cancelled'],
  active: ['returned'],
  declined: [],
  returned: [],
  cancelled: [],
};

export const RENTAL_ROLES = ['renter', 'owner'] as const;
export type RentalRole = (typeof RENTAL_ROLES)[number];

export const otherRole = (role: RentalRole): RentalRole => (role === 'owner' ? 'renter' : 'owner');

const DECLINE_CAUSES = ['owner_declined', 'lapsed', 'unavailable'] as const;
export type DeclineCause = (typeof DECLINE_CAUSES)[number];

/** `called_off` is nobody's fault: an operator's ruling, or a suspension. */
const CANCEL_CAUSES = [
  'renter_cancelled',
  'owner_cancelled',
  'renter_absent',
  'owner_absent',
  'called_off',
] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

/** Why a rental did not take place. */
export const RENTAL_ENDINGS = [...DECLINE_CAUSES, ...CANCEL_CAUSES] as const;
export type RentalEnding = (typeof RENTAL_ENDINGS)[number];

export const INSPECTION_STAGES = ['handover', 'return'] as const;
export type InspectionStage = (typeof INSPECTION_STAGES)[number];

export const INSPECTION_STATUSES = ['pending', 'confirmed', 'disputed'] as const;

/** The car's condition as it changes hands. One side records it, and the other answers. */
export interface Inspection {
  /** A correction gets a new id, so nobody confirms a record that they have not seen. */
  id: string;
  status: (typeof INSPECTION_STATUSES)[number];
  recordedBy: RentalRole;
  /** When the car changed hands. A correction keeps it. */
  recordedAt: Instant;
  answerBy: Instant;
  photoUrls: string[];
  odometer: number;
  fuelPercent: number;
  note: string;
}

/** Days that a renter has asked to add. */
export interface Extension extends DateRange {
  id: string;
  amount: Piastres;
  answerBy: Instant;
}

export interface ClaimItems {
  lateDays: number;
  lateAmount: Piastres;
  extraKm: number;
  extraKmAmount: Piastres;
  fuelAmount: Piastres;
  damageAmount: Piastres;
  amount: Piastres;
}

export const CLAIM_STATUSES = ['pending', 'disputed', 'accepted', 'withdrawn', 'ruled'] as const;

export interface Claim extends ClaimItems {
  status: (typeof CLAIM_STATUSES)[number];
  note: string;
  photoUrls: string[];
  answerBy: Instant;
  /** What reached the owner. */
  paid: Piastres;
}

/** One side's account of a dispute, which the other side and operators read. */
export interface Complaint {
  reason: DisputeReason;
  by: RentalRole;
  note: string;
  photoUrls: string[];
}

/** What a timeline shows. */
export type RentalEvent =
  | RentalStatus
  | DisputeReason
  | `${InspectionStage}_recorded`
  | `extension_${'requested' | 'accepted' | 'declined' | 'lapsed' | 'withdrawn'}`
  | `claim_${'made' | 'paid'}`
  | 'closed'
  | 'ruled';

/** The server holds a `Date` where the app holds an `Instant`. */
export type Moment = Date | Instant;

/** What the rules need to know. The stored rental and the app's copy both fit it. */
export interface RentalState extends DateRange {
  status: RentalStatus;
  terms: RentalTerms;
  days: number;
  amount: Piastres;
  /** The part of `amount` that went to the owner, before the fee. */
  paid: Piastres;
  answerBy: Moment;
  pickupAt: Moment;
  returnAt: Moment;
  endedAt: Moment | null;
  handover: Inspection | null;
  return: Inspection | null;
  /** Only while it waits for the owner's answer. */
  extension: Extension | null;
  /** Set from the return until the deposit and any claim are settled. */
  claimBy: Moment | null;
  claim: Claim | null;
  /** Why an operator has the rental, if one does. */
  disputes: DisputeReason[];
}

export const isUnderWay = ({ status }: RentalState): boolean =>
  status === 'confirmed' || status === 'active';
