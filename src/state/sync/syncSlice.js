import { createSlice } from '@reduxjs/toolkit';
import { selectIsOnline } from '../device/deviceSlice';
import { selectHasConsent } from '../profile/profileSlice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { status: 'running' },
  reducers: {
    syncStarted: () => ({ status: 'running' }),
    syncSucceeded: () => ({ status: 'succeeded' }),
    syncFailed: () => ({ status: 'failed' }),
  },
});

export const { syncStarted, syncSucceeded, syncFailed } = syncSlice.actions;

export function selectSyncStatus(state) {
  if (!selectHasConsent(state)) {
    return 'paused';
  }
  return selectIsOnline(state)
    ? syncSlice.selectSlice(state).status
    : 'offline';
}
