import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Mascot } from './Mascot';

/** An introduction or empty state on a parent's screen. */
export function ParentMessage({ pose, title, text }) {
  const { height } = useLayout();
  return (
    <View style={styles.message}>
      <Mascot pose={pose} size={height * 0.14} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.xs },
});
