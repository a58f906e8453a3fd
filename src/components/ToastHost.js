import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { contentWidths } from '../theme';
import { Notice } from './Notice';

const FOOTER_CLEARANCE = 88;

function renderToast({ type, text1, isVisible }) {
  return isVisible ? (
    <Notice tone={type} text={text1} style={styles.toast} />
  ) : null;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: contentWidths.form,
    boxShadow: '0 4px 16px rgba(20, 20, 43, 0.25)',
  },
});
