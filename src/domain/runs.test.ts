import { findRuns } from './runs';

test('findRuns groups consecutive matches, including those at both ends', () => {
  expect(findRuns([1, 2, 0, 0, 3, 0, 4], (value) => value > 0)).toEqual([[1, 2], [3], [4]]);
});
