import fc from 'fast-check';

import { arbitraryPosition } from '@test/arbitraries';

import { formatPosition } from './format';
import { parseCoordinates, parseLatitude, parseLongitude, parsePosition } from './parseCoordinates';

describe('one coordinate', () => {
  test.each([
    '69.65',
    '69,65',
    '+69.65',
    ' 69.65\n',
    '69.65,',
    '69.65°',
    '69.65\u00a0°\u202fN',
    '69,65º n',
    'N69.65',
    '69.65 degrees north',
    '\u200e69.65\u200b',
    '(69.65)',
    'Latitude: 69.65',
    '６９．６５',
    '69°39′',
    "69*39'",
    '69° 39’ N',
    "69°39'00''N",
    '69°39’0.0”',
    '69 39 N',
    '69 39 0',
    '69:39:00',
    'N 69° 39.000',
    "69° 39,0' N",
  ])('latitude %j is 69.65', (text) => {
    expect(parseLatitude(text)).toBeCloseTo(69.65, 9);
  });

  test.each([
    '-21.9',
    '−21,9',
    '–21.9',
    '—21.9',
    '- 21.9',
    '21.9W',
    'w 21.9',
    '21.9° West',
    '-21.9 W',
    '-21°54′',
    'W021°54.0′',
  ])('longitude %j is −21.9', (text) => {
    expect(parseLongitude(text)).toBeCloseTo(-21.9, 9);
  });

  test('seconds count as 1/3600 of a degree', () => {
    expect(parseLatitude('42°52′48″S')).toBeCloseTo(-42.88, 9);
  });

  test('a minus applies to the minutes of zero degrees', () => {
    expect(parseLongitude('-0° 30′')).toBe(-0.5);
  });

  test.each([
    ['90', 90],
    ['90 S', -90],
    ['0', 0],
    ['-0', 0],
  ])('latitude %j is valid', (text, expected) => {
    expect(parseLatitude(text)).toBe(expected);
  });

  test.each([
    '',
    '.',
    '-',
    'N',
    'Tromsø',
    '6.9.6',
    '1e1',
    '0x10',
    'Infinity',
    '--5',
    '69.5° 30′',
    'N 69 S',
    '69°39″',
    '95',
  ])('%j is no latitude', (text) => {
    expect(parseLatitude(text)).toBeNull();
  });
});

describe('a pair', () => {
  test.each([
    '64.15, -21.9',
    '64.15,-21.9',
    '６４．１５，－２１．９',
    'geo:64.15,-21.9',
    '64.15 -21.9',
    '64.15\t−21.9',
    '64.15 / -21.9',
    '64,15 -21,9',
    '64,15, -21,9',
    '64,15,-21,9',
    '64,15; -21,9',
    '(64.15, -21.9)',
    '[64.15,-21.9]',
    '(64,1500000, -21,9000000)',
    '64.15° N, 21.90° W',
    '64,15°N 21,9°W',
    '64.15N21.9W',
    'N64.15W21.9',
    'N 64.15 W 21.9',
    '21.9 W, 64.15 N',
    '64°09\'00.0"N 21°54\'00.0"W',
    '64° 9′ 0″ N, 21° 54′ W',
    'N 64° 09.000 W 021° 54.000',
    '64 09 00 N 21 54 00 W',
    '64°09′ -21°54′',
    'lat=64.15, lon=-21.9',
    '{ lng: -21.9, lat: 64.15 }',
    'Latitude: 64.15 Longitude: -21.9',
  ])('%j is 64.15, −21.9', (text) => {
    expect(parsePosition(text)).toEqual({
      lat: expect.closeTo(64.15, 9),
      lon: expect.closeTo(-21.9, 9),
    });
  });

  test.each(['69,65 18,96', '69,65,18,96', '69.65 18.96', '69.65,18.96'])(
    'unsigned %j is 69.65, 18.96',
    (text) => {
      expect(parsePosition(text)).toEqual({ lat: 69.65, lon: 18.96 });
    },
  );

  test('each field reads its own half', () => {
    expect([parseLatitude('69.65, 18.96'), parseLongitude('69.65, 18.96')]).toEqual([69.65, 18.96]);
  });

  test.each(['69,65', '69.65 - 18.96', '69.65-18.96', '69.65, 18.96, 10.5', '69.65 N, 18.96 N'])(
    '%j is no pair',
    (text) => {
      expect(parsePosition(text)).toBeNull();
    },
  );
});

describe('error messages', () => {
  test.each([
    ['lat', '95', 'Latitude must be −90 to 90'],
    ['lat', '90° 0′ 1″ S', 'Latitude must be −90 to 90'],
    ['lon', '-180.01', 'Longitude must be −180 to 180'],
    ['lat', '69.65, 190', 'Longitude must be −180 to 180'],
    ['lon', ' ', 'Longitude is required'],
    ['lat', 'north-ish', 'Latitude must be a number, like 69.65 or 69° 39′ N'],
    ['lat', '18.96 E', 'Latitude takes N or S, but this is marked as a longitude'],
    ['lat', '-69.65 N', 'The minus sign contradicts N'],
    ['lon', '+21.9 W', 'The plus sign contradicts W'],
    ['lat', '69° 65′', 'Minutes and seconds must be below 60'],
  ])('%s %j gives "%s"', (axis, text, error) => {
    expect(parseCoordinates(text, axis)).toEqual({ error });
  });

  test.each(['69 39', '69 39.5', '69,65,18', '69, 65', '69, 65 N'])(
    '%j is reported as ambiguous',
    (text) => {
      expect(parseCoordinates(text, 'lat')).toEqual({
        error: expect.stringContaining('One coordinate or two?'),
      });
    },
  );

  test('a pasted page of text is refused', () => {
    expect(parseCoordinates('1 '.repeat(500_000), 'lat')).toEqual({
      error: 'Latitude is too long',
    });
  });
});

describe('properties', () => {
  test('a position formatted by the app reads back within its rounding', () => {
    fc.assert(
      fc.property(arbitraryPosition, (position) => {
        const { lat, lon } = parsePosition(formatPosition(position));
        expect(Math.max(Math.abs(lat - position.lat), Math.abs(lon - position.lon))).toBeLessThan(
          0.0051,
        );
      }),
    );
  });

  test('a decimal pair reads the same with any decimal mark and separator', () => {
    const separators = fc.constantFrom(' ', ',', ', ', ';', ' / ', '\n');
    fc.assert(
      fc.property(
        arbitraryPosition,
        fc.constantFrom('.', ','),
        separators,
        (position, mark, separator) => {
          const halves = [position.lat, position.lon].map((value) =>
            value.toFixed(3).replace('.', mark),
          );
          expect(parsePosition(halves.join(separator))).toEqual({ ...position });
        },
      ),
    );
  });

  test('any text gives an error or a latitude in range', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0169 .,-°′″:NSEW'), maxLength: 12 });
    fc.assert(
      fc.property(texts, (text) => {
        const { lat, error } = parseCoordinates(text, 'lat');
        return error === undefined ? Math.abs(lat) <= 90 : lat === undefined;
      }),
      { numRuns: 5000 },
    );
  });
});
