import { cairoDate } from '@intercity/domain/cairo-time';
import { calendarWindow } from '@intercity/domain/car-calendar';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { newestFirst, type Page, pageOf, type PageQuery } from '../paging/paging';
import { profileSql, type PublicProfile } from '../users/public-profile';
import { CarCalendar } from './car-calendar';
import type { Car } from './car.entity';
import { CAR_SUMMARY_SQL, type CarDetails, type OwnCar, toCarDetails } from './cars.responses';

const WITH_OWNER = `SELECT *, ${profileSql('"ownerId"')} AS owner FROM cars WHERE id = $1`;

const OWN_CARS = `
  SELECT ${CAR_SUMMARY_SQL},
    (SELECT count(*) FROM car_reservations WHERE "carId" = cars.id AND state = 'requested')
      AS "requestCount",
    (SELECT to_json(next) FROM (
       SELECT "startDate", "endDate", state FROM car_reservations
       WHERE "carId" = cars.id AND state = 'rented' AND "endDate" >= $2 ORDER BY "endDate" LIMIT 1
     ) next) AS "nextRental"
  FROM cars WHERE "ownerId" = $1 AND "removedAt" IS NULL AND id < $3 ORDER BY id DESC LIMIT $4`;

@Injectable()
export class CarQueries {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly calendar: CarCalendar,
  ) {}

  async detailsFor(viewerId: string, carId: string): Promise<CarDetails> {
    const car = await this.db.one<Car & { owner: PublicProfile }>(WITH_OWNER, [carId]);
    const periods = await this.calendar.periodsIn(carId, calendarWindow(this.clock.now()));
    return toCarDetails(car, periods, viewerId);
  }

  async ownedBy(ownerId: string, query: PageQuery): Promise<Page<OwnCar>> {
    const today = cairoDate(this.clock.now());
    const cars = await this.db.rows<OwnCar>(OWN_CARS, [ownerId, today, ...newestFirst(query)]);
    return pageOf(cars, query, (car) => car);
  }
}
