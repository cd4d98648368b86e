import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export interface LocalPostgres {
  url: string;
  /** Stops it without a checkpoint, so that it must recover from its log, and starts it again. */
  crash(whileAway?: () => Promise<void>): Promise<void>;
  remove(): Promise<void>;
}

const outputOf = (program: string, ...options: string[]): string =>
  execFileSync(program, options, { encoding: 'utf8' }).trim();

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A throwaway server on loopback, from the PostgreSQL installed on this machine. */
export async function startLocalPostgres(
  settings: Record<string, string> = {},
): Promise<LocalPostgres> {
  const programs = outputOf('pg_config', '--bindir');
  const directory = await mkdtemp(join(tmpdir(), 'intercity-postgres-'));
  // PostgreSQL refuses to run as root.
  const uid = process.getuid?.() === 0 ? Number(outputOf('id', '-u', 'postgres')) : undefined;
  if (uid) await chown(directory, uid, -1);

  const run = async (program: string, ...options: string[]): Promise<void> => {
    await promisify(execFile)(join(programs, program), ['-D', 'data', ...options], {
      cwd: directory,
      uid,
    });
  };
  const port = await freePort();
  const options = Object.entries({ port, unix_socket_directories: directory, ...settings })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = (): Promise<void> => run('pg_ctl', '-l', 'log', '-o', options, 'start');
  const stop = (): Promise<void> => run('pg_ctl', '-m', 'immediate', 'stop');

  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash: (whileAway) => stop().then(whileAway).finally(start),
    remove: () => stop().then(() => rm(directory, { recursive: true })),
  };
}
