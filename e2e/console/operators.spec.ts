import { appText, expect, t, test } from '../support/console';
import { OPERATOR } from '../support/server';

test('an operator signs in, adds a colleague, and disables them', async ({ openConsole }) => {
  const mona = { email: 'mona@example.com', password: 'her first long password' };
  const other = await openConsole('operators', { signedOut: true });
  await other.fill(t('common.email'), mona.email);
  await other.fill(t('common.password'), mona.password);
  await other.tap(t('common.signIn'));
  await other.sees(appText('errors.WRONG_PASSWORD'));
  await other.review('sign-in');

  const desk = await openConsole('operators');
  await desk.tap(t('team.add'));
  await desk.fill(t('team.name'), 'منى حسن');
  await desk.fill(t('common.email'), mona.email);
  await desk.fill(t('common.password'), mona.password);
  await desk.tapInDialog(t('team.add'));
  await desk.tapInRow(OPERATOR.email, t('team.changePassword'));
  await desk.fill(t('team.currentPassword'), OPERATOR.password);
  await desk.fill(t('team.newPassword'), 'a newer and longer password');
  await desk.tapInDialog(t('team.changePassword'));
  await desk.sees(t('team.passwordChanged'));
  await desk.review('operators');

  await other.tap(t('common.signIn'));
  await other.sees(OPERATOR.email);
  await desk.tapInRow(mona.email, t('team.disable'));
  await other.sees(t('common.signInHint'));
  await desk.tap(t('common.signOut'));
  await desk.sees(t('common.signInHint'));
});

test('the price guide is edited through a failure and a lost connection', async ({
  server,
  openConsole,
  locale,
}) => {
  const desk = await openConsole('users');
  await desk.page.route('**/price-guide', (route) => route.fulfill({ status: 503 }));
  await desk.tap(t('common.pages.priceGuide'));
  await desk.sees(appText('errors.INTERNAL_ERROR'));
  await desk.page.unrouteAll();
  await desk.tap(appText('common.retry'));
  await desk.fill(t('priceGuide.fuelPerLitre'), '٢٤٫٥');
  await desk.review('price-guide');

  await desk.setOffline(true);
  await desk.sees(t('common.offline'));
  await expect(desk.control(appText('common.save'))).toBeDisabled();
  await desk.setOffline(false);
  await desk.tap(appText('common.save'));
  await desk.sees(appText('common.saved'));
  expect(await (await server.operator()).call('getPriceGuide', {})).toMatchObject({
    fuelPerLitre: 2450,
  });

  const [otherLanguage, itsDirection] =
    locale === 'ar-EG' ? ['English', 'ltr'] : ['العربية', 'rtl'];
  await desk.tap(otherLanguage);
  await desk.page.reload();
  await desk.doesNotSee(t('common.pages.priceGuide'));
  await expect(desk.page.locator('html')).toHaveAttribute('dir', itsDirection);
});
