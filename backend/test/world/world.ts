import { HOUR } from '@intercity/domain/durations';
import type { TestServer } from '../support/test-server';
import { gatherCast, type UserActor, USERS } from './cast';
import { addAccountRecords, addPayments } from './records/accounts';
import { addOperations } from './records/operations';
import { advanceRentals, bookRentals } from './records/rentals';
import { advanceRides, bookRides } from './records/rides';
import { addServices } from './records/services';

/** A record of every kind, in each state that some route needs. It names them in plain data. */
export async function buildWorld(server: TestServer) {
  const cast = await gatherCast(server);
  const services = await addServices(server, cast);
  const bookedRides = await bookRides(server, cast);
  const bookedRentals = await bookRentals(server, cast);

  // To 10:00 the next day: a trip leaves, a job is due, and the cars' pickup was an hour ago.
  await server.pass(26 * HOUR);
  const rides = await advanceRides(cast, bookedRides);

  return {
    now: server.clock.now().toISOString(),
    users: Object.fromEntries(USERS.map((user) => [user, cast[user].id])) as Record<
      UserActor,
      string
    >,
    ...services,
    ...rides,
    ...(await advanceRentals(server, cast, bookedRentals)),
    ...(await addAccountRecords(server, cast)),
    ...(await addPayments(server, cast)),
    ...(await addOperations(server, cast, rides.bookings.completed)),
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
