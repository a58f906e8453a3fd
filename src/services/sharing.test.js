import Share from 'react-native-share';
import { createSharing } from './sharing';
import { mockPlatform } from './testDoubles/platform';
import { flushPromises } from './testDoubles/promises';
import { fileSystem, resetFileSystem, RNFS } from './testDoubles/reactNativeFs';

jest.mock('react-native-fs', () => require('./testDoubles/reactNativeFs').RNFS);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.useFakeTimers();

const SHARED_PATH = '/App Container/Caches/share/cards.json';

function shareCards() {
  return createSharing().shareTextFile({
    fileName: 'cards.json',
    contents: '["Grün"]',
    mimeType: 'application/json',
  });
}

beforeEach(() => {
  jest.clearAllTimers();
  mockPlatform('android');
  resetFileSystem();
  Share.open.mockReset().mockResolvedValue({ success: true });
});

it('opens the share sheet with the file URI and type', async () => {
  await shareCards();

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///App%20Container/Caches/share/cards.json',
    type: 'application/json',
  });
});

it('resolves when the share sheet is canceled', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });

  await expect(shareCards()).resolves.toBeUndefined();
});

it('does not share a partially written file', async () => {
  fileSystem.isDiskFull = true;

  await expect(shareCards()).rejects.toThrow('ENOSPC');

  expect(Share.open).not.toHaveBeenCalled();
});

it('keeps the file on Android while the receiving app reads it', async () => {
  await shareCards();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await RNFS.readFile(SHARED_PATH, 'utf8')).toBe('["Grün"]');
});

it.each([
  ['android', 300_000],
  ['ios', 0],
])('deletes the file on %s after %i ms', async (platform, delayMs) => {
  mockPlatform(platform);
  await shareCards();

  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await RNFS.exists(SHARED_PATH)).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));
  await expect(shareCards()).rejects.toThrow('activityError');

  await jest.runAllTimersAsync();

  expect(await RNFS.exists(SHARED_PATH)).toBe(false);
});

it('deletes the file of a killed process at launch', async () => {
  await shareCards();
  jest.clearAllTimers();

  createSharing();
  await flushPromises();

  expect(await RNFS.exists(SHARED_PATH)).toBe(false);
});
