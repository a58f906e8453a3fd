import { ApiError } from '../errors.js';
import { getTier } from '../subscriptions/subscriptions.js';
import {
  deleteAccountRows,
  findAccountByEmail,
  insertAccount,
} from './accountQueries.js';
import { parseEmail } from './emailAddress.js';
import { hashSecret, verifySecret } from './secretHashing.js';

export function serializeAccount(account) {
  return {
    userId: account.id,
    email: account.email,
    tier: getTier(account),
    proExpiresAt: account.proExpiresAt,
    plan: account.plan,
  };
}

export async function createAccount(database, credentials) {
  const account = await insertAccount(database, {
    email: parseEmail(credentials.email),
    passwordHash: await hashSecret(credentials.password),
  });
  if (!account) {
    throw new ApiError('email_taken');
  }
  return account;
}

/** Returns the account, or null for a wrong password and an unregistered address alike. */
export async function verifyCredentials(
  { database, rateLimiters },
  credentials,
) {
  const email = parseEmail(credentials.email);
  // Counting before verifying also limits concurrent guesses.
  await rateLimiters.passwordAttemptsPerEmail.consumePoints(email);
  const account = await findAccountByEmail(database, email);
  if (!(await verifySecret(account?.passwordHash, credentials.password))) {
    return null;
  }
  await rateLimiters.passwordAttemptsPerEmail.resetPoints(email);
  return account;
}

export async function deleteAccount(dependencies, credentials) {
  const { database, rateLimiters } = dependencies;
  const account = await verifyCredentials(dependencies, credentials);
  if (!account) {
    // The app would take a 401 for an expired session.
    throw new ApiError('invalid_credentials', { status: 403 });
  }
  await rateLimiters.passwordResetsPerEmail.resetPoints(account.email);
  await rateLimiters.questionsPerAccount.resetPoints(account.id);
  await deleteAccountRows(database, account.id);
}
