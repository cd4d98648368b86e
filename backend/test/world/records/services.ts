import { ok } from '../../support/client';
import { someServiceRequest } from '../../support/services';
import type { TestServer } from '../../support/test-server';
import type { Cast } from '../cast';
import { idOf } from './id-of';

export async function addServices(server: TestServer, { provider, customer }: Cast) {
  const ask = () => idOf(customer.post('/service-requests', someServiceRequest(server, 1)));
  const offerFor = (id: string) =>
    idOf(provider.post(`/service-requests/${id}/offers`, { price: 500, message: 'I have a van' }));

  const jobs = {
    open: await ask(),
    offered: await ask(),
    accepted: await ask(),
    done: await ask(),
  };
  for (const id of [jobs.accepted, jobs.done]) {
    await ok(customer.post(`/offers/${await offerFor(id)}/accept`));
  }
  await ok(customer.post(`/service-requests/${jobs.done}/complete`));
  return { jobs, offer: await offerFor(jobs.offered) };
}
