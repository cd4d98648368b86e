import { HOUR, MINUTE } from '@intercity/domain/durations';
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
import { driverWithTrip, postTrip } from './support/trips';

const server = useTestServer();

const UNTOUCHED = { balance: 100_000, held: 0 };
const THROUGH_TANTA = { stops: [{ placeId: 'tanta' }], autoAccept: true };

const tripSeenBy = (person, trip) => ok(person.get(`/trips/${trip.id}`));
const setClock = (instant, shift = 0) => server.clock.set(new Date(Date.parse(instant) + shift));

beforeEach(() => server.clock.set('2027-03-01T08:00+02:00'));

describe('booking', () => {
  test('a request holds the price, takes no seat and tells the driver', async () => {
    const { driver, trip } = await driverWithTrip(server);
    const { rider, booking } = await riderOn(server, trip, { seats: 2, note: 'معي شنطة' });

    expect(booking).toMatchObject({ passengerId: rider.id, amount: 50_000, status: 'pending' });
    expect(await rider.wallet()).toEqual({ balance: 50_000, held: 50_000 });
    expect(await tripSeenBy(rider, trip)).toMatchObject({ seatsLeft: 3 });
    expect(await driver.notices()).toEqual(['booking_requested']);
    expect((await ok(driver.get('/me/booking-requests'))).items).toMatchObject([
      { id: booking.id, note: 'معي شنطة', answerBy: '2027-03-01T20:00:00.000+02:00' },
    ]);
  });

  test.each([
    [{ seats: 0 }, 'seats', 'OUT_OF_RANGE'],
    [{ seats: 100_000 }, 'seats', 'OUT_OF_RANGE'],
    [{ seats: 4 }, 'seats', 'NOT_ENOUGH_SEATS'],
    [{ seats: 3 }, 'amount', 'INSUFFICIENT_BALANCE'],
    [{ expectedAmount: 20_000 }, 'expectedAmount', 'PRICE_CHANGED'],
    [{ fromPlaceId: 'aswan' }, 'fromPlaceId', 'NOT_ON_ROUTE'],
    [{ fromPlaceId: 'tanta', toPlaceId: 'cairo' }, 'toPlaceId', 'NOT_ON_ROUTE'],
    [{ note: 'x'.repeat(301) }, 'note', 'TOO_LONG'],
  ])('refusal %# names its field, and nothing is held', async (changes, field, code) => {
    const { driver, trip } = await driverWithTrip(server, THROUGH_TANTA);
    const rider = await server.person({ pounds: 749 });
    expect((await refused(requestSeats(rider, trip, changes))).fields).toMatchObject({
      [field]: { code },
    });
    expect(await rider.wallet()).toEqual({ balance: 74_900, held: 0 });
    expect(await driver.notices()).toEqual([]);
  });

  test('a driver cannot book their own trip', async () => {
    const { driver, trip } = await driverWithTrip(server);
    expect(await refused(requestSeats(driver, trip))).toMatchObject({ code: 'OWN_TRIP' });
  });

  test('verified-only and women-only trips take nobody else', async () => {
    const [stranger, man, woman] = [
      await server.person({ pounds: 500 }),
      await server.person({ pounds: 500, verified: 'identity' }),
      await server.person({ pounds: 500, verified: 'identity', gender: 'female' }),
    ];
    const { trip: forVerified } = await driverWithTrip(server, { verifiedOnly: true });
    const driver = await server.person({ verified: 'driver', gender: 'female' });
    const forWomen = await postTrip(server, driver, { womenOnly: true });

    expect((await refused(requestSeats(stranger, forVerified))).code).toBe(
      'TRIP_FOR_VERIFIED_ONLY',
    );
    await ok(requestSeats(man, forVerified));
    expect((await refused(requestSeats(man, forWomen))).code).toBe('TRIP_FOR_WOMEN_ONLY');
    await ok(requestSeats(woman, forWomen));
  });

  test('booking closes at the start, or at the boarding time', async () => {
    const rider = await server.person({ pounds: 1000 });
    const [started, due] = [await driverWithTrip(server), await driverWithTrip(server)];
    await ok(started.driver.post(`/trips/${started.trip.id}/start`));
    expect((await refused(requestSeats(rider, started.trip))).code).toBe('BOOKING_CLOSED');
    setClock(due.trip.departAt);
    expect((await refused(requestSeats(rider, due.trip))).code).toBe('BOOKING_CLOSED');
  });

  test('a passenger has one live booking, and may book again after it ends', async () => {
    const { driver, trip, rider, booking } = await pendingBooking(server);
    expect((await refused(requestSeats(rider, trip))).code).toBe('ALREADY_BOOKED');
    expect(await rider.wallet()).toEqual({ balance: 50_000, held: 50_000 });

    await ok(act(driver, 'decline', booking));
    await ok(act(rider, 'cancel', await ok(requestSeats(rider, trip))));
    await ok(requestSeats(rider, trip));
  });

  test('one seat carries one rider to Tanta and another from it', async () => {
    const { driver, trip } = await driverWithTrip(server, { ...THROUGH_TANTA, seatsTotal: 1 });
    const first = await riderOn(server, trip, { toPlaceId: 'tanta' });
    expect(await tripSeenBy(driver, trip)).toMatchObject({ status: 'open', legSeatsLeft: [0, 1] });
    const second = await riderOn(server, trip, { fromPlaceId: 'tanta' });

    expect(first.booking).toMatchObject({ status: 'accepted', amount: trip.legPrices[0] * 100 });
    expect(second.booking).toMatchObject({ departAt: trip.stops[1].at });
    expect(await tripSeenBy(driver, trip)).toMatchObject({ status: 'full' });
  });

  test('a retry after a lost reply gets the first answer and pays once', async () => {
    const { driver, trip } = await driverWithTrip(server, { autoAccept: true });
    const rider = await server.person({ pounds: 1000 });
    const book = () => ok(requestSeats(rider, trip, { seats: 3 }).set('Idempotency-Key', 'once'));

    const [first, concurrent] = await Promise.all([book(), book()]);

    expect([concurrent, await book()]).toEqual([first, first]);
    expect(await rider.wallet()).toEqual({ balance: 25_000, held: 75_000 });
    expect(await driver.notices()).toEqual(['booking_made']);
  });
});

