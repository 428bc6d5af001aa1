import { type AngleParts, matchAngle, matchAnglePairs, normalizeAngleText } from './angleText';
import { type Axis, COORDINATE_LIMITS, type GeoPosition } from './position';

const MAX_TEXT_LENGTH = 120;

const AXIS_TEXTS = {
  lat: { name: 'Latitude', hemispheres: 'N or S', examples: '69.65 or 69° 39′ N' },
  lon: { name: 'Longitude', hemispheres: 'E or W', examples: '−21.9 or 21° 54′ W' },
};
const AMBIGUOUS_TEXT_ERROR =
  'One coordinate or two? Write one as 69.5 or 69° 30′, two as 69.0, 18.0';

/** One coordinate, both for a pair, or only an `error` for the user. */
interface ParsedCoordinates extends Partial<GeoPosition> {
  error?: string;
}

/** Reads the text of the field for `axis`, which holds that coordinate or a pair. */
export function parseCoordinates(text: string, axis: Axis): ParsedCoordinates {
  const { name, examples } = AXIS_TEXTS[axis];
  if (text.length > MAX_TEXT_LENGTH) return { error: `${name} is too long` };
  const normalizedText = normalizeAngleText(text);
  if (normalizedText === '') return { error: `${name} is required` };

  const angle = matchAngle(normalizedText);
  // Without a space, the comma in a valid angle such as "69,65" is a decimal comma.
  const pairs = angle && !normalizedText.includes(' ') ? [] : matchAnglePairs(normalizedText);
  // "69, 65" is a pair, or one angle with a stray space after its decimal comma.
  const canBeOneAngle = matchAngle(normalizedText.replace(/ ?, ?/, ',')) !== null;
  if (pairs.length + (canBeOneAngle ? 1 : 0) > 1) return { error: AMBIGUOUS_TEXT_ERROR };
  if (angle) return convertAngle(angle, axis);
  if (pairs.length === 1) return convertPair(...pairs[0]);
  return { error: `${name} must be a number, like ${examples}` };
}

/** Degrees north, or null when `text` is not a valid latitude or pair. */
export function parseLatitude(text: string): number | null {
  return parseCoordinates(text, 'lat').lat ?? null;
}

/** Degrees east, or null when `text` is not a valid longitude or pair. */
export function parseLongitude(text: string): number | null {
  return parseCoordinates(text, 'lon').lon ?? null;
}

/** Null unless `text` is a valid pair. */
export function parsePosition(text: string): GeoPosition | null {
  const { lat, lon } = parseCoordinates(text, 'lat');
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

function convertAngle(angle: AngleParts, axis: Axis): ParsedCoordinates {
  const { sign, hemisphere, axes, values } = angle;
  const { name, hemispheres } = AXIS_TEXTS[axis];
  const otherAxis = axes.find((namedAxis) => namedAxis !== axis);
  if (otherAxis) {
    const otherName = AXIS_TEXTS[otherAxis].name.toLowerCase();
    return { error: `${name} takes ${hemispheres}, but this is marked as a ${otherName}` };
  }

  const isNegative = hemisphere ? 'SW'.includes(hemisphere) : sign === '-';
  if (sign && isNegative !== (sign === '-')) {
    return { error: `The ${isNegative ? 'plus' : 'minus'} sign contradicts ${hemisphere}` };
  }

  const [degrees, minutes = 0, seconds = 0] = values;
  if (minutes >= 60 || seconds >= 60) return { error: 'Minutes and seconds must be below 60' };

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const limit = COORDINATE_LIMITS[axis];
  if (magnitude > limit) return { error: `${name} must be −${limit} to ${limit}` };
  return { [axis]: isNegative && magnitude > 0 ? -magnitude : magnitude };
}

function convertPair(first: AngleParts, second: AngleParts): ParsedCoordinates {
  const isLongitudeFirst = first.axes.includes('lon') || second.axes.includes('lat');
  const latitude = convertAngle(isLongitudeFirst ? second : first, 'lat');
  const longitude = convertAngle(isLongitudeFirst ? first : second, 'lon');
  const error = latitude.error ?? longitude.error;
  return error === undefined ? { ...latitude, ...longitude } : { error };
}
