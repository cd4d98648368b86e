import { DOCUMENT_TYPES } from '@intercity/domain/documents';
import { User } from '../src/users/user.entity';
import { auditedActions } from './support/audit';
import { requestSeats, riderOn, ticketOf } from './support/bookings';
import { listCar } from './support/cars';
import { type Client, ok, refused } from './support/client';
import { somePhoto } from './support/photos';
import { daysAhead, passUntil } from './support/rentals';
import { someServiceRequest } from './support/services';
import { describeOnPostgres, useTestServer } from './support/test-server';
import { postTrip, tripRequest } from './support/trips';
import { until } from './support/until';

const server = useTestServer();
let operator: Client;
beforeEach(async () => (operator = await server.operator()));

async function sendAndApprove(person: Client, type: string, gender?: string) {
  const { id } = await ok(person.upload('/documents', await somePhoto(), { type }));
  await ok(operator.post(`/admin/documents/${id}/approve`, { gender }));
}

async function approvedDriver(gender?: string) {
  const person = await server.person({ pounds: 10_000 });
  for (const type of DOCUMENT_TYPES) await sendAndApprove(person, type, gender);
  return person;
}

async function revoke(person: Client, type: string) {
  const { id } = (await ok(person.get('/documents'))).items.find((sent) => sent.type === type);
  return ok(operator.post(`/admin/documents/${id}/revoke`, { reason: 'expired' }));
}

const recordGender = ({ id }, gender: string) =>
  operator.post(`/admin/users/${id}/gender`, { gender });
const statusAt = async (reader: Client, path: string) => (await ok(reader.get(path))).status;
const askForJob = (person: Client) =>
  ok(person.post('/service-requests', someServiceRequest(server)));
const offerOn = ({ id }, driver: Client) =>
  ok(driver.post(`/service-requests/${id}/offers`, { price: 500, message: 'I have a van' }));
const rent = ({ id: carId }, renter: Client) =>
  ok(renter.post('/rentals', { carId, ...daysAhead(server, 3, 5) }));

async function bookRide(rider: Client, rules: object = {}) {
  const driver = await server.person({ verified: 'driver', gender: 'female' });
  return ok(requestSeats(rider, await postTrip(server, driver, { autoAccept: true, ...rules })));
}

async function rentInstantly(renter: Client) {
  const owner = await server.person({ verified: 'driver' });
  return rent(await listCar(owner, { instantBooking: true }), renter);
}

test('a revoked document shows its reason, and counts again once a new one is approved', async () => {
  const driver = await approvedDriver('male');
  const trip = await tripRequest(server, driver);
  const licence = await revoke(driver, 'driving_licence');

  expect(licence).toMatchObject({ status: 'rejected', reason: 'expired' });
  expect(await ok(driver.get('/me'))).toMatchObject({
    verification: 'verified',
    licenceVerified: false,
    gender: 'male',
  });
  expect((await driver.notices()).at(-1)).toBe('document_revoked');
  expect(await auditedActions(server, licence.id)).toEqual([
    'document.approved',
    'document.revoked',
  ]);
  expect((await refused(driver.post('/trips', trip))).code).toBe('DRIVER_NOT_VERIFIED');

  await sendAndApprove(driver, 'driving_licence');
  await ok(driver.post('/trips', trip));
});

test('a rejection never undoes an approval, and only an approval can be revoked', async () => {
  const { id } = await ok(
    (await server.person()).upload('/documents', await somePhoto(), { type: 'selfie' }),
  );
  const tryTo = (verb: string) =>
    refused(operator.post(`/admin/documents/${id}/${verb}`, { reason: 'blurry' }));
  expect((await tryTo('revoke')).code).toBe('WRONG_STATUS');
  await ok(operator.post(`/admin/documents/${id}/approve`));
  expect((await tryTo('reject')).code).toBe('WRONG_STATUS');
});

