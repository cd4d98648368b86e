import { DAY } from '@intercity/domain/durations';
import { MAX_RIDE_ALERTS } from '@intercity/domain/trip-search';
import { suspend } from './support/accounts';
import { ok, refused } from './support/client';
import { describeOnPostgres, type Person, useTestServer } from './support/test-server';
import { driverWithTrip, postTrip, tripRequest } from './support/trips';

const server = useTestServer();
const ROUTE = { originPlaceId: 'cairo', destPlaceId: 'alexandria' };

let rider: Person;
let date: string;

// Each test has a day to itself.
beforeEach(async () => {
  await server.pass(3 * DAY);
  date = server.clock.date(2);
  rider = await server.person({ pounds: 2000 });
});

const ask = (person: Person, changes: object = {}) =>
  person.post('/ride-alerts', { ...ROUTE, date, ...changes });
const post = (changes: object = {}) =>
  driverWithTrip(server, { departAt: `${date}T10:00`, ...changes });
const alertsOf = async (person: Person) => (await ok(person.get('/ride-alerts'))).items;
const timesTold = async (person: Person) =>
  (await person.notices()).filter((type) => type === 'ride_alert_matched').length;

test('an alert tells its owner once, about the part that they asked for', async () => {
  await ok(ask(rider, { originPlaceId: 'tanta', seats: 2 }));
  await ok(ask(rider, { originPlaceId: 'gharbia-governorate' }));
  const { trip } = await post({ stops: [{ placeId: 'tanta' }] });
  await post({ originPlaceId: 'tanta' });

  const details = {
    fromPlaceId: 'tanta',
    toPlaceId: 'alexandria',
    seats: 2,
    departAt: trip.stops[1].at,
  };
  expect((await ok(rider.get('/notifications'))).items).toMatchObject([
    { type: 'ride_alert_matched', payload: { subject: { kind: 'trip', id: trip.id }, details } },
  ]);
  expect(await alertsOf(rider)).toEqual([]);
});

test('it stays silent about a trip that its owner could not book', async () => {
  await ok(ask(rider, { seats: 2 }));
  await post({ seatsTotal: 1 });
  await post({ verifiedOnly: true });
  await post({ originPlaceId: 'alexandria', destPlaceId: 'cairo' });
  await post({ departAt: `${server.clock.date(1)}T10:00` });
  expect(await timesTold(rider)).toBe(0);

  const man = await server.person({ verified: 'identity' });
  const woman = await server.person({ verified: 'identity', gender: 'female' });
  const driver = await server.person({ verified: 'driver', gender: 'female' });
  for (const person of [man, woman, driver]) await ok(ask(person));
  await postTrip(server, driver, { departAt: `${date}T10:00`, womenOnly: true });
  expect(await Promise.all([rider, man, woman, driver].map(timesTold))).toEqual([0, 0, 1, 0]);
});

test('a freed seat tells those waiting, but not the person who gave it up', async () => {
  const { trip } = await post({ autoAccept: true });
  const booking = await ok(rider.post('/bookings', { tripId: trip.id, seats: 3 }));
  const waiting = await server.person();
  for (const person of [waiting, rider]) await ok(ask(person));

  await ok(rider.post(`/bookings/${booking.id}/cancel`));
  expect(await Promise.all([waiting, rider].map(timesTold))).toEqual([1, 0]);
});

test('an accepted booking ends its passenger’s alert for that route and day', async () => {
  const { driver, trip } = await post();
  await ok(ask(rider));
  const otherDay = await ok(ask(rider, { date: server.clock.date(1) }));
  const booking = await ok(rider.post('/bookings', { tripId: trip.id, seats: 1 }));
  expect(await alertsOf(rider)).toHaveLength(2);

  await ok(driver.post(`/bookings/${booking.id}/accept`));
  expect(await alertsOf(rider)).toMatchObject([{ id: otherDay.id }]);
});

test('a trip that is edited to fit sets off the alert', async () => {
  const { driver, trip } = await post();
  await ok(ask(rider, { seats: 4 }));
  await ok(driver.patch(`/trips/${trip.id}`, { seatsTotal: 4 }));
  expect(await timesTold(rider)).toBe(1);
});

test('alerts are listed soonest first, changed by asking again, and removed only by their owner', async () => {
  const later = await ok(ask(rider));
  const sooner = await ok(ask(rider, { date: server.clock.date() }));
  await ok(ask(rider, { seats: 3 }));
  await ok((await server.person()).delete(`/ride-alerts/${later.id}`));
  expect(await alertsOf(rider)).toEqual([sooner, { ...later, seats: 3 }]);

  await ok(rider.delete(`/ride-alerts/${later.id}`));
  await post();
  expect(await timesTold(rider)).toBe(0);
  server.clock.advance(DAY);
  expect(await alertsOf(rider)).toEqual([]);
});

test('drivers see how many are waiting, and never who', async () => {
  const driver = await server.person({ verified: 'driver' });
  await ok(ask(driver));
  await ok(ask(rider, { seats: 2 }));
  await ok(ask(await server.person()));
  await ok(ask(await server.person(), { originPlaceId: 'cairo-governorate' }));

  const first = await ok(driver.get('/route-demand', { limit: 1 }));
  expect(first.items).toEqual([{ id: expect.any(String), ...ROUTE, date, people: 2, seats: 3 }]);
  expect(await ok(driver.get('/route-demand', { cursor: first.nextCursor }))).toMatchObject({
    items: [{ originPlaceId: 'cairo-governorate', people: 1 }],
    nextCursor: null,
  });
  expect(await ok(driver.get('/route-demand/count', { ...ROUTE, date }))).toEqual({ people: 3 });
});

test('a past day, one city twice and too many alerts are refused', async () => {
  expect(await refused(ask(rider, { date: server.clock.date(-1) }))).toMatchObject({
    code: 'ALERT_DATE_PASSED',
  });
  expect(await refused(ask(rider, { destPlaceId: 'cairo' }))).toMatchObject({ code: 'SAME_CITY' });

  for (let day = 0; day < MAX_RIDE_ALERTS; day++) {
    await ok(ask(rider, { destPlaceId: 'siwa', date: server.clock.date(day) }));
  }
  expect(await refused(ask(rider))).toMatchObject({ code: 'TOO_MANY_ALERTS' });
  await suspend(server, rider);
  expect(await alertsOf(rider)).toEqual([]);
});

describeOnPostgres('at the same moment', () => {
  test('six matching trips give one notice', async () => {
    await ok(ask(rider));
    const posts = [];
    for (let count = 0; count < 6; count++) {
      const driver = await server.person({ verified: 'driver' });
      posts.push({
        driver,
        trip: await tripRequest(server, driver, { departAt: `${date}T10:00` }),
      });
    }
    await Promise.all(posts.map(({ driver, trip }) => ok(driver.post('/trips', trip))));
    expect(await timesTold(rider)).toBe(1);
  });
});
