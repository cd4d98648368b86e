import { randomBytes } from 'node:crypto';
import { DAY } from '@intercity/domain/durations';
import { readSettings } from '../src/config/read-settings';
import { BuiltServer } from './crashes/built-server';
import { Client, ok, refused } from './support/client';
import { copyOfTemplate } from './support/databases';
import { FAKE_MESSAGE_CENTRE, startKannel } from './support/kannel';
import { describeWith } from './support/programs';
import { describeOnPostgres, TestServer } from './support/test-server';
import { driverWithTrip } from './support/trips';

const SECRET = randomBytes(32).toString('hex');

test('production refuses to start, with every cause together', () => {
  expect(() => readSettings({ NODE_ENV: 'production', PORT: 'x', SECRET: 'a'.repeat(40) })).toThrow(
    /PORT.*DATABASE_URL.*SECRET.*SAMPLE_DATA.*KANNEL_URL.*TOP_UP_GATEWAY/s,
  );
});

test('a server that others can reach must choose its top-up gateway', () => {
  expect(() => readSettings({ HOST: '0.0.0.0' })).toThrow('TOP_UP_GATEWAY');
  expect(readSettings({}).topUpGateway).toBe('local');
});

describeOnPostgres('with a database of its own', () => {
  test('a server that cannot store uploads does not start, and names the folder', async () => {
    const database = await copyOfTemplate();
    const server = new BuiltServer();
    const start = server
      .start({ ...database.env, DATA_DIR: __filename, SECRET })
      .finally(() => server.program.stop().then(database.remove));
    await expect(start).rejects.toThrow(`not a directory, mkdir '${__filename}/uploads'`);
  });
});

describeWith(FAKE_MESSAGE_CENTRE)('in production', () => {
  const server = new TestServer();
  const phone = '+201001234567';
  const askForCode = () => server.anonymous.post('/auth/otp/request', { phone });
  let kannel;

  beforeAll(async () => {
    kannel = await startKannel();
    await server.start({
      NODE_ENV: 'production',
      LOG_LEVEL: 'silent',
      SECRET,
      KANNEL_URL: kannel.url,
      SUPPORT_EMAIL: 'help@example.com',
      TOP_UP_GATEWAY: 'transfer',
      TRANSFER_MOBILE_WALLET: '01000000000',
    });
  });
  afterAll(() => Promise.all([server.stop(), kannel.stop()]));

  test('a text that cannot be sent says so, and uses up no attempt', async () => {
    for (let attempt = 0; attempt < 6; attempt++) {
      expect((await askForCode()).body.code).toBe('SMS_FAILED');
    }
    await kannel.connectCentre();
    await ok(askForCode());
  });

  test('a rider signs in by text, pays by transfer and rides, and the driver withdraws', async () => {
    const phone = '+201007654321';
    await ok(server.anonymous.post('/auth/otp/request', { phone }));
    const text = await kannel.textSentTo(phone);
    expect(text).toMatch(/^\d{6} رمز دخولك.*secret\.$/s);
    const signIn = server.anonymous.post('/auth/otp/verify', { phone, code: text.slice(0, 6) });
    const rider = new Client(server.url, (await ok(signIn)).token);

    const topUp = await ok(rider.post('/top-ups', { amount: 50_000 }));
    expect((await refused(rider.post(`/top-ups/${topUp.id}/confirm`))).status).toBe(404);
    const operator = await server.operator();
    await ok(operator.post(`/admin/top-ups/${topUp.id}/confirm`, { bankReference: 'FT27001' }));

    const { driver, trip } = await driverWithTrip(server, { autoAccept: true });
    await ok(rider.post('/bookings', { tripId: trip.id, seats: 2 }));
    await ok(driver.post(`/trips/${trip.id}/start`));
    await ok(driver.post(`/trips/${trip.id}/complete`));
    const payout = { amount: 45_000, method: 'mobile_wallet', accountDetails: '01112345678' };
    const { id } = await ok(driver.post('/withdrawals', payout));
    await server.pass(4 * DAY);
    const cashier = await server.operator();
    await ok(cashier.post(`/admin/withdrawals/${id}/pay`, { reference: 'FT27002' }));

    expect(await ok(cashier.get('/admin/ledger/reconciliation'))).toMatchObject({
      balanced: true,
      moneyIn: 50_000,
      moneyOut: 45_000,
      fees: 5000,
    });
  });
});
