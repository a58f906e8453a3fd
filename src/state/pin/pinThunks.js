import { PIN_LOCKOUT_MS } from '../../config/limits';
import { verifyPin, writePin } from '../../storage/credentials';
import { AppError } from '../../utils/appError';
import { waitForDelay } from '../../utils/timers';
import { selectUserId } from '../account/accountSlice';
import { saveSession } from '../account/accountThunks';
import { queueTokenRevocation } from '../account/revocationThunks';
import {
  lockoutEnded,
  lockoutStarted,
  parentAreaUnlocked,
  selectLockoutSecondCount,
} from './parentAreaSlice';
import { pinRejected, selectIsLockedOut } from './pinSlice';

const LOCKOUT_POLL_INTERVAL_MS = 250;

export function startLockoutIfRequired() {
  return async (dispatch, getState) => {
    if (!selectIsLockedOut(getState())) {
      return;
    }
    dispatch(lockoutStarted(performance.now() + PIN_LOCKOUT_MS));
    // iOS timers follow the device clock, so one 60 s timer could fire early.
    while (selectLockoutSecondCount(getState(), performance.now()) > 0) {
      await waitForDelay(LOCKOUT_POLL_INTERVAL_MS);
    }
    dispatch(lockoutEnded());
  };
}

export function unlockWithPin(pin) {
  return async (dispatch, getState, { secureStorage, flushSettings }) => {
    const isCorrect = await verifyPin(secureStorage, pin);
    if (selectIsLockedOut(getState())) {
      throw new AppError('wrong_pin', 'PIN entry is locked out');
    }
    if (!isCorrect) {
      dispatch(pinRejected());
      dispatch(startLockoutIfRequired());
      await flushSettings();
      throw new AppError('wrong_pin', 'pin does not match pinHash');
    }
    dispatch(parentAreaUnlocked());
  };
}

export function unlockWithAccount(credentials) {
  return async (dispatch, getState, { api }) => {
    const session = await api.signIn(credentials);
    if (session.account.userId !== selectUserId(getState())) {
      // The token was never stored, so a failed revocation is harmless.
      await Promise.allSettled([api.signOut(session.token)]);
      throw new AppError('wrong_account', "userId is not this device's userId");
    }
    await dispatch(queueTokenRevocation());
    await dispatch(saveSession(session));
    dispatch(parentAreaUnlocked());
  };
}

export function changePin(pin) {
  return (dispatch, getState, { secureStorage }) =>
    writePin(secureStorage, pin);
}
