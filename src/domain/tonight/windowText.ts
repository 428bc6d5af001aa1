import type {
  AuroraStrength,
  LookDirection,
  Moonlight,
  ViewingAdvice,
  ViewingWindow,
} from './types';
import { formatCardinalDirection } from '../geo/format';
import type { TimeFormatter } from '../time/timeFormatter';

export const MAX_LOW_ELEVATION_DEG = 15;

const MAX_THIN_MOON_FRACTION = 0.25;
const MIN_BRIGHT_MOON_FRACTION = 0.7;

const STRENGTH_SUFFIXES: Record<AuroraStrength, string> = {
  faint: ' for a faint glow',
  moderate: '',
  strong: ' for a strong display',
};

/** "21:00–00:00" or "now until 00:00". */
export function formatWindowTimes(
  { startMs, endMs, isInProgress }: ViewingWindow,
  formatter: TimeFormatter,
): string {
  return isInProgress
    ? `now until ${formatter.formatTime(endMs)}`
    : formatter.formatTimeRange(startMs, endMs);
}

/** "overhead" or a cardinal direction, which is enough for an arc that spans half the horizon. */
export function formatLookDirection({ isOverhead, azimuthDeg }: LookDirection): string {
  return isOverhead ? 'overhead' : formatCardinalDirection(azimuthDeg);
}

/** For example "Look low in the north for a faint glow". */
export function formatLookClause({ chance, direction, strength }: ViewingAdvice): string {
  // Any greater strength means bright aurora within 4°, which stands high wherever the peak is.
  const isLow = strength === 'faint' && direction.elevationDeg < MAX_LOW_ELEVATION_DEG;
  const directionText = `${isLow ? 'low in the ' : ''}${formatLookDirection(direction)}`;
  return chance === 'low'
    ? `Look ${directionText}: a camera may catch it`
    : `Look ${directionText}${STRENGTH_SUFFIXES[strength]}`;
}

/**
 * Continues `formatLookClause` with what the window's times and strength omit; usually empty.
 * A window with an `earlyOnset` is always strong, so "which" follows "a strong display".
 */
export function formatBrightnessSuffix(
  { isTwilight, earlyOnset }: ViewingWindow,
  formatter: TimeFormatter,
): string {
  if (isTwilight) return ', though twilight will dim the view';
  if (!earlyOnset) return '';
  if (earlyOnset.isNow) return ', which may already be showing';
  return `, which may start as early as ${formatter.formatTime(earlyOnset.timeMs)}`;
}

/** For example "A bright Moon sets at 23:40". */
export function formatMoonClause(moonlight: Moonlight | null, formatter: TimeFormatter): string {
  if (!moonlight) return 'The Moon is down';
  const eventsText = moonlight.events
    .map(({ kind, timeMs }) => `${kind}s at ${formatter.formatTime(timeMs)}`)
    .join(' and ');
  return `${formatMoonSubject(moonlight.illuminatedFraction)} ${eventsText || 'is up'}`;
}

function formatMoonSubject(illuminatedFraction: number): string {
  if (illuminatedFraction <= MAX_THIN_MOON_FRACTION) return 'A thin Moon';
  return illuminatedFraction >= MIN_BRIGHT_MOON_FRACTION ? 'A bright Moon' : 'The Moon';
}
