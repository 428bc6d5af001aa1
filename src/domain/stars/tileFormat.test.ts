import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';

import { findTileIndex, getTilePlane } from './cubeGrid';
import { decodeStarRecord, encodeStarRecord, STAR_LEVELS } from './tileFormat';
import { convertToUnitVector, getAngleBetween } from '../geo/vector';

function encodeAndDecode(star, gridSize = 2) {
  const plane = getTilePlane(gridSize, findTileIndex(gridSize, star.direction));
  return decodeStarRecord(plane, Uint16Array.from(encodeStarRecord(plane, star)), 0);
}

test('keeps any direction to 2.5 arcseconds', () => {
  fc.assert(
    fc.property(arbitraryPosition, fc.constantFrom(...STAR_LEVELS), (position, { gridSize }) => {
      const direction = convertToUnitVector(position);
      const decoded = encodeAndDecode({ direction, mag: 9 }, gridSize);
      expect(getAngleBetween(direction, decoded.direction) * 3600).toBeLessThan(2.5);
    }),
  );
});

test('keeps the magnitude and the colour', () => {
  const values = { mag: 11.25, colorIndex: -0.25 };
  expect(encodeAndDecode({ direction: [1, 0, 0], ...values })).toMatchObject(values);
});

test('keeps an unknown colour unknown', () => {
  expect(encodeAndDecode({ direction: [1, 0, 0], mag: 9 }).colorIndex).toBeUndefined();
});

test('clamps the colour of a very red star', () => {
  expect(encodeAndDecode({ direction: [1, 0, 0], mag: 9, colorIndex: 5 }).colorIndex).toBeCloseTo(
    3.47,
  );
});
