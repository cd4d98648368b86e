import { HOUR } from '@intercity/domain/durations';
import { EventBus } from '../src/events/event-bus';
import { PersonRated } from '../src/users/person-rated';
import { suspend } from './support/accounts';
import { type Client, ok, refused } from './support/client';
import { useTestServer } from './support/test-server';
import { driverWithTrip, postTrip } from './support/trips';

const server = useTestServer();
const ROUTE = { originPlaceId: 'cairo', destPlaceId: 'alexandria' };
const via = (...placeIds: string[]) => ({ stops: placeIds.map((placeId) => ({ placeId })) });

let rider: Client;
let date: string;
let daysAhead = 0;

// Each test has a day to itself.
beforeEach(async () => {
  date = server.clock.date(++daysAhead);
  rider = await server.person({ pounds: 5000 });
});

const post = async (changes: object = {}, time = '10:00') =>
  (await driverWithTrip(server, { departAt: `${date}T${time}`, ...changes })).trip;
const page = (query: object = {}, asker = rider) =>
  ok(asker.get('/trips', { ...ROUTE, date, ...query }));
const search = async (query?: object, asker?: Client) => (await page(query, asker)).items;
const idsOf = (trips: { id: string }[]) => trips.map(({ id }) => id);
const found = async (query?: object, asker?: Client) => idsOf(await search(query, asker));

test('a part that has left is no longer offered, while a later one still is', async () => {
  const trip = await post(via('tanta'));
  server.clock.advance(26.5 * HOUR);
  expect(await found()).toEqual([]);
  expect(await found({ originPlaceId: 'tanta' })).toEqual([trip.id]);
});

test('check 3: a posted trip is listed with its seats, price and only the public profile', async () => {
  const { driver, trip } = await driverWithTrip(server, { departAt: `${date}T10:00` });
  const items = await search({ seats: 1 });
  expect(items).toMatchObject([
    {
      id: trip.id,
      ...ROUTE,
      seatsLeft: 3,
      pricePerSeat: 250,
      departAt: trip.departAt,
      status: 'open',
    },
  ]);
  expect(items[0].driver).toEqual(trip.driver);
  for (const hidden of [driver.phone, trip.car.plate, 'sortValue']) {
    expect(JSON.stringify(items)).not.toContain(hidden);
  }
  expect(await found({ seats: 4 })).toEqual([]);
});

test('check 6: a full trip leaves search, and returns when a booking is cancelled', async () => {
  const trip = await post({ autoAccept: true });
  const booking = await ok(rider.post('/bookings', { tripId: trip.id, seats: 3 }));
  expect(await found()).toEqual([]);
  await ok(rider.post(`/bookings/${booking.id}/cancel`));
  expect(await found()).toEqual([trip.id]);
});

test('each forward pair of stops has its own time, price and seats, and none runs in reverse', async () => {
  const trip = await post({ ...via('tanta'), legPrices: [110, 150], autoAccept: true });
  await ok(rider.post('/bookings', { tripId: trip.id, seats: 2, toPlaceId: 'tanta' }));

  expect(await search()).toMatchObject([{ pricePerSeat: 250, seatsLeft: 1 }]);
  expect(await search({ destPlaceId: 'tanta' })).toMatchObject([
    { pricePerSeat: 110, seatsLeft: 1, arriveAt: trip.stops[1].at, toPlaceId: 'tanta' },
  ]);
  expect(await search({ originPlaceId: 'tanta', seats: 3 })).toMatchObject([
    { id: trip.id, pricePerSeat: 150, seatsLeft: 3, departAt: trip.stops[1].at },
  ]);
  expect(await found({ originPlaceId: 'tanta', destPlaceId: 'cairo' })).toEqual([]);
  expect(await found({ originPlaceId: 'alexandria', destPlaceId: 'cairo' })).toEqual([]);
  expect(await found({ originPlaceId: 'alexandria', destPlaceId: 'tanta' })).toEqual([]);
});

