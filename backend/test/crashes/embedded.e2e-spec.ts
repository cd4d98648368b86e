import { copyOfTemplate, serverUrl } from '../support/databases';
import { isLongRun } from '../support/long-run';
import { BuiltServer } from './built-server';
import { Load } from './load';

(serverUrl ? describe.skip : describe)('on the embedded database', () => {
  const server = new BuiltServer();
  let database: Awaited<ReturnType<typeof copyOfTemplate>>;

  beforeAll(async () => {
    database = await copyOfTemplate();
    await server.start(database.env);
  });

  afterAll(async () => {
    await server.program.stop();
    await database.remove();
  });

  test('killing the server loses and repeats nothing', async () => {
    const load = await Load.on(server);
    await load.expectToSurvive(isLongRun ? 10 : 1, () => server.crash());
  });
});
