import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { PAGE_SIZE, PAPER_COLOR } from './paper';
import { findNearestRegion, getRegionPathData } from './regionIndex';
import { createPageSurface, drawPageImage } from './surfaces';

// Twice the line art's resolution keeps brush edges smooth when zoomed.
const PAINT_PIXEL_SIZE = 2 * PAGE_SIZE;

function drawStroke(canvas, { pathData, color, width }) {
  const path = Skia.Path.MakeFromSVGString(pathData);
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

/**
 * Rasterizes a page's operations. One surface holds those that can no longer be
 * undone and another holds all of them, so a new operation draws only itself,
 * and an undo redraws only the undoable operations.
 */
export function createPaintLayer(regionIndex) {
  const permanentSurface = createPageSurface(PAINT_PIXEL_SIZE);
  const currentSurface = createPageSurface(PAINT_PIXEL_SIZE);
  const pathsByRegion = new Map();
  let permanentCount = 0;
  let lastOperation = null;
  permanentSurface.getCanvas().clear(Skia.Color(PAPER_COLOR));

  function clipToRegion(canvas, point) {
    const region = findNearestRegion(regionIndex, point);
    if (!pathsByRegion.has(region)) {
      pathsByRegion.set(
        region,
        Skia.Path.MakeFromSVGString(getRegionPathData(region)),
      );
    }
    // The lines cover the region's border, so it needs no anti-aliasing.
    canvas.clipPath(pathsByRegion.get(region), ClipOp.Intersect, false);
  }

  function drawOperations(surface, operations) {
    const canvas = surface.getCanvas();
    for (const operation of operations) {
      canvas.save();
      if (operation.type === 'fill' || operation.isClipped) {
        clipToRegion(canvas, operation.origin);
      }
      if (operation.type === 'stroke') {
        drawStroke(canvas, operation);
      } else {
        canvas.drawColor(
          Skia.Color(operation.type === 'fill' ? operation.color : PAPER_COLOR),
        );
      }
      canvas.restore();
    }
  }

  /** Returns an image that the caller disposes. */
  function renderDrawing({ operations, undoableCount }) {
    const firstUndoableIndex = operations.length - undoableCount;
    drawOperations(
      permanentSurface,
      operations.slice(permanentCount, firstUndoableIndex),
    );
    permanentCount = firstUndoableIndex;

    if (operations.at(-2) === lastOperation) {
      drawOperations(currentSurface, operations.slice(-1));
    } else if (operations.at(-1) !== lastOperation) {
      const permanentImage = permanentSurface.makeImageSnapshot();
      drawPageImage(currentSurface.getCanvas(), permanentImage);
      permanentImage.dispose();
      drawOperations(currentSurface, operations.slice(firstUndoableIndex));
    }
    lastOperation = operations.at(-1) ?? null;
    return currentSurface.makeImageSnapshot();
  }

  function dispose() {
    pathsByRegion.forEach(path => path.dispose());
    permanentSurface.dispose();
    currentSurface.dispose();
  }

  return { renderDrawing, dispose };
}
