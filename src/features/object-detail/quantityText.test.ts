import {
  formatDeclination,
  formatDuration,
  formatLongDistance,
  formatRightAscension,
  formatRoughDistance,
  formatStarColor,
} from './quantityText';

test.each([
  [279.2347, '18h 36m 56s'],
  [14.9999, '1h 00m 00s'],
  [359.9999, '0h 00m 00s'],
])('a right ascension of %d° reads %s', (raDeg, expected) => {
  expect(formatRightAscension(raDeg)).toBe(expected);
});

test.each([
  [38.7837, '+38° 47′ 01″'],
  [-0.2991, '−0° 17′ 57″'],
  [9.99999, '+10° 00′ 00″'],
])('a declination of %d° reads %s', (decDeg, expected) => {
  expect(formatDeclination(decDeg)).toBe(expected);
});

test.each([
  [1282, '1.3 s'],
  [499_000, '8 min 19 s'],
  [86_164_000, '23 h 56 min'],
])('%d ms reads %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [384_400, 'metric', '384,400 km'],
  [149_597_871, 'imperial', '93.0 million mi'],
])('%d km in %s units reads %s', (distanceKm, units, expected) => {
  expect(formatLongDistance(distanceKm, units)).toBe(expected);
});

test('an estimated distance has two significant digits in the user’s units', () => {
  expect(formatRoughDistance(1040, 'imperial')).toBe('about 650 mi');
});

test.each([
  ['Rigel', -0.03, 'Blue-white'],
  ['Capella', 0.8, 'Yellow'],
  ['Betelgeuse', 1.85, 'Orange-red'],
])('%s, with B−V %d, is %s', (_name, colorIndex, expected) => {
  expect(formatStarColor(colorIndex)).toBe(expected);
});
