import { View } from 'react-native';
import {
  contentWidths,
  createStylesHook,
  radii,
  spacing,
  touchTargets,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Each tab is `{ id, label, icon }`; a child's tab always has the icon. */
export function Tabs({ tabs, selectedId, onSelect }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ id, label, icon }) => {
        const isSelected = id === selectedId;
        const color = isSelected ? 'onPrimary' : 'violet';
        return (
          <Touchable
            key={id}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            {icon && <Icon name={icon} color={color} />}
            <AppText
              variant={icon ? 'heading' : 'label'}
              color={color}
              isCentered
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: contentWidths.form,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.violetSoft,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchTargets.child,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.violet },
  label: { flexShrink: 1 },
}));
