import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { createOperation } from './operations';
import { createPaintLayer } from './paintLayer';
import { createRegionIndex } from './regionIndex';
import { createDividedInkMap } from './testDoubles/pictures';

const [RED, BLUE, WHITE] = ['#ff0000', '#0000ff', '#ffffff'];
const ROW = 100;
const PIXELS_PER_UNIT = 2;
const PIXEL_INFO = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};
const regionIndex = createRegionIndex(createDividedInkMap());
let paintLayer;

function createFill(x, color) {
  return createOperation({ toolName: 'fill', color }, { x, y: ROW }, 1);
}

function createStroke(startX, endX, toolSettings) {
  const settings = { toolName: 'thinBrush', color: RED, ...toolSettings };
  return {
    ...createOperation(settings, { x: startX, y: ROW }, 1),
    pathData: `M${startX} ${ROW}L${endX} ${ROW}`,
  };
}

/** Renders `operations` and returns the color at each of `xs`. */
function renderColors(
  operations,
  xs = [],
  undoableCount = Math.min(operations.length, 30),
) {
  const images = paintLayer.renderDrawing({ operations, undoableCount });
  const colors = xs.map(x => {
    const topPixel = images
      .map(image =>
        image.readPixels(
          x * PIXELS_PER_UNIT,
          ROW * PIXELS_PER_UNIT,
          PIXEL_INFO,
        ),
      )
      .findLast(pixel => pixel[3] === 255);
    return `#${Buffer.from(topPixel).toString('hex', 0, 3)}`;
  });
  images.forEach(image => image.dispose());
  return colors;
}

beforeEach(() => {
  paintLayer = createPaintLayer(regionIndex);
});

afterEach(() => {
  paintLayer.dispose();
  jest.restoreAllMocks();
});

it('fills only the tapped region', () => {
  expect(renderColors([createFill(20, RED)], [0, 499, 510])).toEqual([
    RED,
    RED,
    WHITE,
  ]);
});

it('extends a fill under the line, so it leaves no fringe', () => {
  expect(renderColors([createFill(20, RED)], [500])).toEqual([RED]);
});

it('draws a dot for a tap', () => {
  expect(renderColors([createStroke(50, 50)], [50, 60])).toEqual([RED, WHITE]);
});

it.each([
  [false, [RED, RED]],
  [true, [RED, WHITE]],
])(
  'draws a stroke across a line with isClipped=%s',
  (isClipped, expectedColors) => {
    expect(
      renderColors([createStroke(400, 600, { isClipped })], [450, 550]),
    ).toEqual(expectedColors);
  },
);

it('keeps the round ends of a clipped stroke', () => {
  const stroke = createStroke(100, 200, {
    toolName: 'thickBrush',
    isClipped: true,
  });

  expect(renderColors([stroke], [59, 240])).toEqual([RED, RED]);
});

it('erases only under the stroke', () => {
  const operations = [
    createFill(20, BLUE),
    createStroke(100, 200, { toolName: 'eraser' }),
  ];

  expect(renderColors(operations, [150, 300])).toEqual([WHITE, BLUE]);
});

it('shows only the operations after a clear', () => {
  const operations = [
    createFill(20, BLUE),
    { type: 'clear' },
    createStroke(50, 60),
  ];

  expect(renderColors(operations, [55, 300])).toEqual([RED, WHITE]);
});

it('adds an operation over the earlier ones', () => {
  const fill = createFill(20, BLUE);
  renderColors([fill]);

  expect(renderColors([fill, createStroke(50, 60)], [55, 300])).toEqual([
    RED,
    BLUE,
  ]);
});

it('shows the paper after the only operation is undone', () => {
  renderColors([createFill(20, BLUE)]);

  expect(renderColors([], [20])).toEqual([WHITE]);
});

describe.each([200, 2000])('with %i operations', operationCount => {
  const operations = [
    createFill(600, BLUE),
    ...Array.from({ length: operationCount - 1 }, () => createStroke(10, 20)),
  ];
  const extendedOperations = [...operations, createStroke(600, 610)];

  it('restores the old paint under an undone stroke', () => {
    renderColors(extendedOperations);

    expect(renderColors(operations, [605], 29)).toEqual([BLUE]);
  });

  it('draws one path for a new stroke', () => {
    renderColors(operations);
    const parsePath = jest.spyOn(Skia.Path, 'MakeFromSVGString');

    renderColors(extendedOperations);

    expect(parsePath).toHaveBeenCalledTimes(1);
  });

  it('draws 30 paths for an undo', () => {
    renderColors(extendedOperations);
    const parsePath = jest.spyOn(Skia.Path, 'MakeFromSVGString');

    renderColors(operations, [], 29);

    expect(parsePath).toHaveBeenCalledTimes(30);
  });
});
