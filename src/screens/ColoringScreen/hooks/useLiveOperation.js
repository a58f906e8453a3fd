import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { createOperation } from '../../../utils/coloring/operations';
import { PAGE_SIZE } from '../../../utils/coloring/paper';
import {
  findNearestRegion,
  getRegionPathData,
} from '../../../utils/coloring/regionIndex';
import {
  EMPTY_PATH_DATA,
  extendStrokePath,
  getStrokePathData,
  startStrokePath,
} from '../../../utils/coloring/strokePath';

const PAGE_PATH_DATA = `M0 0H${PAGE_SIZE}V${PAGE_SIZE}H0z`;

/** Tracks the operation under the finger on the UI thread, so that only its end reaches React. */
export function useLiveOperation({
  regionIndex,
  toolSettings,
  isEditable,
  onOperation,
}) {
  const isInProgress = useSharedValue(false);
  const operation = useSharedValue(null);
  const strokePath = useSharedValue(null);
  const clipPathData = useSharedValue(PAGE_PATH_DATA);

  // The region index is too large to copy to the UI thread.
  function clipToRegion(point) {
    clipPathData.set(getRegionPathData(findNearestRegion(regionIndex, point)));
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
    clipPathData.set(isClipped ? EMPTY_PATH_DATA : PAGE_PATH_DATA);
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
    strokeValues: { operation, strokePath, clipPathData },
    startOperation,
    extendOperation,
    finishOperation,
    cancelOperation,
    hideFinishedStroke,
  };
}
