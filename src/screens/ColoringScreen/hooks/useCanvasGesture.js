import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import {
  convertToPagePoint,
  getPinchedViewport,
} from '../../../utils/coloring/viewport';

/**
 * One finger paints; two zoom and pan. The touch callbacks behave alike on iOS
 * and Android, which end a one-finger pan differently when a finger is added.
 */
export function useCanvasGesture({ canvasSize, viewport, liveOperation }) {
  const { startOperation, extendOperation, finishOperation, cancelOperation } =
    liveOperation;
  const pinchStart = useSharedValue(null);

  return usePanGesture({
    testID: 'coloring-gesture',
    minDistance: 0,
    onTouchesDown: ({ allTouches }) => {
      'worklet';
      if (allTouches.length === 1) {
        const point = convertToPagePoint(
          allTouches[0],
          viewport.get(),
          canvasSize,
        );
        startOperation(point, viewport.get().zoom);
      } else {
        cancelOperation();
        pinchStart.set({ viewport: viewport.get(), touches: allTouches });
      }
    },
    onTouchesMove: ({ allTouches }) => {
      'worklet';
      if (allTouches.length === 1) {
        extendOperation(
          convertToPagePoint(allTouches[0], viewport.get(), canvasSize),
        );
      } else {
        viewport.set(
          getPinchedViewport(pinchStart.get(), allTouches, canvasSize),
        );
      }
    },
    onTouchesUp: ({ allTouches, changedTouches }) => {
      'worklet';
      finishOperation();
      // allTouches still has the lifted fingers. Any two others continue the pinch.
      const touches = allTouches.filter(touch =>
        changedTouches.every(({ id }) => id !== touch.id),
      );
      pinchStart.set({ viewport: viewport.get(), touches });
    },
    // A system gesture or a call can take the touch; the stroke so far is kept.
    onTouchesCancel: () => {
      'worklet';
      finishOperation();
    },
  });
}
