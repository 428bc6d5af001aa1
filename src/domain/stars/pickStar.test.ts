import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';

import { getConstellation } from './constellations';
import { pickStar } from './pickStar';
import { getJ2000Direction } from './star';
import { formatStarName } from './starNames';
import { decodeStarRecord } from './tileFormat';
import { createStarTileReader } from './tileReader';
import { selectStarTiles } from './tileSelection';
import { createLevelFileReaders } from '../../../scripts/stars/levelFileReaders';
import { convertToUnitVector, getAngleBetween } from '../geo/vector';

const readTile = createStarTileReader(createLevelFileReaders());
const VEGA = getJ2000Direction({ ra: 279.2347, dec: 38.7837 });
const ALCOR = getJ2000Direction({ ra: 201.3064, dec: 54.988 });
const BARNARDS_STAR = getJ2000Direction({ ra: 269.4521, dec: 4.6934 });

function loadTiles(direction, fieldOfViewDeg) {
  return Promise.all(
    selectStarTiles({ direction, fieldOfViewDeg, aspectRatio: 0.5 }).map(readTile),
  );
}

test('names Vega and Lyra', async () => {
  const star = pickStar(VEGA, 70, await loadTiles(VEGA, 70));
  expect([formatStarName(star), getConstellation(star.constellation).name]).toEqual([
    'Vega',
    'Lyra',
  ]);
});

test('prefers a bright star to nearer faint ones', async () => {
  const direction = getJ2000Direction({ ra: 279.2347, dec: 39.05 });
  expect(pickStar(direction, 10, await loadTiles(direction, 10)).name).toBe('Vega');
});

test.each([
  [70, 'Mizar'],
  [5, 'Alcor'],
])('aiming at Alcor in a %i° view picks %s', (fieldOfViewDeg, expected) => {
  expect(pickStar(ALCOR, fieldOfViewDeg).name).toBe(expected);
});

test('picks Polaris at the celestial pole', () => {
  expect(pickStar([0, 0, 1], 70).name).toBe('Polaris');
});

test('picks a Tycho-2 star from the loaded tiles', async () => {
  expect(pickStar(BARNARDS_STAR, 1, await loadTiles(BARNARDS_STAR, 1))).toMatchObject({
    ra: expect.closeTo(269.452, 1),
    dec: expect.closeTo(4.693, 1),
    mag: expect.closeTo(9.5, 0),
    constellation: 'Oph',
  });
});

test('ignores a star that is too faint to be drawn', async () => {
  expect(pickStar(BARNARDS_STAR, 1, await loadTiles(BARNARDS_STAR, 1), 8)).toBeUndefined();
});

test('finds a star wherever a full scan finds one in range', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryPosition, async (position) => {
      const direction = convertToUnitVector(position);
      const tiles = (await loadTiles(direction, 1)).filter((tile) => tile.level === 3);
      const stars = tiles.flatMap(({ plane, records }) =>
        Array.from({ length: records.length / 3 }, (_, index) =>
          decodeStarRecord(plane, records, index),
        ),
      );
      fc.pre(stars.some((star) => getAngleBetween(direction, star.direction) < 0.09));
      expect(pickStar(direction, 3, tiles, Infinity)).toBeDefined();
    }),
    { numRuns: 30 },
  );
});
