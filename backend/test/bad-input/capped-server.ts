import { join } from 'node:path';
import { BACKEND_ROOT } from '../../src/config/paths';
import { Settings } from '../../src/config/settings';
import { Client } from '../support/client';
import { Program } from '../support/programs';
import type { TestServer } from '../support/test-server';

/** The built server with a 512 MB heap, on the data of a test server that uses PostgreSQL. */
export async function startCappedServer({ app, clock }: TestServer) {
  const { dataDir, databaseUrl } = app.get(Settings);
  const program = new Program(
    process.execPath,
    [
      '--max-old-space-size=512',
      `--require=${join(__dirname, 'stopped-clock.cjs')}`,
      join(BACKEND_ROOT, 'dist/main.js'),
    ],
    {
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: databaseUrl,
      TOP_UP_GATEWAY: 'local',
      SWEEP_SECONDS: '86400',
      LOG_LEVEL: 'debug',
      CLOCK_STOPPED_AT: clock.now().toISOString(),
    },
  );
  const [, url] = await program.prints(/API +(\S+)\/docs/);

  return {
    url,
    stop: () => program.stop(),
    async log() {
      await new Client(url).get('/health/live').set('X-Request-Id', 'end-of-log');
      return (await program.prints(/^[^]*end-of-log/))[0];
    },
  };
}
