import { DAY, HOUR } from '@intercity/domain/durations';
import { formatChange } from '../../mobile/src/i18n/lines';
import { t as consoleText, expect, test } from '../support/console';
import type { Phone } from '../support/phone';
import { changeHands, confirmedRental, ownerWithCar, TERMS, timeUntil } from '../support/rentals';
import { formatPounds, t } from '../support/test';

async function addPhoto(phone: Phone) {
  await phone.choosePhoto(t('common.photo.library'));
  await phone.control(t('common.photo.numbered', { number: 1 })).waitFor();
}

async function describeCar(phone: Phone, stage: string, odometer: string, fuel: string) {
  await phone.tap(t(`rentals.stages.${stage}.record`));
  await addPhoto(phone);
  await phone.fill(t('rentals.condition.odometer'), odometer);
  await phone.tap(fuel);
}

test('a listed car is rented, extended and returned, then paid for and its deposit released', async ({
  person,
  open,
  server,
  pass,
}) => {
  const { owner: hisham, car } = await ownerWithCar(server);
  const mona = await person({ name: 'Mona Adel', pounds: 10_000 });
  const owner = await open(hisham, 'my-rentals?role=owner');
  const renter = await open(
    mona,
    `cars/${car.id}?startDate=${server.date(1)}&endDate=${server.date(3)}`,
  );

  await test.step('request and accept', async () => {
    await owner.sees(t('rentals.mine.none.current'));
    await renter.tap(t('cars.detail.book'));
    await renter.tapInDialog(t('rentals.book.request.action'));
    await renter.sees(t('rentals.phases.requested.title'));
    await renter.doesNotSee(TERMS.handoverAddress);
    await owner.sees(t('rentals.licence.unchecked'));
    await owner.review('my-rentals');
    await owner.tap(t('rentals.answer.accept'));
    await renter.sees(TERMS.handoverAddress);
    await pass(DAY);
    await Promise.all([owner.page.reload(), renter.page.reload()]);
    await renter.control(t('rentals.stages.handover.record')).waitFor();
    await renter.review('rental');
  });

  await test.step('hand over', async () => {
    await owner.tap(t('rentals.phases.pickup.title'));
    await describeCar(owner, 'handover', '٥٠٬٠٠٠', '100%');
    await owner.review('rental-inspection');
    await owner.page.reload();
    await owner.tap(t('rentals.condition.send'));
    await owner.sees(t('errors.LICENCE_NOT_SEEN'));
    await owner.tap(t('rentals.licence.confirm'));
    await owner.page.route('**/inspection', (route) => route.fetch().then(() => route.abort()));
    await owner.tap(t('rentals.condition.send'));
    await owner.sees(t('rentals.phases.handover_sent.title'));
    await renter.tap(t('rentals.stages.handover.review'));
    await renter.seesFact(t('rentals.condition.odometer'), t('common.units.km', { km: '50,000' }));
    await renter.tap(t('rentals.stages.handover.confirm'));
    await owner.sees(t('rentals.phases.active.title'));
  });

  await test.step('extend', async () => {
    await renter.tap(t('rentals.extension.ask'));
    await renter.tapInDialog(t('common.increase', { label: t('rentals.extension.days') }));
    await renter.seesFact(t('rentals.money.toHold'), formatPounds(2000));
    await renter.review('rental-extension');
    await renter.tapInDialog(t('rentals.book.request.action'));
    await owner.seesFact(t('rentals.extension.earning'), formatPounds(1800));
    await owner.tap(t('rentals.answer.accept'));
    await owner.seesFact(t('rentals.money.willEarn'), formatPounds(4500));
  });

  await test.step('return', async () => {
    await pass(4 * DAY);
    await describeCar(renter, 'return', '50480', '75%');
    await renter.tap(t('rentals.condition.send'));
    await owner.tap(t('rentals.stages.return.review'));
    await owner.seesFact(t('rentals.condition.driven'), t('common.units.km', { km: 480 }));
    await owner.review('rental-condition');
    await owner.tap(t('rentals.stages.return.confirm'));
    await owner.seesFact(t('rentals.money.earned'), formatPounds(4500));
    await owner.goTo('my-rentals?role=owner');
    await owner.seesFact(t('rentals.earnings.earned'), formatPounds(4500));
  });

  await test.step('release the deposit and print', async () => {
    await renter.seesFact(t('rentals.money.depositHeld'), formatChange(-200_000));
    await pass(2 * DAY);
    await renter.seesFact(t('rentals.money.depositBack'), formatChange(-200_000));
    expect(await mona.call('getWallet', {})).toMatchObject({ balance: 500_000, held: 0 });

    await renter.tap(t('rentals.summary.print'));
    const summary = renter.page.frameLocator('iframe');
    for (const text of ['Car rental summary', 'ملخص إيجار سيارة', '50,480', TERMS.plate]) {
      await expect(summary.locator('body')).toContainText(text);
    }
    await expect(summary.locator('img')).toHaveCount(2);
  });
});

test('a disputed claim is decided by an operator with the evidence in view', async ({
  open,
  openConsole,
  server,
  pass,
}) => {
  const deal = await confirmedRental(server);
  await pass(timeUntil(server, deal.rental.pickupAt));
  await changeHands(deal, 'handover', 50_000);
  await pass(timeUntil(server, deal.rental.returnAt) + 3 * HOUR);
  await changeHands(deal, 'return', 50_440);

  const owner = await open(deal.owner, `rentals/${deal.id}`);
  await owner.tap(t('rentals.claim.make'));
  await owner.seesFact(t('rentals.claim.total'), formatPounds(1200));
  await owner.fill(t('rentals.claim.damage'), '700');
  await owner.review('rental-claim');
  await owner.tap(t('rentals.claim.send'));
  await owner.sees(t('errors.DAMAGE_NOT_DESCRIBED'));
  await owner.fill(t('rentals.complaint.note'), 'خدش عميق في الباب الخلفي');
  await owner.tap(t('rentals.claim.send'));
  await owner.control(t('rentals.claim.withdraw')).waitFor();

  const renter = await open(deal.renter, `rentals/${deal.id}`);
  await renter.seesFact(t('rentals.claim.total'), formatPounds(1900));
  await renter.review('rental-claimed');
  await renter.tap(t('rentals.dispute'));
  await renter.fill(t('rentals.complaint.note'), 'The scratch is in the handover photo.');
  await addPhoto(renter);
  await renter.tapInDialog(t('rentals.complaint.send'));
  await owner.sees('The scratch is in the handover photo.');
  await owner.review('rental-disputed');

  const desk = await openConsole('cases');
  await desk.tap(consoleText('cases.reasons.claim_disputed'));
  await desk.sees('The scratch is in the handover photo.');
  for (const stage of ['handover', 'return']) {
    await expect(desk.page.getByAltText(t(`rentals.stages.${stage}.photos`))).toBeVisible();
  }
  await desk.fill(consoleText('rentalCase.award'), '1200');
  await desk.fill(consoleText('rentalCase.reasons'), 'The scratch was already there.');
  await desk.review('console-rental-case');
  await desk.tap(consoleText('rentalCase.decide'));

  await renter.sees('The scratch was already there.');
  await renter.seesFact(t('rentals.money.depositBack'), formatChange(-80_000));
  await owner.seesFact(t('rentals.money.earned'), formatPounds(3900));
});
