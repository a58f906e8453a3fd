import { createStylesHook, radii } from '../theme';
import { Touchable } from './Touchable';

/** A raised surface that a child can press. */
export function Tile({ style, ...touchableProps }) {
  const styles = useStyles();
  return <Touchable style={[styles.tile, style]} {...touchableProps} />;
}

const useStyles = createStylesHook(colors => ({
  tile: {
    borderRadius: radii.lg,
    borderWidth: 2,
    borderBottomWidth: 5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
