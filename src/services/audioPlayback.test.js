import { createAudioPlayback } from './audioPlayback';
import { mockPlatform, PLATFORMS } from './testDoubles/platform';
import { flushPromises, trackPromise } from './testDoubles/promises';
import { audioDevice, resetAudioDevice } from './testDoubles/reactNativeSound';

jest.mock('react-native-sound', () => {
  const { NativeModules } = require('react-native');
  NativeModules.RNSound = require('./testDoubles/reactNativeSound').RNSound;
  return jest.requireActual('react-native-sound');
});
jest.useFakeTimers();

const FIRST_URI = 'file:///first.mp3';
const SECOND_URI = 'file:///second.mp3';

function getPlayers() {
  return [...audioDevice.playerByKey.values()];
}

describe.each(PLATFORMS)('on %s', platform => {
  let audioPlayback;
  let device;

  beforeEach(() => {
    device = mockPlatform(platform);
    jest.clearAllTimers();
    resetAudioDevice([FIRST_URI, SECOND_URI]);
    audioPlayback = createAudioPlayback();
  });

  async function startAudio(fileUri = FIRST_URI) {
    const playback = trackPromise(audioPlayback.playAudio(fileUri));
    await flushPromises();
    return playback;
  }

  it('stays pending while the file plays', async () => {
    const playback = await startAudio();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(getPlayers()).toMatchObject([{ uri: FIRST_URI, isPlaying: true }]);
    expect(playback.status).toBe('pending');
  });

  it('uses the category that ignores the silent switch', async () => {
    await startAudio();

    expect(audioDevice.category).toBe('Playback');
  });

  it.each([
    ['the file ends', () => getPlayers()[0].onEnd(true)],
    ['stopAudio is called', () => audioPlayback.stopAudio()],
    ['the app moves to the background', () => device.setAppState('background')],
    [
      'a phone call pauses it',
      () => Object.assign(getPlayers()[0], { isPlaying: false }),
    ],
  ])(
    'resolves and releases the player when %s',
    async (description, endPlayback) => {
      const playback = await startAudio();

      endPlayback();
      await jest.advanceTimersByTimeAsync(500);

      expect(playback.status).toBe('fulfilled');
      expect(getPlayers()).toEqual([]);
    },
  );

  it('never plays a file that is stopped while it loads', async () => {
    audioPlayback.playAudio(FIRST_URI);

    audioPlayback.stopAudio();
    await flushPromises();

    expect(getPlayers()).toEqual([]);
  });

  it('stops the previous file when another starts', async () => {
    await startAudio(FIRST_URI);

    await startAudio(SECOND_URI);

    expect(getPlayers()).toMatchObject([{ uri: SECOND_URI, isPlaying: true }]);
  });

  it('rejects when the file cannot be loaded', async () => {
    const playback = await startAudio('file:///missing.mp3');

    expect(playback.message).toBe('Audio file could not be loaded');
  });
});

// Android reports the same failure as a normal end.
it('rejects when decoding fails during playback on ios', async () => {
  mockPlatform('ios');
  resetAudioDevice([FIRST_URI]);
  const playback = createAudioPlayback().playAudio(FIRST_URI);
  await flushPromises();

  getPlayers()[0].onEnd(false);

  await expect(playback).rejects.toThrow('Audio file could not be decoded');
});
