import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { isLimitedToRegion, listVisibleOperations } from './operations';
import { PAGE_SIZE, PAPER_COLOR } from './paper';
import { findNearestRegion, getRegionPathData } from './regionIndex';
import { createPageSurface } from './surfaces';

// Twice the line art's resolution keeps brush edges smooth when zoomed.
const PAINT_PIXEL_SIZE = 2 * PAGE_SIZE;
// Each change of a surface uploads it to the GPU again.
const PERMANENT_BATCH_SIZE = 10;

// The lines cover a region's border, so it needs no anti-aliasing.
function clipToRegion(canvas, regionPath) {
  canvas.clipPath(regionPath, ClipOp.Intersect, false);
}

function clipToBounds(canvas, path, margin) {
  const { x, y, width, height } = path.getBounds();
  const rect = {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
  canvas.clipRect(rect, ClipOp.Intersect, false);
}

function drawStroke(canvas, { pathData, color, width }, regionPath) {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (regionPath) {
    // Skia then rasterizes only the part of the region that the stroke can reach.
    clipToBounds(canvas, path, width);
    clipToRegion(canvas, regionPath);
  }
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.drawPath(path, paint);
  path.dispose();
  paint.dispose();
}

function drawOperation(canvas, operation, regionPath) {
  canvas.save();
  if (operation.type === 'stroke') {
    drawStroke(canvas, operation, regionPath);
  } else if (operation.type === 'fill') {
    clipToRegion(canvas, regionPath);
    canvas.drawColor(Skia.Color(operation.color));
  } else {
    canvas.drawColor(Skia.Color(PAPER_COLOR));
  }
  canvas.restore();
}

/**
 * Rasterizes a page's operations on two surfaces: old ones that can no longer be
 * undone, and recent ones. A new operation draws only itself and an undo redraws
 * only the recent ones, so neither cost grows with the drawing.
 */
export function createPaintLayer(regionIndex) {
  const permanentSurface = createPageSurface(PAINT_PIXEL_SIZE);
  const recentSurface = createPageSurface(PAINT_PIXEL_SIZE);
  const pathsByRegion = new Map();
  let permanentCount = 0;
  let lastOperation = null;
  permanentSurface.getCanvas().clear(Skia.Color(PAPER_COLOR));

  /** Returns the path of the region nearest to `point`. The layer disposes it. */
  function getRegionPath(point) {
    const region = findNearestRegion(regionIndex, point);
    if (!pathsByRegion.has(region)) {
      pathsByRegion.set(
        region,
        Skia.Path.MakeFromSVGString(getRegionPathData(region)),
      );
    }
    return pathsByRegion.get(region);
  }

  function drawOperations(surface, operations) {
    const canvas = surface.getCanvas();
    for (const operation of listVisibleOperations(operations, regionIndex)) {
      drawOperation(
        canvas,
        operation,
        isLimitedToRegion(operation) ? getRegionPath(operation.origin) : null,
      );
    }
  }

  /** Returns the images to draw, bottom first. The caller disposes them. */
  function renderDrawing({ operations, undoableCount }) {
    const firstUndoableIndex = operations.length - undoableCount;
    const firstRecentIndex =
      firstUndoableIndex - (firstUndoableIndex % PERMANENT_BATCH_SIZE);
    const permanentBatch = operations.slice(permanentCount, firstRecentIndex);
    drawOperations(permanentSurface, permanentBatch);
    permanentCount = firstRecentIndex;

    if (permanentBatch.length === 0 && operations.at(-2) === lastOperation) {
      drawOperations(recentSurface, operations.slice(-1));
    } else if (operations.at(-1) !== lastOperation) {
      recentSurface.getCanvas().clear(Skia.Color('transparent'));
      drawOperations(recentSurface, operations.slice(firstRecentIndex));
    }
    lastOperation = operations.at(-1) ?? null;
    return [
      permanentSurface.makeImageSnapshot(),
      recentSurface.makeImageSnapshot(),
    ];
  }

  function dispose() {
    pathsByRegion.forEach(path => path.dispose());
    permanentSurface.dispose();
    recentSurface.dispose();
  }

  return { getRegionPath, renderDrawing, dispose };
}
