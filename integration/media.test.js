import { selectCardById } from '../src/state/cards/cardsSlice';
import { fakeAi, openDevice, TYPED_QUESTION } from './support/device';
import { runBeforeNextCall } from './support/mocks';

let device;

beforeEach(async () => {
  device = await openDevice();
});

it.each(['downloadFile', 'moveFile'])(
  'resumes without duplicates after %s was interrupted',
  async methodName => {
    const method = device.services.fileStorage[methodName];
    const implementation = method.getMockImplementation();
    method.mockRejectedValue(new Error('interrupted'));
    const cardId = await device.createCard();
    await device.stopApp();
    method.mockImplementation(implementation);

    await device.relaunchApp();
    await device.syncEverything();

    expect(await device.listFileNames()).toEqual([
      `${cardId}.audio.mp3`,
      `${cardId}.image.jpg`,
    ]);
  },
);

it('downloads a missing file again at launch', async () => {
  const cardId = await device.createCard();
  await device.services.fileStorage.deleteFile(`${cardId}.image.jpg`);

  await device.relaunchApp();
  await device.syncEverything();

  expect(await device.listFileNames()).toContain(`${cardId}.image.jpg`);
});

it('keeps the audio when moderation rejects the picture', async () => {
  await fakeAi.setStageBehavior('image_moderation', { outcome: 'reject' });

  const cardId = await device.createCard(TYPED_QUESTION);

  expect(device.readState(selectCardById, cardId)).toMatchObject({
    imageMediaId: null,
    imageFileName: null,
    audioFileName: `${cardId}.audio.mp3`,
  });
});

it('leaves no file of a card that was deleted during its download', async () => {
  runBeforeNextCall(device.services.fileStorage.downloadFile, () =>
    device.deleteCard(device.listCardIds()[0]),
  );

  await device.createCard();

  expect(await device.listFileNames()).toEqual([]);
});
