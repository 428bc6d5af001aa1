import { getStormLevel } from '@/domain/forecast/kp';
import { getDisplayedKind, type KpSlot } from '@/domain/forecast/kpChart';
import { formatKp, formatStormLevel } from '@/domain/forecast/kpText';
import type { KpForecastBin } from '@/domain/forecast/types';
import type { TimeRange } from '@/domain/time/duration';
import type { TimeFormatter } from '@/domain/time/timeFormatter';

/** "Monday 01:00–04:00" */
export function formatSlotTimes({ startMs, endMs }: TimeRange, formatter: TimeFormatter): string {
  return `${formatter.formatWeekday(startMs)} ${formatter.formatTimeRange(startMs, endMs)}`;
}

/** For a screen reader: "Monday 01:00–04:00: Kp 5.7, G2 moderate, predicted" */
export function formatSlotValue(slot: KpSlot, nowMs: number, formatter: TimeFormatter): string {
  const { bin } = slot;
  const valueText = bin ? `${formatBinValue(bin)}, ${getDisplayedKind(bin, nowMs)}` : 'No forecast';
  return `${formatSlotTimes(slot, formatter)}: ${valueText}`;
}

/** For a screen reader: the chart's extent and its peak. */
export function formatChartSummary(
  { startMs, endMs }: TimeRange,
  peakBin: KpForecastBin | undefined,
  { formatDateTime }: TimeFormatter,
): string {
  const extentText = `Kp chart from ${formatDateTime(startMs)} to ${formatDateTime(endMs)}.`;
  return peakBin
    ? `${extentText} Peak ${formatBinValue(peakBin)}, from ${formatDateTime(peakBin.startUtc)}.`
    : extentText;
}

function formatBinValue({ kp }: KpForecastBin): string {
  return `Kp ${formatKp(kp)}, ${formatStormLevel(getStormLevel(kp))}`;
}
