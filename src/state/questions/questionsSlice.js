import { createSelector, createSlice } from '@reduxjs/toolkit';
import { compareTimestamps } from '../../utils/dates';
import { recordsChanged } from '../records/recordThunks';

export const questionsSlice = createSlice({
  name: 'questions',
  initialState: {},
  reducers: {},
  extraReducers: builder =>
    builder.addCase(recordsChanged, (questionsById, { payload }) => {
      for (const question of payload.questions) {
        questionsById[question.id] = question;
      }
    }),
  selectors: {
    selectQuestionById: (questionsById, questionId) =>
      questionsById[questionId],
  },
});

export const { selectQuestionById } = questionsSlice.selectors;

export const selectQuestionsNewestFirst = createSelector(
  [questionsSlice.selectSlice],
  questionsById =>
    Object.values(questionsById).sort((first, second) =>
      compareTimestamps(second.askedAt, first.askedAt),
    ),
);

export const selectUndeletedQuestions = createSelector(
  [selectQuestionsNewestFirst],
  questions => questions.filter(question => question.status !== 'deleted'),
);
