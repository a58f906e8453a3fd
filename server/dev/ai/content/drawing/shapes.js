import { COLORS } from './colors.js';

const SCENE_SIZE = 1024;
const OUTLINE_WIDTH = 6;

/** Every draw function returns SVG markup or nested arrays of it, back to front. */
function joinLayers(layers) {
  return [layers].flat(Infinity).join('');
}

export function createSvgDocument(layers) {
  // non-scaling-stroke gives all outlines the same width at any group scale.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_SIZE}" height="${SCENE_SIZE}">
    <style>path, circle, ellipse, rect { vector-effect: non-scaling-stroke }</style>
    <g stroke="${COLORS.ink}" stroke-width="${OUTLINE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">${joinLayers(layers)}</g>
  </svg>`;
}

/** Moves the origin of `layers` to (x, y). `rotation` is in degrees, clockwise. */
export function drawGroup(
  { x = 0, y = 0, scale = 1, rotation = 0, isMirrored = false },
  layers,
) {
  const scaleX = isMirrored ? -scale : scale;
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})">${joinLayers(layers)}</g>`;
}

export function drawBackground(fill) {
  return drawWithoutOutline(drawRectangle(0, 0, SCENE_SIZE, SCENE_SIZE, fill));
}

export function drawPath(pathData, fill = 'none') {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawCircle(x, y, radius, fill) {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawEllipse(x, y, radiusX, radiusY, fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawRectangle(x, y, width, height, fill, cornerRadius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" fill="${fill}"/>`;
}

function drawStroke(pathData, width, color) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" style="vector-effect: none"/>`;
}

export function drawOutlinedStroke(pathData, width, color) {
  return [
    drawStroke(pathData, width + 2 * OUTLINE_WIDTH, COLORS.ink),
    drawStroke(pathData, width, color),
  ];
}

export function drawWithOutlineWidth(width, layers) {
  return `<g stroke-width="${width}">${joinLayers(layers)}</g>`;
}

export function drawWithoutOutline(layers) {
  return drawWithOutlineWidth(0, layers);
}

/** Outlines only the silhouette of overlapping shapes, which makes them one coloring region. */
export function drawUnion(layers) {
  return [
    drawWithOutlineWidth(2 * OUTLINE_WIDTH, layers),
    drawWithoutOutline(layers),
  ];
}

/** Draws `layers` and their reflection across the line x = 0. */
export function drawMirroredPair(layers) {
  return [layers, drawGroup({ isMirrored: true }, layers)];
}

export function drawRadialCopies(copyCount, layers) {
  return Array.from({ length: copyCount }, (_, index) =>
    drawGroup({ rotation: (360 * index) / copyCount }, layers),
  );
}

export function drawScallopedCircle(x, y, radius, fill, lobeCount = 9) {
  const lobeRadius = (radius * 3.8) / (lobeCount + 3.8);
  const innerRadius = radius - lobeRadius;
  return drawGroup(
    { x, y },
    drawUnion([
      drawCircle(0, 0, innerRadius, fill),
      drawRadialCopies(
        lobeCount,
        drawCircle(0, -innerRadius, lobeRadius, fill),
      ),
    ]),
  );
}

/** Fills everything below `edgePathData`, which must start left of the scene and end right of it. */
export function drawAreaBelow(edgePathData, fill) {
  return drawPath(`${edgePathData}V${SCENE_SIZE + 20}H-20Z`, fill);
}
