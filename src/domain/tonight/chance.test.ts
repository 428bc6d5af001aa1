import { HOBART, TROMSO } from '@test/fixtures';

import { estimateAurora, getAuroraChance } from './chance';

/** At Kp 3.5 and 22 MLT the Zhang-Paxton band runs from 59.46° to 81.62°. */
function getChance(cgmLat, sunElevationDeg) {
  const conditions = { cgmPosition: { cgmLat, cgmLon: 0 }, mltHours: 22, sunElevationDeg };
  return estimateAurora(conditions, 3.5).chance;
}

test.each([
  [59.6, 'high'],
  [59.3, 'fair'],
  [55.6, 'fair'],
  [55.3, 'low'],
  [53.6, 'low'],
  [53.3, 'none'],
  [85.5, 'fair'],
  [87.5, 'low'],
  [87.8, 'none'],
  [-57, 'fair'],
  [0, 'none'],
])('in darkness the chance at %d° CGM is %s', (cgmLat, expected) => {
  expect(getChance(cgmLat, -12.1)).toBe(expected);
});

test.each([
  [65, 'fair'],
  [57, 'low'],
  [54, 'none'],
])('in nautical twilight the chance at %d° CGM drops to %s', (cgmLat, expected) => {
  expect([getChance(cgmLat, -6.1), getChance(cgmLat, -11.9)]).toEqual([expected, expected]);
});

test('there is no chance inside the band with the Sun above −6°', () => {
  expect(getChance(65, -5.9)).toBe('none');
});

test.each([
  ['Tromsø on a quiet winter night', 'high', TROMSO, '2026-12-21T22:00Z', 0],
  ['Tromsø under the midnight sun', 'none', TROMSO, '2026-06-21T22:00Z', 4],
  ['Hobart in a storm', 'high', HOBART, '2026-06-21T13:00Z', 7],
  ['Hobart on a quiet night', 'none', HOBART, '2026-06-21T13:00Z', 1],
])('the chance in %s is %s', (_name, expected, position, time, kp) => {
  expect(getAuroraChance(position, Date.parse(time), kp)).toBe(expected);
});

test.each([
  ['lat', { lat: NaN, lon: 19 }, 0, 3],
  ['timeMs', TROMSO, NaN, 3],
  ['kp', TROMSO, 0, NaN],
])('a %s of NaN throws instead of giving no chance', (name, position, timeMs, kp) => {
  expect(() => getAuroraChance(position, timeMs, kp)).toThrow(`${name} must be finite, but is NaN`);
});
