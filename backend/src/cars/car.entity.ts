import type { ClockTime } from '@intercity/domain/cairo-time';
import type { CarFeature, FuelType, Transmission } from '@intercity/domain/cars';
import type { Pounds } from '@intercity/domain/money';
import type { RentalTerms } from '@intercity/domain/rental-terms';
import { Column, Entity, Index } from 'typeorm';
import { MomentColumn, Reference, StoredRecord } from '../database/columns';
import { PlaceColumn } from '../places/place.entity';
import { User } from '../users/user.entity';

const LISTED = { where: 'active' };

@Entity('cars')
@Index(['ownerId', 'id'])
@Index(['cityPlaceId', 'dailyRate', 'id'], LISTED)
@Index(['cityPlaceId', 'ratingAvg', 'id'], LISTED)
@Index(['dailyRate', 'id'], LISTED)
@Index(['ratingAvg', 'id'], LISTED)
export class Car extends StoredRecord implements RentalTerms {
  @Reference(() => User) ownerId!: string;
  @Column('text') model!: string;
  @Column('int') year!: number;
  @Column('int') seats!: number;
  @Column('text') transmission!: Transmission;
  @Column('text', { nullable: true }) fuelType!: FuelType | null;
  @Column('text', { array: true }) features!: CarFeature[];
  @Column('text', { nullable: true }) description!: string | null;
  /** The first is the cover. */
  @Column('text', { array: true }) photoUrls!: string[];
  @Column('text', { nullable: true }) plate!: string | null;
  @PlaceColumn() cityPlaceId!: string;
  @Column('text', { nullable: true }) handoverAddress!: string | null;

  @Column('int') dailyRate!: Pounds;
  @Column('int') deposit!: Pounds;
  @Column('text') pickupTime!: ClockTime;
  @Column('text') returnTime!: ClockTime;
  @Column('int') minDays!: number;
  @Column('int', { nullable: true }) dailyKm!: number | null;
  @Column('int') extraKmRate!: Pounds;
  @Column('boolean') instantBooking!: boolean;
  @Column('boolean') verifiedOnly!: boolean;

  /** False while paused, and once removed. */
  @Column('boolean') active!: boolean;
  @Column('float', { default: 0 }) ratingAvg!: number;
  @Column('int', { default: 0 }) ratingCount!: number;
  /** The row stays, so that past rentals still open. */
  @MomentColumn({ nullable: true }) removedAt!: Date | null;
}
