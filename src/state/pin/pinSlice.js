import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { MAX_PIN_ATTEMPT_COUNT } from '../../config/limits';
import { lockoutEnded, parentAreaUnlocked } from './parentAreaSlice';

export const pinSlice = createSlice({
  name: 'pin',
  initialState: { failedAttemptCount: 0 },
  reducers: {
    pinRejected(pin) {
      pin.failedAttemptCount += 1;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(lockoutEnded, parentAreaUnlocked), pin => {
      pin.failedAttemptCount = 0;
    }),
  selectors: {
    selectIsLockedOut: pin => pin.failedAttemptCount >= MAX_PIN_ATTEMPT_COUNT,
  },
});

export const { pinRejected } = pinSlice.actions;
export const { selectIsLockedOut } = pinSlice.selectors;
