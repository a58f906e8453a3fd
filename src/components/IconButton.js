import { StyleSheet } from 'react-native';
import { radii, touchTargets, useColors } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  color = 'primary',
  backgroundColor = 'primarySoft',
  style,
  ...touchableProps
}) {
  const colors = useColors();
  return (
    <Touchable
      style={[
        styles.button,
        { backgroundColor: colors[backgroundColor] },
        touchableProps.isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={26} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTargets.child,
    height: touchTargets.child,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
});
