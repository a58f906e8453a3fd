import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useColors } from '../theme';

const STARS = [
  { cx: '8%', cy: '14%', r: 2 },
  { cx: '27%', cy: '7%', r: 3 },
  { cx: '58%', cy: '5%', r: 2 },
  { cx: '5%', cy: '52%', r: 3 },
  { cx: '16%', cy: '70%', r: 2 },
  { cx: '95%', cy: '42%', r: 2 },
  { cx: '87%', cy: '62%', r: 3.5 },
  { cx: '94%', cy: '76%', r: 2 },
];

export function SkyBackground({ hasStars = false }) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.gradientStart} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {hasStars &&
          STARS.map(star => (
            <Circle key={star.cx} {...star} fill={colors.yellow} />
          ))}
      </Svg>
    </View>
  );
}
