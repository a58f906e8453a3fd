import { randomUUID } from 'node:crypto';
import { getUtcDate } from '../dates.js';
import { ApiError } from '../errors.js';
import { serializeError } from '../logger.js';
import {
  getTier,
  refreshSubscription,
} from '../subscriptions/subscriptions.js';
import {
  confirmLease,
  countConfirmedSlots,
  deleteUnconfirmedLease,
  insertLease,
} from './quotaQueries.js';

const DAILY_LIMITS = { guest: 3, free: 5, pro: null };
const LEASE_MARGIN_SECONDS = 5;

const UNLIMITED_RESERVATION = { async confirm() {}, async release() {} };

// Every time zone is within one day of UTC, and YYYY-MM-DD sorts as text.
function clampLocalDate(localDate) {
  const earliestDate = getUtcDate(-1);
  const latestDate = getUtcDate(1);
  if (localDate < earliestDate) {
    return earliestDate;
  }
  return localDate > latestDate ? latestDate : localDate;
}

/** Returns whose questions are counted, on which date, and their limit (null is unlimited). */
export async function resolveQuota(
  dependencies,
  { account, installId, localDate = getUtcDate() },
) {
  const tier = account
    ? getTier(await refreshSubscription(dependencies, account))
    : 'guest';
  return {
    subject: account ? `account:${account.id}` : `install:${installId}`,
    accountId: account?.id ?? null,
    localDate: clampLocalDate(localDate),
    limit: DAILY_LIMITS[tier],
  };
}

export async function countRemainingQuestions(database, quota) {
  if (quota.limit === null) {
    return null;
  }
  return quota.limit - (await countConfirmedSlots(database, quota));
}

function createReservation({ database, logger }, lease) {
  return {
    async confirm(transaction) {
      if (!(await confirmLease(transaction, lease))) {
        throw new ApiError('generation_timeout');
      }
    },

    async release() {
      try {
        await deleteUnconfirmedLease(database, lease);
      } catch (error) {
        logger.warn('Quota lease is left to expire', {
          error: serializeError(error),
        });
      }
    },
  };
}

/** Returns { confirm(transaction), release() }, or null if every slot is confirmed or leased. */
export async function reserveQuota(dependencies, quota) {
  if (quota.limit === null) {
    return UNLIMITED_RESERVATION;
  }
  const { config, database } = dependencies;
  const leaseSeconds = config.askTimeoutSeconds + LEASE_MARGIN_SECONDS;
  for (let slotIndex = 0; slotIndex < quota.limit; slotIndex += 1) {
    const lease = { ...quota, slotIndex, leaseId: randomUUID() };
    if (await insertLease(database, lease, leaseSeconds)) {
      return createReservation(dependencies, lease);
    }
  }
  return null;
}
