import { AN_IBAN } from '../../backend/test/support/payments';
import { expect, formatIban, formatPhone, formatRoute, t, test } from '../support/test';
import { postTrip } from '../support/trips';
import { seesWallet, startTopUp } from '../support/wallet';

test('declined and cancelled top-ups change nothing, and a lost reply credits once', async ({
  open,
  person,
}) => {
  const phone = await open(await person(), 'wallet');
  await phone.tap(t('wallet.actions.topUp'));
  await startTopUp(phone, 49);
  await phone.sees(t('errors.OUT_OF_RANGE', { min: 50, max: 10_000 }));

  await startTopUp(phone, '٥٠٠');
  await phone.tapInDialog(t('common.close'));
  await phone.tap(t('common.continue'));
  await phone.control(t('wallet.topUp.fail')).hover();
  await phone.review('payment-sheet');
  await phone.tapInDialog(t('wallet.topUp.fail'));
  await phone.sees(t('wallet.topUp.unchanged'));
  await phone.review('top-up');

  const payWithLostReply = async (pounds: number) => {
    await phone.page.route('**/confirm', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await phone.tap(t('common.continue'));
    await phone.tapInDialog(t('wallet.topUp.confirm', { amount: pounds * 100 }));
    await phone.tapInDialog(t('common.retry'));
  };
  await payWithLostReply(500);
  await seesWallet(phone, 500);
  await expect(phone.text(t('wallet.statement.status.failed'))).toHaveCount(2);

  await phone.goTo('top-up?needed=1200000');
  await phone.sees(t('wallet.topUp.several', { max: 10_000, total: 2 }));
  await payWithLostReply(10_000);
  await expect(phone.field(t('wallet.amount'))).toHaveValue('1500');
});

test('check 11: withdrawing 600 with 500 available is refused, and nothing is deducted', async ({
  open,
  person,
  server,
}) => {
  const trip = await postTrip(server, await person({ verified: 'driver' }));
  const rider = await person({ pounds: 1000, verified: 'identity' });
  await rider.call('bookSeats', { body: { tripId: trip.id, seats: 2 } });
  const phone = await open(rider, 'wallet');

  await phone.tap(t('wallet.actions.withdraw'));
  await phone.fill(t('wallet.amount'), '600');
  await phone.tap(formatPhone(rider.phone));
  await phone.tap(t('wallet.withdraw.submit'));
  await phone.sees(t('errors.MORE_THAN_AVAILABLE', { balance: 50_000 }));
  await phone.review('withdraw');
  expect(await rider.call('getWallet', {})).toMatchObject({ balance: 50_000, held: 50_000 });

  await phone.fill(t('wallet.amount'), '150.50');
  await phone.tap(t('wallet.withdraw.methods.bank'));
  await phone.fill(t('wallet.withdraw.account.bank'), AN_IBAN);
  await phone.tap(t('wallet.withdraw.submit'));
  await phone.tapInDialog(t('wallet.withdraw.confirm'));
  await phone.seesFact(t('wallet.withdrawal.earliest'), t('wallet.withdrawal.anyTime'));
  await phone.review('withdrawal');

  const [{ id }] = (await rider.call('listWithdrawals', {})).items;
  await (
    await server.operator()
  ).call('rejectWithdrawal', { id, body: { reason: 'wrong_account' } });
  await phone.sees(t('account.reasons.wrong_account'));
  await phone.tap(t('common.back'));
  await seesWallet(phone, 500, 500);
  await phone.review('wallet');

  await phone.tap(formatRoute('cairo', 'alexandria'));
  await expect(phone.page).toHaveURL(/bookings\//);
});

test.describe('with the transfer gateway', () => {
  test.use({
    permissions: ['clipboard-read', 'clipboard-write'],
    settings: {
      TOP_UP_GATEWAY: 'transfer',
      TRANSFER_HOLDER: 'Intercity LLC',
      TRANSFER_BANK: 'Banque Misr',
      TRANSFER_IBAN: AN_IBAN,
      TRANSFER_MOBILE_WALLET: '01001234567',
    },
  });

  test('a top-up waits in the wallet until an operator confirms it', async ({
    open,
    person,
    server,
  }) => {
    const phone = await open(await person(), 'wallet');
    await phone.tap(t('wallet.actions.topUp'));
    await startTopUp(phone, 750);
    await phone.tapInDialog(t('wallet.transfer.copy', { label: t('wallet.reference') }));
    await phone.sees(formatIban(AN_IBAN));
    await phone.review('transfer-sheet');
    const reference = await phone.page.evaluate(() => navigator.clipboard.readText());
    await phone.tapInDialog(t('wallet.transfer.sent'));
    await seesWallet(phone, 0);
    await phone.tap(t('wallet.transfer.awaited', { amount: 75_000 }));
    await phone.sees(t('wallet.topUp.status.pending'));
    await phone.review('transfer');

    const operator = await server.operator();
    const [{ id }] = (await operator.call('listTransfers', { query: { reference } })).items;
    await operator.call('confirmTransfer', { id, body: { bankReference: 'FT27001' } });
    await phone.sees(t('wallet.topUp.status.done'));
    await phone.tap(t('common.back'));
    await seesWallet(phone, 750);
  });
});
