import { REQUEST_TIMEOUT_MS } from '../../config/limits';
import { AppError } from '../../utils/appError';
import { isSubscriptionActive } from '../../utils/subscription';
import { applyTimeout } from '../../utils/timers';
import { selectUserId } from '../account/accountSlice';
import { runSystemDialog } from '../pin/parentAreaThunks';
import { submitPendingReceipt } from './receiptThunks';
import { receiptReceived } from './subscriptionSlice';

const OFFER_TIMEOUT_MS = 15_000;

async function callBilling(performCall) {
  try {
    return await performCall();
  } catch (error) {
    throw new AppError('billing_failed', error.message, { cause: error });
  }
}

export function loadOffer() {
  return async (dispatch, getState, { billing }) => {
    if (billing === null) {
      throw new AppError('billing_unavailable', 'services.billing is null');
    }
    const [plans, status] = await applyTimeout(
      callBilling(() => Promise.all([billing.getPlans(), billing.getStatus()])),
      OFFER_TIMEOUT_MS,
    );
    return { plans, isActiveInStore: isSubscriptionActive(status, Date.now()) };
  };
}

/** Resolves with false when the store returns no receipt. */
function redeemReceipt(openStoreDialog) {
  return async (dispatch, getState, { flushSettings }) => {
    const userId = selectUserId(getState());
    const result = await dispatch(
      runSystemDialog(() => callBilling(openStoreDialog)),
    );
    if (result === null) {
      return false;
    }
    dispatch(receiptReceived({ userId, receipt: result.receipt }));
    await flushSettings();
    await dispatch(submitPendingReceipt());
    return true;
  };
}

/** A receipt that arrives after the timeout is still redeemed. */
export function purchasePlan(plan) {
  return (dispatch, getState, { billing }) =>
    applyTimeout(
      dispatch(redeemReceipt(() => billing.purchase(plan))),
      REQUEST_TIMEOUT_MS,
    );
}

export function restorePurchase() {
  return async (dispatch, getState, { billing }) => {
    const hasReceipt = await applyTimeout(
      dispatch(redeemReceipt(() => billing.restore())),
      REQUEST_TIMEOUT_MS,
    );
    if (!hasReceipt) {
      throw new AppError('nothing_to_restore', 'restore() returned null');
    }
  };
}
