import { deleteCardFiles } from '../../storage/cardFiles';
import { removeCardRecords } from '../../storage/records';
import { selectUserId } from '../account/accountSlice';
import { selectCardById } from '../cards/cardsSlice';
import { createTombstone } from '../records/recordFactories';
import { saveRecords } from '../records/recordThunks';
import {
  selectQuestionById,
  selectQuestionsNewestFirst,
} from './questionsSlice';

// The record goes last: while it exists, each launch repeats the erasure.
export function eraseCardData(cardIds) {
  return async (dispatch, getState, { keyValueStorage, fileStorage }) => {
    if (cardIds.length > 0) {
      await deleteCardFiles(fileStorage, cardIds);
      await removeCardRecords(keyValueStorage, cardIds);
    }
  };
}

// The upload of an ownerless card can already have reached the account.
function selectDeletionOwnerId(state, cardId) {
  return selectCardById(state, cardId)?.ownerId ?? selectUserId(state);
}

export function deleteQuestionsOnDevice(questionIds, { isDeletedOnServer }) {
  return async dispatch => {
    const { questions: tombstones } = await dispatch(
      saveRecords(state => ({
        questions: questionIds
          .map(questionId => selectQuestionById(state, questionId))
          .filter(question => question.status !== 'deleted')
          .map(question => {
            const ownerId = isDeletedOnServer
              ? null
              : selectDeletionOwnerId(state, question.cardId);
            return createTombstone(question, question.cardId, ownerId);
          }),
      })),
    );
    const cardIds = tombstones.map(({ cardId }) => cardId).filter(Boolean);
    await dispatch(eraseCardData(cardIds));
  };
}

export function sendQueuedDeletions() {
  return async (dispatch, getState, { api }) => {
    const userId = selectUserId(getState());
    const tombstones = selectQuestionsNewestFirst(getState()).filter(
      question => question.pendingDeletionOwnerId === userId,
    );
    for (const tombstone of tombstones) {
      await api.deleteCard(tombstone.cardId, userId);
      await dispatch(
        saveRecords(() => ({
          questions: [{ ...tombstone, pendingDeletionOwnerId: null }],
        })),
      );
    }
  };
}
