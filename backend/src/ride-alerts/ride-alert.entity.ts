import type { CalendarDate } from '@intercity/domain/calendar';
import { Column, Entity, Index } from 'typeorm';
import { MomentColumn, Reference, StoredRecord } from '../database/columns';
import { PlaceColumn } from '../places/place.entity';
import { User } from '../users/user.entity';

/** Someone waiting for seats. The row goes once they have been told of some. */
@Entity('ride_alerts')
@Index(['date', 'originPlaceId', 'destPlaceId', 'userId'], { unique: true })
@Index(['userId'])
@Index(['expiresAt'])
export class RideAlert extends StoredRecord {
  @Reference(() => User) userId!: string;
  @PlaceColumn() originPlaceId!: string;
  @PlaceColumn() destPlaceId!: string;
  @Column('date') date!: CalendarDate;
  @Column('int') seats!: number;
  /** The end of its day. */
  @MomentColumn() expiresAt!: Date;
}
