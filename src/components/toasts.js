import Toast from 'react-native-toast-message';
import { translateError } from '../translations';

export function showSuccessToast(text) {
  Toast.show({ type: 'success', text1: text });
}

export function showErrorToast(errorCode) {
  Toast.show({ type: 'error', text1: translateError(errorCode) });
}
