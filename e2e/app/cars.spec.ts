import { piastres, pounds } from '@intercity/domain/money';
import { daysOfNextMonth, listCar, pickDays, uploadDrawnCar } from '../support/cars';
import { choosePlace } from '../support/places';
import {
  expect,
  formatDate,
  formatDateRange,
  formatMoney,
  formatPounds,
  t,
  test,
} from '../support/test';

test('check 10: the 11th to 13th is rejected when the 10th to 12th is rented', async ({
  person,
  open,
  server,
}) => {
  const owner = await person({ name: 'هاني رمزي', verified: 'driver' });
  const car = await listCar(owner, {
    deposit: 2000,
    dailyKm: 200,
    extraKmRate: 4,
    fuelType: 'petrol',
    features: ['air_conditioning', 'bluetooth', 'child_seat'],
    description: 'عربية نضيفة وصيانتها في التوكيل. ممنوع التدخين.',
    photoUrls: await uploadDrawnCar(owner),
  });
  const earlierRenter = await person({ pounds: 5000 });
  const rented = daysOfNextMonth(server, 10, 12);
  const { id } = await earlierRenter.call('requestRental', { body: { carId: car.id, ...rented } });
  await owner.call('acceptRental', { id });

  const renter = await person({ pounds: 5000 });
  const phone = await open(renter, `cars/${car.id}`);
  await phone.sees(owner.name);
  await phone.review('car');
  await phone.tap(t('common.photo.position', { number: 1, total: 3 }));
  await phone.tapInDialog(t('common.photo.next'));
  await phone.review('car-photo');
  await phone.tapInDialog(t('common.back'));

  const overlapping = daysOfNextMonth(server, 11, 13);
  await phone.tap(t('cars.chooseDates'));
  await expect(phone.control(t('cars.calendar.nextMonth'))).toBeInViewport();
  await pickDays(phone, overlapping);
  await phone.sees(
    t('errors.CAR_DATES_OVERLAP', { days: `${overlapping.startDate}/${rented.endDate}` }),
  );
  await expect(
    phone.control(`${formatDate(rented.startDate)}: ${t('cars.calendar.unavailable')}`),
  ).toBeVisible();
  await expect(phone.control(t('cars.detail.book'))).toHaveCount(0);
  await phone.review('car-overlap');
  await expect(
    renter.call('requestRental', { body: { carId: car.id, ...overlapping } }),
  ).rejects.toMatchObject({ body: { code: 'CAR_DATES_OVERLAP' } });
  expect(await renter.call('getWallet', {})).toMatchObject({ balance: 500_000, held: 0 });

  await pickDays(phone, daysOfNextMonth(server, 13, 14));
  const rent = t('rentals.money.rent', {
    days: t('common.units.days', { count: 2 }),
    rate: car.dailyRate,
  });
  await phone.seesFact(rent, formatPounds(pounds(2000)));
  await phone.seesFact(t('rentals.money.deposit'), formatPounds(car.deposit));
  await phone.review('car-dates');
  await phone.text(t('cars.terms.addressLater')).scrollIntoViewIfNeeded();
  await phone.review('car-terms');
  await phone.page.reload();
  await phone.tap(t('cars.detail.book'));
  await phone.seesFact(t('rentals.money.toHold'), formatPounds(pounds(4000)));
});

test('a renter narrows cars by place, dates and filters, and keeps them offline', async ({
  person,
  open,
  server,
}) => {
  const owner = await person({ verified: 'driver' });
  const eid = daysOfNextMonth(server, 10, 12);
  const photoUrls = await uploadDrawnCar(owner);
  await listCar(owner, {
    model: 'Sunny',
    dailyRate: 900,
    deposit: 2000,
    instantBooking: true,
    photoUrls,
  });
  await listCar(owner, { model: 'Corolla', blockedDates: [eid.endDate] });
  await listCar(owner, { model: 'Xpander', dailyRate: 1800, seats: 7, cityPlaceId: 'giza' });
  await listCar(owner, { model: 'Tucson', cityPlaceId: 'luxor' });

  const phone = await open(await person(), 'cars');
  await phone.sees('Tucson');
  await phone.review('cars');
  await choosePlace(phone, t('cars.search.where'), 'cairo');
  await phone.sees(t('cars.search.nearby'));
  await phone.sees('Corolla');
  await phone.doesNotSee('Tucson');

  await phone.tap(t('cars.search.when'));
  await pickDays(phone, eid);
  await phone.review('cars-dates');
  await phone.tapInDialog(t('cars.search.showFor', { count: 3 }));
  await phone.seesFact(t('cars.totalFor', { count: 3 }), formatMoney(piastres(270_000)));
  await phone.doesNotSee('Corolla');
  await phone.text(t('cars.search.nearby')).scrollIntoViewIfNeeded();
  await phone.review('cars-nearby');

  await phone.tap(t('search.filters.title'));
  await phone.fill(t('cars.filters.maxRate'), '٥٠٠');
  await phone.review('cars-filters');
  await phone.tapInDialog(t('cars.search.show'));
  await phone.sees(t('cars.none.title'));
  await phone.review('cars-none');
  await phone.tap(t('cars.filters.clear'));
  await phone.sees('Sunny');

  await phone.text('Sunny').click();
  await expect(phone.control(t('cars.detail.book'))).toBeVisible();
  await phone.sees(formatDateRange(eid));
  await phone.tap(t('common.back'));
  await phone.restartOffline();
  await phone.sees(t('common.offline.badge'));
  await phone.sees('Xpander');
});
