import { clamp, getPointOnRay } from './geometry';
import { ANALYSIS_SIZE } from './edgeDetection';
import { drawInkDot } from './inkMap';
import { PAGE_SIZE } from './paper';

const PAGE_UNITS_PER_PIXEL = PAGE_SIZE / ANALYSIS_SIZE;

// A luma up to OUTLINE_LUMA is an outline color; one from FILL_LUMA is a fill color.
const OUTLINE_LUMA = 65;
const FILL_LUMA = 95;
const MAX_THIN_LINE_LUMA = 120;
const MIN_OUTLINE_CONTRAST = 30;

// Distances from the edge toward its darker side, in page units.
const LIGHT_SIDE_DISTANCES = [-3, -1.5];
const DARK_SIDE_DISTANCES = [1, 2, 3];
const FAR_SIDE_DISTANCES = [5, 8, 11];
const OUTLINE_CENTER_DISTANCE = 2.25;
const OUTLINE_COPY_RADIUS = 4;

export function getLuma(pixels, index) {
  const offset = index * 4;
  return (
    0.299 * pixels[offset] +
    0.587 * pixels[offset + 1] +
    0.114 * pixels[offset + 2]
  );
}

function sampleLumas(pixels, ray, distances) {
  return distances.map(distance => {
    const { x, y } = getPointOnRay(ray, distance);
    const column = clamp(Math.floor(x), 0, PAGE_SIZE - 1);
    const row = clamp(Math.floor(y), 0, PAGE_SIZE - 1);
    return getLuma(pixels, row * PAGE_SIZE + column);
  });
}

function getRayToDarkerSide(pixels, { x, y, normalX, normalY }) {
  const ray = {
    x: (x + 0.5) * PAGE_UNITS_PER_PIXEL,
    y: (y + 0.5) * PAGE_UNITS_PER_PIXEL,
    directionX: normalX,
    directionY: normalY,
  };
  const [lumaBehind, lumaAhead] = sampleLumas(pixels, ray, [-2, 2]);
  return lumaAhead <= lumaBehind
    ? ray
    : { x: ray.x, y: ray.y, directionX: -normalX, directionY: -normalY };
}

/** Measures the picture on both sides of `edgePoint`, to tell drawn outlines from changes of color. */
export function classifyEdge(pixels, edgePoint) {
  const ray = getRayToDarkerSide(pixels, edgePoint);
  const lightLuma = Math.max(...sampleLumas(pixels, ray, LIGHT_SIDE_DISTANCES));
  const darkLuma = Math.min(...sampleLumas(pixels, ray, DARK_SIDE_DISTANCES));
  const farLuma = Math.max(...sampleLumas(pixels, ray, FAR_SIDE_DISTANCES));
  const hasContrast = lightLuma - darkLuma >= MIN_OUTLINE_CONTRAST;
  const isThinLine =
    hasContrast &&
    darkLuma <= MAX_THIN_LINE_LUMA &&
    farLuma - darkLuma >= MIN_OUTLINE_CONTRAST;
  const isOutline = isThinLine || (hasContrast && darkLuma <= OUTLINE_LUMA);
  // The line moves gradually onto a dark side, so it joins an outline without a step.
  const darkness = clamp(
    (FILL_LUMA - darkLuma) / (FILL_LUMA - OUTLINE_LUMA),
    0,
    1,
  );
  const center = getPointOnRay(
    ray,
    (isOutline ? 1 : darkness) * OUTLINE_CENTER_DISTANCE,
  );
  return { ray, center, lightLuma, darkLuma, isThinLine, isOutline };
}

/** Returns the two rays that run along the line through `edge`. */
export function getLineTangents({ ray, center: { x, y } }) {
  return [
    { x, y, directionX: -ray.directionY, directionY: ray.directionX },
    { x, y, directionX: ray.directionY, directionY: -ray.directionX },
  ];
}

/**
 * Copies the picture's dark pixels beside `edge`. Both edges of an outline copy
 * the same pixels, which gives one line; a large dark area gets only a border.
 */
function copyOutline(inkMap, pixels, { center, lightLuma, darkLuma }) {
  return drawInkDot(
    inkMap,
    center,
    OUTLINE_COPY_RADIUS,
    index => (lightLuma - getLuma(pixels, index)) / (lightLuma - darkLuma),
  );
}

/** Returns the added ink area. */
export function drawEdge(inkMap, pixels, edge, lineRadius) {
  const copiedArea = edge.isOutline ? copyOutline(inkMap, pixels, edge) : 0;
  return copiedArea + drawInkDot(inkMap, edge.center, lineRadius);
}
