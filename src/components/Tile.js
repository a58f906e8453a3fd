import { createStylesHook, radii, useColors } from '../theme';
import { Touchable } from './Touchable';

/** A raised surface that a child can press. */
export function Tile({
  backgroundColor = 'surface',
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      style={[styles.tile, { backgroundColor: colors[backgroundColor] }, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    borderRadius: radii.lg,
    borderWidth: 2,
    borderBottomWidth: 5,
    borderColor: colors.border,
  },
}));
