import { readMediaBase64 } from '../../storage/cardFiles';
import { AppError } from '../../utils/appError';
import { splitIntoBatches } from '../../utils/arrays';
import { selectUserId } from '../account/accountSlice';
import { selectCardById, selectCardsNewestFirst } from '../cards/cardsSlice';
import { saveServerCards, updateCard } from '../cards/cardThunks';
import { deleteQuestionsOnDevice } from '../questions/deletionThunks';
import { selectRedactedQuestion } from '../questions/questionRedaction';
import {
  selectQuestionById,
  selectUndeletedQuestions,
} from '../questions/questionsSlice';

const CARDS_PER_REQUEST = 100;
// The ownerId of a card whose earlier upload reached another account. That
// account's next sync on this device replaces it.
const UNKNOWN_OWNER_ID = 'unknown';
const UPLOAD_REFUSAL_CODES = [
  'invalid_media',
  'invalid_request',
  'body_too_large',
];

function applyServerDeletions(deletedCardIds) {
  return (dispatch, getState) => {
    const deletedCardIdSet = new Set(deletedCardIds);
    const questionIds = selectUndeletedQuestions(getState())
      .filter(question => deletedCardIdSet.has(question.cardId))
      .map(question => question.id);
    return dispatch(
      deleteQuestionsOnDevice(questionIds, { isDeletedOnServer: true }),
    );
  };
}

/** Includes a card that the device has under another ownerId. */
function downloadMissingCards(serverCardIds, userId) {
  return async (dispatch, getState, { api }) => {
    const missingCardIds = serverCardIds.filter(
      cardId => selectCardById(getState(), cardId)?.ownerId !== userId,
    );
    for (const batch of splitIntoBatches(missingCardIds, CARDS_PER_REQUEST)) {
      const { cards } = await api.listCards(batch, userId);
      await dispatch(saveServerCards(cards, userId));
    }
  };
}

function uploadCard(cardId, userId) {
  return async (dispatch, getState, { api, fileStorage }) => {
    const card = selectCardById(getState(), cardId);
    if (!card) {
      return;
    }
    const { id, title, body, terms, quiz, createdAt, questionId } = card;
    const question = selectQuestionById(getState(), questionId);
    const upload = {
      id,
      title,
      body,
      terms,
      quiz,
      createdAt,
      question: selectRedactedQuestion(getState(), question),
      imageBase64: await readMediaBase64(fileStorage, card.imageFileName),
      audioBase64: await readMediaBase64(fileStorage, card.audioFileName),
    };
    const syncedCard = await api.uploadCard(upload, userId);
    await dispatch(saveServerCards([syncedCard], userId));
  };
}

/** One refused card does not stop the upload of the others. */
function uploadOwnerlessCards(userId) {
  return async (dispatch, getState) => {
    const cardIds = selectCardsNewestFirst(getState())
      .filter(card => card.ownerId === null)
      .map(card => card.id);
    let refusalCount = 0;

    for (const cardId of cardIds) {
      try {
        await dispatch(uploadCard(cardId, userId));
      } catch (error) {
        if (error.code === 'card_deleted') {
          await dispatch(applyServerDeletions([cardId]));
        } else if (error.code === 'card_conflict') {
          await dispatch(updateCard(cardId, { ownerId: UNKNOWN_OWNER_ID }));
        } else if (UPLOAD_REFUSAL_CODES.includes(error.code)) {
          refusalCount += 1;
        } else {
          throw error;
        }
      }
    }
    if (refusalCount > 0) {
      throw new AppError('upload_refused', `${refusalCount} uploads refused`);
    }
  };
}

export function syncCards() {
  return async (dispatch, getState, { api }) => {
    const userId = selectUserId(getState());
    const { cardIds, deletedCardIds } = await api.listCardIds();
    await dispatch(applyServerDeletions(deletedCardIds));
    await dispatch(downloadMissingCards(cardIds, userId));
    await dispatch(uploadOwnerlessCards(userId));
  };
}
