import { DAY, MINUTE, SECOND } from '@intercity/domain/durations';
import { acceptedBooking, pendingBooking, riderOn } from './support/bookings';
import { ok, refused } from './support/client';
import { listen } from './support/listener';
import { confirmedRental } from './support/rentals';
import { useTestServer } from './support/test-server';
import { rideUnderWay } from './support/tracking';
import { NEAR_BANHA, NEAR_DAMANHOUR } from './support/trip-examples';
import { driverWithTrip } from './support/trips';

const server = useTestServer();

const THROUGH_TANTA = { stops: [{ placeId: 'tanta' }], autoAccept: true };

const storedPositions = async (tripId: string) =>
  (await server.db.rows('SELECT FROM trip_locations WHERE "tripId" = $1', [tripId])).length;
const casesOn = (tripId: string) =>
  server.db.rows('SELECT * FROM cases WHERE "tripId" = $1 ORDER BY id', [tripId]);

describe('positions', () => {
  test('passengers and companions follow the car, each to their own stop', async () => {
    const { driver, trip } = await driverWithTrip(server, THROUGH_TANTA);
    const { rider, booking } = await riderOn(server, trip, { seats: 2, toPlaceId: 'tanta' });
    const companion = await server.person({ pounds: 500 });
    const { token } = await ok(rider.post(`/bookings/${booking.id}/invitations`));
    await ok(companion.post(`/invitations/${token}/accept`));
    const [driverApp, ...riderApps] = await Promise.all([driver, rider, companion].map(listen));
    server.clock.set(trip.departAt);
    await ok(driver.post(`/trips/${trip.id}/start`));

    const first = await driverApp!.send('trip:location', { tripId: trip.id, ...NEAR_BANHA });
    server.clock.advance(90 * MINUTE);
    const second = await ok(driver.put(`/trips/${trip.id}/position`, NEAR_DAMANHOUR));
    server.clock.advance(2 * MINUTE);

    expect(first).toMatchObject({ ...NEAR_BANHA, arrivals: [{ stopIndex: 1 }, { stopIndex: 2 }] });
    expect(second).toMatchObject({ tripId: trip.id, arrivals: [{ stopIndex: 2 }] });
    for (const app of riderApps) expect(await app.heard('trip:location')).toEqual([first, second]);
    expect(await ok(companion.get(`/trips/${trip.id}/live`))).toMatchObject({
      fromIndex: 0,
      toIndex: 1,
      position: { ...second, ageSeconds: 120 },
    });
  });

  test('only the driver reports, and only while the trip is under way', async () => {
    const { driver, rider, trip } = await acceptedBooking(server);
    const path = `/trips/${trip.id}`;
    const codeFor = async (person = driver, point = NEAR_BANHA) => {
      const { code } = await refused(person.put(`${path}/position`, point));
      const app = await listen(person);
      expect((await app.send('trip:location', { tripId: trip.id, ...point })).error.code).toBe(
        code,
      );
      return code;
    };

    expect(await codeFor()).toBe('TRIP_NOT_UNDER_WAY');
    await ok(driver.post(`${path}/start`));
    expect(await codeFor(rider)).toBe('NOT_FOUND');
    expect(await codeFor(driver, { lat: 91, lon: 31 })).toBe('VALIDATION_FAILED');
    await ok(driver.post(`${path}/complete`));
    expect(await codeFor()).toBe('TRIP_NOT_UNDER_WAY');
    expect(await storedPositions(trip.id)).toBe(0);
  });

  test('someone outside a trip gets none of its positions, over HTTP or the socket', async () => {
    const { driver, trip, rider: neverAccepted } = await pendingBooking(server);
    const outsiders = [neverAccepted, (await acceptedBooking(server)).rider];
    const apps = await Promise.all(outsiders.map(listen));
    const path = `/trips/${trip.id}`;
    await ok(driver.post(`${path}/start`));

    await ok(driver.put(`${path}/position`, NEAR_BANHA));

    for (const app of apps) expect(await app.heard('trip:location')).toEqual([]);
    for (const outsider of [...outsiders, server.anonymous]) {
      await refused(outsider.get(`${path}/live`));
      await refused(outsider.get(`/admin${path}/position`));
      await refused(outsider.post(`${path}/share-links`));
      await refused(outsider.post(`${path}/sos`));
    }
  });

  test('a passenger who cancels stops getting positions, also through their link', async () => {
    const { driver, trip } = await driverWithTrip(server, THROUGH_TANTA);
    const { rider, booking } = await riderOn(server, trip, { fromPlaceId: 'tanta' });
    const [path, app] = [`/trips/${trip.id}`, await listen(rider)];
    const { token } = await ok(rider.post(`${path}/share-links`));
    await ok(driver.post(`${path}/start`));
    await ok(driver.put(`${path}/position`, NEAR_BANHA));

    await ok(rider.post(`/bookings/${booking.id}/cancel`));
    await ok(driver.put(`${path}/position`, NEAR_DAMANHOUR));

    expect(await app.heard('trip:location')).toMatchObject([NEAR_BANHA]);
    expect(await refused(rider.get(`${path}/live`))).toMatchObject({ status: 404 });
    await server.anonymous.get(`/s/${token}`).expect(410);
  });

  test('a phone that reports too often stores one position for each interval', async () => {
    const { driver, rider, trip, path } = await rideUnderWay(server);

    for (const lon of [31.1, 31.2, 31.3, 31.4]) {
      await ok(driver.put(`${path}/position`, { lat: 30.4, lon }));
      server.clock.advance(5 * SECOND);
    }

    expect(await storedPositions(trip.id)).toBe(2);
    expect((await ok(rider.get(`${path}/live`))).position.lon).toBe(31.4);
  });
});

