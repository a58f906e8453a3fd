import { detectEdgeChains } from './edgeDetection';
import { classifyEdge, drawEdge, getLineTangents, getLuma } from './edgeInking';
import { getPointOnRay } from './geometry';
import { createInkMap, drawInkDot, hasInkAt } from './inkMap';
import { PAGE_SIZE } from './paper';
import { createRegionIndex, getRegionArea, listRegions } from './regionIndex';

const PAGE_AREA = PAGE_SIZE * PAGE_SIZE;
const MIN_INK_AREA = 0.042 * PAGE_AREA;
const MAX_INK_AREA = 0.14 * PAGE_AREA;

// Lengths and areas are in page units.
const LINE_RADIUS = 3;
// Any thinner, and the paint under a diagonal line would show on its other side.
const DETAIL_LINE_RADIUS = 2.25;
const MAX_LINE_RADIUS = 5;
const MAX_GAP_LENGTH = 14;
const MIN_REGION_AREA = 12;
const MAX_SOLID_RADIUS = 14;

const MIN_DETAIL_EDGE_COUNT = 45;
const MAX_SOLID_LUMA = 75;

function isColorEdge(edge) {
  return !edge.isOutline;
}

/** Small patches of color, such as cheeks and highlights, would clutter an outlined picture. */
function removeSmallDetail(chain) {
  return chain.filter(isColorEdge).length < MIN_DETAIL_EDGE_COUNT
    ? chain.filter(edge => edge.isOutline)
    : chain;
}

/** If the line ends at the origin of `tangent`, returns the points that join it to ink ahead. */
function findGapPoints(inkMap, tangent, lineRadius) {
  const points = [];
  let gapLength = 0;
  for (let distance = 1; gapLength <= MAX_GAP_LENGTH; distance++) {
    const point = getPointOnRay(tangent, distance);
    points.push(point);
    if (distance <= lineRadius) {
      continue;
    }
    if (hasInkAt(inkMap, point)) {
      return gapLength > 0 ? points : [];
    }
    gapLength++;
  }
  return [];
}

/** Edge detection loses a faint edge just before it meets a stronger one. */
function closeGaps(inkMap, colorEdges, lineRadius) {
  colorEdges
    .flatMap(getLineTangents)
    .flatMap(tangent => findGapPoints(inkMap, tangent, lineRadius))
    .forEach(point => drawInkDot(inkMap, point, lineRadius));
}

/** Draws the strongest chains first, so a busy picture loses its faintest detail. */
function drawChains(pixels, chains, lineRadius) {
  const inkMap = createInkMap();
  const drawnEdges = [];
  let inkArea = 0;
  for (const chain of chains) {
    if (inkArea > MAX_INK_AREA) {
      break;
    }
    for (const edge of chain) {
      inkArea += drawEdge(inkMap, pixels, edge, lineRadius);
      drawnEdges.push(edge);
    }
  }
  closeGaps(inkMap, drawnEdges.filter(isColorEdge), lineRadius);
  return { inkMap, inkArea };
}

function drawLines(pixels, allChains) {
  const edges = allChains.flat();
  const isOutlinedPicture =
    edges.filter(edge => edge.isThinLine).length > edges.length / 2;
  const chains = isOutlinedPicture
    ? allChains.map(removeSmallDetail)
    : allChains;
  let lineRadius = isOutlinedPicture ? DETAIL_LINE_RADIUS : LINE_RADIUS;
  let lines = drawChains(pixels, chains, lineRadius);
  // A picture with few edges gets bolder lines.
  while (lines.inkArea < MIN_INK_AREA && lineRadius < MAX_LINE_RADIUS) {
    lineRadius++;
    lines = drawChains(pixels, chains, lineRadius);
  }
  return lines.inkMap;
}

function getSpanCenter({ y, left, right }) {
  return { x: Math.floor((left + right) / 2), y };
}

function isNarrowSpan(inkMap, span) {
  const { x, y } = getSpanCenter(span);
  for (let offset = -MAX_SOLID_RADIUS; offset <= MAX_SOLID_RADIUS; offset++) {
    if (
      hasInkAt(inkMap, { x: x + offset, y }) ||
      hasInkAt(inkMap, { x, y: y + offset })
    ) {
      return true;
    }
  }
  return false;
}

function isDarkRegion(pixels, { spans }) {
  const darkCenters = spans
    .map(getSpanCenter)
    .filter(({ x, y }) => getLuma(pixels, y * PAGE_SIZE + x) <= MAX_SOLID_LUMA);
  return darkCenters.length > spans.length / 2;
}

/** True for specks, and for narrow dark regions such as a pupil or the middle of a bold outline. */
function isSolidDetail(inkMap, pixels, region) {
  return (
    getRegionArea(region) < MIN_REGION_AREA ||
    (isDarkRegion(pixels, region) &&
      region.spans.every(span => isNarrowSpan(inkMap, span)))
  );
}

function fillSolidDetails(inkMap, pixels) {
  const spans = listRegions(createRegionIndex(inkMap))
    .filter(region => isSolidDetail(inkMap, pixels, region))
    .flatMap(region => region.spans);
  for (const { y, left, right } of spans) {
    for (let x = left; x < right; x++) {
      drawInkDot(inkMap, { x: x + 0.5, y: y + 0.5 }, DETAIL_LINE_RADIUS);
    }
  }
}

/**
 * Returns the ink map of a picture, given as RGBA `pixels` of side PAGE_SIZE
 * and blurred `analysisPixels` of side ANALYSIS_SIZE.
 */
export function traceLines(pixels, analysisPixels) {
  const chains = detectEdgeChains(analysisPixels).map(chain =>
    chain.map(edgePoint => classifyEdge(pixels, edgePoint)),
  );
  const inkMap = drawLines(pixels, chains);
  fillSolidDetails(inkMap, pixels);
  return inkMap;
}
