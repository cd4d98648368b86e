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

const SHARED = { sharedCost: 800, pricePerSeat: 400, autoAccept: true };
const UNTOUCHED = { balance: 100_000, held: 0 };

const invite = async ({ rider, booking }) => (await ok(act(rider, 'invitations', booking))).token;
const join = (person, token) => person.post(`/invitations/${token}/accept`);

async function withCompanion(ride) {
  const companion = await server.person({ pounds: 1000 });
  await ok(join(companion, await invite(ride)));
  return { ...ride, companion };
}

describe('shared cost', () => {
  test.each([
    [1, 400],
    [2, 267],
    [3, 200],
  ])('%i riders each hold the posted price and pay %i', async (count, share) => {
    const { driver, trip } = await driverWithTrip(server, SHARED);
    const rides = await Promise.all(Array.from({ length: count }, () => riderOn(server, trip)));
    for (const { rider, booking } of rides) {
      expect((await rider.wallet()).held).toBe(40_000);
      expect((await ticketOf(rider, booking)).seatCharge).toBe(share * 100);
    }

    await driveToTheEnd(driver, trip);

    for (const { rider } of rides) {
      expect(await rider.wallet()).toEqual({ balance: 100_000 - share * 100, held: 0 });
    }
    expect((await driver.wallet()).balance).toBe(count * share * 90);
  });

  test('a late cancellation is reckoned on the posted price, and leaves the share to the rest', async () => {
    const today = { departAt: `${server.clock.date()}T15:00` };
    const { driver, trip } = await driverWithTrip(server, { ...SHARED, ...today });
    const [leaving, staying] = [
      await riderOn(server, trip),
      await riderOn(server, trip, { seats: 2 }),
    ];

    await ok(act(leaving.rider, 'cancel', leaving.booking));
    await driveToTheEnd(driver, trip);

    expect((await leaving.rider.wallet()).balance).toBe(100_000 - 20_000);
    expect((await staying.rider.wallet()).balance).toBe(100_000 - 2 * 26_700);
  });
});

