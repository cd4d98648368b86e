import { mkdtemp, rm } from 'node:fs/promises';
import { Agent } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type LocalPostgres, startLocalPostgres } from '../../scripts/local-postgres';
import { connect } from '../../src/database/connection';
import { closeSockets, nextEvent, ok } from '../support/client';
import { isLongRun } from '../support/long-run';
import { describeWith } from '../support/programs';
import { until } from '../support/until';
import { stalledUpload } from '../support/uploads';
import { BuiltServer } from './built-server';
import { Load } from './load';

describeWith('pg_config')('on PostgreSQL', () => {
  const server = new BuiltServer();
  let postgres: LocalPostgres;
  let load: Load;

  beforeAll(async () => {
    postgres = await startLocalPostgres(isLongRun ? {} : { fsync: 'off' });
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'intercity-test-'));
    await server.start({ DATA_DIR, DATABASE_URL: postgres.url });
    load = await Load.on(server);
  });

  afterAll(async () => {
    closeSockets();
    await server.program.stop();
    await postgres.remove();
    await rm(server.dataDir, { recursive: true });
  });

  test('killing the server loses and repeats nothing', () =>
    load.expectToSurvive(isLongRun ? 50 : 1, () => server.crash()));

  test('a crash of the database loses and repeats nothing, and the server carries on', () =>
    load.expectToSurvive(isLongRun ? 10 : 1, () => postgres.crash()));

  test('while the database is away, callers are told to try again and stay signed in', async () => {
    const person = await server.person();
    const socket = await person.connect();
    const tryAgain = { code: 'TEMPORARILY_UNAVAILABLE' };

    await postgres.crash(async () => {
      const { status, body, headers } = await person.get('/wallet');
      expect([status, body, headers]).toMatchObject([503, tryAgain, { 'retry-after': '1' }]);
      const message = { bookingId: person.id, body: 'Hello', clientId: 'one' };
      expect(await socket.emitWithAck('chat:send', message)).toMatchObject({ error: tryAgain });
      await expect(person.connect()).rejects.toMatchObject({ data: tryAgain });
      await server.anonymous.get('/health/ready').expect(503);
      await server.anonymous.get('/health/live').expect(200);
    });

    await ok(person.get('/wallet'));
    expect(socket.connected).toBe(true);
  });

  test('asked to stop, the server finishes a request in flight and takes no more', async () => {
    const person = await server.person();
    const disconnection = nextEvent(await person.connect(), 'disconnect');
    const proxy = new Agent({ keepAlive: true });
    const upload = await stalledUpload(person, proxy);
    const isTurnedAway = (agent: Agent) =>
      until(() => expect(person.get('/me').agent(agent)).rejects.toThrow('ECONNREFUSED'));

    const stopping = server.program.stop('SIGTERM');
    await isTurnedAway(new Agent());
    const { fileUrl } = await upload.finish();
    await isTurnedAway(proxy);

    expect(await disconnection).toBe('transport close');
    expect(await stopping).toBe(0);
    await server.launch();
    await ok(person.get(fileUrl));
  });

  test('closing the database waits for a transaction whose caller has gone', async () => {
    const connection = await connect({ databaseUrl: postgres.url, dataDir: server.dataDir });
    let closing: Promise<void> | undefined;
    const transaction = connection.dataSource.transaction(async (manager) => {
      closing = connection.close();
      return manager.query('SELECT 1 AS one');
    });
    expect(await transaction).toEqual([{ one: 1 }]);
    await closing;
  });
});
