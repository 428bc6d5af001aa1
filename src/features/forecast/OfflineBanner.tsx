import { Banner } from '@/components/Banner';
import { refreshForecast, selectIsOffline, selectIsRefreshing } from '@/state/forecast';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { useFetchTimeText } from './useFetchTimeText';

/** Shown while the last refresh failed and the screen displays a cached forecast. */
export function OfflineBanner() {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isRefreshing = useAppSelector(selectIsRefreshing);
  const fetchTimeText = useFetchTimeText();

  if (!isOffline || fetchTimeText === null) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={`Offline – data from ${fetchTimeText}`}
      action={{
        label: 'Retry',
        isBusy: isRefreshing,
        onPress: () => void dispatch(refreshForecast()),
      }}
    />
  );
}
