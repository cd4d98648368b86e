import { listCar } from './cars';
import { type Client, ok } from './client';
import { somePhoto } from './photos';
import type { TestServer } from './test-server';

export const COMPLAINT = { note: 'That is not how it happened.' };

/** Days counted from today, both ends included. */
export function daysAhead(server: TestServer, first: number, last: number) {
  return { startDate: server.clock.date(first), endDate: server.clock.date(last) };
}

export function passUntil(server: TestServer, instant: string, beyond = 0) {
  return server.pass(Date.parse(instant) + beyond - server.clock.now().getTime());
}

export async function uploadEvidence(by: Client, rentalId: string): Promise<string> {
  return (await ok(by.upload(`/rentals/${rentalId}/photos`, await somePhoto()))).fileUrl;
}

/** Returns what the other side must send to answer the record. */
export async function inspect(by: Client, rentalId: string, stage: string, details: object = {}) {
  const photoUrls = [await uploadEvidence(by, rentalId)];
  const record = { stage, photoUrls, odometer: 50_000, fuelPercent: 100, ...details };
  const rental = await ok(by.post(`/rentals/${rentalId}/inspection`, record));
  return { inspectionId: rental[stage].id };
}

/** Three days at EGP 1000, starting in three days, for a licensed renter who has EGP 10000. */
export async function requestedRental(server: TestServer, carDetails: object = {}) {
  const owner = await server.person({ verified: 'driver' });
  const renter = await server.person({ verified: 'licence', pounds: 10_000 });
  const car = await listCar(owner, carDetails);
  const rental = await ok(renter.post('/rentals', { carId: car.id, ...daysAhead(server, 3, 5) }));
  const path = `/rentals/${rental.id}`;
  return { owner, renter, car, rental, path, latest: () => ok(renter.get(path)) };
}

export async function confirmedRental(server: TestServer, carDetails?: object) {
  const deal = await requestedRental(server, carDetails);
  return { ...deal, rental: await ok(deal.owner.post(`${deal.path}/accept`)) };
}

/** Moves the clock to the pickup. */
export async function activeRental(server: TestServer, carDetails?: object) {
  const deal = await confirmedRental(server, carDetails);
  await passUntil(server, deal.rental.pickupAt);
  const record = await inspect(deal.owner, deal.rental.id, 'handover');
  return { ...deal, rental: await ok(deal.renter.post(`${deal.path}/inspection/confirm`, record)) };
}

/** Moves the clock to the return. */
export async function returnedRental(
  server: TestServer,
  carDetails?: object,
  { lateBy = 0, km = 0 } = {},
) {
  const deal = await activeRental(server, carDetails);
  await passUntil(server, deal.rental.returnAt, lateBy);
  const record = await inspect(deal.renter, deal.rental.id, 'return', { odometer: 50_000 + km });
  return { ...deal, rental: await ok(deal.owner.post(`${deal.path}/inspection/confirm`, record)) };
}

export async function openDisputes(server: TestServer, rentalId: string) {
  const cases = await server.db.rows(
    `SELECT reason FROM cases WHERE "subjectId" = $1 AND status = 'open' ORDER BY id`,
    [rentalId],
  );
  return cases.map(({ reason }) => reason);
}

export function ruling(operator: Client, rentalId: string, decision: object) {
  const resolution = 'Decided on the photos and the chat.';
  return operator.post(`/admin/rentals/${rentalId}/ruling`, { resolution, ...decision });
}
