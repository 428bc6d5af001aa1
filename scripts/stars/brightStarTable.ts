import { BRIGHT_STAR_SCALES, type BrightStarTable } from '@/domain/stars/brightStarFormat';
import { findConstellationId } from '@/domain/stars/constellationLookup';
import type { Star } from '@/domain/stars/star';

import { crossMatchStars } from './crossMatch';
import type { HipparcosStar, SourceStar } from './sourceCatalogs';

export type BrightStar = Star & { hr: number };

/** The source gives some names to several stars. Except for these, the brightest keeps the name. */
const HR_BY_SHARED_NAME: Record<string, number> = {
  Angetenar: 850,
  Atik: 1131,
  Beemim: 1393,
  Terebellum: 7597,
};
/** Well-known stars that have no designation in the source. */
const MISSING_BAYER_BY_HR: Record<number, string> = { 4210: 'η', 4731: 'α2', 5978: 'ξ', 7564: 'χ' };
const BAYER_PATTERN = /^[α-ωa-zA-Q]\d?$/;

function createBrightStar(hr: number, { names, ...measurements }: HipparcosStar): BrightStar {
  const constellation = findConstellationId(measurements);
  // A few designations refer to a constellation from before the boundaries of 1930.
  const designations = names?.c === constellation ? names : undefined;
  return {
    ...measurements,
    hr,
    constellation,
    name: names?.name.replace(/\s/g, ' '),
    bayer: designations?.bayer.match(BAYER_PATTERN)?.[0] ?? MISSING_BAYER_BY_HR[hr],
    flamsteed: designations?.flam,
  };
}

function removeDuplicateNames(sortedStars: BrightStar[]): BrightStar[] {
  return sortedStars.map((star) => {
    const { name } = star;
    if (!name) return star;
    const ownerHr = HR_BY_SHARED_NAME[name] ?? sortedStars.find((other) => other.name === name)?.hr;
    return star.hr === ownerHr ? star : { ...star, name: undefined };
  });
}

/**
 * Takes only the HR numbers from `catalogRows`, whose licence is unclear. Every other value comes
 * from the matching Hipparcos star, or else from the matching Tycho-2 star.
 */
export function separateBrightStars(
  catalogRows: (SourceStar & { hr: number })[],
  hipparcosStars: HipparcosStar[],
  tychoStars: SourceStar[],
): { brightStars: BrightStar[]; faintStars: SourceStar[] } {
  const hipparcosMatches = crossMatchStars(catalogRows, hipparcosStars);
  const tychoTargets = catalogRows.map((row, index) => hipparcosMatches[index] ?? row);
  const tychoMatches = crossMatchStars(tychoTargets, tychoStars);
  const brightStars = catalogRows
    .flatMap(({ hr }, index) => {
      const match = hipparcosMatches[index] ?? tychoMatches[index];
      return match ? [createBrightStar(hr, match)] : [];
    })
    .sort((a, b) => a.mag - b.mag);
  const matchedTychoStars = new Set(tychoMatches);
  return {
    brightStars: removeDuplicateNames(brightStars),
    faintStars: tychoStars.filter((star) => !matchedTychoStars.has(star)),
  };
}

export function encodeBrightStarTable(stars: BrightStar[]): BrightStarTable {
  const { angle, magnitude } = BRIGHT_STAR_SCALES;
  return {
    hr: stars.map((star) => star.hr),
    ra: stars.map((star) => Math.round(star.ra * angle)),
    dec: stars.map((star) => Math.round(star.dec * angle)),
    mag: stars.map((star) => Math.round(star.mag * magnitude)),
    colorIndex: stars.map(({ colorIndex }) =>
      colorIndex === undefined ? null : Math.round(colorIndex * magnitude),
    ),
    name: stars.map((star) => star.name || null),
    bayer: stars.map((star) => star.bayer || null),
    flamsteed: stars.map((star) => star.flamsteed || null),
    constellation: stars.map((star) => star.constellation),
  };
}
