import { parseMediaIds } from '../../utils/cardMedia';
import { selectQuestionById } from '../questions/questionsSlice';
import {
  createAnsweredQuestion,
  createCardRecord,
  createTombstone,
} from '../records/recordFactories';
import { saveRecords } from '../records/recordThunks';
import { selectCardById } from './cardsSlice';

/** Skips deleted cards, and resolves with the cards that it updated. */
export function updateCards(changesByCardId) {
  return async dispatch => {
    const { cards } = await dispatch(
      saveRecords(state => ({
        cards: Object.keys(changesByCardId)
          .map(cardId => selectCardById(state, cardId))
          .filter(card => card !== undefined)
          .map(card => ({ ...card, ...changesByCardId[card.id] })),
      })),
    );
    return cards;
  };
}

export function updateCard(cardId, changes) {
  return updateCards({ [cardId]: changes });
}

/**
 * Saves cards that the server holds for ownerId. A card that answers a deleted
 * question is queued for deletion instead.
 */
export function saveServerCards(syncedCards, ownerId) {
  return saveRecords(state => {
    const cards = [];
    const questions = [];

    for (const syncedCard of syncedCards) {
      const question = selectQuestionById(state, syncedCard.question.id) ?? {
        ...syncedCard.question,
        redactedText: syncedCard.question.text,
      };
      const storedCard = selectCardById(state, syncedCard.id);
      if (question.status === 'deleted') {
        questions.push(createTombstone(question, syncedCard.id, ownerId));
      } else if (!storedCard) {
        const card = createCardRecord(syncedCard, ownerId);
        cards.push(card);
        questions.push(createAnsweredQuestion(card, question));
      } else if (storedCard.ownerId !== ownerId) {
        cards.push({ ...storedCard, ownerId, ...parseMediaIds(syncedCard) });
      }
    }
    return { cards, questions };
  });
}
