import { BLUFFTON, DECAYING_TLE, GEOSYNCHRONOUS_TLE, ISS_TLE } from '@test/elementSets';
import { HOBART } from '@test/fixtures';

import { getSatelliteState, listSatellitesAboveHorizon, writeSatelliteStates } from './positions';
import { createSatellites } from './satellite';
import { convertToGeoPosition, getVectorLength } from '../geo/vector';
import { DAY_MS } from '../time/duration';

const [iss, decaying, geosynchronous] = [ISS_TLE, DECAYING_TLE, GEOSYNCHRONOUS_TLE].flatMap((tle) =>
  createSatellites([tle], tle.epochUtc),
);
const EXAMPLE_MS = Date.parse('2014-01-23T11:18:07Z');
const AFTER_DECAY_MS = DECAYING_TLE.epochUtc + 2 * DAY_MS;

test('matches the subpoint from Skyfield', () => {
  expect(getSatelliteState(iss, EXAMPLE_MS)).toMatchObject({
    lat: expect.closeTo(50.2437, 2),
    lon: expect.closeTo(-86.3898, 2),
  });
});

test('gives a geosynchronous satellite its textbook altitude and speed', () => {
  expect(getSatelliteState(geosynchronous, GEOSYNCHRONOUS_TLE.epochUtc)).toMatchObject({
    altitudeKm: expect.closeTo(35_786, -2),
    speedKmPerS: expect.closeTo(3.075, 2),
  });
});

test('matches the look angles from Skyfield', () => {
  expect(listSatellitesAboveHorizon([iss], BLUFFTON, EXAMPLE_MS)).toMatchObject([
    { azimuthDeg: expect.closeTo(350.256, 1), elevationDeg: expect.closeTo(16.276, 1) },
  ]);
});

test('omits a satellite below the horizon', () => {
  expect(listSatellitesAboveHorizon([iss], HOBART, EXAMPLE_MS)).toEqual([]);
});

test.each([
  ['2014-01-23T06:26:58Z', false],
  ['2014-01-23T12:56:27Z', true],
])('at %s isSunlit is %s', (time, expected) => {
  expect(getSatelliteState(iss, Date.parse(time)).isSunlit).toBe(expected);
});

test('writes Earth-fixed positions in Earth radii', () => {
  const positions = new Float32Array(3);
  writeSatelliteStates([iss], EXAMPLE_MS, positions, new Float32Array(positions.length));
  expect(convertToGeoPosition(positions).lon).toBeCloseTo(-86.3898, 2);
  expect(getVectorLength(positions)).toBeCloseTo(1.065, 2);
});

test('moves only a decayed satellite to the centre of the Earth', () => {
  const positions = new Float32Array(6).fill(1);
  writeSatelliteStates(
    [decaying, iss],
    AFTER_DECAY_MS,
    positions,
    new Float32Array(positions.length),
  );
  expect(getVectorLength(positions.subarray(0, 3))).toBe(0);
  expect(getVectorLength(positions.subarray(3))).toBeCloseTo(1.06, 1);
});

test('gives a decayed satellite no state', () => {
  expect(getSatelliteState(decaying, AFTER_DECAY_MS)).toBeNull();
});

test('writes the inertial velocity, which for a circular orbit is 1 / sqrt(radius)', () => {
  const velocities = new Float32Array(3);
  writeSatelliteStates(
    [geosynchronous],
    GEOSYNCHRONOUS_TLE.epochUtc,
    new Float32Array(3),
    velocities,
  );
  expect(getVectorLength(velocities)).toBeCloseTo(1 / Math.sqrt(6.618), 3);
});
