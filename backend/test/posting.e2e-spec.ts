import { DAY } from '@intercity/domain/durations';
import { ok, refused } from './support/client';
import { describeOnPostgres, type Person, useTestServer } from './support/test-server';
import { SOME_VEHICLE } from './support/trip-examples';
import { addVehicle, postTrip, tripRequest } from './support/trips';

const server = useTestServer();
let driver: Person;

beforeEach(async () => void (driver = await server.person({ verified: 'driver' })));

const post = (changes?: object) => postTrip(server, driver, changes);
const refusalOf = async (changes?: object) =>
  refused(driver.post('/trips', await tripRequest(server, driver, changes)));
const upcoming = async () =>
  (await ok(driver.get('/me/trips', { when: 'upcoming', limit: 100 }))).items;
const search = async (date: string) =>
  (await ok(driver.get('/trips', { originPlaceId: 'cairo', destPlaceId: 'alexandria', date })))
    .items;

describe('one trip', () => {
  test('it opens with every seat free, and waits for the driver to accept', async () => {
    expect(await post({ autoAccept: undefined })).toMatchObject({
      status: 'open',
      driverId: driver.id,
      departAt: '2027-03-02T10:00:00.000+02:00',
      pickupText: 'Ramses Station',
      seatsTotal: 3,
      seatsLeft: 3,
      pricePerSeat: 250,
      autoAccept: false,
      notes: '',
    });
  });

  test.each([
    { seatsTotal: 1 },
    { seatsTotal: 7 },
    { pricePerSeat: 20 },
    { pricePerSeat: 2000 },
    { departAt: '2027-03-01T09:00:00.000+02:00' },
    { notes: '🚗'.repeat(500) },
  ])('the limit %# is allowed', async (changes) =>
    expect(await post(changes)).toMatchObject(changes),
  );

  const towns = (...placeIds: string[]) => placeIds.map((placeId) => ({ placeId }));

  test.each([
    ['seatsTotal', 0, 'OUT_OF_RANGE'],
    ['seatsTotal', 8, 'OUT_OF_RANGE'],
    ['seatsTotal', 100_000, 'OUT_OF_RANGE'],
    ['pricePerSeat', 19, 'OUT_OF_RANGE'],
    ['pricePerSeat', 2001, 'OUT_OF_RANGE'],
    ['pricePerSeat', -50, 'OUT_OF_RANGE'],
    ['pricePerSeat', 1e12, 'OUT_OF_RANGE'],
    ['pricePerSeat', 99.5, 'NOT_A_WHOLE_NUMBER'],
    ['departAt', '2027-03-01T08:59', 'DEPARTURE_TOO_SOON'],
    ['departAt', '2027-02-20T10:00', 'DEPARTURE_TOO_SOON'],
    ['departAt', '2027-04-30T00:30', 'TIME_SKIPPED'],
    ['destPlaceId', 'cairo', 'SAME_CITY'],
    ['destPlaceId', 'cairo-governorate', 'NOT_A_CITY'],
    ['pickupText', ' ', 'REQUIRED'],
    ['stops', towns('tanta', 'tanta'), 'REPEATED_STOP'],
    ['stops', towns('cairo'), 'REPEATED_STOP'],
    ['stops', towns('giza', 'banha', 'tanta', 'mansoura', 'damanhour'), 'NOT_A_LIST'],
    ['legPrices', [100, 150], 'NOT_A_LIST'],
    ['womenOnly', true, 'WOMEN_ONLY_DRIVER'],
  ])('%s of %j is refused by name', async (field, value, code) => {
    expect((await refusalOf({ [field]: value })).fields).toMatchObject({ [field]: { code } });
  });

  test('only a verified driver may post', async () => {
    driver = await server.person({ verified: 'licence' });
    expect(await refusalOf()).toMatchObject({ status: 403, code: 'DRIVER_NOT_VERIFIED' });
  });

  test("the car is the driver's own, and has room", async () => {
    const { id: vehicleId } = await addVehicle(driver);
    const { id: anothers } = await addVehicle(await server.person());
    expect(await refusalOf({ vehicleId: anothers })).toMatchObject({ code: 'UNKNOWN_VEHICLE' });
    expect(await refusalOf({ vehicleId, seatsTotal: 5 })).toMatchObject({ details: { max: 4 } });
    expect(await refusalOf({ vehicleId, seatsTotal: 4, twoInBack: true })).toMatchObject({
      details: { max: 3 },
    });
    await post({ vehicleId, seatsTotal: 4 });
  });

  test('four stops get times, and leg prices that add up', async () => {
    const stops = [
      ...towns('giza', 'banha'),
      { placeId: 'tanta', meetingPoint: 'Station' },
      ...towns('damanhour'),
    ];
    const trip = await post({ stops });
    const times = trip.stops.map(({ at }) => at);
    expect(times).toEqual([...new Set(times)].sort());
    expect(trip.stops[3]).toMatchObject({ placeId: 'tanta', meetingPoint: 'Station' });
    expect(trip.legSeatsLeft).toEqual([3, 3, 3, 3, 3]);
    expect(trip.legPrices.reduce((sum, price) => sum + price)).toBe(250);
  });

  test('a women-only trip does not exist for anyone but verified women', async () => {
    driver = await server.person({ verified: 'driver', gender: 'female' });
    const path = `/trips/${(await post({ womenOnly: true })).id}`;
    const woman = await server.person({ verified: 'identity', gender: 'female' });
    expect(await ok(woman.get(path))).toMatchObject({ car: { plate: null }, timeline: [] });
    await (await server.person({ verified: 'identity' })).get(path).expect(404);
    await (await server.person({ gender: 'female' })).get(path).expect(404);
  });

  test('trips around the clock change are each listed on their own date', async () => {
    const late = await post({ departAt: '2027-04-29T23:30' });
    driver = await server.person({ verified: 'driver' });
    const early = await post({ departAt: '2027-04-30T01:00' });
    expect(await search('2027-04-29')).toMatchObject([{ id: late.id }]);
    expect(await search('2027-04-30')).toMatchObject([{ id: early.id }]);
  });

  test('a time given in another zone is answered in Cairo time', async () => {
    const trip = await post({ departAt: '2027-07-09T17:30:00-04:00' });
    expect(trip.departAt).toBe('2027-07-10T00:30:00.000+03:00');
  });

  test('the next trip may leave on arrival, and no sooner', async () => {
    const { arriveAt } = await post();
    const justBefore = new Date(Date.parse(arriveAt) - 1).toISOString();
    expect(await refusalOf({ departAt: justBefore })).toMatchObject({ code: 'TRIPS_OVERLAP' });
    await post({ departAt: arriveAt });
  });
});

