import { Skia } from '@shopify/react-native-skia';
import {
  createBlankLineArtImage,
  createInkPaint,
  createLineArtImage,
} from './lineArt';
import {
  createRegionIndex,
  findNearestRegion,
  getRegionArea,
  getRegionPathData,
  listRegions,
} from './regionIndex';
import { drawPageImage, readRgbaPixels, renderPageImage } from './surfaces';
import { createPictureImage } from './testDoubles/pictures';

const PAGE_AREA = 1024 * 1024;

function indexPicture(backgroundColor, circles) {
  const pictureImage = createPictureImage(backgroundColor, circles);
  return createRegionIndex(readRgbaPixels(createLineArtImage(pictureImage)));
}

function getInkShare(regionIndex) {
  return 1 - getRegionArea({ spans: regionIndex.flat() }) / PAGE_AREA;
}

it('separates two colors of the same brightness', () => {
  const regionIndex = indexPicture('#64B464', [
    { radius: 300, color: '#FA6470' },
  ]);

  expect(listRegions(regionIndex)).toHaveLength(2);
});

it.each([2, 8, 20])(
  'turns an outline of width %i into one line',
  outlineWidth => {
    const regionIndex = indexPicture('#BDE6FF', [
      { radius: 300, color: '#FF9A3D' },
      { radius: 300, color: '#232347', outlineWidth },
    ]);

    expect(listRegions(regionIndex)).toHaveLength(2);
  },
);

it('closes a faint edge where it meets a strong one', () => {
  const regionIndex = indexPicture('#FFFFFF', [
    { x: 400, radius: 250, color: '#C85050' },
    { x: 650, radius: 250, color: '#C86450' },
  ]);

  expect(listRegions(regionIndex)).toHaveLength(3);
});

it('continues a line to the border of the page', () => {
  const regionIndex = indexPicture('#BDE6FF', [
    { y: 1500, radius: 800, color: '#86D36B' },
  ]);

  expect(listRegions(regionIndex)).toHaveLength(2);
});

it('leaves a night sky fillable', () => {
  const regionIndex = indexPicture('#0B1030', [
    { radius: 170, color: '#FFE985' },
  ]);

  const sky = findNearestRegion(regionIndex, { x: 10, y: 10 });
  expect(getRegionArea(sky) / PAGE_AREA).toBeCloseTo(0.9, 1);
});

it('draws a pupil solid', () => {
  const regionIndex = indexPicture('#FFD5B0', [
    { radius: 16, color: '#232347' },
  ]);

  expect(listRegions(regionIndex)).toHaveLength(1);
});

it('keeps a busy picture under 15% ink', () => {
  const circles = Array.from({ length: 400 }, (_, index) => ({
    x: 37 + (index % 20) * 50,
    y: 37 + Math.floor(index / 20) * 50,
    radius: 17,
    color: '#FF9A3D',
  }));

  const inkShare = getInkShare(indexPicture('#FFFFFF', circles));

  expect(inkShare).toBeGreaterThan(0.1);
  expect(inkShare).toBeLessThan(0.15);
});

it('shows no paint beyond its thinnest line at 4× zoom', () => {
  const rings = Array.from({ length: 10 }, (_, index) => ({
    radius: 100 + 40 * index,
    color: '#232347',
    outlineWidth: 6,
  }));
  const cheek = { radius: 40, color: '#FF8F7A' };
  const lineArtImage = createLineArtImage(
    createPictureImage('#FFD5B0', [...rings, cheek]),
  );
  const regionIndex = createRegionIndex(readRgbaPixels(lineArtImage));
  const face = findNearestRegion(regionIndex, { x: 580, y: 512 });
  const fillPaint = Skia.Paint();
  fillPaint.setColor(Skia.Color('red'));

  const pixels = readRgbaPixels(
    renderPageImage(1024, canvas => {
      canvas.translate(-1536, -1536);
      canvas.scale(4, 4);
      canvas.drawPath(
        Skia.Path.MakeFromSVGString(getRegionPathData(face)),
        fillPaint,
      );
      drawPageImage(canvas, lineArtImage, createInkPaint(4));
    }),
  );

  const cheekRedValues = pixels.filter(
    (_, offset) =>
      offset % 4 === 0 &&
      Math.hypot(((offset / 4) % 1024) - 512, offset / 4096 - 512) < 160,
  );
  expect(cheekRedValues.filter(red => red > 60)).toHaveLength(0);
});

it('gives a blank page no ink', () => {
  const regionIndex = createRegionIndex(
    readRgbaPixels(createBlankLineArtImage()),
  );

  expect(getInkShare(regionIndex)).toBe(0);
});
