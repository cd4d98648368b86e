// Builds the test world on PostgreSQL, and saves it with its schema for later versions to migrate.
import 'reflect-metadata';
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { Settings } from '../../src/config/settings';
import prepareTemplate from '../support/prepare-template';
import { TestServer } from '../support/test-server';
import { buildWorld } from '../world/world';
import { DUMP_FILE, WORLD_FILE } from './files';

const NOTICE = '-- Written by "npm run dump". Do not edit.\n';
// Comments, psql's own commands, and settings that differ between versions of PostgreSQL.
const NOT_PORTABLE = /^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*|)\n/gm;

async function main() {
  await prepareTemplate();
  const server = new TestServer();
  await server.start();
  try {
    const world = await buildWorld(server);
    const options = ['--no-owner', '--no-privileges', '--no-comments', '--rows-per-insert=1000'];
    const dump = execFileSync('pg_dump', [...options, server.app.get(Settings).databaseUrl!]);
    await writeFile(DUMP_FILE, NOTICE + String(dump).replace(NOT_PORTABLE, ''));
    await writeFile(WORLD_FILE, `${JSON.stringify(world, null, 2)}\n`);
  } finally {
    await server.stop();
  }
}

void main();
