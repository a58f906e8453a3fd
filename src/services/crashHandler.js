import { applyTimeout } from '../utils/timers';

const LISTENER_TIMEOUT_MS = 1000;

async function notifyListener(listener, error, isFatal) {
  try {
    await applyTimeout(
      Promise.resolve(listener(error, { isFatal })),
      LISTENER_TIMEOUT_MS,
    );
  } catch {
    // The listener's failure or timeout must not replace the error being reported.
  }
}

function subscribeToUncaughtErrors(listener) {
  const previousHandler = ErrorUtils.getGlobalHandler();
  // For a fatal error the default handler ends the process, so the listener goes first.
  ErrorUtils.setGlobalHandler(async (error, isFatal = false) => {
    await notifyListener(listener, error, isFatal);
    previousHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}

export const crashHandler = { subscribeToUncaughtErrors };
