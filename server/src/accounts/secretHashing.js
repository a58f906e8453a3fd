import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Uses the library's default: Argon2id with 19 MiB and 2 iterations. */
export function hashSecret(secret) {
  // Keyboards differ in whether they compose accents.
  return hash(secret.normalize('NFKC'));
}

const DUMMY_HASH = await hashSecret(randomUUID());

/** An undefined secretHash returns false after the same work, so timing reveals no account. */
export function verifySecret(secretHash, secret) {
  return verify(secretHash ?? DUMMY_HASH, secret.normalize('NFKC'));
}
