import { Client } from '../support/client';
import { serverUrl } from '../support/databases';
import { useTestServer } from '../support/test-server';
import { ACTORS, signInCast } from '../world/cast';
import { takeCheckpoint } from '../world/checkpoint';
import { buildWorld } from '../world/world';
import { startCappedServer } from './capped-server';

/**
 * The world, put back after each test. On PostgreSQL its clients call the built server. The embedded
 * database takes no second process, so there they call the test's own.
 */
export function useTarget() {
  const server = useTestServer();

  async function prepare() {
    const world = await buildWorld(server);
    const clients = await signInCast(server, world.users);
    const built = serverUrl ? await startCappedServer(server) : undefined;
    for (const actor of ACTORS) {
      clients[actor] = new Client((built ?? server).url, clients[actor].token);
    }
    return { server, world, clients, built, rewind: await takeCheckpoint(server) };
  }

  const target = {} as Awaited<ReturnType<typeof prepare>>;
  beforeAll(async () => Object.assign(target, await prepare()));
  afterEach(() => target.rewind());
  afterAll(() => target.built?.stop());
  return target;
}

export type Target = ReturnType<typeof useTarget>;
