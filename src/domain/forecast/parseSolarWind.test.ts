import fc from 'fast-check';

import { parseSolarWind } from './parseSolarWind';

const FETCHED_AT = Date.UTC(2027, 0, 10, 19);

/** Each row is [minute of 18:00 UTC, speed, density, bz]. */
function createResponse(...rows) {
  return JSON.stringify([
    ['time_tag', 'speed', 'density', 'temperature', 'bz'],
    ...rows.map(([minute, speed, density, bz]) => [
      `2027-01-10T18:${minute}:00Z`,
      speed,
      density,
      90_000,
      bz,
    ]),
  ]);
}

describe('parseSolarWind', () => {
  test('returns the newest row, in any row order', () => {
    const rows = [
      [10, 400, 3, 1],
      [11, 410, 4, 2],
      [12, 420.5, 5.25, -7.5],
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(rows, { minLength: rows.length }), (shuffledRows) => {
        expect(parseSolarWind(createResponse(...shuffledRows), FETCHED_AT)).toEqual({
          measuredUtc: Date.UTC(2027, 0, 10, 18, 12),
          speedKmPerS: 420.5,
          densityPerCm3: 5.25,
          bzNt: -7.5,
          fetchedAt: FETCHED_AT,
        });
      }),
    );
  });

  test('keeps a Bz of 0', () => {
    const response = createResponse([10, 400, 3, -4], [11, null, null, 0]);
    expect(parseSolarWind(response, FETCHED_AT).bzNt).toBe(0);
  });

  test('bridges a short dropout of one instrument', () => {
    const response = createResponse([10, 400, 3, 1], [12, null, null, -2]);
    expect(parseSolarWind(response, FETCHED_AT)).toMatchObject({ speedKmPerS: 400, bzNt: -2 });
  });

  test('reports no value after a dropout of over 10 minutes', () => {
    const response = createResponse([10, 400, 3, 1], [21, null, 3, -2]);
    expect(parseSolarWind(response, FETCHED_AT).speedKmPerS).toBeNull();
  });

  test('treats the fill value as not measured', () => {
    const response = createResponse([10, 400, -9999, -9999]);
    expect(parseSolarWind(response, FETCHED_AT)).toMatchObject({ densityPerCm3: null, bzNt: null });
  });

  test('takes the time from the newest row that has a measurement', () => {
    const response = createResponse([10, 400, 3, 1], [40, null, null, null]);
    expect(parseSolarWind(response, FETCHED_AT).measuredUtc).toBe(Date.UTC(2027, 0, 10, 18, 10));
  });

  test.each([
    ['an empty body', ''],
    ['a header without rows', createResponse()],
    ['rows without a measurement', createResponse([10, null, null, null])],
    ['a truncated body', createResponse([10, 400, 3, 1]).slice(0, -5)],
    ['another product', '[{"proton_speed":400,"time_tag":"2027-01-10T18:10:00Z"}]'],
  ])('throws on %s', (_description, responseText) => {
    expect(() => parseSolarWind(responseText, FETCHED_AT)).toThrow();
  });
});
