import {
  createRegionIndex,
  findNearestRegion,
  getRegionArea,
  listRegions,
} from './regionIndex';
import { createDividedInkMap, createInkMapWhere } from './testDoubles/pictures';

it('joins the arms of a U into one region', () => {
  const inkMap = createInkMapWhere((x, y) => x === 500 && y < 1000);

  expect(listRegions(createRegionIndex(inkMap)).map(getRegionArea)).toEqual([
    1_047_576,
  ]);
});

it('does not leak through a diagonal line of one pixel', () => {
  const inkMap = createInkMapWhere((x, y) => x === y);

  expect(listRegions(createRegionIndex(inkMap))).toHaveLength(2);
});

it.each([
  ['inside a region', { x: 20, y: 20 }, 0],
  ['on the left half of a line', { x: 503, y: 20 }, 0],
  ['on the right half of a line', { x: 507, y: 20 }, 510],
  ['off the page', { x: 1030, y: 1024 }, 510],
])('finds the nearest region for a point %s', (_, point, expectedLeft) => {
  const regionIndex = createRegionIndex(createDividedInkMap());

  expect(findNearestRegion(regionIndex, point).spans[0].left).toBe(
    expectedLeft,
  );
});
