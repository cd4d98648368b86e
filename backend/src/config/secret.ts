import { createHmac, createSecretKey, type KeyObject, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from './settings';

/** Signs tokens and keys the hashes of sign-in codes. */
export class Secret {
  constructor(readonly key: KeyObject) {}

  /** Keyed, so that a short value cannot be guessed from a copy of the database. */
  hash(text: string): string {
    return createHmac('sha256', this.key).update(text).digest('base64');
  }
}

async function localSecret(dataDir: string): Promise<string> {
  const path = join(dataDir, 'secret');
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if (!existsSync(path)) {
    // By way of a draft, so that an interrupted first start leaves no empty secret.
    const draft = `${path}.new`;
    await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    await rename(draft, path);
  }
  return readFile(path, 'utf8');
}

export async function loadSecret({ secret, dataDir }: Settings): Promise<Secret> {
  return new Secret(createSecretKey(secret ?? (await localSecret(dataDir)), 'utf8'));
}
