import { DAY } from '@intercity/domain/durations';
import { choosePlace } from '../support/places';
import { expect, formatPounds, formatRoute, t, test } from '../support/test';

test('a transport job goes from request to payment', async ({ person, open, pass }) => {
  const mona = await person({ name: 'منى عبد الرحمن', pounds: 1000 });
  const samir = await person({ name: 'Samir Fawzy', verified: 'driver' });

  const requester = await open(mona, 'services');
  await requester.sees(t('services.lists.mine.emptyTitle'));
  await requester.review('services-empty');
  await requester.tap(t('services.form.title'));
  await choosePlace(requester, t('services.form.from'), 'cairo');
  await choosePlace(requester, t('services.form.to'), 'alexandria');
  await requester.fill(t('services.form.description'), 'ثلاجة وكرسيان، الدور الثالث');
  await requester.fill(t('services.form.budget'), '600.5');
  await requester.page.reload();
  await requester.tap(t('services.form.send'));
  await requester.sees(t('errors.NOT_A_WHOLE_NUMBER'));
  await requester.review('services-form');
  await requester.fill(t('services.form.budget'), '٦٠٠');
  await requester.tap(t('services.form.send'));
  await requester.sees(t('services.noOffers.title'));

  const driver = await open(samir, 'services');
  await driver.tap(t('services.lists.open.name'));
  await driver.review('services-open');
  await driver.tap(formatRoute('cairo', 'alexandria'));
  await driver.fill(t('services.offer.price'), '500');
  await driver.sees(t('services.offer.earning', { earning: 45_000, fee: 10 }));
  await driver.review('services-offer');
  await driver.tap(t('services.offer.send'));

  await requester.tap(t('services.offer.choose'));
  await requester.sees(t('wallet.pay.balance'));
  await requester.page.mouse.click(180, 20);
  await expect(requester.page.getByRole('dialog')).toHaveCount(0);
  await requester.review('services-offers');
  await requester.tap(t('services.offer.choose'));
  await requester.tapInDialog(t('services.offer.accept'));
  await driver.sees(t('services.status.accepted'));

  await pass(DAY);
  await driver.page.reload();
  await driver.tap(t('services.finish.driver.label'));
  await driver.tapInDialog(t('services.finish.driver.label'));
  await requester.doesNotSee(t('services.cancelJob.label'));
  await requester.review('services-job');
  await requester.tap(t('services.finish.requester.label'));
  await requester.tapInDialog(t('services.finish.requester.label'));
  await driver.seesFact(t('rentals.money.earned'), formatPounds(450));
  expect(await samir.call('getWallet', {})).toMatchObject({ balance: 45_000 });
});
