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

/** Plays one sound at a time across the app, and stops it on unmount. */
export function usePlayback() {
  const stopPlayback = useStopPlayback();
  const [isPlaying, setIsPlaying] = useState(false);
  const activeCountRef = useRef(0);

  useEffect(
    () => () => {
      if (activeCountRef.current > 0) {
        stopPlayback();
      }
    },
    [stopPlayback],
  );

  async function startPlayback(playSound) {
    activeCountRef.current += 1;
    setIsPlaying(true);
    try {
      await stopPlayback();
      await playSound();
    } catch {
      showErrorToast('playback_failed');
    }
    activeCountRef.current -= 1;
    setIsPlaying(activeCountRef.current > 0);
  }

  function togglePlayback(playSound) {
    if (isPlaying) {
      stopPlayback();
    } else {
      startPlayback(playSound);
    }
  }

  return { isPlaying, startPlayback, togglePlayback };
}
