// Models @mhpdev/react-native-speech 1.4: RNSpeechModule.kt and RNSpeech.mm.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export const STOP_LATENCY_MS = 100;

export const speechEngine = {};

export function resetSpeechEngine(voices) {
  Object.assign(speechEngine, {
    voices,
    events: new EventEmitter(),
    startedUtterances: [],
    currentUtterance: null,
    refusesUtterances: false,
  });
}

export function endUtterance(eventName) {
  const { id } = speechEngine.currentUtterance;
  speechEngine.currentUtterance = null;
  speechEngine.events.emit(eventName, { id });
}

function createSubscriber(eventName) {
  return listener => {
    const { events } = speechEngine;
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  };
}

let utteranceCount = 0;

export const Speech = {
  onStart: createSubscriber('start'),
  onFinish: createSubscriber('finish'),
  onStopped: createSubscriber('stopped'),
  onError: createSubscriber('error'),
  async getAvailableVoices(language) {
    return speechEngine.voices.filter(voice =>
      voice.language.startsWith(language),
    );
  },
  async isSpeaking() {
    return speechEngine.currentUtterance !== null;
  },
  async stop() {
    if (speechEngine.currentUtterance) {
      setTimeout(() => endUtterance('stopped'), STOP_LATENCY_MS);
    }
  },
  // Resolves once the utterance is queued, whether or not it will ever start.
  async speak(text, options) {
    utteranceCount += 1;
    const id = `utterance-${utteranceCount}`;
    const isBlocked =
      Platform.OS === 'android' && speechEngine.currentUtterance !== null;
    if (!isBlocked && !speechEngine.refusesUtterances) {
      speechEngine.currentUtterance = { id, text, options };
      speechEngine.startedUtterances.push(speechEngine.currentUtterance);
      speechEngine.events.emit('start', { id });
    }
    return id;
  },
};
