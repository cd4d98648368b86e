import sharp from 'sharp';
import { ok, refused } from './support/client';
import { blankImage, somePhoto } from './support/photos';
import { useTestServer } from './support/test-server';

const server = useTestServer();

describe('validation', () => {
  test('cleans what people type', async () => {
    const person = await server.person();
    const changes = { name: '\u200F  منى   حسن ', email: ' Mona@Example.COM' };
    expect(await ok(person.patch('/me', changes))).toMatchObject({
      name: 'منى حسن',
      email: 'mona@example.com',
    });
    expect(await ok(person.patch('/me', { email: '' }))).toMatchObject({
      name: 'منى حسن',
      email: null,
    });
  });

  test('names every field at fault', async () => {
    const person = await server.person();
    const { fields } = await refused(
      person.patch('/me', { name: ' ', email: 'mona', driverVerified: true }),
    );
    expect(fields).toMatchObject({
      name: { code: 'REQUIRED' },
      email: { code: 'INVALID_EMAIL' },
      driverVerified: { code: 'UNKNOWN_FIELD' },
    });
  });

  test.each([
    ['BODY_TOO_LARGE', JSON.stringify({ name: 'x'.repeat(200_000) })],
    ['BODY_TOO_DEEP', `{"name":${'['.repeat(5000)}${']'.repeat(5000)}}`],
    ['MALFORMED_REQUEST', '{"name":'],
    ['NOT_AN_OBJECT', '[]'],
  ])('refuses with %s', async (code, body) => {
    const person = await server.person();
    expect(await refused(person.call('patch', '/me').type('json').send(body))).toMatchObject({
      code,
    });
  });
});

describe('photos', () => {
  test('are stored upright and without metadata', async () => {
    const person = await server.person();
    const sideways = await blankImage(300, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { fileUrl } = await ok(person.upload('/photos', sideways));
    const { width, height, exif } = await sharp(await ok(server.anonymous.get(fileUrl))).metadata();
    expect({ width, height, exif }).toEqual({ width: 200, height: 300, exif: undefined });
  });

  test('must be images, and one’s own', async () => {
    const [person, other] = [await server.person(), await server.person()];
    expect((await refused(person.upload('/photos', Buffer.from('text')))).code).toBe('NOT_A_PHOTO');
    const { fileUrl } = await ok(other.upload('/photos', await somePhoto()));
    expect((await refused(person.patch('/me', { photoUrl: fileUrl }))).code).toBe('UNKNOWN_PHOTO');
  });
});

describe('an idempotency key', () => {
  test('gives concurrent repeats the first answer, and refuses a different request', async () => {
    const person = await server.person();
    const upload = (photo) => person.upload('/photos', photo).set('Idempotency-Key', 'one');
    const photo = await somePhoto();

    const answers = await Promise.all([1, 2, 3].map(() => ok(upload(photo))));

    expect(new Set(answers.map(({ fileUrl }) => fileUrl)).size).toBe(1);
    const different = await blankImage(10, 10).png().toBuffer();
    expect((await refused(upload(different))).code).toBe('IDEMPOTENCY_KEY_REUSED');
  });
});
