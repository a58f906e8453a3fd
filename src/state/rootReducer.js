import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { sessionSlice } from './account/sessionSlice';
import { analyticsSlice } from './analytics/analyticsSlice';
import { askSlice } from './ask/askSlice';
import { cardsSlice } from './cards/cardsSlice';
import { coloringSlice } from './coloring/coloringSlice';
import { deviceSlice } from './device/deviceSlice';
import { mediaSlice } from './media/mediaSlice';
import { parentAreaSlice } from './pin/parentAreaSlice';
import { pinSlice } from './pin/pinSlice';
import { profileSlice } from './profile/profileSlice';
import { questionsSlice } from './questions/questionsSlice';
import { quotaSlice } from './quota/quotaSlice';
import { remindersSlice } from './reminders/remindersSlice';
import { subscriptionSlice } from './subscription/subscriptionSlice';
import { syncSlice } from './sync/syncSlice';

const persistedSlices = [
  accountSlice,
  analyticsSlice,
  pinSlice,
  profileSlice,
  quotaSlice,
  remindersSlice,
  subscriptionSlice,
];

export const PERSISTED_SLICE_NAMES = persistedSlices.map(slice => slice.name);

export const rootReducer = combineSlices(
  ...persistedSlices,
  askSlice,
  cardsSlice,
  coloringSlice,
  deviceSlice,
  mediaSlice,
  parentAreaSlice,
  questionsSlice,
  sessionSlice,
  syncSlice,
);
