import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { createSyncedCard } from '../../../test/app/testData';
import { openTestStore } from '../../../test/app/testStore';
import { selectCardById } from '../cards/cardsSlice';
import { saveServerCards } from '../cards/cardThunks';
import { connectionRestored } from '../device/deviceSlice';

let store;
let fileStorage;

/** The reconnect starts the download of each card's picture. */
async function reconnectWithPendingPictures(cardCount) {
  const cards = Array.from({ length: cardCount }, (_, cardIndex) =>
    createSyncedCard(cardIndex, { imageUrl: `/media/media-${cardIndex}` }),
  );
  await store.dispatch(saveServerCards(cards, null));
  store.dispatch(connectionRestored());
  await jest.runAllTimersAsync();
}

async function completeDownload({ fileName }) {
  await fileStorage.writeFile(fileName, 'bytes', 'utf8');
  return { statusCode: 200, contentType: 'image/jpeg' };
}

beforeEach(async () => {
  jest.useFakeTimers();
  new MockAdapter(axios).onAny().networkError();
  const device = await openTestStore();
  store = device.store;
  fileStorage = device.services.fileStorage;
});

it('polls until the server has generated the picture', async () => {
  fileStorage.downloadFile
    .mockResolvedValueOnce({ statusCode: 202 })
    .mockImplementation(completeDownload);

  await reconnectWithPendingPictures(1);

  expect(selectCardById(store.getState(), 'card-0').imageFileName).toBe(
    'card-0.image.jpg',
  );
});

it('keeps a picture pending after a server error', async () => {
  fileStorage.downloadFile.mockResolvedValue({ statusCode: 503 });

  await reconnectWithPendingPictures(1);

  expect(selectCardById(store.getState(), 'card-0')).toMatchObject({
    imageMediaId: 'media-0',
    imageFileName: null,
  });
});

it('tries only the first batch of cards on a full disk', async () => {
  fileStorage.downloadFile.mockRejectedValue(new Error('ENOSPC'));

  await reconnectWithPendingPictures(40);

  const urls = fileStorage.downloadFile.mock.calls.map(([{ url }]) => url);
  expect(new Set(urls).size).toBe(8);
});

it('continues past one picture that keeps failing', async () => {
  fileStorage.downloadFile.mockImplementation(async request =>
    request.url === '/media/media-39'
      ? { statusCode: 500 }
      : completeDownload(request),
  );

  await reconnectWithPendingPictures(40);

  expect(await fileStorage.listFileNames()).toHaveLength(39);
});
