import { DOCUMENT_TYPES } from '@intercity/domain/documents';
import { ok } from '../../support/client';
import { somePhoto } from '../../support/photos';
import { OPERATOR, type TestServer } from '../../support/test-server';
import type { Cast } from '../cast';
import { idOf } from './id-of';

export const RUNNING_COSTS = { fuelPerLitre: 2400, litresPer100Km: 7.5, wearPerKm: 200 };

export async function addOperations(
  server: TestServer,
  { customer, provider }: Cast,
  paidBookingId: string,
) {
  const operator = await server.operator();
  const suspendSomeone = async () => {
    const person = await server.person();
    await ok(operator.post(`/admin/users/${person.id}/suspend`, { reason: 'A forged licence' }));
    return person;
  };

  for (const type of DOCUMENT_TYPES) {
    const id = await idOf(provider.upload('/documents', await somePhoto(), { type }));
    await ok(operator.post(`/admin/documents/${id}/approve`, { gender: 'male' }));
  }
  await ok(operator.put('/admin/price-guide', RUNNING_COSTS));
  await ok((await suspendSomeone()).delete('/me'));

  const subject = { kind: 'booking', id: paidBookingId };
  const report = { subject, reason: 'payment', note: 'He asked for cash as well.' };
  const colleague = { ...OPERATOR, name: 'Rania', email: 'rania@example.com' };
  return {
    approvedDocument: (await ok(provider.get('/documents'))).items[0].id as string,
    report: await idOf(customer.post('/reports', report)),
    colleague: await idOf(operator.post('/admin/operators', colleague)),
    suspendedUser: (await suspendSomeone()).id,
  };
}
