import { createBins, NOW_MS } from '@test/fixtures';

import { getStormLevel, interpolateKp } from './kp';
import { HOUR_MS } from '../time/duration';

test.each([
  [0, 0],
  [4.33, 0],
  [4.6, 0],
  [14 / 3, 1],
  [4.67, 1],
  [5.33, 1],
  [5.67, 2],
  [6.67, 3],
  [7.67, 4],
  [8.67, 4],
  [8.9, 4],
  [9, 5],
])('Kp %d is storm level %d', (kp, expectedLevel) => {
  expect(getStormLevel(kp)).toBe(expectedLevel);
});

describe('interpolateKp', () => {
  const bins = createBins([0, 3, 6]);

  test.each([
    [1.5, 0],
    [3, 1.5],
    [5.5, 4],
  ])('is linear between midpoints: hour %d has Kp %d', (hours, expectedKp) => {
    expect(interpolateKp(bins, NOW_MS + hours * HOUR_MS)).toBeCloseTo(expectedKp);
  });

  test('does not interpolate across a missing bin', () => {
    expect(interpolateKp([bins[0], bins[2]], NOW_MS + 6 * HOUR_MS)).toBe(6);
  });

  test('is null after the last bin', () => {
    expect(interpolateKp(bins, NOW_MS + 9 * HOUR_MS)).toBeNull();
  });
});
