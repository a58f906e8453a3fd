import { AppState } from 'react-native';
import { recordCrash } from '../analytics/analyticsThunks';
import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
  selectIsInForeground,
  selectIsOnline,
} from './deviceSlice';

/** Dispatches device events, starting with the launch. Returns unsubscribe. */
export function subscribeToDevice() {
  return (dispatch, getState, { network, crashHandler }) => {
    function handleConnectivity(isOnline) {
      if (isOnline !== selectIsOnline(getState())) {
        dispatch(isOnline ? connectionRestored() : connectionLost());
      }
    }

    // iOS reports `inactive` for Face ID and password autofill: not a change.
    function handleAppState(appState) {
      if (appState === 'background') {
        dispatch(appBackgrounded());
      } else if (appState === 'active' && !selectIsInForeground(getState())) {
        dispatch(appForegrounded());
      }
    }

    const unsubscribeFromNetwork =
      network.subscribeToConnectivity(handleConnectivity);
    const unsubscribeFromErrors = crashHandler.subscribeToUncaughtErrors(
      error => dispatch(recordCrash(error)),
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      handleAppState,
    );
    dispatch(appForegrounded());

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromErrors();
      appStateSubscription.remove();
    };
  };
}
