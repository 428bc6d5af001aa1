import type { ForecastGap } from './types';
import { findBinAt } from '../forecast/kp';
import type { KpForecastBin } from '../forecast/types';
import { findRuns } from '../runs';

/** The gaps between `bins` that contain any of `timesMs`, which are in time order. */
export function findForecastGaps(
  bins: readonly KpForecastBin[],
  timesMs: readonly number[],
): ForecastGap[] {
  const coveringBins = timesMs.map((timeMs) => findBinAt(bins, timeMs));
  return findRuns([...timesMs.keys()], (index) => !coveringBins[index]).map((indexes) => ({
    startMs: coveringBins[indexes[0] - 1]?.endUtc ?? null,
    endMs: coveringBins[indexes[0] + indexes.length]?.startUtc ?? null,
  }));
}