describe('companions', () => {
  test('a companion takes over the price of one seat, and gets the ticket and the live trip', async () => {
    const { trip, rider, booking, companion } = await withCompanion(await acceptedBooking(server));

    for (const payer of [rider, companion]) {
      expect(await payer.wallet()).toEqual({ balance: 75_000, held: 25_000 });
    }
    expect(await rider.notices()).toContain('companion_paid');
    expect(await ticketOf(rider, booking)).toMatchObject({
      companions: [{ id: companion.id }],
      cancellation: { refund: 25_000 },
    });
    for (const when of ['upcoming', undefined]) {
      expect((await ok(companion.get('/me/bookings', { when }))).items).toMatchObject([
        { role: 'companion', cancellation: null, trip: { car: { plate: trip.car.plate } } },
      ]);
    }
    await ok(companion.get(`/trips/${trip.id}/live`));
    expect((await refused(act(companion, 'cancel', booking))).status).toBe(403);
  });

  test('each payer is charged their own share of a shared cost', async () => {
    const { driver, trip, rider, companion } = await withCompanion(
      await pendingBooking(server, SHARED),
    );
    await driveToTheEnd(driver, trip);
    for (const payer of [rider, companion]) {
      expect(await payer.wallet()).toEqual({ balance: 73_300, held: 0 });
    }
    expect((await driver.wallet()).balance).toBe(48_060);
  });

  test('a late cancellation costs each payer half of their own seat', async () => {
    const today = { departAt: `${server.clock.date()}T15:00` };
    const ride = await withCompanion(await acceptedBooking(server, today));
    await ok(act(ride.rider, 'cancel', ride.booking));

    for (const payer of [ride.rider, ride.companion]) {
      expect(await payer.wallet()).toEqual({ balance: 87_500, held: 0 });
    }
    expect((await ride.driver.wallet()).balance).toBe(22_500);
    expect(await ride.companion.notices()).toEqual(['booking_called_off']);
  });

  test('a decline releases the companion too', async () => {
    const { driver, rider, booking, companion } = await withCompanion(await pendingBooking(server));
    await ok(act(driver, 'decline', booking));
    expect([await rider.wallet(), await companion.wallet()]).toEqual([UNTOUCHED, UNTOUCHED]);
    expect(await companion.notices()).toEqual(['booking_declined']);
  });

  test('there is one link for each extra seat, and a withdrawn one stops working', async () => {
    const ride = await acceptedBooking(server);
    const token = await invite(ride);
    const { code } = await refused(act(ride.rider, 'invitations', ride.booking));
    expect(code).toBe('NO_SEAT_TO_SHARE');

    const stranger = await server.person({ pounds: 1000 });
    expect((await refused(stranger.delete(`/invitations/${token}`))).status).toBe(404);
    await ok(ride.rider.delete(`/invitations/${token}`));

    expect((await refused(join(stranger, token))).status).toBe(404);
    expect(await ok(stranger.get(`/invitations/${await invite(ride)}`))).toMatchObject({
      seatPrice: 250,
      booker: { id: ride.rider.id },
      trip: { car: { plate: null } },
    });
  });

  test("a companion meets the trip's conditions, has the money and is not already aboard", async () => {
    const verified = (pounds) => server.person({ pounds, verified: 'identity' });
    const { driver, trip } = await driverWithTrip(server, { verifiedOnly: true });
    const rider = await verified(500);
    const token = await invite({
      rider,
      booking: await ok(requestSeats(rider, trip, { seats: 2 })),
    });
    const refusalOf = async (person) => (await refused(join(person, token))).code;

    expect(await refusalOf(await server.person({ pounds: 250 }))).toBe('TRIP_FOR_VERIFIED_ONLY');
    expect(await refusalOf(await verified(249))).toBe('INSUFFICIENT_BALANCE');
    expect(await refusalOf(driver)).toBe('OWN_TRIP');
    expect(await refusalOf(rider)).toBe('ALREADY_BOOKED');
    expect(await rider.wallet()).toEqual({ balance: 0, held: 50_000 });

    await ok(join(await verified(250), token));
    expect(await refusalOf(await verified(250))).toBe('INVITATION_TAKEN');
  });

  test('a companion cannot also book the trip, until that seat is given up', async () => {
    const ride = await acceptedBooking(server);
    const companion = await server.person({ pounds: 500 });
    await ok(join(companion, await invite(ride)));

    expect((await refused(requestSeats(companion, ride.trip))).code).toBe('ALREADY_BOOKED');

    await ok(ride.rider.post(`/bookings/${ride.booking.id}/cancel`));
    await ok(requestSeats(companion, ride.trip));
  });

  test('invitations end when the trip starts', async () => {
    const ride = await acceptedBooking(server);
    const token = await invite(ride);
    await ok(ride.driver.post(`/trips/${ride.trip.id}/start`));
    const latecomer = await server.person({ pounds: 1000 });
    for (const call of [latecomer.get(`/invitations/${token}`), join(latecomer, token)]) {
      expect((await refused(call)).code).toBe('INVITATION_ENDED');
    }
  });

  test('an invitation ends with its unanswered request, even before the sweep', async () => {
    const ride = await pendingBooking(server);
    const token = await invite(ride);
    server.clock.set(ride.booking.answerBy);
    const latecomer = await server.person({ pounds: 1000 });
    expect((await refused(join(latecomer, token))).code).toBe('INVITATION_ENDED');
  });

  test("a suspended companion is refunded, and the booker's own seat stays", async () => {
    const { rider, booking, companion } = await withCompanion(await acceptedBooking(server));
    await suspend(server, companion);

    expect(await companion.wallet()).toEqual(UNTOUCHED);
    expect(await rider.notices()).toContain('companion_left');
    expect(await ticketOf(rider, booking)).toMatchObject({
      status: 'accepted',
      seats: 1,
      amount: 25_000,
      trip: { seatsLeft: 2 },
    });
  });
});
