import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';
import { BLUFFTON, DECAYING_TLE, GEOSYNCHRONOUS_TLE, ISS_TLE } from '@test/elementSets';
import { FAIRBANKS, LONGYEARBYEN, TROMSO } from '@test/fixtures';

import { findNextPass } from './passes';
import { listSatellitesAboveHorizon } from './positions';
import { createSatellites } from './satellite';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/duration';

const [iss, decaying, geosynchronous] = [ISS_TLE, DECAYING_TLE, GEOSYNCHRONOUS_TLE].flatMap((tle) =>
  createSatellites([tle], tle.epochUtc),
);
const PERTH = { lat: -31.95, lon: 115.86 };

function parseExampleTime(time) {
  return Date.parse(`2014-01-23T${time}Z`);
}

test.each([
  ['06:00', '06:26:58'],
  ['12:00', '12:56:27'],
])('after %s, peaks at %s as in Skyfield', (start, expected) => {
  const { peak } = findNextPass(iss, BLUFFTON, parseExampleTime(start));
  expect(Math.abs(peak.timeMs - parseExampleTime(expected))).toBeLessThan(2 * SECOND_MS);
});

test('rises and sets on the horizon', () => {
  const onHorizon = { elevationDeg: expect.closeTo(0, 0) };
  expect(findNextPass(iss, BLUFFTON, parseExampleTime('06:00'))).toMatchObject({
    rise: onHorizon,
    set: onHorizon,
  });
});

test('peaks at the zenith for an observer on the ground track', () => {
  const { peak } = findNextPass(iss, { lat: 50.2437, lon: -86.3898 }, parseExampleTime('11:00'));
  expect(peak.elevationDeg).toBeCloseTo(90, 0);
});

test.each([
  ['inEarthShadow', 'after midnight', BLUFFTON, '06:00'],
  ['visible', 'before dawn', BLUFFTON, '11:00'],
  ['skyTooBright', 'at sunrise', BLUFFTON, '12:00'],
  ['tooLow', 'in the Arctic', TROMSO, '00:00'],
])('a pass is %s %s', (expected, _, observer, start) => {
  expect(findNextPass(iss, observer, parseExampleTime(start)).visibility).toBe(expected);
});

test('a pass in progress has no rise', () => {
  expect(findNextPass(iss, BLUFFTON, parseExampleTime('06:26'))).toMatchObject({
    kind: 'pass',
    rise: null,
  });
});

test('the ISS never rises on Svalbard', () => {
  expect(findNextPass(iss, LONGYEARBYEN, ISS_TLE.epochUtc)).toEqual({ kind: 'neverRises' });
});

test.each([
  ['neverRises', FAIRBANKS],
  ['alwaysUp', PERTH],
])('the search for a geosynchronous satellite ends with %s', (kind, observer) => {
  expect(findNextPass(geosynchronous, observer, Date.parse('2021-02-13'))).toEqual({ kind });
});

test('a decayed satellite never rises', () => {
  expect(findNextPass(decaying, BLUFFTON, DECAYING_TLE.epochUtc + 2 * DAY_MS)).toEqual({
    kind: 'neverRises',
  });
});

test('skips no pass that a scan of every minute finds', () => {
  const times = Array.from({ length: 720 }, (_, minute) => ISS_TLE.epochUtc + minute * MINUTE_MS);
  fc.assert(
    fc.property(arbitraryPosition, (observer) => {
      const firstUpMs = times.find(
        (timeMs) => listSatellitesAboveHorizon([iss], observer, timeMs).length > 0,
      );
      fc.pre(firstUpMs > ISS_TLE.epochUtc);
      const { rise } = findNextPass(iss, observer, ISS_TLE.epochUtc);
      expect(Math.abs(firstUpMs - rise.timeMs)).toBeLessThanOrEqual(MINUTE_MS);
    }),
    { numRuns: 30 },
  );
});
