import { bookSeats } from '../support/bookings';
import { expect, t, test } from '../support/test';
import { postTrip } from '../support/trips';

test('check 12: a second rating is blocked, and the average counts one', async ({
  server,
  person,
  open,
}) => {
  const driver = await person({ name: 'Karim Adel', verified: 'driver' });
  const rider = await person({ name: 'سلمى حسن', pounds: 250 });
  const trip = await postTrip(server, driver, { autoAccept: true });
  const booking = await bookSeats(rider, trip);
  await driver.call('startTrip', { id: trip.id });
  await driver.call('completeTrip', { id: trip.id });

  const phone = await open(rider, `bookings/${booking.id}`);
  await phone.tap(t('ratings.stars', { count: 4 }));
  await phone.fill(t('common.optional', { label: t('ratings.comment') }), 'سواقة هادية');
  await phone.review('rating-form');
  await phone.tap(t('ratings.send'));
  await phone.sees(t('ratings.given', { name: 'Karim' }));
  await phone.doesNotSee(t('ratings.send'));

  await expect(
    rider.call('createRating', { body: { bookingId: booking.id, stars: 1 } }),
  ).rejects.toMatchObject({ body: { code: 'ALREADY_RATED' } });
  await driver.call('createRating', { body: { bookingId: booking.id, stars: 5 } });
  await phone.tap(driver.name);
  await phone.sees(t('ratings.checked.identity'));
  await phone.sees('سواقة هادية');
  await phone.sees('4.0');
  await phone.sees('(1)');
  await phone.review('person');

  await phone.tap(t('common.back'));
  await phone.restartOffline();
  await phone.sees(t('common.offline.badge'));
  await phone.sees(t('bookings.payment.receipt'));
  await phone.doesNotSee(t('common.retry'));
});
