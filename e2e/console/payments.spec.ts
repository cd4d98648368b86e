import { readFile } from 'node:fs/promises';
import { piastres } from '@intercity/domain/money';
import { PAYOUT_RESERVATION } from '@intercity/domain/withdrawals';
import { bookSeats } from '../support/bookings';
import { expect, reasonText, t, test } from '../support/console';
import type { Person } from '../support/people';
import { postTrip } from '../support/trips';

const amount = piastres(20_000);
const balanceOf = async (person: Person) => (await person.call('getWallet', {})).balance;

test('withdrawals are paid in a run, held back or rejected, and the books balance', async ({
  server,
  person,
  pass,
  openConsole,
}) => {
  const first = await person({ name: 'سلمى إبراهيم', pounds: 1000 });
  const driver = await person({ name: 'Hany Adel', verified: 'driver' });
  const second = await person({ name: 'Omar Said', pounds: 200 });
  const third = await person({ name: 'Nour Ali', pounds: 200 });
  const trip = await postTrip(server, driver, { autoAccept: true });
  await bookSeats(first, trip);
  await driver.call('startTrip', { id: trip.id });
  await driver.call('completeTrip', { id: trip.id });
  for (const someone of [first, driver, second, third]) {
    await someone.call('requestWithdrawal', {
      body: { amount, method: 'bank', accountDetails: 'EG380019000500000000263180002' },
    });
  }
  const mona = { email: 'mona@example.com', password: 'twelve or more letters' };
  await (await server.operator()).call('addOperator', { body: { name: 'Mona', ...mona } });
  const desk = await openConsole('withdrawals');
  const colleague = await openConsole('', { as: mona });
  await colleague.sees(t('overview.withdrawals'));
  await colleague.review('overview');
  await colleague.text(t('overview.withdrawals')).click();
  await expect(desk.row(driver.name)).toContainText(t('payments.notYet'));
  await desk.review('withdrawals');

  await colleague.tapInRow(first.name, t('payments.pay'));
  await expect(desk.row(first.name)).toContainText(t('payments.reservation.underWay'));
  await expect(desk.row(first.name).getByRole('button')).toHaveCount(0);
  await pass(PAYOUT_RESERVATION);
  await desk.page.reload();
  await desk.tapInRow(first.name, t('payments.pay'));
  await desk.sees(t('payments.reservation.inherited', { operatorName: 'Mona' }));
  await expect(colleague.page.getByRole('dialog').getByRole('alert')).toBeVisible();
  for (const payee of [first, second]) {
    await expect(desk.page.getByRole('dialog')).toContainText(payee.name);
    await desk.page.keyboard.type(`FT-${payee.phone.slice(-4)}\n`);
  }
  await colleague.sees(t('common.takenByOther'));
  await expect(desk.page.getByRole('dialog')).toContainText(third.name);
  await desk.review('withdrawal-pay');
  await desk.press('Escape');

  await desk.tapInRow(third.name, t('common.reject'));
  await desk.tap(reasonText('wrong_account'));
  await desk.tapInDialog(t('payments.rejectAndRefund'));
  await expect(desk.row(third.name)).toHaveCount(0);
  expect([await balanceOf(second), await balanceOf(third)]).toEqual([0, amount]);

  await desk.tap(t('common.pages.books'));
  await desk.sees(t('books.balanced'));
  await desk.review('books');
  await desk.page.getByRole('radio', { name: t('books.sheets.withdrawals') }).click();
  const [download] = await Promise.all([
    desk.page.waitForEvent('download'),
    desk.tap(t('books.download')),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/"سلمى إبراهيم",200,.*"paid"/);
});

test.describe('with top-ups by transfer', () => {
  test.use({ settings: { TOP_UP_GATEWAY: 'transfer' } });

  test('one bank reference credits once', async ({ person, openConsole }) => {
    const [payer, other] = [
      await person({ name: 'ياسمين فؤاد' }),
      await person({ name: 'Tarek Nabil' }),
    ];
    const desk = await openConsole('transfers');
    await desk.sees(t('payments.noTransfers'));
    await payer.call('createTopUp', { body: { amount } });
    const { reference } = await other.call('createTopUp', { body: { amount } });
    await desk.sees(reference);
    await desk.review('transfers');

    for (const { name } of [payer, other]) {
      await desk.tapInRow(name, t('payments.credit'));
      await desk.fill(t('payments.bankReference'), 'IPN-778899');
      await desk.tapInDialog(t('payments.credit'));
    }
    await expect(desk.page.getByRole('dialog').getByRole('alert')).toBeVisible();
    await desk.press('Escape');
    await desk.tapInRow(other.name, t('common.reject'));
    await desk.tap(reasonText('not_received'));
    await desk.tapInDialog(t('payments.refuse'));
    await desk.fill(t('payments.findTransfer'), reference);
    await expect(desk.row(other.name)).toContainText(t('payments.transferStatus.failed'));
    expect([await balanceOf(payer), await balanceOf(other)]).toEqual([amount, 0]);
  });
});
