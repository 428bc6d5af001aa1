import { KP_BIN_MS } from '@/domain/forecast/kp';
import type { KpForecastBin } from '@/domain/forecast/types';

import sampleKpValues from './sampleKpValues.json';

/** Kp by the start time of its bin. */
export type KpSeries = ReadonlyMap<number, number>;

export function getBinStart(timeMs: number): number {
  return timeMs - (timeMs % KP_BIN_MS);
}

/** Adjacent bins, starting with the one that contains `nowMs`. By default, a G2 storm. */
export function createKpSeries(
  nowMs: number,
  kpValues: readonly number[] = sampleKpValues,
): KpSeries {
  return new Map(kpValues.map((kp, index) => [getBinStart(nowMs) + index * KP_BIN_MS, kp]));
}

/** Shifts `bins` so that the one which was current when they were recorded contains `nowMs`. */
export function shiftRecordedBins(bins: readonly KpForecastBin[], nowMs: number): KpSeries {
  const recordingStartMs =
    bins.find((bin) => bin.kind === 'estimated')?.startUtc ??
    bins.findLast((bin) => bin.kind === 'observed')?.endUtc ??
    bins[0].startUtc;
  const shiftMs = getBinStart(nowMs) - recordingStartMs;
  return new Map(bins.map((bin) => [bin.startUtc + shiftMs, bin.kp]));
}
