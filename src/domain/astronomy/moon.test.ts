import { EDINBURGH, HOBART } from '@test/fixtures';

import { getMoonBrightLimbAngle, getMoonPhase, getMoonPhaseName } from './moon';
import { DAY_MS, HOUR_MS } from '../time/duration';

/** The new Moon of a total solar eclipse. */
const NEW_MOON_MS = Date.parse('2024-04-08T18:21Z');
const HOBART_EVENING_MS = Date.parse('2026-01-26T10:00Z');

test.each([0.05, 7, 15, 22, 29])('the age is %d days that long after a new Moon', (ageDays) => {
  expect(getMoonPhase(NEW_MOON_MS + ageDays * DAY_MS).ageDays).toBeCloseTo(ageDays, 2);
});

test('the age is a whole lunation just before a new Moon', () => {
  expect(getMoonPhase(NEW_MOON_MS - HOUR_MS).ageDays).toBeGreaterThan(29);
});

test('the Moon is full during a lunar eclipse', () => {
  expect(getMoonPhase(Date.parse('2025-03-14T06:55Z'))).toMatchObject({
    phaseAngleDeg: expect.closeTo(180, 1),
    illuminatedFraction: expect.closeTo(1, 3),
  });
});

test('the Moon is 53% lit and waxing on 26 January 2026', () => {
  const { illuminatedFraction, phaseAngleDeg } = getMoonPhase(HOBART_EVENING_MS);
  expect(illuminatedFraction).toBeCloseTo(0.53, 2);
  expect(phaseAngleDeg).toBeLessThan(180);
});

test('a waxing Moon is lit on the left in Hobart', () => {
  expect(Math.abs(getMoonBrightLimbAngle(HOBART, HOBART_EVENING_MS) - 270)).toBeLessThan(45);
});

test('a waxing Moon is lit on the right in Edinburgh', () => {
  const angleDeg = getMoonBrightLimbAngle(EDINBURGH, Date.parse('2026-01-26T18:00Z'));
  expect(Math.abs(angleDeg - 90)).toBeLessThan(45);
});

test.each([
  [2, 'New Moon'],
  [45, 'Waxing crescent'],
  [93, 'First quarter'],
  [135, 'Waxing gibbous'],
  [176, 'Full Moon'],
  [225, 'Waning gibbous'],
  [270, 'Last quarter'],
  [340, 'Waning crescent'],
  [358, 'New Moon'],
])('a phase angle of %d° is named %s', (phaseAngleDeg, expected) => {
  expect(getMoonPhaseName(phaseAngleDeg)).toBe(expected);
});
