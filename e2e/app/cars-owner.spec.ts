import { piastres, pounds } from '@intercity/domain/money';
import sharp from 'sharp';
import { blankImage } from '../../backend/test/support/photos';
import { daysOfNextMonth, drawnCar, listCar, pickDays, tapDay } from '../support/cars';
import { choosePlace } from '../support/places';
import { expect, formatDate, formatDateRange, formatPounds, t, test } from '../support/test';

const photo = (number: number) => t('common.photo.numbered', { number });
const optional = (label: string) => t('common.optional', { label });

test('an owner lists a car, through a failed upload and a restart', async ({
  person,
  open,
  server,
}) => {
  const owner = await person({ verified: 'driver' });
  const phone = await open(owner, 'cars');
  await phone.tap(t('cars.mine.title'));
  await phone.sees(t('cars.mine.none'));
  await phone.tap(t('cars.listing.title'));
  await phone.fill(t('cars.fields.model'), 'Lada');
  await phone.tap(t('cars.listing.discard'));
  await phone.tapInDialog(t('common.remove'));
  await phone.tap(t('cars.listing.title'));
  await phone.tap(t('common.continue'));
  await phone.sees(t('errors.REQUIRED'));
  await phone.fill(t('cars.fields.model'), 'هيونداي إلنترا');
  await phone.fill(t('cars.fields.year'), '٢٠٢٢');
  await phone.review('list-car-basics');
  await phone.fill(optional(t('cars.fields.plate')), 'سصع ١٢٣٤');
  await phone.tap(t('common.continue'));

  await phone.page.route('**/photos', (route) => route.abort(), { times: 1 });
  await phone.choosePhoto(
    t('common.photo.library'),
    await blankImage(4000, 3000).jpeg().toBuffer(),
  );
  await phone.sees(t('errors.UNREACHABLE'));
  await phone.review('list-car-upload-failed');
  await phone.tap(t('common.photo.retry'));
  await phone.choosePhoto(t('common.photo.library'), (await drawnCar())[0]);
  await phone.tap(photo(2));
  await phone.review('list-car-photos');
  await phone.tap(t('common.photo.makeCover'));
  await phone.tap(t('cars.features.child_seat'));
  await phone.tap(t('common.continue'));

  await phone.fill(t('cars.fields.dailyRate'), '1,200');
  await phone.goTo('my-cars');
  await phone.tap(t('cars.listing.resume'));
  await phone.sees(t('cars.hints.earning', { amount: piastres(108_000), percent: 10 }));
  await phone.fill(optional(t('cars.fields.deposit')), '3000');
  await phone.fill(t('cars.fields.dailyKm'), '200');
  await phone.fill(t('cars.fields.extraKmRate'), '4');
  await phone.review('list-car-price');
  await phone.tap(t('cars.instantBooking'));
  await phone.tap(t('common.continue'));
  await choosePlace(phone, t('cars.fields.city'), 'alexandria');
  await phone.review('list-car-handover');
  await phone.tap(t('common.continue'));
  const wedding = daysOfNextMonth(server, 5, 5);
  await tapDay(phone, wedding.startDate);
  await phone.review('list-car-days');
  await phone.tap(t('cars.listing.publish'));
  await phone.sees(t('cars.mine.listed'));
  await expect(phone.control(t('cars.listing.title'))).toBeVisible();

  const { items } = await owner.call('listMyCars', {});
  const car = await owner.call('getCar', { id: items[0]!.id });
  expect(car).toMatchObject({
    year: 2022,
    plate: 'س ص ع 1234',
    features: ['child_seat'],
    dailyRate: 1200,
    deposit: 3000,
    dailyKm: 200,
    extraKmRate: 4,
    instantBooking: true,
    cityPlaceId: 'alexandria',
    calendar: [{ ...wedding, state: 'blocked' }],
  });
  const largePhoto = await fetch(server.url + car.photoUrls[1]);
  expect((await sharp(await largePhoto.arrayBuffer()).metadata()).width).toBe(1600);
});

test('an owner blocks and frees days, then edits, pauses and removes the car', async ({
  person,
  open,
  server,
}) => {
  const owner = await person({ verified: 'driver' });
  const renter = await person({ pounds: 6000 });
  const { id: carId, model } = await listCar(owner);
  const phone = await open(owner, 'my-cars');
  const seesDay = (date: string, state: 'rented' | 'blocked' | 'requested') =>
    expect(phone.control(`${formatDate(date)}: ${t(`cars.calendar.${state}`)}`)).toBeVisible();

  const [rented, requested] = [daysOfNextMonth(server, 10, 12), daysOfNextMonth(server, 20, 21)];
  const rental = await renter.call('requestRental', { body: { carId, ...rented } });
  await owner.call('acceptRental', { id: rental.id });
  await renter.call('requestRental', { body: { carId, ...requested } });
  await phone.sees(t('cars.mine.rentedOn', { days: formatDateRange(rented) }));
  await phone.sees(t('cars.mine.requests', { count: 1 }));
  await phone.review('my-cars');
  await phone.text(model).click();

  const holiday = daysOfNextMonth(server, 21, 25);
  await pickDays(phone, holiday);
  await seesDay(rented.startDate, 'rented');
  await seesDay(requested.startDate, 'requested');
  await phone.review('my-car');
  await phone.tap(t('cars.blocking.block', { days: formatDateRange(holiday) }));
  await phone.tapInDialog(t('cars.blocking.declineConfirm'));
  await seesDay(holiday.startDate, 'blocked');
  await expect(phone.control(formatDate(holiday.startDate))).not.toBeChecked();
  expect(await renter.call('getWallet', {})).toMatchObject({ held: 300_000 });

  const freed = daysOfNextMonth(server, 24, 25);
  await pickDays(phone, freed);
  await phone.tap(t('cars.blocking.free', { days: formatDateRange(freed) }));
  await expect(phone.control(formatDate(freed.endDate))).toHaveAccessibleName(
    formatDate(freed.endDate),
  );

  await phone.tap(t('cars.manage.edit'));
  await phone.fill(t('cars.fields.dailyRate'), '1500');
  await phone.review('edit-car');
  await phone.tap(t('common.save'));
  await phone.tap(t('cars.manage.remove'));
  await phone.tapInDialog(t('common.remove'));
  await phone.sees(t('errors.CAR_STILL_RENTED'));
  await phone.review('my-car-actions');
  await phone.tap(t('cars.manage.pause'));
  await phone.sees(t('cars.manage.resume'));
  await phone.tap(t('common.back'));
  await phone.sees(t('cars.mine.paused'));
  await phone.sees(formatPounds(pounds(1500)));
  expect((await owner.call('getCar', { id: carId })).calendar).toMatchObject([
    rented,
    daysOfNextMonth(server, 21, 23),
  ]);

  await renter.call('cancelRental', { id: rental.id, body: {} });
  await phone.text(model).click();
  await phone.tap(t('cars.manage.remove'));
  await phone.tapInDialog(t('common.remove'));
  await phone.sees(t('cars.mine.none'));
});
