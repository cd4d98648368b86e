import { DAY, HOUR, MINUTE } from '@intercity/domain/durations';
import { suspend } from './support/accounts';
import {
  acceptedBooking,
  act,
  driveToTheEnd,
  pendingBooking,
  riderOn,
  ticketOf,
} from './support/bookings';
import { type Client, ok, refused } from './support/client';
import { describeOnPostgres, useTestServer } from './support/test-server';
import { driverWithTrip, postTrip, tripRequest } from './support/trips';

const server = useTestServer();
const WHOLE = { balance: 100_000, held: 0 };

const drive = (driver: Client, verb: string, trip: { id: string }, body?: object) =>
  driver.post(`/trips/${trip.id}/${verb}`, body);
const read = (reader: Client, trip: { id: string }) => ok(reader.get(`/trips/${trip.id}`));
const strikesOf = (driver: Client) => ok(driver.get('/me/strikes'));

describe('starting and completing', () => {
  test('starting declines what is pending, and completing pays 450 of 500', async () => {
    const { driver, trip, rider } = await acceptedBooking(server);
    const waiting = await riderOn(server, trip);
    expect((await read(rider, trip)).car.plate).toBe(trip.car.plate);
    expect((await read(waiting.rider, trip)).car.plate).toBeNull();
    await drive(driver, 'complete', trip).expect(409);

    await driveToTheEnd(driver, trip);
    await drive(driver, 'complete', trip).expect(409);
    expect(await waiting.rider.wallet()).toEqual(WHOLE);
    expect(await rider.notices()).toContain('ride_started_early');
    expect(await driver.wallet()).toEqual({ balance: 45_000, held: 0 });
    expect((await read(driver, trip)).timeline.map(({ status }) => status)).toEqual([
      'posted',
      'started',
      'completed',
    ]);
    expect((await ok(driver.get('/me/trips', { when: 'upcoming' }))).items).toEqual([]);
    expect((await ok(driver.get('/me/trips', { when: 'past' }))).items).toMatchObject([
      { id: trip.id },
    ]);
  });

  test('Start opens at midnight on the day before departure', async () => {
    const { driver, trip } = await driverWithTrip(server, {
      departAt: `${server.clock.date(2)}T23:00`,
    });
    server.clock.set(`${server.clock.date()}T23:59+02:00`);
    expect(await refused(drive(driver, 'start', trip))).toMatchObject({
      code: 'TOO_EARLY_TO_START',
    });
    server.clock.advance(MINUTE);
    expect(await ok(drive(driver, 'start', trip))).toMatchObject({ status: 'started' });
  });

  test('nobody else can touch a trip', async () => {
    const { trip, rider } = await acceptedBooking(server);
    for (const verb of ['start', 'complete', 'cancel']) await drive(rider, verb, trip).expect(404);
    await rider.patch(`/trips/${trip.id}`, { pricePerSeat: 20 }).expect(404);
    await rider.get(`/trips/${trip.id}/cancellation`).expect(404);
  });
});

describe('deadlines', () => {
  test('a driver is reminded once, and a trip never started counts as cancelled', async () => {
    const { driver, trip, rider } = await acceptedBooking(server);
    server.clock.set(trip.departAt);
    await server.pass(-2 * HOUR);
    await server.pass(5 * HOUR - MINUTE);
    expect(await read(driver, trip)).toMatchObject({ status: 'open' });

    server.clock.advance(MINUTE);
    expect(await refused(drive(driver, 'start', trip))).toMatchObject({ code: 'TRIP_TIME_PASSED' });
    await server.pass();
    expect(await read(driver, trip)).toMatchObject({ status: 'cancelled' });
    expect(await rider.wallet()).toEqual(WHOLE);
    expect(await driver.notices()).toEqual([
      'booking_requested',
      'trip_reminder',
      'trip_abandoned',
    ]);
    expect(await strikesOf(driver)).toMatchObject({ counting: 1 });
  });

  test('a started trip completes by itself 12 hours after its arrival', async () => {
    const { driver, trip } = await acceptedBooking(server);
    await ok(drive(driver, 'start', trip));
    server.clock.set(trip.arriveAt);
    await server.pass(12 * HOUR - MINUTE);
    expect(await read(driver, trip)).toMatchObject({ status: 'started' });

    server.clock.advance(MINUTE);
    await drive(driver, 'cancel', trip).expect(409);
    await server.pass();
    expect(await driver.wallet()).toMatchObject({ balance: 45_000 });
    expect(await driver.notices()).toContain('trip_auto_completed');
  });
});

