import { selectAskMessageCode } from '../src/state/ask/askSelectors';
import {
  askQuestion,
  resendPendingQuestions,
  retryQuestion,
} from '../src/state/ask/askThunks';
import { deleteQuestions } from '../src/state/questions/historyThunks';
import { selectQuestionsNewestFirst } from '../src/state/questions/questionsSlice';
import { selectRemainingQuestionCount } from '../src/state/quota/quotaSlice';
import {
  CATALOG_QUESTION,
  fakeAi,
  openDevice,
  queryRows,
  signInOnNewDevice,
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

/** The question stays pending in storage, as after a kill before the response. */
async function askWithoutStoringResult(text) {
  device.proxy.runBeforeResponse('POST /ask', () =>
    device.services.keyValueStorage.setMany
      .mockRejectedValueOnce(new Error('ENOSPC'))
      .mockRejectedValueOnce(new Error('ENOSPC')),
  );
  expect((await device.askQuestion(text)).errorCode).toBe('storage_failed');
}

function deleteAllQuestions() {
  const questions = device.readState(selectQuestionsNewestFirst);
  return device.dispatch(deleteQuestions(questions.map(({ id }) => id)));
}

beforeEach(async () => {
  device = await openDevice();
});

it('sends one request for two concurrent sends', async () => {
  await Promise.all([
    device.dispatch(askQuestion(CATALOG_QUESTION)),
    device.dispatch(askQuestion(CATALOG_QUESTION)),
  ]);

  expect(device.proxy.countRequests('POST /ask')).toBe(1);
});

it('counts a retry after a lost response once', async () => {
  await device.askAndLoseResponse();

  await device.dispatch(retryQuestion());

  expect(await getCounts()).toEqual({
    cardCount: 1,
    remainingQuestionCount: 2,
  });
});

it("delivers the day's last card after its response was lost", async () => {
  await device.createCard('Why do cats purr?');
  await device.createCard('Why do cats purr?');
  await device.askAndLoseResponse();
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
  await device.askAndLoseResponse();
  await device.syncEverything();

  await device.dispatch(retryQuestion());

  expect(await getCounts()).toEqual({
    cardCount: 1,
    remainingQuestionCount: 4,
  });
});

it("makes no second card when another device's question arrives before the retry", async () => {
  const tablet = await signInOnNewDevice(await device.signUp());
  await device.askAndLoseResponse();
  await tablet.createCard('Why do cats purr?');
  await device.syncEverything();

  await device.dispatch(retryQuestion());

  expect(await getCounts()).toEqual({
    cardCount: 2,
    remainingQuestionCount: 3,
  });
});

it('delivers a lost card when its question is repeated after another', async () => {
  await device.askAndLoseResponse();
  await device.createCard('Why do cats purr?');

  await device.askQuestion();

  expect(await getCounts()).toEqual({
    cardCount: 2,
    remainingQuestionCount: 1,
  });
});

it('makes a second card when an answered question is repeated', async () => {
  await device.createCard();

  await device.askQuestion();

  expect(await getCounts()).toEqual({
    cardCount: 2,
    remainingQuestionCount: 1,
  });
});

it('makes a new card when another device has deleted the lost one', async () => {
  const login = await device.signUp();
  await device.askAndLoseResponse();
  const tablet = await signInOnNewDevice(login);
  await tablet.deleteCard(tablet.listCardIds()[0]);
  await tablet.syncEverything();
  expect((await device.askQuestion()).errorCode).toBe('card_deleted');

  await device.dispatch(retryQuestion());

  expect(device.listCardIds()).toHaveLength(1);
});

it.each(['allow', 'unsafe'])(
  'keeps a question deleted when the verdict %s arrives afterwards',
  async verdict => {
    await fakeAi.setQuestionVerdict(verdict);
    device.proxy.runBeforeResponse('POST /ask', deleteAllQuestions);

    await device.askQuestion(TYPED_QUESTION);

    expect(device.readState(selectQuestionsNewestFirst)).toMatchObject([
      { status: 'deleted' },
    ]);
  },
);

it('makes a new question when the text changes after a failure', async () => {
  await device.askAndLoseResponse();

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

it("ends the server's limit message once questions are available again", async () => {
  const tablet = await signInOnNewDevice(await device.signUp());
  for (let cardIndex = 0; cardIndex < 5; cardIndex += 1) {
    await tablet.askQuestion();
  }
  expect((await device.askQuestion()).errorCode).toBe('limit');
  await queryRows('DELETE FROM quota_slots');

  await device.syncEverything();

  expect(device.readState(selectAskMessageCode, Date.now())).toBeNull();
});

describe('after a kill', () => {
  it('gets the card of a pending question at launch', async () => {
    await askWithoutStoringResult();

    await device.relaunchApp();
    await device.waitForAskResult();

    expect(await getCounts()).toEqual({
      cardCount: 1,
      remainingQuestionCount: 2,
    });
  });

  // NetInfo reports its first state only after the launch has resent.
  it('still gets that card when the first launch reaches no server', async () => {
    await askWithoutStoringResult();
    device.proxy.loseResponses('POST /ask');
    await device.relaunchApp();
    await device.waitForAskResult();
    device.proxy.deliverResponses();

    await device.relaunchApp();
    await device.waitForAskResult();

    expect(await getCounts()).toEqual({
      cardCount: 1,
      remainingQuestionCount: 2,
    });
  });

  it('does not resend a question that was deleted during an earlier resend', async () => {
    await askWithoutStoringResult();
    await askWithoutStoringResult('Why do cats purr?');
    device.proxy.routes.length = 0;
    device.proxy.runBeforeResponse('POST /ask', deleteAllQuestions);

    await device.dispatch(resendPendingQuestions());

    expect(device.proxy.countRequests('POST /ask')).toBe(1);
  });

  it('completes a save that stored the card but not its question', async () => {
    const { setMany, setItem } = device.services.keyValueStorage;
    device.proxy.runBeforeResponse('POST /ask', () =>
      setMany.mockImplementationOnce(entries => {
        const cardKey = Object.keys(entries).find(key =>
          key.startsWith('card:'),
        );
        return setItem(cardKey, entries[cardKey]);
      }),
    );
    const { cardId } = await device.askQuestion();

    await device.relaunchApp();

    expect(device.readState(selectQuestionsNewestFirst)).toMatchObject([
      { status: 'done', text: CATALOG_QUESTION, cardId },
    ]);
  });
});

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
    await askWithoutStoringResult();

    await device.dispatch(retryQuestion());

    expect(await getCounts()).toEqual({
      cardCount: 1,
      remainingQuestionCount: 2,
    });
  });
});
