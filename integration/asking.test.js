import { selectAskMessageCode } from '../src/state/ask/askSelectors';
import { askQuestion, retryQuestion } from '../src/state/ask/askThunks';
import { selectCardById } from '../src/state/cards/cardsSlice';
import { selectQuestionsNewestFirst } from '../src/state/questions/questionsSlice';
import { selectRemainingQuestionCount } from '../src/state/quota/quotaSlice';
import {
  CATALOG_QUESTION,
  fakeAi,
  openDevice,
  TYPED_QUESTION,
} from './support/device';

let device;

async function getCounts() {
  await device.syncEverything();
  return {
    cardCount: device.listCardIds().length,
    remainingQuestionCount: device.readState(
      selectRemainingQuestionCount,
      Date.now(),
    ),
  };
}

async function askAndLoseResponse() {
  device.proxy.loseResponses('POST /ask');
  expect((await device.askQuestion()).errorCode).toBe('unreachable');
  device.proxy.deliverResponses();
}

beforeEach(async () => {
  device = await openDevice();
});

it('sends one request for two concurrent sends', async () => {
  await Promise.all([
    device.dispatch(askQuestion(CATALOG_QUESTION)),
    device.dispatch(askQuestion(CATALOG_QUESTION)),
  ]);

  expect(
    device.proxy.routes.filter(route => route === 'POST /ask'),
  ).toHaveLength(1);
});

it('counts a retry after a lost response once', async () => {
  await askAndLoseResponse();

  await device.dispatch(retryQuestion());

  expect(await getCounts()).toEqual({
    cardCount: 1,
    remainingQuestionCount: 2,
  });
});

it("delivers the day's last card after its response was lost", async () => {
  await device.createCard('Why do cats purr?');
  await device.createCard('Why do cats purr?');
  await askAndLoseResponse();
  await device.syncEverything();
  expect(device.readState(selectAskMessageCode, Date.now())).toBe(
    'unreachable',
  );

  await device.dispatch(retryQuestion());

  expect(await getCounts()).toEqual({
    cardCount: 3,
    remainingQuestionCount: 0,
  });
});

it('makes no second card when sync delivers the first before the retry', async () => {
  await device.signUp();
  await askAndLoseResponse();
  await device.syncEverything();

  await device.dispatch(retryQuestion());

  expect(await getCounts()).toEqual({
    cardCount: 1,
    remainingQuestionCount: 4,
  });
});

it('makes a new question when the text changes after a failure', async () => {
  await askAndLoseResponse();

  await device.askQuestion('Why do cats purr?');

  expect(device.readState(selectQuestionsNewestFirst)).toMatchObject([
    { text: 'Why do cats purr?', status: 'done' },
    { text: 'Why is the sky blue?', status: 'failed' },
  ]);
});

it.each(['unsafe', 'unclear', 'needs_support'])(
  'stores no reason for the verdict %s',
  async verdict => {
    await fakeAi.setQuestionVerdict(verdict);

    await device.askQuestion(TYPED_QUESTION);

    expect(device.readState(selectQuestionsNewestFirst)).toMatchObject([
      { status: 'rejected', errorCode: null },
    ]);
  },
);

describe('on a full disk', () => {
  it('uses no quota when the question cannot be stored', async () => {
    device.services.keyValueStorage.setMany.mockRejectedValueOnce(
      new Error('ENOSPC'),
    );

    const { errorCode } = await device.askQuestion();

    expect(errorCode).toBe('storage_failed');
    expect(await getCounts()).toEqual({
      cardCount: 0,
      remainingQuestionCount: 3,
    });
  });

  it('gets an unsaved card again without using more quota', async () => {
    const { setMany } = device.services.keyValueStorage;
    setMany
      .mockImplementationOnce(setMany.getMockImplementation())
      .mockRejectedValueOnce(new Error('ENOSPC'))
      .mockRejectedValueOnce(new Error('ENOSPC'));
    expect((await device.askQuestion()).errorCode).toBe('storage_failed');

    await device.dispatch(retryQuestion());

    expect(await getCounts()).toEqual({
      cardCount: 1,
      remainingQuestionCount: 2,
    });
  });
});

describe('media', () => {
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
    const { downloadFile } = device.services.fileStorage;
    const implementation = downloadFile.getMockImplementation();
    downloadFile.mockImplementationOnce(async request => {
      await device.deleteCard(device.listCardIds()[0]);
      return implementation(request);
    });

    await device.createCard();

    expect(await device.listFileNames()).toEqual([]);
  });
});
