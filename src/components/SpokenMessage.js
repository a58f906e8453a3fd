import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import { radii, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpeakerButton } from './SpeakerButton';

/** A message to the child. Without backgroundColor it is a quiet footnote. */
export function SpokenMessage({
  text,
  spokenText = text,
  language,
  icon,
  variant = 'body',
  backgroundColor,
  isAnnounced = false,
}) {
  const colors = useColors();
  const { isVeryNarrow } = useLayout();
  const color = backgroundColor ? 'text' : 'textSecondary';
  useAnnouncement(isAnnounced ? text : null);

  return (
    <View
      style={[
        styles.message,
        !isVeryNarrow && styles.row,
        backgroundColor && styles.filled,
        { backgroundColor: colors[backgroundColor] },
      ]}
    >
      {icon && !isVeryNarrow && <Icon name={icon} color={color} />}
      <AppText
        variant={variant}
        color={color}
        accessibilityLanguage={language}
        style={[
          styles.text,
          backgroundColor && !isVeryNarrow && styles.filledRowText,
        ]}
      >
        {text}
      </AppText>
      <SpeakerButton key={text} text={spokenText} language={language} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  row: { flexDirection: 'row' },
  filled: {
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  filledRowText: { flexGrow: 1 },
});
