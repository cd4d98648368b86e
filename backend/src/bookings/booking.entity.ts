import {
  BOOKING_TRANSITIONS,
  type BookingEnding,
  type BookingStatus,
} from '@intercity/domain/bookings';
import type { Piastres, Pounds } from '@intercity/domain/money';
import { Check, Column, Entity, Index } from 'typeorm';
import { MomentColumn, PiastresColumn, Reference, StoredRecord } from '../database/columns';
import { refusing } from '../database/constraints';
import { Trip } from '../trips/trip.entity';
import { User } from '../users/user.entity';

export const IS_LIVE = `status IN ('pending', 'accepted')`;
const ONE_LIVE_BOOKING = refusing('bookings_one_live', 'ALREADY_BOOKED');

@Entity('bookings')
@Check('bookings_seats_on_some_legs', 'seats > 0 AND "fromIndex" < "toIndex"')
@Index(ONE_LIVE_BOOKING, ['passengerId', 'tripId'], { unique: true, where: IS_LIVE })
@Index(['passengerId', 'id'])
@Index(['tripId'])
@Index(['createdAt'])
@Index(['driverId'], { where: `status = 'pending'` })
@Index(['answerBy'], { where: `status = 'pending'` })
@Index(['remindAt'], { where: '"remindAt" IS NOT NULL' })
export class Booking extends StoredRecord {
  static readonly transitions = BOOKING_TRANSITIONS;

  @Reference(() => Trip) tripId!: string;
  @Reference(() => User) passengerId!: string;
  @Column('uuid') driverId!: string;
  @Column('text') status!: BookingStatus;
  @Column('int') seats!: number;
  @Column('text') note!: string;

  // A route can change once its bookings have ended, so each keeps its own places and times.
  @Column('int') fromIndex!: number;
  @Column('int') toIndex!: number;
  @Column('text') fromPlaceId!: string;
  @Column('text') toPlaceId!: string;
  @MomentColumn() departAt!: Date;
  @MomentColumn() arriveAt!: Date;

  /** Frozen at booking. On a shared-cost trip it is the most that a seat can pay. */
  @Column('int') seatPrice!: Pounds;
  @PiastresColumn() amount!: Piastres;
  /** The booker's hold. A companion's is on their invitation. */
  @Column('uuid') holdId!: string;
  /** What each seat was charged in the end. */
  @PiastresColumn({ nullable: true }) seatCharge!: Piastres | null;

  @MomentColumn() answerBy!: Date;
  /** For the driver while it is pending, and for the riders once it is accepted. */
  @MomentColumn({ nullable: true }) remindAt!: Date | null;
  @MomentColumn({ nullable: true }) acceptedAt!: Date | null;
  /** When the driver last changed the time or the car, which makes cancelling free. */
  @MomentColumn({ nullable: true }) tripChangedAt!: Date | null;
  @Column('text', { nullable: true }) ending!: BookingEnding | null;
  @Column('text', { nullable: true }) declineReason!: string | null;
  @MomentColumn({ nullable: true }) endedAt!: Date | null;
}
