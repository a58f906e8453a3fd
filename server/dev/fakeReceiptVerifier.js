import { DAY_MS } from '../src/dates.js';

const RECEIPT_PATTERN =
  /^fake:([\w-]{1,100}):(monthly|yearly):(\d{1,14}):(renews|ends)$/;
const PERIOD_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** Accepts `fake:<transactionId>:<plan>:<expiry in epoch milliseconds>:<renews | ends>`. */
export const fakeReceiptVerifier = {
  async verifyReceipt({ receipt }) {
    const match = RECEIPT_PATTERN.exec(receipt);
    if (!match) {
      return null;
    }
    const [, transactionId, plan, expiry, renewal] = match;
    const overdueMs = Date.now() - Number(expiry);
    const renewalCount =
      renewal === 'renews' && overdueMs >= 0
        ? Math.floor(overdueMs / PERIOD_MS[plan]) + 1
        : 0;
    return {
      transactionId,
      plan,
      expiresAt: new Date(Number(expiry) + renewalCount * PERIOD_MS[plan]),
    };
  },
};
