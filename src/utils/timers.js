import { AppError } from './appError';

export function waitForDelay(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Stops waiting after timeoutMs. The work behind `promise` continues. */
export function applyTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new AppError('timeout', `No result in ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
