import { MINUTE } from '@intercity/domain/durations';
import { expect, t, test } from '../support/test';
import { seesWallet } from '../support/wallet';

test('check 1: a new number signs in to an empty wallet and no trips', async ({ open, server }) => {
  const phone = await open();
  await phone.fill(t('common.signIn.phone'), '0100');
  await phone.tap(t('common.signIn.sendCode'));
  await phone.sees(t('errors.INVALID_PHONE'));
  await phone.review('welcome');

  await phone.fill(t('common.signIn.phone'), '٠١٠٠١٢٣٤٥٦٧');
  await phone.tap(t('common.signIn.sendCode'));
  await phone.sees(/010\s0123\s4567/);
  await phone.review('code');
  // The app may be closed while its owner reads the message.
  await phone.page.reload();
  await phone.fill(t('common.signIn.code'), await server.codeSentTo('+201001234567'));
  await phone.fill(t('common.signIn.name'), 'منى حسن');
  await phone.review('name');
  await Promise.all([phone.page.waitForResponse(/push-token/), phone.tap(t('common.continue'))]);
  await phone.tap(t('common.tabs.Wallet'));

  await phone.page.reload();
  await seesWallet(phone, 0);
  await phone.sees(t('wallet.statement.emptyTitle'));
  await phone.review('home');

  await phone.tap(t('common.tabs.Trips'));
  await phone.tap(t('trips.mine.title'));
  for (const role of ['riding', 'driving']) {
    await phone.tap(t(`trips.mine.${role}`));
    await phone.sees(t(`trips.mine.${role}Empty`));
  }
});

test('five wrong codes lead to a wait', async ({ open, server }) => {
  const phone = await open();
  await phone.fill(t('common.signIn.phone'), '01001234567');
  await phone.tap(t('common.signIn.sendCode'));
  const code = await server.codeSentTo('+201001234567');
  await phone.fill(t('common.signIn.code'), code === '000000' ? '000001' : '000000');
  await phone.sees(t('errors.WRONG_CODE'));

  for (let attempt = 2; attempt <= 5; attempt++) {
    await Promise.all([phone.page.waitForResponse(/verify/), phone.tap(t('common.signIn.verify'))]);
    await phone.sees(t('errors.WRONG_CODE'));
  }
  await phone.tap(t('common.signIn.verify'));
  await phone.sees(t('errors.SIGN_IN_LOCKED', { minutes: 15 }));
});

test('a server fault offers Retry and keeps what was typed', async ({ open, pass }) => {
  const phone = await open();
  await phone.page.route('**/auth/otp/request', (route) => route.fulfill({ status: 502 }), {
    times: 1,
  });
  await phone.fill(t('common.signIn.phone'), '01001234567');
  await phone.tap(t('common.signIn.sendCode'));
  await phone.tap(t('common.retry'));
  await phone.sees(t('common.signIn.codeSent', { phone: '+201001234567' }));

  await expect(phone.control(t('common.signIn.resend'))).toBeDisabled();
  await pass(MINUTE);
  await phone.tap(t('common.signIn.resend'));
  await phone.sees(t('common.signIn.resent'));
});

test('the app shows when it is offline, also after a restart', async ({ open, person }) => {
  const phone = await open(await person());
  await phone.tap(t('common.tabs.Profile'));
  await phone.setOffline(true);
  await phone.sees(t('common.offline.badge'));
  await phone.setOffline(false);
  await phone.doesNotSee(t('common.offline.badge'));

  await phone.restartOffline();
  await phone.sees(t('common.offline.badge'));
});
