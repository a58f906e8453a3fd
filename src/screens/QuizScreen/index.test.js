import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSavedCard, pressButton } from '../../../test/app/renderApp';

async function openQuiz(options) {
  const services = await openSavedCard(options);
  await pressButton('Quiz');
  return services;
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['Light', 'Yes, that’s right!'],
  ['Sand', 'Good try! The answer is: Light'],
])('answers %s at once with "%s"', async (option, expected) => {
  await openQuiz();

  await pressButton(option);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('accepts one answer for each question', async () => {
  await openQuiz();

  await pressButton('Sand');

  expect(
    screen.getByRole('button', { name: 'Light, right answer' }),
  ).toBeDisabled();
});

it('ends with the score', async () => {
  await openQuiz();

  for (const option of ['Light', 'Red', 'Air']) {
    await pressButton(option);
    await pressButton('Next');
  }

  expect(
    screen.getByText('You got 2 of 3 right. Now you know them all!'),
  ).toBeOnTheScreen();
});

it("reads the question in the card's language, not the profile's", async () => {
  const { textToSpeech } = await openQuiz({ cardChanges: { language: 'es' } });
  const [promptSpeaker] = screen.getAllByRole('button', { name: 'Read aloud' });

  await act(async () => fireEvent.press(promptSpeaker));

  expect(textToSpeech.speakText.mock.calls).toEqual([['What scatters?', 'es']]);
});
