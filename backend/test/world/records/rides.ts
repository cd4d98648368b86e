import { driveToTheEnd, requestSeats } from '../../support/bookings';
import { ok } from '../../support/client';
import { listen } from '../../support/listener';
import type { TestServer } from '../../support/test-server';
import { NEAR_BANHA } from '../../support/trip-examples';
import { addVehicle, postTrip } from '../../support/trips';
import type { Cast } from '../cast';
import { idOf } from './id-of';

export async function bookRides(server: TestServer, { provider, customer, companion }: Cast) {
  const post = async (daysAhead: number, changes: object = {}): Promise<string> => {
    const departAt = `${server.clock.date(daysAhead)}T10:00`;
    const terms = { departAt, seatsTotal: 6, autoAccept: true, ...changes };
    return (await postTrip(server, provider, terms)).id;
  };
  const invite = async (bookingId: string): Promise<string> =>
    (await ok(customer.post(`/bookings/${bookingId}/invitations`))).token;
  const bookTogether = async (id: string) => {
    const bookingId = await idOf(requestSeats(customer, { id }, { seats: 3, note: 'معي حقيبة' }));
    await ok(companion.post(`/invitations/${await invite(bookingId)}/accept`));
    return bookingId;
  };

  const trips = {
    completed: await post(0, { sharedCost: 800 }),
    underWay: await post(1),
    upcoming: await post(2),
    requested: await post(3, { autoAccept: false }),
    empty: await post(4, { stops: [{ placeId: 'tanta', meetingPoint: 'موقف المعرض' }] }),
    cancelled: await post(5),
  };
  const bookings = {
    completed: await bookTogether(trips.completed),
    underWay: await bookTogether(trips.underWay),
    accepted: await bookTogether(trips.upcoming),
    cancelled: await bookTogether(trips.cancelled),
  };
  await driveToTheEnd(provider, { id: trips.completed });
  await ok(provider.post(`/trips/${trips.cancelled}/cancel`));

  const wanted = { originPlaceId: 'cairo', destPlaceId: 'aswan', date: server.clock.date(6) };
  return {
    trips,
    bookings,
    invitation: await invite(bookings.accepted),
    vehicle: (await addVehicle(provider)).id as string,
    strike: (await ok(provider.get('/me/strikes'))).items[0].id as string,
    rideAlert: await idOf(customer.post('/ride-alerts', wanted)),
  };
}

export async function advanceRides(
  { provider, customer }: Cast,
  rides: Awaited<ReturnType<typeof bookRides>>,
) {
  const { trips, bookings } = rides;
  const path = `/trips/${trips.underWay}`;
  await ok(provider.post(`${path}/start`));
  await ok(provider.put(`${path}/position`, NEAR_BANHA));
  await ok(customer.post(`${path}/sos`, { position: NEAR_BANHA }));
  const { id, token } = await ok(customer.post(`${path}/share-links`));

  for (const sender of [customer, provider]) {
    const message = {
      bookingId: bookings.completed,
      body: 'حمدًا لله على السلامة 🙏',
      clientId: '1',
    };
    await (await listen(sender)).send('chat:send', message);
  }

  const pending = await idOf(requestSeats(customer, { id: trips.requested }, { seats: 2 }));
  return { ...rides, bookings: { ...bookings, pending }, shareLink: { id, token } };
}
