import { useDispatch } from 'react-redux';
import { showErrorToast, showSuccessToast } from '../components/toasts';
import { getErrorCode } from '../utils/appError';

/** Returns a dispatch that reports the result and resolves with its success. */
export function useDispatchWithToast() {
  const dispatch = useDispatch();

  return async function dispatchWithToast(thunk, successText) {
    try {
      await dispatch(thunk);
    } catch (error) {
      showErrorToast(getErrorCode(error));
      return false;
    }
    if (successText) {
      showSuccessToast(successText);
    }
    return true;
  };
}
