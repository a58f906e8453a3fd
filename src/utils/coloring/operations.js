import { PAPER_COLOR } from './paper';
import { findNearestRegion } from './regionIndex';

// Page units at a zoom of 1.
const STROKE_WIDTHS = {
  thinBrush: 12,
  mediumBrush: 36,
  thickBrush: 84,
  eraser: 72,
};

export const TOOL_NAMES = ['fill', ...Object.keys(STROKE_WIDTHS)];

/** Returns the operation that a touch at `origin` starts. A stroke gets its pathData when it ends. */
export function createOperation({ toolName, color, isClipped }, origin, zoom) {
  'worklet';
  if (toolName === 'fill') {
    return { type: 'fill', color, origin };
  }
  return {
    type: 'stroke',
    color: toolName === 'eraser' ? PAPER_COLOR : color,
    origin,
    // A brush keeps its size on screen, so zooming in allows finer detail.
    width: STROKE_WIDTHS[toolName] / zoom,
    isClipped,
  };
}

export function hasPaint(operations) {
  return operations.length > 0 && operations.at(-1).type !== 'clear';
}

/** Children tap a region several times; each repeat would use an undo step and change nothing. */
export function isRepeatedFill(operation, previousOperation, regionIndex) {
  return (
    operation.type === 'fill' &&
    previousOperation?.type === 'fill' &&
    operation.color === previousOperation.color &&
    findNearestRegion(regionIndex, operation.origin) ===
      findNearestRegion(regionIndex, previousOperation.origin)
  );
}

export function isLimitedToRegion(operation) {
  return operation.type === 'fill' || operation.isClipped;
}

/** Omits the operations that a later clear, or a later fill of their region, paints over. */
export function listVisibleOperations(operations, regionIndex) {
  const lastClearIndex = operations.findLastIndex(
    ({ type }) => type === 'clear',
  );
  const newestFirst = operations.slice(Math.max(lastClearIndex, 0)).reverse();
  const filledRegions = new Set();
  const visibleOperations = [];
  for (const operation of newestFirst) {
    const region = isLimitedToRegion(operation)
      ? findNearestRegion(regionIndex, operation.origin)
      : null;
    if (!filledRegions.has(region)) {
      visibleOperations.push(operation);
    }
    if (operation.type === 'fill') {
      filledRegions.add(region);
    }
  }
  return visibleOperations.reverse();
}
