import { nanoid } from '@reduxjs/toolkit';
import { appendLogEntries } from '../../storage/coloringLog';
import { runCardFileTask } from './cardFileTasks';
import {
  entriesSaved,
  operationAdded,
  operationUndone,
  saveFailed,
  selectDrawing,
} from './coloringSlice';

const SAVE_RETRY_DELAY_MS = 3000;

/** Retries until it succeeds, also after the screen has closed. */
function saveUnsavedEntries(cardId) {
  return async (dispatch, getState) => {
    async function appendUnsavedEntries(fileStorage) {
      const { unsavedEntries } = selectDrawing(getState(), cardId);
      if (unsavedEntries.length > 0) {
        await appendLogEntries(fileStorage, cardId, unsavedEntries);
        dispatch(entriesSaved({ cardId, entryCount: unsavedEntries.length }));
      }
    }

    try {
      await dispatch(runCardFileTask(cardId, appendUnsavedEntries));
    } catch {
      dispatch(saveFailed({ cardId }));
      setTimeout(
        () => dispatch(saveUnsavedEntries(cardId)),
        SAVE_RETRY_DELAY_MS,
      );
    }
  };
}

function changeDrawing(cardId, action) {
  return async (dispatch, getState) => {
    const drawing = selectDrawing(getState(), cardId);
    // A sync can delete the card during a stroke.
    if (!drawing) {
      return;
    }
    dispatch(action);
    // After a failure, the scheduled retry saves this change too.
    if (!drawing.hasSaveFailed) {
      await dispatch(saveUnsavedEntries(cardId));
    }
  };
}

export function addOperation(cardId, operation) {
  return changeDrawing(
    cardId,
    operationAdded({ cardId, operation: { ...operation, id: nanoid() } }),
  );
}

export function undoOperation(cardId) {
  return changeDrawing(cardId, operationUndone({ cardId }));
}
