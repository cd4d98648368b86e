import { HOUR } from '@intercity/domain/durations';
import { formatChange } from '../../mobile/src/i18n/lines';
import { listCar } from '../support/cars';
import { changeHands, confirmedRental, ownerWithCar, timeUntil } from '../support/rentals';
import { expect, formatDateRange, formatPounds, t, test } from '../support/test';
import { payTopUp } from '../support/wallet';

test('a renter far short of money tops up twice, books, and later cancels for half', async ({
  person,
  open,
  server,
  pass,
}) => {
  const { car } = await ownerWithCar(server, { dailyRate: 4000, instantBooking: true });
  const renter = await person({ verified: 'licence' });
  const carPage = `cars/${car.id}?startDate=${server.date(2)}&endDate=${server.date(4)}`;
  const phone = await open(renter, carPage);

  await phone.tap(t('cars.detail.book'));
  await phone.seesFact(t('rentals.money.toHold'), formatPounds(14_000));
  await phone.control(t('wallet.topUp.title')).hover();
  await phone.review('rental-booking-sheet');
  await phone.tapInDialog(t('wallet.topUp.title'));
  await phone.sees(t('wallet.topUp.several', { max: 10_000, total: 2 }));
  await payTopUp(phone, 10_000);
  await payTopUp(phone, 4000);
  await phone.tapInDialog(t('rentals.book.instant.action'));
  await phone.seesFact(t('rentals.money.held'), formatPounds(14_000));

  await phone.goTo(carPage);
  const days = formatDateRange({ startDate: server.date(2), endDate: server.date(4) });
  await phone.tap(t('rentals.alreadyYours', { days }));
  await phone.sees(t('rentals.history'));
  await pass(30 * HOUR);
  await phone.tap(t('rentals.cancel.rental'));
  await phone.seesFact(t('rentals.cancel.back.renter'), formatPounds(8000));
  await phone.control(t('rentals.cancel.confirm')).hover();
  await phone.review('rental-cancel');
  await phone.tapInDialog(t('rentals.cancel.confirm'));
  await phone.seesFact(t('rentals.money.paid'), formatPounds(6000));
  expect(await renter.call('getWallet', {})).toMatchObject({ balance: 800_000, held: 0 });
});

test('an absent owner is reported and cancels, and the renter is offered a similar car', async ({
  open,
  server,
  pass,
}) => {
  const { owner, renter, id, rental } = await confirmedRental(server);
  await listCar((await ownerWithCar(server, { blockedDates: [rental.endDate] })).owner, {
    model: 'Kia Cerato',
    pickupTime: '15:00',
  });
  await pass(timeUntil(server, rental.pickupAt) + HOUR);
  const phone = await open(renter, 'my-rentals');

  await phone.tap(t('rentals.phases.pickup.title'));
  await phone.tap(t('rentals.noShow.owner'));
  await phone.fill(t('rentals.complaint.note'), 'I waited an hour at the address.');
  await phone.review('rental-no-show');
  await phone.tapInDialog(t('rentals.complaint.send'));
  await phone.sees(t('rentals.phases.disputed.renter'));

  await owner.call('cancelRental', { id, body: {} });
  await phone.sees(t('rentals.phases.owner_cancelled.renter'));
  await phone.sees('Kia Cerato');
  await phone.review('rental-owner-cancelled');

  await phone.restartOffline();
  await phone.sees(t('common.offline.badge'));
  await phone.seesFact(t('rentals.money.refund'), formatChange(-300_000));
});

test('a renter sees what a claim takes beyond the deposit before accepting it', async ({
  open,
  server,
  pass,
}) => {
  const deal = await confirmedRental(server);
  await pass(timeUntil(server, deal.rental.pickupAt));
  await changeHands(deal, 'handover', 50_000);
  await changeHands(deal, 'return', 50_800);
  await deal.owner.call('makeClaim', { id: deal.id, body: { forExtraKm: true } });
  const phone = await open(deal.renter, `rentals/${deal.id}`);

  await phone.tap(t('rentals.claim.accept'));
  await phone.seesFact(t('rentals.claim.fromDeposit'), formatPounds(2000));
  await phone.seesFact(t('rentals.claim.fromBalance'), formatPounds(500));
  await phone.tapInDialog(t('rentals.claim.pay', { amount: 250_000 }));
  await phone.seesFact(t('rentals.money.paid'), formatPounds(5500));
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});
