import {
  findStarByHr,
  getBrightStar,
  getBrightStarAttributes,
  listNamedStars,
} from './brightStars';
import { formatStarName } from './starNames';

test('holds the Bright Star Catalog', () => {
  expect(getBrightStarAttributes().magnitudes.length).toBeGreaterThan(9080);
});

test('starts with the five brightest stars', () => {
  const names = [0, 1, 2, 3, 4].map((index) => getBrightStar(index).name);
  expect(names).toEqual(['Sirius', 'Canopus', 'Arcturus', 'Rigil Kentaurus', 'Vega']);
});

test('sorts the stars by magnitude', () => {
  const { magnitudes } = getBrightStarAttributes();
  expect(magnitudes).toEqual(magnitudes.slice().sort());
});

test('gives Vega its catalogue values', () => {
  expect(findStarByHr(7001)).toEqual({
    hr: 7001,
    ra: expect.closeTo(279.2347, 3),
    dec: expect.closeTo(38.7837, 3),
    mag: 0.03,
    colorIndex: 0,
    name: 'Vega',
    bayer: 'α',
    flamsteed: '3',
    constellation: 'Lyr',
  });
});

test('gives Sirius its J2000 direction', () => {
  const direction = [...getBrightStarAttributes().directions.subarray(0, 3)];
  expect(direction).toEqual([-0.1875, 0.9392, -0.2876].map((value) => expect.closeTo(value, 3)));
});

test('does not list T Coronae Borealis at its outburst magnitude', () => {
  expect(findStarByHr(5958).mag).toBeGreaterThan(9);
});

test('gives each proper name to one star', () => {
  const names = listNamedStars().map((star) => star.name);
  expect(new Set(names).size).toBe(names.length);
});

test.each([
  [2061, 'Betelgeuse'],
  [98, 'Beta Hydri'],
  [1006, 'Zeta¹ Reticuli'],
  [6060, '18 Scorpii'],
  [1, 'HR 1'],
])('names HR %i "%s"', (hr, expected) => {
  expect(formatStarName(findStarByHr(hr))).toBe(expected);
});
