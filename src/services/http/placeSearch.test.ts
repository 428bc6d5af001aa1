import { TROMSO } from '@test/fixtures';
import { startStubServer } from '@test/startStubServer';

import { createPlaceSearch } from './placeSearch';

const PLACE = { ...TROMSO, id: 1, region: 'Troms', country: 'Norway', elevationM: 0 };

async function createSearch(places = [PLACE]) {
  const { url, requests } = await startStubServer(() => Response.json({ places }));
  return { search: createPlaceSearch(`${url}/api/`), requests };
}

test("returns the server's places", async () => {
  const { search } = await createSearch();
  expect(await search.searchPlaces('tromso')).toEqual([PLACE]);
});

test('omits a region and an elevation that are unknown', async () => {
  const { search } = await createSearch([{ ...PLACE, region: null, elevationM: null }]);
  expect(await search.searchPlaces('tromso')).toEqual([{ ...TROMSO, id: 1, country: 'Norway' }]);
});

test.each(['Tromsø, Norway', 'a&query=b#c', '100% + [x]?', 'Мурманск'])(
  'sends %p unchanged',
  async (query) => {
    const { search, requests } = await createSearch();
    await search.searchPlaces(query);
    expect(requests).toMatchObject([{ path: '/api/places', query: { query } }]);
  },
);

test.each([
  ['a blank query', '  '],
  ['a query of over 100 characters', 'a'.repeat(101)],
])('finds nothing for %s', async (_description, query) => {
  const { search } = await createSearch();
  expect(await search.searchPlaces(query)).toEqual([]);
});

test('rejects a place with an impossible latitude', async () => {
  const { search } = await createSearch([{ ...PLACE, lat: 95 }]);
  await expect(search.searchPlaces('tromso')).rejects.toThrow('lat');
});

test('rejects when the signal aborts', async () => {
  const { search } = await createSearch();
  await expect(search.searchPlaces('tromso', AbortSignal.abort())).rejects.toThrow('canceled');
});
