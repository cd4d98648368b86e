import { MINUTE } from '@intercity/domain/durations';
import { piastres } from '@intercity/domain/money';
import { newId } from '../src/database/columns';
import { WalletService } from '../src/wallet/wallet.service';
import { auditedActions } from './support/audit';
import { acceptedBooking, driveToTheEnd } from './support/bookings';
import { type Client, nextEvent, ok, refused } from './support/client';
import { addColleague, PASSWORD } from './support/colleagues';
import { somePhoto } from './support/photos';
import { describeOnPostgres, useTestServer } from './support/test-server';

const server = useTestServer();
let operator: Client;
beforeEach(async () => {
  operator = await server.operator();
});

const signIn = (email: string, password = PASSWORD) =>
  server.anonymous.post('/admin/sign-in', { email, password });
const colleague = (name: string) => addColleague(server, operator, name);

describe('operators', () => {
  test('need an unused address and a long password, which is never shown', async () => {
    const { email } = await colleague('Mona');
    const add = (changes: object) =>
      refused(
        operator.post('/admin/operators', { name: 'Mona', email, password: PASSWORD, ...changes }),
      );
    expect((await add({ email: 'MONA@example.com' })).fields.email.code).toBe('OPERATOR_EXISTS');
    expect((await add({ password: 'short' })).fields.password.code).toBe('TOO_SHORT');
    expect(JSON.stringify(await ok(operator.get('/admin/operators')))).not.toMatch(/password/i);
  });

  test('are cut off at once when disabled, and old sign-ins stay ended', async () => {
    const { id, email, desk } = await colleague('Samir');
    expect((await refused(desk.post(`/admin/operators/${id}/disable`))).code).toBe(
      'CANNOT_DISABLE_SELF',
    );
    const cutOff = nextEvent(await desk.connect(), 'disconnect');
    await ok(operator.post(`/admin/operators/${id}/disable`));
    await cutOff;
    expect((await refused(signIn(email))).code).toBe('WRONG_PASSWORD');

    await ok(operator.post(`/admin/operators/${id}/enable`));
    expect((await refused(desk.get('/admin/me'))).status).toBe(401);
    await ok(signIn(email));
  });

  test('a new password ends every other sign-in, and signing out ends this one', async () => {
    const { email, desk, openDesk } = await colleague('Hala');
    const elsewhere = await openDesk();
    await ok(
      desk.put('/admin/me/password', {
        currentPassword: PASSWORD,
        newPassword: 'another long password',
      }),
    );
    await refused(elsewhere.get('/admin/me'));
    await refused(signIn(email));
    await ok(signIn(email, 'another long password'));
    await ok(desk.post('/admin/sign-out'));
    await refused(desk.get('/admin/me'));
  });

  test('five wrong passwords, wherever they were typed, lock the sign-in for 15 minutes', async () => {
    const { email, desk } = await colleague('Omar');
    const change = { currentPassword: 'a guess', newPassword: 'another long password' };
    expect((await refused(desk.put('/admin/me/password', change))).code).toBe(
      'WRONG_CURRENT_PASSWORD',
    );
    for (let attempt = 0; attempt < 4; attempt++) await refused(signIn(email, 'a guess'));
    expect((await refused(signIn(email))).status).toBe(429);
    await server.pass(15 * MINUTE);
    await ok(signIn(email));
  });

  test('right passwords sent at once all work, but not one sent among many guesses', async () => {
    const { email } = await colleague('Salma');
    const many = (password?: string) => Array.from({ length: 12 }, () => signIn(email, password));
    await Promise.all(many().map(ok));

    const guesses = many('a guess').map(refused);
    await Promise.race(guesses);
    expect((await refused(signIn(email))).status).toBe(429);
    await Promise.all(guesses);
  });

  describeOnPostgres('disabling each other at once', () => {
    test('leaves one of them', async () => {
      const [first, second] = [await colleague('Adel'), await colleague('Noha')];
      const answers = await Promise.all([
        first.desk.post(`/admin/operators/${second.id}/disable`),
        second.desk.post(`/admin/operators/${first.id}/disable`),
      ]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
    });
  });
});

test('the audit log names who viewed and who decided, and about whom', async () => {
  const { id: operatorId, desk } = await colleague('Rania');
  const person = await server.person();
  const document = await ok(person.upload('/documents', await somePhoto(), { type: 'selfie' }));
  expect((await ok(desk.get('/admin/queues'))).documents).toBe(1);
  await ok(desk.get(document.fileUrl));
  await ok(desk.post(`/admin/documents/${document.id}/approve`));

  const about = { operatorName: 'Rania', person: { id: person.id } };
  expect((await ok(operator.get('/admin/audit', { operatorId }))).items).toMatchObject([
    { ...about, action: 'document.approved' },
    { ...about, action: 'file.viewed' },
  ]);
  expect(
    (await ok(operator.get('/admin/audit', { operatorId, decisionsOnly: true }))).items,
  ).toHaveLength(1);
});

test('watching a car is audited once for each sitting', async () => {
  const { trip } = await acceptedBooking(server);
  for (const minutes of [0, 14, 1]) {
    server.clock.advance(minutes * MINUTE);
    await ok(operator.get(`/admin/trips/${trip.id}/position`));
  }
  expect(await auditedActions(server, trip.id)).toEqual(['position.viewed', 'position.viewed']);
});

test('a user is found by phone or name, however it is typed', async () => {
  const { id, phone } = await server.person({ name: 'أحمد عبد الله مصطفى' });
  const { id: latinId } = await server.person({ name: 'Sara El Masry' });
  const found = async (q: string) =>
    (await ok(operator.get('/admin/users', { q }))).items.map((user: { id: string }) => user.id);
  const inArabicDigits = phone.slice(2).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]!);

  for (const q of [
    phone,
    `0020 ${phone.slice(3)}`,
    phone.slice(-6),
    inArabicDigits,
    'احمد مصطفي',
    'عبدالله',
    'أَحْمَد',
  ]) {
    expect([q, await found(q)]).toEqual([q, [id]]);
  }
  expect(await found('ELMASRY')).toEqual([latinId]);
  for (const q of ['%', '_', '\\']) expect(await found(q)).toEqual([]);
});

