import fc from 'fast-check';

import { parseKpForecast } from './parseKpForecast';

const FETCHED_AT = Date.UTC(2027, 0, 10, 19);
const START_MS = Date.UTC(2027, 0, 10, 18);
const BIN_MS = 10_800_000;

function createRow(overrides = {}) {
  return {
    time_tag: '2027-01-10T18:00:00',
    kp: 2.33,
    observed: 'estimated',
    noaa_scale: null,
    ...overrides,
  };
}
const LATER_ROW = createRow({ time_tag: '2027-01-10T21:00:00', kp: 5 });
const RESPONSE = JSON.stringify([createRow(), LATER_ROW]);

function parseKpValues(responseText) {
  return parseKpForecast(responseText, FETCHED_AT).map((bin) => bin.kp);
}

describe('parseKpForecast', () => {
  test.each([
    ['an array of objects', [createRow()]],
    [
      'a table with a header row',
      [
        ['time_tag', 'kp', 'observed', 'noaa_scale'],
        ['2027-01-10 18:00:00', '2.33', 'estimated', null],
      ],
    ],
    [
      'a table with reordered columns',
      [
        ['kp', 'observed', 'time_tag'],
        ['2.33', 'estimated', '2027-01-10 18:00:00.000'],
      ],
    ],
    ['a time tag that ends in Z', [createRow({ time_tag: '2027-01-10T18:00:00Z' })]],
  ])('reads %s', (_description, json) => {
    expect(parseKpForecast(JSON.stringify(json), FETCHED_AT)).toEqual([
      {
        startUtc: START_MS,
        endUtc: Date.UTC(2027, 0, 10, 21),
        kp: 2.33,
        kind: 'estimated',
        fetchedAt: FETCHED_AT,
      },
    ]);
  });

  test.each([0, '0.00'])('keeps a Kp of %p', (kp) => {
    expect(parseKpValues(JSON.stringify([createRow({ kp })]))).toEqual([0]);
  });

  test.each(['null', 'NaN', 'Infinity', '-Infinity', '""', '" "', '"NaN"', '-1', '9.33'])(
    'omits a bin whose Kp is %s',
    (kpText) => {
      expect(parseKpValues(RESPONSE.replace('2.33', kpText))).toEqual([5]);
    },
  );

  test('ignores NUL padding', () => {
    expect(parseKpValues(RESPONSE + '\0'.repeat(100))).toEqual([2.33, 5]);
  });

  test('returns bins in time order', () => {
    expect(parseKpValues(JSON.stringify([LATER_ROW, createRow()]))).toEqual([2.33, 5]);
  });

  test('keeps the last of two rows for one bin', () => {
    expect(parseKpValues(JSON.stringify([createRow(), createRow({ kp: 4 })]))).toEqual([4]);
  });

  test.each([
    ['an empty body', ''],
    ['an empty array', '[]'],
    ['a header without rows', '[["time_tag","kp","observed","noaa_scale"]]'],
    ['an HTML page', '<html><body>301 Moved Permanently</body></html>'],
    ['a JSON error object', '{"error":"not found"}'],
    ['the tail of the previous file after the JSON', `${RESPONSE}"noaa_scale":null}]`],
    ['another Kp product', '[{"time_tag":"2027-01-10T18:00:00","Kp":2.33,"a_running":9}]'],
    ['over 1,000 rows', JSON.stringify(Array(1001).fill(createRow()))],
    ['rows that all lack a Kp', JSON.stringify([createRow({ kp: null })])],
    [
      'a date that does not exist',
      JSON.stringify([createRow({ time_tag: '2027-02-30T00:00:00' })]),
    ],
    ['a time inside a bin', JSON.stringify([createRow({ time_tag: '2027-01-10T19:00:00' })])],
  ])('throws on %s', (_description, responseText) => {
    expect(() => parseKpValues(responseText)).toThrow();
  });

  test('throws on a response truncated at any length', () => {
    fc.assert(
      fc.property(fc.nat(RESPONSE.length - 1), (length) => {
        expect(() => parseKpValues(RESPONSE.slice(0, length))).toThrow();
      }),
    );
  });

  test('returns every value of any forecast', () => {
    const arbitraryKp = fc.nat(27).map((thirds) => Number((thirds / 3).toFixed(2)));
    fc.assert(
      fc.property(fc.array(arbitraryKp, { minLength: 1, maxLength: 81 }), (kpValues) => {
        const rows = kpValues.map((kp, index) =>
          createRow({
            kp,
            time_tag: new Date(START_MS + index * BIN_MS).toISOString().slice(0, 19),
          }),
        );
        expect(parseKpValues(JSON.stringify(rows))).toEqual(kpValues);
      }),
    );
  });
});
