import { createSelector, createSlice } from '@reduxjs/toolkit';
import { compareTimestamps } from '../../utils/dates';
import { recordsChanged } from '../records/recordThunks';

export const cardsSlice = createSlice({
  name: 'cards',
  initialState: {},
  reducers: {},
  extraReducers: builder =>
    builder.addCase(recordsChanged, (cardsById, { payload }) => {
      for (const card of payload.cards) {
        cardsById[card.id] = card;
      }
      for (const question of payload.questions) {
        if (question.status === 'deleted') {
          delete cardsById[question.cardId];
        }
      }
    }),
  selectors: {
    selectCardsById: cardsById => cardsById,
    selectCardById: (cardsById, cardId) => cardsById[cardId],
  },
});

export const { selectCardsById, selectCardById } = cardsSlice.selectors;

export const selectCardsNewestFirst = createSelector(
  [selectCardsById],
  cardsById =>
    Object.values(cardsById).sort((first, second) =>
      compareTimestamps(second.createdAt, first.createdAt),
    ),
);
