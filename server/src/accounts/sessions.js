import { randomBytes } from 'node:crypto';
import { DAY_MS } from '../dates.js';
import { ApiError } from '../errors.js';
import { computeSha256 } from '../hashing.js';
import { findAccountById } from './accountQueries.js';
import {
  deleteSession,
  findActiveSession,
  insertSession,
  updateSessionExpiry,
} from './sessionQueries.js';

const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;

function getSessionExpiry() {
  return new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);
}

export async function createSession(database, account) {
  const token = randomBytes(32).toString('base64url');
  const isInserted = await insertSession(database, {
    tokenHash: computeSha256(token),
    account,
    expiresAt: getSessionExpiry(),
  });
  if (!isInserted) {
    throw new ApiError('invalid_credentials');
  }
  return token;
}

/** Returns the token's account, and extends the session at most once a day. */
export async function authenticateToken(database, token) {
  const tokenHash = computeSha256(token);
  const session = await findActiveSession(database, tokenHash);
  const account =
    session && (await findAccountById(database, session.accountId));
  if (!account) {
    throw new ApiError('invalid_token');
  }
  const expiresAt = getSessionExpiry();
  if (expiresAt - session.expiresAt > DAY_MS) {
    await updateSessionExpiry(database, tokenHash, expiresAt);
  }
  return account;
}

export function revokeSession(database, token) {
  return deleteSession(database, computeSha256(token));
}
