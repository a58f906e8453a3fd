import Speech from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { waitForDelay } from '../utils/timers';
import { createExclusivePlayback } from './exclusivePlayback';

const DEFAULT_LANGUAGE_TAGS = ['en-GB', 'de-DE', 'es-ES'];
// 90% of normal speed, which is 1 on Android and 0.5 on iOS.
const SPEECH_RATE_BY_PLATFORM = { android: 0.9, ios: 0.45 };
const IDLE_POLL_INTERVAL_MS = 50;
const START_TIMEOUT_MS = 10_000;

// The library omits Android's isNetworkConnectionRequired flag, but Google's engine ends its
// voices' identifiers with "-network" or "-local".
async function findLocalVoice(language) {
  const voices = (await Speech.getAvailableVoices(language)).filter(
    voice => !voice.identifier.endsWith('-network'),
  );
  if (voices.length === 0) {
    throw new Error(`No local voice is available for language "${language}"`);
  }
  const availableTags = voices.map(voice => voice.language);
  const deviceTags = getLocales().map(locale => locale.languageTag);
  const languageTag =
    [...deviceTags, ...DEFAULT_LANGUAGE_TAGS].find(tag =>
      availableTags.includes(tag),
    ) ?? availableTags[0];
  const regionalVoices = voices.filter(voice => voice.language === languageTag);
  return (
    regionalVoices.find(voice => voice.identifier.endsWith('-local')) ??
    regionalVoices[0]
  );
}

function getSpeechOptions(voice) {
  const options = {
    language: voice.language,
    rate: SPEECH_RATE_BY_PLATFORM[Platform.OS],
  };
  // iOS lists novelty voices too, so it is left to choose its default for the language.
  return Platform.OS === 'ios'
    ? { ...options, silentMode: 'ignore' }
    : { ...options, voice: voice.identifier };
}

// Android never starts an utterance that is queued while the previous one is still stopping.
async function waitUntilIdle(signal) {
  while (!signal.aborted && (await Speech.isSpeaking())) {
    await waitForDelay(IDLE_POLL_INTERVAL_MS);
  }
}

/** Resolves with the utterance's id, or with null if `signal` aborted before it was queued. */
async function queueUtterance(text, language, signal) {
  const voice = await findLocalVoice(language);
  await waitUntilIdle(signal);
  if (signal.aborted) {
    return null;
  }
  signal.addEventListener('abort', () => Speech.stop());
  return Speech.speak(text, getSpeechOptions(voice));
}

function speakUtterance(text, language, signal) {
  return new Promise((resolve, reject) => {
    const pendingUtteranceId = queueUtterance(text, language, signal).catch(
      reject,
    );
    // Android emits no event when its engine refuses an utterance.
    const timeoutId = setTimeout(
      () =>
        reject(new Error(`Speech did not start within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    signal.addEventListener('abort', () => clearTimeout(timeoutId));

    function addUtteranceListener(subscribeToEvent, listener) {
      const subscription = subscribeToEvent(async ({ id }) => {
        if (id === (await pendingUtteranceId)) {
          listener();
        }
      });
      signal.addEventListener('abort', () => subscription.remove());
    }

    addUtteranceListener(Speech.onStart, () => clearTimeout(timeoutId));
    addUtteranceListener(Speech.onFinish, resolve);
    addUtteranceListener(Speech.onStopped, resolve);
    addUtteranceListener(Speech.onError, () =>
      reject(new Error('Speech synthesis failed')),
    );
  });
}

export function createTextToSpeech() {
  const { startPlayback, stopPlayback } = createExclusivePlayback();
  return {
    speakText: (text, language) =>
      startPlayback(signal => speakUtterance(text, language, signal)),
    stopSpeech: stopPlayback,
  };
}
