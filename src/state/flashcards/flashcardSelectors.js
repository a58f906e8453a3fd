import { createSelector } from '@reduxjs/toolkit';
import {
  buildFlashcardDeck,
  findNextFlashcard,
} from '../../utils/flashcardDeck';
import { selectCardsNewestFirst } from '../cards/cardsSlice';

export const selectDeckProgress = createSelector(
  [selectCardsNewestFirst, (state, openCardId) => openCardId],
  (cards, openCardId) => {
    const deck = buildFlashcardDeck(cards);
    return {
      flashcard: findNextFlashcard(deck, openCardId),
      knownCount: deck.filter(flashcard => flashcard.isKnown).length,
      totalCount: deck.length,
    };
  },
);
