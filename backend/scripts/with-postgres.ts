// Runs a command with TEST_DATABASE_URL set, starting a throwaway PostgreSQL unless it is set.
import { spawnSync } from 'node:child_process';
import { startLocalPostgres } from './local-postgres';

async function main([program = '', ...options]: string[]): Promise<void> {
  const postgres = process.env.TEST_DATABASE_URL
    ? undefined
    : await startLocalPostgres({ fsync: 'off' });
  // Ctrl-C ends the command; this process stays to clean up.
  process.on('SIGINT', () => undefined);
  const env = { ...process.env, ...(postgres && { TEST_DATABASE_URL: postgres.url }) };
  process.exitCode = spawnSync(program, options, { stdio: 'inherit', env }).status ?? 1;
  await postgres?.remove();
}

void main(process.argv.slice(2));
