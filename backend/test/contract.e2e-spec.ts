// One walk, in order, through the routes that outside programs rely on. It sends only the fields
// that they are promised, and reaches into the server for nothing but the sign-in codes.
import { signIn } from './support/accounts';
import { type Client, nextEvent, ok, refused } from './support/client';
import { a } from './support/data-model';
import { AN_IBAN } from './support/payments';
import { blankImage } from './support/photos';
import { useTestServer } from './support/test-server';

const server = useTestServer();
let operator: Client, driver: Client, rider: Client, companion: Client;
let route: { originPlaceId: string; destPlaceId: string };
let vehicleId: string;

const answerTo = (call: Parameters<typeof ok>[0]) => expect(ok(call)).resolves;
const listWith = (item: unknown) => ({ items: expect.arrayContaining([item]), nextCursor: null });
const tinyPng = () => blankImage(1, 1).png().toBuffer();
const placeId = async (q: string) => (await ok(rider.get('/places', { q }))).items[0].id;

async function sendDocument(person: Client, type: string) {
  const document = await ok(person.upload('/documents', await tinyPng(), { type }));
  expect(document).toEqual(a('Document', { type, status: 'pending' }));
  return `/admin/documents/${document.id}`;
}

async function topUp(person: Client, ending: string) {
  const { id } = await ok(person.post('/top-ups', { amount: 1_000_000 }));
  await ok(person.post(`/top-ups/${id}/${ending}`));
}

async function postTrip(daysAhead: number, optionalFields: object = {}) {
  const given = { ...route, vehicleId, pickupText: 'Ramses', seatsTotal: 3, pricePerSeat: 250 };
  const departAt = `${server.clock.date(daysAhead)}T08:00:00.000Z`;
  const trip = await ok(
    driver.post('/trips', { ...given, departAt, autoAccept: false, ...optionalFields }),
  );
  expect(trip).toEqual(a('Trip', { ...given, seatsLeft: 3, status: 'open' }));
  expect(new Date(trip.departAt).toISOString()).toBe(departAt);
  return trip.id;
}

test('health, sign-in and places', async () => {
  for (const path of ['/health/live', '/health/ready', '/docs', '/docs-json']) {
    await ok(server.anonymous.get(path));
  }
  operator = await server.operator();
  // Only the rider ever gives a name.
  driver = await signIn(server, '+201001234567');
  rider = await signIn(server, '+201112345678');
  companion = await signIn(server, '01223456789');
  await answerTo(rider.patch('/me', { name: 'Mona' })).toEqual(a('User', { name: 'Mona' }));
  await ok(rider.put('/me/push-token', { token: 'ExponentPushToken[abc]' }));
  await answerTo(rider.get('/wallet')).toEqual(a('Wallet', { balance: 0, held: 0 }));
  for (const list of ['/me/trips', '/me/bookings', '/me/rentals', '/documents']) {
    await answerTo(rider.get(list, { limit: 100 })).toEqual({ items: [], nextCursor: null });
  }
  await answerTo(rider.get('/places', { q: 'Cairo' })).toEqual(listWith(a('Place')));
  route = { originPlaceId: await placeId('Cairo'), destPlaceId: await placeId('الإسكندرية') };
});

test('documents and vehicles', async () => {
  const reason = 'Too dark to read';
  await answerTo(
    operator.post(`${await sendDocument(driver, 'selfie')}/reject`, { reason }),
  ).toEqual(a('Document', { status: 'rejected', reason }));
  const identity = ['national_id_front', 'national_id_back', 'selfie'];
  for (const type of [...identity, 'driving_licence', 'vehicle_licence']) {
    await ok(operator.post(`${await sendDocument(driver, type)}/approve`));
  }
  for (const type of identity) {
    await ok(operator.post(`${await sendDocument(rider, type)}/approve`, { gender: 'female' }));
  }
  await answerTo(driver.get('/me')).toEqual(a('User', { driverVerified: true }));
  await answerTo(rider.get('/me')).toEqual(a('User', { verification: 'verified' }));

  const first = await ok(driver.get('/documents', { limit: 3 }));
  const rest = await ok(driver.get('/documents', { limit: 3, cursor: first.nextCursor }));
  expect([first.items.length, rest.items.length, rest.nextCursor]).toEqual([3, 2, null]);

  const car = { make: 'Kia', model: 'Rio', year: 2020, color: 'white', seats: 4 };
  for (const plate of ['ABC 123', 'ABC-1234', 'ABC123', 'أ ب ج 123']) {
    await answerTo(driver.post('/vehicles', { ...car, plate })).toEqual(a('Vehicle', { plate }));
  }
  vehicleId = (await ok(driver.post('/vehicles', { ...car, plate: 'أ ب ج ١٢٣' }))).id;
});

