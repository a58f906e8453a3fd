import { refreshAccount } from '../account/accountThunks';
import { sendQueuedRevocation } from '../account/revocationThunks';
import {
  selectHasSession,
  selectIsSessionExpired,
} from '../account/sessionSlice';
import { sendAnalytics } from '../analytics/analyticsThunks';
import { selectIsOnline } from '../device/deviceSlice';
import { selectHasConsent } from '../profile/profileSlice';
import { sendQueuedDeletions } from '../questions/deletionThunks';
import { refreshQuota } from '../quota/quotaThunks';
import { submitPendingReceipt } from '../subscription/receiptThunks';
import { syncCards } from './cardSyncThunks';
import { syncFailed, syncStarted, syncSucceeded } from './syncSlice';

function selectCanSyncAccount(state) {
  return selectHasConsent(state) && selectHasSession(state);
}

function selectCanRefreshQuota(state) {
  return selectHasConsent(state) && !selectIsSessionExpired(state);
}

const SYNC_STEPS = [
  { createThunk: submitPendingReceipt, selectCanRun: selectHasSession },
  { createThunk: refreshAccount, selectCanRun: selectCanSyncAccount },
  { createThunk: refreshQuota, selectCanRun: selectCanRefreshQuota },
  { createThunk: sendQueuedDeletions, selectCanRun: selectHasSession },
  { createThunk: syncCards, selectCanRun: selectCanSyncAccount },
  // syncCards queues a deletion for each card that answers a deleted question.
  { createThunk: sendQueuedDeletions, selectCanRun: selectHasSession },
];

function runSyncSteps() {
  return async (dispatch, getState) => {
    dispatch(syncStarted());
    let hasFailed = false;
    for (const { createThunk, selectCanRun } of SYNC_STEPS) {
      try {
        if (selectIsOnline(getState()) && selectCanRun(getState())) {
          await dispatch(createThunk());
        }
      } catch {
        hasFailed = true;
      }
    }
    dispatch(hasFailed ? syncFailed() : syncSucceeded());
  };
}

/** Never rejects: the next sync repeats whatever failed. */
export function syncWithServer() {
  return (dispatch, getState, { enqueueSync }) =>
    enqueueSync(async () => {
      await dispatch(runSyncSteps());
      if (selectIsOnline(getState())) {
        // Neither affects the status, which parents read as that of the backup.
        await Promise.allSettled([
          dispatch(sendQueuedRevocation()),
          dispatch(sendAnalytics()),
        ]);
      }
    });
}
