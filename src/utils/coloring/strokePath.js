import { getDistance, getMidpoint } from './geometry';

// Closer points, in page units, add size to a stroke but no visible detail.
const MIN_POINT_DISTANCE = 1.5;

function formatPoint({ x, y }) {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function startStrokePath(point) {
  'worklet';
  return { curves: `M${formatPoint(point)}`, lastPoint: point };
}

/** Joins the midpoints between touch points with curves, so a fast stroke has no corners. */
export function extendStrokePath(strokePath, point) {
  'worklet';
  const { curves, lastPoint } = strokePath;
  if (getDistance(lastPoint, point) < MIN_POINT_DISTANCE) {
    return strokePath;
  }
  const midpoint = getMidpoint(lastPoint, point);
  return {
    curves: `${curves}Q${formatPoint(lastPoint)} ${formatPoint(midpoint)}`,
    lastPoint: point,
  };
}

/** Returns SVG path data. A single point gives a line of length 0, which draws a dot. */
export function getStrokePathData({ curves, lastPoint }) {
  'worklet';
  return `${curves}L${formatPoint(lastPoint)}`;
}
