import type { KpForecastBin } from './types';
import { DAY_MS } from '../time/duration';

/** Slightly more than one NOAA response, which spans 7 past days and 3 days of forecast. */
const RETAINED_SPAN_MS = 11 * DAY_MS;

/** Sorts `bins` by start time. Of several with the same start time, the last one is kept. */
export function sortUniqueBins(bins: readonly KpForecastBin[]): KpForecastBin[] {
  const binsByStart = new Map(bins.map((bin) => [bin.startUtc, bin]));
  return [...binsByStart.values()].sort((first, second) => first.startUtc - second.startUtc);
}

/**
 * Overwrites `cachedBins` with `responseBins` by start time, so that a bin which NOAA omits keeps
 * its last value. Pruning is relative to the response, because the device's clock can be wrong.
 */
export function mergeBins(
  cachedBins: readonly KpForecastBin[],
  responseBins: readonly KpForecastBin[],
): KpForecastBin[] {
  if (responseBins.length === 0) return [...cachedBins];
  const lastStartUtc = Math.max(...responseBins.map((bin) => bin.startUtc));
  return sortUniqueBins([...cachedBins, ...responseBins]).filter(
    (bin) => Math.abs(lastStartUtc - bin.startUtc) < RETAINED_SPAN_MS,
  );
}

/** Adds each of `outlookBins` whose start time is absent from `bins`. */
export function fillMissingBins(
  bins: readonly KpForecastBin[],
  outlookBins: readonly KpForecastBin[],
): KpForecastBin[] {
  return sortUniqueBins([...outlookBins, ...bins]);
}
