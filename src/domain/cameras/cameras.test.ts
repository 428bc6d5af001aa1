import { FAIRBANKS, HOBART, TROMSO } from '@test/fixtures';

import { ALL_SKY_CAMERAS, listCamerasByDistance } from './cameras';

test.each(['id', 'label', 'url'])('gives every camera its own %s', (field) => {
  const values = new Set(ALL_SKY_CAMERAS.map((camera) => camera[field]));
  expect(values.size).toBe(ALL_SKY_CAMERAS.length);
});

test('lists the six stations of the boreal network first', () => {
  expect(ALL_SKY_CAMERAS.slice(0, 6).map((camera) => camera.network)).toEqual(
    Array(6).fill('BACC'),
  );
});

test.each([
  ['Tromsø', TROMSO],
  ['Poker Flat', FAIRBANKS],
])('puts %s first for a station beside it', (expected, position) => {
  expect(listCamerasByDistance(position)[0].label).toBe(expected);
});

test('measures distance across the antimeridian', () => {
  const anadyr = { lat: 64.73, lon: 177.5 };
  expect(listCamerasByDistance(anadyr)[0]).toMatchObject({
    label: 'Provideniya',
    distanceKm: expect.closeTo(443, -1),
  });
});

test('sorts by ascending distance', () => {
  const distances = listCamerasByDistance(HOBART).map((camera) => camera.distanceKm);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
});
