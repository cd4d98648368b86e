import type { Pounds } from '@intercity/domain/money';
import {
  type LuggageSize,
  TRIP_TRANSITIONS,
  type TripRules,
  type TripStatus,
} from '@intercity/domain/trip';
import type { Fares, Stop } from '@intercity/domain/trip-legs';
import type { VehicleDetails } from '@intercity/domain/vehicle';
import { Check, Column, Entity, Index } from 'typeorm';
import { MomentColumn, Reference, StoredRecord } from '../database/columns';
import { PlaceColumn } from '../places/place.entity';
import { User } from '../users/user.entity';

@Entity('trips')
@Check('trips_seats_in_range', '0 <= ALL("legSeatsLeft") AND "seatsTotal" >= ALL("legSeatsLeft")')
@Index(['driverId', 'id'])
@Index(['driverId', 'departAt', 'id'], { where: '"endedAt" IS NULL' })
@Index(['driverId', 'endedAt', 'id'], { where: '"endedAt" IS NOT NULL' })
@Index(['closesAt'], { where: '"endedAt" IS NULL' })
@Index(['remindAt'], { where: '"remindAt" IS NOT NULL' })
export class Trip extends StoredRecord implements TripRules, Fares {
  static readonly transitions = TRIP_TRANSITIONS;

  @Reference(() => User) driverId!: string;
  @Column('text') status!: TripStatus;
  /** Shared by the trips of one weekly repeat, returns included. */
  @Column('uuid', { nullable: true }) seriesId!: string | null;

  /** No foreign key: the vehicle may be removed, while `car` stays as it was posted. */
  @Column('uuid') vehicleId!: string;
  @Column('jsonb') car!: VehicleDetails;

  @PlaceColumn() originPlaceId!: string;
  @PlaceColumn() destPlaceId!: string;
  /** Origin and destination included, with the pickup and drop-off as their meeting points. */
  @Column('jsonb') stops!: Stop[];
  @MomentColumn() departAt!: Date;
  @MomentColumn() arriveAt!: Date;

  @Column('int') seatsTotal!: number;
  @Column('int', { array: true }) legSeatsLeft!: number[];

  @Column('int') pricePerSeat!: Pounds;
  @Column('int', { array: true }) legPrices!: Pounds[];
  /** Null on a fixed-price trip. */
  @Column('int', { nullable: true }) sharedCost!: Pounds | null;
  @Column('int') tolls!: Pounds;
  /** Fuel, wear and tolls by the price guide, when the trip was posted or edited. */
  @Column('int') estimatedCost!: Pounds;

  @Column('boolean') autoAccept!: boolean;
  @Column('text') notes!: string;
  @Column('text') luggage!: LuggageSize;
  @Column('boolean') smoking!: boolean;
  @Column('boolean') pets!: boolean;
  @Column('boolean') airConditioning!: boolean;
  @Column('boolean') twoInBack!: boolean;
  @Column('boolean') verifiedOnly!: boolean;
  @Column('boolean') womenOnly!: boolean;

  /** Null once the reminder is sent or no longer needed. */
  @MomentColumn({ nullable: true }) remindAt!: Date | null;
  /** When it ends by itself: cancelled if it never started, otherwise completed. */
  @MomentColumn() closesAt!: Date;
  @MomentColumn({ nullable: true }) startedAt!: Date | null;
  /** When it was completed or cancelled. */
  @MomentColumn({ nullable: true }) endedAt!: Date | null;
}
