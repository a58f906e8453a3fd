import { tabletTypography, typography } from '../theme';
import { useLayout } from './useLayout';

export function useTypography() {
  return useLayout().isTablet ? tabletTypography : typography;
}
