import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  createStylesHook,
  radii,
  touchTargets,
  useColors,
} from '../../../theme';

const ICON_SIZE = 40;
const SCRIBBLE_PATH_DATA = 'M4 19 22 4 5 31 35 8 16 36 36 23';

/** Its picture shows the result: a circle colored neatly, or scribbled over. */
export function ClippingSwitch({ isOn, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  return (
    <Touchable
      role="switch"
      label={t('coloring.stayInside')}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.button, isOn && styles.checkedButton]}
    >
      <Svg width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 40 40">
        {!isOn && (
          <Path
            d={SCRIBBLE_PATH_DATA}
            fill="none"
            stroke={colors.yellow}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        <Circle
          cx={20}
          cy={20}
          r={12}
          fill={isOn ? colors.yellow : 'none'}
          stroke={isOn ? colors.ink : colors.onGradient}
          strokeWidth={3}
        />
      </Svg>
      {isOn && (
        <View style={styles.badge}>
          <Icon name="checkmark-sharp" size={15} color="ink" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    padding: (touchTargets.child - ICON_SIZE) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.gradientControl,
  },
  checkedButton: { backgroundColor: colors.paper },
  badge: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.green,
  },
}));
