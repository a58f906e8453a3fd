import {
  findAccountByEmail,
  findAccountById,
} from '../accounts/accountQueries.js';
import { parseEmail } from '../accounts/emailAddress.js';
import { DAY_MS } from '../dates.js';
import { ApiError } from '../errors.js';
import { serializeError } from '../logger.js';
import {
  hasPurchase,
  listPurchasesToVerify,
  postponeVerification,
  upsertGrant,
  upsertPurchase,
} from './subscriptionQueries.js';

const VERIFICATION_TIMEOUT_MS = 5000;
// A store retries a declined payment, so a lapsed subscription can still renew.
const LAPSED_VERIFICATION_INTERVAL_MINUTES = 60;

export function getTier({ proExpiresAt }) {
  return proExpiresAt !== null && proExpiresAt > new Date() ? 'pro' : 'free';
}

/** Returns { transactionId, plan, expiresAt, receipt }, or null for a forged receipt. */
async function verifyPurchase(receiptVerifier, receipt) {
  try {
    const purchase = await receiptVerifier.verifyReceipt({
      receipt,
      signal: AbortSignal.timeout(VERIFICATION_TIMEOUT_MS),
    });
    return purchase && { ...purchase, receipt };
  } catch (error) {
    throw new ApiError('billing_unavailable', { cause: error });
  }
}

async function reloadAccount(database, accountId) {
  const account = await findAccountById(database, accountId);
  if (!account) {
    throw new ApiError('invalid_token');
  }
  return account;
}

export async function submitReceipt(
  { database, receiptVerifier },
  accountId,
  receipt,
) {
  if (!receiptVerifier) {
    throw new ApiError('billing_unavailable');
  }
  const purchase = await verifyPurchase(receiptVerifier, receipt);
  if (!purchase) {
    throw new ApiError('invalid_receipt');
  }
  // The account's own purchase is stored even when expired, so a refund ends the tier.
  if (
    purchase.expiresAt <= new Date() &&
    !(await hasPurchase(database, accountId, purchase.transactionId))
  ) {
    throw new ApiError('receipt_expired');
  }
  if (!(await upsertPurchase(database, accountId, purchase))) {
    throw new ApiError('receipt_in_use');
  }
  return reloadAccount(database, accountId);
}

async function renewPurchase(
  { database, receiptVerifier },
  accountId,
  { id, receipt },
) {
  const purchase = await verifyPurchase(receiptVerifier, receipt);
  if (purchase && purchase.expiresAt > new Date()) {
    await upsertPurchase(database, accountId, purchase);
  } else {
    await postponeVerification(
      database,
      id,
      LAPSED_VERIFICATION_INTERVAL_MINUTES,
    );
  }
}

/** Returns the account, after asking the store whether an expired subscription has renewed. */
export async function refreshSubscription(dependencies, account) {
  const { database, logger, receiptVerifier } = dependencies;
  const hasLapsed =
    account.proExpiresAt !== null && getTier(account) === 'free';
  if (!hasLapsed || !receiptVerifier) {
    return account;
  }
  for (const purchase of await listPurchasesToVerify(
    database,
    account.id,
    new Date(),
  )) {
    // During a store outage the account keeps the free tier, and its next request retries.
    await renewPurchase(dependencies, account.id, purchase).catch(error =>
      logger.warn('Renewal check failed', { error: serializeError(error) }),
    );
  }
  return reloadAccount(database, account.id);
}

/** Replaces the account's grant, and returns its expiry. Purchases are unchanged. */
export async function grantSubscription(database, email, dayCount) {
  const account = await findAccountByEmail(database, parseEmail(email));
  if (!account) {
    throw new Error(`No account has the email address ${email}`);
  }
  const expiresAt = new Date(Date.now() + dayCount * DAY_MS);
  await upsertGrant(database, account.id, expiresAt);
  return expiresAt;
}
