import { compareTimestamps } from './dates';

export function getTermKey(term) {
  return term.trim().toLowerCase();
}

/** Returns one flashcard for each distinct language and term in `cards`. */
export function buildFlashcardDeck(cards) {
  const flashcardsById = new Map();

  for (const card of cards) {
    for (const { term, definition } of card.terms) {
      const termKey = getTermKey(term);
      const id = `${card.language}:${termKey}`;
      const flashcard = flashcardsById.get(id) ?? {
        id,
        term,
        definition,
        language: card.language,
        cardIds: [],
        isKnown: false,
        lastSeenAt: null,
      };
      const progress = card.flashcardProgress.find(
        entry => entry.termKey === termKey,
      );
      if (progress) {
        flashcard.isKnown = progress.isKnown;
        flashcard.lastSeenAt = progress.lastSeenAt;
      }
      flashcard.cardIds.push(card.id);
      flashcardsById.set(id, flashcard);
    }
  }
  return Array.from(flashcardsById.values());
}

/** Unseen terms of openCardId come first, then the least recently seen. */
export function findNextFlashcard(deck, openCardId) {
  const unknownFlashcards = deck
    .filter(flashcard => !flashcard.isKnown)
    .sort((first, second) =>
      compareTimestamps(first.lastSeenAt ?? '', second.lastSeenAt ?? ''),
    );
  const openCardFlashcard = unknownFlashcards.find(
    ({ lastSeenAt, cardIds }) => !lastSeenAt && cardIds.includes(openCardId),
  );
  return openCardFlashcard ?? unknownFlashcards[0] ?? null;
}
