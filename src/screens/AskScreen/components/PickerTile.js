import { Image, View } from 'react-native';
import { PICKER_PICTURES } from '../../../assets/picker';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tile } from '../../../components/Tile';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook, radii, spacing } from '../../../theme';

const MIN_PICTURE_SIZE = 48;
// The header, tabs, footnote and labels together.
const CONTROLS_HEIGHT = 380;

export function PickerTile({
  pictureId,
  label,
  textVariant,
  isChecked,
  isHorizontal = false,
  ...tileProps
}) {
  const styles = useStyles();
  const { height } = useLayout();
  const size = isHorizontal
    ? MIN_PICTURE_SIZE
    : Math.max(MIN_PICTURE_SIZE, (height - CONTROLS_HEIGHT) * 0.225);
  return (
    <Tile
      label={label}
      aria-checked={isChecked}
      style={[
        styles.tile,
        isHorizontal && styles.horizontalTile,
        isChecked && styles.checkedTile,
      ]}
      {...tileProps}
    >
      <Image
        source={PICKER_PICTURES[pictureId]}
        style={{ width: size, height: size }}
      />
      <AppText
        variant={textVariant}
        isCentered={!isHorizontal}
        style={styles.label}
      >
        {label}
      </AppText>
      {isChecked && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={30} color="success" />
        </View>
      )}
    </Tile>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  horizontalTile: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingVertical: 2,
    paddingRight: spacing.lg,
  },
  checkedTile: {
    borderColor: colors.yellowEdge,
    backgroundColor: colors.highlight,
  },
  label: { flexShrink: 1, maxWidth: '100%' },
  checkmark: {
    position: 'absolute',
    top: -6,
    right: -6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
