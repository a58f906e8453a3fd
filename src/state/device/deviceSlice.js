import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isInForeground: false,
    settingsWriteFailureCount: 0,
  },
  reducers: {
    appForegrounded(device) {
      device.isInForeground = true;
    },
    appBackgrounded(device) {
      device.isInForeground = false;
    },
    connectionRestored(device) {
      device.isOnline = true;
    },
    connectionLost(device) {
      device.isOnline = false;
    },
    settingsWriteFailed(device) {
      device.settingsWriteFailureCount += 1;
    },
  },
  selectors: {
    selectIsOnline: device => device.isOnline,
    selectIsInForeground: device => device.isInForeground,
    selectSettingsWriteFailureCount: device => device.settingsWriteFailureCount,
  },
});

export const {
  appForegrounded,
  appBackgrounded,
  connectionRestored,
  connectionLost,
  settingsWriteFailed,
} = deviceSlice.actions;
export const {
  selectIsOnline,
  selectIsInForeground,
  selectSettingsWriteFailureCount,
} = deviceSlice.selectors;
