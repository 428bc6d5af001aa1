import { StarTileCache } from './StarTileCache';

const TILE_BYTE_COUNT = 600;

function createCache(
  readTile = jest.fn(async ({ key }) => ({ key, records: new Uint8Array(TILE_BYTE_COUNT) })),
) {
  const callbacks = { readTile, onLoad: jest.fn(), onEvict: jest.fn(), onError: jest.fn() };
  const cache = new StarTileCache({ ...callbacks, maxByteCount: 2 * TILE_BYTE_COUNT });
  const requestKeys = async (keys) => cache.requestTiles([...keys].map((key) => ({ key })));
  return { requestKeys, ...callbacks };
}

test('a tile is read once, however often it is requested', async () => {
  const { requestKeys, readTile } = createCache();
  await Promise.all([requestKeys('a'), requestKeys('a')]);
  await requestKeys('a');
  expect(readTile).toHaveBeenCalledTimes(1);
});

test('one request starts at most four reads', async () => {
  const { requestKeys, readTile } = createCache();
  await requestKeys('abcdefgh');
  expect(readTile).toHaveBeenCalledTimes(4);
});

test('a full cache evicts the least recently used tile', async () => {
  const { requestKeys, onEvict } = createCache();
  for (const key of 'abac') await requestKeys(key);
  expect(onEvict.mock.calls.map(([tile]) => tile.key)).toEqual(['b']);
});

test('a failed read is reported once', async () => {
  const error = new Error('Read failed');
  const { requestKeys, onError } = createCache(() => Promise.reject(error));
  for (const key of 'aa') await requestKeys(key);
  expect(onError.mock.calls).toEqual([[error]]);
});
