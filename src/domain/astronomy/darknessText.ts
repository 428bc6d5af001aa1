import type { SunMoonDay } from './sunMoonDay';
import { MINUTE_MS, type TimeRange } from '../time/duration';
import type { TimeFormatter } from '../time/timeFormatter';

interface DarknessText {
  /** For example "Until 06:40" and "and from 21:15". A line may break between two parts. */
  headlineParts: string[];
  /** The total, or the reason that there are no such hours. */
  detail: string;
}

export function formatDarkMoonlessHours(
  { darkMoonlessIntervals, twilightIntervals }: SunMoonDay,
  { formatTime, formatTimeRange }: TimeFormatter,
): DarknessText {
  if (darkMoonlessIntervals.length === 0) {
    const hasDarkness = twilightIntervals.some(
      ({ phase }) => phase === 'astronomical' || phase === 'night',
    );
    return {
      headlineParts: ['None'],
      detail: hasDarkness ? 'The Moon is up whenever it is dark.' : 'It does not get fully dark.',
    };
  }
  const formatInterval = ({ startMs, endMs }: TimeRange, index: number) => {
    const startsWithDay = startMs === twilightIntervals[0].startMs;
    const endsWithDay = endMs === twilightIntervals.at(-1)?.endMs;
    if (startsWithDay) return endsWithDay ? 'All day' : `Until ${formatTime(endMs)}`;
    if (endsWithDay) return `${index === 0 ? 'From' : 'and from'} ${formatTime(startMs)}`;
    return `${index === 0 ? '' : 'and '}${formatTimeRange(startMs, endMs)}`;
  };
  return {
    headlineParts: darkMoonlessIntervals.map(formatInterval),
    detail: `${formatMinutes(countMinutes(darkMoonlessIntervals))} of the best sky for faint aurora.`,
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
