import type { CalendarDate } from '@intercity/domain/calendar';
import type { CarPeriod } from '@intercity/domain/car-calendar';
import { Column, Entity, Exclusion, Index, PrimaryColumn } from 'typeorm';
import { Reference } from '../database/columns';
import { Car } from './car.entity';

/** The days that a live rental, or its extension, has asked for or been given. */
@Entity('car_reservations')
@Index(['carId', 'endDate'])
@Exclusion(
  'one_renter_for_each_day',
  `USING gist ("carId" WITH =, daterange("startDate", "endDate", '[]') WITH &&) WHERE (state = 'rented')`,
)
export class CarReservation implements CarPeriod {
  /** That of the rental or extension. */
  @PrimaryColumn('uuid') id!: string;
  @Reference(() => Car) carId!: string;
  @Column('date') startDate!: CalendarDate;
  @Column('date') endDate!: CalendarDate;
  @Column('text') state!: 'requested' | 'rented';
}
