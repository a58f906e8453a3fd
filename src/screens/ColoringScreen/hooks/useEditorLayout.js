import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../../hooks/useLayout';
import { computeEditorLayout } from '../editorLayout';

export function useEditorLayout() {
  const { width, height, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  return computeEditorLayout({
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
    isTablet,
  });
}
