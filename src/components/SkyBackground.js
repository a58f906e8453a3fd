import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStylesHook, radii, useColors } from '../theme';

// Near the edges or below the heading, where none looks like punctuation.
const STARS = [
  { left: '2%', top: '46%', width: 4 },
  { left: '3%', top: '24%', width: 6 },
  { left: '8%', top: '62%', width: 7 },
  { left: '16%', top: '70%', width: 4 },
  { left: '78%', top: '56%', width: 4 },
  { left: '87%', top: '64%', width: 7 },
  { left: '94%', top: '72%', width: 4 },
  { left: '97%', top: '34%', width: 5 },
];

export function SkyBackground({ hasStars = false }) {
  const styles = useStyles();
  const colors = useColors();
  const gradientId = useId();
  // On a phone, react-native-svg resolves a shape's percentages once and keeps
  // them after a rotation. It applies a viewBox on every draw.
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.gradientStart} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      {hasStars &&
        STARS.map(star => <View key={star.left} style={[styles.star, star]} />)}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  star: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.yellow,
  },
}));
