import {
  AlphaType,
  ColorType,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { ANALYSIS_SIZE } from './edgeDetection';
import { createInkMap, INK_SLOPE, INK_THRESHOLD } from './inkMap';
import { traceLines } from './lineTracing';
import { PAGE_SIZE } from './paper';
import { drawPageImage, readRgbaPixels, renderPageImage } from './surfaces';

// In page units.
const PICTURE_BLUR_SIGMA = 1.4;
const LINE_BLUR_SIGMA = 1;

const INK_COLOR = { red: 0x23, green: 0x23, blue: 0x47 };
const INK_MAP_INFO = {
  width: PAGE_SIZE,
  height: PAGE_SIZE,
  colorType: ColorType.Alpha_8,
  alphaType: AlphaType.Premul,
};

function blurImage(image, pixelSize, sigma) {
  return renderPageImage(pixelSize, canvas => {
    const paint = Skia.Paint();
    paint.setImageFilter(
      Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal),
    );
    drawPageImage(canvas, image, paint);
    paint.dispose();
  });
}

/** Returns an image with `inkMap` as its alpha channel. */
function createInkMapImage(inkMap) {
  return Skia.Image.MakeImage(
    INK_MAP_INFO,
    Skia.Data.fromBytes(inkMap),
    PAGE_SIZE,
  );
}

export function createBlankLineArtImage() {
  return createInkMapImage(createInkMap());
}

export function readAnalysisPixels(pictureImage) {
  const analysisImage = blurImage(
    pictureImage,
    ANALYSIS_SIZE,
    PICTURE_BLUR_SIGMA,
  );
  const analysisPixels = readRgbaPixels(analysisImage);
  analysisImage.dispose();
  return analysisPixels;
}

/** `pictureImage` has the page's size. */
export function createLineArtImage(pictureImage) {
  const inkMap = traceLines(
    readRgbaPixels(pictureImage),
    readAnalysisPixels(pictureImage),
  );
  const inkMapImage = createInkMapImage(inkMap);
  const lineArtImage = blurImage(inkMapImage, PAGE_SIZE, LINE_BLUR_SIGMA);
  inkMapImage.dispose();
  return lineArtImage;
}

/** Color matrix that turns the distance field into ink with a border one screen pixel wide. */
export function getInkColorMatrix(pixelsPerPageUnit) {
  'worklet';
  const gain = (255 / INK_SLOPE) * Math.max(pixelsPerPageUnit, 0.5);
  const bias = 0.5 - (gain * INK_THRESHOLD) / 255;
  return [
    [0, 0, 0, 0, INK_COLOR.red / 255],
    [0, 0, 0, 0, INK_COLOR.green / 255],
    [0, 0, 0, 0, INK_COLOR.blue / 255],
    [0, 0, 0, gain, bias],
  ].flat();
}

/** Returns the paint that draws a line art image as ink. The caller disposes it. */
export function createInkPaint(pixelsPerPageUnit) {
  const paint = Skia.Paint();
  paint.setColorFilter(
    Skia.ColorFilter.MakeMatrix(getInkColorMatrix(pixelsPerPageUnit)),
  );
  return paint;
}
