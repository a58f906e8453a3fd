import { Image, View } from 'react-native';
import { PICKER_PICTURES } from '../../../assets/picker';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tile } from '../../../components/Tile';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook, spacing } from '../../../theme';

const MIN_PICTURE_SIZE = 48;

export function PickerTile({
  pictureId,
  label,
  textVariant,
  isChecked,
  ...tileProps
}) {
  const styles = useStyles();
  const { height, isShort } = useLayout();
  const size = isShort ? MIN_PICTURE_SIZE : height * 0.11;
  return (
    <Tile
      label={label}
      aria-checked={isChecked}
      style={[styles.tile, isChecked && styles.checkedTile]}
      {...tileProps}
    >
      <Image
        source={PICKER_PICTURES[pictureId]}
        style={{ width: size, height: size }}
      />
      <AppText variant={textVariant} isCentered style={styles.label}>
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
  checkedTile: {
    borderColor: colors.yellowEdge,
    backgroundColor: colors.yellowSoft,
  },
  label: { alignSelf: 'stretch' },
  checkmark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
