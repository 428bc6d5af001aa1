import { useEffect } from 'react';

import { useIsAppActive } from '@/components/useIsAppActive';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { refreshAlerts } from '@/state/alertsSync';
import { syncClock } from '@/state/clock';
import { refreshForecast } from '@/state/forecast';
import { useAppDispatch } from '@/state/hooks';
import { locateDeviceSilently } from '@/state/location';
import { retryFailedWrites } from '@/state/persistence/saveDocuments';
import { refreshTlesIfDue } from '@/state/satellites';

const CLOCK_INTERVAL_MS = 30 * SECOND_MS;
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/** Runs the periodic work on each return to the foreground and at intervals, never in the background. */
export function useForegroundTasks(): void {
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return;
    const refreshData = () => {
      dispatch(retryFailedWrites());
      void dispatch(refreshForecast());
      void dispatch(refreshTlesIfDue());
      void dispatch(locateDeviceSilently());
    };

    dispatch(syncClock());
    refreshData();
    void dispatch(refreshAlerts());
    const clockTimer = setInterval(() => dispatch(syncClock()), CLOCK_INTERVAL_MS);
    const refreshTimer = setInterval(refreshData, REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(clockTimer);
      clearInterval(refreshTimer);
    };
  }, [dispatch, isAppActive]);
}
