import { EDINBURGH, HOBART, LONGYEARBYEN, TROMSO } from '@test/fixtures';

import { computeOval } from './oval';
import { findNearestEdge, getVisibilityStatus } from './visibility';
import { formatCompassPoint } from '../geo/format';
import { getBearing, getDestination } from '../geo/greatCircle';

const PARIS = { lat: 48.86, lon: 2.35 };
const parameters = {
  model: 'kpBoundary',
  kp: 3,
  timeMs: Date.parse('2027-01-10T22:00Z'),
  epochYear: 2027,
};
const oval = computeOval(parameters);

test.each([
  ['Tromsø, inside the band,', 'overhead', TROMSO],
  ['Longyearbyen, poleward of it,', 'onHorizon', LONGYEARBYEN],
  ['Oslo, equatorward of it,', 'onHorizon', { lat: 59.91, lon: 10.75 }],
  ['Paris', 'notVisible', PARIS],
  ['Singapore', 'notVisible', { lat: 1.35, lon: 103.82 }],
  ['Syowa Station in Antarctica', 'overhead', { lat: -69, lon: 39.58 }],
])('near magnetic midnight at Kp 3, %s is %s', (_name, expected, position) => {
  expect(getVisibilityStatus(oval, position)).toBe(expected);
});

test.each([
  [1160, 'onHorizon'],
  [1190, 'notVisible'],
])('a station %d km from the edge is %s', (distanceKm, expected) => {
  const nearestEdge = findNearestEdge(oval, PARIS);
  const edge = getDestination(PARIS, nearestEdge.bearingDeg, nearestEdge.distanceKm);
  const position = getDestination(edge, getBearing(edge, PARIS), distanceKm);
  expect(getVisibilityStatus(oval, position)).toBe(expected);
});

test('the nearest edge is where the oval comes overhead', () => {
  const { bearingDeg, distanceKm } = findNearestEdge(oval, PARIS);
  const statuses = [-10, 10].map((offsetKm) =>
    getVisibilityStatus(oval, getDestination(PARIS, bearingDeg, distanceKm + offsetKm)),
  );
  expect(statuses).toEqual(['onHorizon', 'overhead']);
});

test('the nearest edge is south of Hobart', () => {
  expect(formatCompassPoint(findNearestEdge(oval, HOBART).bearingDeg)).toMatch(/^(S|SSE|SSW)$/);
});

test('the field of 1900 brings the oval nearer to Edinburgh', () => {
  const earlier = findNearestEdge(computeOval({ ...parameters, epochYear: 1900 }), EDINBURGH);
  expect(findNearestEdge(oval, EDINBURGH).distanceKm - earlier.distanceKm).toBeGreaterThan(100);
});
