export function createFakeCrashHandler() {
  const listeners = new Set();

  return {
    subscribeToUncaughtErrors: jest.fn(listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    }),
    async emitError(error, { isFatal = true } = {}) {
      await Promise.all(
        [...listeners].map(listener => listener(error, { isFatal })),
      );
    },
  };
}
