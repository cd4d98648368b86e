import { PATH_METADATA } from '@nestjs/common/constants';
import { Realtime } from '../src/realtime/realtime';
import { User } from '../src/users/user.entity';
import { useTestServer } from './support/test-server';
import { type Entries, type Entry, expectedOutcome } from './world/access/entry';
import { accessTable } from './world/access/table';
import { type Actor, ACTORS, type Clients, isUser, signInCast } from './world/cast';
import { takeCheckpoint } from './world/checkpoint';
import { type Operation, operationsOf } from './world/operations';
import { type PrivateDetail, privateDetailsIn } from './world/private-details';
import { mismatches } from './world/schema';
import { type Answer, send } from './world/send';
import { buildWorld, type World } from './world/world';

interface Attempt extends Answer {
  label: string;
  operation: Operation;
  actor: Actor;
  expected: string;
  /** The tables that it changed without being allowed to. */
  trespasses: string[];
}

const server = useTestServer();
const attempts: Attempt[] = [];
const pushes = jest.spyOn(Realtime.prototype, 'toUsers').mock.calls;
let world: World;
let clients: Clients;
let table: Entries;
let operations: Operation[];
let privateDetails: PrivateDetail[];
let rewind: () => Promise<string[]>;

/**
 * Everyone sends the same request to the same data. It succeeds for those who may make it, so the
 * rest can only have been refused for who they are.
 */
async function tryAsEveryone(operation: Operation, entry: Entry) {
  for (const actor of ACTORS) {
    const answer = await send(clients[actor], operation, entry);
    const changed = await rewind();
    attempts.push({
      ...answer,
      label: `${operation.name} as ${actor}`,
      operation,
      actor,
      expected: expectedOutcome(entry, actor),
      trespasses: entry.by.includes(actor) ? [] : changed,
    });
  }
}

/** Sets only the mark, since a real suspension would also cancel what the request is about. */
async function tryWhileSuspended(operation: Operation, entry: Entry) {
  const actor = entry.by.find(isUser);
  if (!actor) return;
  await server.db.update(User, { id: world.users[actor] }, { suspendedAt: server.clock.now() });
  const isOpen = entry.evenIfSuspended || operation.method === 'get' || entry.by === ACTORS;
  attempts.push({
    ...(await send(clients[actor], operation, entry)),
    label: `${operation.name} as a suspended ${actor}`,
    operation,
    actor,
    expected: isOpen ? 'ok' : 'ACCOUNT_SUSPENDED',
    trespasses: (await rewind()).filter((name) => !isOpen && name !== 'users'),
  });
}

beforeAll(async () => {
  world = await buildWorld(server);
  clients = await signInCast(server, world.users);
  table = accessTable(world);
  operations = operationsOf(server.app);
  privateDetails = await privateDetailsIn(server);
  rewind = await takeCheckpoint(server);
  for (const operation of operations.filter(({ name }) => name in table)) {
    await tryAsEveryone(operation, table[operation.name]);
    await tryWhileSuspended(operation, table[operation.name]);
  }
});

function faults(find: (attempt: Attempt) => string[]) {
  return attempts.flatMap((attempt) => find(attempt).map((fault) => `${attempt.label}: ${fault}`));
}

function leaksIn(text: string, viewer: { id?: string; isOperator: boolean }) {
  return privateDetails
    .filter((detail) => (viewer.isOperator ? !detail.isForOperators : detail.ownerId !== viewer.id))
    .map((detail) => detail.text)
    .filter((detail) => text.includes(detail));
}

test('every route and socket event has one entry, which someone may use', () => {
  const usable = Object.keys(table).filter((name) => table[name].by.length > 0);
  expect(operations.map(({ name }) => name).sort()).toEqual(usable.sort());
});

test('every route of a controller is documented, and has one handler', () => {
  const shape = (method: string, path: string) => `${method} ${path.replace(/:\w+|{\w+}/g, '*')}`;
  const served = server.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.filter(
      ({ route }) => route && Reflect.hasMetadata(PATH_METADATA, route.stack[0].handle),
    )
    .flatMap(({ route }) => Object.keys(route.methods).map((method) => shape(method, route.path)));
  const documented = operations
    .filter(({ method }) => method !== 'emit')
    .map(({ method, path }) => shape(method, path));
  expect(served.sort()).toEqual([...new Set(documented)].sort());
});

test('each caller is let in or refused as the table says', () => {
  expect(
    faults(({ outcome, expected }) =>
      outcome === expected ? [] : [`${outcome}, not ${expected}`],
    ),
  ).toEqual([]);
});

test('a refusal changes nothing but a rate count', () => {
  expect(faults(({ trespasses }) => trespasses.filter((name) => name !== 'rate_counts'))).toEqual(
    [],
  );
});

test('an answer has exactly its documented fields', () => {
  expect(
    faults(({ outcome, body, operation: { output } }) =>
      outcome === 'ok' && output ? mismatches(body, output) : [],
    ),
  ).toEqual([]);
});

test('no answer holds another person’s phone, e-mail, document, account number or token', () => {
  expect(
    faults(({ text, headers, actor }) =>
      leaksIn(text + JSON.stringify(headers), {
        id: isUser(actor) ? world.users[actor] : undefined,
        isOperator: actor === 'operator',
      }),
    ),
  ).toEqual([]);
});

test('nor does anything that is pushed over a socket', () => {
  const leaks = pushes.flatMap(([userIds, , payload]) =>
    userIds.flatMap((id) => leaksIn(JSON.stringify(payload), { id, isOperator: false })),
  );
  expect(pushes).not.toHaveLength(0);
  expect(leaks).toEqual([]);
});
