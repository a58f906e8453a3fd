import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

const POLL_INTERVAL_MS = 500;

/** useSelector for a selector that reads a clock and returns a primitive. */
export function useClockSelector(selector) {
  const store = useStore();
  const subscribeToChanges = useCallback(
    onChange => {
      const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribeFromStore = store.subscribe(onChange);
      return () => {
        clearInterval(intervalId);
        unsubscribeFromStore();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribeToChanges, () =>
    selector(store.getState()),
  );
}
