import { readMediaBase64 } from '../../storage/cardFiles';
import { AppError } from '../../utils/appError';
import { splitIntoBatches } from '../../utils/arrays';
import { parseMediaIds } from '../../utils/cardMedia';
import { selectUserId } from '../account/accountSlice';
import { selectCardById, selectCardsNewestFirst } from '../cards/cardsSlice';
import { saveServerCards, updateCard } from '../cards/cardThunks';
import { deleteQuestionsOnDevice } from '../questions/deletionThunks';
import {
  selectQuestionById,
  selectUndeletedQuestions,
} from '../questions/questionsSlice';
import { createSyncedQuestion } from '../records/recordFactories';

const CARDS_PER_REQUEST = 100;
const UPLOAD_REFUSAL_CODES = [
  'card_conflict',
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

function downloadMissingCards(serverCardIds, userId) {
  return async (dispatch, getState, { api }) => {
    const missingCardIds = serverCardIds.filter(
      cardId => !selectCardById(getState(), cardId),
    );
    for (const batch of splitIntoBatches(missingCardIds, CARDS_PER_REQUEST)) {
      const { cards } = await api.listCards(batch);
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
    const syncedCard = await api.uploadCard({
      id,
      title,
      body,
      terms,
      quiz,
      createdAt,
      question: createSyncedQuestion(
        selectQuestionById(getState(), questionId),
      ),
      imageBase64: await readMediaBase64(fileStorage, card.imageFileName),
      audioBase64: await readMediaBase64(fileStorage, card.audioFileName),
    });
    await dispatch(
      updateCard(cardId, { ownerId: userId, ...parseMediaIds(syncedCard) }),
    );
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
