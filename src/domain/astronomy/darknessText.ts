import type { SunMoonDay } from './sunMoonDay';
import { MINUTE_MS, type TimeRange } from '../time/duration';
import type { TimeFormatter } from '../time/timeFormatter';

export interface DarknessText {
  /** "00:00–06:40 and 21:15–00:00", "All day" or "None". */
  headline: string;
  /** The total, or the reason that there are no such hours. */
  detail: string;
}

export function formatDarkMoonlessHours(
  { darkMoonlessIntervals, twilightIntervals }: SunMoonDay,
  { formatTimeRange }: TimeFormatter,
): DarknessText {
  if (darkMoonlessIntervals.length === 0) {
    const hasDarkness = twilightIntervals.some(
      ({ phase }) => phase === 'astronomical' || phase === 'night',
    );
    return {
      headline: 'None',
      detail: hasDarkness ? 'The Moon is up whenever it is dark.' : 'It does not get fully dark.',
    };
  }
  const minuteCount = countMinutes(darkMoonlessIntervals);
  const rangeTexts = darkMoonlessIntervals.map(({ startMs, endMs }) =>
    formatTimeRange(startMs, endMs),
  );
  return {
    headline:
      minuteCount === countMinutes(twilightIntervals) ? 'All day' : rangeTexts.join(' and '),
    detail: `${formatMinutes(minuteCount)} of the best sky for faint aurora.`,
  };
}

/** Each end is truncated as its displayed time is, so that the total agrees with the times. */
function countMinutes(ranges: readonly TimeRange[]): number {
  return ranges.reduce(
    (total, { startMs, endMs }) =>
      total + Math.floor(endMs / MINUTE_MS) - Math.floor(startMs / MINUTE_MS),
    0,
  );
}

/** "45 min", "2 h" or "2 h 45 min". */
function formatMinutes(minuteCount: number): string {
  if (minuteCount < 60) return `${minuteCount} min`;
  const hoursText = `${Math.floor(minuteCount / 60)} h`;
  return minuteCount % 60 === 0 ? hoursText : `${hoursText} ${minuteCount % 60} min`;
}
