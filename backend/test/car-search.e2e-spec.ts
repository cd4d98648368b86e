import { CarCalendar } from '../src/cars/car-calendar';
import { Car } from '../src/cars/car.entity';
import type { CarMatch } from '../src/cars/cars.responses';
import { newId } from '../src/database/columns';
import { listCar, march } from './support/cars';
import { ok, refused } from './support/client';
import { type Person, useTestServer } from './support/test-server';

const server = useTestServer();

let owner: Person;
let renter: Person;

beforeEach(async () => {
  await server.db.rows('UPDATE cars SET active = false');
  owner = await server.person({ verified: 'driver' });
  renter = await server.person();
});

/** Reads every page. */
async function search(query: object, cursor?: string): Promise<CarMatch[]> {
  const { items, nextCursor } = await ok(renter.get('/cars', { ...query, cursor }));
  return nextCursor ? [...items, ...(await search(query, nextCursor))] : items;
}

const modelsFound = async (query: object) => (await search(query)).map(({ model }) => model);

it('filters by place, rate, seats, transmission and instant booking', async () => {
  await listCar(owner, { model: 'Small', dailyRate: 500, seats: 4, transmission: 'manual' });
  await listCar(owner, { model: 'Instant', dailyRate: 900, instantBooking: true });
  await listCar(owner, { model: 'Van', dailyRate: 2000, seats: 8, cityPlaceId: 'hurghada' });

  expect(await modelsFound({})).toEqual(['Small', 'Instant', 'Van']);
  expect(await modelsFound({ cityPlaceId: 'cairo' })).toEqual(['Small', 'Instant']);
  expect(await modelsFound({ cityPlaceId: 'red-sea-governorate' })).toEqual(['Van']);
  expect(await modelsFound({ minRate: 900, maxRate: 900 })).toEqual(['Instant']);
  expect(await modelsFound({ seats: 5 })).toEqual(['Instant', 'Van']);
  expect(await modelsFound({ transmission: 'manual' })).toEqual(['Small']);
  expect(await modelsFound({ instantBooking: true })).toEqual(['Instant']);
});

it('pages through ties in either order without losing or repeating a car', async () => {
  const ratings = [13 / 3, 0, 5, 13 / 3, 13 / 3];
  for (const [index, ratingAvg] of ratings.entries()) {
    const car = await listCar(owner, { model: `#${index}`, dailyRate: index < 3 ? 900 : 400 });
    await server.db.update(Car, car, { ratingAvg });
  }
  for (const cityPlaceId of ['cairo', undefined]) {
    const query = { cityPlaceId, limit: 2 };
    expect(await modelsFound(query)).toEqual(['#3', '#4', '#0', '#1', '#2']);
    expect(await modelsFound({ ...query, sort: 'rating' })).toEqual(['#2', '#4', '#3', '#0', '#1']);
  }
});

it.each([1, 2, 3, 20])("lists nearby towns after the city's own cars, %i a page", async (limit) => {
  for (const [cityPlaceId, dailyRate] of [
    ['cairo', 900],
    ['cairo', 1000],
    ['giza', 300],
    ['giza', 950],
    ['luxor', 200],
  ]) {
    await listCar(owner, { cityPlaceId, dailyRate });
  }
  expect(await search({ cityPlaceId: 'cairo', withNearby: true, limit })).toMatchObject([
    { dailyRate: 900, distanceKm: null },
    { dailyRate: 1000, distanceKm: null },
    { dailyRate: 300, distanceKm: expect.any(Number) },
    { dailyRate: 950, distanceKm: expect.any(Number) },
  ]);
  expect(await search({ cityPlaceId: 'cairo', limit })).toHaveLength(2);
});

describe('with dates', () => {
  it('shows a car only if it is free on every day, whatever has been requested', async () => {
    const { id: carId } = await listCar(owner, { blockedDates: ['2027-03-20'] });
    const calendar = server.app.get(CarCalendar);
    await calendar.reserve({ id: newId(), carId, ...march(10, 12), state: 'rented' });
    await calendar.reserve({ id: newId(), carId, ...march(13, 14), state: 'requested' });

    for (const taken of [march(9, 13), march(11, 11), march(8, 10), march(12, 14), march(19, 21)]) {
      expect(await search(taken)).toEqual([]);
    }
    expect(await search(march(13, 19))).toHaveLength(1);
  });

  it('counts three days across the autumn clock change', async () => {
    await listCar(owner, { deposit: 500 });
    const found = await search({ startDate: '2027-10-27', endDate: '2027-10-29' });
    expect(found).toMatchObject([{ amount: 300_000, deposit: 500 }]);
  });

  it('leaves out cars that need more days or more notice', async () => {
    await listCar(owner, { model: 'Early', pickupTime: '09:59' });
    await listCar(owner, { model: 'In time', pickupTime: '10:00' });
    await listCar(owner, { model: 'Long', pickupTime: '12:00', minDays: 3 });

    expect(await modelsFound(march(1, 2))).toEqual(['In time']);
    expect(await modelsFound(march(2, 4))).toEqual(['Early', 'In time', 'Long']);
  });

  it.each([
    [{ startDate: '2027-03-10' }, 'REQUIRED'],
    [{ startDate: '2027-03-10', endDate: '2027-03-09' }, 'END_BEFORE_START'],
    [{ startDate: '2027-02-28', endDate: '2027-03-02' }, 'BEYOND_CAR_CALENDAR'],
    [{ startDate: '2027-03-02', endDate: '2027-05-31' }, 'RENTAL_TOO_LONG'],
  ])('refuses %j', async (dates, code) => {
    expect((await refused(renter.get('/cars', dates))).code).toBe(code);
  });

  it('offers similar cars that are free, nearby and not much dearer', async () => {
    const car = await listCar(owner);
    await listCar(owner, { model: 'Similar', dailyRate: 1400, cityPlaceId: 'giza' });
    await listCar(owner, { dailyRate: 1600 });
    await listCar(owner, { seats: 2 });
    await listCar(owner, { blockedDates: ['2027-03-11'] });

    const { items } = await ok(renter.get(`/cars/${car.id}/similar`, march(10, 12)));
    expect(items).toMatchObject([{ model: 'Similar', amount: 420_000 }]);
  });
});
