import type { CalendarDate } from '@intercity/domain/calendar';
import { Entity, PrimaryColumn } from 'typeorm';
import { Reference } from '../database/columns';
import { Car } from './car.entity';

@Entity('blocked_dates')
export class BlockedDate {
  @Reference(() => Car, { primary: true }) carId!: string;
  @PrimaryColumn('date') date!: CalendarDate;
}
