import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { AppText } from './AppText';

export function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { gap: spacing.xs },
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  fill: {
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.greenEdge,
  },
}));
