import { v4 as createUuid } from 'uuid';
import { getCurrentTimestamp } from '../../utils/dates';
import { selectUserId } from '../account/accountSlice';
import { selectProfile } from '../profile/profileSlice';
import {
  selectQuestionById,
  selectQuestionsNewestFirst,
} from '../questions/questionsSlice';
import { selectAskBlocker, selectResendBlocker } from './askSelectors';
import { askFailed, selectAsk } from './askSlice';
import { getQuestionLengthErrorCode, parseQuestionText } from './questionText';
import { sendQuestion } from './sendQuestion';

function isSameRequest(first, second) {
  return (
    first.text === second.text &&
    first.ownerId === second.ownerId &&
    first.ageAtAsk === second.ageAtAsk &&
    first.language === second.language
  );
}

function selectCanRetry(state, { id, status, errorCode }) {
  // After a lost response, sync can deliver the card before the child retries.
  if (status === 'done') {
    return id === selectAsk(state).sentQuestionId;
  }
  return ['pending', 'failed'].includes(status) && errorCode !== 'card_deleted';
}

/** The server may have answered, and counted, the attempt that this returns. */
function selectPreviousAttempt(state, question) {
  return selectQuestionsNewestFirst(state).find(
    previous =>
      isSameRequest(previous, question) && selectCanRetry(state, previous),
  );
}

/** The result arrives in the ask slice, as cardId or errorCode. */
export function askQuestion(typedText) {
  return async (dispatch, getState) => {
    const state = getState();
    if (selectAsk(state).isGeneratingCard) {
      return;
    }
    const profile = selectProfile(state);
    const { text, redactedText, characterCount } = parseQuestionText(
      typedText,
      profile,
    );
    const question = {
      status: 'pending',
      id: createUuid(),
      askedAt: getCurrentTimestamp(),
      cardId: null,
      ownerId: selectUserId(state),
      text,
      redactedText,
      ageAtAsk: profile.age,
      language: profile.language,
      errorCode: null,
    };
    const previous = selectPreviousAttempt(state, question);
    const blocker = previous
      ? selectResendBlocker(state)
      : selectAskBlocker(state, Date.now());
    const errorCode = blocker ?? getQuestionLengthErrorCode(characterCount);

    if (errorCode) {
      dispatch(askFailed(errorCode));
    } else if (previous) {
      await dispatch(sendQuestion({ ...previous, askedAt: question.askedAt }));
    } else {
      await dispatch(sendQuestion(question));
    }
  };
}

export function retryQuestion() {
  return (dispatch, getState) =>
    dispatch(askQuestion(selectAsk(getState()).sentText));
}

export function resendPendingQuestions() {
  return async (dispatch, getState) => {
    const pendingQuestions = selectQuestionsNewestFirst(getState()).filter(
      question => question.status === 'pending',
    );
    for (const question of pendingQuestions) {
      const state = getState();
      const canResend =
        selectQuestionById(state, question.id).status === 'pending' &&
        question.ownerId === selectUserId(state) &&
        !selectAsk(state).isGeneratingCard &&
        selectResendBlocker(state) === null;
      if (canResend) {
        await dispatch(sendQuestion(question, { isAutomatic: true }));
      }
    }
  };
}
