import dayjs from 'dayjs';
import { v4 as createUuid } from 'uuid';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'fail', 'hang', 'lapse'];

const PURCHASE_KEY = 'fakeBilling:purchase';
const LAPSE_DELAY_SECONDS = 60;
const PLANS = [
  { plan: 'monthly', price: '$4.99' },
  { plan: 'yearly', price: '$39.99' },
];

// server/dev verifies this receipt format.
function createPurchase(plan, isLapsing) {
  const expiry = isLapsing
    ? dayjs().add(LAPSE_DELAY_SECONDS, 'second')
    : dayjs().add(1, plan === 'monthly' ? 'month' : 'year');
  const renewal = isLapsing ? 'ends' : 'renews';
  return {
    receipt: ['fake', createUuid(), plan, expiry.valueOf(), renewal].join(':'),
    status: { tier: 'pro', plan, proExpiresAt: expiry.toISOString() },
  };
}

/** With the outcome `lapse`, a purchase succeeds and expires after a minute. */
export function createFakeBilling({ storage }) {
  let outcome = 'succeed';

  async function connectToStore() {
    if (outcome === 'fail') {
      throw new Error('The fake billing outcome is "fail"');
    }
    if (outcome === 'hang') {
      await new Promise(() => {});
    }
  }

  async function readPurchase() {
    await connectToStore();
    return JSON.parse(await storage.getItem(PURCHASE_KEY));
  }

  return {
    setOutcome(newOutcome) {
      if (!BILLING_OUTCOMES.includes(newOutcome)) {
        throw new Error(
          `outcome "${newOutcome}" is not one of ${BILLING_OUTCOMES.join(', ')}`,
        );
      }
      outcome = newOutcome;
    },

    async getPlans() {
      await connectToStore();
      return PLANS;
    },

    async purchase(plan) {
      await connectToStore();
      if (outcome === 'cancel') {
        return null;
      }
      const purchase = createPurchase(plan, outcome === 'lapse');
      await storage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
      return { receipt: purchase.receipt };
    },

    async restore() {
      const purchase = await readPurchase();
      return purchase && { receipt: purchase.receipt };
    },

    async getStatus() {
      const purchase = await readPurchase();
      return (
        purchase?.status ?? { tier: 'free', plan: null, proExpiresAt: null }
      );
    },
  };
}
