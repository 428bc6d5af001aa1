import { NOW_MS } from '@test/fixtures';

import { formatBzEffect, formatSolarWindAge, formatSolarWindReadings } from './solarWindText';
import { HOUR_MS } from '../time/duration';

const SOLAR_WIND = {
  measuredUtc: NOW_MS,
  fetchedAt: NOW_MS,
  bzNt: -8.4,
  speedKmPerS: 612,
  densityPerCm3: 7.1,
};

test('the speed is in miles per second for imperial units', () => {
  const [, speed] = formatSolarWindReadings(SOLAR_WIND, 'imperial');
  expect(speed).toMatchObject({ valueText: '380', unit: 'mi/s', rating: 'Fast' });
});

test.each([
  [-8, 650, 20, ['Southward', 'Fast', 'Dense']],
  [0, 400, 5, ['Neutral', 'Typical', 'Typical']],
  [6, 300, 0, ['Northward', 'Slow', 'Thin']],
  [null, null, null, ['No reading', 'No reading', 'No reading']],
])('Bz %p, speed %p and density %p are rated %p', (bzNt, speedKmPerS, densityPerCm3, expected) => {
  const solarWind = { ...SOLAR_WIND, bzNt, speedKmPerS, densityPerCm3 };
  expect(formatSolarWindReadings(solarWind, 'metric').map(({ rating }) => rating)).toEqual(
    expected,
  );
});

test.each([
  [-15, 'points strongly south'],
  [-5, 'points south'],
  [0, 'near neutral'],
  [5, 'points north'],
  [null, 'unknown'],
])('the effect of Bz %p says "%s"', (bzNt, expected) => {
  expect(formatBzEffect(bzNt)).toContain(expected);
});

test.each([
  [0.5, null],
  [2.5, '2 h old'],
  [75, '3 days old'],
  [-5, 'Age unknown'],
])('a measurement from %p hours ago has the age text %p', (ageHours, expected) => {
  expect(formatSolarWindAge(SOLAR_WIND, NOW_MS + ageHours * HOUR_MS)).toBe(expected);
});
