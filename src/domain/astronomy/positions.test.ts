import { Equator, Horizon, Observer } from 'astronomy-engine';
import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';
import { NOW_MS, TROMSO } from '@test/fixtures';

import { CELESTIAL_BODIES, getBodyName } from './celestialBody';
import { convertToJ2000Vector, getJ2000ToEarthFixedMatrix, rotateVector } from './frames';
import { getBodyEphemeris, getHorizontalPosition } from './positions';
import { getHeliocentricState } from './solarSystem';
import { getNearestSolarMidnight, getSubsolarPosition, getSunElevation } from './sun';
import { getTwilightPhase } from './twilight';
import { convertToGeoPosition, getVectorLength } from '../geo/vector';
import { MINUTE_MS } from '../time/duration';

const arbitraryTime = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2050, 0) });

describe('the low-precision Sun', () => {
  test('is over the Tropic of Cancer at the June solstice', () => {
    expect(getSubsolarPosition(Date.parse('2024-06-20T20:51Z')).lat).toBeCloseTo(23.44, 1);
  });

  test('crosses Greenwich 16.4 minutes before noon in early November', () => {
    expect(getSubsolarPosition(Date.parse('2026-11-03T12:00Z')).lon).toBeCloseTo(-16.4 / 4, 1);
  });

  test('is within 0.02° of the full ephemeris', () => {
    fc.assert(
      fc.property(arbitraryPosition, arbitraryTime, (position, timeMs) => {
        const expected = getHorizontalPosition('sun', position, timeMs).elevationDeg;
        expect(Math.abs(getSunElevation(position, timeMs) - expected)).toBeLessThan(0.02);
      }),
    );
  });

  test('has its lower transit at 18:00 UTC on 90° E when the equation of time is zero', () => {
    const midnightMs = getNearestSolarMidnight(
      { lat: 60, lon: 90 },
      Date.parse('2026-04-15T09:00Z'),
    );
    expect(Math.abs(midnightMs - Date.parse('2026-04-15T18:00Z'))).toBeLessThan(MINUTE_MS);
  });
});

test.each([
  [0, 'day'],
  [-1, 'civil'],
  [-7, 'nautical'],
  [-13, 'astronomical'],
  [-19, 'night'],
])('a Sun at %d° gives the twilight phase %s', (elevationDeg, expected) => {
  expect(getTwilightPhase(elevationDeg)).toBe(expected);
});

describe('getHorizontalPosition', () => {
  test('places Venus in the west-south-west of Washington on 10 April 1987', () => {
    const washington = { lat: 38.9214, lon: -77.0656 };
    expect(getHorizontalPosition('venus', washington, Date.parse('1987-04-10T19:21Z'))).toEqual({
      azimuthDeg: expect.closeTo(248.03, 1),
      elevationDeg: expect.closeTo(15.12, 1),
    });
  });

  test('agrees with the topocentric elevation of astronomy-engine for every body', () => {
    const arbitraryBody = fc.constantFrom(...CELESTIAL_BODIES);
    fc.assert(
      fc.property(arbitraryBody, arbitraryPosition, arbitraryTime, (body, position, timeMs) => {
        const [date, observer] = [new Date(timeMs), new Observer(position.lat, position.lon, 0)];
        const { ra, dec } = Equator(getBodyName(body), date, observer, true, true);
        const { elevationDeg } = getHorizontalPosition(body, position, timeMs);
        expect(Math.abs(elevationDeg - Horizon(date, observer, ra, dec).altitude)).toBeLessThan(
          0.01,
        );
      }),
    );
  });

  test('places Polaris within a degree of the latitude', () => {
    const { elevationDeg } = getHorizontalPosition({ raDeg: 37.95, decDeg: 89.26 }, TROMSO, NOW_MS);
    expect(Math.abs(elevationDeg - TROMSO.lat)).toBeLessThan(1);
  });
});

test('the J2000 to Earth-fixed matrix precesses Theta Persei by 0.12° in 29 years', () => {
  const matrix = getJ2000ToEarthFixedMatrix(Date.parse('2028-11-13T04:34Z'));
  const vector = rotateVector(matrix, convertToJ2000Vector({ raDeg: 41.0541, decDeg: 49.2278 }));
  expect(convertToGeoPosition(vector).lat).toBeCloseTo(49.3485, 2);
});

test('the ephemeris of Mars matches its close approach of 2003', () => {
  expect(getBodyEphemeris('mars', Date.parse('2003-08-27T09:51Z'))).toEqual({
    raDeg: expect.closeTo(339.7, 0),
    decDeg: expect.closeTo(-15.7, 0),
    distanceKm: expect.closeTo(55_758_000, -5),
    magnitude: expect.closeTo(-2.9, 1),
  });
});

test('Earth is 0.9833 AU from the Sun at perihelion', () => {
  const vector = getHeliocentricState('earth', Date.parse('2024-01-03T00:39Z')).position;
  expect(getVectorLength(vector)).toBeCloseTo(0.9833, 3);
});

test('the state of Mercury gives its semi-major axis by the vis-viva equation', () => {
  const { position, velocity } = getHeliocentricState('mercury', NOW_MS);
  expect(1 / (2 / getVectorLength(position) - getVectorLength(velocity) ** 2)).toBeCloseTo(
    0.3871,
    3,
  );
});
