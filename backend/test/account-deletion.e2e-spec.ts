import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@intercity/domain/durations';
import { Secret } from '../src/config/secret';
import { Settings } from '../src/config/settings';
import { signIn } from './support/accounts';
import { acceptedBooking, requestSeats } from './support/bookings';
import { A_CAR } from './support/cars';
import { Client, nextEvent, ok, refused } from './support/client';
import { AN_IBAN, toBank } from './support/payments';
import { somePhoto } from './support/photos';
import { returnedRental } from './support/rentals';
import { acceptedJob, someServiceRequest } from './support/services';
import { describeOnPostgres, useTestServer } from './support/test-server';
import { addVehicle, driverWithTrip, postTrip, tripRequest } from './support/trips';
import { storedFiles } from './support/uploads';

const server = useTestServer({ SUPPORT_EMAIL: 'help@example.com' });

const HERS = {
  name: 'Zeinab Qandil',
  email: 'zeinab.q@example.com',
  plate: 'ق ن د 9753',
  address: '17 Qandil Street',
  pushToken: 'token-of-her-phone',
};

/** Sends a key with every call, as the app does, so that the server stores each answer. */
class AppClient extends Client {
  call(...given: Parameters<Client['call']>) {
    return super.call(...given).set('Idempotency-Key', randomUUID());
  }
}

const inApp = ({ url, token }: Client) => new AppClient(url, token);

const blockersOf = async (person: Client) =>
  (await ok(person.get('/me/deletion'))).blockers.map(({ code }) => code);

