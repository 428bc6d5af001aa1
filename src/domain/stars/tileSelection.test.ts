import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';

import { findTileIndex } from './cubeGrid';
import { STAR_LEVELS } from './tileFormat';
import { selectStarTiles } from './tileSelection';
import { getDestination } from '../geo/greatCircle';
import { convertToUnitVector } from '../geo/vector';

const aspectRatio = 320 / 568;
const KM_PER_DEGREE = 111.19;
const arbitraryFieldOfView = fc.integer({ min: 1, max: 80 });

function selectTilesAt(position, fieldOfViewDeg) {
  return selectStarTiles({ direction: convertToUnitVector(position), fieldOfViewDeg, aspectRatio });
}

test.each([
  [110, []],
  [70, [0]],
  [30, [0, 1]],
  [15, [0, 1, 2]],
  [5, [0, 1, 2, 3]],
])('a %i° view uses the levels %j', (fieldOfViewDeg, expected) => {
  const levels = selectTilesAt({ lat: 24, lon: 57 }, fieldOfViewDeg).map((tile) => tile.level);
  expect([...new Set(levels)]).toEqual(expected);
});

test('covers the corners of the screen at any roll angle', () => {
  fc.assert(
    fc.property(
      arbitraryPosition,
      arbitraryFieldOfView,
      fc.nat(359),
      (center, fieldOfViewDeg, rollDeg) => {
        const cornerDeg = Math.hypot(fieldOfViewDeg, fieldOfViewDeg * aspectRatio) / 2;
        const corner = convertToUnitVector(
          getDestination(center, rollDeg, cornerDeg * KM_PER_DEGREE),
        );
        const tiles = selectTilesAt(center, fieldOfViewDeg);
        const { level } = tiles.at(-1);
        const tileIndex = findTileIndex(STAR_LEVELS[level].gridSize, corner);
        expect(tiles).toContainEqual(expect.objectContaining({ level, tileIndex }));
      },
    ),
    { numRuns: 500 },
  );
});
