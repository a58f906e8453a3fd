import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { FREE_DAILY_LIMIT, GUEST_DAILY_LIMIT } from '../../config/limits';
import { getLocalDate } from '../../utils/dates';
import {
  selectIsGuest,
  selectIsSubscriptionActive,
  signedIn,
  signedOut,
} from '../account/accountSlice';

const initialState = { localDate: null, remaining: null };

export const quotaSlice = createSlice({
  name: 'quota',
  initialState,
  reducers: {
    quotaReceived(quota, { payload: { localDate, remaining } }) {
      quota.localDate = localDate;
      quota.remaining = remaining;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const { quotaReceived } = quotaSlice.actions;

export function selectDailyLimit(state) {
  return selectIsGuest(state) ? GUEST_DAILY_LIMIT : FREE_DAILY_LIMIT;
}

/** Returns null for unlimited. */
export function selectRemainingQuestionCount(state, now) {
  if (selectIsSubscriptionActive(state, now)) {
    return null;
  }
  const { localDate, remaining } = quotaSlice.selectSlice(state);
  if (localDate === getLocalDate(now) && remaining !== null) {
    return remaining;
  }
  return selectDailyLimit(state);
}
