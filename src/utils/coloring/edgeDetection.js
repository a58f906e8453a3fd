/** Half the page's side: a quarter of the pixels to visit, with less noise. */
export const ANALYSIS_SIZE = 512;

// Gradient magnitudes are RGB distances across two pixels.
const MIN_EDGE_MAGNITUDE = 4.5;
const NOISE_MULTIPLIER = 2;
const MIN_CHAIN_LENGTH = 6;
const MIN_CHAIN_STRENGTH = 250;
const BORDER_WIDTH = 1;
const PEAK_RADIUS = 3;

const ROW_STRIDE = ANALYSIS_SIZE * 4;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap(rowOffset =>
  [-1, 0, 1].map(columnOffset => rowOffset * ANALYSIS_SIZE + columnOffset),
);

function computeMagnitudes(pixels) {
  const magnitudes = new Float32Array(ANALYSIS_SIZE * ANALYSIS_SIZE);
  const end = ANALYSIS_SIZE - BORDER_WIDTH;
  for (let y = BORDER_WIDTH; y < end; y++) {
    for (let x = BORDER_WIDTH; x < end; x++) {
      const index = y * ANALYSIS_SIZE + x;
      let squareSum = 0;
      for (let offset = index * 4; offset < index * 4 + 3; offset++) {
        const deltaX = pixels[offset + 4] - pixels[offset - 4];
        const deltaY =
          pixels[offset + ROW_STRIDE] - pixels[offset - ROW_STRIDE];
        squareSum += deltaX * deltaX + deltaY * deltaY;
      }
      magnitudes[index] = Math.sqrt(squareSum);
    }
  }
  return magnitudes;
}

/** Most pixels lie on no edge, so the median magnitude measures the noise. */
function estimateNoise(magnitudes) {
  const sampleStride = 61;
  const samples = Float32Array.from(
    { length: Math.floor(magnitudes.length / sampleStride) },
    (_, sampleIndex) => magnitudes[sampleIndex * sampleStride],
  );
  return samples.sort()[Math.floor(samples.length / 2)];
}

/** Direction of the fastest color change, from the RGB structure tensor. */
function getNormalAngle(pixels, index) {
  let difference = 0;
  let product = 0;
  for (let offset = index * 4; offset < index * 4 + 3; offset++) {
    const deltaX = pixels[offset + 4] - pixels[offset - 4];
    const deltaY = pixels[offset + ROW_STRIDE] - pixels[offset - ROW_STRIDE];
    difference += deltaX * deltaX - deltaY * deltaY;
    product += deltaX * deltaY;
  }
  return Math.atan2(2 * product, difference) / 2;
}

/** Returns null unless the magnitude peaks at `index` across the edge. */
function findEdgePoint(pixels, magnitudes, index) {
  const angle = getNormalAngle(pixels, index);
  const normalX = Math.cos(angle);
  const normalY = Math.sin(angle);
  const isVerticalEdge = Math.abs(normalX) > Math.abs(normalY);
  const step = isVerticalEdge ? 1 : ANALYSIS_SIZE;
  const magnitude = magnitudes[index];
  const before = magnitudes[index - step];
  const after = magnitudes[index + step];
  if (magnitude <= before || magnitude < after) {
    return null;
  }
  // Shading and glows have a wide plateau where an edge has a narrow peak.
  const isPlateau =
    magnitudes[index - PEAK_RADIUS * step] > magnitude / 2 &&
    magnitudes[index + PEAK_RADIUS * step] > magnitude / 2 &&
    before + after > 1.8 * magnitude;
  if (isPlateau) {
    return null;
  }
  // The vertex of a parabola through the three magnitudes.
  const subpixelOffset =
    (before - after) / (2 * (before + after) - 4 * magnitude);
  return {
    x: (index % ANALYSIS_SIZE) + (isVerticalEdge ? subpixelOffset : 0),
    y:
      Math.floor(index / ANALYSIS_SIZE) + (isVerticalEdge ? 0 : subpixelOffset),
    normalX,
    normalY,
    magnitude,
  };
}

/** Removes the points connected to `startIndex` from `pointsByIndex` and returns them. */
function extractChain(pointsByIndex, startIndex) {
  const points = [];
  const pendingIndexes = [startIndex];
  while (pendingIndexes.length > 0) {
    const index = pendingIndexes.pop();
    for (const offset of NEIGHBOR_OFFSETS) {
      const point = pointsByIndex.get(index + offset);
      if (point) {
        pointsByIndex.delete(index + offset);
        points.push(point);
        pendingIndexes.push(index + offset);
      }
    }
  }
  return points;
}

/**
 * Canny edge detection on the color channels of blurred RGBA `pixels`.
 * Returns chains of connected edge points, strongest chain first.
 */
export function detectEdgeChains(pixels) {
  const magnitudes = computeMagnitudes(pixels);
  const threshold = Math.max(
    MIN_EDGE_MAGNITUDE,
    NOISE_MULTIPLIER * estimateNoise(magnitudes),
  );

  const pointsByIndex = new Map();
  for (let index = 0; index < magnitudes.length; index++) {
    const point =
      magnitudes[index] > threshold && findEdgePoint(pixels, magnitudes, index);
    if (point) {
      pointsByIndex.set(index, point);
    }
  }

  const chains = [];
  for (const index of pointsByIndex.keys()) {
    const points = extractChain(pointsByIndex, index);
    const strength = points.reduce(
      (sum, point) => sum + point.magnitude - threshold,
      0,
    );
    if (points.length >= MIN_CHAIN_LENGTH && strength >= MIN_CHAIN_STRENGTH) {
      chains.push({ points, strength });
    }
  }
  return chains
    .sort((first, second) => second.strength - first.strength)
    .map(chain => chain.points);
}
