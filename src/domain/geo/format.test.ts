import { formatCompassPoint, formatDistance, formatPosition } from './format';

test('names the hemispheres of a position', () => {
  expect(formatPosition({ lat: -54.8, lon: -68.303 })).toBe('54.80° S, 68.30° W');
});

test('converts a distance to miles for imperial units', () => {
  expect(formatDistance(1609.344, 'imperial')).toBe('1,000 mi');
});

test.each([
  [24, 'NNE'],
  [359, 'N'],
  [-90, 'W'],
])('azimuth %d is compass point %s', (azimuthDeg, expected) => {
  expect(formatCompassPoint(azimuthDeg)).toBe(expected);
});
