import { StyleSheet, Text } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { tabletTypography, typography, useColors } from '../theme';

// Headings are already large; at 200% one German word would not fit a line.
const MAX_FONT_SCALES = { display: 1.3, title: 1.4, heading: 1.6 };

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const colors = useColors();
  const { isTablet } = useLayout();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        (isTablet ? tabletTypography : typography)[variant],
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
