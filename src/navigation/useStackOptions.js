import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../theme';

export function useStackOptions() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return {
    title: 'Wonderpip',
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