describe('returns and series', () => {
  const RETURN = { returnAt: '2027-03-02T18:00', dropoffText: 'Sidi Gaber' };

  test('a return runs the stops and their prices backwards', async () => {
    await post({ ...RETURN, stops: [{ placeId: 'tanta' }], legPrices: [100, 170] });
    expect((await upcoming())[1]).toMatchObject({
      departAt: '2027-03-02T18:00:00.000+02:00',
      pickupText: 'Sidi Gaber',
      dropoffText: 'Ramses Station',
      stops: [{ placeId: 'alexandria' }, { placeId: 'tanta' }, { placeId: 'cairo' }],
      legPrices: [170, 100],
    });
    expect((await ok(driver.get('/me/meeting-points'))).points).toEqual([
      { placeId: 'alexandria', text: 'Sidi Gaber' },
      { placeId: 'cairo', text: 'Ramses Station' },
    ]);
  });

  test.each([
    [{ ...RETURN, returnAt: '2027-03-02T11:00' }, 'returnAt'],
    [{ ...RETURN, dropoffText: '' }, 'dropoffText'],
    [{ repeat: { weekdays: [2], weeks: 9 } }, 'repeat.weeks'],
    [{ repeat: { weekdays: [], weeks: 2 } }, 'repeat.weekdays'],
  ])('%j is refused at %s', async (changes, field) => {
    expect(Object.keys((await refusalOf(changes)).fields)).toEqual([field]);
  });

  test('a series keeps its clock time when the clocks change', async () => {
    await post({ departAt: '2027-04-25T07:30', repeat: { weekdays: [0, 4], weeks: 2 } });
    expect((await upcoming()).map(({ departAt }) => departAt)).toEqual([
      '2027-04-25T07:30:00.000+02:00',
      '2027-04-29T07:30:00.000+02:00',
      '2027-05-02T07:30:00.000+03:00',
      '2027-05-06T07:30:00.000+03:00',
    ]);
  });

  test('a clash or a skipped hour names its date, and nothing is created', async () => {
    await post({ departAt: '2027-03-16T19:00' });
    expect(await refusalOf({ ...RETURN, repeat: { weekdays: [2], weeks: 4 } })).toMatchObject({
      code: 'TRIPS_OVERLAP',
      details: { date: '2027-03-16', time: '18:00' },
    });
    expect(
      await refusalOf({ departAt: '2027-04-23T00:30', repeat: { weekdays: [5], weeks: 2 } }),
    ).toMatchObject({
      code: 'TIME_SKIPPED',
      details: { date: '2027-04-30' },
    });
    expect(await upcoming()).toHaveLength(1);
  });

  test('eight weeks of daily returns page in order', async () => {
    await post({ ...RETURN, repeat: { weekdays: [0, 1, 2, 3, 4, 5, 6], weeks: 8 } });
    const query = { when: 'upcoming', limit: 100 };
    const first = await ok(driver.get('/me/trips', query));
    const second = await ok(driver.get('/me/trips', { ...query, cursor: first.nextCursor }));
    const times = [...first.items, ...second.items].map(({ departAt }) => Date.parse(departAt));
    expect(times).toHaveLength(112);
    expect(times.slice(2)).toEqual(times.slice(0, -2).map((time) => time + DAY));
    expect(second.nextCursor).toBeNull();
  });
});

