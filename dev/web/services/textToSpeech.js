import { createExclusivePlayback } from '../../../src/services/exclusivePlayback';

async function speakUtterance(text, language, signal) {
  // Without a voice, an utterance can emit neither 'end' nor 'error'.
  if (speechSynthesis.getVoices().length === 0) {
    throw new Error('speechSynthesis has no voices in this browser.');
  }
  await new Promise((resolve, reject) => {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language;
    utterance.addEventListener('end', resolve);
    utterance.addEventListener('error', event =>
      reject(new Error(`speechSynthesis failed: error=${event.error}`)),
    );
    signal.addEventListener('abort', () => speechSynthesis.cancel());
    speechSynthesis.speak(utterance);
  });
}

export function createTextToSpeech() {
  // Browsers start loading their voices on the first getVoices call.
  speechSynthesis.getVoices();

  const { startPlayback, stopPlayback } = createExclusivePlayback();
  return {
    speakText: (text, language) =>
      startPlayback(signal => speakUtterance(text, language, signal)),
    stopSpeech: stopPlayback,
  };
}
