import { isTooBrightForAurora, type AuroraChance } from './chance';
import { isOvalNearZenith, type AuroraInstant } from './instant';
import { MAX_LOW_ELEVATION_DEG } from './windowText';
import { formatElevation } from '../astronomy/bodyText';
import { getTwilightPhase } from '../astronomy/twilight';
import type { VisibilityStatus } from '../aurora/visibility';
import { formatCardinalDirection } from '../geo/format';

export const CHANCE_LABELS: Record<AuroraChance | 'unknown', string> = {
  high: 'High chance',
  fair: 'Fair chance',
  low: 'Low chance',
  none: 'No chance',
  unknown: 'No forecast',
};

export const STATUS_LABELS: Record<VisibilityStatus, string> = {
  overhead: 'Overhead',
  onHorizon: 'On the horizon',
  notVisible: 'Not visible',
};

const MAX_HORIZON_ELEVATION_DEG = 5;

export interface InstantHeadline {
  /** "Fair chance" */
  title: string;
  /** "Oval below the horizon, but its glow may show" */
  detail: string;
}

/** The chance first, then where the oval stands, with the reason where the two disagree. */
export function formatInstantHeadline(instant: AuroraInstant): InstantHeadline {
  const { chance, status } = instant;
  const phrase = `Oval ${formatOvalPosition(instant)}`;
  const caveat = formatCaveat(instant);
  const conjunction = status === 'notVisible' && chance === 'none' ? 'and' : 'but';
  return {
    title: CHANCE_LABELS[chance],
    detail: caveat ? `${phrase}, ${conjunction} ${caveat}` : phrase,
  };
}

/** Qualifies a status label that alone would mislead: "too bright to see", "reaches 70° up". */
export function formatStatusQualifier(instant: AuroraInstant): string | null {
  const { elevationDeg } = instant.nearestEdge;
  const isHigh = instant.status === 'onHorizon' && elevationDeg >= MAX_LOW_ELEVATION_DEG;
  return formatCaveat(instant) ?? (isHigh ? `reaches ${formatElevation(elevationDeg)}` : null);
}

/** The status `onHorizon` lasts until the band reaches the zenith, so it has several phrases. */
function formatOvalPosition(instant: AuroraInstant): string {
  const { status, nearestEdge } = instant;
  if (status === 'overhead') return 'overhead';
  if (status === 'notVisible') return 'below the horizon';
  const { elevationDeg, bearingDeg } = nearestEdge;
  const direction = formatCardinalDirection(bearingDeg);
  if (elevationDeg < MAX_HORIZON_ELEVATION_DEG) return 'on the horizon';
  if (elevationDeg < MAX_LOW_ELEVATION_DEG) return `low in the ${direction}`;
  return isOvalNearZenith(instant) ? 'nearly overhead' : `in the ${direction}ern sky`;
}

/** Why the chance differs from what the geometry suggests; null when it does not. */
function formatCaveat(instant: AuroraInstant): string | null {
  const { chance, status, nearestEdge, sunElevationDeg } = instant;
  if (isTooBrightForAurora(sunElevationDeg)) return 'too bright to see';
  if (status === 'notVisible') return chance === 'none' ? null : 'its glow may show';
  if (chance === 'none') {
    const isLow = status === 'onHorizon' && nearestEdge.elevationDeg < MAX_LOW_ELEVATION_DEG;
    return isLow ? 'too low to see' : 'too faint to see';
  }
  return getTwilightPhase(sunElevationDeg) === 'nautical' ? 'dimmed by twilight' : null;
}
