import storedDataVersion1 from '../../test/app/storedDataVersion1.json';
import { createSession, createSyncedCard } from '../../test/app/testData';
import {
  flushSettings,
  openOfflineStore,
  openTestStore,
  relaunchStore,
} from '../../test/app/testStore';
import { createFakeServices } from '../../test/fakeServices';
import { writeSession } from '../storage/credentials';
import { saveSession } from './account/accountThunks';
import { selectIsSessionExpired } from './account/sessionSlice';
import { selectCardsById } from './cards/cardsSlice';
import { saveServerCards } from './cards/cardThunks';
import { selectLanguage, selectProfile } from './profile/profileSlice';
import { deleteQuestions } from './questions/historyThunks';
import { selectQuestionById } from './questions/questionsSlice';

async function openStoreWithTwoCards() {
  const device = await openTestStore();
  await device.store.dispatch(
    saveServerCards([createSyncedCard(1), createSyncedCard(2)], null),
  );
  await flushSettings(device.store);
  return device;
}

async function readAllValues({ keyValueStorage }) {
  return keyValueStorage.getMany(await keyValueStorage.getAllKeys());
}

function listCardIds(store) {
  return Object.keys(selectCardsById(store.getState()));
}

beforeEach(() => jest.useFakeTimers());

it('loads the stored data of version 1 intact', async () => {
  const services = createFakeServices();
  await services.keyValueStorage.setMany(storedDataVersion1);

  const store = await openOfflineStore(services);

  expect(store.getState()).toMatchObject({
    profile: { childName: 'Zoë', age: 6, language: 'de', statsEnabled: true },
    account: { userId: 'user-1', tier: 'pro' },
    pin: { failedAttemptCount: 2 },
    subscription: { pendingReceiptByUserId: { 'user-1': 'receipt-1' } },
    cards: {
      'card-1': { title: 'Der Himmel', flashcardProgress: [{ isKnown: true }] },
    },
    questions: {
      'question-1': { text: 'Warum sieht Zoë blau?', status: 'done' },
      'question-2': { status: 'deleted', pendingDeletionOwnerId: 'user-1' },
    },
  });
});

it.each(['getItem', 'getAllKeys', 'getMany'])(
  'changes no stored value after %s fails at launch',
  async methodName => {
    const { services } = await openStoreWithTwoCards();
    const expectedValues = await readAllValues(services);
    services.keyValueStorage[methodName].mockRejectedValueOnce(
      new Error('I/O error'),
    );

    await expect(openOfflineStore(services)).rejects.toThrow('I/O error');
    await jest.advanceTimersByTimeAsync(100);

    expect(await readAllValues(services)).toEqual(expectedValues);
  },
);

it('waits for a read that takes a minute', async () => {
  const { services } = await openStoreWithTwoCards();
  const json = await services.keyValueStorage.getItem('persist:settings');
  services.keyValueStorage.getItem.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 60_000, json)),
  );

  const storePromise = openOfflineStore(services);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectProfile((await storePromise).getState()).childName).toBe('Mia');
});

it.each(['{"version":1,"val', 'null', '{"version":1,"value":{"id":7}}'])(
  'loads the other cards when one record is %s',
  async json => {
    const device = await openStoreWithTwoCards();
    await device.services.keyValueStorage.setItem('card:card-1', json);

    expect(listCardIds(await relaunchStore(device))).toEqual(['card-2']);
  },
);

it('keeps a card in History when its question record is corrupt', async () => {
  const device = await openStoreWithTwoCards();
  await device.services.keyValueStorage.setItem('question:question-1', '{');

  const store = await relaunchStore(device);

  expect(selectQuestionById(store.getState(), 'question-1')).toMatchObject({
    text: 'Title 1',
    cardId: 'card-1',
  });
});

it('finishes an interrupted deletion at launch', async () => {
  const device = await openStoreWithTwoCards();
  const { fileStorage, keyValueStorage } = device.services;
  await fileStorage.writeFile('card-1.image.jpg', 'bytes', 'utf8');
  fileStorage.deleteFile.mockRejectedValueOnce(new Error('killed'));
  await expect(
    device.store.dispatch(deleteQuestions(['question-1'])),
  ).rejects.toThrow('killed');

  const store = await relaunchStore(device);

  expect(listCardIds(store)).toEqual(['card-2']);
  expect(await keyValueStorage.getItem('card:card-1')).toBeNull();
  expect(await fileStorage.listFileNames()).toEqual([]);
});

it('erases a file that a killed download left after its card was deleted', async () => {
  const device = await openStoreWithTwoCards();
  const { fileStorage } = device.services;
  await device.store.dispatch(deleteQuestions(['question-1']));
  await fileStorage.writeFile('card-1.image.download', 'bytes', 'utf8');

  await relaunchStore(device);

  expect(await fileStorage.listFileNames()).toEqual([]);
});

describe('with more records than Android accepts in one call', () => {
  const cards = Array.from({ length: 1000 }, (_, cardIndex) =>
    createSyncedCard(cardIndex),
  );
  let device;

  beforeEach(async () => {
    device = await openTestStore();
    await device.store.dispatch(saveServerCards(cards, null));
  });

  it('loads every card', async () => {
    expect(listCardIds(await relaunchStore(device))).toHaveLength(1000);
  });

  it('erases every deleted card', async () => {
    await device.store.dispatch(
      deleteQuestions(cards.map(card => card.question.id)),
    );

    const keys = await device.services.keyValueStorage.getAllKeys();
    expect(keys.filter(key => key.startsWith('card:'))).toEqual([]);
  });
});

it('writes only the new records when it saves a card', async () => {
  const { store, services } = await openStoreWithTwoCards();

  await store.dispatch(saveServerCards([createSyncedCard(3)], null));

  const [entries] = services.keyValueStorage.setMany.mock.lastCall;
  expect(Object.keys(entries)).toEqual(['card:card-3', 'question:question-3']);
});

it('keeps the session token out of the key-value storage', async () => {
  const { store, services } = await openTestStore();

  await store.dispatch(saveSession(createSession()));
  await flushSettings(store);

  expect(JSON.stringify(await readAllValues(services))).not.toContain(
    'token-1',
  );
});

it('treats an unreadable token as an expired session, not as a guest', async () => {
  const device = await openTestStore();
  await device.store.dispatch(saveSession(createSession()));
  device.services.secureStorage.getItem.mockRejectedValue(
    new Error('undecryptable'),
  );

  const store = await relaunchStore(device);

  expect(selectIsSessionExpired(store.getState())).toBe(true);
});

it("ignores the token of another account's interrupted sign-in", async () => {
  const device = await openTestStore();
  await device.store.dispatch(saveSession(createSession()));
  await writeSession(device.services.secureStorage, {
    userId: 'user-2',
    token: 'token-2',
  });

  const store = await relaunchStore(device);

  expect(selectIsSessionExpired(store.getState())).toBe(true);
});

it.each(['pin', 'session', 'discardedToken'])(
  'clears the %s of an earlier install on first launch',
  async key => {
    const services = createFakeServices();
    await services.secureStorage.setItem(key, '{}');

    await openOfflineStore(services);

    expect(await services.secureStorage.getItem(key)).toBeNull();
  },
);

it.each([
  [['fr', 'es', 'de'], 'es'],
  [['fr'], 'en'],
])(
  'starts a device with the languages %j in %s',
  async (languageCodes, expected) => {
    const services = createFakeServices();
    services.locale.getLanguageCodes.mockReturnValue(languageCodes);

    const store = await openOfflineStore(services);

    expect(selectLanguage(store.getState())).toBe(expected);
  },
);
