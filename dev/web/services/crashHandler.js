export const crashHandler = {
  subscribeToUncaughtErrors(listener) {
    function handleError(event) {
      listener(event.error ?? new Error(event.message), { isFatal: false });
    }

    window.addEventListener('error', handleError);
    return () => window.removeEventListener('error', handleError);
  },
};