test('losing a licence refunds all that a person offers, and leaves what they have booked', async () => {
  const [driver, customer] = [
    await approvedDriver('male'),
    await server.person({ pounds: 10_000 }),
  ];
  const trip = await postTrip(server, driver, { autoAccept: true });
  await ok(requestSeats(customer, trip));
  const car = await listCar(driver);
  await ok(driver.post(`/rentals/${(await rent(car, customer)).id}/accept`));
  await ok(
    customer.post(`/offers/${(await offerOn(await askForJob(customer), driver)).id}/accept`),
  );
  const waitingOffer = await offerOn(await askForJob(customer), driver);
  const ride = await bookRide(driver, { verifiedOnly: true });
  const [rental, request] = [await rentInstantly(driver), await askForJob(driver)];

  await revoke(driver, 'driving_licence');

  expect(await customer.wallet()).toEqual({ balance: 1_000_000, held: 0 });
  expect(await customer.notices()).toEqual(
    expect.arrayContaining(['ride_cancelled', 'rental_called_off', 'job_refunded']),
  );
  expect(await statusAt(driver, `/trips/${trip.id}`)).toBe('cancelled');
  expect(await ok(driver.get(`/cars/${car.id}`))).toMatchObject({ active: false });
  expect((await refused(driver.patch(`/cars/${car.id}`, { active: true }))).code).toBe(
    'DRIVER_NOT_VERIFIED',
  );
  await refused(customer.post(`/offers/${waitingOffer.id}/accept`));
  expect((await ok(operator.get(`/admin/users/${driver.id}/strikes`))).items).toEqual([]);

  expect((await ticketOf(driver, ride)).status).toBe('accepted');
  expect(await statusAt(driver, `/rentals/${rental.id}`)).toBe('confirmed');
  expect(await statusAt(driver, `/service-requests/${request.id}`)).toBe('open');
});

test('losing an identity also refunds rentals, and the rides that asked for it', async () => {
  const her = await approvedDriver('female');
  const ordinary = await bookRide(her);
  await bookRide(her, { womenOnly: true });
  await bookRide(her, { verifiedOnly: true });
  await rentInstantly(her);

  await revoke(her, 'national_id_front');

  expect(await ok(her.get('/me'))).toMatchObject({
    verification: 'rejected',
    driverVerified: false,
    gender: null,
  });
  expect((await ticketOf(her, ordinary)).status).toBe('accepted');
  expect(await her.wallet()).toEqual({ balance: 975_000, held: 25_000 });
});

test('a trip on the road carries on', async () => {
  const driver = await approvedDriver('male');
  const trip = await postTrip(server, driver, { autoAccept: true });
  const { rider, booking } = await riderOn(server, trip);
  await passUntil(server, trip.departAt);
  await ok(driver.post(`/trips/${trip.id}/start`));

  operator = await server.operator();
  await revoke(driver, 'selfie');

  await ok(driver.post(`/trips/${trip.id}/complete`));
  expect((await ticketOf(rider, booking)).status).toBe('completed');
});

test('a gender can be added to an approved ID, and correcting it ends only what was for women', async () => {
  expect((await refused(recordGender(await server.person(), 'female'))).code).toBe(
    'NO_APPROVED_ID',
  );
  const person = await approvedDriver();
  expect(await ok(recordGender(person, 'female'))).toMatchObject({ gender: 'female' });
  const forWomen = await postTrip(server, person, { womenOnly: true });
  const forAll = await postTrip(server, person, { departAt: `${server.clock.date(2)}T10:00` });
  const ride = await bookRide(person, { womenOnly: true });

  await ok(recordGender(person, 'male'));

  expect(await statusAt(person, `/trips/${forWomen.id}`)).toBe('cancelled');
  expect(await statusAt(person, `/trips/${forAll.id}`)).toBe('open');
  expect((await ticketOf(person, ride)).status).toBe('cancelled');
  expect(await auditedActions(server, person.id)).toEqual(Array(2).fill('user.gender_recorded'));
});

describeOnPostgres('a command that was let in just before a revocation', () => {
  const WAITING = `
    SELECT FROM pg_locks WHERE NOT granted AND pid IN (
      SELECT pid FROM pg_locks JOIN pg_database ON oid = database WHERE datname = current_database())`;

  test('is judged by what the person has afterwards', async () => {
    const verified = () => server.person({ verified: 'driver', pounds: 10_000 });
    const [person, booker] = [await verified(), await verified()];
    const trip = await postTrip(server, await verified(), { verifiedOnly: true });
    const booking = await ok(requestSeats(booker, trip, { seats: 2 }));
    const { token } = await ok(booker.post(`/bookings/${booking.id}/invitations`));
    const car = await listCar(await verified(), { verifiedOnly: true });
    const commands = [
      requestSeats(person, trip),
      person.post(`/invitations/${token}/accept`),
      person.post('/rentals', { carId: car.id, ...daysAhead(server, 3, 4) }),
    ];

    const answers = await server.db.transaction(async () => {
      await server.db.update(User, await server.db.lock(User, person.id), {
        verification: 'rejected',
      });
      const sent = commands.map(refused);
      await until(async () => expect((await server.db.rows(WAITING)).length).toBe(sent.length));
      return sent;
    });
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([403, 403, 403]);
  });
});
