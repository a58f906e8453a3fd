import { getLocalDate } from '../../utils/dates';
import { selectProfile } from '../profile/profileSlice';
import { quotaReceived } from './quotaSlice';

export function refreshQuota() {
  return async (dispatch, getState, { api }) => {
    const { installId } = selectProfile(getState());
    const localDate = getLocalDate(Date.now());
    const { remaining } = await api.getQuota({ installId, localDate });
    dispatch(quotaReceived({ localDate, remaining }));
  };
}
