import { MINUTE } from '@intercity/domain/durations';
import { acceptedBooking, act, pendingBooking, riderOn, ticketOf } from './support/bookings';
import { type Client, ok, refused } from './support/client';
import { useTestServer } from './support/test-server';
import { addVehicle, driverWithTrip, postTrip } from './support/trips';

const server = useTestServer();
// Less than 24 hours ahead, when cancelling would otherwise cost half.
const TONIGHT = { departAt: '2027-03-01T20:00' };

const edit = ({ driver, trip }: { driver: Client; trip: { id: string } }, changes: object) =>
  driver.patch(`/trips/${trip.id}`, changes);

test('with no bookings the route can change, and search follows', async () => {
  const ride = await driverWithTrip(server, { notes: 'Old', smoking: true });
  const changes = { destPlaceId: 'mansoura', stops: [{ placeId: 'banha' }], notes: '' };
  expect(await ok(edit(ride, changes))).toMatchObject({
    legSeatsLeft: [3, 3],
    notes: '',
    smoking: true,
  });

  const search = async (originPlaceId: string, destPlaceId: string) =>
    (await ok(ride.driver.get('/trips', { originPlaceId, destPlaceId, date: '2027-03-02' }))).items;
  expect(await search('banha', 'mansoura')).toMatchObject([{ id: ride.trip.id }]);
  expect(await search('cairo', 'alexandria')).toEqual([]);
});

test.each([
  ['destPlaceId', 'mansoura', 'ROUTE_IS_FIXED'],
  ['stops', [{ placeId: 'tanta' }], 'ROUTE_IS_FIXED'],
  ['sharedCost', 801, 'SHARED_COST_IS_FIXED'],
  ['sharedCost', null, 'SHARED_COST_IS_FIXED'],
  ['seatsTotal', 1, 'SEATS_ALREADY_TAKEN'],
  ['verifiedOnly', true, 'CONDITION_IS_FIXED'],
  ['departAt', '2027-03-01T08:30', 'DEPARTURE_TOO_SOON'],
  ['status', 'completed', 'UNKNOWN_FIELD'],
])('with passengers, %s cannot become %j', async (field, value, code) => {
  const ride = await acceptedBooking(server, { sharedCost: 800 });
  expect((await refused(edit(ride, { [field]: value }))).fields).toMatchObject({
    [field]: { code },
  });
});

test('a new price is only for new bookings, and frees nobody from their terms', async () => {
  const ride = await acceptedBooking(server, { ...TONIGHT, sharedCost: 800 });
  await ok(edit(ride, { pricePerSeat: 300, sharedCost: 799, vehicleId: ride.trip.vehicleId }));
  expect(await ticketOf(ride.rider, ride.booking)).toMatchObject({
    amount: 50_000,
    cancellation: { refund: 25_000 },
  });
  expect((await riderOn(server, ride.trip)).booking).toMatchObject({ amount: 30_000 });
  expect(await ride.rider.notices()).not.toContain('ride_changed');
});

test.each([
  ['time', async () => ({ departAt: '2027-03-01T21:00' })],
  ['pickup point', async () => ({ pickupText: 'Lebanon Square' })],
  [
    'car',
    async (driver: Client) => ({ vehicleId: (await addVehicle(driver, { color: 'Red' })).id }),
  ],
])('a new %s tells the passenger, who may cancel free', async (_, changesBy) => {
  const ride = await acceptedBooking(server, TONIGHT);
  const trip = await ok(edit(ride, await changesBy(ride.driver)));
  expect(await ride.rider.notices()).toContain('ride_changed');
  expect(await ok(act(ride.rider, 'cancel', ride.booking))).toMatchObject({
    departAt: trip.departAt,
  });
  expect(await ride.rider.wallet()).toEqual({ balance: 100_000, held: 0 });
});

test('fewer seats can fill the trip, and more open it again', async () => {
  const ride = await acceptedBooking(server);
  expect(await ok(edit(ride, { seatsTotal: 2 }))).toMatchObject({ status: 'full', seatsLeft: 0 });
  expect(await ok(edit(ride, { seatsTotal: 4 }))).toMatchObject({ status: 'open', seatsLeft: 2 });
});

test('a request that no longer fits is released', async () => {
  const ride = await pendingBooking(server);
  await ok(edit(ride, { seatsTotal: 1 }));
  expect(await ticketOf(ride.rider, ride.booking)).toMatchObject({ status: 'declined' });
  expect(await ride.rider.wallet()).toMatchObject({ held: 0 });
});

test('a trip cannot move onto another', async () => {
  const ride = await driverWithTrip(server);
  await postTrip(server, ride.driver, TONIGHT);
  expect(await refused(edit(ride, { departAt: '2027-03-01T19:00' }))).toMatchObject({
    code: 'TRIPS_OVERLAP',
  });
});

test('a trip can be edited in its last hour, but not once it has started', async () => {
  const ride = await driverWithTrip(server);
  server.clock.set(new Date(Date.parse(ride.trip.departAt) - 10 * MINUTE));
  await ok(edit(ride, { departAt: ride.trip.departAt, notes: 'By the main gate' }));
  await ok(ride.driver.post(`/trips/${ride.trip.id}/start`));
  expect(await refused(edit(ride, { notes: 'Gone' }))).toMatchObject({ code: 'WRONG_STATUS' });
});
