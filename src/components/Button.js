import { ActivityIndicator } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import {
  createStylesHook,
  radii,
  spacing,
  touchTargets,
  useColors,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  yellow: 'ink',
  green: 'ink',
  surface: 'text',
  primary: 'onPrimary',
  outlined: 'primary',
  danger: 'danger',
  link: 'primary',
};
const CHILD_VARIANTS = ['yellow', 'green', 'surface'];

export function Button({
  label,
  icon,
  variant = 'primary',
  onPress,
  isDisabled = false,
  isBusy = false,
  style,
}) {
  const styles = useStyles();
  const colors = useColors();
  const { isTablet } = useLayout();
  const color = isDisabled ? 'textSecondary' : CONTENT_COLORS[variant];
  const isForChild = CHILD_VARIANTS.includes(variant);

  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isForChild && styles.child,
        isForChild && isTablet && styles.tabletChild,
        isDisabled ? styles.disabled : styles[variant],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={isForChild ? 26 : 20} color={color} />
      )}
      <AppText
        variant={isForChild ? 'heading' : 'label'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchTargets.parent,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  child: { minHeight: 60, borderBottomWidth: 4 },
  tabletChild: { minHeight: 76 },
  yellow: { backgroundColor: colors.yellow, borderColor: colors.yellowEdge },
  green: { backgroundColor: colors.green, borderColor: colors.greenEdge },
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1.5,
  },
  primary: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1.5, borderColor: colors.primary },
  danger: { backgroundColor: colors.dangerSoft },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
}));
