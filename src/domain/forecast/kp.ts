import type { KpForecastBin, StormLevel } from './types';
import { lerp } from '../math';
import { HOUR_MS } from '../time/duration';

export const KP_BIN_MS = 3 * HOUR_MS;
export const MAX_KP = 9;

/** The lowest Kp of G1 to G5, in thirds. NOAA's "Kp 5" includes 5− (4.67); only 9.00 is G5. */
const STORM_LEVEL_MIN_THIRDS = [14, 17, 20, 23, 27];
export const MIN_STORM_KP = STORM_LEVEL_MIN_THIRDS[0] / 3;

/** A third is written with two decimals, as 4.66 or 4.67. */
const KP_TOLERANCE = 0.01;

export function getStormLevel(kp: number): StormLevel {
  const thirds = (kp + KP_TOLERANCE) * 3;
  return STORM_LEVEL_MIN_THIRDS.filter((minThirds) => thirds >= minThirds).length as StormLevel;
}

export function findBinAt(
  bins: readonly KpForecastBin[],
  timeMs: number,
): KpForecastBin | undefined {
  return bins.find((bin) => bin.startUtc <= timeMs && timeMs < bin.endUtc);
}

/**
 * Kp at `timeMs`, linear between the midpoints of adjacent bins and constant towards a gap.
 * Returns null when no bin covers `timeMs`.
 */
export function interpolateKp(bins: readonly KpForecastBin[], timeMs: number): number | null {
  const bin = findBinAt(bins, timeMs);
  if (!bin) return null;
  const offsetMs = timeMs - (bin.startUtc + bin.endUtc) / 2;
  const neighbor = findBinAt(bins, timeMs + Math.sign(offsetMs) * KP_BIN_MS) ?? bin;
  return lerp(bin.kp, neighbor.kp, Math.abs(offsetMs) / KP_BIN_MS);
}