test('the date is the one in Cairo at the boarding stop, also when the clocks change', async () => {
  const before = await post({ ...via('tanta'), departAt: '2027-04-29T23:30' });
  const after = await post({ departAt: '2027-04-30T01:00' });
  for (const sort of ['time', 'price']) {
    expect(await found({ sort, date: '2027-04-29' })).toEqual([before.id]);
    expect(await found({ sort, date: '2027-04-30' })).toEqual([after.id]);
    expect(await found({ sort, date: '2027-04-30', originPlaceId: 'tanta' })).toEqual([before.id]);
  }
});

test('a governorate finds its towns, and lists a trip that calls at two of them once', async () => {
  const both = await post({ originPlaceId: 'new-cairo', ...via('cairo') });
  const badr = await post({ originPlaceId: 'badr', destPlaceId: 'borg-el-arab' }, '12:00');
  await post({ originPlaceId: 'giza' });

  const originPlaceId = 'cairo-governorate';
  expect(await search({ originPlaceId })).toMatchObject([{ id: both.id, fromPlaceId: 'cairo' }]);
  expect(await found({ originPlaceId, destPlaceId: 'alexandria-governorate' })).toEqual([
    both.id,
    badr.id,
  ]);
  expect(await found({ originPlaceId: 'badr', destPlaceId: 'alexandria-governorate' })).toEqual([
    badr.id,
  ]);
  expect(await found({ originPlaceId, destPlaceId: originPlaceId })).toEqual([both.id]);
});

test('a sold-out leg does not hide the other town of a governorate', async () => {
  const trip = await post({ ...via('new-cairo'), destPlaceId: 'suez', autoAccept: true });
  await ok(rider.post('/bookings', { tripId: trip.id, seats: 3, toPlaceId: 'new-cairo' }));
  expect(await search({ originPlaceId: 'cairo-governorate', destPlaceId: 'suez' })).toMatchObject([
    { fromPlaceId: 'new-cairo', seatsLeft: 3 },
  ]);
});

test('nearby towns come apart, with the distance, and never repeat an exact match', async () => {
  const exact = await post(via('giza'));
  const fromGiza = await post({ originPlaceId: 'giza' });
  await post({ originPlaceId: 'banha' });

  expect(await found()).toEqual([exact.id]);
  expect(await search({ nearby: true })).toMatchObject([
    { id: fromGiza.id, fromPlaceId: 'giza', fromDistanceKm: 7, toDistanceKm: 0 },
  ]);
  expect(await found({ originPlaceId: 'giza', destPlaceId: 'cairo', nearby: true })).toEqual([]);
  expect(
    await found({ originPlaceId: 'siwa', destPlaceId: 'cairo-governorate', nearby: true }),
  ).toEqual([]);
});

test('each sort pages through ties without skipping or repeating a trip', async () => {
  const trips = [];
  for (const [time, pricePerSeat, ratingAvg] of [
    ['08:00', 300, 4.5],
    ['09:00', 200, 0],
    ['09:00', 200, 14 / 3],
    ['11:00', 150, 4.5],
    ['12:00', 200, 5],
  ] as const) {
    const trip = await post({ pricePerSeat }, time);
    await server.db.rows('UPDATE users SET "ratingAvg" = $2 WHERE id = $1', [
      trip.driverId,
      ratingAvg,
    ]);
    await server.app.get(EventBus).publish(new PersonRated(trip.driverId));
    trips.push(trip.id);
  }

  const orders = { time: [0, 1, 2, 3, 4], price: [3, 1, 2, 4, 0], rating: [4, 2, 0, 3, 1] };
  for (const [sort, order] of Object.entries(orders)) {
    const seen: number[] = [];
    for (let cursor = ''; cursor !== null;) {
      const { items, nextCursor } = await page({ sort, limit: 2, cursor });
      for (const { id } of items) seen.push(trips.indexOf(id));
      cursor = nextCursor;
    }
    expect({ sort, seen }).toEqual({ sort, seen: order });
  }
});

