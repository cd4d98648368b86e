import type { CalendarDate } from '@intercity/domain/calendar';
import type { Pounds } from '@intercity/domain/money';
import type { Part } from '@intercity/domain/trip-legs';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { MomentColumn } from '../database/columns';
import { Trip } from './trip.entity';

const CITIES = ['fromPlaceId', 'toPlaceId'];
const GOVERNORATES = ['fromGovernorateId', 'toGovernorateId'];
const BY_TIME = ['departAt', 'tripId'];
const BY_PRICE = ['date', 'price', ...BY_TIME];
const BY_RATING = ['date', 'ratingRank', ...BY_TIME];

/** What search reads: a row for each forward pair of stops, until the trip starts or is cancelled. */
@Entity('trip_parts')
@Index([...CITIES, ...BY_TIME])
@Index([...CITIES, ...BY_PRICE])
@Index([...CITIES, ...BY_RATING])
@Index([...GOVERNORATES, ...BY_TIME, ...CITIES])
@Index([...GOVERNORATES, ...BY_PRICE, ...CITIES])
@Index([...GOVERNORATES, ...BY_RATING, ...CITIES])
export class TripPart implements Part {
  @PrimaryColumn('uuid') @ForeignKey(() => Trip) tripId!: string;
  @PrimaryColumn('int') fromIndex!: number;
  @PrimaryColumn('int') toIndex!: number;
  @Column('text') fromPlaceId!: string;
  @Column('text') toPlaceId!: string;
  @Column('text') fromGovernorateId!: string;
  @Column('text') toGovernorateId!: string;
  /** In Cairo, at the stop where the rider boards. */
  @Column('date') date!: CalendarDate;
  @MomentColumn() departAt!: Date;
  @MomentColumn() arriveAt!: Date;
  @Column('int') price!: Pounds;
  /** Hundredths of a star that the driver's average lacks, so the best come first. */
  @Column('int', { default: 500 }) ratingRank!: number;
}
