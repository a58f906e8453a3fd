import { AppError, getErrorCode } from '../../utils/appError';
import { getCurrentTimestamp, getLocalDate } from '../../utils/dates';
import { recordEvent } from '../analytics/analyticsThunks';
import { selectCardById } from '../cards/cardsSlice';
import { saveServerCards } from '../cards/cardThunks';
import { selectProfile } from '../profile/profileSlice';
import { selectRedactedQuestion } from '../questions/questionRedaction';
import { selectQuestionById } from '../questions/questionsSlice';
import { quotaReceived } from '../quota/quotaSlice';
import { saveRecords } from '../records/recordThunks';
import {
  askFailed,
  cardReceived,
  generationStarted,
  questionRejected,
} from './askSlice';

// After these failures, the server may still hold an earlier attempt's card.
const INCONCLUSIVE_ERROR_CODES = [
  'unreachable',
  'timeout',
  'service_unavailable',
  'request_in_progress',
];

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
    const request = {
      questionId: question.id,
      question: selectRedactedQuestion(getState(), question).text,
      age: question.ageAtAsk,
      language: question.language,
      installId: selectProfile(getState()).installId,
      localDate,
    };
    const answer = await api.askQuestion(request, question.ownerId);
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
      question: selectRedactedQuestion(getState(), question),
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

function handleFailure(question, errorCode, isAutomatic) {
  return async dispatch => {
    // Nobody presses Retry for an automatic resend, so it has to happen again.
    const staysPending =
      isAutomatic && INCONCLUSIVE_ERROR_CODES.includes(errorCode);
    if (!staysPending) {
      // A failed write also leaves the question pending.
      await Promise.allSettled([
        dispatch(saveQuestionStatus(question, 'failed', errorCode)),
      ]);
    }
    dispatch(
      recordEvent(errorCode === 'limit' ? 'limit_reached' : 'question_failed'),
    );
    dispatch(askFailed(errorCode));
  };
}

/** Stores the question first, so that a killed app can resend the same id. */
export function sendQuestion(question, { isAutomatic = false } = {}) {
  return async dispatch => {
    dispatch(generationStarted(question));
    try {
      await dispatch(saveQuestionStatus(question, 'pending'));
      const answer = await dispatch(requestAnswer(question));
      if (answer.status === 'rejected') {
        await dispatch(handleRejection(question, answer.reason));
      } else {
        await dispatch(handleCard(question, answer.card));
      }
    } catch (error) {
      await dispatch(handleFailure(question, getErrorCode(error), isAutomatic));
    }
  };
}
