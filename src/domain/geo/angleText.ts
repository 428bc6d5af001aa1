import type { Axis } from './position';

/** The parts of one written angle. They have not been checked against each other or any range. */
export interface AngleParts {
  sign?: string;
  hemisphere?: string;
  /** The axes that a label ("lat:") and a hemisphere letter name. */
  axes: Axis[];
  /** Degrees, then minutes and seconds where given. */
  values: number[];
}

/** Full-width ASCII, except the comma, which is a separator and never a decimal mark. */
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF0B\uFF0D-\uFF5E]/g;

/** Applied in order to upper-case text. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, ''],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/\uFF0C/g, ', '],
  [/[º˚*]|DEG(REES?)?/g, '°'],
  [/[′‘’´`ʹʼ]/g, "'"],
  [/[″“”ʺ]|''/g, '"'],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, '$1$2$3$4'],
  [/LAT(ITUDE)?\s*[:=]?/g, 'LAT '],
  [/(LON(G(ITUDE)?)?|LNG)\s*[:=]?/g, 'LON '],
  [/^\s*GEO:/, ''],
  [/[\s()[\]{}]+/g, ' '],
  [/^ |[ ,;]+$/g, ''],
];

const FRACTION = '(?:[.,]\\d*)?';
const UNIT_SEPARATOR = { degrees: '(?: ?[°:] ?| )', minutes: "(?: ?[':] ?| )" };

/** Only the last number of an angle can have a fraction. */
const MAGNITUDE_PATTERNS = [
  `(\\d+${FRACTION}|[.,]\\d+) ?°?`,
  `(\\d+)${UNIT_SEPARATOR.degrees}(\\d\\d?${FRACTION}) ?'?`,
  `(\\d+)${UNIT_SEPARATOR.degrees}(\\d\\d?)${UNIT_SEPARATOR.minutes}(\\d\\d?${FRACTION}) ?"?`,
].map((source) => new RegExp(`^${source}$`));

const ANGLE_PATTERN = /^(LAT|LON)? ?([NSEW])? ?([+-])? ?(.*?) ?([NSEW])?$/;

/** Reduces typographic variants, words, brackets and spacing to the form that `matchAngle` reads. */
export function normalizeAngleText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC')).toUpperCase(),
  );
}

/** Null unless all of `normalizedText` is one angle. */
export function matchAngle(normalizedText: string): AngleParts | null {
  const [, label, prefix, sign, magnitude = '', suffix] = ANGLE_PATTERN.exec(normalizedText) ?? [];
  const numbers = MAGNITUDE_PATTERNS.map((pattern) => pattern.exec(magnitude)).find(Boolean);
  if (!numbers || (prefix && suffix)) return null;
  const hemisphere = prefix ?? suffix;
  return {
    sign,
    hemisphere,
    axes: [label, hemisphere]
      .filter((marker) => marker !== undefined)
      .map((marker) => (['LAT', 'N', 'S'].includes(marker) ? 'lat' : 'lon')),
    values: numbers.slice(1).map((digits) => Number(digits.replace(',', '.'))),
  };
}

/** Every way to read `normalizedText` as two angles. */
export function matchAnglePairs(normalizedText: string): [AngleParts, AngleParts][] {
  const separators = normalizedText.matchAll(/ ?[,;/] ?| |(?<=[NSEW])|(?=[NSEW])/g);
  return [...separators].flatMap(({ 0: separator, index }): [AngleParts, AngleParts][] => {
    const firstText = normalizedText.slice(0, index);
    const secondText = normalizedText.slice(index + separator.length);
    // A half that ends in a separator repeats the reading of the previous match.
    const first = /[ ,]$/.test(firstText) ? null : matchAngle(firstText);
    const second = matchAngle(secondText);
    if (!first || !second) return [];

    // A lone space or comma also occurs inside an angle, so it needs further evidence.
    const isPair =
      !['', ' ', ','].includes(separator) ||
      (first.axes.length > 0 && second.axes.length > 0) ||
      getNotation(firstText) === getNotation(secondText);
    return isPair ? [[first, second]] : [];
  });
}

/** "0°0'" for "-69° 39.5'". A dash apart from its number remains, since it may not be a sign. */
function getNotation(angleText: string): string {
  return angleText.replace(/[+-]?[\d.,]+/g, '0').replace(/ /g, '');
}
