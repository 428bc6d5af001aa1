import fc from 'fast-check';

import { layOutDialLabels, MARKER_RADIUS } from './dialLayout';
import { projectDirection } from './plotGeometry';

const SMALLEST_HORIZON_RADIUS = 81;

const arbitraryAzimuth = fc.integer({ min: 0, max: 359 });
const arbitraryDirection = fc.record({
  azimuthDeg: arbitraryAzimuth,
  elevationDeg: fc.integer({ min: -90, max: 90 }),
});
const arbitrarySnapshot = fc.record({
  sun: arbitraryDirection,
  moon: arbitraryDirection,
  aurora: arbitraryAzimuth.map((bearingDeg) => ({
    band: null,
    nearestEdge: { bearingDeg, distanceKm: 1500 },
  })),
});

test.each([
  ['north at the top', 0, 0, 0, -100],
  ['east on the right', 90, 0, 100, 0],
  ['the zenith at the centre', 123, 90, 0, 0],
  ['a direction below the horizon on the rim', 180, -40, 0, 100],
])('the plot has %s', (_description, azimuthDeg, elevationDeg, x, y) => {
  expect(projectDirection({ azimuthDeg, elevationDeg }, 100)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('no label overlaps a marker or another label on the smallest dial', () => {
  fc.assert(
    fc.property(arbitrarySnapshot, (snapshot) => {
      const labels = layOutDialLabels(snapshot, SMALLEST_HORIZON_RADIUS, 'metric');
      const markers = [snapshot.sun, snapshot.moon].map((direction) => ({
        ...projectDirection(direction, SMALLEST_HORIZON_RADIUS),
        radius: MARKER_RADIUS,
      }));
      labels.forEach((label, index) => {
        for (const other of [...markers, ...labels.slice(0, index)]) {
          const distance = Math.hypot(label.x - other.x, label.y - other.y);
          expect(distance).toBeGreaterThanOrEqual(label.radius + other.radius);
        }
      });
    }),
  );
});

test('a full-size dial always labels the Sun, the Moon and the pointer', () => {
  fc.assert(
    fc.property(arbitrarySnapshot, (snapshot) => {
      const titles = layOutDialLabels(snapshot, 120, 'metric').map(({ title }) => title);
      expect(titles.slice(0, 3)).toEqual(['Sun', 'Moon', 'Oval']);
    }),
  );
});
