import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getErrorCode } from '../utils/appError';

/** Returns runThunk, and the isRunning, result and errorCode of its last call. */
export function useThunkStatus() {
  const dispatch = useDispatch();
  const [status, setStatus] = useState({});

  const runThunk = useCallback(
    async thunk => {
      setStatus({ isRunning: true });
      try {
        setStatus({ result: await dispatch(thunk) });
      } catch (error) {
        setStatus({ errorCode: getErrorCode(error) });
      }
    },
    [dispatch],
  );
  return { ...status, runThunk };
}
