const LISTENER_TIMEOUT_MS = 1000;

async function notifyListener(listener, error, isFatal) {
  let timeoutId;
  const timeout = new Promise(resolve => {
    timeoutId = setTimeout(resolve, LISTENER_TIMEOUT_MS);
  });
  try {
    await Promise.race([listener(error, { isFatal }), timeout]);
  } catch {
    // The listener's own failure must not replace the error being reported.
  }
  clearTimeout(timeoutId);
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
