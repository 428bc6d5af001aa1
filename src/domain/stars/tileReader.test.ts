import { getTileCount } from './cubeGrid';
import { decodeMagnitude, STAR_LEVELS } from './tileFormat';
import { countVisibleStars, createStarTileReader } from './tileReader';
import { getLimitingMagnitude, MIN_FIELD_OF_VIEW_DEG } from './tileSelection';
import { createLevelFileReaders } from '../../../scripts/stars/levelFileReaders';

const levelReaders = createLevelFileReaders();
const address = { key: '0/5', level: 0, tileIndex: 5 };

async function countShippedStars(limitingMagnitude) {
  const addresses = STAR_LEVELS.flatMap(({ gridSize }, level) =>
    Array.from({ length: getTileCount(gridSize) }, (_, tileIndex) => ({ level, tileIndex })),
  );
  const tiles = await Promise.all(addresses.map(createStarTileReader(levelReaders)));
  return tiles.reduce((sum, tile) => sum + countVisibleStars(tile, limitingMagnitude), 0);
}

test('the shipped files hold over 2.4 million stars', async () => {
  expect(await countShippedStars(Infinity)).toBeGreaterThan(2_400_000);
});

test('the highest zoom shows every star', async () => {
  const limitingMagnitude = getLimitingMagnitude(MIN_FIELD_OF_VIEW_DEG);
  expect(await countShippedStars(limitingMagnitude)).toBe(await countShippedStars(Infinity));
});

test('counts exactly the stars within the limiting magnitude', async () => {
  const tile = await createStarTileReader(levelReaders)(address);
  const magnitudes = Array.from({ length: tile.records.length / 3 }, (_, index) =>
    decodeMagnitude(tile.records, index),
  );
  expect(magnitudes.slice(0, countVisibleStars(tile, 7.5))).toEqual(
    magnitudes.filter((mag) => mag <= 7.5),
  );
});

test('reads the header once for concurrent tiles', async () => {
  const readRange = jest.fn(levelReaders[0]);
  const readTile = createStarTileReader([readRange]);
  await Promise.all([readTile(address), readTile({ ...address, tileIndex: 6 })]);
  expect(readRange.mock.calls.filter(([offset]) => offset === 0)).toHaveLength(1);
});

test('reads the header again after a failure', async () => {
  const readRange = jest.fn(levelReaders[0]).mockRejectedValueOnce(new Error('I/O error'));
  const readTile = createStarTileReader([readRange]);
  await expect(readTile(address)).rejects.toThrow('I/O error');
  await expect(readTile(address)).resolves.toMatchObject(address);
});

test('rejects the file of another level', async () => {
  await expect(createStarTileReader([levelReaders[1]])(address)).rejects.toThrow('gridSize 2');
});

test('rejects a truncated file', async () => {
  const readTile = createStarTileReader([(offset) => levelReaders[0](offset, 10)]);
  await expect(readTile(address)).rejects.toThrow('expected 116 bytes at offset 0, read 10');
});
