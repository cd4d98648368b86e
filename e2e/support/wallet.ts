import type { Phone } from './phone';
import { formatPounds, t } from './test';

/** On the Wallet tab, in whole EGP. */
export async function seesWallet(phone: Phone, balance: number, held = 0) {
  await phone.seesFact(t('wallet.available'), formatPounds(balance));
  await phone.seesFact(t('wallet.held'), formatPounds(held));
}

export async function startTopUp(phone: Phone, pounds: number | string) {
  await phone.fill(t('wallet.amount'), String(pounds));
  await phone.tap(t('common.continue'));
}

/** From the Top up screen, through the local gateway. */
export async function payTopUp(phone: Phone, pounds: number) {
  await startTopUp(phone, pounds);
  await phone.tapInDialog(t('wallet.topUp.confirm', { amount: pounds * 100 }));
  await phone.sees(t('wallet.topUp.added', { amount: pounds * 100 }));
}
