import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `expectedState`. Returns the unsubscribe function. */
export function subscribeToAppState(expectedState, listener) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}
