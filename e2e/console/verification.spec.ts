import { DOCUMENT_TYPES, IDENTITY_DOCUMENTS } from '@intercity/domain/documents';
import { appText, expect, t, test } from '../support/console';
import { photoForm } from '../support/people';

test('the verification queue is cleared from the keyboard, oldest first', async ({
  person,
  openConsole,
}) => {
  const applicant = async (name: string, types: readonly string[]) => {
    const someone = await person({ name });
    for (const type of types)
      await someone.call('uploadDocument', { body: await photoForm({ type }) });
    return someone;
  };
  const mona = await applicant('منى عبد الرحمن الشناوي', DOCUMENT_TYPES);
  const karim = await applicant('Karim Fathy', IDENTITY_DOCUMENTS);
  const desk = await openConsole('verification');
  const approveAll = (total: number) => desk.control(t('verification.approveAll', { total }));

  await expect(approveAll(5)).toBeEnabled();
  await desk.review('verification');
  await desk.press('3');
  await desk.press('z');
  await expect(
    desk.page.getByRole('dialog', { name: appText('account.documents.selfie.name') }),
  ).toBeVisible();
  await desk.tap(t('common.photo.rotate'));
  await desk.review('verification-zoom');
  await desk.press('z');
  await desk.press('a');
  await desk.sees(t('verification.genderNeeded'));
  await desk.press('f');
  await desk.press('a');

  await expect(approveAll(3)).toBeEnabled();
  expect(await mona.call('getMe', {})).toMatchObject({ driverVerified: true, gender: 'female' });
  await desk.press('2');
  await desk.press('r');
  await desk.press('1');
  await desk.review('verification-reject');
  await desk.press('Enter');
  await expect(desk.page.getByRole('dialog')).toHaveCount(0);
  await desk.press('m');
  await desk.press('y');
  await approveAll(1).click();
  await desk.sees(t('verification.empty'));
  expect((await karim.call('listDocuments', {})).items).toMatchObject([
    { status: 'approved' },
    { status: 'rejected', reason: 'blurry' },
    { status: 'approved' },
  ]);

  await desk.tap(t('common.pages.audit'));
  await expect(desk.row(t('audit.actions.document.approved'))).toHaveCount(7);
  await expect(desk.row(t('audit.actions.file.viewed'))).toHaveCount(8);
  await desk.review('audit');
});