describe('cancelling', () => {
  test('a breakdown after Start refunds in full, once, with one strike', async () => {
    const { driver, trip, rider } = await acceptedBooking(server);
    await ok(drive(driver, 'start', trip));
    await ok(drive(driver, 'cancel', trip));
    await drive(driver, 'cancel', trip).expect(409);
    expect(await rider.wallet()).toEqual(WHOLE);
    expect(await strikesOf(driver)).toMatchObject({ counting: 1, items: [{ stranded: true }] });
  });

  test('a strike that strands nobody does not count', async () => {
    const { driver, trip, rider } = await pendingBooking(server);
    await ok(drive(driver, 'cancel', trip));
    expect(await rider.wallet()).toEqual(WHOLE);
    expect(await strikesOf(driver)).toMatchObject({ counting: 0, items: [{ stranded: false }] });
  });

  async function bookedSeries() {
    const repeat = { weekdays: [0, 1, 2, 3, 4, 5, 6], weeks: 1 };
    const { driver } = await driverWithTrip(server, { repeat, autoAccept: true });
    const { items: trips } = await ok(driver.get('/me/trips', { when: 'upcoming' }));
    for (const trip of trips.slice(0, 4)) await riderOn(server, trip);
    return { driver, trips };
  }

  test('the rest of a series costs what was shown, and three strikes pause posting for 14 days', async () => {
    const { driver, trips } = await bookedSeries();
    const other = await postTrip(server, driver, { departAt: `${server.clock.date(3)}T20:00` });
    const scope = { restOfSeries: true };
    const cost = await ok(driver.get(`/trips/${trips[1].id}/cancellation`, scope));
    expect(cost).toMatchObject({ trips: 6, bookings: 3, refund: 75_000, countingStrikes: 3 });

    await ok(drive(driver, 'cancel', trips[1], scope));
    const { items: left } = await ok(driver.get('/me/trips', { when: 'upcoming' }));
    expect(left).toMatchObject([{ id: trips[0].id }, { id: other.id }]);
    expect(await strikesOf(driver)).toMatchObject({ counting: 3, pausedUntil: cost.pausedUntil });
    expect(await driver.notices()).toContain('posting_paused');

    await driveToTheEnd(driver, trips[0]);
    server.clock.advance(14 * DAY - MINUTE);
    const request = await tripRequest(server, driver);
    expect(await refused(driver.post('/trips', request))).toMatchObject({ code: 'POSTING_PAUSED' });
    server.clock.advance(MINUTE);
    await ok(driver.post('/trips', request));
  });

  test('waiving a strike lifts the pause', async () => {
    const { driver, trips } = await bookedSeries();
    await ok(drive(driver, 'cancel', trips[1], { restOfSeries: true }));
    const operator = await server.operator();
    const { items } = await ok(operator.get(`/admin/users/${driver.id}/strikes`));
    const waive = (caller: Client) =>
      caller.post(`/admin/strikes/${items[0].id}/waive`, { reason: 'Breakdown' });
    await waive(driver).expect(403);
    await ok(waive(operator));
    await waive(operator).expect(409);
    await postTrip(server, driver, { departAt: `${server.clock.date(2)}T10:00` });
  });
});

describe('accounts', () => {
  test('suspension refunds coming trips with no strike, and lets the one on the road finish', async () => {
    const { driver, trip: onTheRoad } = await acceptedBooking(server);
    server.clock.set(onTheRoad.departAt);
    await ok(drive(driver, 'start', onTheRoad));
    const coming = await postTrip(server, driver, { autoAccept: true });
    const { rider, booking } = await riderOn(server, coming);

    await suspend(server, driver);
    const route = { originPlaceId: 'cairo', destPlaceId: 'alexandria', date: server.clock.date(1) };
    expect((await ok(rider.get('/trips', route))).items.map(({ id }) => id)).not.toContain(
      coming.id,
    );
    expect(await ticketOf(rider, booking)).toMatchObject({ status: 'cancelled' });
    expect(await rider.wallet()).toEqual(WHOLE);
    expect(await rider.notices()).toContain('ride_cancelled');
    expect((await strikesOf(driver)).items).toEqual([]);
    await ok(drive(driver, 'complete', onTheRoad));
  });

  test("an open trip blocks deletion, and afterwards the rider's history opens without the driver", async () => {
    const { driver, trip, rider, booking } = await acceptedBooking(server, {
      notes: 'Ask for Hany',
    });
    const leave = () => driver.delete('/me?giveUp=45000');
    expect(await refused(leave())).toMatchObject({ code: 'STILL_DRIVING' });
    await driveToTheEnd(driver, trip);
    await server.pass(4 * DAY);
    await ok(leave());

    const ticket = await ticketOf(rider, booking);
    expect(ticket.trip).toMatchObject({
      driver: { isDeleted: true },
      stops: [{ placeId: 'cairo' }, {}],
    });
    expect(JSON.stringify(ticket)).not.toMatch(/Hany|Ramses|س ص ع/);
  });
});

describeOnPostgres('races', () => {
  test('of Complete and Cancel at once, exactly one happens', async () => {
    for (let round = 0; round < 5; round++) {
      const { driver, trip, rider } = await acceptedBooking(server);
      await ok(drive(driver, 'start', trip));
      const [completed, cancelled] = await Promise.all(
        ['complete', 'cancel'].map((verb) => drive(driver, verb, trip)),
      );
      expect([completed.status, cancelled.status].sort()).toEqual([200, 409]);
      expect(await rider.wallet()).toEqual(completed.ok ? { balance: 50_000, held: 0 } : WHOLE);
    }
  });

  test('seats cannot be withdrawn and accepted at once', async () => {
    for (let round = 0; round < 5; round++) {
      const { driver, trip, booking } = await pendingBooking(server);
      const answers = await Promise.all([
        driver.patch(`/trips/${trip.id}`, { seatsTotal: 1 }),
        act(driver, 'accept', booking),
      ]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    }
  });
});
