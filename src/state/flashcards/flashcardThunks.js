import { getCurrentTimestamp } from '../../utils/dates';
import { getTermKey } from '../../utils/flashcardDeck';
import { recordEvent } from '../analytics/analyticsThunks';
import { selectCardById, selectCardsNewestFirst } from '../cards/cardsSlice';
import { saveRecords } from '../records/recordThunks';
import { selectDeckProgress } from './flashcardSelectors';

// Progress is stored in the card records, so deleting a card erases it.
export function markFlashcard({ flashcard, isKnown, openCardId }) {
  return async (dispatch, getState) => {
    const termKey = getTermKey(flashcard.term);
    const progress = { termKey, isKnown, lastSeenAt: getCurrentTimestamp() };
    await dispatch(
      saveRecords(state => ({
        cards: flashcard.cardIds
          .map(cardId => selectCardById(state, cardId))
          .filter(card => card !== undefined)
          .map(card => ({
            ...card,
            flashcardProgress: card.flashcardProgress
              .filter(entry => entry.termKey !== termKey)
              .concat(progress),
          })),
      })),
    );
    if (selectDeckProgress(getState(), openCardId).flashcard === null) {
      dispatch(recordEvent('flashcards_completed'));
    }
  };
}

export function resetFlashcards() {
  return saveRecords(state => ({
    cards: selectCardsNewestFirst(state)
      .filter(card => card.flashcardProgress.length > 0)
      .map(card => ({ ...card, flashcardProgress: [] })),
  }));
}
