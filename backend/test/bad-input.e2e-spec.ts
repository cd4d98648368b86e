import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import {
  MAX_BODY_DEPTH,
  MAX_BODY_KILOBYTES,
  MAX_COMMANDS_OF_A_KIND_PER_DAY,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  MAX_PHOTOS_AT_ONCE,
  MAX_PHOTOS_PER_HOUR,
} from '@intercity/domain/limits';
import { MAX_AWAITED_TRANSFERS } from '@intercity/domain/top-ups';
import sharp from 'sharp';
import { sendGeneratedRequests } from './bad-input/generated';
import { useTarget } from './bad-input/target';
import { MARKUP } from './bad-input/values';
import { nextEvent, ok, refused } from './support/client';
import { isLongRun, report } from './support/long-run';
import { blankImage, somePhoto } from './support/photos';
import { describeOnPostgres } from './support/test-server';
import { SOME_VEHICLE } from './support/trip-examples';
import { until } from './support/until';
import { privateDetailsIn } from './world/private-details';

const target = useTarget();
const atLeast = isLongRun ? 10_000 : 200;
const seed = Number(process.env.SEED ?? 1);

const upload = (file: Buffer) => target.clients.customer.upload('/photos', file);

test(`${atLeast} generated requests from seed ${seed} cause no fault`, async () => {
  const { counts, faults } = await sendGeneratedRequests(target, { atLeast, seed });
  report(`Generated requests: ${JSON.stringify(counts)}`);
  expect(faults).toEqual([]);
  expect(counts.accepted).toBeGreaterThan(counts.sent / 5);
}, 3_600_000);

test.each(['jpeg', 'png', 'webp'] as const)(
  'a sideways 12-megapixel %s is stored upright',
  async (format) => {
    const sideways = blankImage(4000, 3000).withMetadata({ orientation: 6 });
    const quickly = format === 'webp' ? { effort: 0 } : {};
    const { fileUrl } = await ok(upload(await sideways.toFormat(format, quickly).toBuffer()));
    const stored = await sharp(await ok(target.clients.customer.get(fileUrl))).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 });
  },
);

describe('the stated limit holds for', () => {
  const setEveryRateCount = (count: number) =>
    target.server.db.rows('UPDATE rate_counts SET count = $1', [count]);

  test('a body that is small only while compressed', async () => {
    const call = target.clients.customer
      .call('patch', '/me')
      .set({ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' })
      .serialize((body) => body)
      .send(gzipSync(JSON.stringify({ name: 'x'.repeat(10_000_000) })));
    expect((await refused(call)).code).toBe('BODY_TOO_LARGE');
  });

  test('the nesting and size of a socket event', async () => {
    const socket = await target.clients.customer.connect();
    const body = JSON.parse('['.repeat(MAX_BODY_DEPTH) + ']'.repeat(MAX_BODY_DEPTH));
    expect((await socket.emitWithAck('chat:send', { body })).error.code).toBe('BODY_TOO_DEEP');

    socket.emit('chat:send', { body: 'x'.repeat(MAX_BODY_KILOBYTES * 1024) });
    expect(await nextEvent(socket, 'disconnect')).toBe('transport close');
  });

  test('the bytes and pixels of a photo, and one photo in a request', async () => {
    const heavy = Buffer.alloc(MAX_PHOTO_MEGABYTES * 2 ** 20 + 1);
    expect((await refused(upload(heavy))).code).toBe('PHOTO_TOO_LARGE');

    // Only its header is huge, so this answer shows that nothing tried to decode it.
    const vast = await somePhoto();
    const size = vast.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    vast.writeUInt16BE(MAX_PHOTO_MEGAPIXELS * 100 + 1, size);
    vast.writeUInt16BE(10_000, size + 2);
    expect((await refused(upload(vast))).code).toBe('PHOTO_TOO_DETAILED');

    const two = upload(await somePhoto()).attach('file', await somePhoto(), 'second.jpg');
    expect((await refused(two)).code).toBe('MALFORMED_REQUEST');
  });

  test('photos under way at once, until their sender gives up', async () => {
    const { url, token } = target.clients.customer;
    const headers = {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    };
    const stalled = Array.from({ length: MAX_PHOTOS_AT_ONCE + 1 }, () =>
      request(`${url}/photos`, { method: 'POST', headers }),
    );
    for (const each of stalled) each.write('--b\r\n');

    const [answer] = await Promise.any(stalled.map((each) => once(each, 'response')));
    for (const each of stalled) each.destroy();

    expect(answer.statusCode).toBe(429);
    await until(async () => ok(upload(await somePhoto())));
  });

  test('photos in an hour', async () => {
    await setEveryRateCount(MAX_PHOTOS_PER_HOUR - 1);
    const next = async () => target.clients.provider.upload('/photos', await somePhoto());
    expect(await next()).toMatchObject({ status: 201 });
    expect(await next()).toMatchObject({ status: 429, headers: { 'retry-after': '3600' } });
  });

  test('commands of one kind in a day, which spares retries, other people and an SOS', async () => {
    const { customer, stranger } = target.clients;
    const add = (key: string) =>
      customer.post('/vehicles', SOME_VEHICLE).set('Idempotency-Key', key);
    const first = await ok(add('first'));
    await setEveryRateCount(MAX_COMMANDS_OF_A_KIND_PER_DAY - 1);

    await refused(customer.post('/vehicles', {}));
    await ok(add('last'));
    expect((await refused(add('one too many'))).code).toBe('RATE_LIMITED');

    expect(await ok(add('first'))).toEqual(first);
    await ok(stranger.post('/vehicles', SOME_VEHICLE));
    await setEveryRateCount(MAX_COMMANDS_OF_A_KIND_PER_DAY);
    await ok(customer.post(`/trips/${target.world.trips.underWay}/sos`));
  });

  test('transfers that wait for an operator', async () => {
    await target.server.db.rows(
      `INSERT INTO top_ups (id, "createdAt", "userId", amount, status, gateway, reference)
       SELECT gen_random_uuid(), "createdAt", "userId", amount, status, gateway, reference || copy
       FROM top_ups, generate_series(2, $2) copy WHERE id = $1`,
      [target.world.topUps.transfer, MAX_AWAITED_TRANSFERS],
    );
    const another = target.clients.customer.post('/top-ups', { amount: 5000 });
    expect((await refused(another)).code).toBe('TOO_MANY_TRANSFERS');
  });
});

describeOnPostgres('the built server’s log', () => {
  test('holds no token or personal data, even after an error that quotes some', async () => {
    const { server, clients, built } = target;
    const names = await server.db.rows(`SELECT name FROM users WHERE name <> ''`);
    await server.db.rows('ALTER TABLE users ADD CONSTRAINT broken CHECK (name::int > 0) NOT VALID');
    await clients.provider.patch('/me', { email: 'karim@mail.example' }).expect(500);
    await server.db.rows('ALTER TABLE users DROP CONSTRAINT broken');

    // Printing is how the local SMS sender sends. Production refuses to start with it.
    const log = (await built!.log()).replace(/^Sign-in code for .*/gm, '');

    const secrets = [
      MARKUP.slice(1),
      ...names.map(({ name }) => name),
      ...Object.values(clients).flatMap(({ token }) => token ?? []),
      ...(await privateDetailsIn(server)).map(({ text }) => text),
    ];
    expect(log.includes('Unexpected error')).toBe(true);
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});
