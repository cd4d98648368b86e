import { HOUR } from '@intercity/domain/durations';
import { bookSeats } from '../support/bookings';
import { expect, formatPlace, formatPounds, isolated, t, test } from '../support/test';
import { postTrip } from '../support/trips';
import { seesWallet } from '../support/wallet';

const DRIVER = { verified: 'driver', name: 'كريم عادل' } as const;

const oneMoreSeat = () => t('common.increase', { label: t('bookings.sheet.seats') });

test('check 4: booking 2 seats holds EGP 500; check 5: a decline returns it', async ({
  open,
  person,
  server,
}) => {
  const driver = await person(DRIVER);
  const trip = await postTrip(server, driver, { notes: 'نتحرك في الموعد بالضبط.' });
  const otherDriver = await person({ verified: 'driver', name: 'هاني سمير' });
  await postTrip(server, otherDriver, { departAt: `${server.date(1)}T13:00` });
  const rider = await open(await person({ pounds: 1000, name: 'منى حسن' }), `trips/${trip.id}`);

  await test.step('check 4', async () => {
    await rider.sees(t('bookings.trip.seatsLeft', { count: 3 }));
    await rider.review('trip-detail');
    await rider.tap(t('bookings.trip.book'));
    await rider.tapInDialog(oneMoreSeat());
    await rider.tapInDialog(t('bookings.sheet.addNote'));
    await rider.fill(t('bookings.sheet.note'), 'معي شنطة كبيرة');
    await rider.seesFact(t('wallet.pay.total'), formatPounds(500));
    await rider.review('booking-sheet');
    await rider.tapInDialog(t('bookings.sheet.request'));
    await rider.sees(t('bookings.status.pending'));
    await rider.goTo('wallet');
    await seesWallet(rider, 500, 500);
  });

  await test.step('check 5', async () => {
    const [request] = (await driver.call('listBookingRequests', {})).items;
    const phone = await open(driver, `bookings/${request.id}`);
    await phone.sees('معي شنطة كبيرة');
    await phone.review('booking-request');
    await phone.tap(t('bookings.request.decline'));
    await phone.fill(t('bookings.request.reason'), 'لا مكان للشنط');
    await phone.tapInDialog(t('bookings.request.confirmDecline'));
    await seesWallet(rider, 1000, 0);
    expect(await driver.call('getTrip', { id: trip.id })).toMatchObject({ seatsLeft: 3 });
  });

  await test.step('the notice leads to other trips', async () => {
    await rider.goTo('notifications');
    await rider.tap(t('notices.booking_declined', { toPlaceId: 'alexandria', refund: 50_000 }));
    await rider.sees('لا مكان للشنط');
    await rider.sees(otherDriver.name);
    await rider.review('booking-declined');
    await rider.tap(otherDriver.name);
    await rider.tap(t('bookings.trip.book'));
    await rider.tapInDialog(t('bookings.sheet.request'));
    await rider.seesFact(t('bookings.payment.held'), formatPounds(500));
  });
});

test('check 6: accepting 3 seats fills the trip, and search no longer lists it', async ({
  open,
  person,
  server,
}) => {
  const driver = await person(DRIVER);
  const trip = await postTrip(server, driver);
  const booking = await bookSeats(await person({ pounds: 750 }), trip, { seats: 3 });
  const latecomer = await person({ pounds: 250 });
  const late = await open(latecomer, `search/cairo/alexandria?date=${server.date(1)}&seats=1`);
  await late.tap(driver.name);
  await late.tap(t('bookings.trip.book'));

  const phone = await open(driver, `bookings/${booking.id}`);
  await phone.tap(t('bookings.request.accept'));
  await phone.sees(t('bookings.request.accepted'));
  expect(await driver.call('getTrip', { id: trip.id })).toMatchObject({ status: 'full' });

  await late.tapInDialog(t('bookings.sheet.request'));
  await late.sees(t('bookings.sheet.gone'));
  await late.review('booking-sheet-sold-out');
  await late.tapInDialog(t('bookings.others.find'));
  await late.sees(t('search.empty.title'));
  expect(await latecomer.call('getWallet', {})).toMatchObject({ balance: 25_000, held: 0 });
});

test('a rider short of money books part of a route, keeps the ticket offline and cancels late', async ({
  open,
  pass,
  person,
  server,
}) => {
  const stops = [{ placeId: 'tanta', meetingPoint: 'أمام محطة القطار' }];
  const driver = await person(DRIVER);
  const trip = await postTrip(server, driver, { stops });
  const price = trip.legPrices[1];
  const rider = await person({ pounds: 50 });
  const phone = await open(rider, `trips/${trip.id}`);

  await phone.tap(t('bookings.trip.book'));
  await phone.control(t('wallet.topUp.title')).hover();
  await phone.review('booking-sheet-short');
  await phone.tap(t('bookings.sheet.changeStops'));
  await phone.page
    .getByRole('radio', { name: formatPlace('tanta') })
    .first()
    .click();
  await phone.seesFact(t('wallet.pay.total'), formatPounds(price));
  await phone.tapInDialog(t('wallet.topUp.title'));
  await expect(phone.field(t('wallet.amount'))).toHaveValue(String(price - 50));
  await phone.tap(t('common.continue'));
  await phone.tapInDialog(t('wallet.topUp.confirm', { amount: (price - 50) * 100 }));
  await phone.tapInDialog(t('bookings.sheet.request'));
  await phone.seesFact(t('bookings.ticket.plate'), t('bookings.ticket.plateLater'));

  const [{ id }] = (await driver.call('listBookingRequests', {})).items;
  await phone.goTo('profile');
  await driver.call('acceptBooking', { id });
  await pass(12 * HOUR);
  await Promise.all([phone.page.waitForResponse(/me\/bookings/), phone.goTo('profile')]);
  await phone.restartOffline();
  await phone.goTo(`bookings/${id}`);
  await phone.sees(t('common.offline.badge'));
  await phone.sees('أمام محطة القطار');
  await phone.seesFact(t('bookings.ticket.plate'), isolated(trip.car.plate));
  await expect(phone.control(t('bookings.cancel.open'))).toBeDisabled();
  await phone.review('ticket-offline');

  const online = await open(rider, `bookings/${id}`);
  await online.tap(t('bookings.cancel.open'));
  await online.seesFact(t('bookings.cancel.refund'), formatPounds(price / 2));
  await online.control(t('bookings.cancel.confirm')).hover();
  await online.review('booking-cancel');
  await online.tapInDialog(t('bookings.cancel.confirm'));
  await online.seesFact(t('bookings.payment.returned'), formatPounds(price / 2));
});

test('when the reply to a booking is lost, the app finds the ticket and pays once', async ({
  open,
  person,
  server,
}) => {
  const [driver, rider] = [await person(DRIVER), await person({ pounds: 1000 })];
  const trip = await postTrip(server, driver, { autoAccept: true, seatsTotal: 1 });
  const phone = await open(rider, `trips/${trip.id}`);
  await phone.page.route(
    `${server.url}/bookings`,
    (route) => route.fetch().then(() => route.abort()),
    {
      times: 1,
    },
  );

  await phone.tap(t('bookings.trip.book'));
  await phone.tapInDialog(t('bookings.sheet.confirm'));

  await phone.tap(t('bookings.trip.openTicket'));
  await phone.sees(t('bookings.state.accepted'));
  expect(await rider.call('getWallet', {})).toMatchObject({ balance: 75_000, held: 25_000 });
});
