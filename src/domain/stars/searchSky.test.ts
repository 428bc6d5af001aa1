import fc from 'fast-check';

import { searchSky } from './searchSky';

test.each([
  ['vega', 'Vega'],
  ['  VEGA ', 'Vega'],
  ['Véga', 'Vega'],
  ['betel', 'Betelgeuse'],
  ['ald', 'Aldebaran'],
  ['alpha cen', 'Rigil Kentaurus'],
  ['Alpha  Centauri', 'Rigil Kentaurus'],
  ['α² Cen', 'Toliman'],
  ['alpha crucis', 'Acrux'],
  ['18 sco', '18 Scorpii'],
  ['HR 7001', 'Vega'],
  ['north star', 'Polaris'],
  ['northstar', 'Polaris'],
  ['pleiades', 'Alcyone'],
  ["orion's belt", 'Alnilam'],
  ['big dipper', 'Ursa Major'],
  ['The Plough', 'Ursa Major'],
  ['southern cross', 'Crux'],
  ['bootes', 'Boötes'],
  ['orion', 'Orion'],
  ['leo', 'Leo'],
  ['scorpio', 'Scorpius'],
  ['uma', 'Ursa Major'],
  ['mars', 'Mars'],
  ['jup', 'Jupiter'],
  ['sun', 'Sun'],
  ['the moon', 'Moon'],
])('"%s" finds %s first', (query, expected) => {
  expect(searchSky(query)[0].name).toBe(expected);
});

test('matches a later word of a name', () => {
  expect(searchSky('dipper').map((result) => result.name)).toEqual(['Ursa Major', 'Ursa Minor']);
});

test.each([
  ['alpha cen', 'Star in Centaurus · Alpha¹ Centauri'],
  ['pleiades', 'Star in Taurus · Pleiades'],
  ['big dipper', 'Constellation · Great Bear · Big Dipper'],
])('the description explains the match for "%s"', (query, expected) => {
  expect(searchSky(query)[0].description).toBe(expected);
});

test.each(['', '   ', '|', '.*', 'zzzz', 'HR 99999'])('finds nothing for "%s"', (query) => {
  expect(searchSky(query)).toEqual([]);
});

test('finds nothing for an oversized query', () => {
  expect(searchSky('vega'.padEnd(100_000))).toEqual([]);
});

test('returns at most 30 distinct results for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 2 }), fc.string({ unit: 'binary' })), (query) => {
      const ids = searchSky(query).map((result) => result.id);
      expect(ids).toEqual([...new Set(ids)].slice(0, 30));
    }),
  );
});
