import { useCallback, useEffect, useRef, useState } from 'react';
import { showErrorToast } from '../components/toasts';
import { useServices } from './useServices';

export function useStopPlayback() {
  const { audioPlayback, textToSpeech } = useServices();
  return useCallback(
    () =>
      Promise.allSettled([
        audioPlayback.stopAudio(),
        textToSpeech.stopSpeech(),
      ]),
    [audioPlayback, textToSpeech],
  );
}

/** Runs playSound as the app's only sound, and stops it on unmount. */
export function usePlayback(playSound) {
  const stopPlayback = useStopPlayback();
  const [isPlaying, setIsPlaying] = useState(false);
  const isPlayingRef = useRef(false);

  useEffect(
    () => () => {
      if (isPlayingRef.current) {
        stopPlayback();
      }
    },
    [stopPlayback],
  );

  function updateIsPlaying(value) {
    isPlayingRef.current = value;
    setIsPlaying(value);
  }

  async function startPlayback() {
    updateIsPlaying(true);
    try {
      await stopPlayback();
      await playSound();
    } catch {
      showErrorToast('playback_failed');
    }
    updateIsPlaying(false);
  }

  function togglePlayback() {
    if (isPlayingRef.current) {
      stopPlayback();
    } else {
      startPlayback();
    }
  }

  return { isPlaying, togglePlayback };
}
