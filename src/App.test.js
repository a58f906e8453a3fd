import { act, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../test/app/renderApp';
import { openTestStore } from '../test/app/testStore';

beforeEach(() => jest.useFakeTimers());

it('offers a retry after a failed read, and then shows the stored profile', async () => {
  const device = await openTestStore();
  device.services.keyValueStorage.getItem.mockRejectedValueOnce(
    new Error('I/O error'),
  );
  await renderApp(device);

  await pressButton('Try again');

  expect(await screen.findByText('Hello, Mia!')).toBeOnTheScreen();
});

it('tells the user when settings cannot be saved', async () => {
  const device = await openTestStore();
  await renderApp(device);
  device.services.keyValueStorage.setItem.mockRejectedValue(
    new Error('disk full'),
  );
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(
    screen.getByText('That couldn’t be saved. The device may be full.'),
  ).toBeOnTheScreen();
});

it('gives the child a way back after a render error', async () => {
  const device = await openTestStore();
  device.services.locale.getRegionCode.mockImplementation(() => {
    throw new TypeError('regionCode is unreadable');
  });
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await renderApp(device);
  await pressButton('Ask');
  await pressButton('Need help?');

  await pressButton('Back to the start');

  expect(screen.getByText('Hello, Mia!')).toBeOnTheScreen();
});

it('speaks nothing unprompted', async () => {
  const device = await openTestStore({ age: 4 });
  await renderApp(device);

  await pressButton('Ask');
  await pressButton('Need help?');

  expect(device.services.textToSpeech.speakText).not.toHaveBeenCalled();
});

it('speaks a message when its speaker button is pressed', async () => {
  const device = await openTestStore({ hasConsent: false });
  await renderApp(device);
  await pressButton('Ask');

  await pressButton('Read aloud');

  expect(device.services.textToSpeech.speakText.mock.calls).toEqual([
    ['A grown-up needs to say yes first', 'en'],
  ]);
});
