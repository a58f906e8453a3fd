import { act, screen } from '@testing-library/react-native';
import { openSavedCard, pressButton } from '../../../test/app/renderApp';
import { createPaidSession } from '../../../test/app/testData';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-01T12:00Z') }));

it('plays the saved audio file', async () => {
  const { audioPlayback } = await openSavedCard();

  await pressButton('Play');

  expect(audioPlayback.playAudio.mock.calls).toEqual([
    ['file:///files/card-1.audio.mp3'],
  ]);
});

it('offers Play again after Stop', async () => {
  await openSavedCard();
  await pressButton('Play');

  await pressButton('Stop');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it.each(['Done', 'Quiz', 'Read aloud'])(
  'stops the audio when %s is pressed',
  async name => {
    const { audioPlayback } = await openSavedCard();
    await pressButton('Play');
    audioPlayback.stopAudio.mockClear();

    await pressButton(name);

    expect(audioPlayback.stopAudio).toHaveBeenCalled();
  },
);

it('locks the activities when the subscription lapses offline', async () => {
  await openSavedCard({
    session: createPaidSession('2027-03-01T12:01:00.000Z'),
  });
  expect(screen.queryByText('Ask a grown-up')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
});
