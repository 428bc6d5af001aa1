import fc from 'fast-check';

import { rotateVector } from '@/domain/astronomy/frames';

import { convertFromWorldDirection, getJ2000ToWorldMatrix } from './localFrame';

const J2000_MS = Date.parse('2000-01-01T12:00Z');

test('the celestial pole stands as high as the latitude, also at the poles and the antimeridian', () => {
  const createAngle = (max) => fc.oneof(fc.constantFrom(-max, max), fc.integer({ min: -max, max }));
  fc.assert(
    fc.property(createAngle(90), createAngle(180), (lat, lon) => {
      const pole = rotateVector(getJ2000ToWorldMatrix({ lat, lon }, J2000_MS), [0, 0, 1]);
      expect(convertFromWorldDirection(pole).elevationDeg).toBeCloseTo(lat, 1);
    }),
  );
});
