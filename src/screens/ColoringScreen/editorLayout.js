import { spacing, touchTargets } from '../../theme';
import { clamp } from '../../utils/coloring/geometry';
import { PALETTE } from '../../utils/coloring/palette';

const COLOR_COUNT = Object.keys(PALETTE).length;
const PALETTE_LINE_COUNTS = [1, 2, 3, 4];
const TABLET_CELL_SIZE = 76;
const READ_ONLY_NOTE_SIZE = 250;
// The canvas gives up at most this share of its size to show more colors.
const MAX_CANVAS_REDUCTION = 0.15;

/**
 * Sizes the action bar, canvas, tool picker and palette, which follow each other
 * along the longer side of the safe area. A palette line is a row in portrait
 * and a column in landscape; the palette scrolls if its lines are too long.
 */
export function computeEditorLayout({ width, height, isTablet }) {
  const padding = isTablet ? spacing.lg : spacing.sm;
  const maxCanvasSize = Math.min(width, height) - 2 * padding;
  const cellSize = isTablet
    ? clamp(
        Math.floor(maxCanvasSize / (COLOR_COUNT / 2)),
        touchTargets.child,
        TABLET_CELL_SIZE,
      )
    : touchTargets.child;

  function fitCanvasBeside(panelSize) {
    const actionBarSize = touchTargets.child + padding;
    const freeSize = Math.max(width, height) - actionBarSize - panelSize;
    return Math.floor(Math.min(freeSize - 2 * padding, maxCanvasSize));
  }

  function getCanvasSize(lineCount) {
    return fitCanvasBeside((1 + lineCount) * cellSize + 3 * padding);
  }

  const paletteLineCount =
    PALETTE_LINE_COUNTS.find(
      lineCount =>
        (COLOR_COUNT / lineCount) * cellSize <= maxCanvasSize ||
        getCanvasSize(lineCount + 1) <
          maxCanvasSize * (1 - MAX_CANVAS_REDUCTION),
    ) ?? PALETTE_LINE_COUNTS.at(-1);

  return {
    isLandscape: width > height,
    padding,
    cellSize,
    paletteLineCount,
    canvasSize: getCanvasSize(paletteLineCount),
    readOnlyCanvasSize: fitCanvasBeside(READ_ONLY_NOTE_SIZE),
  };
}
