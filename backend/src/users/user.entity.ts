import type { Gender, Standing, VerificationStatus } from '@intercity/domain/people';
import { Column, Entity, Index } from 'typeorm';
import { MomentColumn, StoredRecord } from '../database/columns';

@Entity('users')
@Index('users_search', { synchronize: false })
export class User extends StoredRecord implements Standing {
  /** Null once the account is deleted. */
  @Column('text', { nullable: true, unique: true }) phone!: string | null;
  /** Empty until a new user gives one. */
  @Column('text', { default: '' }) name!: string;
  @Column('text', { nullable: true }) email!: string | null;
  @Column('text', { nullable: true }) photoUrl!: string | null;
  @Column('text', { default: 'none' }) verification!: VerificationStatus;
  @Column('boolean', { default: false }) licenceVerified!: boolean;
  @Column('boolean', { default: false }) driverVerified!: boolean;
  @Column('text', { nullable: true }) gender!: Gender | null;
  @Column('float', { default: 0 }) ratingAvg!: number;
  @Column('int', { default: 0 }) ratingCount!: number;
  @Column('text', { nullable: true }) pushToken!: string | null;
  @Column('boolean', { default: false }) isSample!: boolean;
  @MomentColumn({ nullable: true }) suspendedAt!: Date | null;
  @MomentColumn({ nullable: true }) deletedAt!: Date | null;
}
