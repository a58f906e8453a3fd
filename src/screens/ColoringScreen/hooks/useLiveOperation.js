import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { createOperation } from '../../../utils/coloring/operations';
import { PAGE_RECT } from '../../../utils/coloring/paper';
import {
  extendStrokePath,
  getStrokePathData,
  startStrokePath,
} from '../../../utils/coloring/strokePath';

const EMPTY_RECT = { x: 0, y: 0, width: 0, height: 0 };

/** Tracks the operation under the finger on the UI thread, so that only its end reaches React. */
export function useLiveOperation({
  paintLayer,
  toolSettings,
  isEditable,
  onOperation,
}) {
  const isInProgress = useSharedValue(false);
  const operation = useSharedValue(null);
  const strokePath = useSharedValue(null);
  // Never SVG path data, which Skia would parse again for every frame.
  const clip = useSharedValue(PAGE_RECT);

  // The region index is too large to copy to the UI thread.
  function clipToRegion(point) {
    clip.set(paintLayer.getRegionPath(point));
  }

  function startOperation(point, zoom) {
    'worklet';
    if (!isEditable) {
      return;
    }
    operation.set(createOperation(toolSettings, point, zoom));
    const { type, isClipped } = operation.get();
    isInProgress.set(true);
    strokePath.set(type === 'stroke' ? startStrokePath(point) : null);
    clip.set(isClipped ? EMPTY_RECT : PAGE_RECT);
    if (isClipped) {
      scheduleOnRN(clipToRegion, point);
    }
  }

  function extendOperation(point) {
    'worklet';
    if (isInProgress.get() && strokePath.get()) {
      strokePath.set(extendStrokePath(strokePath.get(), point));
    }
  }

  function finishOperation() {
    'worklet';
    if (!isInProgress.get()) {
      return;
    }
    isInProgress.set(false);
    const path = strokePath.get();
    scheduleOnRN(
      onOperation,
      path
        ? { ...operation.get(), pathData: getStrokePathData(path) }
        : operation.get(),
    );
  }

  function cancelOperation() {
    'worklet';
    isInProgress.set(false);
    strokePath.set(null);
  }

  // A finished stroke stays visible until the paint image has it, or it would flicker.
  const hideFinishedStroke = useCallback(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isInProgress.get()) {
        strokePath.set(null);
      }
    });
  }, [isInProgress, strokePath]);

  return {
    strokeValues: { operation, strokePath, clip },
    startOperation,
    extendOperation,
    finishOperation,
    cancelOperation,
    hideFinishedStroke,
  };
}
