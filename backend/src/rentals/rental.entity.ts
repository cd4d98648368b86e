import type { CalendarDate } from '@intercity/domain/calendar';
import type { DisputeReason } from '@intercity/domain/cases';
import type { Piastres } from '@intercity/domain/money';
import type { RentalAlert } from '@intercity/domain/rental-deadlines';
import type { RentalTerms } from '@intercity/domain/rental-terms';
import {
  type Claim,
  type Complaint,
  type Extension,
  type Inspection,
  RENTAL_TRANSITIONS,
  type RentalEnding,
  type RentalState,
  type RentalStatus,
} from '@intercity/domain/rentals';
import { Check, Column, Entity, Exclusion, Index } from 'typeorm';
import { Car } from '../cars/car.entity';
import { MomentColumn, PiastresColumn, Reference, StoredRecord } from '../database/columns';
import { User } from '../users/user.entity';

const UNDER_WAY = `status IN ('confirmed', 'active')`;

/** SQL that is true while a rental holds money or can be claimed on. */
export const RENTAL_IS_OPEN = `(status IN ('requested', 'confirmed', 'active') OR "claimBy" IS NOT NULL)`;

/** The car as it was agreed. */
export type RentedCar = Pick<Car, 'model' | 'year' | 'cityPlaceId' | 'plate' | 'handoverAddress'>;

/** One row holds the whole agreement, so one lock and one deadline cover all of its money. */
@Entity('rentals')
@Index(['renterId', 'id'])
@Index(['ownerId', 'id'])
@Index(['renterId'], { where: RENTAL_IS_OPEN })
@Index(['ownerId'], { where: RENTAL_IS_OPEN })
@Index(['carId', 'status'])
@Index(['createdAt'])
@Index(['dueAt'], { where: '"dueAt" IS NOT NULL' })
@Exclusion(
  'rentals_never_overlap',
  `USING gist ("carId" WITH =, daterange("startDate", "endDate", '[]') WITH &&) WHERE (${UNDER_WAY})`,
)
@Check(
  'open_rental_has_deadline_or_operator',
  `NOT ${RENTAL_IS_OPEN} OR "dueAt" IS NOT NULL OR disputes <> '{}'`,
)
export class Rental extends StoredRecord implements RentalState {
  static readonly transitions = RENTAL_TRANSITIONS;

  @Reference(() => Car) carId!: string;
  @Reference(() => User) ownerId!: string;
  @Reference(() => User) renterId!: string;
  @Column('jsonb') car!: RentedCar;
  @Column('jsonb') terms!: RentalTerms;
  @Column('text') status!: RentalStatus;
  @Column('text', { nullable: true }) ending!: RentalEnding | null;

  @Column('date') startDate!: CalendarDate;
  @Column('date') endDate!: CalendarDate;
  @Column('int') days!: number;
  @MomentColumn() pickupAt!: Date;
  @MomentColumn() returnAt!: Date;

  @PiastresColumn() amount!: Piastres;
  @PiastresColumn() paid!: Piastres;
  @PiastresColumn() earning!: Piastres;
  /** One for the booking, and one for each accepted extension. */
  @Column('uuid', { array: true }) rentHoldIds!: string[];
  @Column('uuid', { nullable: true }) depositHoldId!: string | null;

  /** Its id is that of its hold. */
  @Column('jsonb', { nullable: true }) extension!: Extension | null;
  @Column('jsonb', { nullable: true }) handover!: Inspection | null;
  @Column('jsonb', { nullable: true }) return!: Inspection | null;
  /** The owner looked at a licence that we had not approved. */
  @Column('boolean') licenceSeen!: boolean;
  @Column('jsonb', { nullable: true }) claim!: Claim | null;
  @Column('text', { array: true }) disputes!: DisputeReason[];
  /** The latest for each reason. They stay after the dispute, as evidence for a later one. */
  @Column('jsonb', { default: [] }) complaints!: Complaint[];
  /** The operator's reasons for the last ruling, which both sides read. */
  @Column('text', { nullable: true }) resolution!: string | null;

  @MomentColumn() answerBy!: Date;
  @MomentColumn({ nullable: true }) confirmedAt!: Date | null;
  @MomentColumn({ nullable: true }) endedAt!: Date | null;
  @MomentColumn({ nullable: true }) claimBy!: Date | null;
  @Column('text', { array: true }) alertsSent!: RentalAlert[];
  /** When the next deadline falls. */
  @MomentColumn({ nullable: true }) dueAt!: Date | null;
}
