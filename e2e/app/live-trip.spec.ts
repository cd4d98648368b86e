import { HOUR, MINUTE } from '@intercity/domain/durations';
import { POSITION_INTERVAL } from '@intercity/domain/tracking';
import { NEAR_BANHA, NEAR_DAMANHOUR } from '../../backend/test/support/trip-examples';
import { agreedRide } from '../support/rides';
import { expect, formatPlace, t, test } from '../support/test';

const UNTIL_DEPARTURE = 26 * HOUR;

const at = ({ lat, lon }: typeof NEAR_BANHA) => ({
  geolocation: { latitude: lat, longitude: lon },
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
});

test("a passenger follows the driver's phone until the trip ends", async ({
  open,
  pass,
  server,
}) => {
  const { driver, rider, trip } = await agreedRide(
    server,
    { stops: [{ placeId: 'tanta' }] },
    { fromPlaceId: 'tanta' },
  );
  await pass(UNTIL_DEPARTURE);
  const address = `trips/${trip.id}/live`;
  const phone = await open(rider, address);
  await phone.sees(t('tracking.notStarted'));

  await driver.call('startTrip', { id: trip.id });
  await phone.sees(t('tracking.noPosition'));
  const driverPhone = await open(driver, address, { ...at(NEAR_BANHA), permissions: [] });
  await driverPhone.sees(t('tracking.blocked.message'));
  await driverPhone.doesNotSee(t('tracking.blocked.toast'));
  await driverPhone.review('live-blocked');
  await driverPhone.page.context().grantPermissions(['geolocation']);
  await driverPhone.tap(t('tracking.blocked.allow'));
  await phone.sees(t('tracking.near', { placeId: 'banha' }));
  await phone.sees(t('tracking.pickup', { placeId: 'tanta' }));
  await phone.review('live-trip');

  await driverPhone.page.context().setGeolocation(at(NEAR_DAMANHOUR).geolocation);
  await driverPhone.page.clock.fastForward(POSITION_INTERVAL);
  await phone.sees(t('tracking.near', { placeId: 'damanhour' }));
  await phone.doesNotSee(t('tracking.pickup', { placeId: 'tanta' }));

  await driverPhone.page.goto('about:blank');
  await pass(5.2 * MINUTE);
  await phone.sees(t('tracking.stale', { placeId: 'damanhour', minutes: 5 }));
  await phone.review('live-stale');
  await driverPhone.goTo('');
  await phone.sees(t('tracking.near', { placeId: 'damanhour' }));

  await driver.call('completeTrip', { id: trip.id });
  await phone.sees(t('tracking.completed'));
});

test('a passenger shares the trip, takes the link back and raises an SOS', async ({
  open,
  pass,
  server,
}) => {
  const { driver, rider, trip } = await agreedRide(server);
  await pass(UNTIL_DEPARTURE);
  await driver.call('startTrip', { id: trip.id });
  await driver.call('reportPosition', { id: trip.id, body: NEAR_BANHA });
  const phone = await open(rider, `trips/${trip.id}/live`, at(NEAR_DAMANHOUR));
  await phone.tap(t('tracking.share.start'));
  await phone.sees(t('common.linkCopied'));
  const url = (await phone.page.evaluate(() => navigator.clipboard.readText())).split('\n')[1]!;

  const family = await open();
  await family.page.goto('about:blank');
  const requests = new Set<string>();
  family.page.on('request', (request) => requests.add(request.url()));
  await family.page.goto(url);
  await family.sees(/^كريم$/);
  await family.review('share-page');
  await driver.call('reportPosition', { id: trip.id, body: NEAR_DAMANHOUR });
  await family.page.clock.fastForward(POSITION_INTERVAL);
  await expect(family.page.locator('dl')).toContainText(formatPlace('damanhour'));
  expect([...requests]).toEqual([url]);

  await phone.tap(t('tracking.share.stop'));
  await phone.sees(t('tracking.share.stopped'));
  expect((await family.page.reload())!.status()).toBe(410);
  await family.review('share-page-ended');

  await phone.setOffline(true);
  await phone.tap(t('tracking.sos.call', { number: '122' }));
  await phone.sees(t('tracking.sos.waiting', { number: '122' }));
  await phone.review('live-sos');
  await phone.setOffline(false);
  await phone.sees(t('tracking.sos.delivered', { number: '122' }));
  const operator = await server.operator();
  const [alert] = (await operator.call('listCases', {})).items;
  await expect
    .poll(() => operator.call('getCase', { id: alert!.id }))
    .toMatchObject({ kind: 'sos', position: NEAR_DAMANHOUR });
});