describe('answering', () => {
  test('accepting one request releases those that no longer fit', async () => {
    const { driver, trip, rider, booking } = await pendingBooking(server);
    const [tooBig, small] = [
      await riderOn(server, trip, { seats: 2 }),
      await riderOn(server, trip),
    ];

    await ok(act(driver, 'accept', booking));

    expect((await refused(act(driver, 'accept', tooBig.booking))).code).toBe('WRONG_STATUS');
    expect(await tripSeenBy(driver, trip)).toMatchObject({ seatsLeft: 1 });
    expect(await rider.notices()).toEqual(['booking_accepted']);
    expect(await tooBig.rider.wallet()).toEqual(UNTOUCHED);
    expect(await tooBig.rider.notices()).toEqual(['booking_no_room']);
    expect(await ticketOf(small.rider, small.booking)).toMatchObject({ status: 'pending' });
  });

  test('a decline releases the hold and carries its reason', async () => {
    const { driver, rider, booking } = await pendingBooking(server);
    await ok(act(driver, 'decline', booking, { reason: 'No room for bags' }));
    expect(await rider.wallet()).toEqual(UNTOUCHED);
    expect(await ticketOf(rider, booking)).toMatchObject({
      status: 'declined',
      declineReason: 'No room for bags',
      trip: { seatsLeft: 3 },
    });
  });

  test('a driver cannot drop an accepted passenger', async () => {
    const { driver, booking } = await acceptedBooking(server);
    expect((await refused(act(driver, 'decline', booking))).code).toBe('WRONG_STATUS');
    expect((await refused(act(driver, 'cancel', booking))).code).toBe('FORBIDDEN');
  });

  test('the driver is reminded once, and the request lapses after 12 hours', async () => {
    const { driver, rider, booking } = await pendingBooking(server);
    await server.pass(10 * HOUR);
    await server.pass(2 * HOUR - 1);
    expect(await driver.notices()).toEqual(['booking_requested', 'booking_waiting']);
    expect((await rider.wallet()).held).toBe(50_000);

    server.clock.advance(1);
    expect((await refused(act(driver, 'accept', booking))).code).toBe('BOOKING_LAPSED');
    await server.pass();

    expect(await ticketOf(rider, booking)).toMatchObject({ status: 'declined', ending: 'lapsed' });
    expect(await rider.wallet()).toEqual(UNTOUCHED);
    expect(await rider.notices()).toEqual(['booking_lapsed']);
  });

  test('a request also lapses at departure, or when the trip starts', async () => {
    const soon = await pendingBooking(server, { departAt: '2027-03-01T11:00' });
    const { driver, trip, rider } = await pendingBooking(server);
    await ok(driver.post(`/trips/${trip.id}/start`));
    await server.pass(3 * HOUR);
    expect([await soon.rider.wallet(), await rider.wallet()]).toEqual([UNTOUCHED, UNTOUCHED]);
  });
});

