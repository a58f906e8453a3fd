import { selectIsSubscriptionActive } from '../state/account/accountSlice';
import { useClockSelector } from './useClockSelector';

export function useIsSubscriptionActive() {
  return useClockSelector(state =>
    selectIsSubscriptionActive(state, Date.now()),
  );
}
