import { createSelector } from '@reduxjs/toolkit';
import catalog from '../../api/generated/catalog.json';
import { selectIsSessionExpired } from '../account/sessionSlice';
import { selectIsOnline } from '../device/deviceSlice';
import {
  selectHasConsent,
  selectLanguage,
  selectProfile,
} from '../profile/profileSlice';
import { selectRemainingQuestionCount } from '../quota/quotaSlice';
import { selectAsk } from './askSlice';
import { getQuestionLengthErrorCode, parseQuestionText } from './questionText';

/** Ignores the quota, which the first attempt can have used for this card. */
export function selectResendBlocker(state) {
  if (!selectHasConsent(state)) {
    return 'consent_required';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  return selectIsSessionExpired(state) ? 'invalid_token' : null;
}

/** Returns the error code that prevents a new question, or null. */
export function selectAskBlocker(state, now) {
  const isLimitReached = selectRemainingQuestionCount(state, now) === 0;
  return selectResendBlocker(state) ?? (isLimitReached ? 'limit' : null);
}

/** A failure outranks the daily limit, because its retry uses no more quota. */
export function selectAskMessageCode(state, now) {
  return (
    selectResendBlocker(state) ??
    selectAsk(state).errorCode ??
    selectAskBlocker(state, now)
  );
}

// The input is the slice, because createSelector caches string inputs forever.
export const selectDraftCharacterCount = createSelector(
  [selectAsk, selectProfile],
  (ask, profile) => parseQuestionText(ask.draftText, profile).characterCount,
);

export function selectDraftErrorCode(state) {
  return getQuestionLengthErrorCode(selectDraftCharacterCount(state));
}

export const selectCatalogTopics = createSelector([selectLanguage], language =>
  catalog.topics.map(topic => ({
    id: topic.id,
    name: topic.name[language],
    questions: topic.questions.map(({ id, text }) => ({
      id,
      text: text[language],
    })),
  })),
);
