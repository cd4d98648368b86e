import { signIn } from '../support/sign-in';
import { formatPounds, t, test } from '../support/test';
import { postTrip } from '../support/trips';

test('two friends split a shared-cost trip, get the difference back and book again', async ({
  open,
  person,
  server,
}) => {
  const driver = await person({ verified: 'driver', name: 'كريم عادل' });
  const friend = await person({ pounds: 400, name: 'سلمى فؤاد' });
  const terms = { sharedCost: 800, pricePerSeat: 400, autoAccept: true };
  const trip = await postTrip(server, driver, terms);
  await postTrip(server, driver, {
    vehicleId: trip.vehicleId,
    departAt: `${server.date(3)}T09:00`,
  });
  const booker = await open(
    await person({ pounds: 800, name: 'منى حسن' }),
    `trips/${trip.id}?seats=2`,
    {
      permissions: ['clipboard-read', 'clipboard-write'],
    },
  );

  await booker.seesFact(t('trips.price.mostPerSeat'), formatPounds(400));
  await booker.seesFact(t('bookings.split.now'), formatPounds(267));
  await booker.seesFact(t('bookings.split.ifFull'), formatPounds(200));
  await booker.text(t('bookings.split.saving', { saving: 600 })).scrollIntoViewIfNeeded();
  await booker.review('cost-split');
  await booker.tap(t('bookings.trip.book'));
  await booker.tapInDialog(t('bookings.sheet.confirm'));
  await booker.tap(t('bookings.companions.invite'));
  await booker.sees(t('common.linkCopied'));
  await booker.review('companions');

  const message = await booker.page.evaluate(() => navigator.clipboard.readText());
  const companion = await open(undefined, message.split('/app/')[1]);
  await signIn(companion, server, friend.phone);
  await companion.sees(t('bookings.invitation.from', { name: 'منى' }));
  await companion.review('invitation');
  await companion.tap(t('bookings.invitation.accept'));
  await companion.seesFact(t('bookings.payment.held'), formatPounds(400));
  await booker.sees(friend.name);
  await booker.seesFact(t('bookings.payment.held'), formatPounds(400));

  await driver.call('startTrip', { id: trip.id });
  await driver.call('completeTrip', { id: trip.id });
  for (const phone of [booker, companion]) {
    await phone.seesFact(t('bookings.payment.paid'), formatPounds(267));
    await phone.seesFact(t('bookings.payment.returned'), formatPounds(133));
  }
  await companion.text(t('bookings.payment.receipt')).scrollIntoViewIfNeeded();
  await companion.review('receipt');

  await booker.tap(t('bookings.ticket.bookAgain'));
  await booker.tap(formatPounds(250));
  await booker.sees(t('bookings.trip.book'));
});
