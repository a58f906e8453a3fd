import { createSyncedCard } from '../../../../test/app/testData';
import { openTestStore } from '../../../../test/app/testStore';
import { saveServerCards } from '../../cards/cardThunks';
import { deleteQuestionsOnDevice } from '../../questions/deletionThunks';
import { selectDrawing } from '../coloringSlice';

export const CARD_ID = 'card-1';
export const FILL = { type: 'fill', color: '#FF0000', origin: { x: 5, y: 5 } };

export async function openDeviceWithCard(onboardingOverrides) {
  const device = await openTestStore(onboardingOverrides);
  await device.store.dispatch(saveServerCards([createSyncedCard(1)], null));
  return device;
}

export function getDrawing(store) {
  return selectDrawing(store.getState(), CARD_ID);
}

export function deleteCard(store) {
  return store.dispatch(
    deleteQuestionsOnDevice(['question-1'], { isDeletedOnServer: true }),
  );
}
