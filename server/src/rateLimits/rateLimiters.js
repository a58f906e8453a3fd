import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { computeSha256 } from '../hashing.js';

const ERROR_CODES = {
  rejectionsPerInstall: 'too_many_rejections',
  guestQuestionsPerAddress: 'too_many_guest_questions',
  questionsPerAccount: 'too_many_questions',
};

function createRateLimiter(database, name, { maxCount, windowSeconds }) {
  const counters = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });

  function createLimitError({ msBeforeNext }) {
    return new ApiError(ERROR_CODES[name] ?? 'rate_limited', {
      retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)),
    });
  }

  function addPoints(key, pointCount = 1) {
    return counters.penalty(computeSha256(key), pointCount);
  }

  return {
    addPoints,

    /** Adds pointCount points, and throws a 429 error if that exceeds maxCount. */
    async consumePoints(key, pointCount = 1) {
      const counter = await addPoints(key, pointCount);
      if (counter.consumedPoints > maxCount) {
        throw createLimitError(counter);
      }
    },

    /** Returns a 429 error if key has no points left, and otherwise null. */
    async findLimitError(key) {
      const counter = await counters.get(computeSha256(key));
      return counter?.remainingPoints === 0 ? createLimitError(counter) : null;
    },

    resetPoints(key) {
      return counters.delete(computeSha256(key));
    },
  };
}

/** Returns one limiter for each entry of rateLimits. Keys are stored as hashes. */
export function createRateLimiters(database, rateLimits) {
  return Object.fromEntries(
    Object.entries(rateLimits).map(([name, rateLimit]) => [
      name,
      createRateLimiter(database, name, rateLimit),
    ]),
  );
}
