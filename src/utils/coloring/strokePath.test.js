import {
  extendStrokePath,
  getStrokePathData,
  startStrokePath,
} from './strokePath';

function getPathData([firstPoint, ...otherPoints]) {
  return getStrokePathData(
    otherPoints.reduce(extendStrokePath, startStrokePath(firstPoint)),
  );
}

it('rounds a corner and ends under the finger', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 10, y: 0 },
    { x: 10, y: 20.04 },
  ];

  expect(getPathData(points)).toBe('M0 0Q0 0 5 0Q10 0 10 10L10 20');
});

it('ignores the jitter of a resting finger', () => {
  expect(
    getPathData([
      { x: 5, y: 5 },
      { x: 5.5, y: 5 },
    ]),
  ).toBe('M5 5L5 5');
});
