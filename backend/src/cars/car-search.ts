import type { DateRange } from '@intercity/domain/calendar';
import { likenessOf } from '@intercity/domain/cars';
import { citiesNear, cityIdsIn } from '@intercity/domain/place-areas';
import { Refusal } from '@intercity/domain/refusal';
import { assertRentalDates, quoteRental } from '@intercity/domain/rental-terms';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { type Page, pageOf } from '../paging/paging';
import { carSearchStatement, ORDERS } from './car-search.sql';
import { Car } from './car.entity';
import { CarQuery } from './cars.requests';
import type { CarMatch, CarSummary } from './cars.responses';

const SIMILAR_CARS = 3;

function datesOf({ startDate, endDate }: CarQuery): DateRange | undefined {
  if (startDate && endDate) return { startDate, endDate };
  if (startDate || endDate) throw new Refusal('REQUIRED').at(startDate ? 'endDate' : 'startDate');
  return undefined;
}

@Injectable()
export class CarSearch {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async find(query: CarQuery): Promise<Page<CarMatch>> {
    const dates = datesOf(query);
    if (dates) assertRentalDates(dates, this.clock.now());
    const nearby = query.cityPlaceId && query.withNearby ? citiesNear(query.cityPlaceId) : [];
    const distances = new Map(nearby.map(({ placeId, distanceKm }) => [placeId, distanceKm]));

    const toMatch = (car: CarSummary): CarMatch => ({
      ...car,
      amount: dates ? quoteRental(car, dates).amount : null,
      distanceKm: distances.get(car.cityPlaceId) ?? null,
    });
    const cars = await this.inPlaceThenNearby(query, [...distances.keys()]);
    return pageOf(cars, query, toMatch, ORDERS[query.sort].rankOf);
  }

  /** Other people's free cars that could stand in for this one. */
  async similarTo(carId: string, dates: DateRange, renterId: string): Promise<Page<CarMatch>> {
    const car = await this.db.get(Car, carId);
    const { items } = await this.find({
      ...new CarQuery(),
      ...likenessOf(car),
      ...dates,
      cityPlaceId: car.cityPlaceId,
      withNearby: true,
      sort: 'rating',
    });
    const others = items.filter(({ id, ownerId }) => id !== carId && ownerId !== renterId);
    return { items: others.slice(0, SIMILAR_CARS), nextCursor: null };
  }

  private async inPlaceThenNearby(query: CarQuery, nearbyIds: string[]): Promise<CarSummary[]> {
    const { cityPlaceId, cursor, limit } = query;
    const lastSeen = cursor && nearbyIds.length > 0 && (await this.db.get(Car, cursor.id));
    if (lastSeen && nearbyIds.includes(lastSeen.cityPlaceId)) {
      return this.inCities(nearbyIds, query);
    }

    const own = await this.inCities(cityPlaceId ? cityIdsIn(cityPlaceId) : undefined, query);
    if (own.length > limit || nearbyIds.length === 0) return own;
    return [...own, ...(await this.inCities(nearbyIds, { ...query, cursor: undefined }))];
  }

  /** Without cities, anywhere. */
  private inCities(cityIds: string[] | undefined, query: CarQuery): Promise<CarSummary[]> {
    return this.db.rows<CarSummary>(...carSearchStatement(query, cityIds, this.clock.now()));
  }
}
