// Each test moves the clock past a deadline and acts before the sweep has come.
import { DAY, HOUR } from '@intercity/domain/durations';
import { acceptedBooking, act, pendingBooking, riderOn, ticketOf } from './support/bookings';
import { ok, refused } from './support/client';
import { activeRental, daysAhead } from './support/rentals';
import { acceptedJob } from './support/services';
import { useTestServer } from './support/test-server';
import { driverWithTrip } from './support/trips';

const server = useTestServer();

const after = (instant: string, time: number) => new Date(Date.parse(instant) + time);

const reportOn = (id: string) => ({
  subject: { kind: 'service_request', id },
  reason: 'payment',
  note: 'I have not been paid for it.',
});

test('an abandoned trip accepts nobody, even from a stop that is still ahead', async () => {
  const route = { destPlaceId: 'aswan', stops: [{ placeId: 'luxor' }] };
  const { driver, trip } = await driverWithTrip(server, route);
  server.clock.set(trip.departAt);
  const { booking } = await riderOn(server, trip, { fromPlaceId: 'luxor' });
  server.clock.set(after(trip.departAt, 3 * HOUR));

  expect(await refused(act(driver, 'accept', booking))).toMatchObject({ code: 'TRIP_TIME_PASSED' });
});

test('an abandoned trip takes no companion', async () => {
  const { trip, rider, booking } = await acceptedBooking(server);
  const { token } = await ok(act(rider, 'invitations', booking));
  const companion = await server.person({ pounds: 1000 });
  server.clock.set(after(trip.departAt, 3 * HOUR));

  expect(await refused(companion.post(`/invitations/${token}/accept`))).toMatchObject({
    code: 'INVITATION_ENDED',
  });
});

test('a lapsed request gives no invitation, and a later departure does not revive it', async () => {
  const departAt = new Date(server.clock.now().getTime() + 2 * HOUR).toISOString();
  const { driver, trip, rider, booking } = await pendingBooking(server, { departAt });
  server.clock.set(departAt);

  expect(await refused(act(rider, 'invitations', booking))).toMatchObject({
    code: 'INVITATION_ENDED',
  });
  await ok(driver.patch(`/trips/${trip.id}`, { departAt: after(departAt, 4 * HOUR) }));
  expect(await ticketOf(rider, booking)).toMatchObject({ status: 'declined' });
  expect(await rider.wallet()).toEqual({ balance: 100_000, held: 0 });
});

test('an overdue car is not booked instantly', async () => {
  const { owner, car, rental } = await activeRental(server);
  await ok(owner.patch(`/cars/${car.id}`, { instantBooking: true }));
  const next = await server.person({ verified: 'licence', pounds: 1000 });
  server.clock.set(after(rental.returnAt, 2 * HOUR));

  const request = next.post('/rentals', { carId: car.id, ...daysAhead(server, 1, 1) });
  expect(await ok(request)).toMatchObject({ status: 'requested' });
});

test('a report cannot revive a job that nobody marked in time', async () => {
  const { requester, driver, id, path } = await acceptedJob(server, 1);
  server.clock.advance(6 * DAY);

  await ok(driver.post('/reports', reportOn(id)));
  await refused(driver.post(`${path}/deliver`));
  expect(await requester.wallet()).toEqual({ balance: 100_000, held: 0 });
});

test('an operator cannot split a job that is due to be refunded in full', async () => {
  const { requester, driver, id } = await acceptedJob(server, 1);
  const path = `/admin/cases/${(await ok(driver.post('/reports', reportOn(id)))).id}`;
  await ok((await server.operator()).post(`${path}/resolve`, { resolution: 'It is not due yet.' }));
  server.clock.advance(6 * DAY);

  const operator = await server.operator();
  await refused(operator.post(`${path}/refund`, { payerId: requester.id, amount: 100 }));
  await server.pass();
  expect(await requester.wallet()).toEqual({ balance: 100_000, held: 0 });
});
