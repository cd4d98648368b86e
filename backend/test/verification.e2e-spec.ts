import { IDENTITY_DOCUMENTS } from '@intercity/domain/documents';
import { auditedActions } from './support/audit';
import { type Client, ok, refused } from './support/client';
import { somePhoto } from './support/photos';
import { describeOnPostgres, useTestServer } from './support/test-server';

const server = useTestServer();
let operator: Client;
beforeAll(async () => (operator = await server.operator()));

const send = async (person: Client, type: string) =>
  ok(person.upload('/documents', await somePhoto(), { type }));
const approve = ({ id }, body?: object) => operator.post(`/admin/documents/${id}/approve`, body);
const reject = ({ id }, reason = 'blurry') =>
  operator.post(`/admin/documents/${id}/reject`, { reason });

test('the queue lists each person once, longest wait first', async () => {
  const [first, second] = [await server.person(), await server.person()];
  await send(first, 'selfie');
  const only = await send(second, 'selfie');
  await send(first, 'national_id_front');

  const page = await ok(operator.get('/admin/verifications', { limit: 1 }));
  expect(page.items).toMatchObject([
    { user: { id: first.id }, documents: [{ type: 'national_id_front' }, { type: 'selfie' }] },
  ]);
  const rest = () => ok(operator.get('/admin/verifications', { cursor: page.nextCursor }));
  expect(await rest()).toMatchObject({ items: [{ id: second.id }], nextCursor: null });

  await ok(approve(only));
  expect((await rest()).items).toEqual([]);
});

test('identity, a licence without a vehicle, then a driver, with one notice for each', async () => {
  const person = await server.person();
  const me = () => ok(person.get('/me'));
  for (const type of IDENTITY_DOCUMENTS) {
    const document = await send(person, type);
    expect(await me()).toMatchObject({ verification: 'pending' });
    await ok(approve(document, { gender: type === 'selfie' ? 'male' : 'female' }));
  }
  expect(await me()).toMatchObject({ verification: 'verified', gender: 'female' });

  await ok(approve(await send(person, 'driving_licence')));
  expect(await me()).toMatchObject({ licenceVerified: true, driverVerified: false });
  await ok(approve(await send(person, 'vehicle_licence')));
  expect(await me()).toMatchObject({ driverVerified: true });
  expect(await person.notices()).toEqual([
    'identity_verified',
    'licence_verified',
    'driver_verified',
  ]);

  const swap = person.upload('/documents', await somePhoto(), { type: 'selfie' });
  expect(await refused(swap)).toMatchObject({ code: 'DOCUMENT_ALREADY_APPROVED' });
});

test('a rejected photo shows its reason, and sending another removes it', async () => {
  const person = await server.person();
  const blurry = await send(person, 'selfie');
  expect(await refused(reject(blurry, ' '))).toMatchObject({ fields: { reason: {} } });
  await ok(reject(blurry));
  expect(await ok(person.get('/me'))).toMatchObject({ verification: 'rejected' });
  expect((await ok(person.get('/documents'))).items).toMatchObject([{ reason: 'blurry' }]);
  expect(await person.notices()).toEqual(['document_rejected']);

  await send(person, 'selfie');
  const { items } = await ok(person.get('/documents'));
  expect(items).toMatchObject([{ status: 'pending', reason: null }]);
  expect(await refused(person.get(blurry.fileUrl))).toMatchObject({ status: 404 });
});

test('a photo swapped during review is not approved unseen', async () => {
  const person = await server.person();
  const seen = await send(person, 'national_id_front');
  await send(person, 'national_id_front');
  expect(await refused(approve(seen))).toMatchObject({ status: 404 });
});

test('only its owner and operators see a document, and each operator’s view is audited', async () => {
  const [owner, stranger] = [await server.person(), await server.person()];
  const { id, fileUrl } = await send(owner, 'national_id_back');
  const callers = [owner, operator, operator, stranger, server.anonymous];
  const answers = await Promise.all(callers.map((caller) => caller.get(fileUrl)));

  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 404, 401]);
  expect(await auditedActions(server, fileUrl.split('/').pop())).toHaveLength(2);
  expect(await refused(owner.post(`/admin/documents/${id}/approve`))).toMatchObject({
    status: 403,
  });
});

describeOnPostgres('operators at once', () => {
  test('only one decision on a document counts', async () => {
    const document = await send(await server.person(), 'selfie');
    const answers = await Promise.all([approve(document), reject(document), approve(document)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await auditedActions(server, document.id)).toHaveLength(1);
  });

  test('approving three photos together verifies the person once', async () => {
    const person = await server.person();
    const documents = await Promise.all(IDENTITY_DOCUMENTS.map((type) => send(person, type)));
    await Promise.all(documents.map((document) => ok(approve(document))));
    expect(await person.notices()).toEqual(['identity_verified']);
  });
});
