import { createOperation, listVisibleOperations } from './operations';
import { createRegionIndex } from './regionIndex';
import { createDividedInkMap } from './testDoubles/pictures';

const LEFT_POINT = { x: 20, y: 20 };
const OPERATIONS = {
  clear: { type: 'clear' },
  leftFill: { type: 'fill', origin: LEFT_POINT },
  rightFill: { type: 'fill', origin: { x: 900, y: 20 } },
  clippedStroke: { type: 'stroke', origin: LEFT_POINT, isClipped: true },
  unclippedStroke: { type: 'stroke', origin: LEFT_POINT, isClipped: false },
};
const regionIndex = createRegionIndex(createDividedInkMap());

function getOperations(names) {
  return names.map(name => OPERATIONS[name]);
}

it.each([
  ['thinBrush', 1, 12],
  ['mediumBrush', 1, 36],
  ['thickBrush', 1, 84],
  ['thickBrush', 4, 21],
])('gives %s at zoom %i a width of %i', (toolName, zoom, expectedWidth) => {
  expect(createOperation({ toolName }, LEFT_POINT, zoom).width).toBe(
    expectedWidth,
  );
});

it.each([
  [['clippedStroke', 'leftFill'], ['leftFill']],
  [
    ['clippedStroke', 'rightFill'],
    ['clippedStroke', 'rightFill'],
  ],
  [
    ['unclippedStroke', 'leftFill'],
    ['unclippedStroke', 'leftFill'],
  ],
  [
    ['leftFill', 'clippedStroke'],
    ['leftFill', 'clippedStroke'],
  ],
  [
    ['leftFill', 'clear', 'rightFill'],
    ['clear', 'rightFill'],
  ],
])('of %j, only %j are visible', (names, expectedNames) => {
  expect(listVisibleOperations(getOperations(names), regionIndex)).toEqual(
    getOperations(expectedNames),
  );
});