test('activity that was read earlier takes in what has happened since', async () => {
  const bookingsAt = async (moment: string) => {
    server.clock.set(`2027-06-${moment}+03:00`);
    await acceptedBooking(server);
    const { days } = await ok((await server.operator()).get('/admin/activity', { days: 2 }));
    return days.map(({ bookings }) => bookings);
  };
  expect(await bookingsAt('10T12:00:00')).toEqual([0, 1]);
  expect(await bookingsAt('10T12:10:00')).toEqual([0, 2]);
  expect(await bookingsAt('10T23:59:59')).toEqual([0, 3]);
  expect(await bookingsAt('11T00:00:00')).toEqual([3, 1]);
  expect(await bookingsAt('11T09:00:00')).toEqual([3, 2]);
});

test('activity is counted by Cairo date', async () => {
  server.clock.set('2027-07-10T00:30:00+03:00');
  const { driver, trip } = await acceptedBooking(server);
  await driveToTheEnd(driver, trip);
  expect((await ok((await server.operator()).get('/admin/activity', { days: 2 }))).days).toEqual([
    { date: '2027-07-09', bookings: 0, rentals: 0, fees: 0 },
    { date: '2027-07-10', bookings: 1, rentals: 0, fees: 5000 },
  ]);
});

describe('exports', () => {
  const linesOf = async (sheet: string, query = {}) => {
    const { text } = await operator
      .get(`/admin/exports/${sheet}`, query)
      .expect(200)
      .expect('Content-Type', 'text/csv; charset=utf-8');
    return text.split('\r\n').slice(0, -1);
  };

  test('keep Arabic, and run no cell as a formula', async () => {
    for (const name of ['منى "أم علي", حسن', '=1+1', '@Ali;=2+2']) {
      const person = await server.person({ name, pounds: 500 });
      await ok(
        person.post('/withdrawals', {
          amount: 12_345,
          method: 'mobile_wallet',
          accountDetails: '01001234567',
        }),
      );
    }
    const [heading, arabic, formula, split] = await linesOf('withdrawals');
    expect(heading).toMatch(/^\uFEFF"id","createdAt"/);
    expect(arabic).toContain(`"منى ""أم علي"", حسن",123.45,"mobile_wallet","'+201001234567"`);
    expect(arabic).toContain(`,${server.clock.date()} `);
    expect(formula).toContain(`"'=1+1"`);
    expect(split).toContain(`"'@Ali;'=2+2"`);
  });

  test('hold every ledger entry once, across batches, within the dates asked', async () => {
    const { id: userId } = await server.person();
    await server.db.transaction(async () => {
      for (let entry = 0; entry < 1001; entry++) {
        await server.app.get(WalletService).credit({ id: newId(), userId, amount: piastres(100) });
      }
    });
    const stored = await server.db.rows('SELECT id FROM ledger_entries ORDER BY id');
    const exported = (await linesOf('ledger', { endDate: server.clock.date() })).slice(1);
    expect(exported.map((line) => line.split('"')[1])).toEqual(stored.map(({ id }) => id));
    expect(await linesOf('ledger', { startDate: server.clock.date(1) })).toHaveLength(1);
    expect((await ok(operator.get('/admin/audit'))).items[0].action).toBe('ledger.exported');
  });
});
