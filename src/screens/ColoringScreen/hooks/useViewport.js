import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FULL_PAGE_VIEWPORT } from '../../../utils/coloring/viewport';

export function useViewport() {
  const viewport = useSharedValue(FULL_PAGE_VIEWPORT);
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => viewport.get().zoom > FULL_PAGE_VIEWPORT.zoom,
    (isZoomedNow, wasZoomed) => {
      if (isZoomedNow !== Boolean(wasZoomed)) {
        scheduleOnRN(setIsZoomed, isZoomedNow);
      }
    },
  );

  return {
    viewport,
    isZoomed,
    resetZoom: () => viewport.set(FULL_PAGE_VIEWPORT),
  };
}
