import { Column, Entity, Index } from 'typeorm';
import { MomentColumn, Reference, StoredRecord } from '../database/columns';
import { Trip } from '../trips/trip.entity';
import { User } from '../users/user.entity';

/** Its expiry follows from the trip's own stored times, so rescheduling cannot leave it behind. */
@Entity('share_links')
@Index(['makerId', 'tripId'], { unique: true, where: '"revokedAt" IS NULL' })
export class ShareLink extends StoredRecord {
  @Reference(() => Trip) tripId!: string;
  @Reference(() => User) makerId!: string;
  @Column('text', { unique: true }) token!: string;
  @MomentColumn({ nullable: true }) revokedAt!: Date | null;
}
