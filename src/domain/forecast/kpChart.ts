import { findBinAt, KP_BIN_MS } from './kp';
import type { KpForecastBin } from './types';
import type { TimeRange } from '../time/duration';

const CHART_SLOT_COUNT = 24;
const CHART_SPAN_MS = CHART_SLOT_COUNT * KP_BIN_MS;

/** The 3 hours of one bar. */
export interface KpSlot extends TimeRange {
  /** Undefined in a gap of the forecast. */
  bin: KpForecastBin | undefined;
}

/**
 * 72 hours from the current bin, or from earlier when fewer than 24 bins remain.
 * `bins` are in time order and not empty.
 */
export function getChartRange(bins: readonly KpForecastBin[], nowMs: number): TimeRange {
  const startMs = Math.min(
    Math.max(nowMs - (nowMs % KP_BIN_MS), bins[0].startUtc),
    bins[bins.length - 1].endUtc - CHART_SPAN_MS,
  );
  return { startMs, endMs: startMs + CHART_SPAN_MS };
}

export function listChartSlots(bins: readonly KpForecastBin[], range: TimeRange): KpSlot[] {
  return Array.from({ length: CHART_SLOT_COUNT }, (_, index) => {
    const startMs = range.startMs + index * KP_BIN_MS;
    return { startMs, endMs: startMs + KP_BIN_MS, bin: findBinAt(bins, startMs) };
  });
}

/** The first bin with the highest Kp among the `slots` that are not over. */
export function findPeakBin(slots: readonly KpSlot[], nowMs: number): KpForecastBin | undefined {
  const remainingBins = slots.flatMap(({ bin, endMs }) => (bin && endMs > nowMs ? [bin] : []));
  const peakKp = Math.max(...remainingBins.map(({ kp }) => kp));
  return remainingBins.find(({ kp }) => kp === peakKp);
}

/** NOAA labels the rest of today `estimated`, although those bins are predictions. */
export function getDisplayedKind(bin: KpForecastBin, nowMs: number): KpForecastBin['kind'] {
  return bin.startUtc > nowMs ? 'predicted' : bin.kind;
}
