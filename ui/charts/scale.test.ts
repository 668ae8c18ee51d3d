import { axisLevels, linearScale } from './scale';

test.each([
  [1000, [0, 500, 1000]],
  [1001, [0, 500, 1000, 1500]],
  [4000, [0, 1000, 2000, 3000, 4000]],
  [4210, [0, 2000, 4000, 6000]],
  [2_500_000, [0, 1e6, 2e6, 3e6]],
])('an axis up to %i has round levels that reach it', (highest, levels) => {
  expect(axisLevels(highest)).toEqual(levels);
});

test('a scale maps in proportion, and a flat series to the middle', () => {
  expect(linearScale([0, 1000], [200, 0])(250)).toBe(150);
  expect(linearScale([6, 6], [20, 0])(6)).toBe(10);
});
