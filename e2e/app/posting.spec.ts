import type { Phone } from '../support/phone';
import { choosePlace } from '../support/places';
import {
  expect,
  formatClock,
  formatDate,
  formatPlace,
  formatPounds,
  formatRoute,
  formatWeekday,
  t,
  test,
} from '../support/test';
import { postTrip } from '../support/trips';

const [WEDNESDAY, THURSDAY] = [3, 4];
const UPCOMING = { query: { when: 'upcoming' } } as const;

const next = (phone: Phone) => phone.tap(t('common.continue'));

async function finishStep(phone: Phone, step: string) {
  await phone.sees(t(`trips.post.steps.${step}`));
  await phone.review(`post-${step}`);
  await next(phone);
}

test('check 2: an unverified person who taps Post trip lands on Verification', async ({
  open,
  person,
}) => {
  const phone = await open(await person());
  const heading = phone.page.getByRole('heading', {
    name: t('account.verification.title'),
    exact: true,
  });
  await phone.tap(t('search.home.postTrip'));
  await expect(heading).toBeVisible();

  await phone.goTo('post-trip');
  await expect(heading).toBeVisible();
});

test('check 3: a driver posts Cairo to Alexandria, and search lists it with 3 seats', async ({
  open,
  person,
  server,
}) => {
  const phone = await open(await person({ verified: 'driver' }));
  await phone.tap(t('search.home.postTrip'));
  await choosePlace(phone, t('trips.post.from'), 'cairo');
  await choosePlace(phone, t('trips.post.to'), 'alexandria');
  await next(phone);
  await phone.sees(t('errors.REQUIRED'));
  await phone.fill(t('trips.post.pickup'), 'محطة رمسيس');
  await finishStep(phone, 'route');

  await phone.tap(t('search.today'));
  await phone.fill(t('trips.post.time'), '00:30');
  await next(phone);
  await phone.sees(t('errors.DEPARTURE_TOO_SOON'));
  await phone.tap(t('search.tomorrow'));
  await finishStep(phone, 'time');

  await test.step('the draft survives a restart and adding a vehicle', async () => {
    await phone.sees(t('trips.vehicles.emptyTitle'));
    await phone.page.reload();
    await phone.tap(t('trips.vehicles.add'));
    const vehicle = {
      make: 'هيونداي',
      model: 'إلنترا',
      year: '٢٠٢١',
      color: 'فضي',
      plate: 'سصع١٢٣٤',
    };
    for (const [name, value] of Object.entries(vehicle))
      await phone.fill(t(`trips.vehicles.${name}`), value);
    await phone.review('vehicle');
    await phone.tap(t('common.save'));
    await phone.sees('س ص ع 1234');
  });
  await finishStep(phone, 'car');

  await expect(phone.field(t('trips.price.perSeat'))).toHaveValue('240');
  await phone.fill(t('trips.price.perSeat'), '٢٥٠');
  await phone.seesFact(t('trips.price.oneSold'), formatPounds(225));
  await phone.seesFact(t('trips.price.allSold'), formatPounds(675));
  await finishStep(phone, 'price');
  await finishStep(phone, 'rules');

  await phone.setOffline(true);
  await expect(phone.control(t('trips.post.publish'))).toBeDisabled();
  await phone.review('post-review');
  await phone.setOffline(false);
  await phone.tap(t('trips.post.publish'));
  // The phone is in New York, where it is still the day before.
  await phone.sees(t('trips.status.open'));
  await phone.sees(`${formatDate(server.date(1))} · ${formatClock('00:30')}`);

  const rider = await open(await person(), `search/cairo/alexandria?date=${server.date(1)}`);
  await rider.sees(t('search.card.seatsLeft', { count: 3 }));
  await rider.sees(formatPounds(250));
});