/** Every table, and the file store, that holds this text anywhere. */
async function placesHolding(text: string) {
  const files = await storedFiles(server.app.get(Settings).dataDir);
  const places = files.filter((name) => name.includes(text));
  const tables = await server.db.rows(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  for (const { tablename } of tables) {
    const search = `SELECT 1 FROM "${tablename}" whole WHERE strpos(whole::text, $1) > 0`;
    if (await server.db.row(search, [text])) places.push(tablename);
  }
  return places;
}

/** Someone who has let a car, driven, chatted, been rated, asked for a job and withdrawn. */
async function personWithAPast() {
  const { name, email, plate, address, pushToken } = HERS;
  const letting = await returnedRental(server, { plate, handoverAddress: address });
  const [her, customer] = [inApp(letting.owner), inApp(letting.renter)];
  const { phone, id } = letting.owner;
  const words = `${name}, ${phone}`;

  await signIn(server, phone);
  const { fileUrl: photoUrl } = await ok(her.upload('/photos', await somePhoto()));
  await ok(her.patch('/me', { name, email, photoUrl }));
  await ok(her.put('/me/push-token', { token: pushToken }));
  await ok(her.patch(`/cars/${letting.car.id}`, { photoUrls: [photoUrl] }));

  const { id: vehicleId } = await addVehicle(her, { plate });
  const trip = await postTrip(server, her, { vehicleId, pickupText: address, notes: words });
  const { id: bookingId } = await ok(requestSeats(customer, trip));
  await ok(her.post(`/bookings/${bookingId}/accept`));
  const socket = await her.connect();
  await socket.emitWithAck('chat:send', { bookingId, body: words, clientId: randomUUID() });
  await ok(her.post(`/trips/${trip.id}/start`));
  await ok(her.post(`/trips/${trip.id}/complete`));
  await ok(customer.post('/ratings', { bookingId, stars: 5, comment: `Thanks, ${name}` }));
  await ok(her.post('/service-requests', { ...someServiceRequest(server, 9), description: words }));
  const again = {
    carId: letting.car.id,
    startDate: server.clock.date(9),
    endDate: server.clock.date(9),
  };
  await ok(customer.post(`/rentals/${(await ok(customer.post('/rentals', again))).id}/cancel`));
  const selfie = await ok(her.upload('/documents', await somePhoto(), { type: 'selfie' }));
  const payout = await ok(her.post('/withdrawals', toBank((await letting.owner.wallet()).balance)));

  // Stored answers would expire while her earnings wait, and the search must meet them.
  await server.db.rows(`UPDATE idempotency_keys SET "expiresAt" = "expiresAt" + interval '9 days'`);
  await server.pass(4 * DAY);
  const operator = inApp(await server.operator());
  await ok(operator.post(`/admin/documents/${selfie.id}/reject`, { reason: `Not ${name}` }));
  await ok(operator.post(`/admin/withdrawals/${payout.id}/pay`, { reference: 'TRX-9' }));
  await signIn(server, phone);
  return { her, customer, id, phone, socket, bookingId, rentalPath: letting.path };
}

test('deletion leaves nothing of a person, while other people’s history still opens', async () => {
  const { her, customer, id, phone, socket, bookingId, rentalPath } = await personWithAPast();
  const photos = await server.db.rows('SELECT id FROM files WHERE "ownerId" = $1', [id]);
  const traces = [
    ...Object.values(HERS),
    ...photos.map((photo) => photo.id),
    AN_IBAN,
    phone.slice('+20'.length),
    server.app.get(Secret).hash(phone),
  ];
  for (const trace of traces) expect([trace, await placesHolding(trace)]).not.toEqual([trace, []]);

  await Promise.all([nextEvent(socket, 'disconnect'), ok(her.delete('/me'))]);

  for (const trace of traces) expect([trace, await placesHolding(trace)]).toEqual([trace, []]);
  expect(await placesHolding(id)).toContain('transactions');
  expect(await server.books()).toMatchObject({ balanced: true });
  expect(await refused(her.get('/me'))).toMatchObject({ status: 401 });

  const nobody = { name: '', isDeleted: true };
  expect((await ok(customer.get(`/bookings/${bookingId}`))).trip.driver).toMatchObject(nobody);
  expect((await ok(customer.get(rentalPath))).owner).toMatchObject(nobody);
  expect((await ok(customer.get(`/bookings/${bookingId}/messages`))).items).toHaveLength(1);
  await ok(customer.get('/wallet/transactions'));
  expect((await signIn(server, phone)).user).toMatchObject({ name: '', verification: 'none' });
});

test('a retry of a booking with someone since deleted still pays nothing', async () => {
  const [{ driver, trip }, rider] = [
    await driverWithTrip(server),
    await server.person({ pounds: 500 }),
  ];
  const book = () => ok(requestSeats(rider, trip).set('Idempotency-Key', 'one tap'));
  const { id } = await book();
  await ok(driver.post(`/trips/${trip.id}/cancel`));
  await ok(driver.delete('/me'));

  expect(await book()).toMatchObject({ id });
  expect(await rider.wallet()).toEqual({ balance: 50_000, held: 0 });
});

test('everything that is still active is listed, and blocks deletion', async () => {
  const { rider, driver } = await acceptedBooking(server);
  await ok(rider.post('/withdrawals', toBank(10_000)));
  expect(await blockersOf(rider)).toEqual([
    'WITHDRAWAL_STILL_OPEN',
    'HAS_ACTIVE_BOOKING',
    'MONEY_STILL_HELD',
  ]);
  await refused(rider.delete('/me?giveUp=40000'));
  await refused(rider.post('/me/closing-withdrawal', toBank(40_000)));
  expect(await refused(driver.delete('/me'))).toMatchObject({ code: 'STILL_DRIVING' });

  expect(await blockersOf((await acceptedJob(server)).driver)).toEqual(['HAS_ACTIVE_JOB']);
  expect(await blockersOf((await returnedRental(server)).renter)).toEqual(['RENTAL_STILL_OPEN']);
});

describe('a closing withdrawal', () => {
  const close = (person: Client, amount = 6000) =>
    person.post('/me/closing-withdrawal', toBank(amount));
  const keepAccount = (person: Client) => person.post('/me/closing-withdrawal/cancel');
  const USES = {
    async 'topping up'(person: Client) {
      const { id } = await ok(person.post('/top-ups', { amount: 5000 }));
      await ok(person.post(`/top-ups/${id}/confirm`));
    },
    'posting a trip': (person: Client) => postTrip(server, person),
  };

  async function leaver() {
    const person = await server.person({ verified: 'driver', pounds: 60 });
    const [{ id }, operator] = [await ok(close(person)), await server.operator()];
    const act = (verb: string, body?: object) =>
      operator.post(`/admin/withdrawals/${id}/${verb}`, body);
    return { person, operator, id, act, pay: () => act('pay', { reference: 'TRX-2' }) };
  }

  test('takes the whole balance, however small', async () => {
    const person = await server.person({ pounds: 60 });
    expect(await refused(person.delete('/me'))).toMatchObject({ code: 'BALANCE_REMAINS' });
    expect(await refused(close(person, 5000))).toMatchObject({ code: 'BALANCE_CHANGED' });

    const { id } = await ok(close(person));
    expect(await ok(person.get('/me/deletion'))).toMatchObject({
      balance: 0,
      closingWithdrawal: { id },
    });
    expect(await refused(person.delete('/me'))).toMatchObject({ code: 'WITHDRAWAL_STILL_OPEN' });
  });

  test('deletes the account as it is paid', async () => {
    const { person, pay } = await leaver();
    expect(await ok(pay())).toMatchObject({ status: 'paid', accountDetails: '' });
    expect(await refused(person.get('/me'))).toMatchObject({ status: 401 });
    expect(await placesHolding(person.phone)).toEqual([]);
  });

  test('returns to an open account when it is rejected or called off', async () => {
    const { person, act } = await leaver();
    await ok(act('reject', { reason: 'wrong_account' }));
    await ok(close(person));
    await ok(keepAccount(person));

    expect(await ok(person.get('/me/deletion'))).toEqual({
      balance: 6000,
      blockers: [],
      closingWithdrawal: null,
    });
    expect((await ok(person.get('/withdrawals'))).items).toMatchObject([
      { status: 'rejected', reason: 'account_kept' },
      { status: 'rejected', reason: 'wrong_account' },
    ]);
  });

  test.each(Object.entries(USES))('cannot be paid after %s', async (_name, use) => {
    const { person, operator, id, act, pay } = await leaver();
    await use(person);

    const { items } = await ok(operator.get('/admin/withdrawals'));
    expect(items.find((payout) => payout.id === id).obstacle).toBe('account_in_use');
    expect((await refused(act('reserve'))).code).toBe('ACCOUNT_BACK_IN_USE');
    expect((await refused(pay())).code).toBe('ACCOUNT_BACK_IN_USE');
    await ok(act('reject', { reason: 'account_kept' }));
  });

  test('is recorded once an operator has started to send it, and takes no newer money with it', async () => {
    const { person, act, pay } = await leaver();
    await ok(act('reserve'));
    expect((await refused(keepAccount(person))).code).toBe('CLOSING_UNDER_WAY');
    await USES['topping up'](person);

    await ok(pay());
    expect(await person.wallet()).toEqual({ balance: 5000, held: 0 });
  });
});

test('a suspension follows the number to a new account, until an operator lifts it', async () => {
  const [person, operator] = [await server.person(), await server.operator()];
  const { phone } = person;
  const startAfresh = async (leaver: Client) => {
    await ok(leaver.delete('/me'));
    const kept = await server.db.rows('SELECT * FROM suspended_numbers');
    await ok(server.anonymous.post('/auth/otp/request', { phone }));
    const code = server.codes.get(phone);
    return { kept, ...(await ok(server.anonymous.post('/auth/otp/verify', { phone, code }))) };
  };
  await ok(operator.post(`/admin/users/${person.id}/suspend`, { reason: 'Fraud' }));

  const { kept, user, token } = await startAfresh(person);

  const returner = new Client(server.url, token);
  expect(kept).toEqual([{ phoneHash: server.app.get(Secret).hash(phone) }]);
  expect(user.isSuspended).toBe(true);
  expect(await refused(returner.post('/top-ups', { amount: 5000 }))).toMatchObject({
    code: 'ACCOUNT_SUSPENDED',
  });
  // The app asks for a name before it shows anything, the suspension included.
  await ok(returner.patch('/me', { name: 'Back Again' }));
  expect((await refused(returner.patch('/me', { name: 'Other' }))).code).toBe('ACCOUNT_SUSPENDED');

  await ok(operator.post(`/admin/users/${user.id}/restore`));
  expect(await startAfresh(returner)).toMatchObject({ kept: [], user: { isSuspended: false } });
});

test('a balance is given up only by naming it exactly', async () => {
  const person = await server.person({ pounds: 60 });
  const { fees } = await server.books();
  await refused(person.delete('/me?giveUp=5000'));
  await ok(person.delete('/me?giveUp=6000'));
  expect((await server.books()).fees).toBe(fees + 6000);
});

test('changing a profile photo removes the old one', async () => {
  const person = await server.person();
  const { fileUrl } = await ok(person.upload('/photos', await somePhoto()));
  await ok(person.patch('/me', { photoUrl: fileUrl }));
  await ok(person.patch('/me', { name: 'Same photo', photoUrl: fileUrl }));
  await ok(person.get(fileUrl));
  await ok(person.patch('/me', { photoUrl: null }));
  await refused(person.get(fileUrl));
});

test.each(['/privacy', '/account-deletion'])('%s is public, in both languages', async (path) => {
  const english = await server.anonymous.get(path).set('Accept-Language', 'en-GB');
  const arabic = await server.anonymous.get(path, { lang: 'ar' }).set('Accept-Language', 'en-GB');
  expect(english.text).toMatch(/<html lang=.en.[^]*mailto:help@example\.com/);
  expect(arabic.text).toMatch(/dir=.rtl.[^]*احذف حسابي/);
  // Other people's messages outlive a deletion, which both pages must admit.
  expect(english.text).toMatch(/chats, even where (it names|they name) you/);
  expect(arabic.text).toMatch(/في محادثاتهم حتى لو ذُكر فيها? اسمك/);
});

test('anyone can learn where to write to support', async () => {
  expect(await ok(server.anonymous.get('/support'))).toEqual({ email: 'help@example.com' });
});

describeOnPostgres('deleting an account at the same moment', () => {
  const ACTS = {
    async booking(person: Client) {
      const { trip } = await driverWithTrip(server);
      return () => requestSeats(person, trip);
    },
    async 'posting a trip'(person: Client) {
      const trip = await tripRequest(server, person);
      return () => person.post('/trips', trip);
    },
    withdrawing: async (person: Client) => () => person.post('/withdrawals', toBank(50_000)),
  };

  test.each(Object.entries(ACTS))('as %s lets only one happen', async (_name, prepare) => {
    for (let round = 0; round < 4; round++) {
      const person = await server.person({ verified: 'driver', pounds: 500 });
      const calls = [await prepare(person), () => person.delete('/me?giveUp=50000')];
      const answers = await Promise.all(
        (round % 2 ? calls.reverse() : calls).map((call) => call()),
      );
      expect(answers.map(({ statusType }) => statusType).sort()).toEqual([2, 4]);
    }
  });

  test('as keeping it sends the money or returns it, never both', async () => {
    const operator = await server.operator();
    for (let round = 0; round < 4; round++) {
      const person = await server.person({ pounds: 60 });
      const { id } = await ok(person.post('/me/closing-withdrawal', toBank(6000)));
      const [payment] = await Promise.all([
        operator.post(`/admin/withdrawals/${id}/pay`, { reference: 'TRX-3' }),
        person.post('/me/closing-withdrawal/cancel'),
      ]);
      expect(await ok(operator.get(`/admin/users/${person.id}`))).toMatchObject({
        isDeleted: payment.ok,
        wallet: { balance: payment.ok ? 0 : 6000 },
      });
    }
  });

  test('as adding a vehicle, a car or a photo leaves none ten minutes later', async () => {
    const plate = 'ج د ع 8642';
    for (let round = 0; round < 4; round++) {
      const person = await server.person({ verified: 'driver' });
      const photo = await somePhoto();
      await Promise.all([
        ok(person.delete('/me')),
        addVehicle(person, { plate }).catch(() => 'refused'),
        person.post('/cars', { ...A_CAR, plate }),
        person.upload('/photos', photo),
      ]);
      await server.pass(10 * MINUTE);
      expect(await placesHolding(person.id)).not.toContain('files');
    }
    expect(await placesHolding(plate)).toEqual([]);
  });
});