test('filters narrow by time of day, price and rules', async () => {
  const night = await post({ smoking: true, pets: true, pricePerSeat: 100 }, '05:59');
  const morning = await post({ autoAccept: true, luggage: 'large', twoInBack: true }, '06:00');
  const evening = await post({ autoAccept: true, airConditioning: true, sharedCost: 800 }, '18:00');

  for (const [query, trips] of [
    [{ timeOfDay: 'night' }, [night]],
    [{ timeOfDay: 'morning', sort: 'price' }, [morning]],
    [{ timeOfDay: 'afternoon' }, []],
    [{ maxPrice: '١٠٠' }, [night]],
    [{ wishes: 'pets' }, [night]],
    [{ wishes: 'noSmoking,autoAccept' }, [morning, evening]],
    [{ wishes: 'largeLuggage,twoInBack' }, [morning]],
    [{ wishes: 'sharedCost,airConditioning' }, [evening]],
  ]) {
    expect({ query, ids: await found(query) }).toEqual({ query, ids: idsOf(trips) });
  }
});

test('only a verified woman finds or counts a women-only trip', async () => {
  const driver = await server.person({ verified: 'driver', gender: 'female' });
  const trip = await postTrip(server, driver, { departAt: `${date}T10:00`, womenOnly: true });
  const woman = await server.person({ verified: 'identity', gender: 'female' });
  expect(await found({ wishes: 'womenOnly' }, woman)).toEqual([trip.id]);

  for (const other of [rider, await server.person({ verified: 'identity' })]) {
    expect(await found({}, other)).toEqual([]);
    expect(await found({ wishes: 'womenOnly' }, other)).toEqual([]);
    expect((await ok(other.get('/trip-days', { ...ROUTE, date }))).items[0].trips).toBe(0);
  }
});

test('a cancelled trip, and the trip of a suspended driver, leave search', async () => {
  const { driver, trip } = await driverWithTrip(server, { departAt: `${date}T10:00` });
  const { driverId } = await post();
  await ok(driver.post(`/trips/${trip.id}/cancel`));
  await suspend(server, { id: driverId });
  expect(await found()).toEqual([]);
});

test('a week of days gives the number of trips and the lowest price that can be booked', async () => {
  const route = { originPlaceId: 'luxor', destPlaceId: 'aswan' };
  for (let extra = 11; extra > 0; extra--) await post({ ...route, pricePerSeat: 200 + extra });
  await post({ ...route, pricePerSeat: 50, seatsTotal: 1 });
  const inTwoDays = server.clock.date(daysAhead + 2);
  await post({ ...route, departAt: `${inTwoDays}T10:00` });

  const { items } = await ok(rider.get('/trip-days', { ...route, date, seats: 2 }));
  expect(items).toHaveLength(7);
  expect(items.slice(0, 3)).toMatchObject([
    { date, trips: 10, lowestPrice: 201 },
    { trips: 0, lowestPrice: null },
    { date: inTwoDays, trips: 1, lowestPrice: 250 },
  ]);
  expect((await ok(rider.get('/popular-routes'))).items).toContainEqual(route);
});

test.each([
  ['destPlaceId', 'cairo', 'SAME_CITY'],
  ['destPlaceId', 'atlantis', 'UNKNOWN_PLACE'],
  ['date', '2027-02-30', 'INVALID_DATE'],
  ['seats', 100_000, 'OUT_OF_RANGE'],
  ['wishes', 'pets,wings', 'NOT_A_CHOICE'],
  ['cursor', 'next', 'INVALID_CURSOR'],
])('%s=%s is refused as %s', async (field, value, code) => {
  const { fields } = await refused(rider.get('/trips', { ...ROUTE, date, [field]: value }));
  expect(fields[field].code).toBe(code);
});

test('places come best match first, and page to the end', async () => {
  const { items } = await ok(server.anonymous.get('/places', { q: 'الاسكندريه' }));
  expect(items[0]).toMatchObject({
    id: 'alexandria',
    nameEn: 'Alexandria',
    governorate: 'Alexandria',
  });

  const ids = new Set<string>();
  for (let cursor = ''; cursor !== null;) {
    const places = await ok(rider.get('/places', { limit: 100, cursor }));
    for (const { id } of places.items) ids.add(id);
    cursor = places.nextCursor;
  }
  expect(ids.size).toBe(269);
});
