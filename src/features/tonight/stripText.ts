import type { AxisLabel } from '@/components/AxisLabels';
import { getCalendarDate, getDayRange } from '@/domain/time/calendar';
import { HOUR_MS } from '@/domain/time/duration';
import type { TimeFormatter } from '@/domain/time/timeFormatter';
import { CHANCE_LABELS } from '@/domain/tonight/instantText';
import { getNextStepTime, NIGHT_STEP_MS } from '@/domain/tonight/nightTimes';
import type { NightStep } from '@/domain/tonight/types';

const DEFAULT_MAX_LABEL_COUNT = 5;
/** Divisors of 24, so that one label falls on midnight. */
const SHORT_INTERVALS_MS = [1, 2, 3, 4].map((hours) => hours * HOUR_MS);
const LONGEST_INTERVAL_MS = 6 * HOUR_MS;

/** Evenly spaced whole local hours, for a strip that has one cell centred on each step. */
export function getHourLabels(
  steps: readonly NightStep[],
  formatter: TimeFormatter,
  maxLabelCount = DEFAULT_MAX_LABEL_COUNT,
): AxisLabel[] {
  const { timeZone, formatHour } = formatter;
  const firstStepMs = getNextStepTime(steps[0].timeMs) - NIGHT_STEP_MS;
  const startMs = firstStepMs - NIGHT_STEP_MS / 2;
  const spanMs = steps.length * NIGHT_STEP_MS;
  const intervalMs =
    SHORT_INTERVALS_MS.find((candidateMs) => spanMs / candidateMs <= maxLabelCount) ??
    LONGEST_INTERVAL_MS;

  const labels: AxisLabel[] = [];
  const midnightMs = getDayRange(getCalendarDate(startMs, timeZone), timeZone).startMs;
  for (let timeMs = midnightMs; timeMs < startMs + spanMs; timeMs += intervalMs) {
    if (timeMs < startMs) continue;
    labels.push({ text: formatHour(timeMs), fraction: (timeMs - startMs) / spanMs });
  }
  return labels;
}

/** For a screen reader: "No chance from 17:00. High chance from 19:30." */
export function formatChanceChanges(steps: readonly NightStep[], formatter: TimeFormatter): string {
  return steps
    .filter((step, index) => step.chance !== steps[index - 1]?.chance)
    .map(({ chance, timeMs }) => `${CHANCE_LABELS[chance]} from ${formatter.formatTime(timeMs)}.`)
    .join(' ');
}
