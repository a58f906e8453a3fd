import { retryQuestion } from '../src/state/ask/askThunks';
import { childProfileChanged } from '../src/state/profile/profileSlice';
import { reportCard } from '../src/state/questions/historyThunks';
import { selectQuestionsNewestFirst } from '../src/state/questions/questionsSlice';
import {
  fakeAi,
  openDevice,
  queryRows,
  signInOnNewDevice,
} from './support/device';

const QUESTION = 'Why does Mia get hiccups?';
const REDACTED_QUESTION = 'Why does the child get hiccups?';

let device;

function setChildName(childName) {
  device.dispatch(childProfileChanged({ childName, age: 8 }));
}

async function listServerQuestions(login) {
  const newDevice = await signInOnNewDevice(login);
  return newDevice
    .readState(selectQuestionsNewestFirst)
    .map(question => question.text);
}

beforeEach(async () => {
  device = await openDevice();
});

describe.each([
  ['Mia', 'Mia'],
  ['Mai', 'Mia'],
  ['Mia', 'Mimi'],
])('when the name is %s at first and %s later', (firstName, laterName) => {
  beforeEach(() => setChildName(firstName));

  it('is absent from a retry', async () => {
    const login = await device.signUp();
    await fakeAi.setStageBehavior('card_text', { outcome: 'fail' });
    await device.askQuestion(QUESTION);
    await fakeAi.resetBehavior();
    setChildName(laterName);

    await device.dispatch(retryQuestion());

    expect(await listServerQuestions(login)).toEqual([REDACTED_QUESTION]);
  });

  it('is absent from an upload', async () => {
    await device.askQuestion(QUESTION);
    setChildName(laterName);

    const login = await device.signUp();

    expect(await listServerQuestions(login)).toEqual([REDACTED_QUESTION]);
  });

  it('is absent from a report', async () => {
    await queryRows('DELETE FROM reports');
    const { cardId } = await device.askQuestion(QUESTION);
    setChildName(laterName);

    await device.dispatch(reportCard(cardId, 'wrong'));

    expect(await queryRows('SELECT question FROM reports')).toEqual([
      { question: REDACTED_QUESTION },
    ]);
  });
});

it.each([
  ['Cat', 'Why do cats purr?'],
  ['Rain', 'Why does it rain?'],
])(
  'for a child named %s, sends the picked question "%s" unchanged',
  async (childName, question) => {
    const login = await device.signUp();
    setChildName(childName);

    await device.askQuestion(question);

    expect(await listServerQuestions(login)).toEqual([question]);
  },
);
