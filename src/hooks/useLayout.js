import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIZE = 600;
const MAX_SHORT_HEIGHT = 700;
const MAX_NARROW_WIDTH = 350;
const MAX_VERY_NARROW_WIDTH = 260;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIZE,
    isLandscape: width > height,
    isShort: height <= MAX_SHORT_HEIGHT,
    isLandscapePhone: width > height && height < MIN_TABLET_SIZE,
    // Large text leaves as little room for words as a small screen does.
    isNarrow: width / fontScale <= MAX_NARROW_WIDTH,
    isVeryNarrow: width / fontScale <= MAX_VERY_NARROW_WIDTH,
  };
}
