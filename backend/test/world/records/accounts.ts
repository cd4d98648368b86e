import { TopUp } from '../../../src/top-ups/top-up.entity';
import { ok } from '../../support/client';
import { toBank } from '../../support/payments';
import { somePhoto } from '../../support/photos';
import type { TestServer } from '../../support/test-server';
import { type Cast, USERS } from '../cast';
import { idOf } from './id-of';

export async function addAccountRecords(server: TestServer, cast: Cast) {
  const photo = await somePhoto();
  for (const user of USERS) {
    await ok(cast[user].patch('/me', { email: `${user}@mail.example` }));
    await ok(cast[user].put('/me/push-token', { token: `push-token-of-${user}` }));
  }
  await ok(cast.newcomer.upload('/documents', photo, { type: 'selfie' }));
  const { id, fileUrl } = await ok(
    cast.newcomer.upload('/documents', photo, { type: 'national_id_front' }),
  );

  const phone = '+201155550000';
  await ok(server.anonymous.post('/auth/otp/request', { phone }));
  return {
    document: { id: id as string, fileId: fileUrl.split('/').pop() as string },
    signIn: { phone, code: server.codes.get(phone)! },
  };
}

export async function addPayments(server: TestServer, { customer }: Cast) {
  const topUp = (key: string) =>
    idOf(customer.post('/top-ups', { amount: 20_000 }).set('Idempotency-Key', key));
  const topUps = { paid: await topUp('1'), open: await topUp('2'), transfer: await topUp('3') };
  await ok(customer.post(`/top-ups/${topUps.paid}/confirm`));
  // A server has one gateway, and the other's routes need a record too.
  await server.db.update(TopUp, { id: topUps.transfer }, { gateway: 'transfer', expiresAt: null });

  return { topUps, withdrawal: await idOf(customer.post('/withdrawals', toBank(10_000))) };
}
