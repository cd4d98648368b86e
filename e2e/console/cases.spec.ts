import { HOUR } from '@intercity/domain/durations';
import { piastres } from '@intercity/domain/money';
import { Client } from '../../backend/test/support/client';
import { bookSeats } from '../support/bookings';
import { listCar } from '../support/cars';
import {
  appText,
  expect,
  formatMoney,
  formatPlace,
  reasonText,
  t,
  test as base,
} from '../support/console';
import type { Person } from '../support/people';
import { postTrip } from '../support/trips';

const NOTE = 'انتظرت نصف ساعة في رمسيس والسائق تحرك من غيري';
const TANTA = { lat: 30.7885, lon: 31.0019 };

const test = base.extend<{
  ride: { driver: Person; rider: Person; tripId: string; bookingId: string };
}>({
  async ride({ server, person }, provide) {
    const driver = await person({ name: 'هاني عادل', verified: 'driver' });
    const rider = await person({ name: 'Salma Ibrahim', pounds: 1000 });
    const trip = await postTrip(server, driver, { autoAccept: true });
    const { id: bookingId } = await bookSeats(rider, trip, { seats: 2 });
    const socket = await new Client(server.url, rider.token).connect();
    await socket.emitWithAck('chat:send', { bookingId, body: 'أنا عند المحطة', clientId: 'first' });
    socket.close();
    await driver.call('startTrip', { id: trip.id });
    await provide({ driver, rider, tripId: trip.id, bookingId });
  },
});

test('a passenger reports a ride, is refunded, and reads the answer', async ({
  ride,
  open,
  openConsole,
}) => {
  const { driver, rider, tripId, bookingId } = ride;
  await driver.call('completeTrip', { id: tripId });
  const desk = await openConsole('cases');
  await desk.sees(t('cases.empty'));

  const phone = await open(rider, `bookings/${bookingId}`);
  await phone.tap(appText('operations.report.open'));
  await phone.fill(appText('operations.report.note'), NOTE);
  await phone.tap(appText('operations.report.send'));
  await phone.sees(appText('errors.REQUIRED'));
  await phone.tap(appText('operations.reasons.no_show'));
  await phone.review('phone-report');
  await phone.tap(appText('operations.report.send'));
  await phone.sees(appText('operations.report.sent'));
  await phone.review('phone-report-sent');

  await desk.tap(t('cases.reasons.no_show'));
  await desk.sees(NOTE);
  await desk.sees('أنا عند المحطة');
  await desk.review('case-report');
  await desk.tap(t('cases.refund'));
  await desk.fill(t('cases.refundAmount'), '600');
  await desk.tapInDialog(t('cases.refund'));
  await desk.sees(appText('errors.REFUND_TOO_LARGE', { max: 50_000 }));
  await desk.fill(t('cases.refundAmount'), '٢٥٠٫٥');
  await desk.tapInDialog(t('cases.refund'));
  await desk.sees(t('cases.paid', { paid: piastres(50_000), refundable: piastres(24_950) }));
  await desk.tap(t('cases.resolve'));
  await desk.fill(t('cases.resolution'), 'نعتذر لك، وأعدنا نصف المبلغ.');
  await desk.tapInDialog(t('cases.resolve'));
  await desk.sees(t('cases.empty'));

  await phone.sees('نعتذر لك، وأعدنا نصف المبلغ.');
  await phone.review('phone-report-answered');
  expect((await rider.call('getWallet', {})).balance).toBe(75_050);
});

test('an SOS interrupts any page, and leads to suspending the driver', async ({
  server,
  ride,
  openConsole,
}) => {
  const { driver, rider, tripId, bookingId } = ride;
  await bookSeats(
    rider,
    await postTrip(server, driver, { autoAccept: true, departAt: `${server.date(3)}T10:00` }),
  );
  await rider.call('fileReport', {
    body: {
      subject: { kind: 'booking', id: bookingId },
      reason: 'unsafe_driving',
      note: 'He is driving far too fast.',
    },
  });
  await driver.call('reportPosition', { id: tripId, body: TANTA });
  const desk = await openConsole('cases');
  await desk.sees(t('cases.reasons.unsafe_driving'));

  await rider.call('raiseSos', { id: tripId, body: { position: TANTA } });
  await expect(desk.page.getByRole('row').nth(1)).toContainText(t('cases.kinds.sos'));
  await expect(desk.page).toHaveTitle(t('common.sosWaiting', { total: 1 }));
  await desk.review('cases');
  await desk.tap(t('common.pages.users'));
  await desk.tap(t('common.openSos'));
  await desk.sees(t('cases.near', { place: formatPlace('tanta') }));
  await desk.sees(rider.phone);
  await desk.review('case-sos');

  await driver.call('cancelTrip', { id: tripId });
  await desk.tap(t('common.pages.users'));
  await desk.fill(t('people.search'), 'هانى');
  await expect(desk.row(rider.name)).toHaveCount(0);
  await desk.tap(driver.name);
  await desk.tap(t('people.documents'));
  await desk.tap(t('common.photo.enlarge', { label: appText('account.documents.selfie.name') }));
  await desk.press('Escape');
  await expect(desk.page.getByRole('dialog')).toHaveCount(1);
  await desk.tap(t('verification.revoke'));
  await desk.tap(reasonText('expired'));
  await desk.tapInDialog(t('verification.revoke'));
  await desk.sees(t('verification.status.rejected'));
  await desk.press('Escape');
  await desk.tap(t('people.waive'));
  await desk.fill(t('common.reason'), 'We told him to stop');
  await desk.tapInDialog(t('people.waive'));
  await desk.sees(t('people.waived'));
  await desk.tap(t('people.suspend'));
  await desk.fill(t('common.reason'), 'Dangerous driving');
  await desk.tapInDialog(t('people.suspend'));
  await desk.sees(t('people.suspendedFor', { reason: 'Dangerous driving' }));
  await desk.review('user');
  await desk.tap(t('people.restore'));
  await expect(desk.control(t('people.suspend'))).toBeVisible();

  await desk.goTo(`users/${rider.id}`);
  await expect(desk.page.getByRole('region', { name: t('people.account') })).toContainText(
    formatMoney(piastres(100_000)),
  );
});

test('a dispute over an absent owner is closed by a ruling', async ({
  server,
  person,
  pass,
  openConsole,
}) => {
  const owner = await person({ name: 'مصطفى كامل', verified: 'driver' });
  const renter = await person({ name: 'Dina Samir', pounds: 5000 });
  const day = { startDate: server.date(1), endDate: server.date(1) };
  const { id, pickupAt } = await renter.call('requestRental', {
    body: { carId: (await listCar(owner)).id, ...day },
  });
  await owner.call('acceptRental', { id });
  await pass(Date.parse(pickupAt) + HOUR - server.now().getTime());
  await renter.call('reportRentalNoShow', { id, body: { note: 'I waited for an hour.' } });

  const desk = await openConsole('cases');
  await desk.tap(t('cases.reasons.owner_no_show'));
  await desk.page.getByRole('radio', { name: t('rentalCase.rulings.owner_absent') }).click();
  await desk.fill(t('rentalCase.reasons'), 'The owner did not answer our calls.');
  await desk.review('case-dispute');
  await desk.tap(t('rentalCase.decide'));
  await desk.sees(t('cases.status.resolved'));
  expect(await renter.call('getWallet', {})).toMatchObject({ balance: 500_000, held: 0 });
});
