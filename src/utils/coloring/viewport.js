import { clamp, getDistance, getMidpoint } from './geometry';
import { PAGE_SIZE } from './paper';

const MIN_ZOOM = 1;
const MAX_ZOOM = 4;

/** The visible part of the page. It is in page units, so rotating the device keeps it. */
export const FULL_PAGE_VIEWPORT = { zoom: MIN_ZOOM, left: 0, top: 0 };

/** Points on the square canvas per page unit. */
export function getViewportScale(viewport, canvasSize) {
  'worklet';
  return (canvasSize * viewport.zoom) / PAGE_SIZE;
}

export function convertToPagePoint(canvasPoint, viewport, canvasSize) {
  'worklet';
  const scale = getViewportScale(viewport, canvasSize);
  return {
    x: viewport.left + canvasPoint.x / scale,
    y: viewport.top + canvasPoint.y / scale,
  };
}

/** Zooms and pans so that the page point between the two fingers stays between them. */
export function getPinchedViewport(pinchStart, touches, canvasSize) {
  'worklet';
  const [firstStart, secondStart] = pinchStart.touches;
  const startDistance = Math.max(getDistance(firstStart, secondStart), 1);
  const zoom = clamp(
    (pinchStart.viewport.zoom * getDistance(touches[0], touches[1])) /
      startDistance,
    MIN_ZOOM,
    MAX_ZOOM,
  );
  const anchor = convertToPagePoint(
    getMidpoint(firstStart, secondStart),
    pinchStart.viewport,
    canvasSize,
  );
  const focalPoint = getMidpoint(touches[0], touches[1]);
  const scale = getViewportScale({ zoom }, canvasSize);
  const maxOffset = PAGE_SIZE - PAGE_SIZE / zoom;
  return {
    zoom,
    left: clamp(anchor.x - focalPoint.x / scale, 0, maxOffset),
    top: clamp(anchor.y - focalPoint.y / scale, 0, maxOffset),
  };
}
