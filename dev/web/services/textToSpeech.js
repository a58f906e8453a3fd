export function createTextToSpeech() {
  let resolveCurrentSpeech = null;

  // Browsers start loading their voices on the first getVoices call.
  speechSynthesis.getVoices();

  function cancelSpeech() {
    resolveCurrentSpeech?.();
    speechSynthesis.cancel();
  }

  return {
    async speakText(text, language) {
      cancelSpeech();
      // Without a voice, an utterance can emit neither 'end' nor 'error'.
      if (speechSynthesis.getVoices().length === 0) {
        throw new Error('speechSynthesis has no voices in this browser.');
      }
      await new Promise((resolve, reject) => {
        resolveCurrentSpeech = resolve;
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = language;
        utterance.addEventListener('end', resolve);
        utterance.addEventListener('error', event =>
          reject(new Error(`speechSynthesis failed: error=${event.error}`)),
        );
        speechSynthesis.speak(utterance);
      });
    },

    async stopSpeech() {
      cancelSpeech();
    },
  };
}
