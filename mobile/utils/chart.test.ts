import fc from 'fast-check';
import { gridValues, smoothPath } from './chart';

const scores = fc.array(fc.integer({ min: 0, max: 1000 }), { minLength: 2, maxLength: 13 });

test('grid lines are round', () => {
  expect(gridValues([771, 824])).toEqual([760, 780, 800, 820, 840]);
  expect(gridValues([1000, 1000])).toEqual([995, 1000]);
  expect(gridValues([-24, -18])).toEqual([-25, -20, -15]);
});

test('the grid encloses every score and stays on the scale', () => {
  fc.assert(
    fc.property(scores, (values) => {
      const grid = gridValues(values);
      const [low, high] = [Math.min(...grid), Math.max(...grid)];
      return (
        low >= 0 &&
        high <= 1000 &&
        low < high &&
        values.every((value) => value >= low && value <= high)
      );
    }),
    { seed: 1 },
  );
});

test('the curve never leaves the range of the two points that it joins', () => {
  fc.assert(
    fc.property(scores, (values) => {
      const segments = smoothPath(values.map((y, index) => ({ x: index * 30, y })))
        .split('C')
        .slice(1);
      return segments.every((segment, index) => {
        const ends = values.slice(index, index + 2);
        const heights = segment
          .split(' ')
          .map(Number)
          .filter((_, position) => position % 2 === 1);
        return heights.every((y) => y >= Math.min(...ends) && y <= Math.max(...ends));
      });
    }),
    { seed: 1 },
  );
});
