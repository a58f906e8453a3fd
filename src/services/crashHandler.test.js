import { crashHandler } from './crashHandler';
import { createPendingPromise, flushPromises } from './testDoubles/promises';

jest.useFakeTimers();

const error = new Error('Uncaught');
let defaultHandler;

beforeEach(() => {
  defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
});

it.each([
  ['reportFatalError', true],
  ['reportError', false],
])('passes an error from %s with isFatal %s', (methodName, isFatal) => {
  const listener = jest.fn();
  crashHandler.subscribeToUncaughtErrors(listener);

  ErrorUtils[methodName](error);

  expect(listener).toHaveBeenCalledWith(error, { isFatal });
});

it('delays the default handler while the listener is pending', async () => {
  crashHandler.subscribeToUncaughtErrors(createPendingPromise);

  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(999);

  expect(defaultHandler).not.toHaveBeenCalled();
});

it('calls the default handler when the listener times out', async () => {
  crashHandler.subscribeToUncaughtErrors(createPendingPromise);

  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(1000);

  expect(defaultHandler.mock.calls).toEqual([[error, true]]);
});

it.each([
  ['resolves', async () => {}],
  ['rejects', () => Promise.reject(new Error('Disk is full'))],
  [
    'throws',
    () => {
      throw new Error('Disk is full');
    },
  ],
])(
  'calls the default handler as soon as the listener %s',
  async (description, listener) => {
    crashHandler.subscribeToUncaughtErrors(listener);

    ErrorUtils.reportFatalError(error);
    await flushPromises();

    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  },
);

it('restores the default handler on unsubscribe', () => {
  const unsubscribe = crashHandler.subscribeToUncaughtErrors(jest.fn());

  unsubscribe();

  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
