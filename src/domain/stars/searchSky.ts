import { findStarByHr, listDesignatedStars } from './brightStars';
import { CONSTELLATIONS, getConstellation, type Constellation } from './constellations';
import { BODY_ALIASES, CONSTELLATION_ALIASES, STAR_ALIASES } from './searchAliases';
import type { Star } from './star';
import { formatStarDesignation, formatStarName, spellGreekLetters } from './starNames';
import { CELESTIAL_BODIES, getBodyName, type CelestialBody } from '../astronomy/celestialBody';

/** Longer than every name; a longer query matches nothing. */
export const MAX_SKY_QUERY_LENGTH = 60;
const MAX_RESULT_COUNT = 30;

export type SkySearchTarget =
  | { kind: 'body'; body: CelestialBody }
  | { kind: 'constellation'; constellation: Constellation }
  | { kind: 'star'; star: Star };

export type SkySearchResult = SkySearchTarget & {
  /** Unique among all results. */
  id: string;
  name: string;
  description: string;
};

interface IndexEntry {
  target: SkySearchTarget;
  /** Normalised terms between bars, as in "|ursa major|ursamajor|", for substring matching. */
  names: string;
  designations: string;
}

let searchIndex: IndexEntry[] | undefined;

/** Lower-case ASCII words, with Greek letters spelled out. */
function normalizeText(text: string): string {
  const unaccented = text.normalize('NFKD').replace(/[\u0300-\u036f'’]/g, '');
  return spellGreekLetters(unaccented.toLowerCase())
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

function createEntry(target: SkySearchTarget, names: string[], designations: string[]): IndexEntry {
  const terms = names.map(normalizeText);
  return {
    target,
    names: `|${[...terms, ...terms.map(removeSpaces)].join('|')}|`,
    designations: `|${designations.join('|').toLowerCase()}|`,
  };
}

/** `suffixes` are the abbreviation and the genitive of the star's constellation. */
function createStarEntry(star: Star, suffixes: string[]): IndexEntry {
  const prefixes = star.flamsteed ? [star.flamsteed] : [];
  if (star.bayer) prefixes.push(spellGreekLetters(star.bayer), spellGreekLetters(star.bayer[0]));
  return createEntry(
    { kind: 'star', star },
    star.name ? [star.name, ...(STAR_ALIASES[star.name] ?? [])] : [],
    prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix)),
  );
}

function createSearchIndex(): IndexEntry[] {
  const suffixesById = Object.fromEntries(
    CONSTELLATIONS.map(({ id, genitive }) => [id, [id, removeSpaces(normalizeText(genitive))]]),
  );
  return [
    ...CELESTIAL_BODIES.map((body) =>
      createEntry({ kind: 'body', body }, [body, ...(BODY_ALIASES[body] ?? [])], []),
    ),
    ...CONSTELLATIONS.map((constellation) => {
      const { id, name, englishName } = constellation;
      const names = [name, englishName, ...(CONSTELLATION_ALIASES[id] ?? [])];
      return createEntry({ kind: 'constellation', constellation }, names, [id]);
    }),
    ...listDesignatedStars().map((star) => createStarEntry(star, suffixesById[star.constellation])),
  ];
}

function describeStar(star: Star): string {
  const location = `Star in ${getConstellation(star.constellation).name}`;
  if (!star.name) return location;
  return `${location} · ${STAR_ALIASES[star.name]?.[0] ?? formatStarDesignation(star)}`;
}

function describeBody(body: CelestialBody): string {
  if (body === 'sun') return 'Our star';
  return body === 'moon' ? 'Earth’s moon' : 'Planet';
}

function createResult(target: SkySearchTarget): SkySearchResult {
  switch (target.kind) {
    case 'body': {
      const { body } = target;
      return { ...target, id: body, name: getBodyName(body), description: describeBody(body) };
    }
    case 'constellation': {
      const { id, name, englishName } = target.constellation;
      const otherNames = [englishName, ...(CONSTELLATION_ALIASES[id]?.slice(0, 1) ?? [])];
      const parts = ['Constellation', ...otherNames.filter((otherName) => otherName !== name)];
      return { ...target, id, name, description: parts.join(' · ') };
    }
    case 'star': {
      const { star } = target;
      return {
        ...target,
        id: `HR ${star.hr}`,
        name: formatStarName(star),
        description: describeStar(star),
      };
    }
  }
}

function findTargets(words: string): SkySearchTarget[] {
  const term = removeSpaces(words);
  if (term === '') return [];
  const star = /^hr\d+$/.test(term) ? findStarByHr(Number(term.slice(2))) : undefined;
  if (star) return [{ kind: 'star', star }];

  const entries = (searchIndex ??= createSearchIndex());
  const findEntries = (field: 'names' | 'designations', substring: string) =>
    entries.filter((entry) => entry[field].includes(substring));
  const rankedEntries = new Set([
    ...findEntries('names', `|${term}|`),
    ...findEntries('designations', `|${term}|`),
    ...findEntries('names', `|${term}`),
    ...findEntries('names', ` ${words}`),
    ...findEntries('designations', `|${term}`),
  ]);
  return [...rankedEntries].slice(0, MAX_RESULT_COUNT).map((entry) => entry.target);
}

/**
 * Finds the Sun, the Moon, planets, constellations and bright stars by name or designation. Exact
 * matches come before prefix matches, and brighter stars before fainter ones.
 */
export function searchSky(query: string): SkySearchResult[] {
  if (query.length > MAX_SKY_QUERY_LENGTH) return [];
  return findTargets(normalizeText(query).replace(/^the /, '')).map(createResult);
}