describe('cancelling', () => {
  test.each([
    ['24 hours before', -24 * HOUR, 50_000, 0],
    ['a moment later', -24 * HOUR + 1, 25_000, 22_500],
    ['when the driver is 29 minutes late', 29 * MINUTE, 25_000, 22_500],
    ['when the driver is 30 minutes late', 30 * MINUTE, 50_000, 0],
  ])('%s refunds exactly what the ticket showed', async (_, shift, refund, earning) => {
    const { driver, trip, rider, booking } = await acceptedBooking(server, { seatsTotal: 2 });
    setClock(trip.departAt, shift);
    expect((await ticketOf(rider, booking)).cancellation).toMatchObject({ refund });

    await ok(act(rider, 'cancel', booking, { expectedRefund: refund }));

    expect(await rider.wallet()).toEqual({ balance: 50_000 + refund, held: 0 });
    expect(await driver.wallet()).toEqual({ balance: earning, held: 0 });
    expect(await tripSeenBy(driver, trip)).toMatchObject({ status: 'open', seatsLeft: 2 });
  });

  test('a pending request is free to withdraw at any time', async () => {
    const { rider, booking } = await pendingBooking(server, { departAt: '2027-03-01T11:00' });
    await ok(act(rider, 'cancel', booking));
    expect(await rider.wallet()).toEqual(UNTOUCHED);
  });

  test('a refund that fell while the question was open is not applied unseen', async () => {
    const { rider, booking } = await acceptedBooking(server);
    server.clock.advance(3 * HOUR);
    expect(await refused(act(rider, 'cancel', booking, { expectedRefund: 50_000 }))).toMatchObject({
      code: 'REFUND_CHANGED',
      details: { refund: 25_000 },
    });
  });

  test("the deadlines run from the passenger's own stop", async () => {
    const { driver, trip } = await driverWithTrip(server, THROUGH_TANTA);
    const fromCairo = await riderOn(server, trip);
    const { rider, booking } = await riderOn(server, trip, { fromPlaceId: 'tanta' });
    setClock(booking.departAt, -24 * HOUR);
    expect((await ticketOf(rider, booking)).cancellation.isLate).toBe(false);

    setClock(trip.departAt);
    await ok(driver.post(`/trips/${trip.id}/start`));
    const { code } = await refused(act(fromCairo.rider, 'cancel', fromCairo.booking));
    expect(code).toBe('RIDE_UNDER_WAY');
    expect(await ok(act(rider, 'cancel', booking))).toMatchObject({ ending: 'cancelled_late' });
  });

  test('a new time moves the ticket, and makes cancelling free', async () => {
    const { driver, trip, rider, booking } = await acceptedBooking(server);
    await ok(driver.patch(`/trips/${trip.id}`, { departAt: '2027-03-01T18:00' }));

    expect(await rider.notices()).toEqual(['booking_accepted', 'ride_changed']);
    expect((await ok(act(rider, 'cancel', booking))).departAt).toContain('2027-03-01T18:00');
    expect(await rider.wallet()).toEqual(UNTOUCHED);
  });

  test('cancelling twice restores the seats once and leaves one notice', async () => {
    const { driver, trip, rider, booking } = await acceptedBooking(server);
    const answers = await Promise.all([
      act(rider, 'cancel', booking),
      act(rider, 'cancel', booking),
    ]);

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await driver.notices()).toEqual(['booking_requested', 'booking_cancelled']);
    expect(await tripSeenBy(driver, trip)).toMatchObject({ seatsLeft: 3 });
  });
});

describe('the end of a trip', () => {
  test('completion pays the price that was frozen at booking, less the fee', async () => {
    const { driver, trip, rider, booking } = await acceptedBooking(server);
    await ok(driver.patch(`/trips/${trip.id}`, { pricePerSeat: 400 }));
    await server.pass(24 * HOUR);
    await driveToTheEnd(driver, trip);

    expect(await rider.wallet()).toEqual({ balance: 50_000, held: 0 });
    expect((await ok(driver.get('/wallet/transactions'))).items).toMatchObject([
      { type: 'earning', amount: 45_000, refId: booking.id },
      { type: 'fee', amount: 5000 },
    ]);
    expect(await rider.notices()).toEqual([
      'booking_accepted',
      'ride_reminder',
      'ride_started',
      'ride_completed',
    ]);
  });

  test('a cancelled trip refunds accepted and pending riders in full, however late', async () => {
    const { driver, trip, rider } = await acceptedBooking(server, { departAt: '2027-03-01T11:00' });
    const waiting = await riderOn(server, trip);
    await ok(driver.post(`/trips/${trip.id}/cancel`));
    for (const person of [rider, waiting.rider]) {
      expect(await person.wallet()).toEqual(UNTOUCHED);
      expect(await person.notices()).toContain('ride_cancelled');
    }
  });
});
