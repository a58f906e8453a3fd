import { clamp } from './geometry';
import { INK_THRESHOLD } from './inkMap';
import { PAGE_SIZE } from './paper';

// Paint extends this far under the lines, so no white fringe shows beside them.
const FILL_OVERLAP = 2;

/** A span is a run of pixels without ink, from `left` up to but excluding `right`. */
function findRowSpans(pixels, y) {
  const pixelStride = pixels.length / (PAGE_SIZE * PAGE_SIZE);
  const rowStart = y * PAGE_SIZE * pixelStride + pixelStride - 1;
  const rowEnd = rowStart + PAGE_SIZE * pixelStride;
  // A local, because reading an import is a property lookup for every pixel.
  const threshold = INK_THRESHOLD;
  const spans = [];
  for (let offset = rowStart; offset < rowEnd; offset += pixelStride) {
    const spanStart = offset;
    while (offset < rowEnd && pixels[offset] < threshold) {
      offset += pixelStride;
    }
    if (offset > spanStart) {
      const left = (spanStart - rowStart) / pixelStride;
      const right = (offset - rowStart) / pixelStride;
      const span = { y, left, right, region: null };
      span.region = { spans: [span] };
      spans.push(span);
    }
  }
  return spans;
}

function mergeRegions(first, second) {
  if (first === second) {
    return;
  }
  const larger = first.spans.length >= second.spans.length ? first : second;
  const smaller = larger === first ? second : first;
  for (const span of smaller.spans) {
    span.region = larger;
    larger.spans.push(span);
  }
}

function connectRows(upperSpans, lowerSpans) {
  let upperIndex = 0;
  let lowerIndex = 0;
  while (upperIndex < upperSpans.length && lowerIndex < lowerSpans.length) {
    const upper = upperSpans[upperIndex];
    const lower = lowerSpans[lowerIndex];
    if (upper.left < lower.right && lower.left < upper.right) {
      mergeRegions(upper.region, lower.region);
    }
    if (upper.right < lower.right) {
      upperIndex++;
    } else {
      lowerIndex++;
    }
  }
}

/**
 * Returns the spans of each row; connected spans share one `region` object.
 * `pixels` is an ink map, or RGBA pixels that have one as their alpha channel.
 */
export function createRegionIndex(pixels) {
  const spansByRow = [findRowSpans(pixels, 0)];
  for (let y = 1; y < PAGE_SIZE; y++) {
    spansByRow.push(findRowSpans(pixels, y));
    connectRows(spansByRow[y - 1], spansByRow[y]);
  }
  return spansByRow;
}

export function listRegions(regionIndex) {
  return [...new Set(regionIndex.flat().map(span => span.region))];
}

export function getRegionArea(region) {
  return region.spans.reduce((area, span) => area + span.right - span.left, 0);
}

/** Returns the region at `point`, or the nearest one if `point` is on a line or off the page. */
export function findNearestRegion(regionIndex, point) {
  const x = Math.floor(point.x);
  const y = clamp(Math.floor(point.y), 0, PAGE_SIZE - 1);
  let nearestRegion = { spans: [] };
  let nearestDistance = PAGE_SIZE;
  for (let deltaY = 0; deltaY < nearestDistance; deltaY++) {
    const spans = [y - deltaY, y + deltaY].flatMap(
      row => regionIndex[row] ?? [],
    );
    for (const span of spans) {
      const deltaX = x - clamp(x, span.left, span.right - 1);
      const distance = Math.hypot(deltaX, deltaY);
      if (distance < nearestDistance) {
        nearestDistance = distance;
        nearestRegion = span.region;
      }
    }
  }
  return nearestRegion;
}

/** SVG path data for `region`. Rectangles drawn separately would leave seams when zoomed. */
export function getRegionPathData(region) {
  const height = 1 + 2 * FILL_OVERLAP;
  return region.spans
    .map(({ y, left, right }) => {
      const width = right - left + 2 * FILL_OVERLAP;
      return `M${left - FILL_OVERLAP} ${y - FILL_OVERLAP}h${width}v${height}h${-width}z`;
    })
    .join('');
}
