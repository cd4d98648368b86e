import { type CalendarDate, type DateRange, datesIn } from '@intercity/domain/calendar';
import {
  assertDaysBlockable,
  assertDaysFree,
  type CarPeriod,
  runsOf,
} from '@intercity/domain/car-calendar';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { BlockedDate } from './blocked-date.entity';
import { CarReservation } from './car-reservation.entity';
import { CarDatesBlocked } from './car.events';

// Along an unbroken run of days, the date less its row number stays the same.
const PERIODS = `
  SELECT "startDate", "endDate", state FROM car_reservations
  WHERE "carId" = $1 AND "endDate" >= $2 AND "startDate" <= $3
  UNION ALL
  SELECT min(date), max(date), 'blocked' FROM (
    SELECT date, date - (row_number() OVER (ORDER BY date))::int AS run
    FROM blocked_dates WHERE "carId" = $1 AND date BETWEEN $2 AND $3
  ) blocked GROUP BY run
  ORDER BY "startDate"`;

/**
 * Which of a car's days are blocked, requested or rented. Whoever changes them locks the car's row
 * first, so of a booking and a block that race, only one wins.
 */
@Injectable()
export class CarCalendar {
  constructor(
    private readonly db: Database,
    private readonly events: EventBus,
  ) {}

  periodsIn(carId: string, { startDate, endDate }: DateRange): Promise<CarPeriod[]> {
    return this.db.rows<CarPeriod>(PERIODS, [carId, startDate, endDate]);
  }

  async assertFree(carId: string, range: DateRange): Promise<void> {
    assertDaysFree(range, await this.periodsIn(carId, range));
  }

  async reserve({ id, carId, startDate, endDate, state }: CarReservation): Promise<void> {
    await this.db.write(
      `INSERT INTO car_reservations (id, "carId", "startDate", "endDate", state)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (id) DO UPDATE SET "startDate" = $3, "endDate" = $4, state = $5`,
      [id, carId, startDate, endDate, state],
    );
  }

  async free(reservationId: string): Promise<void> {
    await this.db.delete(CarReservation, { id: reservationId });
  }

  isRentedOut(carId: string): Promise<boolean> {
    const rented = `SELECT FROM car_reservations WHERE "carId" = $1 AND state = 'rented' LIMIT 1`;
    return this.db.exists(rented, [carId]);
  }

  async block(carId: string, range: DateRange): Promise<void> {
    assertDaysBlockable(range, await this.periodsIn(carId, range));
    await this.db.write(
      `INSERT INTO blocked_dates ("carId", date) SELECT $1, unnest($2::date[])
       ON CONFLICT DO NOTHING`,
      [carId, datesIn(range)],
    );
    await this.events.publish(new CarDatesBlocked(carId, range));
  }

  async unblock(carId: string, { startDate, endDate }: DateRange): Promise<void> {
    const unblock = 'DELETE FROM blocked_dates WHERE "carId" = $1 AND date BETWEEN $2 AND $3';
    await this.db.write(unblock, [carId, startDate, endDate]);
  }

  /** Leaves exactly these days blocked. */
  async blockOnly(carId: string, dates: CalendarDate[]): Promise<void> {
    await this.db.delete(BlockedDate, { carId });
    for (const run of runsOf([...new Set(dates)].sort())) await this.block(carId, run);
  }
}
