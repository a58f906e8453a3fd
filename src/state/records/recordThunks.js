import { createAction } from '@reduxjs/toolkit';
import { writeRecords } from '../../storage/records';

export const recordsChanged = createAction('records/changed');

/**
 * The only way to change cards and questions. selectChangedRecords(state)
 * returns `{ cards, questions }`. Calls run one at a time, so it sees every
 * earlier change, and the state changes only after the write succeeded.
 */
export function saveRecords(selectChangedRecords) {
  return (dispatch, getState, { keyValueStorage, enqueueRecordWrite }) =>
    enqueueRecordWrite(async () => {
      const { cards = [], questions = [] } = selectChangedRecords(getState());
      if (cards.length > 0 || questions.length > 0) {
        await writeRecords(keyValueStorage, { cards, questions });
        dispatch(recordsChanged({ cards, questions }));
      }
      return { cards, questions };
    });
}
