import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import { ok } from './client';
import type { TestServer } from './test-server';

export const someServiceRequest = (server: TestServer, daysAhead = 3) => ({
  originPlaceId: 'cairo',
  destPlaceId: 'alexandria',
  date: addDays(cairoDate(server.clock.now()), daysAhead),
  description: 'A fridge and two chairs',
  budget: 600,
});

/** A job at EGP 500, held from a requester who had EGP 1000. */
export async function acceptedJob(server: TestServer, daysAhead?: number) {
  const requester = await server.person({ pounds: 1000 });
  const driver = await server.person({ verified: 'driver' });
  const { id } = await ok(
    requester.post('/service-requests', someServiceRequest(server, daysAhead)),
  );
  const path = `/service-requests/${id}`;
  const offer = await ok(driver.post(`${path}/offers`, { price: 500, message: 'I have a van' }));
  await ok(requester.post(`/offers/${offer.id}/accept`));
  return { requester, driver, id, path };
}
