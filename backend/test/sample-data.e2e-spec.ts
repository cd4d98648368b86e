import { cairoDate } from '@intercity/domain/cairo-time';
import { DAY, later } from '@intercity/domain/durations';
import { SampleClock } from '../src/sample-data/sample-clock';
import { SAMPLE_SIGN_INS, SampleData } from '../src/sample-data/sample-data';
import { SAMPLE_GARAGES } from '../src/sample-data/sample-fleet';
import { signIn } from './support/accounts';
import { ok } from './support/client';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const clock = new SampleClock();
const [PASSENGER, DRIVER, APPLICANT] = SAMPLE_SIGN_INS.match(/01\d{9}/g)!;

const replenish = () => server.app.get(SampleData).replenish(clock);
const census = () =>
  server.db
    .one(`SELECT (SELECT count(*) FROM trips) AS trips, (SELECT count(*) FROM users) AS users,
    (SELECT count(*) FROM ledger_entries) AS entries, (SELECT count(*) FROM files) AS files`);

async function bookedTrip() {
  const { items } = await ok(
    (await signIn(server, PASSENGER)).get('/me/bookings', { when: 'upcoming' }),
  );
  expect(items).toMatchObject([{ status: 'accepted' }]);
  return items[0].trip;
}

async function tripsInTwoWeeks() {
  const date = cairoDate(later(clock.now(), 14 * DAY));
  const query = { originPlaceId: 'cairo', destPlaceId: 'alexandria', date };
  return (await ok((await server.person()).get('/trips', query))).items;
}

beforeAll(() => {
  server.clock.now = () => clock.now();
  return replenish();
});
afterAll(() => jest.restoreAllMocks());

test('samples fill two weeks with rated drivers, and leave someone to review', async () => {
  const driver = { isSample: true, driverVerified: true, ratingAvg: expect.closeTo(4.5, -0.1) };
  expect(await tripsInTwoWeeks()).toMatchObject([{ driver }, { driver }, { driver }]);
  expect(await ok((await signIn(server, APPLICANT)).get('/me'))).toMatchObject({
    verification: 'pending',
  });
  expect((await ok((await signIn(server, PASSENGER)).get('/wallet'))).balance).toBeGreaterThan(
    100_000,
  );
});

test('sample cars stand in several cities, with pictures and earned ratings', async () => {
  const { items } = await ok((await server.person()).get('/cars', { sort: 'rating' }));
  expect(items).toHaveLength(SAMPLE_GARAGES.flatMap(({ cars }) => cars).length);
  const cities = new Set(items.map((car: { cityPlaceId: string }) => car.cityPlaceId));
  expect(cities.size).toBeGreaterThanOrEqual(5);
  expect(items[0]).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  expect((await server.anonymous.get(items[0].photoUrls[0])).type).toBe('image/jpeg');
});

test('a second start adds nothing', async () => {
  const before = await census();
  await replenish();
  expect(await census()).toEqual(before);
});

test('start after start, days apart, there is a booked trip that can be driven at once', async () => {
  const firstStart = Date.now();
  for (const days of [2, 4, 6, 8]) {
    jest.spyOn(Date, 'now').mockReturnValue(firstStart + days * DAY);
    await replenish();
    await server.pass();
  }
  expect(await tripsInTwoWeeks()).toHaveLength(3);
  await ok((await signIn(server, DRIVER)).post(`/trips/${(await bookedTrip()).id}/start`));
});
