import { readFileSync } from 'node:fs';
import { DAY } from '@intercity/domain/durations';
import { Log } from '../src/config/log';
import { connect } from '../src/database/connection';
import { DUMP_FILE, WORLD_FILE } from './stored-data/files';
import { copyOfTemplate } from './support/databases';
import { useTestServer } from './support/test-server';
import { accessTable } from './world/access/table';
import { type Actor, ACTORS, type Clients, signInCast } from './world/cast';
import { type Operation, operationsOf } from './world/operations';
import { mismatches } from './world/schema';
import { type Input, send } from './world/send';
import type { World } from './world/world';

async function restoredDump() {
  const database = await copyOfTemplate();
  const { DATA_DIR: dataDir, DATABASE_URL: databaseUrl } = database.env;
  const { dataSource, close } = await connect({ dataDir, databaseUrl });
  // Emptying a database is much quicker than creating an embedded one.
  await dataSource.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await dataSource.query(readFileSync(DUMP_FILE, 'utf8')).finally(close);
  return database;
}

// Starting the server migrates it.
const server = useTestServer({}, restoredDump);
const world: World = JSON.parse(readFileSync(WORLD_FILE, 'utf8'));
let clients: Clients;
let operations: Operation[];

beforeAll(async () => {
  server.clock.set(world.now);
  clients = await signInCast(server, world.users);
  operations = operationsOf(server.app);
});

/** Follows a list to its last page. */
async function read(actor: Actor, operation: Operation, input: Input) {
  const { outcome, body } = await send(clients[actor], operation, input);
  const { name, output } = operation;
  const faults = output ? mismatches(body, output) : [];
  expect({ name, actor, outcome, faults }).toEqual({ name, actor, outcome: 'ok', faults: [] });

  const { nextCursor: cursor } = body as { nextCursor?: string };
  if (cursor) await read(actor, operation, { ...input, query: { ...input.query!, cursor } });
}

test('every table has a row; a new one needs a record in the world, then "npm run dump"', async () => {
  const empty: string[] = [];
  const tables = await server.db.rows(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  for (const { tablename } of tables) {
    if (!(await server.db.row(`TABLE ${tablename} LIMIT 1`))) empty.push(tablename);
  }
  expect(empty).toEqual([]);
});

test('everyone with a record reads all that is open to them', async () => {
  const table = accessTable(world);
  // A photo's content is not in the database.
  const reads = operations.filter(({ method, name }) => method === 'get' && name !== 'getFile');
  for (const operation of reads) {
    const entry = table[operation.name];
    const readers = entry.by === ACTORS ? (['signedOut'] as const) : entry.by;
    for (const actor of readers.filter((reader) => reader !== 'stranger')) {
      await read(actor, operation, entry);
    }
  }
});

test.each([
  ['users', 'getUserFile', 'operator'],
  ['trips', 'getTrip', 'provider'],
  ['bookings', 'getBooking', 'customer'],
  ['cars', 'getCar', 'provider'],
  ['rentals', 'getRental', 'customer'],
  ['service_requests', 'getServiceRequest', 'customer'],
  ['top_ups', 'getTopUp', 'customer'],
  ['cases', 'getCase', 'operator'],
] as const)('each of the %s opens', async (table, route, actor) => {
  const operation = operations.find(({ name }) => name === route)!;
  for (const { id } of await server.db.rows(`SELECT id FROM ${table}`)) {
    await read(actor, operation, { id });
  }
});

test('its deadlines run out without an error', async () => {
  const errors = jest.spyOn(server.app.get(Log), 'error');
  for (const days of [1, 3, 40]) await server.pass(days * DAY);
  expect(errors).not.toHaveBeenCalled();
  expect(await server.db.rows(`SELECT id FROM trips WHERE "endedAt" IS NULL`)).toEqual([]);
});
