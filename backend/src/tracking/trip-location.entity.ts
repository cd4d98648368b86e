import type { Point } from '@intercity/domain/distance';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { MomentColumn } from '../database/columns';

@Entity('trip_locations')
export class TripLocation implements Point {
  @PrimaryColumn('uuid') tripId!: string;
  /** Counts reporting intervals. Each keeps one position, however many a phone sends. */
  @PrimaryColumn('int') tick!: number;
  @Column('float') lat!: number;
  @Column('float') lon!: number;
  @MomentColumn() recordedAt!: Date;
}
