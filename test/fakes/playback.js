// As on a phone, a playback stays pending until it ends, is stopped or is
// replaced by the next one.
function createPlayer() {
  let resolvePlayback = null;

  function endPlayback() {
    resolvePlayback?.();
  }

  function startPlayback() {
    endPlayback();
    return new Promise(resolve => {
      resolvePlayback = resolve;
    });
  }

  return { startPlayback, endPlayback };
}

export function createFakeAudioPlayback() {
  const { startPlayback, endPlayback } = createPlayer();
  return {
    playAudio: jest.fn(startPlayback),
    stopAudio: jest.fn(async () => endPlayback()),
    finishPlayback: endPlayback,
  };
}

export function createFakeTextToSpeech() {
  const { startPlayback, endPlayback } = createPlayer();
  return {
    speakText: jest.fn(startPlayback),
    stopSpeech: jest.fn(async () => endPlayback()),
    finishSpeech: endPlayback,
  };
}
