import { suspend } from './support/accounts';
import {
  acceptedBooking,
  act,
  driveToTheEnd,
  pendingBooking,
  requestSeats,
  riderOn,
  ticketOf,
} from './support/bookings';
import { ok, refused } from './support/client';
import { useTestServer } from './support/test-server';
import { driverWithTrip } from './support/trips';

const server = useTestServer();

const deleteAccount = async (person) =>
  ok(person.delete(`/me?giveUp=${(await person.wallet()).balance}`));

test('the plate appears after acceptance, and a phone never does', async () => {
  const { driver, trip, rider, booking } = await pendingBooking(server);
  expect((await ticketOf(rider, booking)).trip.car.plate).toBeNull();
  await ok(act(driver, 'accept', booking));
  expect((await ticketOf(rider, booking)).trip.car.plate).toBe(trip.car.plate);

  const lists = [
    await ok(rider.get('/me/bookings')),
    await ok(driver.get(`/trips/${trip.id}/bookings`)),
  ];
  expect(lists).toMatchObject(Array(2).fill({ items: [{ id: booking.id }] }));
  expect(JSON.stringify(lists)).not.toMatch(/\+201|"(phone|email|gender|pushToken|holdId)"/);
});

test('to a stranger, a booking does not exist', async () => {
  const { trip, rider, booking } = await pendingBooking(server);
  const stranger = await server.person({ verified: 'driver' });
  const calls = [
    stranger.get(`/bookings/${booking.id}`),
    stranger.get(`/trips/${trip.id}/bookings`),
    ...['accept', 'decline', 'cancel', 'invitations'].map((verb) => act(stranger, verb, booking)),
  ];
  for (const call of calls) expect((await refused(call)).status).toBe(404);
  expect((await refused(act(rider, 'accept', booking))).status).toBe(403);
});

test('upcoming rides are paged soonest first, and the rest newest first', async () => {
  const rider = await server.person({ pounds: 1000 });
  const ids = [];
  for (const daysAhead of [5, 3, 4, 6]) {
    const { trip } = await driverWithTrip(server, {
      departAt: `${server.clock.date(daysAhead)}T10:00`,
    });
    ids.push((await ok(requestSeats(rider, trip))).id);
  }
  await ok(act(rider, 'cancel', { id: ids[3] }));
  const listed = async (when?, cursor?) => {
    const { items, nextCursor } = await ok(rider.get('/me/bookings', { when, cursor, limit: 2 }));
    return [...items.map(({ id }) => id), ...(nextCursor ? await listed(when, nextCursor) : [])];
  };

  expect(await listed('upcoming')).toEqual([ids[1], ids[2], ids[0]]);
  expect(await listed('past')).toEqual([ids[3]]);
  expect(await listed()).toEqual(ids.toReversed());
});

test.each(['driver', 'rider'])(
  'suspending the %s refunds the ride and tells the other',
  async (side) => {
    const ride = await acceptedBooking(server, { departAt: `${server.clock.date()}T15:00` });
    await suspend(server, ride[side]);

    expect(await ride.rider.wallet()).toEqual({ balance: 100_000, held: 0 });
    expect(await ticketOf(ride.rider, ride.booking)).toMatchObject({ status: 'cancelled' });
    if (side === 'driver') expect(await ride.rider.notices()).toContain('ride_cancelled');
    else expect(await ride.driver.notices()).toContain('booking_cancelled');
  },
);

test('a passenger can delete their account once the ride ends, and their note goes too', async () => {
  const { driver, trip } = await driverWithTrip(server, { autoAccept: true });
  const { rider, booking } = await riderOn(server, trip, { note: 'Call 01001234567' });
  expect((await refused(rider.delete('/me'))).code).toBe('HAS_ACTIVE_BOOKING');

  await driveToTheEnd(driver, trip);
  await deleteAccount(rider);

  expect(await ticketOf(driver, booking)).toMatchObject({
    note: '',
    passenger: { isDeleted: true },
  });
});

test("a rider's history still opens after the driver deletes their account", async () => {
  const { driver, trip, rider, booking } = await acceptedBooking(server);
  const other = await riderOn(server, trip);
  await ok(act(driver, 'decline', other.booking, { reason: 'Call 01001234567' }));
  await driveToTheEnd(driver, trip);
  await deleteAccount(driver);

  expect(await ticketOf(rider, booking)).toMatchObject({
    status: 'completed',
    trip: { driver: { isDeleted: true }, car: { plate: null } },
  });
  await ok(rider.get(`/bookings/${booking.id}/messages`));
  expect(await ticketOf(other.rider, other.booking)).toMatchObject({ declineReason: null });
});
