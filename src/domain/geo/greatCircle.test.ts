import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';

import { getBearing, getDestination, getDistanceKm } from './greatCircle';

test('the distance from the equator to a pole is a quarter of the circumference', () => {
  expect(getDistanceKm({ lat: 0, lon: 20 }, { lat: 90, lon: 0 })).toBeCloseTo(10_008, 0);
});

test('the bearing across the antimeridian is the short way round', () => {
  expect(getBearing({ lat: 0, lon: 179 }, { lat: 0, lon: -179 })).toBeCloseTo(90);
});

test('a destination lies at the requested bearing and distance, from the poles too', () => {
  const bearings = fc.integer({ min: 1, max: 359 });
  const distances = fc.integer({ min: 1, max: 15_000 });
  fc.assert(
    fc.property(arbitraryPosition, bearings, distances, (start, bearingDeg, distanceKm) => {
      const destination = getDestination(start, bearingDeg, distanceKm);
      expect(getBearing(start, destination)).toBeCloseTo(bearingDeg, 4);
      expect(getDistanceKm(start, destination)).toBeCloseTo(distanceKm, 4);
    }),
  );
});
