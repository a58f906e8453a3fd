import { createSlice } from '@reduxjs/toolkit';
import { recordsChanged } from '../records/recordThunks';

const MAX_UNDO_COUNT = 30;

/** Holds the drawing of each card that was opened for coloring since launch. */
export const coloringSlice = createSlice({
  name: 'coloring',
  initialState: {},
  reducers: {
    drawingLoaded(drawingsByCardId, { payload: { cardId, operations } }) {
      drawingsByCardId[cardId] = {
        operations,
        undoableCount: Math.min(operations.length, MAX_UNDO_COUNT),
        unsavedEntries: [],
        hasSaveFailed: false,
      };
    },
    operationAdded(drawingsByCardId, { payload: { cardId, operation } }) {
      const drawing = drawingsByCardId[cardId];
      drawing.operations.push(operation);
      drawing.undoableCount = Math.min(
        drawing.undoableCount + 1,
        MAX_UNDO_COUNT,
      );
      drawing.unsavedEntries.push(operation);
    },
    operationUndone(drawingsByCardId, { payload: { cardId } }) {
      const drawing = drawingsByCardId[cardId];
      if (drawing.undoableCount > 0) {
        const { id } = drawing.operations.pop();
        drawing.undoableCount -= 1;
        drawing.unsavedEntries.push({ type: 'undo', id });
      }
    },
    entriesSaved(drawingsByCardId, { payload: { cardId, entryCount } }) {
      const drawing = drawingsByCardId[cardId];
      if (drawing) {
        drawing.unsavedEntries.splice(0, entryCount);
        drawing.hasSaveFailed = false;
      }
    },
    saveFailed(drawingsByCardId, { payload: { cardId } }) {
      const drawing = drawingsByCardId[cardId];
      if (drawing) {
        drawing.hasSaveFailed = true;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsChanged, (drawingsByCardId, { payload }) => {
      payload.questions
        .filter(question => question.status === 'deleted')
        .forEach(({ cardId }) => delete drawingsByCardId[cardId]);
    }),
  selectors: {
    selectDrawing: (drawingsByCardId, cardId) => drawingsByCardId[cardId],
  },
});

export const {
  drawingLoaded,
  operationAdded,
  operationUndone,
  entriesSaved,
  saveFailed,
} = coloringSlice.actions;

export const { selectDrawing } = coloringSlice.selectors;
