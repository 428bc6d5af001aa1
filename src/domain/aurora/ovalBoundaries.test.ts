import fc from 'fast-check';

import { computeCuspMeridians } from './cusp';
import { computeOvalBoundaries } from './ovalBoundaries';
import { computeOvalMeridians } from './ovalMeridians';
import { OVAL_MODEL_IDS } from './ovalModel';

const arbitraryKp = fc.integer({ min: 0, max: 900 }).map((hundredths) => hundredths / 100);

test.each([
  ['kpBoundary', 72.85, 64.57],
  ['satellite', 76.48, 61.74],
  ['zhangPaxton', 81.62, 59.46],
])('%s has its reference boundaries at Kp 3.5 and 22 MLT', (model, polewardLat, equatorwardLat) => {
  expect(computeOvalBoundaries(model, 3.5, 22)).toEqual({
    polewardLat: expect.closeTo(polewardLat, 1),
    equatorwardLat: expect.closeTo(equatorwardLat, 1),
  });
});

test.each([
  ['satellite', 2.28],
  ['zhangPaxton', 4.58],
])('%s has its reference peak flux at Kp 3.5 and 22 MLT', (model, expected) => {
  const meridian = computeOvalMeridians(model, 3.5).find(({ mltHours }) => mltHours === 22);
  expect(meridian.flux.peakFlux).toBeCloseTo(expected, 1);
});

test('the Kp boundary model reports no flux', () => {
  expect(computeOvalMeridians('kpBoundary', 3).map(({ flux }) => flux)).toEqual(
    Array(96).fill(null),
  );
});

test('the satellite model stops growing at Kp 6', () => {
  expect(computeOvalBoundaries('satellite', 9, 0)).toEqual(
    computeOvalBoundaries('satellite', 6, 0),
  );
});

test('the Zhang-Paxton band ends at the 30° search limit at Kp 9', () => {
  const latitudes = computeOvalMeridians('zhangPaxton', 9).map(
    ({ equatorwardLat }) => equatorwardLat,
  );
  expect(Math.min(...latitudes)).toBe(30);
});

describe.each(OVAL_MODEL_IDS)('%s', (model) => {
  test('clamps Kp to the range 0 to 9', () => {
    expect(computeOvalBoundaries(model, -1, 3)).toEqual(computeOvalBoundaries(model, 0, 3));
    expect(computeOvalBoundaries(model, 12, 3)).toEqual(computeOvalBoundaries(model, 9, 3));
  });

  test('is periodic in MLT', () => {
    const expected = computeOvalBoundaries(model, 4, 22).equatorwardLat;
    expect(computeOvalBoundaries(model, 4, -2).equatorwardLat).toBeCloseTo(expected, 6);
  });

  test('orders boundaries, half maxima and peak by latitude on every meridian', () => {
    fc.assert(
      fc.property(arbitraryKp, (kp) =>
        computeOvalMeridians(model, kp).every(({ equatorwardLat, peakLat, polewardLat, flux }) => {
          const core = flux?.halfMaximum ?? { equatorwardLat, polewardLat };
          const latitudes = [
            30,
            equatorwardLat,
            core.equatorwardLat,
            peakLat,
            core.polewardLat,
            polewardLat,
            90,
          ];
          return latitudes.slice(1).every((lat, index) => lat >= latitudes[index]);
        }),
      ),
      { numRuns: 30 },
    );
  });
});

test.each([
  [0, 76.7],
  [3, 74.5],
  [9, 72.1],
])('at Kp %d the cusp is centred on %d° at magnetic noon', (kp, expected) => {
  const meridians = computeCuspMeridians(kp);
  const { mltHours, polewardLat, equatorwardLat } = meridians[(meridians.length - 1) / 2];
  expect(mltHours).toBe(12);
  expect((polewardLat + equatorwardLat) / 2).toBeCloseTo(expected, 1);
});
