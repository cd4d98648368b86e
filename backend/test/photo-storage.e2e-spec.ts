import { DAY } from '@intercity/domain/durations';
import { Log } from '../src/config/log';
import { Settings } from '../src/config/settings';
import { FileStore } from '../src/files/file-store';
import { listCar } from './support/cars';
import { type Client, ok, refused } from './support/client';
import { somePhoto } from './support/photos';
import { activeRental, uploadEvidence } from './support/rentals';
import { describeOnPostgres, useTestServer } from './support/test-server';
import { until } from './support/until';
import { filesOf, stalledUpload, storedFiles } from './support/uploads';

const server = useTestServer();
let owner: Client;

const upload = async () => (await ok(owner.upload('/photos', await somePhoto()))).fileUrl;
const isServed = async (fileUrl: string, to = owner) => (await to.get(fileUrl)).ok;
const onDisk = () => storedFiles(server.app.get(Settings).dataDir);

/** Runs `interruption` when the store comes to a photo's thumbnail, after its full size. */
function betweenSizes(method: 'write' | 'remove', interruption: () => unknown) {
  const store = server.app.get(FileStore);
  const carryOn = store[method].bind(store);
  return jest.spyOn(store, method).mockImplementation(async (name: string, content: Buffer) => {
    if (name.includes('thumbnail')) await interruption();
    return carryOn(name, content);
  });
}

function failBetweenSizes(method: 'write' | 'remove') {
  jest.spyOn(server.app.get(Log), 'error').mockImplementation();
  return betweenSizes(method, () => Promise.reject(new Error('The disk failed')));
}

beforeEach(async () => {
  owner = await server.person({ verified: 'driver' });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.pass();
  const records = await server.db.rows('SELECT id FROM files');
  expect(await onDisk()).toEqual(filesOf(records.map(({ id }) => id)));
});

describe('a photo that several records show', () => {
  test.each(['profile', 'edited car', 'removed car'])(
    'stays until the %s drops it',
    async (last) => {
      const photoUrl = await upload();
      await ok(owner.patch('/me', { photoUrl }));
      const edited = await listCar(owner, { photoUrls: [photoUrl] });
      const removed = await listCar(owner, { photoUrls: [photoUrl] });
      const { [last]: dropLast, ...others } = {
        profile: async () => ok(owner.patch('/me', { photoUrl: await upload() })),
        'edited car': () => ok(owner.patch(`/cars/${edited.id}`, { photoUrls: [] })),
        'removed car': () => ok(owner.delete(`/cars/${removed.id}`)),
      } as Record<string, () => Promise<unknown>>;

      for (const drop of Object.values(others)) await drop();
      expect(await isServed(photoUrl)).toBe(true);
      await dropLast();
      expect(await isServed(photoUrl)).toBe(false);
    },
  );
});

test('after 30 days, only the photos that nothing uses are removed', async () => {
  const { rental, renter } = await activeRental(server);
  const [unused, unusedEvidence] = [await upload(), await uploadEvidence(renter, rental.id)];
  const { photoUrl } = await ok(owner.patch('/me', { photoUrl: await upload() }));
  await ok(owner.patch('/me', { name: 'Another name' }));
  const car = await listCar(owner, { photoUrls: [await upload()] });
  const selfie = await ok(owner.upload('/documents', await somePhoto(), { type: 'selfie' }));

  await server.pass(30 * DAY - 1);
  expect(await isServed(unused)).toBe(true);
  await server.pass(1);

  expect(await isServed(unused)).toBe(false);
  expect(await isServed(unusedEvidence, renter)).toBe(false);
  expect((await refused(owner.patch('/me', { photoUrl: unused }))).code).toBe('UNKNOWN_PHOTO');
  for (const used of [photoUrl, ...car.photoUrls, selfie.fileUrl]) await ok(owner.get(used));
  await ok(renter.get(rental.handover.photoUrls[0]));
});

describe('an upload', () => {
  test('that is cut off leaves nothing, and the next one works', async () => {
    const before = await onDisk();
    await (await stalledUpload(owner)).cutOff();
    const next = await upload();
    expect(await onDisk()).toEqual([...before, ...filesOf([next])]);
  });

  test('that the disk fails halfway leaves the document that it was to replace', async () => {
    const send = async () => owner.upload('/documents', await somePhoto(), { type: 'selfie' });
    const earlier = (await send()).body;
    failBetweenSizes('write');

    expect((await send()).status).toBe(500);

    await server.pass();
    expect((await ok(owner.get('/documents'))).items).toEqual([earlier]);
    await ok(owner.get(earlier.fileUrl));
  });

  describeOnPostgres('that a sweep meets halfway', () => {
    test('is left whole', async () => {
      const waiting = `SELECT 1 FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event = 'advisory'`;
      const halfway = new Promise<() => void>((reached) => {
        betweenSizes('write', () => new Promise<void>((carryOn) => reached(carryOn)));
      });
      const uploading = upload();
      const carryOn = await halfway;
      const sweeping = server.pass();
      await until(() => server.db.one(waiting)).finally(carryOn);

      await sweeping;
      await ok(owner.get(await uploading));
    });
  });
});

test('the sweep finishes a removal that was interrupted', async () => {
  const { photoUrl } = await ok(owner.patch('/me', { photoUrl: await upload() }));
  const [, thumbnail] = filesOf([photoUrl]);
  const failure = failBetweenSizes('remove');
  await ok(owner.patch('/me', { photoUrl: await upload() }));
  expect(await onDisk()).toContain(thumbnail);

  failure.mockRestore();
  await server.pass();
  expect(await onDisk()).not.toContain(thumbnail);
});
