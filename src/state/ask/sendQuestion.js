import { AppError, getErrorCode } from '../../utils/appError';
import { getCurrentTimestamp, getLocalDate } from '../../utils/dates';
import { recordEvent } from '../analytics/analyticsThunks';
import { selectCardById } from '../cards/cardsSlice';
import { saveServerCards } from '../cards/cardThunks';
import { selectProfile } from '../profile/profileSlice';
import { selectQuestionById } from '../questions/questionsSlice';
import { quotaReceived } from '../quota/quotaSlice';
import { createSyncedQuestion } from '../records/recordFactories';
import { saveRecords } from '../records/recordThunks';
import {
  askFailed,
  cardReceived,
  generationStarted,
  questionRejected,
} from './askSlice';

// Sync can answer, and a parent can delete, a question that is in flight.
function saveQuestionStatus(question, status, errorCode = null) {
  return saveRecords(state => {
    const storedStatus = selectQuestionById(state, question.id)?.status;
    const isFinal = storedStatus === 'done' || storedStatus === 'deleted';
    return { questions: isFinal ? [] : [{ ...question, status, errorCode }] };
  });
}

function requestAnswer(question) {
  return async (dispatch, getState, { api }) => {
    const localDate = getLocalDate(Date.now());
    const answer = await api.askQuestion({
      questionId: question.id,
      question: question.redactedText,
      age: question.ageAtAsk,
      language: question.language,
      installId: selectProfile(getState()).installId,
      localDate,
    });
    dispatch(quotaReceived({ localDate, remaining: answer.remaining }));
    if (answer.status === 'limit') {
      throw new AppError('limit', `No quota remains for ${localDate}`);
    }
    return answer;
  };
}

function handleCard(question, card) {
  return async (dispatch, getState) => {
    const syncedCard = {
      ...card,
      createdAt: getCurrentTimestamp(),
      question: createSyncedQuestion(question),
    };
    await dispatch(saveServerCards([syncedCard], question.ownerId));
    dispatch(recordEvent('card_created'));
    dispatch(cardReceived(selectCardById(getState(), card.id)?.id ?? null));
  };
}

// The reason is not stored: History must not single out needs_support, because
// the person who reads it may be its cause.
function handleRejection(question, reason = 'unsafe') {
  return async dispatch => {
    // A failed write must not keep the child from the help screen.
    await Promise.allSettled([
      dispatch(saveQuestionStatus(question, 'rejected')),
    ]);
    dispatch(recordEvent('question_rejected'));
    dispatch(questionRejected(reason));
  };
}

function handleFailure(question, errorCode) {
  return async dispatch => {
    // After a failed write the question stays pending and is resent at launch.
    await Promise.allSettled([
      dispatch(saveQuestionStatus(question, 'failed', errorCode)),
    ]);
    dispatch(
      recordEvent(errorCode === 'limit' ? 'limit_reached' : 'question_failed'),
    );
    dispatch(askFailed(errorCode));
  };
}

/** Stores the question first, so that a killed app can resend the same id. */
export function sendQuestion(question) {
  return async dispatch => {
    dispatch(generationStarted(question.text));
    try {
      await dispatch(saveQuestionStatus(question, 'pending'));
      const answer = await dispatch(requestAnswer(question));
      if (answer.status === 'rejected') {
        await dispatch(handleRejection(question, answer.reason));
      } else {
        await dispatch(handleCard(question, answer.card));
      }
    } catch (error) {
      await dispatch(handleFailure(question, getErrorCode(error)));
    }
  };
}
