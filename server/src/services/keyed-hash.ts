import { createHmac } from 'node:crypto';

/** Returns the hexadecimal HMAC of `parts`. */
export type KeyedHash = (...parts: string[]) => string;

/** Email addresses, IP addresses and codes are few enough that a hash without a key is reversible. */
export function createKeyedHash(secret: string): KeyedHash {
  return (...parts) =>
    createHmac('sha256', secret).update(parts.join(' ')).digest('hex');
}
