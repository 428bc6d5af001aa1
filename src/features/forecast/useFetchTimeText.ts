import { getCalendarDate } from '@/domain/time/calendar';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { selectCoarseNowMs } from '@/state/clock';
import { selectFetchedAt } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';

/** `timeMs` on the device's clock, followed by its date unless that is today. */
export function useTimestampText(timeMs: number | null): string | null {
  const { formatTime, formatDate, timeZone } = useTimeFormatter();
  const nowMs = useAppSelector(selectCoarseNowMs);
  if (timeMs === null) return null;
  const isToday = getCalendarDate(timeMs, timeZone) === getCalendarDate(nowMs, timeZone);
  return isToday ? formatTime(timeMs) : `${formatTime(timeMs)}, ${formatDate(timeMs)}`;
}

/** Null before the first fetch. */
export function useFetchTimeText(): string | null {
  return useTimestampText(useAppSelector(selectFetchedAt));
}
