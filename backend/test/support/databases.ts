// Each test file gets a copy of one migrated database: embedded, or on TEST_DATABASE_URL's server.
import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { BACKEND_ROOT } from '../../src/config/paths';

const MIGRATIONS = join(BACKEND_ROOT, 'src/database/migrations');
const schemaHash = readdirSync(MIGRATIONS)
  .reduce((hash, file) => hash.update(readFileSync(join(MIGRATIONS, file))), createHash('md5'))
  .digest('hex');
const TEMPLATE = `template_${schemaHash}`;
const TEMPLATE_DIR = join(BACKEND_ROOT, '.cache', TEMPLATE);

export const serverUrl = process.env.TEST_DATABASE_URL;

const urlOf = (database: string) => new URL(database, serverUrl).href;
const uniqueName = () => `test_${randomBytes(8).toString('hex')}`;

async function onServer(sql: string) {
  const client = new Client(serverUrl);
  await client.connect();
  return client.query(sql).finally(() => client.end());
}

/** Jest passes these from the source, and Playwright from the build. */
export async function ensureTemplate({ connect, migrate }) {
  const migrateAt = async (location) => {
    const connection = await connect(location);
    await migrate(connection.dataSource).finally(() => connection.close());
  };
  const draft = uniqueName();
  const dataDir = join(BACKEND_ROOT, '.cache', draft);
  if (serverUrl) {
    if ((await onServer(`SELECT FROM pg_database WHERE datname = '${TEMPLATE}'`)).rowCount) return;
    await onServer(`CREATE DATABASE ${draft}`);
    await migrateAt({ dataDir, databaseUrl: urlOf(draft) });
    await onServer(`ALTER DATABASE ${draft} RENAME TO ${TEMPLATE}`);
  } else if (!existsSync(TEMPLATE_DIR)) {
    await migrateAt({ dataDir });
    await rename(dataDir, TEMPLATE_DIR);
  }
}

export async function copyOfTemplate() {
  const name = uniqueName();
  const dataDir = await mkdtemp(join(tmpdir(), 'intercity-test-'));
  if (serverUrl) await onServer(`CREATE DATABASE ${name} TEMPLATE ${TEMPLATE}`);
  else await cp(TEMPLATE_DIR, dataDir, { recursive: true });
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: serverUrl && urlOf(name) },
    async remove() {
      if (serverUrl) await onServer(`DROP DATABASE ${name} WITH (FORCE)`);
      await rm(dataDir, { recursive: true });
    },
  };
}