describe('vehicles', () => {
  test.each([
    ['سصع١٢٣٤', 'س ص ع 1234'],
    ['هـ ن و ١ ٢ ٣', 'ه ن و 123'],
    ['abc-123', 'ABC-123'],
  ])('the plate %s is kept as %s', async (plate, kept) => {
    expect(await addVehicle(driver, { plate })).toMatchObject({ plate: kept });
  });

  test.each([
    ['plate', 'no digits'],
    ['year', 1969],
    ['year', 2029],
    ['seats', 1],
  ])('a %s of %j is refused by name', async (field, value) => {
    const { fields } = await refused(driver.post('/vehicles', { ...SOME_VEHICLE, [field]: value }));
    expect(Object.keys(fields)).toEqual([field]);
  });

  test('only its owner changes one, and a posted trip keeps its car', async () => {
    const trip = await post();
    const path = `/vehicles/${trip.vehicleId}`;
    const stranger = await server.person();
    await stranger.put(path, SOME_VEHICLE).expect(404);
    await stranger.delete(path).expect(404);
    expect(await ok(driver.put(path, { ...SOME_VEHICLE, color: 'Red' }))).toMatchObject({
      color: 'Red',
    });
    await driver.delete(path).expect(204);
    expect((await ok(driver.get('/vehicles'))).items).toEqual([]);
    expect((await ok(driver.patch(`/trips/${trip.id}`, { notes: 'Hello' }))).car).toEqual(trip.car);
  });
});

test("an operator's figures change the estimated cost", async () => {
  const figures = { fuelPerLitre: 3000, litresPer100Km: 10, wearPerKm: 100 };
  await driver.put('/admin/price-guide', figures).expect(403);
  await ok((await server.operator()).put('/admin/price-guide', figures));
  expect(await ok(driver.get('/price-guide'))).toEqual(figures);
  const trip = await post({ tolls: 30 });
  expect(trip.estimatedCost).toBe(trip.stops[1].km * 4 + 30);
});

describeOnPostgres('races', () => {
  test('the same trip posted ten times at once exists once', async () => {
    const request = await tripRequest(server, driver);
    const answers = await Promise.all(
      Array.from({ length: 10 }, () => driver.post('/trips', request)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  });
});
