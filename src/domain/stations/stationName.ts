import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

const MAX_NAME_LENGTH = 40;

/** Bounds the work and the stored size. The longest emoji takes 15 UTF-16 code units. */
const MAX_NAME_CODE_UNITS = MAX_NAME_LENGTH * 16;

/** Trims `text`, collapses its white space and drops invisible characters that pasting brings. */
export function normalizeStationName(text: string): string {
  const name = text
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  // `normalize` takes quadratic time on a run of combining marks.
  return name.length > MAX_NAME_CODE_UNITS ? name : name.normalize();
}

/** The message for the user, or undefined when the normalized `name` is valid. */
export function validateStationName(name: string, otherNames: string[]): string | undefined {
  if (name === '') return 'Name is required';
  if (name.length > MAX_NAME_CODE_UNITS || countGraphemes(name) > MAX_NAME_LENGTH) {
    return `Name must be ${MAX_NAME_LENGTH} characters or fewer`;
  }
  return isNameTaken(name, otherNames) ? 'You already have a station with this name' : undefined;
}

/** `name` itself when it is free, otherwise "name (2)" and so on, within the length limit. */
export function createUniqueName(name: string, otherNames: string[]): string {
  let candidate = name;
  for (let copyNumber = 2; isNameTaken(candidate, otherNames); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const graphemes = collectGraphemes(name).slice(0, MAX_NAME_LENGTH - suffix.length);
    candidate = graphemes.join('').trimEnd() + suffix;
  }
  return candidate;
}

function isNameTaken(name: string, otherNames: string[]): boolean {
  return otherNames.map(getComparisonKey).includes(getComparisonKey(name));
}

/** Converting the case both ways also equates "ß" with "SS" and the two lower-case sigmas. */
function getComparisonKey(name: string): string {
  return name.normalize('NFKD').toLowerCase().toUpperCase();
}
