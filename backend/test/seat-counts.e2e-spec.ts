import { HOUR } from '@intercity/domain/durations';
import { partsOf } from '@intercity/domain/trip-legs';
import fc from 'fast-check';
import {
  acceptedBooking,
  act,
  driveToTheEnd,
  pendingBooking,
  requestSeats,
  riderOn,
  ticketOf,
} from './support/bookings';
import { ok } from './support/client';
import { describeOnPostgres, useTestServer } from './support/test-server';
import { driverWithTrip, postTrip } from './support/trips';

const server = useTestServer();

const ROUTE = ['cairo', 'banha', 'tanta', 'alexandria'];
const SEATS = 3;

const several = (count, make) => Promise.all(Array.from({ length: count }, make));
const sum = (numbers) => numbers.reduce((total, next) => total + next, 0);
const tripOf = ({ driver, trip }) => ok(driver.get(`/trips/${trip.id}`));
const bookingsOf = async ({ driver, trip }) =>
  (await ok(driver.get(`/trips/${trip.id}/bookings`, { limit: 100 }))).items;

/** How many of these calls, made at once, got each status. */
async function race(calls) {
  const counts = {};
  for (const { status } of await Promise.all(calls)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

describe('any order of booking, accepting and cancelling', () => {
  const steps = fc.array(
    fc.record({
      rider: fc.nat(4),
      verb: fc.constantFrom('accept', 'accept', 'accept', 'cancel', 'decline'),
      seats: fc.integer({ min: 1, max: SEATS }),
      part: fc.constantFrom(...partsOf(ROUTE)),
    }),
    { minLength: 15, maxLength: 25 },
  );

  const seatsLeftAfter = (bookings) =>
    ROUTE.slice(1).map((_, leg) => {
      const aboard = bookings.filter(
        ({ status, fromIndex, toIndex }) =>
          status === 'accepted' && fromIndex <= leg && leg < toIndex,
      );
      return SEATS - sum(aboard.map(({ seats }) => seats));
    });
  const fits = (bookings, { seats, fromIndex, toIndex }) =>
    seatsLeftAfter(bookings)
      .slice(fromIndex, toIndex)
      .every((left) => left >= seats);

  /** A rider with no live booking books. Otherwise the step's verb is tried on theirs. */
  async function take({ verb, seats, part }, rider, { driver, trip }, bookings) {
    const live = bookings.find(({ passengerId, ending }) => passengerId === rider.id && !ending);
    if (live) {
      const answer = await act(verb === 'cancel' ? rider : driver, verb, live);
      return expect(answer.status).toBe(verb === 'cancel' || live.status === 'pending' ? 200 : 409);
    }
    const [fromPlaceId, toPlaceId] = [ROUTE[part.fromIndex], ROUTE[part.toIndex]];
    const answer = await requestSeats(rider, trip, { seats, fromPlaceId, toPlaceId });
    expect(answer.status).toBe(fits(bookings, { seats, ...part }) ? 201 : 409);
  }

  async function play(moves, autoAccept, sharedCost) {
    const stops = ROUTE.slice(1, -1).map((placeId) => ({ placeId }));
    const posted = await driverWithTrip(server, { stops, autoAccept, sharedCost });
    const riders = await several(5, () => server.person({ pounds: 1000 }));
    let bookings = [];
    for (const move of moves) {
      await take(move, riders[move.rider], posted, bookings);
      bookings = await bookingsOf(posted);
      const legSeatsLeft = seatsLeftAfter(bookings);
      expect(Math.min(...legSeatsLeft)).toBeGreaterThanOrEqual(0);
      expect(bookings[0].trip).toMatchObject({
        legSeatsLeft,
        status: sum(legSeatsLeft) ? 'open' : 'full',
      });
    }

    await driveToTheEnd(posted.driver, posted.trip);
    const shown = riders.map(({ id }) => {
      const ridden = bookings.find(
        ({ passengerId, status }) => passengerId === id && status === 'accepted',
      );
      return ridden ? Math.min(ridden.seatCharge * ridden.seats, ridden.amount) : 0;
    });
    expect(await Promise.all(riders.map((rider) => rider.wallet()))).toEqual(
      shown.map((paid) => ({ balance: 100_000 - paid, held: 0 })),
    );
    expect((await posted.driver.wallet()).balance).toBe(sum(shown) - sum(shown) / 10);
  }

  test('oversells no leg, sells every free seat, and charges only what was shown', async () => {
    const sharedCosts = fc.option(fc.integer({ min: 250, max: 1500 }), { freq: 2, nil: undefined });
    await fc.assert(fc.asyncProperty(steps, fc.boolean(), sharedCosts, play), {
      seed: 20270301,
      numRuns: 20,
    });
  }, 120_000);
});

describeOnPostgres('at the same moment', () => {
  test('100 people booking 3 seats leave exactly 3 booked', async () => {
    const posted = await driverWithTrip(server, { autoAccept: true });
    const riders = await several(100, () => server.person({ pounds: 250 }));

    expect(await race(riders.map((rider) => requestSeats(rider, posted.trip)))).toEqual({
      201: 3,
      409: 97,
    });

    expect(await tripOf(posted)).toMatchObject({ status: 'full', seatsLeft: 0 });
    expect(await bookingsOf(posted)).toHaveLength(3);
    const wallets = await Promise.all(riders.map((rider) => rider.wallet()));
    expect(sum(wallets.map(({ held }) => held))).toBe(75_000);
  });

  test('one wallet spent from 20 requests never goes negative', async () => {
    const trips = await several(20, () => driverWithTrip(server));
    const rider = await server.person({ pounds: 1100 });

    expect(await race(trips.map(({ trip }) => requestSeats(rider, trip)))).toEqual({
      201: 4,
      400: 16,
    });
    expect(await rider.wallet()).toEqual({ balance: 10_000, held: 100_000 });
  });

  test('accepting two requests for two of three seats takes one and releases the other', () =>
    several(10, async () => {
      const first = await pendingBooking(server);
      const rides = [first, await riderOn(server, first.trip, { seats: 2 })];

      const accepts = rides.map(({ booking }) => act(first.driver, 'accept', booking));
      expect(await race(accepts)).toEqual({ 200: 1, 409: 1 });

      expect(await tripOf(first)).toMatchObject({ seatsLeft: 1 });
      const wallets = await Promise.all(rides.map(({ rider }) => rider.wallet()));
      expect(wallets.map(({ held }) => held).sort()).toEqual([0, 50_000]);
    }));

  test('an accept, a companion paying and a cancellation leave nothing held or taken', () =>
    several(10, async () => {
      const ride = await pendingBooking(server);
      const { driver, rider, booking } = ride;
      const companion = await server.person({ pounds: 1000 });
      const { token } = await ok(act(rider, 'invitations', booking));

      const counts = await race([
        companion.post(`/invitations/${token}/accept`),
        act(driver, 'accept', booking),
        act(rider, 'cancel', booking),
      ]);

      expect(counts[500]).toBeUndefined();
      expect(await tripOf(ride)).toMatchObject({ seatsLeft: 3 });
      for (const payer of [rider, companion]) {
        expect(await payer.wallet()).toEqual({ balance: 100_000, held: 0 });
      }
    }));

  test('a completion and a cancellation end the hold once', () =>
    several(10, async () => {
      const { driver, trip, rider, booking } = await acceptedBooking(server);
      await ok(driver.post(`/trips/${trip.id}/start`));

      await Promise.all([
        ok(driver.post(`/trips/${trip.id}/complete`)),
        act(rider, 'cancel', booking),
      ]);

      const isPaid = (await ticketOf(rider, booking)).status === 'completed';
      expect(await rider.wallet()).toEqual({ balance: isPaid ? 50_000 : 100_000, held: 0 });
      expect((await driver.wallet()).balance).toBe(isPaid ? 45_000 : 0);
    }));

  test('two drivers who ride with each other are both paid', () =>
    several(10, async () => {
      const drivers = await several(2, () => server.person({ verified: 'driver', pounds: 250 }));
      const trips = await Promise.all(
        drivers.map((driver) => postTrip(server, driver, { autoAccept: true })),
      );

      await Promise.all(drivers.map((driver, side) => ok(requestSeats(driver, trips[1 - side]))));
      await Promise.all(drivers.map((driver, side) => driveToTheEnd(driver, trips[side])));

      for (const driver of drivers)
        expect(await driver.wallet()).toEqual({ balance: 22_500, held: 0 });
    }));

  test('either the booking is made or the account is deleted', () =>
    several(10, async () => {
      const { trip } = await driverWithTrip(server);
      const rider = await server.person({ pounds: 250 });

      const answers = await Promise.all([
        requestSeats(rider, trip),
        rider.delete('/me?giveUp=25000'),
      ]);

      expect(answers.map(({ statusType }) => statusType).sort()).toEqual([2, 4]);
    }));

  test('the sweep and a withdrawal release a lapsing request once', async () => {
    const rides = await several(10, () => pendingBooking(server));
    const [counts] = await Promise.all([
      race(rides.map(({ rider, booking }) => act(rider, 'cancel', booking))),
      server.pass(12 * HOUR),
    ]);

    expect(counts[500]).toBeUndefined();
    for (const { rider } of rides)
      expect(await rider.wallet()).toEqual({ balance: 100_000, held: 0 });
  });
});
