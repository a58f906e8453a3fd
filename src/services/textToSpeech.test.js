import { getLocales } from 'react-native-localize';
import { mockPlatform, PLATFORMS } from './testDoubles/platform';
import { flushPromises, trackPromise } from './testDoubles/promises';
import {
  endUtterance,
  resetSpeechEngine,
  speechEngine,
  STOP_LATENCY_MS,
} from './testDoubles/reactNativeSpeech';
import { createTextToSpeech } from './textToSpeech';

jest.mock(
  '@mhpdev/react-native-speech',
  () => require('./testDoubles/reactNativeSpeech').Speech,
);
jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));
jest.useFakeTimers();

const VOICES_BY_PLATFORM = {
  android: [
    { identifier: 'en-us-x-sfg-local', language: 'en-US' },
    { identifier: 'en-gb-x-gba-network', language: 'en-GB' },
    { identifier: 'en-GB-language', language: 'en-GB' },
    { identifier: 'en-gb-x-gba-local', language: 'en-GB' },
    { identifier: 'es-es-x-eea-network', language: 'es-ES' },
  ],
  ios: [
    {
      identifier: 'com.apple.speech.synthesis.voice.BadNews',
      language: 'en-US',
    },
    { identifier: 'com.apple.voice.compact.en-GB.Daniel', language: 'en-GB' },
  ],
};

const EXPECTED_OPTIONS_BY_PLATFORM = {
  android: { language: 'en-GB', rate: 0.9, voice: 'en-gb-x-gba-local' },
  ios: { language: 'en-GB', rate: 0.45, silentMode: 'ignore' },
};

describe.each(PLATFORMS)('on %s', platform => {
  let textToSpeech;
  let device;

  beforeEach(() => {
    device = mockPlatform(platform);
    jest.clearAllTimers();
    resetSpeechEngine(VOICES_BY_PLATFORM[platform]);
    getLocales.mockReturnValue([{ languageTag: 'de-DE' }]);
    textToSpeech = createTextToSpeech();
  });

  async function startSpeech(text = 'Hello', language = 'en') {
    const speech = trackPromise(textToSpeech.speakText(text, language));
    await flushPromises();
    return speech;
  }

  it('speaks with an ordinary local voice', async () => {
    await startSpeech();

    expect(speechEngine.currentUtterance.options).toEqual(
      EXPECTED_OPTIONS_BY_PLATFORM[platform],
    );
  });

  it("prefers the accent of the device's locale", async () => {
    getLocales.mockReturnValue([{ languageTag: 'en-US' }]);

    await startSpeech();

    expect(speechEngine.currentUtterance.options.language).toBe('en-US');
  });

  it('stays pending during a long utterance', async () => {
    const speech = await startSpeech();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(speech.status).toBe('pending');
  });

  it.each([
    ['the utterance finishes', () => endUtterance('finish')],
    ['the system stops the utterance', () => endUtterance('stopped')],
    ['stopSpeech is called', () => textToSpeech.stopSpeech()],
    ['the app moves to the background', () => device.setAppState('background')],
  ])(
    'resolves with the engine idle when %s',
    async (description, endSpeech) => {
      const speech = await startSpeech();

      endSpeech();
      await jest.advanceTimersByTimeAsync(STOP_LATENCY_MS);

      expect(speech.status).toBe('fulfilled');
      expect(speechEngine.currentUtterance).toBeNull();
    },
  );

  it('removes its listeners afterwards', async () => {
    await startSpeech();

    await textToSpeech.stopSpeech();

    expect(speechEngine.events.eventNames()).toHaveLength(0);
  });

  it('never speaks a text that is stopped before it starts', async () => {
    textToSpeech.speakText('Hello', 'en');

    textToSpeech.stopSpeech();
    await flushPromises();

    expect(speechEngine.startedUtterances).toEqual([]);
  });

  it('replaces the previous utterance', async () => {
    await startSpeech('First');

    const speech = await startSpeech('Second');
    await jest.advanceTimersByTimeAsync(STOP_LATENCY_MS);

    expect(speechEngine.currentUtterance.text).toBe('Second');
    expect(speech.status).toBe('pending');
  });

  it('rejects when the language has no local voice', async () => {
    const speech = await startSpeech('Hola', 'es');

    expect(speech.message).toBe(
      'No local voice is available for language "es"',
    );
  });

  it('rejects when synthesis fails', async () => {
    const speech = await startSpeech();

    endUtterance('error');
    await flushPromises();

    expect(speech.message).toBe('Speech synthesis failed');
  });

  it('rejects when the engine never starts', async () => {
    speechEngine.refusesUtterances = true;
    const speech = await startSpeech();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(speech.message).toBe('Speech did not start within 10000 ms');
  });
});
