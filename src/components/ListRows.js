import { Pressable, Switch, View } from 'react-native';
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

export function InfoRow({ icon, label, detail, isDanger = false, trailing }) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  return (
    <View style={styles.row}>
      {icon && !isNarrow && (
        <View style={[styles.icon, isDanger && styles.dangerIcon]}>
          <Icon name={icon} size={20} color={isDanger ? 'danger' : 'violet'} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyBold" color={isDanger ? 'danger' : 'text'}>
          {label}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

function getRowLabel({ label, detail }) {
  return detail ? `${label}, ${detail}` : label;
}

export function LinkRow({ onPress, ...rowProps }) {
  return (
    <Touchable label={getRowLabel(rowProps)} onPress={onPress}>
      <InfoRow
        {...rowProps}
        trailing={
          <Icon name="chevron-forward" size={20} color="textSecondary" />
        }
      />
    </Touchable>
  );
}

const CHOICE_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
};

export function ChoiceRow({ role, isChecked, onPress, ...rowProps }) {
  const icons = CHOICE_ICONS[role];
  return (
    <Touchable
      role={role}
      label={getRowLabel(rowProps)}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <InfoRow
        {...rowProps}
        trailing={
          <Icon
            name={isChecked ? icons.checked : icons.unchecked}
            size={28}
            color={isChecked ? 'primary' : 'inputBorder'}
          />
        }
      />
    </Touchable>
  );
}

export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.switchRow}>
      {/* The switch alone is smaller than touchTargets.parent. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={styles.text}
      >
        <InfoRow {...rowProps} />
      </Pressable>
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={rowProps.label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.paper}
        trackColor={{ false: colors.inputBorder, true: colors.greenEdge }}
        ios_backgroundColor={colors.inputBorder}
        style={styles.switch}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.child,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  icon: {
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.violetSoft,
  },
  dangerIcon: { backgroundColor: colors.dangerSoft },
  text: { flex: 1 },
  switchRow: { flexDirection: 'row', paddingRight: spacing.lg },
  switch: { alignSelf: 'center' },
}));
