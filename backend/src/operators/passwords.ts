import {
  type BinaryLike,
  randomBytes,
  scrypt,
  type ScryptOptions,
  timingSafeEqual,
} from 'node:crypto';
import { promisify } from 'node:util';

// One of OWASP's recommended scrypt settings, at 16 MB.
const COST: ScryptOptions = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

const derive = promisify<BinaryLike, BinaryLike, number, ScryptOptions, Buffer>(scrypt);

export const generatePassword = (): string => randomBytes(12).toString('base64url');

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return `${salt}:${(await derive(password, salt, KEY_BYTES, COST)).toString('hex')}`;
}

/** Takes as long with no stored hash, so that timing does not reveal who is an operator. */
export async function matchesPassword(password: string, stored = ''): Promise<boolean> {
  const [salt = '', key] = stored.split(':');
  const derived = await derive(password, salt, KEY_BYTES, COST);
  return key !== undefined && timingSafeEqual(derived, Buffer.from(key, 'hex'));
}