test('top-ups and withdrawals', async () => {
  for (const ending of ['confirm', 'fail', 'cancel']) await topUp(rider, ending);
  await topUp(companion, 'confirm');
  await answerTo(rider.get('/wallet')).toEqual(a('Wallet', { balance: 1_000_000 }));
  const failed = a('Transaction', { type: 'topup', status: 'failed' });
  await answerTo(rider.get('/wallet/transactions')).toEqual(listWith(failed));

  for (const [method, accountDetails, verb, decision, status] of [
    ['bank', AN_IBAN, 'pay', { reference: 'TRX-1' }, 'paid'],
    ['mobile_wallet', '01112345678', 'reject', { reason: 'No such wallet' }, 'rejected'],
  ] as const) {
    const { id } = await ok(rider.post('/withdrawals', { amount: 10_000, method, accountDetails }));
    const decided = await ok(operator.post(`/admin/withdrawals/${id}/${verb}`, decision));
    expect(decided).toEqual(a('Withdrawal', { method, status }));
  }
});

test('a ride, from search to rating', async () => {
  const tripId = await postTrip(1);
  const trip = `/trips/${tripId}`;
  const search = { ...route, date: server.clock.date(1), seats: 2 };
  await answerTo(rider.get('/trips', search)).toEqual(listWith(a('Trip', { id: tripId })));
  await answerTo(driver.get('/me/trips')).toEqual(listWith(a('Trip', { id: tripId })));

  const [driverSocket, riderSocket] = [await driver.connect(), await rider.connect()];
  const told = nextEvent(driverSocket, 'notify');
  const { id: bookingId } = await ok(rider.post('/bookings', { tripId, seats: 2 }));
  const booking = `/bookings/${bookingId}`;
  expect(await told).toEqual(a('Notification'));
  await answerTo(driver.get('/notifications')).toEqual(listWith(a('Notification')));
  await answerTo(rider.get(booking)).toEqual(a('Booking', { amount: 50_000, status: 'pending' }));
  await answerTo(driver.post(`${booking}/accept`)).toEqual(a('Booking', { status: 'accepted' }));
  await answerTo(rider.get(trip)).toEqual(a('Trip', { seatsLeft: 1 }));

  const { token } = await ok(rider.post(`${booking}/invitations`));
  await ok(companion.post(`/invitations/${token}/accept`));
  await answerTo(companion.get('/me/bookings')).toEqual(listWith(a('Booking', { id: bookingId })));

  const message = a('Message', { bookingId, body: 'Hello' });
  const heard = nextEvent(driverSocket, 'chat:message');
  const sent = riderSocket.emitWithAck('chat:send', { bookingId, body: 'Hello', clientId: '1' });
  expect(await Promise.all([sent, heard])).toEqual([message, message]);
  const read = nextEvent(riderSocket, 'chat:read');
  driverSocket.emit('chat:read', { bookingId });
  expect(await read).toMatchObject({ bookingId });
  await answerTo(driver.get(`${booking}/messages`)).toEqual(listWith(message));

  await answerTo(driver.post(`${trip}/start`)).toEqual(a('Trip', { status: 'started' }));
  const position = { tripId, lat: 30.46, lon: 31.18 };
  const seen = nextEvent(riderSocket, 'trip:location');
  driverSocket.emit('trip:location', position);
  expect(await seen).toEqual(a('TripLocation', position));
  const link = await ok(rider.post(`${trip}/share-links`));
  expect(link).toEqual(a('ShareLink', { url: `${server.url}/s/${link.token}` }));
  await ok(server.anonymous.get(`/s/${link.token}`));

  await answerTo(driver.post(`${trip}/complete`)).toEqual(a('Trip', { status: 'completed' }));
  const rating = { bookingId, stars: 4 };
  await answerTo(rider.post('/ratings', rating)).toEqual(a('Rating', rating));
});

