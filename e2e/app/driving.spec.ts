import { bookSeats } from '../support/bookings';
import { expect, formatClock, formatPounds, formatRoute, t, test } from '../support/test';
import { postTrip } from '../support/trips';
import { seesWallet } from '../support/wallet';

const IN_CAIRO = {
  geolocation: { latitude: 30.06, longitude: 31.25 },
  permissions: ['geolocation'],
};

test('check 7: completing a trip with EGP 500 paid earns 450, with a fee of 50', async ({
  open,
  person,
  server,
}) => {
  const driver = await person({ verified: 'driver' });
  const trip = await postTrip(server, driver);
  const phone = await open(driver, 'my-trips', IN_CAIRO);
  await phone.sees(t('trips.manage.booked', { taken: 0, total: 3 }));
  await phone.review('my-trips');

  await bookSeats(await person({ name: 'منى حسن', pounds: 1000 }), trip, {
    seats: 2,
    note: 'معي شنطة',
  });
  await phone.sees('معي شنطة');
  await phone.review('my-trips-request');
  await phone.tap(t('bookings.request.accept'));
  await phone.sees(t('trips.manage.booked', { taken: 2, total: 3 }));

  await phone.tap(t('trips.manage.start'));
  await phone.tapInDialog(t('trips.manage.start'));
  await phone.seesFact(t('trips.earnings.expected'), formatPounds(450));
  await phone.review('driver-trip-started');
  await phone.tap(t('trips.manage.complete'));
  await phone.tapInDialog(t('trips.manage.complete'));
  await phone.seesFact(t('trips.earnings.earned'), formatPounds(450));
  await phone.seesFact(t('trips.earnings.fee', { percent: 10 }), formatPounds(50));
  await phone.review('driver-trip-completed');
  await expect(phone.control(t('ratings.stars', { count: 5 }))).toBeVisible();

  await phone.goTo('wallet');
  await seesWallet(phone, 450);
  expect((await driver.call('listTransactions', {})).items).toMatchObject([
    { type: 'earning', amount: 45_000 },
    { type: 'fee', amount: 5000 },
  ]);
});

test('check 9: with location denied, Start explains why and the trip stays open', async ({
  open,
  person,
  server,
}) => {
  const driver = await person({ verified: 'driver' });
  // Too far off to start, which must not be the reason given.
  const { id } = await postTrip(server, driver, { departAt: `${server.date(3)}T10:00` });
  const phone = await open(driver, 'my-trips', { permissions: [] });
  await phone.tap(formatRoute('cairo', 'alexandria'));
  await phone.tap(t('trips.manage.start'));
  await phone.sees(t('tracking.permission.denied'));
  await phone.tapInDialog(t('common.goBack'));
  expect(await driver.call('getTrip', { id })).toMatchObject({ status: 'open' });
});

test('My trips and the passenger list open without a connection', async ({
  open,
  person,
  server,
}) => {
  const driver = await person({ verified: 'driver' });
  const trip = await postTrip(server, driver, { autoAccept: true });
  await bookSeats(await person({ name: 'منى حسن', pounds: 500 }), trip);
  const phone = await open(driver);
  await Promise.all([
    phone.page.waitForResponse(`**/trips/${trip.id}/bookings*`),
    phone.tap(t('trips.mine.title')),
  ]);

  await phone.restartOffline();
  await phone.sees(t('common.offline.badge'));
  await phone.tap(formatRoute('cairo', 'alexandria'));
  await phone.sees('منى حسن');
  await expect(phone.control(t('trips.manage.start'))).toBeDisabled();
});

test('a driver edits a trip with passengers aboard, then cancels its series', async ({
  open,
  person,
  server,
}) => {
  const driver = await person({ verified: 'driver' });
  const repeat = { weekdays: [2], weeks: 3 };
  const trip = await postTrip(server, driver, {
    stops: [{ placeId: 'tanta' }],
    legPrices: [100, 150],
    autoAccept: true,
    repeat,
  });
  const [mona, omar] = [
    await person({ name: 'منى حسن', pounds: 500 }),
    await person({ name: 'Omar Adel', pounds: 500 }),
  ];
  const booking = await bookSeats(mona, trip, { seats: 2, toPlaceId: 'tanta' });
  await bookSeats(omar, trip, { fromPlaceId: 'tanta' });

  const phone = await open(driver, `my-trips/${trip.id}`);
  const seats = (count: number) => t('common.units.seats', { count });
  await phone.sees(t('trips.manage.getsOut', { name: mona.name, seats: seats(2) }));
  await phone.sees(t('trips.manage.getsIn', { name: omar.name, seats: seats(1) }));
  await phone.review('driver-trip');

  const change = (step: string) =>
    phone.tap(t('trips.post.change', { title: t(`trips.post.steps.${step}`) }));
  await phone.tap(t('trips.manage.edit'));
  await phone.sees(t('trips.manage.editWarning'));
  await phone.review('edit-trip');
  await change('route');
  await phone.sees(t('errors.ROUTE_IS_FIXED'));
  await phone.tap(t('common.done'));
  await change('time');
  await phone.fill(t('trips.post.time'), '06:00');
  await phone.tap(t('common.done'));
  await change('price');
  await phone.fill(t('trips.price.perSeat'), '300');
  await phone.tap(t('common.done'));
  await phone.tap(t('common.save'));
  await phone.sees(t('trips.timeline.changed'));
  await phone.sees(formatClock('06:00'));
  await phone.seesFact(t('trips.earnings.expected'), formatPounds(315));
  expect(await mona.call('getBooking', booking)).toMatchObject({
    cancellation: { refund: 20_000 },
  });

  await phone.tap(t('trips.cancel.title'));
  await phone.seesFact(t('trips.cancel.refund'), formatPounds(350));
  await phone.tap(t('trips.cancel.restOfSeries'));
  await phone.seesFact(t('trips.cancel.trips'), '3');
  await phone.review('cancel-trip');
  await phone.tapInDialog(t('trips.cancel.confirm'));
  await phone.sees(t('trips.manage.gone'));
  expect(await mona.call('getWallet', {})).toMatchObject({ balance: 50_000, held: 0 });

  await phone.goTo('my-trips');
  await phone.sees(t('trips.mine.none.upcoming'));
  await phone.review('my-trips-empty');
  await phone.tap(t('trips.strikes.counting', { counting: 1, limit: 3 }));
  await phone.sees(t('trips.strikes.trip'));
  await phone.review('strikes');
});
