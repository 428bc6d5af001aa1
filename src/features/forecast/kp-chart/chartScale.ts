import type { AxisLabel } from '@/components/AxisLabels';
import { MAX_KP } from '@/domain/forecast/kp';
import { getCalendarDate, getDayRange } from '@/domain/time/calendar';
import type { TimeRange } from '@/domain/time/duration';
import type { TimeFormatter } from '@/domain/time/timeFormatter';

export const PLOT_HEIGHT = 135;
export const KP_AXIS_WIDTH = 14;

export interface DayLabel extends AxisLabel {
  /** The day's local midnight, or the start of the chart. */
  startMs: number;
}

/** Points above the baseline. */
export function getKpHeight(kp: number): number {
  return (kp / MAX_KP) * PLOT_HEIGHT;
}

/** `durationMs` as a share of the plot's width. */
export function getWidthPercent(durationMs: number, range: TimeRange): `${number}%` {
  return `${(100 * durationMs) / (range.endMs - range.startMs)}%`;
}

/** "Today" or "Mon", centred on the part of each local day that lies in `range`. */
export function getDayLabels(
  range: TimeRange,
  nowMs: number,
  { timeZone, formatWeekday }: TimeFormatter,
): DayLabel[] {
  const today = getCalendarDate(nowMs, timeZone);
  const labels: DayLabel[] = [];
  let { startMs } = range;
  while (startMs < range.endMs) {
    const date = getCalendarDate(startMs, timeZone);
    const endMs = Math.min(getDayRange(date, timeZone).endMs, range.endMs);
    labels.push({
      text: date === today ? 'Today' : formatWeekday(startMs).slice(0, 3),
      fraction: ((startMs + endMs) / 2 - range.startMs) / (range.endMs - range.startMs),
      startMs,
    });
    startMs = endMs;
  }
  return labels;
}
