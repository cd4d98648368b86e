import { getRandomBytes } from 'expo-crypto';

// Not `randomUUID`, which a browser lacks on a plain HTTP address.
export function randomId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
