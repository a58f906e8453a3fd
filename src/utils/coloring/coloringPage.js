import { ImageFormat } from '@shopify/react-native-skia';
import { createInkPaint } from './lineArt';
import { PAGE_SIZE } from './paper';
import { createPaintLayer } from './paintLayer';
import { createRegionIndex } from './regionIndex';
import { drawPageImage, readRgbaPixels, renderPageImage } from './surfaces';

const JPEG_QUALITY = 92;

export function createColoringPage(lineArtImage) {
  const regionIndex = createRegionIndex(readRgbaPixels(lineArtImage));
  return {
    lineArtImage,
    regionIndex,
    paintLayer: createPaintLayer(regionIndex),
  };
}

export function disposeColoringPage(page) {
  page.lineArtImage.dispose();
  page.paintLayer.dispose();
}

/** Returns the drawing with the lines over it, as a base64 JPEG. */
export function encodeRenderedPage(page, drawing) {
  const paintImages = page.paintLayer.renderDrawing(drawing);
  const inkPaint = createInkPaint(1);
  const image = renderPageImage(PAGE_SIZE, canvas => {
    paintImages.forEach(paintImage => drawPageImage(canvas, paintImage));
    drawPageImage(canvas, page.lineArtImage, inkPaint);
  });
  const base64 = image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  image.dispose();
  inkPaint.dispose();
  paintImages.forEach(paintImage => paintImage.dispose());
  return base64;
}
