export function clamp(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(first, second) {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getMidpoint(first, second) {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** A ray is a point with a unit direction. */
export function getPointOnRay(ray, distance) {
  return {
    x: ray.x + ray.directionX * distance,
    y: ray.y + ray.directionY * distance,
  };
}
