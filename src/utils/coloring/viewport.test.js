import {
  convertToPagePoint,
  FULL_PAGE_VIEWPORT,
  getPinchedViewport,
} from './viewport';

const ZOOMED_VIEWPORT = { zoom: 2, left: 100, top: 200 };

function pinchHorizontally(viewport, startXs, endXs) {
  const createTouches = xs => xs.map(x => ({ x, y: 256 }));
  return getPinchedViewport(
    { viewport, touches: createTouches(startXs) },
    createTouches(endXs),
    512,
  );
}

it.each([256, 1000])(
  'maps the center of a %i pt canvas to the same page point',
  canvasSize => {
    const center = { x: canvasSize / 2, y: canvasSize / 2 };

    expect(convertToPagePoint(center, ZOOMED_VIEWPORT, canvasSize)).toEqual({
      x: 356,
      y: 456,
    });
  },
);

it('zooms around the point between the fingers', () => {
  expect(pinchHorizontally(FULL_PAGE_VIEWPORT, [80, 120], [60, 140])).toEqual({
    zoom: 2,
    left: 100,
    top: 256,
  });
});

it('stops zooming in at 4×', () => {
  expect(pinchHorizontally(FULL_PAGE_VIEWPORT, [250, 260], [0, 510]).zoom).toBe(
    4,
  );
});

it('stops zooming out at the whole page', () => {
  expect(pinchHorizontally(ZOOMED_VIEWPORT, [0, 500], [100, 110])).toEqual({
    zoom: 1,
    left: 0,
    top: 0,
  });
});

it('pans with two fingers', () => {
  expect(pinchHorizontally(ZOOMED_VIEWPORT, [100, 200], [130, 230])).toEqual({
    zoom: 2,
    left: 70,
    top: 200,
  });
});

it('stops panning at the edge of the page', () => {
  expect(pinchHorizontally(ZOOMED_VIEWPORT, [0, 100], [400, 500]).left).toBe(0);
});
