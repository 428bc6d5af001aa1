import { findStarByHr } from './brightStars';
import { findConstellationId } from './constellationLookup';
import { CONSTELLATIONS, getConstellation, getConstellationSegments } from './constellations';

test('has an entry for each of the 88 regions of the sky', () => {
  const constellations = new Set();
  for (let ra = 0; ra < 360; ra += 3) {
    for (let dec = -90; dec <= 90; dec += 3) {
      constellations.add(getConstellation(findConstellationId({ ra, dec })));
    }
  }
  expect(constellations.size).toBe(88);
  expect(CONSTELLATIONS).toHaveLength(88);
});

test.each([
  ['CrA', 'Corona Australis', 'Coronae Australis'],
  ['Cru', 'Crux', 'Crucis'],
  ['Ser', 'Serpens', 'Serpentis'],
  ['UMa', 'Ursa Major', 'Ursae Majoris'],
])('uses the IAU names of %s', (id, name, genitive) => {
  expect(getConstellation(id)).toMatchObject({ name, genitive });
});

test('gives every constellation a figure', () => {
  expect(CONSTELLATIONS.filter((entry) => getConstellationSegments(entry).length === 0)).toEqual(
    [],
  );
});

test('draws Crux between its four bright stars', () => {
  const lines = getConstellation('Cru').lines.map((line) =>
    line.map((hr) => findStarByHr(hr).name).sort(),
  );
  expect(lines.sort()).toEqual([
    ['Acrux', 'Gacrux'],
    ['Imai', 'Mimosa'],
  ]);
});

test('rejects an unknown id', () => {
  expect(() => getConstellation('Arg')).toThrow('Unknown constellation id "Arg"');
});
