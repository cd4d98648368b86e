import { type Client, ok } from './client';

export const AN_IBAN = 'EG380019000500000000263180002';

export const toBank = (amount: number) => ({ amount, method: 'bank', accountDetails: AN_IBAN });

/** Each transaction as `[type, amount, status]`, newest first. */
export async function statementOf(person: Client) {
  const { items } = await ok(person.get('/wallet/transactions'));
  return items.map(({ type, amount, status }) => [type, amount, status]);
}
