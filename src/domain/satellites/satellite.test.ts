import fc from 'fast-check';

import { DECAYING_TLE, ISS_TLE } from '@test/elementSets';

import { createSatellites } from './satellite';
import { DAY_MS } from '../time/duration';

test.each([
  [14 * DAY_MS, 1],
  [14 * DAY_MS + 1, 0],
])('elements %i ms old give %i satellites', (ageMs, expectedCount) => {
  expect(createSatellites([ISS_TLE], ISS_TLE.epochUtc + ageMs)).toHaveLength(expectedCount);
});

test.each([
  [0, [40457, 25544]],
  [2, [25544]],
])('%i days after the last elements of a decaying satellite, shows %j', (dayCount, expected) => {
  const stableTle = {
    ...ISS_TLE,
    line1: ISS_TLE.line1.replace('14020.93268519', '15213.38588329'),
    epochUtc: DECAYING_TLE.epochUtc,
  };
  const satellites = createSatellites(
    [DECAYING_TLE, stableTle],
    DECAYING_TLE.epochUtc + dayCount * DAY_MS,
  );
  expect(satellites.map((satellite) => satellite.noradId)).toEqual(expected);
});

test('a malformed element set hides only itself', () => {
  const arbitraryLine = fc.string({ minLength: 69, maxLength: 69 });
  fc.assert(
    fc.property(arbitraryLine, arbitraryLine, (line1, line2) => {
      const satellites = createSatellites(
        [{ ...ISS_TLE, noradId: 1, line1, line2 }, ISS_TLE],
        ISS_TLE.epochUtc,
      );
      expect(satellites.map((satellite) => satellite.noradId)).toEqual([25544]);
    }),
  );
});

test('accepts an Alpha-5 catalogue number', () => {
  const [line1, line2] = [ISS_TLE.line1, ISS_TLE.line2].map((line) =>
    line.replace('25544', 'A0001'),
  );
  const satellites = createSatellites(
    [{ ...ISS_TLE, noradId: 100001, line1, line2 }],
    ISS_TLE.epochUtc,
  );
  expect(satellites).toMatchObject([{ noradId: 100001 }]);
});

test('hides a satellite whose drag term makes the orbit diverge', () => {
  const tle = { ...ISS_TLE, line1: ISS_TLE.line1.replace(' 18200-3', '-30000-0') };
  expect(createSatellites([tle], ISS_TLE.epochUtc + 8 * DAY_MS)).toEqual([]);
});
