import { toRadians } from '@/domain/geo/angles';
import { getAngleBetween } from '@/domain/geo/vector';
import { EDINBURGH } from '@test/fixtures';

import { computeSkyBodies, getDrawnRadiusRad } from './skyBodies';

const WIDE_VIEW_RADIANS_PER_POINT = 0.002;
const LUXOR = { lat: 25.7, lon: 32.64 };

function measureDiscs(observer, timeIso) {
  const bodies = computeSkyBodies(observer, Date.parse(timeIso));
  return {
    separationRad: toRadians(getAngleBetween(bodies.sun.direction, bodies.moon.direction)),
    sunRadiusRad: getDrawnRadiusRad('sun', bodies, WIDE_VIEW_RADIANS_PER_POINT),
    moonRadiusRad: getDrawnRadiusRad('moon', bodies, WIDE_VIEW_RADIANS_PER_POINT),
  };
}

test('the Moon covers the Sun during the total eclipse of 2 August 2027 at Luxor', () => {
  const { separationRad, sunRadiusRad, moonRadiusRad } = measureDiscs(LUXOR, '2027-08-02T10:05Z');
  expect(moonRadiusRad).toBeGreaterThan(separationRad + sunRadiusRad);
});

test('the enlarged discs do not overlap at an ordinary new Moon', () => {
  const { separationRad, sunRadiusRad, moonRadiusRad } = measureDiscs(
    EDINBURGH,
    '2027-03-08T12:00Z',
  );
  expect(sunRadiusRad + moonRadiusRad).toBeLessThanOrEqual(separationRad);
});
