import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

export { contentWidths, radii, spacing, touchTargets } from './spacing';
export { TABLET_SCALE, tabletTypography, typography } from './typography';

export function useColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Returns a hook that gives defineStyles(colors) for the current scheme. */
export function createStylesHook(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
