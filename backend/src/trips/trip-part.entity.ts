import type { Pounds } from '@intercity/domain/money';
import type { Part } from '@intercity/domain/trip-legs';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { MomentColumn } from '../database/columns';
import { Trip } from './trip.entity';

/** What search reads: a row for each forward pair of stops, until the trip starts or is cancelled. */
@Entity('trip_parts')
@Index(['fromPlaceId', 'toPlaceId', 'departAt', 'tripId'])
export class TripPart implements Part {
  @PrimaryColumn('uuid') @ForeignKey(() => Trip) tripId!: string;
  @PrimaryColumn('int') fromIndex!: number;
  @PrimaryColumn('int') toIndex!: number;
  @Column('text') fromPlaceId!: string;
  @Column('text') toPlaceId!: string;
  @MomentColumn() departAt!: Date;
  @MomentColumn() arriveAt!: Date;
  @Column('int') price!: Pounds;
}
