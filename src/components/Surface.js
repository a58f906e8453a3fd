import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';

export function Surface({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.surface, style]} {...viewProps} />;
}

const useStyles = createStylesHook(colors => ({
  surface: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
