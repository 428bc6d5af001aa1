/** Readers of the source catalogues. Every position is J2000, in degrees. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { normalizeAzimuth, toRadians } from '@/domain/geo/angles';
import type { Star } from '@/domain/stars/star';

export type SourceStar = Pick<Star, 'ra' | 'dec' | 'mag' | 'colorIndex'>;

const starNamesSchema = z.object({
  name: z.string(),
  bayer: z.string().default(''),
  flam: z.string().default(''),
  c: z.string().default(''),
});

export interface HipparcosStar extends SourceStar {
  names?: z.infer<typeof starNamesSchema>;
}

export const coordinatesSchema = z
  .tuple([z.number(), z.number()])
  .transform(([lon, dec]) => ({ ra: normalizeAzimuth(lon), dec }));

const hipparcosFeatureSchema = z.object({
  id: z.number(),
  properties: z.object({ mag: z.coerce.number(), bv: z.coerce.string() }),
  geometry: z.object({ coordinates: coordinatesSchema }),
});

const MILLIARCSECONDS_PER_DEGREE = 3_600_000;
const YEARS_FROM_SUPPLEMENT_EPOCH = 2000 - 1991.25;

function readLines(filePath: string): string[] {
  return readFileSync(filePath, 'latin1')
    .split('\n')
    .filter((line) => line.trim() !== '');
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function readFeatures<Feature>(filePath: string, schema: z.ZodType<Feature>): Feature[] {
  return z.object({ features: z.array(schema) }).parse(readJson(filePath)).features;
}

function parseOptionalNumber(text: string): number | undefined {
  const value = Number.parseFloat(text);
  return Number.isNaN(value) ? undefined : value;
}

/** `firstByte` and `lastByte` count from 1, as in the catalogue's ReadMe. */
function parseField(line: string, firstByte: number, lastByte: number): number | undefined {
  return parseOptionalNumber(line.slice(firstByte - 1, lastByte));
}

/** Converts Tycho's BT and VT to Johnson V and B−V with the catalogue's own approximation. */
function createTychoStar(ra?: number, dec?: number, bt?: number, vt?: number): SourceStar {
  const mag = vt ?? bt;
  if (ra === undefined || dec === undefined || mag === undefined) {
    throw new Error(`Incomplete Tycho-2 row: ra ${ra}, dec ${dec}, BT ${bt}, VT ${vt}`);
  }
  if (bt === undefined || vt === undefined) return { ra, dec, mag };
  return { ra, dec, mag: vt - 0.09 * (bt - vt), colorIndex: 0.85 * (bt - vt) };
}

function parseTychoLine(line: string): SourceStar {
  // A row without a mean position has only the observed one.
  const ra = parseField(line, 16, 27) ?? parseField(line, 153, 164);
  const dec = parseField(line, 29, 40) ?? parseField(line, 166, 177);
  return createTychoStar(ra, dec, parseField(line, 111, 116), parseField(line, 124, 129));
}

function parseSupplementLine(line: string): SourceStar {
  const star = createTychoStar(
    parseField(line, 16, 27),
    parseField(line, 29, 40),
    parseField(line, 84, 89),
    parseField(line, 97, 102),
  );
  const getShiftDeg = (masPerYear = 0) =>
    (masPerYear * YEARS_FROM_SUPPLEMENT_EPOCH) / MILLIARCSECONDS_PER_DEGREE;
  return {
    ...star,
    ra: star.ra + getShiftDeg(parseField(line, 42, 48)) / Math.cos(toRadians(star.dec)),
    dec: star.dec + getShiftDeg(parseField(line, 50, 56)),
  };
}

export function readTychoStars(directory: string): SourceStar[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.startsWith('tyc2.dat.'))
    .sort()
    .flatMap((fileName) => readLines(path.join(directory, fileName)).map(parseTychoLine))
    .concat(readLines(path.join(directory, 'suppl_1.dat')).map(parseSupplementLine));
}

export function readHipparcosStars(celestialDirectory: string): HipparcosStar[] {
  const namesById = z
    .record(z.string(), starNamesSchema)
    .parse(readJson(path.join(celestialDirectory, 'starnames.json')));
  return readFeatures(path.join(celestialDirectory, 'stars.14.json'), hipparcosFeatureSchema).map(
    ({ id, properties, geometry }) => ({
      ...geometry.coordinates,
      mag: properties.mag,
      colorIndex: parseOptionalNumber(properties.bv),
      names: namesById[id],
    }),
  );
}

/** A row is: Dec, RA in hours, V, a quoted designation, HR, HD, SAO. */
export function readBrightStarCatalog(filePath: string): (SourceStar & { hr: number })[] {
  return readLines(filePath)
    .filter((line) => !line.startsWith('#'))
    .map((line) => {
      const [measurements, , identifiers] = line.split('"');
      const [dec, raHours, mag] = measurements.trim().split(/\s+/).map(Number);
      return { hr: Number.parseInt(identifiers, 10), ra: raHours * 15, dec, mag };
    });
}
