import { getTrajectoryVectors, ROCKET_TRAJECTORIES } from './rockets';
import { getDistanceKm } from '../geo/greatCircle';
import { getVectorLength } from '../geo/vector';

function getFlight(id) {
  return ROCKET_TRAJECTORIES.find((flight) => flight.id === id);
}

test('bundles 12 distinct flights', () => {
  expect(new Set(ROCKET_TRAJECTORIES.map((flight) => flight.id)).size).toBe(12);
});

describe.each(ROCKET_TRAJECTORIES)('$name', ({ site, points, apogeeKm, modelled }) => {
  test('starts on the ground at its site', () => {
    expect(points[0]).toEqual({ t: 0, lat: site.lat, lon: site.lon, altKm: 0 });
  });

  test('peaks at the recorded apogee', () => {
    expect(Math.max(...points.map((point) => point.altKm))).toBe(apogeeKm);
  });

  test('lands at the modelled range', () => {
    expect(points.at(-1).altKm).toBe(0);
    expect(getDistanceKm(site, points.at(-1))).toBeCloseTo(modelled.rangeKm, 1);
  });
});

test.each([
  ['ici-2', 600],
  ['ici-4', 600],
  ['visions-2', 900],
])('the flight time of %s is within 10%% of the reported %i s', (id, reportedS) => {
  expect(Math.abs(getFlight(id).modelled.flightTimeS / reportedS - 1)).toBeLessThan(0.1);
});

test('scales an arc to Earth radii', () => {
  const radii = getTrajectoryVectors(getFlight('trice-2')).map(getVectorLength);
  expect(Math.max(...radii)).toBeCloseTo(1.1635, 3);
});
