import { IDENTITY_DOCUMENTS } from '@intercity/domain/documents';
import { type Phone, review } from '../support/phone';
import { expect, formatPhone, t, test } from '../support/test';
import { postTrip } from '../support/trips';

async function sendDocument(phone: Phone, type: string) {
  await phone.tap(t('account.verification.add', { name: t(`account.documents.${type}.name`) }));
  await phone.choosePhoto(t('common.photo.library'));
}

test('a person is verified after a lost upload and a rejected photo', async ({
  open,
  person,
  server,
}) => {
  const [mona, operator] = [await person(), await server.operator()];
  const documents = async () => (await mona.call('listDocuments', {})).items;
  const phone = await open(mona, 'wallet');
  await phone.tap(t('account.banner.none'));
  await phone.sees(t('account.documentStatus.missing'));
  await phone.review('verification-start');

  await phone.page.route('**/documents', (route) => route.abort(), { times: 1 });
  await sendDocument(phone, IDENTITY_DOCUMENTS[0]);
  await phone.tap(t('common.retry'));
  for (const type of IDENTITY_DOCUMENTS.slice(1)) await sendDocument(phone, type);
  await phone.sees(t('account.verification.inReview'));
  await phone.tap(t('common.done'));
  await phone.sees(t('account.banner.pending'));

  const [, , selfie] = await documents();
  await operator.call('rejectDocument', { id: selfie.id, body: { reason: 'blurry' } });
  await phone.sees(t('account.banner.rejected'));
  await phone.tap(`${t('account.notifications.title')} (1)`);
  await phone.control(t('account.notifications.new')).hover();
  await phone.review('notifications');
  await phone.tap(t('notices.document_rejected'));
  await phone.sees(t('account.reasons.blurry'));
  await phone.review('verification-rejected');

  await sendDocument(phone, 'selfie');
  await phone.tap(t('common.done'));
  for (const { id } of await documents()) await operator.call('approveDocument', { id, body: {} });
  await expect(phone.control(t('notices.identity_verified'))).toBeVisible();
  await expect.poll(() => mona.call('countUnreadNotifications', {})).toEqual({ count: 0 });
  await phone.tap(t('common.back'));
  await phone.tap(t('common.tabs.Profile'));
  await phone.sees(t('account.stage.verified'));
  await phone.doesNotSee(t('account.banner.pending'));
});

test('a person edits their profile, reads about privacy and signs out', async ({
  open,
  person,
}) => {
  const mona = await person();
  const phone = await open(mona, 'profile');
  await phone.tap(t('account.profile.edit'));
  await phone.fill(t('common.signIn.name'), 'منى عبد الرحمن الشرقاوي');
  await phone.fill(t('common.optional', { label: t('common.signIn.email') }), 'mona@example.com');
  await phone.tap(t('account.profile.addPhoto'));
  await phone.choosePhoto(t('common.photo.library'));
  await phone.sees(t('account.profile.changePhoto'));
  await phone.review('edit-profile');
  await phone.tap(t('common.save'));
  await phone.sees('mona@example.com');
  await phone.review('profile');

  const [privacy] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.tap(t('account.profile.privacy')),
  ]);
  await expect(privacy.getByRole('heading', { level: 1 })).toContainText(t('common.appName'));
  await review(privacy, 'privacy');
  await privacy.close();

  await phone.tap(t('account.signOut.title'));
  await phone.tapInDialog(t('account.signOut.title'));
  await phone.sees(t('common.signIn.phoneHint'));
  await expect.poll(() => mona.call('getMe', {}).catch(({ status }) => status)).toBe(401);
});

test('deleting an account waits for an open trip, then settles the balance', async ({
  open,
  person,
  server,
}) => {
  const driver = await person({ verified: 'driver', pounds: 60 });
  const trip = await postTrip(server, driver);
  const phone = await open(driver, 'profile');
  await phone.tap(t('account.deletion.title'));
  await phone.sees(t('errors.STILL_DRIVING'));
  await phone.review('deletion-blocked');

  await driver.call('cancelTrip', { id: trip.id, body: {} });
  await phone.page.reload();
  await phone.tap(formatPhone(driver.phone));
  await phone.review('deletion-balance');
  await phone.tap(t('account.deletion.withdraw', { amount: 6000 }));
  await phone.tapInDialog(t('account.deletion.closing.confirm'));
  await phone.sees(t('account.deletion.closing.keep'));
  await phone.tap(t('common.back'));
  await phone.tap(t('account.deletion.closing.title'));

  const [{ id }] = (await driver.call('listWithdrawals', {})).items;
  await (await server.operator()).call('rejectWithdrawal', { id, body: { reason: 'over_limit' } });
  await phone.tap(t('account.deletion.giveUp'));
  await phone.tap(t('account.deletion.submit'));
  await phone.sees(t('account.deletion.finalWithLoss', { balance: 6000 }));
  await phone.tapInDialog(t('account.deletion.confirm'));
  await phone.sees(t('common.signIn.phoneHint'));
  await expect(driver.call('getMe', {})).rejects.toMatchObject({ status: 401 });
});
