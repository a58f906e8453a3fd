import { v4 as createUuid } from 'uuid';
import { getCurrentTimestamp } from '../../utils/dates';
import {
  getQuestionLengthErrorCode,
  parseQuestionText,
} from '../../utils/questionText';
import { selectUserId } from '../account/accountSlice';
import { selectProfile } from '../profile/profileSlice';
import { selectQuestionsNewestFirst } from '../questions/questionsSlice';
import { selectAskBlocker, selectResendBlocker } from './askSelectors';
import { askFailed, selectAsk } from './askSlice';
import { sendQuestion } from './sendQuestion';

function isRetry(state, previous, question) {
  const isSameRequest =
    previous?.text === question.text &&
    previous.ownerId === question.ownerId &&
    previous.ageAtAsk === question.ageAtAsk &&
    previous.language === question.language;
  if (!isSameRequest || previous.errorCode === 'card_deleted') {
    return false;
  }
  // After a lost response, sync can deliver the card before the child retries.
  const isUnseenAnswer =
    previous.status === 'done' && selectAsk(state).sentText === question.text;
  return ['pending', 'failed'].includes(previous.status) || isUnseenAnswer;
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
    const [previous] = selectQuestionsNewestFirst(state);
    const isResend = isRetry(state, previous, question);
    const blocker = isResend
      ? selectResendBlocker(state)
      : selectAskBlocker(state, Date.now());
    const errorCode = blocker ?? getQuestionLengthErrorCode(characterCount);

    if (errorCode) {
      dispatch(askFailed(errorCode));
    } else {
      await dispatch(sendQuestion(isResend ? previous : question));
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
        question.ownerId === selectUserId(state) &&
        !selectAsk(state).isGeneratingCard &&
        selectResendBlocker(state) === null;
      if (canResend) {
        await dispatch(sendQuestion(question));
      }
    }
  };
}
