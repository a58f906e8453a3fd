import { PAGE_SIZE } from './paper';

/**
 * An ink map is a signed distance field with one byte per page unit:
 * INK_THRESHOLD on the border of a line, and INK_SLOPE more per unit inside it.
 * Thresholding it after scaling gives smooth lines at any zoom.
 */
export const INK_THRESHOLD = 128;
export const INK_SLOPE = 64;

const RAMP_RADIUS = INK_THRESHOLD / INK_SLOPE;

export function createInkMap() {
  return new Uint8Array(PAGE_SIZE * PAGE_SIZE);
}

/** The outside of the page counts as ink, because it bounds regions too. */
export function hasInkAt(inkMap, { x, y }) {
  const isOnPage = x >= 0 && x < PAGE_SIZE && y >= 0 && y < PAGE_SIZE;
  return (
    !isOnPage ||
    inkMap[Math.floor(y) * PAGE_SIZE + Math.floor(x)] >= INK_THRESHOLD
  );
}

/** `getCoverage(index)`, from 0 to 1, masks the dot. Returns the added ink area. */
export function drawInkDot(inkMap, { x, y }, radius, getCoverage = () => 1) {
  const extent = radius + RAMP_RADIUS;
  const left = Math.max(0, Math.round(x - extent));
  const right = Math.min(PAGE_SIZE, Math.round(x + extent));
  const top = Math.max(0, Math.round(y - extent));
  const bottom = Math.min(PAGE_SIZE, Math.round(y + extent));
  let addedArea = 0;
  for (let row = top; row < bottom; row++) {
    const deltaY = row + 0.5 - y;
    for (let column = left; column < right; column++) {
      const deltaX = column + 0.5 - x;
      const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
      const dotValue = (extent - distance) * INK_SLOPE;
      const index = row * PAGE_SIZE + column;
      const previousValue = inkMap[index];
      if (dotValue <= previousValue || previousValue === 255) {
        continue;
      }
      const value = Math.min(dotValue, 255 * getCoverage(index), 255);
      inkMap[index] = Math.max(value, previousValue);
      if (previousValue < INK_THRESHOLD && value >= INK_THRESHOLD) {
        addedArea++;
      }
    }
  }
  return addedArea;
}
