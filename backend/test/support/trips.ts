import { type Client, ok } from './client';
import type { TestServer } from './test-server';
import { CAIRO_TO_ALEXANDRIA, SOME_VEHICLE } from './trip-examples';

export function addVehicle(owner: Client, changes: object = {}) {
  return ok(owner.post('/vehicles', { ...SOME_VEHICLE, ...changes }));
}

/** Cairo to Alexandria tomorrow at 10:00, with 3 seats at EGP 250, in a new eight-seat vehicle. */
export async function tripRequest(server: TestServer, driver: Client, changes: object = {}) {
  const { id: vehicleId } = await addVehicle(driver, { seats: 8 });
  return {
    ...CAIRO_TO_ALEXANDRIA,
    vehicleId,
    departAt: `${server.clock.date(1)}T10:00`,
    ...changes,
  };
}

export async function postTrip(server: TestServer, driver: Client, changes: object = {}) {
  return ok(driver.post('/trips', await tripRequest(server, driver, changes)));
}

/** A new verified driver with one posted trip. */
export async function driverWithTrip(server: TestServer, changes: object = {}) {
  const driver = await server.person({ verified: 'driver' });
  return { driver, trip: await postTrip(server, driver, changes) };
}
