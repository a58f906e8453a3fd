import { accountReceived, selectUserId } from '../account/accountSlice';
import { receiptProcessed, selectPendingReceipt } from './subscriptionSlice';

const FINAL_REFUSAL_CODES = [
  'invalid_receipt',
  'receipt_expired',
  'receipt_in_use',
];

/** The receipt stays pending until the server accepts or finally refuses it. */
export function submitPendingReceipt() {
  return async (dispatch, getState, { api }) => {
    const userId = selectUserId(getState());
    const receipt = selectPendingReceipt(getState());
    if (receipt === null) {
      return;
    }
    try {
      dispatch(accountReceived(await api.submitReceipt({ receipt })));
      dispatch(receiptProcessed({ userId, receipt }));
    } catch (error) {
      if (FINAL_REFUSAL_CODES.includes(error.code)) {
        dispatch(receiptProcessed({ userId, receipt }));
      }
      throw error;
    }
  };
}
