import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useLayout } from '../hooks/useLayout';
import { TABLET_SCALE, useColors } from '../theme';

export function Icon({ name, size = 24, color = 'text' }) {
  const colors = useColors();
  const { isTablet } = useLayout();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={isTablet ? Math.round(size * TABLET_SCALE) : size}
      color={colors[color]}
    />
  );
}
