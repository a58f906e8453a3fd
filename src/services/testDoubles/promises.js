/* eslint-env jest */

/** Returns an object whose `status` follows `promise`: pending, fulfilled or rejected. */
export function trackPromise(promise) {
  const result = { status: 'pending' };
  promise.then(
    () => Object.assign(result, { status: 'fulfilled' }),
    error =>
      Object.assign(result, { status: 'rejected', message: error.message }),
  );
  return result;
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function createPendingPromise() {
  return new Promise(() => {});
}
