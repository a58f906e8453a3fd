import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { consentWithdrawn, statsToggled } from '../profile/profileSlice';

const MAX_EVENT_COUNT = 100;
const MAX_CRASH_REPORT_COUNT = 5;

const initialState = { events: [], crashReports: [] };

export const analyticsSlice = createSlice({
  name: 'analytics',
  initialState,
  reducers: {
    eventRecorded(analytics, { payload: eventName }) {
      if (analytics.events.length < MAX_EVENT_COUNT) {
        analytics.events.push(eventName);
      }
    },
    crashRecorded(analytics, { payload: crashReport }) {
      if (analytics.crashReports.length < MAX_CRASH_REPORT_COUNT) {
        analytics.crashReports.push(crashReport);
      }
    },
    batchSent(analytics, { payload: batch }) {
      analytics.events.splice(0, batch.events.length);
      analytics.crashReports.splice(0, batch.crashReports.length);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(statsToggled, consentWithdrawn),
      () => initialState,
    ),
  selectors: { selectAnalyticsBatch: analytics => analytics },
});

export const { eventRecorded, crashRecorded, batchSent } =
  analyticsSlice.actions;
export const { selectAnalyticsBatch } = analyticsSlice.selectors;
