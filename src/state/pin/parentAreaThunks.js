import {
  dialogEndTimeChanged,
  parentAreaLocked,
  selectDialogEndTime,
} from './parentAreaSlice';

const MAX_DIALOG_DURATION_MS = 120_000;
// Android delivers a dialog's result shortly before it reports the foreground.
const DIALOG_CLOSE_DURATION_MS = 500;

export function lockUnlessDialogIsOpen() {
  return (dispatch, getState) => {
    if (Date.now() >= selectDialogEndTime(getState())) {
      dispatch(parentAreaLocked());
    }
  };
}

/** Android reports a purchase or permission dialog as backgrounding. */
export function runSystemDialog(openDialog) {
  return async dispatch => {
    const deadline = Date.now() + MAX_DIALOG_DURATION_MS;
    dispatch(dialogEndTimeChanged(deadline));
    try {
      return await openDialog();
    } finally {
      const closeTime = Date.now() + DIALOG_CLOSE_DURATION_MS;
      dispatch(dialogEndTimeChanged(Math.min(closeTime, deadline)));
    }
  };
}
