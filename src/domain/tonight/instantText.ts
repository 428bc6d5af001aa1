import { isTooBrightForAurora, type AuroraChance } from './chance';
import { getTwilightPhase } from '../astronomy/twilight';
import type { VisibilityStatus } from '../aurora/visibility';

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

const STATUS_PHRASES: Record<VisibilityStatus, string> = {
  overhead: 'Oval overhead',
  onHorizon: 'Oval on the horizon',
  notVisible: 'Oval below the horizon',
};

/** One observer at one instant. */
export interface AuroraInstant {
  chance: AuroraChance;
  status: VisibilityStatus;
  sunElevationDeg: number;
}

export interface InstantHeadline {
  /** "Fair chance" */
  title: string;
  /** "Oval below the horizon, but its glow may show" */
  detail: string;
}

/** Why the status alone would mislead, such as "too bright to see"; null when it would not. */
export function formatStatusCaveat({
  chance,
  status,
  sunElevationDeg,
}: AuroraInstant): string | null {
  if (isTooBrightForAurora(sunElevationDeg)) return 'too bright to see';
  if (status === 'notVisible') return chance === 'none' ? null : 'its glow may show';
  if (chance === 'none') return status === 'onHorizon' ? 'too low to see' : 'too faint to see';
  return getTwilightPhase(sunElevationDeg) === 'nautical' ? 'dimmed by twilight' : null;
}

/** The chance first, then the status, with the reason where the two disagree. */
export function formatInstantHeadline(instant: AuroraInstant): InstantHeadline {
  const { chance, status } = instant;
  const caveat = formatStatusCaveat(instant);
  const conjunction = status === 'notVisible' && chance === 'none' ? 'and' : 'but';
  return {
    title: CHANCE_LABELS[chance],
    detail: caveat ? `${STATUS_PHRASES[status]}, ${conjunction} ${caveat}` : STATUS_PHRASES[status],
  };
}
