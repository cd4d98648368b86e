import { listCar } from '../../support/cars';
import { ok } from '../../support/client';
import { somePhoto } from '../../support/photos';
import { COMPLAINT, daysAhead, inspect, uploadEvidence } from '../../support/rentals';
import type { TestServer } from '../../support/test-server';
import type { Cast } from '../cast';
import { idOf } from './id-of';

const TERMS = {
  deposit: 500,
  dailyKm: 200,
  plate: 'ق ن د 9753',
  handoverAddress: '9 Road 9, Maadi',
};

export async function bookRentals(server: TestServer, { provider, customer }: Cast) {
  const book = async () => {
    const car = await listCar(provider, { ...TERMS, instantBooking: true });
    return idOf(customer.post('/rentals', { carId: car.id, ...daysAhead(server, 1, 2) }));
  };
  return {
    confirmed: await book(),
    disputed: await book(),
    inspected: await book(),
    extending: await book(),
    returned: await book(),
    claimed: await book(),
  };
}

export async function advanceRentals(
  server: TestServer,
  { provider, customer }: Cast,
  rentals: Awaited<ReturnType<typeof bookRentals>>,
) {
  const { confirmed, disputed, inspected, extending, returned, claimed } = rentals;
  const agreeOn = async (stage: string, id: string) =>
    ok(customer.post(`/rentals/${id}/inspection/confirm`, await inspect(provider, id, stage)));
  for (const id of [extending, returned, claimed]) await agreeOn('handover', id);
  for (const id of [returned, claimed]) await agreeOn('return', id);

  await ok(customer.post(`/rentals/${disputed}/no-show`, COMPLAINT));
  await ok(provider.post(`/rentals/${claimed}/claim`, { fuel: 200, note: 'Half a tank' }));
  for (const party of [customer, provider]) {
    await ok(party.post('/ratings', { rentalId: claimed, stars: 4, comment: 'تعامل محترم' }));
  }
  const { extension } = await ok(
    customer.post(`/rentals/${extending}/extension`, { endDate: server.clock.date(2) }),
  );

  const { fileUrl } = await ok(provider.upload('/photos', await somePhoto()));
  const listing = { ...TERMS, photoUrls: [fileUrl], blockedDates: [server.clock.date(20)] };
  const car: string = (await listCar(provider, listing)).id;
  const request = customer.post('/rentals', { carId: car, ...daysAhead(server, 3, 4) });

  return {
    car,
    rentals: { ...rentals, requested: await idOf(request) },
    extension: extension.id as string,
    inspection: (await inspect(provider, inspected, 'handover')).inspectionId as string,
    handoverPhoto: await uploadEvidence(provider, confirmed),
  };
}
