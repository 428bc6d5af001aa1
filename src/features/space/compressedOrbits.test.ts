import { getOrbitPoint } from './compressedOrbits';

test('the point opposite the periapsis of an orbit with eccentricity 0.5 is three times as far', () => {
  const periapsis = { position: [1, 0, 0], velocity: [0, Math.sqrt(1.5), 0] };
  expect(getOrbitPoint(periapsis, [-7, 0, 2])).toEqual(
    [-3, 0, 0].map((value) => expect.closeTo(value)),
  );
});
