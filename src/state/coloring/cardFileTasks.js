import { deleteCardFiles } from '../../storage/cardFiles';
import { selectCardById } from '../cards/cardsSlice';

/**
 * Runs `task(fileStorage, card)` after all earlier coloring tasks, unless the
 * card is deleted. If it is deleted meanwhile, the task's files are deleted too.
 */
export function runCardFileTask(cardId, task) {
  return (dispatch, getState, { fileStorage, enqueueColoringTask }) =>
    enqueueColoringTask(async () => {
      const card = selectCardById(getState(), cardId);
      if (!card) {
        return null;
      }
      try {
        return await task(fileStorage, card);
      } finally {
        if (!selectCardById(getState(), cardId)) {
          await deleteCardFiles(fileStorage, [cardId]);
        }
      }
    });
}
