import { Check, Column, Entity, Index } from 'typeorm';
import { Reference, StoredRecord } from '../database/columns';
import { User } from '../users/user.entity';
import { Booking } from './booking.entity';

/** One extra seat of a booking, offered to a companion to pay for. */
@Entity('invitations')
@Check('invitations_paid_when_taken', '("companionId" IS NULL) = ("holdId" IS NULL)')
@Index(['companionId', 'bookingId'], { unique: true })
export class Invitation extends StoredRecord {
  @Index() @Reference(() => Booking) bookingId!: string;
  @Column('text', { unique: true }) token!: string;
  @Reference(() => User, { nullable: true }) companionId!: string | null;
  @Column('uuid', { nullable: true }) holdId!: string | null;
}
