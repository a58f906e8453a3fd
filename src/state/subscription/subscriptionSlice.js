import { createSlice } from '@reduxjs/toolkit';
import { selectUserId } from '../account/accountSlice';

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: { pendingReceiptByUserId: {} },
  reducers: {
    receiptReceived(subscription, { payload: { userId, receipt } }) {
      subscription.pendingReceiptByUserId[userId] = receipt;
    },
    receiptProcessed(subscription, { payload: { userId, receipt } }) {
      if (subscription.pendingReceiptByUserId[userId] === receipt) {
        delete subscription.pendingReceiptByUserId[userId];
      }
    },
  },
});

export const { receiptReceived, receiptProcessed } = subscriptionSlice.actions;

export function selectPendingReceipt(state) {
  const { pendingReceiptByUserId } = subscriptionSlice.selectSlice(state);
  return pendingReceiptByUserId[selectUserId(state)] ?? null;
}
