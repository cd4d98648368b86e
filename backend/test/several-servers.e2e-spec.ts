import { HOUR } from '@intercity/domain/durations';
import { freePort } from '../scripts/local-postgres';
import { Settings } from '../src/config/settings';
import { Client, nextEvent, ok, refused } from './support/client';
import { describeWith, Program } from './support/programs';
import { TestServer } from './support/test-server';
import { driverWithTrip } from './support/trips';

describeWith('redis-server')('two servers joined by Redis', () => {
  const [first, second] = [new TestServer(), new TestServer()];
  const onSecond = ({ token }) => new Client(second.url, token);
  let port, redis;

  async function startRedis() {
    redis = new Program('redis-server', ['--port', `${port}`, '--bind', '127.0.0.1', '--save', '']);
    await redis.prints(/Ready to accept connections/);
  }

  async function ride(changes) {
    const { driver, trip } = await driverWithTrip(first, changes);
    const rider = await first.person({ pounds: 250 });
    const booking = await ok(rider.post('/bookings', { tripId: trip.id, seats: 1 }));
    return { driver, rider, tripId: trip.id, bookingId: booking.id };
  }

  beforeAll(async () => {
    port = await freePort();
    await startRedis();
    const REDIS_URL = `redis://127.0.0.1:${port}`;
    await first.start({ REDIS_URL });
    const { databaseUrl, dataDir } = first.app.get(Settings);
    await second.start({ REDIS_URL, DATABASE_URL: databaseUrl, DATA_DIR: dataDir });
  });

  afterAll(async () => {
    await second.stop();
    await first.stop();
    await redis.stop();
  });

  test('chat, positions and sign-out cross between them', async () => {
    const { driver, rider, tripId, bookingId } = await ride({ autoAccept: true });
    await ok(driver.post(`/trips/${tripId}/start`));
    const [driverSocket, riderSocket] = [await driver.connect(), await onSecond(rider).connect()];

    driverSocket.emit('chat:send', { bookingId, body: 'On my way', clientId: 'one' });
    expect(await nextEvent(riderSocket, 'chat:message')).toMatchObject({ body: 'On my way' });
    driverSocket.emit('trip:location', { tripId, lat: 30.5, lon: 31 });
    expect(await nextEvent(riderSocket, 'trip:location')).toMatchObject({ lat: 30.5, lon: 31 });

    const disconnection = nextEvent(riderSocket, 'disconnect');
    await ok(rider.post('/auth/sign-out'));
    expect(await disconnection).toBe('io server disconnect');
  });

  test('sign-in limits hold across both', async () => {
    const ask = (server) => server.anonymous.post('/auth/otp/request', { phone: '01001234567' });
    for (const server of [first, second, first, second, first]) await ok(ask(server));
    expect((await refused(ask(second))).code).toBe('RATE_LIMITED');
  });

  test('a message sent while Redis is away is stored, and apps are made to catch up', async () => {
    const { driver, rider, bookingId } = await ride({ autoAccept: true });
    const [driverSocket, riderSocket] = [await driver.connect(), await onSecond(rider).connect()];
    await redis.stop();
    await driverSocket.emitWithAck('chat:send', { bookingId, body: 'Still here', clientId: 'two' });

    const disconnection = nextEvent(riderSocket, 'disconnect');
    await startRedis();
    expect(await disconnection).toBe('transport close');
    const { items } = await ok(onSecond(rider).get(`/bookings/${bookingId}/messages`));
    expect(items).toMatchObject([{ body: 'Still here' }]);
  });

  test('each deadline fires once', async () => {
    const rides = await Promise.all(Array.from({ length: 12 }, () => ride({ autoAccept: false })));
    await Promise.all([first.pass(12 * HOUR), second.pass(12 * HOUR)]);
    for (const { rider } of rides) {
      expect(await rider.notices()).toHaveLength(1);
      expect(await rider.wallet()).toEqual({ balance: 25_000, held: 0 });
    }
  });
});
