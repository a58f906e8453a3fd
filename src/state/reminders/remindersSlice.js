import { createSlice } from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: { log: [], isPermissionDenied: false },
  reducers: {
    reminderLogChanged(reminders, { payload: log }) {
      reminders.log = log;
    },
    permissionChecked(reminders, { payload: isGranted }) {
      reminders.isPermissionDenied = !isGranted;
    },
  },
  selectors: {
    selectReminderLog: reminders => reminders.log,
    selectIsReminderPermissionDenied: reminders => reminders.isPermissionDenied,
  },
});

export const { reminderLogChanged, permissionChecked } = remindersSlice.actions;
export const { selectReminderLog, selectIsReminderPermissionDenied } =
  remindersSlice.selectors;
