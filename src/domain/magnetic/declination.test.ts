import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';
import { TROMSO } from '@test/fixtures';

import { getMagneticDeclination } from './declination';

test.each([
  ['Tromsø', 11.3, TROMSO],
  ['Reykjavík', -11.0, { lat: 64.15, lon: -21.94 }],
])('the declination in %s is %d°', (_name, expected, position) => {
  const declinationDeg = getMagneticDeclination(position, Date.parse('2027-01-01'));
  expect(declinationDeg).toBeCloseTo(expected, 1);
});

test('the declination is finite at any position, also for dates outside the model', () => {
  const arbitraryYear = fc.integer({ min: 1970, max: 2100 });
  fc.assert(
    fc.property(arbitraryPosition, arbitraryYear, (position, year) => {
      expect(Math.abs(getMagneticDeclination(position, Date.UTC(year, 0)))).toBeLessThanOrEqual(
        180,
      );
    }),
  );
});
