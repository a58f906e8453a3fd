import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useColors } from '../theme';

export function Icon({ name, size = 24, color = 'text' }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
