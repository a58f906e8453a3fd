import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

const PIN_KEY = 'pin';
const SESSION_KEY = 'session';
const DISCARDED_TOKEN_KEY = 'discardedToken';
const SALT_BYTE_COUNT = 16;
// No iteration count protects 10,000 values; the keychain and the lockout do.
const PIN_ITERATION_COUNT = 1000;

function hashPin(pin, pinSalt) {
  return bytesToHex(pbkdf2(sha256, pin, pinSalt, { c: PIN_ITERATION_COUNT }));
}

export function writePin(secureStorage, pin) {
  const pinSalt = bytesToHex(randomBytes(SALT_BYTE_COUNT));
  const pinHash = hashPin(pin, pinSalt);
  return secureStorage.setItem(PIN_KEY, JSON.stringify({ pinHash, pinSalt }));
}

export async function verifyPin(secureStorage, pin) {
  const json = await secureStorage.getItem(PIN_KEY);
  if (json === null) {
    return false;
  }
  const { pinHash, pinSalt } = JSON.parse(json);
  return hashPin(pin, pinSalt) === pinHash;
}

export function writeSession(secureStorage, { userId, token }) {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify({ userId, token }));
}

// The account and its token are in different stores, so an interrupted sign-in
// can leave a token that belongs to another userId.
export async function readSessionToken(secureStorage, userId) {
  const session = JSON.parse(await secureStorage.getItem(SESSION_KEY));
  return session?.userId === userId ? session.token : null;
}

export function removeSession(secureStorage) {
  return secureStorage.removeItem(SESSION_KEY);
}

export function writeDiscardedToken(secureStorage, token) {
  return secureStorage.setItem(DISCARDED_TOKEN_KEY, token);
}

export function readDiscardedToken(secureStorage) {
  return secureStorage.getItem(DISCARDED_TOKEN_KEY);
}

/** Keeps a later token that has replaced `token`. */
export async function removeDiscardedToken(secureStorage, token) {
  if ((await readDiscardedToken(secureStorage)) === token) {
    await secureStorage.removeItem(DISCARDED_TOKEN_KEY);
  }
}

export async function removeCredentials(secureStorage) {
  for (const key of [PIN_KEY, SESSION_KEY, DISCARDED_TOKEN_KEY]) {
    await secureStorage.removeItem(key);
  }
}
