import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { i18n } from '../translations';
import { signedIn, signedOut } from './account/accountSlice';
import { recordEvent } from './analytics/analyticsThunks';
import { cardReceived } from './ask/askSlice';
import { resendPendingQuestions } from './ask/askThunks';
import {
  appBackgrounded,
  appForegrounded,
  connectionRestored,
} from './device/deviceSlice';
import { downloadPendingMedia } from './media/mediaThunks';
import { lockUnlessDialogIsOpen } from './pin/parentAreaThunks';
import {
  consentGiven,
  languageChanged,
  onboardingCompleted,
  selectLanguage,
} from './profile/profileSlice';
import { updateReminders } from './reminders/reminderThunks';
import { syncWithServer } from './sync/syncThunks';

export function createAppListeners() {
  const listeners = createListenerMiddleware();

  listeners.startListening({
    matcher: isAnyOf(
      appForegrounded,
      connectionRestored,
      onboardingCompleted,
      consentGiven,
      signedIn,
      signedOut,
      cardReceived,
    ),
    effect: async (action, { dispatch }) => {
      await dispatch(syncWithServer());
      await dispatch(downloadPendingMedia());
    },
  });

  listeners.startListening({
    matcher: isAnyOf(appForegrounded, connectionRestored),
    effect: (action, { dispatch }) => dispatch(resendPendingQuestions()),
  });

  listeners.startListening({
    matcher: isAnyOf(appForegrounded, languageChanged),
    effect: (action, { dispatch }) => dispatch(updateReminders()),
  });

  listeners.startListening({
    matcher: isAnyOf(appBackgrounded, appForegrounded),
    effect: (action, { dispatch }) => dispatch(lockUnlessDialogIsOpen()),
  });

  listeners.startListening({
    actionCreator: appForegrounded,
    effect: (action, { dispatch }) => dispatch(recordEvent('app_opened')),
  });

  listeners.startListening({
    predicate: (action, state) => selectLanguage(state) !== i18n.language,
    effect: (action, { getState }) =>
      i18n.changeLanguage(selectLanguage(getState())),
  });

  return listeners;
}