test('a commuter posts a weekly series with a stop and a return, and mends a clash', async ({
  open,
  person,
  server,
}) => {
  const driver = await person({ verified: 'driver' });
  await postTrip(server, driver, { departAt: '2027-03-10T08:00' });
  const phone = await open(driver, 'post-trip?originPlaceId=cairo&destPlaceId=alexandria');
  await phone.tap('Ramses Station');
  await phone.tap(formatPlace('tanta'));
  await phone.fill(t('trips.post.meetingPointIn', { placeId: 'tanta' }), 'ميدان المحطة');
  await phone.review('post-stops');
  await next(phone);

  await phone.fill(t('trips.post.time'), '07:00');
  await phone.tap(t('common.increase', { label: t('trips.post.extraMinutes') }));
  await phone.review('post-stop-times');
  await phone.tap(t('trips.post.withReturn'));
  await phone.fill(t('trips.post.returnTime'), '17:00');
  await phone.fill(t('trips.post.returnPickup'), 'سيدي جابر');
  await phone.tap(t('trips.post.repeat'));
  await phone.tap(formatWeekday(WEDNESDAY));
  await phone.tap(t('common.decrease', { label: t('trips.post.weeks') }));
  await phone.sees(t('trips.count', { count: 12 }));
  await phone.review('post-series');
  await next(phone);
  await phone.sees(t('trips.post.seats'));
  await next(phone);

  await phone.tap(t('trips.price.share'));
  await phone.fill(t('trips.price.sharedCost'), '800');
  await phone.seesFact(t('trips.price.allSold'), formatPounds(540));
  await phone.fill(formatRoute('tanta', 'alexandria'), '150');
  await phone.review('post-leg-prices');
  await next(phone);
  await phone.tap(t('trips.rules.verifiedOnly'));
  await next(phone);

  await phone.tap(t('trips.post.publishAll'));
  const clash = t('errors.TRIPS_OVERLAP', { date: '2027-03-10', time: '07:00' });
  await expect(phone.text(clash)).toBeInViewport({ ratio: 1 });
  await phone.review('post-clash');
  await phone.tap(t('trips.post.change', { title: t('trips.post.steps.time') }));
  await phone.tap(formatWeekday(WEDNESDAY));
  await phone.tap(formatWeekday(THURSDAY));
  await phone.tap(t('common.done'));
  await phone.tap(t('trips.post.publishAll'));
  await phone.sees(formatRoute('alexandria', 'cairo'));

  const { items } = await driver.call('listMyTrips', UPCOMING);
  expect(items.filter(({ seriesId }) => seriesId)).toHaveLength(12);
  expect(items[1]).toMatchObject({
    stops: [{ meetingPoint: 'سيدي جابر' }, { meetingPoint: 'ميدان المحطة' }, { placeId: 'cairo' }],
    legPrices: [150, expect.any(Number)],
    sharedCost: 800,
    verifiedOnly: true,
  });
});

test('a returning driver reposts a trip for a new date in five taps', async ({
  open,
  person,
  server,
}) => {
  const driver = await person({ verified: 'driver' });
  const { id } = await postTrip(server, driver, { stops: [{ placeId: 'tanta' }], pets: true });
  await driver.call('startTrip', { id });
  await driver.call('completeTrip', { id });

  const phone = await open(driver);
  await phone.tap(t('trips.mine.title'));
  await phone.tap(t('trips.mine.past'));
  await phone.tap(t('trips.manage.postAgain'));
  await phone.tap(formatWeekday(THURSDAY));
  await phone.review('post-again');
  await phone.tap(t('trips.post.publish'));

  await phone.sees(t('trips.status.open'));
  expect((await driver.call('listMyTrips', UPCOMING)).items).toMatchObject([
    {
      departAt: '2027-03-04T10:00:00.000+02:00',
      legSeatsLeft: [3, 3],
      pricePerSeat: 250,
      pets: true,
    },
  ]);

  await test.step('and removes the vehicle afterwards', async () => {
    await phone.goTo('vehicles');
    await phone.sees('Elantra');
    await phone.review('vehicles');
    await phone.text('Elantra').click();
    await phone.tap(t('trips.vehicles.remove'));
    await phone.tapInDialog(t('common.remove'));
    await phone.sees(t('trips.vehicles.emptyTitle'));
  });
});
