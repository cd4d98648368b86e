import { HOUR } from '@intercity/domain/durations';
import { NEAR_BANHA, SOME_VEHICLE } from '../../backend/test/support/trip-examples';
import type { Phone } from '../support/phone';
import { choosePlace } from '../support/places';
import { expect, formatDate, formatPlace, t, test } from '../support/test';
import { postTrip } from '../support/trips';

/** Every call is slow, and every command takes effect but loses its first reply. */
async function weakenSignal({ page }: Phone) {
  const triedKeys = new Set<string>();
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    async (route) => {
      await new Promise((resolve) => setTimeout(resolve, 300));
      const key = route.request().headers()['idempotency-key'];
      if (!key || triedKeys.has(key)) return route.continue();
      triedKeys.add(key);
      await route.fetch();
      await route.abort();
    },
  );
}

test('a trip is posted, booked, driven and rated once, though each first reply is lost', async ({
  open,
  pass,
  person,
  server,
}) => {
  const karim = await person({ verified: 'driver', name: 'كريم عادل' });
  const mona = await person({ name: 'منى حسن' });
  const driver = await open(karim, '', {
    geolocation: { latitude: NEAR_BANHA.lat, longitude: NEAR_BANHA.lon },
    permissions: ['geolocation'],
  });
  const rider = await open(mona);
  await Promise.all([driver, rider].map(weakenSignal));

  await test.step('posting', async () => {
    await driver.tap(t('search.home.postTrip'));
    await choosePlace(driver, t('trips.post.from'), 'cairo');
    await choosePlace(driver, t('trips.post.to'), 'alexandria');
    await driver.fill(t('trips.post.pickup'), 'محطة رمسيس');
    await driver.tap(t('common.continue'));
    await driver.tap(t('search.tomorrow'));
    await driver.fill(t('trips.post.time'), '10:00');
    await driver.tap(t('common.continue'));
    await driver.tap(t('trips.vehicles.add'));
    for (const name of ['make', 'model', 'year', 'color', 'plate'] as const)
      await driver.fill(t(`trips.vehicles.${name}`), String(SOME_VEHICLE[name]));
    await driver.tap(t('common.save'));
    await driver.tap(t('common.retry'));
    for (const step of ['car', 'price', 'rules']) {
      await driver.sees(t(`trips.post.steps.${step}`));
      await driver.tap(t('common.continue'));
    }
    await driver.tap(t('trips.post.publish'));
    await driver.tap(t('common.retry'));
    await driver.sees(t('trips.status.open'));
  });

  await test.step('booking, with a top-up on the way', async () => {
    await choosePlace(rider, t('search.form.originPlaceId.label'), 'cairo');
    await choosePlace(rider, t('search.form.destPlaceId.label'), 'alexandria');
    await rider.tap(t('search.form.submit'));
    await rider.tap(formatDate(server.date(1)));
    await rider.tap(karim.name);
    await rider.tap(t('bookings.trip.book'));
    await rider.tapInDialog(t('wallet.topUp.title'));
    await rider.tap(t('common.continue'));
    await rider.tap(t('common.retry'));
    await rider.tapInDialog(t('wallet.topUp.confirm', { amount: 24_000 }));
    await rider.tapInDialog(t('common.retry'));
    await rider.tapInDialog(t('bookings.sheet.request'));
    await rider.tap(t('bookings.trip.openTicket'));
    await driver.tap(t('bookings.request.accept'));
    await rider.sees(t('bookings.state.accepted'));
  });

  await test.step('the drive', async () => {
    await pass(26 * HOUR);
    await driver.tap(t('trips.manage.start'));
    await rider.tap(t('tracking.title'));
    await rider.sees(t('tracking.near', { placeId: 'banha' }));
    await pass(3 * HOUR);
    await driver.tap(t('trips.manage.complete'));
  });

  await test.step('ratings', async () => {
    await rider.sees(t('tracking.completed'));
    await rider.tap(t('bookings.trip.openTicket'));
    await driver.tap(t('trips.mine.past'));
    await driver.tap(t('trips.status.completed'));
    for (const [phone, name] of [
      [rider, 'كريم'],
      [driver, 'منى'],
    ] as const) {
      await phone.tap(t('ratings.stars', { count: 4 }));
      await phone.tap(t('ratings.send'));
      await phone.sees(t('ratings.given', { name }));
    }
  });

  expect(await mona.call('getWallet', {})).toMatchObject({ balance: 0, held: 0 });
  expect(await karim.call('getWallet', {})).toMatchObject({ balance: 21_600, held: 0 });
  expect((await karim.call('listVehicles', {})).items).toHaveLength(1);
});

test('a map whose download was cut off appears when the signal returns', async ({
  open,
  person,
  server,
}) => {
  const trip = await postTrip(server, await person({ verified: 'driver' }));
  const phone = await open(await person());
  await phone.page.route(/DrawnMap/, (route) => route.abort());
  await Promise.all([
    phone.page.waitForEvent('requestfailed', (request) => request.url().includes('DrawnMap')),
    phone.goTo(`trips/${trip.id}`),
  ]);
  await phone.setOffline(true);
  await phone.sees(t('common.offline.badge'));
  await phone.page.unrouteAll();
  await phone.setOffline(false);
  await expect(phone.page.locator('[role=img]:has(svg)').last()).toContainText(
    formatPlace('alexandria'),
  );
});
