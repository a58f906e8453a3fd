import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpeakerButton } from './SpeakerButton';

/** A message to the child. Without backgroundColor it is a quiet footnote. */
export function SpokenMessage({
  text,
  language,
  icon,
  variant = 'body',
  backgroundColor,
  isAnnounced = false,
}) {
  const colors = useColors();
  const color = backgroundColor ? 'text' : 'textSecondary';
  useAnnouncement(isAnnounced ? text : null);

  return (
    <View
      style={[
        styles.message,
        backgroundColor && styles.filled,
        { backgroundColor: colors[backgroundColor] },
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
      <SpeakerButton key={text} text={text} language={language} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  filled: {
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
  },
  text: { flex: 1 },
});
