import { createSlice } from '@reduxjs/toolkit';
import { isSubscriptionActive } from '../../utils/subscription';

const GUEST_ACCOUNT = {
  userId: null,
  email: null,
  tier: 'guest',
  proExpiresAt: null,
  plan: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState: GUEST_ACCOUNT,
  reducers: {
    signedIn: (account, { payload: session }) => session.account,
    signedOut: () => GUEST_ACCOUNT,
    accountReceived(account, { payload }) {
      Object.assign(account, payload);
    },
  },
  selectors: {
    selectAccount: account => account,
    selectUserId: account => account.userId,
    selectIsGuest: account => account.userId === null,
    selectIsSubscriptionActive: isSubscriptionActive,
  },
});

export const { signedIn, signedOut, accountReceived } = accountSlice.actions;
export const {
  selectAccount,
  selectUserId,
  selectIsGuest,
  selectIsSubscriptionActive,
} = accountSlice.selectors;
