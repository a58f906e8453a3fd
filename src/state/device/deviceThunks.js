import { AppState } from 'react-native';
import { AppError } from '../../utils/appError';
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

export function requestAppReview() {
  return async (dispatch, getState, { appReview }) => {
    try {
      await appReview.requestReview();
    } catch (error) {
      throw new AppError('review_unavailable', error.message, { cause: error });
    }
  };
}
