import { getCalendarDate } from '@/domain/time/calendar';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { selectNowMs } from '@/state/clock';
import { selectFetchedAt } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';

/** The time of the last fetch, followed by its date unless that is today. Null before the first. */
export function useFetchTimeText(): string | null {
  const { formatTime, formatDate, timeZone } = useTimeFormatter();
  const fetchedAt = useAppSelector(selectFetchedAt);
  const nowMs = useAppSelector(selectNowMs);
  if (fetchedAt === null) return null;
  const isToday = getCalendarDate(fetchedAt, timeZone) === getCalendarDate(nowMs, timeZone);
  return isToday ? formatTime(fetchedAt) : `${formatTime(fetchedAt)}, ${formatDate(fetchedAt)}`;
}
