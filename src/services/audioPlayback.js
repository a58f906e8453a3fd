import Sound from 'react-native-sound';
import { createExclusivePlayback } from './exclusivePlayback';

const INTERRUPTION_POLL_INTERVAL_MS = 500;

function loadSound(fileUri) {
  return new Promise((resolve, reject) => {
    // The constructor prepends a truthy second argument to the path, even a callback.
    const sound = new Sound(fileUri, '', error => {
      if (error) {
        reject(new Error('Audio file could not be loaded', { cause: error }));
      } else {
        resolve(sound);
      }
    });
  });
}

async function playSound(fileUri, signal) {
  // Playback is audible with the iOS silent switch on. Text-to-speech changes the category's
  // options, so it is set for each sound.
  Sound.setCategory('Playback');
  const sound = await loadSound(fileUri);
  if (signal.aborted) {
    sound.release();
    return;
  }
  await new Promise((resolve, reject) => {
    // A call or another app's audio pauses the player without invoking the play callback, which
    // Android then discards.
    const intervalId = setInterval(() => {
      sound.getCurrentTime((seconds, isPlaying) => {
        if (!isPlaying) {
          resolve();
        }
      });
    }, INTERRUPTION_POLL_INTERVAL_MS);
    signal.addEventListener('abort', () => {
      clearInterval(intervalId);
      sound.release();
    });
    sound.play(isSuccessful => {
      if (isSuccessful) {
        resolve();
      } else {
        reject(new Error('Audio file could not be decoded'));
      }
    });
  });
}

export function createAudioPlayback() {
  const { startPlayback, stopPlayback } = createExclusivePlayback();
  return {
    playAudio: fileUri => startPlayback(signal => playSound(fileUri, signal)),
    stopAudio: stopPlayback,
  };
}
