import { StyleSheet, Text } from 'react-native';
import { useTypography } from '../hooks/useTypography';
import { useColors } from '../theme';

// These are already large; at 200% one German word would not fit a line.
const MAX_FONT_SCALES = {
  display: 1.3,
  word: 1.3,
  title: 1.4,
  heading: 1.6,
  readingLarge: 1.7,
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const colors = useColors();
  const typography = useTypography();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
