import { subscribeToAppState } from './appState';

/** Runs one playback at a time, and stops it when the app moves to the background. */
export function createExclusivePlayback() {
  let currentController = null;

  async function stopPlayback() {
    currentController?.abort();
  }

  /**
   * `runPlayback(signal)` settles when its playback ends. `signal` aborts however the playback
   * ends, so an abort listener is where it releases its resources.
   */
  async function startPlayback(runPlayback) {
    stopPlayback();
    const controller = new AbortController();
    currentController = controller;
    const unsubscribe = subscribeToAppState('background', stopPlayback);
    try {
      await new Promise((resolve, reject) => {
        controller.signal.addEventListener('abort', resolve);
        runPlayback(controller.signal).then(resolve, reject);
      });
    } finally {
      unsubscribe();
      controller.abort();
    }
  }

  return { startPlayback, stopPlayback };
}
