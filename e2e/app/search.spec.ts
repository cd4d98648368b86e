import type { NewTrip } from '@intercity/api-client';
import { DAY } from '@intercity/domain/durations';
import { pounds } from '@intercity/domain/money';
import { createPerson } from '../support/people';
import type { Phone } from '../support/phone';
import { choosePlace, pickPlace } from '../support/places';
import type { Server } from '../support/server';
import { expect, formatDate, formatPlace, formatRoute, t, test } from '../support/test';
import { postTrip } from '../support/trips';

const MANSOURA_TO_CAIRO = { originPlaceId: 'mansoura', destPlaceId: 'cairo' };

async function tripBy(server: Server, name: string, changes: Partial<NewTrip>) {
  return postTrip(server, await createPerson(server, { name, verified: 'driver' }), changes);
}

const listsDrivers = (phone: Phone, names: string[]) =>
  expect(phone.text(/^(Karim|Mina|Omar)$/)).toHaveText(names);

test('a rider finds, sorts and filters trips, and still has them offline after a restart', async ({
  server,
  person,
  open,
}) => {
  const tomorrow = server.date(1);
  await tripBy(server, 'Karim', { stops: [{ placeId: 'tanta' }] });
  await tripBy(server, 'Omar', { originPlaceId: 'giza' });
  await tripBy(server, 'Mina', {
    departAt: `${tomorrow}T19:00`,
    pricePerSeat: pounds(200),
    sharedCost: pounds(600),
    autoAccept: true,
  });
  const phone = await open(await person());
  await phone.sees(t('search.home.popular'));
  await phone.review('search-home-new');

  await phone.tap(t('search.form.submit'));
  await expect(phone.field(t('search.picker.cityOrGovernorate'))).toBeFocused();
  await phone.page.keyboard.type('الاس');
  await phone.sees(formatPlace('ismailia'));
  await phone.review('search-picker');
  await pickPlace(phone, 'alexandria', 'اسكندريه');
  await choosePlace(phone, t('search.form.destPlaceId.label'), 'cairo', 'el 2ahera');
  await phone.tap(t('search.form.swap'));
  await phone.tap(t('search.form.seats'));
  await phone.tap(t('common.increase', { label: t('search.form.howManySeats') }));
  await phone.tap(t('search.form.submit'));

  await phone.sees(t('search.empty.title'));
  await phone.sees(t('search.empty.otherDays'));
  await phone.review('search-empty');
  await phone.tap(formatDate(tomorrow));
  await listsDrivers(phone, ['Karim', 'Mina', 'Omar']);
  await phone.review('search-results');
  await phone.text(t('search.card.kmFrom', { km: 7, placeId: 'cairo' })).scrollIntoViewIfNeeded();
  await phone.review('search-nearby');

  await phone.tap(t('search.sorts.price'));
  await listsDrivers(phone, ['Mina', 'Karim', 'Omar']);
  await phone.tap(t('search.filters.title'));
  await phone.tap(t('search.filters.times.morning'));
  await phone.tap(t('trips.rules.autoAccept'));
  await phone.review('search-filters');
  await phone.tapInDialog(t('search.filters.apply'));
  await phone.sees(t('search.filters.noMatch'));
  await phone.tap(t('search.filters.title'));
  await phone.tap(t('search.filters.times.evening'));
  await phone.tapInDialog(t('search.filters.apply'));
  await listsDrivers(phone, ['Mina']);
  await phone.tap(t('search.filters.title'));
  await phone.tapInDialog(t('search.filters.clear'));

  await phone.tap(t('search.results.change'));
  await choosePlace(phone, t('search.form.originPlaceId.label'), 'gharbia-governorate', 'الغربيه');
  await phone.review('search-change');
  await phone.tapInDialog(t('search.form.submit'));
  await listsDrivers(phone, ['Karim']);

  await phone.tap(t('common.back'));
  await phone.restartOffline();
  await phone.tap(formatRoute('cairo', 'alexandria'));
  await phone.sees(t('common.offline.badge'));
  await listsDrivers(phone, ['Karim', 'Mina', 'Omar']);
  await phone.review('search-offline');
});

test('a rider asks for an alert, a driver sees the demand, and the new trip reaches her', async ({
  server,
  person,
  open,
}) => {
  const rider = await open(await person(), `search/mansora/cairo?date=${server.date(2)}`);
  await choosePlace(rider, t('search.form.originPlaceId.label'), 'mansoura');
  await rider.tapInDialog(t('search.form.submit'));
  await rider.tap(t('search.alerts.set'));
  await rider.sees(t('search.alerts.isOn'));
  await rider.tap(formatDate(server.date(1)));
  await rider.tap(t('search.alerts.set'));
  await rider.sees(t('search.alerts.isOn'));
  await rider.tap(t('common.back'));
  await rider.tap(t('search.alerts.title'));
  await rider.sees(formatDate(server.date(2)));
  await rider.review('search-alerts');
  await rider.tap(t('search.alerts.remove'));
  await rider.doesNotSee(formatDate(server.date(2)));

  const mina = await person({ name: 'Mina', verified: 'driver' });
  const driver = await open(mina, 'waiting-riders');
  await driver.sees(t('search.demand.people', { count: 1 }));
  await driver.review('search-demand');
  await driver.tap(t('search.postRoute'));
  await expect(driver.page).toHaveURL(/post-trip\?originPlaceId=mansoura&destPlaceId=cairo&date=/);

  await postTrip(server, mina, MANSOURA_TO_CAIRO);
  await rider.sees(t('search.alerts.none'));
  await rider.goTo('notifications');
  await rider.text(formatPlace('mansoura')).click();
  await rider.sees('Mina');
  await rider.sees(t('bookings.trip.book'));
});

test("a week later, last week's route is booked in four taps from Home", async ({
  server,
  person,
  open,
  pass,
}) => {
  await tripBy(server, 'Mina', {
    ...MANSOURA_TO_CAIRO,
    departAt: `${server.date(9)}T07:00`,
    autoAccept: true,
  });
  const phone = await open(await person({ pounds: 500 }));
  await phone.page
    .getByRole('button')
    .filter({ hasText: formatPlace('mansoura') })
    .click();
  await phone.sees(t('search.empty.title'));

  await pass(7 * DAY);
  await phone.goTo('');
  await phone.sees(t('search.home.recent'));
  await phone.review('search-home-returning');
  await phone.tap(formatRoute('mansoura', 'cairo'));
  await phone.tap('Mina');
  await phone.tap(t('bookings.trip.book'));
  await phone.tapInDialog(t('bookings.sheet.confirm'));
  await expect(phone.page).toHaveURL(/bookings\//);

  await phone.goTo('');
  await phone.sees(t('search.home.next.riding'));
  await expect(phone.control(t('search.home.myTrips'))).toBeInViewport({ ratio: 1 });
  await phone.page.setViewportSize({ width: 412, height: 1400 });
  await phone.review('search-home-whole');
});
