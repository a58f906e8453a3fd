import { createSyncedCard } from '../../../test/app/testData';
import { openTestStore } from '../../../test/app/testStore';
import { saveServerCards } from '../cards/cardThunks';
import { deleteQuestions } from '../questions/historyThunks';
import { selectDeckProgress } from './flashcardSelectors';
import { markFlashcard } from './flashcardThunks';

const OPEN_CARD_ID = 'card-1';

let store;

function saveCardWithTerms(cardIndex, termTexts) {
  const terms = termTexts.map(term => ({ term, definition: `about ${term}` }));
  return store.dispatch(
    saveServerCards([createSyncedCard(cardIndex, { terms })], null),
  );
}

function getDeckProgress() {
  return selectDeckProgress(store.getState(), OPEN_CARD_ID);
}

function markNextFlashcard(isKnown) {
  const { flashcard } = getDeckProgress();
  jest.advanceTimersByTime(1000);
  return store.dispatch(
    markFlashcard({ flashcard, isKnown, openCardId: OPEN_CARD_ID }),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store } = await openTestStore());
  await saveCardWithTerms(1, ['Lava']);
});

it('holds a term of two cards once, whatever its case', async () => {
  await saveCardWithTerms(2, ['lava', 'ash']);

  expect(getDeckProgress().totalCount).toBe(2);
});

it('starts with a term of the open card', async () => {
  await saveCardWithTerms(2, ['ash']);

  expect(getDeckProgress().flashcard.term).toBe('Lava');
});

it('moves an "Again" flashcard behind the others', async () => {
  await saveCardWithTerms(2, ['ash']);
  const shownTerms = [];

  for (let turnIndex = 0; turnIndex < 3; turnIndex += 1) {
    shownTerms.push(getDeckProgress().flashcard.term);
    await markNextFlashcard(false);
  }

  expect(shownTerms).toEqual(['Lava', 'ash', 'Lava']);
});

it('keeps a term known when a new card repeats it', async () => {
  await markNextFlashcard(true);

  await saveCardWithTerms(2, ['lava']);

  expect(getDeckProgress()).toEqual({
    flashcard: null,
    knownCount: 1,
    totalCount: 1,
  });
});

it("removes only a deleted card's own terms from the deck", async () => {
  await saveCardWithTerms(2, ['lava', 'ash']);
  await markNextFlashcard(true);

  await store.dispatch(deleteQuestions(['question-2']));

  expect(getDeckProgress()).toEqual({
    flashcard: null,
    knownCount: 1,
    totalCount: 1,
  });
});