describe('SOS', () => {
  test('it alerts the operators at once, and a later position joins the same alert', async () => {
    const { driver, rider, trip, path } = await rideUnderWay(server);
    const operator = await server.operator();
    const console = await listen(operator);
    await ok(driver.put(`${path}/position`, NEAR_BANHA));

    await ok(rider.post(`${path}/sos`));
    expect(await console.heard('refresh')).toHaveLength(1);
    await ok(rider.post(`${path}/sos`, { position: NEAR_DAMANHOUR }));
    await ok(rider.post(`${path}/sos`));

    expect(await casesOn(trip.id)).toMatchObject([
      { kind: 'sos', status: 'open', reporterId: rider.id, position: NEAR_DAMANHOUR },
    ]);
    expect(await ok(operator.get(`/admin${path}/position`))).toMatchObject({
      position: NEAR_BANHA,
    });
  });

  test.each(['complete', 'cancel'])('it still works after the driver taps %s', async (action) => {
    const { driver, rider, trip, path } = await rideUnderWay(server);
    await ok(driver.post(`${path}/${action}`));

    await ok(rider.get(`${path}/live`));
    await ok(rider.post(`${path}/sos`, { position: NEAR_BANHA }));

    expect(await casesOn(trip.id)).toHaveLength(1);
  });
});

describe('purging', () => {
  async function finishedRide() {
    const ride = await rideUnderWay(server);
    await ok(ride.driver.put(`${ride.path}/position`, NEAR_BANHA));
    await ok(ride.driver.post(`${ride.path}/complete`));
    return ride;
  }

  test('positions go 30 days after the trip', async () => {
    const { trip } = await finishedRide();

    await server.pass(30 * DAY - MINUTE);
    expect(await storedPositions(trip.id)).toBe(1);
    await server.pass(MINUTE);
    expect(await storedPositions(trip.id)).toBe(0);
  });

  test('an open case keeps them until it is resolved', async () => {
    const { rider, trip, path } = await finishedRide();
    await ok(rider.post(`${path}/sos`, { position: NEAR_BANHA }));
    await server.pass(40 * DAY);
    expect(await storedPositions(trip.id)).toBe(1);

    const [alert] = await casesOn(trip.id);
    const operator = await server.operator();
    await ok(operator.post(`/admin/cases/${alert!.id}/resolve`, { resolution: 'She is safe.' }));
    await server.pass();

    expect(await storedPositions(trip.id)).toBe(0);
    expect(await casesOn(trip.id)).toMatchObject([{ position: null }]);
  });

  test("they go with the driver's account", async () => {
    const { driver, trip } = await finishedRide();
    await server.pass(3 * DAY);

    await ok(driver.delete('/me').query({ giveUp: (await driver.wallet()).balance }));
    await server.pass();

    expect(await storedPositions(trip.id)).toBe(0);
  });
});

describe('the agenda', () => {
  test('it lists agreed departures, and the trip to track until it ends', async () => {
    const { driver, rider, trip, booking } = await pendingBooking(server);
    const departure = { placeId: 'cairo', at: trip.departAt };
    const nothing = { drivingTripIds: [], appointments: [] };
    expect(await ok(rider.get('/me/agenda'))).toEqual(nothing);

    await ok(driver.post(`/bookings/${booking.id}/accept`));
    await ok(driver.post(`/trips/${trip.id}/start`));
    expect(await ok(rider.get('/me/agenda'))).toEqual({
      drivingTripIds: [],
      appointments: [{ kind: 'booking', id: booking.id, ...departure }],
    });
    expect(await ok(driver.get('/me/agenda'))).toEqual({
      drivingTripIds: [trip.id],
      appointments: [{ kind: 'trip', id: trip.id, ...departure }],
    });

    await ok(driver.post(`/trips/${trip.id}/cancel`));
    for (const person of [driver, rider])
      expect(await ok(person.get('/me/agenda'))).toEqual(nothing);
  });

  test("it lists a confirmed rental's pickup for both sides", async () => {
    const { owner, renter, rental } = await confirmedRental(server);

    for (const person of [owner, renter]) {
      expect((await ok(person.get('/me/agenda'))).appointments).toEqual([
        { kind: 'rental', id: rental.id, placeId: 'cairo', at: rental.pickupAt },
      ]);
    }
  });
});
