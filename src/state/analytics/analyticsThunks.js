import { Platform } from 'react-native';
import { version as appVersion } from '../../../package.json';
import { scrubError } from '../../utils/crashReport';
import { selectHasConsent, selectProfile } from '../profile/profileSlice';
import {
  batchSent,
  crashRecorded,
  eventRecorded,
  selectAnalyticsBatch,
} from './analyticsSlice';

function selectCanRecord(state) {
  return selectProfile(state).statsEnabled && selectHasConsent(state);
}

/** @param {import('../../api/endpoints').Schemas['EventName']} eventName */
export function recordEvent(eventName) {
  return (dispatch, getState) => {
    if (selectCanRecord(getState())) {
      dispatch(eventRecorded(eventName));
    }
  };
}

export function recordCrash(error) {
  return async (dispatch, getState, { flushSettings }) => {
    if (selectCanRecord(getState())) {
      const platform = Platform.OS;
      dispatch(crashRecorded({ ...scrubError(error), platform, appVersion }));
      await flushSettings();
    }
  };
}

export function sendAnalytics() {
  return async (dispatch, getState, { api }) => {
    const batch = selectAnalyticsBatch(getState());
    if (batch.events.length > 0 || batch.crashReports.length > 0) {
      await api.sendEvents(batch);
      dispatch(batchSent(batch));
    }
  };
}
