import { createExclusivePlayback } from '../../../src/services/exclusivePlayback';

function playFile(fileUri, signal) {
  return new Promise((resolve, reject) => {
    const audio = new Audio(fileUri);
    signal.addEventListener('abort', () => audio.pause());
    audio.addEventListener('ended', () => resolve());
    audio.addEventListener('error', () =>
      reject(new Error(`Audio failed to load: fileUri=${fileUri}`)),
    );
    audio.play().catch(reject);
  });
}

export function createAudioPlayback() {
  const { startPlayback, stopPlayback } = createExclusivePlayback();
  return {
    playAudio: fileUri => startPlayback(signal => playFile(fileUri, signal)),
    stopAudio: stopPlayback,
  };
}
