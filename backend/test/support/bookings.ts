import { type Client, ok } from './client';
import type { TestServer } from './test-server';
import { driverWithTrip } from './trips';

export function requestSeats(rider: Client, trip: { id: string }, changes: object = {}) {
  return rider.post('/bookings', { tripId: trip.id, seats: 1, ...changes });
}

export function act(person: Client, verb: string, booking: { id: string }, body?: object) {
  return person.post(`/bookings/${booking.id}/${verb}`, body);
}

export function ticketOf(person: Client, booking: { id: string }) {
  return ok(person.get(`/bookings/${booking.id}`));
}

export async function driveToTheEnd(driver: Client, trip: { id: string }) {
  await ok(driver.post(`/trips/${trip.id}/start`));
  await ok(driver.post(`/trips/${trip.id}/complete`));
}

/** A new passenger who had EGP 1000, and their booking of one seat. */
export async function riderOn(server: TestServer, trip: { id: string }, changes: object = {}) {
  const rider = await server.person({ pounds: 1000 });
  return { rider, booking: await ok(requestSeats(rider, trip, changes)) };
}

/** A new trip with a request for two seats, which hold EGP 500. */
export async function pendingBooking(server: TestServer, tripChanges: object = {}) {
  const { driver, trip } = await driverWithTrip(server, tripChanges);
  return { driver, trip, ...(await riderOn(server, trip, { seats: 2 })) };
}

export async function acceptedBooking(server: TestServer, tripChanges: object = {}) {
  const ride = await pendingBooking(server, tripChanges);
  return { ...ride, booking: await ok(ride.driver.post(`/bookings/${ride.booking.id}/accept`)) };
}

export async function completedBooking(server: TestServer) {
  const ride = await acceptedBooking(server);
  await driveToTheEnd(ride.driver, ride.trip);
  return ride;
}
