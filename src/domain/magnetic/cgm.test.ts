import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';
import { LONGYEARBYEN, TROMSO } from '@test/fixtures';

import { convertFromCgmPosition, convertToCgmPosition } from './cgm';
import { getMagneticEpoch } from './epoch';
import {
  getCgmLongitude,
  getMagneticLocalTime,
  getSunMagneticLongitude,
} from './magneticLocalTime';
import { getDistanceKm } from '../geo/greatCircle';
import { convertToGeoPosition } from '../geo/vector';

const arbitraryYear = fc.integer({ min: 1900, max: 2040 });

test.each([
  [{ lat: 60, lon: 0 }, 57.63, 80.26],
  [{ lat: -60, lon: 140 }, -73.14, -133.89],
])('%o has its AACGM-v2 coordinates for 2020', (position, cgmLat, cgmLon) => {
  expect(convertToCgmPosition(position, 2020)).toEqual({
    cgmLat: expect.closeTo(cgmLat, 1),
    cgmLon: expect.closeTo(cgmLon, 1),
  });
});

test.each([
  [1900, 78.61, -68.79],
  [1950, 78.47, -68.85],
  [2025, 80.79, -72.76],
])('the dipole pole of %d is at its published position', (year, lat, lon) => {
  expect(convertToGeoPosition(getMagneticEpoch(year).axes.z)).toEqual({
    lat: expect.closeTo(lat, 1),
    lon: expect.closeTo(lon, 1),
  });
});

test('a year between two IGRF epochs is interpolated', () => {
  const [start, between, end] = [2020, 2022, 2025].map(
    (year) => convertToCgmPosition(TROMSO, year).cgmLon,
  );
  expect((between - start) / (end - start)).toBeCloseTo(0.4, 1);
});

test('years after 2030 keep the field of 2030', () => {
  expect(convertToCgmPosition(TROMSO, 2045)).toEqual(convertToCgmPosition(TROMSO, 2030));
});

test('every position has finite CGM coordinates', () => {
  fc.assert(
    fc.property(arbitraryPosition, arbitraryYear, (position, year) => {
      const { cgmLat, cgmLon } = convertToCgmPosition(position, year);
      expect(Math.abs(cgmLat)).toBeLessThanOrEqual(90);
      expect(Math.abs(cgmLon)).toBeLessThanOrEqual(180);
    }),
  );
});

test('a round trip poleward of 30° CGM returns within 2 km', () => {
  fc.assert(
    fc.property(arbitraryPosition, arbitraryYear, (position, year) => {
      const cgmPosition = convertToCgmPosition(position, year);
      fc.pre(Math.abs(cgmPosition.cgmLat) >= 30);
      expect(getDistanceKm(convertFromCgmPosition(cgmPosition, year), position)).toBeLessThan(2);
    }),
  );
});

test('magnetic noon in Longyearbyen is at about 08:50 UTC', () => {
  const sunMagneticLon = getSunMagneticLongitude(Date.parse('2009-12-24T08:50Z'), 2009);
  const { cgmLon } = convertToCgmPosition(LONGYEARBYEN, 2009);
  expect(getMagneticLocalTime(cgmLon, sunMagneticLon)).toBeCloseTo(12, 0);
});

test('magnetic dusk is 90° east of the Sun, across the antimeridian too', () => {
  expect(getCgmLongitude(18, 150)).toBe(-120);
  expect(getMagneticLocalTime(-120, 150)).toBe(18);
});