test('a trip with every optional field, and the ways that it falls through', async () => {
  const toPlaceId = await placeId('Tanta');
  const tripId = await postTrip(3, { notes: '', stops: [{ placeId: toPlaceId }], sharedCost: 800 });
  const trip = `/trips/${tripId}`;
  const changes = { pricePerSeat: 300, notes: 'No smoking' };
  await answerTo(driver.patch(trip, changes)).toEqual(a('Trip', changes));

  for (const [optionalFields, person, verb, status] of [
    [{ fromPlaceId: route.originPlaceId, toPlaceId }, driver, 'decline', 'declined'],
    [{ expectedAmount: 30_000 }, rider, 'cancel', 'cancelled'],
  ] as const) {
    const { id } = await ok(rider.post('/bookings', { tripId, seats: 1, ...optionalFields }));
    await answerTo(person.post(`/bookings/${id}/${verb}`)).toEqual(a('Booking', { status }));
  }
  await answerTo(driver.post(`${trip}/cancel`)).toEqual(a('Trip', { status: 'cancelled' }));
});

test('cars and rentals', async () => {
  const cityPlaceId = route.originPlaceId;
  const car = { model: 'Kia Rio', year: 2020, seats: 5, transmission: 'manual', dailyRate: 500 };
  const plain = { ...car, cityPlaceId, photoUrls: [] };
  const { id: carId } = await ok(driver.post('/cars', plain));
  await answerTo(rider.get(`/cars/${carId}`)).toEqual(a('Car', { ...plain, active: true }));

  const days = { startDate: server.clock.date(10), endDate: server.clock.date(12) };
  const photoUrls = [(await ok(driver.upload('/photos', await tinyPng()))).fileUrl];
  const blocked = { ...plain, photoUrls, blockedDates: [days.endDate], deposit: 1000 };
  await answerTo(driver.post('/cars', blocked)).toEqual(a('Car', { photoUrls }));
  await ok(driver.patch(`/cars/${carId}`, { dailyRate: 600 }));
  const { items } = await ok(rider.get('/cars', { cityPlaceId, ...days }));
  expect(items).toEqual([a('Car', { id: carId, dailyRate: 600 })]);

  const declined = await ok(companion.post('/rentals', { carId, ...days }));
  await ok(driver.post(`/rentals/${declined.id}/decline`));
  await answerTo(companion.get('/me/rentals')).toEqual(
    listWith(a('Rental', { status: 'declined' })),
  );

  const { id } = await ok(rider.post('/rentals', { carId, ...days, expectedAmount: 180_000 }));
  const rental = `/rentals/${id}`;
  await answerTo(rider.get(rental)).toEqual(a('Rental', { ...days, days: 3, status: 'requested' }));
  await answerTo(driver.post(`${rental}/accept`)).toEqual(a('Rental', { status: 'confirmed' }));
  await answerTo(rider.post(`${rental}/cancel`)).toEqual(a('Rental', { status: 'cancelled' }));
});

test('a service job', async () => {
  const asked = { ...route, date: server.clock.date(1), description: 'Boxes', budget: 900 };
  const path = `/service-requests/${(await ok(rider.post('/service-requests', asked))).id}`;
  const offer = await ok(driver.post(`${path}/offers`, { price: 800, message: 'OK' }));
  expect(offer).toEqual(a('Offer', { price: 800, status: 'sent' }));
  await answerTo(rider.post(`/offers/${offer.id}/accept`)).toEqual({
    ...offer,
    status: 'accepted',
  });
  const done = a('ServiceRequest', { ...asked, status: 'done' });
  await answerTo(rider.post(`${path}/complete`)).toEqual(done);
});

test('refusals, leaving, and the books', async () => {
  expect(await refused(rider.post('/top-ups', { amount: 1 }))).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
    fields: { amount: expect.anything() },
  });
  const visitor = await signIn(server, '+201501234567');
  expect(visitor.user).toEqual(a('User', { phone: '+201501234567', verification: 'none' }));
  await ok(visitor.delete('/me'));
  await ok(rider.post('/auth/sign-out'));
  for (const gone of [visitor, rider]) await gone.get('/me').expect(401);
  await answerTo(operator.get('/admin/ledger/reconciliation')).toMatchObject({ balanced: true });
});
