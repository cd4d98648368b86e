import type { Phone } from './phone';
import type { Server } from './server';
import { t } from './test';

/** Signs in through the screens. A new account also gives its name. */
export async function signIn(phone: Phone, server: Server, number: string, newName?: string) {
  await phone.fill(t('common.signIn.phone'), number);
  await phone.tap(t('common.signIn.sendCode'));
  await phone.fill(t('common.signIn.code'), await server.codeSentTo(number));
  if (!newName) return;
  await phone.fill(t('common.signIn.name'), newName);
  await phone.tap(t('common.continue'));
}
