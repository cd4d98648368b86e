import { listCar } from './cars';
import { createPerson, type Person, photoForm, type Traits } from './people';
import type { Server } from './server';

export const TERMS = {
  deposit: 2000,
  dailyKm: 100,
  extraKmRate: 5,
  plate: 'س ط ر 1234',
  handoverAddress: '9 شارع 233، دجلة، المعادي',
};

export async function ownerWithCar(server: Server, details: object = {}) {
  const owner = await createPerson(server, { name: 'هشام عبد الرحمن', verified: 'driver' });
  return { owner, car: await listCar(owner, { ...TERMS, ...details }) };
}

/** Three days at EGP 1000, starting in three days, for a renter who had EGP 10000. */
export async function confirmedRental(server: Server, traits: Traits = {}) {
  const { owner, car } = await ownerWithCar(server);
  const renter = await createPerson(server, { name: 'Mona Adel', pounds: 10_000, ...traits });
  const body = { carId: car.id, startDate: server.date(3), endDate: server.date(5) };
  const { id } = await renter.call('requestRental', { body });
  return { owner, renter, id, rental: await owner.call('acceptRental', { id }) };
}

/** The owner records the car's condition, and the renter confirms it. */
export async function changeHands(
  { owner, renter, id }: { owner: Person; renter: Person; id: string },
  stage: 'handover' | 'return',
  odometer: number,
) {
  const { fileUrl } = await owner.call('uploadRentalPhoto', { id, body: await photoForm() });
  const body = { stage, odometer, photoUrls: [fileUrl], fuelPercent: 100, licenceSeen: true };
  const recorded = await owner.call('recordInspection', { id, body });
  await renter.call('confirmInspection', { id, body: { inspectionId: recorded[stage]!.id } });
}

export const timeUntil = (server: Server, instant: string) =>
  Date.parse(instant) - server.now().getTime();
