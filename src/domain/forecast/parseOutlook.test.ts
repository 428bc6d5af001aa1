import fc from 'fast-check';

import { YEAR_END_BULLETIN } from '@test/yearEndBulletin';

import { parseOutlook } from './parseOutlook';

const FETCHED_AT = Date.UTC(2026, 11, 31, 13);
const parseBulletin = (text = YEAR_END_BULLETIN) => parseOutlook(text, FETCHED_AT);

describe('parseOutlook', () => {
  test('reads the time of issue as UTC', () => {
    expect(parseBulletin().outlook.issuedUtc).toBe(Date.UTC(2026, 11, 31, 12, 30));
  });

  test('gives the highest storm level of each day', () => {
    expect(parseBulletin().outlook.gLevels).toEqual([1, 4, 0]);
  });

  test('reads the Kp table column by column', () => {
    expect(parseBulletin().bins.map((bin) => bin.kp)).toEqual([
      ...[0, 1, 1.33, 1.67, 2, 3, 4.33, 4.67],
      ...[8.67, 7, 4, 3.67, 3, 3, 2.67, 2.33],
      ...[4.33, 3, 2, 2, 2, 1.67, 1.33, 1],
    ]);
  });

  test('dates the columns across the new year', () => {
    const { bins } = parseBulletin();
    expect([bins[0].startUtc, bins[23].endUtc]).toEqual([
      Date.UTC(2026, 11, 31),
      Date.UTC(2027, 0, 3),
    ]);
  });

  test('dates the columns of a bulletin that was issued a day late', () => {
    const { bins } = parseBulletin(
      YEAR_END_BULLETIN.replace('2026 Dec 31 1230', '2027 Jan 01 0005'),
    );
    expect(bins[0].startUtc).toBe(Date.UTC(2026, 11, 31));
  });

  test('marks only the bins that ended before the time of issue as observed', () => {
    const kinds = parseBulletin().bins.map((bin) => bin.kind);
    expect(kinds).toEqual([...Array(4).fill('observed'), ...Array(20).fill('predicted')]);
  });

  test('omits a mistyped cell', () => {
    const { bins } = parseBulletin(YEAR_END_BULLETIN.replace('0.00', 'O.OO'));
    expect(bins[0]).toMatchObject({ startUtc: Date.UTC(2026, 11, 31, 3), kp: 1 });
  });

  test.each([
    ['CRLF line endings', YEAR_END_BULLETIN.replaceAll('\n', '\r\n')],
    ['a header without ":" and "#"', YEAR_END_BULLETIN.replace(/^[:#] ?/gm, '')],
    ['whole-number Kp values', YEAR_END_BULLETIN.replaceAll('.00', '')],
    ['NUL padding', `${YEAR_END_BULLETIN}\0\0\0`],
  ])('reads the same bins with %s', (_description, text) => {
    expect(parseBulletin(text).bins).toEqual(parseBulletin().bins);
  });

  test.each([
    ['an empty body', '', '"Issued"'],
    ['an HTML page', '<html><body>404 Not Found</body></html>', '"Issued"'],
    ['an unknown month', YEAR_END_BULLETIN.replace('2026 Dec', '2026 Dce'), '"Issued"'],
    [
      'a date that does not exist',
      YEAR_END_BULLETIN.replace('Dec 31 1230', 'Dec 32 1230'),
      '"Issued"',
    ],
    ['a table of other dates', YEAR_END_BULLETIN.replace('Dec 31 1230', 'Dec 21 1230'), 'column'],
    ['a missing table row', YEAR_END_BULLETIN.replace(/^03-06UT.*\n/m, ''), 'Kp table'],
  ])('throws on %s', (_description, text, expectedMessage) => {
    expect(() => parseBulletin(text)).toThrow(expectedMessage);
  });

  test('throws on a bulletin truncated anywhere before its last paragraph', () => {
    fc.assert(
      fc.property(fc.nat(YEAR_END_BULLETIN.lastIndexOf('Rationale')), (length) => {
        expect(() => parseBulletin(YEAR_END_BULLETIN.slice(0, length))).toThrow('outlook');
      }),
    );
  });
});
