import { HOUR, MINUTE } from '@intercity/domain/durations';
import { acceptedBooking } from './support/bookings';
import { ok, refused } from './support/client';
import { useTestServer } from './support/test-server';
import { rideUnderWay } from './support/tracking';
import { NEAR_DAMANHOUR, SOME_VEHICLE } from './support/trip-examples';

const server = useTestServer({ PUBLIC_URL: 'https://intercity.example' });

async function sharedRide(tripChanges?: object) {
  const ride = await rideUnderWay(server, tripChanges);
  const link = await ok(ride.rider.post(`${ride.path}/share-links`));
  const visit = (lang = 'en') => server.anonymous.get(`/s/${link.token}`, { lang });
  return { ...ride, link, visit };
}

test("the page shows the car, its arrival and the driver's first name, and nothing private", async () => {
  const { driver, rider, trip, path, link, visit } = await sharedRide();
  await ok(driver.patch('/me', { name: '<b>Karim Shawky' }));
  server.clock.advance(2 * HOUR);
  await ok(driver.put(`${path}/position`, NEAR_DAMANHOUR));
  server.clock.advance(5 * MINUTE);

  const { text } = await visit().expect(200).expect('Cache-Control', 'no-store');

  expect(link.url).toBe(`https://intercity.example/s/${link.token}`);
  expect(text).toMatch(/Estimated arrival in Alexandria[^]*12:\d\d\spm/);
  for (const shown of [
    '&lt;b&gt;Karim',
    'Hyundai Elantra',
    '31.03000, 30.47000',
    '5 minutes ago',
  ]) {
    expect(text).toContain(shown);
  }
  for (const hidden of ['Shawky', SOME_VEHICLE.plate, driver.phone, rider.phone, trip.id, '//']) {
    expect(text).not.toContain(hidden);
  }
});

test('a position far abroad is said to be so, and gives no town or arrival of its own', async () => {
  const { driver, path, visit } = await sharedRide();
  await ok(driver.put(`${path}/position`, { lat: 51.5, lon: -0.12 }));

  const { text } = await visit().expect(200, /outside Egypt[^]*12:42\spm[^]*51.50000, -0.12000/);

  expect(text).not.toContain('Nearest town');
});

test("it follows the browser's language, and is Arabic otherwise", async () => {
  const { rider, trip } = await acceptedBooking(server);
  const { token } = await ok(rider.post(`/trips/${trip.id}/share-links`));
  const visit = (language: string) =>
    server.anonymous.get(`/s/${token}`).set('Accept-Language', language);

  await visit('en-US,en;q=0.9').expect(/<html lang="en" dir="ltr">[^]*has not started/);
  await visit('fr').expect(/<html lang="ar" dir="rtl">[^]*القاهرة ← الإسكندرية/);
});

test('a route across the whole country stays under 100 kB, even before compression', async () => {
  const { visit } = await sharedRide({ originPlaceId: 'alexandria', destPlaceId: 'aswan' });

  const { text } = await visit('ar').expect('Content-Encoding', /gzip|br/);

  expect(Buffer.byteLength(text)).toBeLessThan(100_000);
});

test('only its maker can revoke a link, and sharing again makes a new one', async () => {
  const { driver, rider, path, link, visit } = await sharedRide();
  expect(await ok(rider.post(`${path}/share-links`))).toEqual(link);
  expect((await ok(rider.get(`${path}/live`))).shareLink).toEqual(link);
  expect((await ok(driver.get(`${path}/live`))).shareLink).toBeNull();

  await refused(driver.delete(`/share-links/${link.id}`));
  await visit().expect(200);
  await ok(rider.delete(`/share-links/${link.id}`));

  expect((await ok(rider.post(`${path}/share-links`))).token).not.toBe(link.token);
  await visit().expect(410, /This link has expired/);
});

test.each(['complete', 'cancel'])('a link ends two hours after %s', async (action) => {
  const { driver, rider, path, visit } = await sharedRide();
  await ok(driver.post(`${path}/${action}`));

  server.clock.advance(2 * HOUR - MINUTE);
  await visit().expect(200);
  server.clock.advance(MINUTE);

  expect((await visit().expect(410)).text).not.toContain('Cairo');
  expect((await refused(rider.post(`${path}/share-links`))).code).toBe('NOTHING_TO_SHARE');
});

test.each(['nothing-like-it', '%00'])('the unknown link %s says so', async (token) => {
  await server.anonymous.get(`/s/${token}`, { lang: 'en' }).expect(404, /could not find/);
});
