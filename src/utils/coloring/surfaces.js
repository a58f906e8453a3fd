import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import { PAGE_RECT, PAGE_SIZE } from './paper';

/**
 * Returns a surface of `pixelSize` whose canvas takes page units. It is a CPU
 * surface, because a GPU snapshot made on the JS thread cannot be drawn on the UI thread.
 */
export function createPageSurface(pixelSize) {
  const surface = Skia.Surface.Make(pixelSize, pixelSize);
  surface.getCanvas().scale(pixelSize / PAGE_SIZE, pixelSize / PAGE_SIZE);
  return surface;
}

/** Returns what `drawContent(canvas)` draws, as an image that the caller disposes. */
export function renderPageImage(pixelSize, drawContent) {
  const surface = createPageSurface(pixelSize);
  drawContent(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** Covers the page with the central square of `image`. */
export function drawPageImage(canvas, image, paint = null) {
  const side = Math.min(image.width(), image.height());
  const sourceRect = {
    x: (image.width() - side) / 2,
    y: (image.height() - side) / 2,
    width: side,
    height: side,
  };
  canvas.drawImageRectOptions(
    image,
    sourceRect,
    PAGE_RECT,
    FilterMode.Linear,
    MipmapMode.None,
    paint,
  );
}

/** Returns the image at the page's size, or null if `base64` is missing or is no image. */
export function decodePageImage(base64) {
  const image =
    base64 && Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (!image) {
    return null;
  }
  const pageImage = renderPageImage(PAGE_SIZE, canvas =>
    drawPageImage(canvas, image),
  );
  image.dispose();
  return pageImage;
}

export function readRgbaPixels(image) {
  return image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
}
