import { acceptedBooking } from './bookings';
import { ok } from './client';
import type { TestServer } from './test-server';

/** An accepted booking whose trip has just started, at its departure time. */
export async function rideUnderWay(server: TestServer, tripChanges?: object) {
  const ride = await acceptedBooking(server, tripChanges);
  const path = `/trips/${ride.trip.id}`;
  server.clock.set(ride.trip.departAt);
  await ok(ride.driver.post(`${path}/start`));
  return { ...ride, path };
}
