import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { saveSession } from '../../src/state/account/accountThunks';
import { saveServerCards, updateCard } from '../../src/state/cards/cardThunks';
import { createPaidSession, createSyncedCard } from './testData';
import { flushSettings, openTestStore, PIN } from './testStore';

/** Launches the whole app on the stored data of an openTestStore device. */
export async function renderApp({ store, services }) {
  await flushSettings(store);
  render(<App services={services} apiBaseUrl="" />);
  await act(async () => {});
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function openParentArea() {
  await pressButton('Parents area');
  for (const digit of PIN) {
    await pressButton(digit);
  }
}

/** Launches a device with one card and its audio, and returns the services. */
export async function openSavedCard({
  session = createPaidSession(),
  cardChanges,
} = {}) {
  const { store, services } = await openTestStore();
  const audioFileName = 'card-1.audio.mp3';
  await services.fileStorage.writeFile(audioFileName, 'bytes', 'utf8');
  await store.dispatch(saveSession(session));
  await store.dispatch(saveServerCards([createSyncedCard(1)], 'user-1'));
  await store.dispatch(updateCard('card-1', { audioFileName, ...cardChanges }));
  await renderApp({ store, services });
  await pressButton('Card Shelf');
  await pressButton('Title 1');
  return services;
}
