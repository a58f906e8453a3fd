import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, useColors } from '../theme';
import { translateError } from '../translations';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  info: { icon: 'information-circle', color: 'primary', fill: 'primarySoft' },
  success: { icon: 'checkmark-circle', color: 'success', fill: 'successSoft' },
  error: { icon: 'alert-circle', color: 'danger', fill: 'dangerSoft' },
};

export function Notice({ tone = 'info', text, style }) {
  const colors = useColors();
  const { icon, color, fill } = TONES[tone];
  useAnnouncement(text);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} color={color} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

export function ErrorNotice({ errorCode }) {
  return errorCode ? (
    <Notice tone="error" text={translateError(errorCode)} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
