import { Banner } from '@/components/Banner';
import { selectIsOffline } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';

import { useFetchTimeText } from './useFetchTimeText';
import { useRetryAction } from './useRetryAction';

/** Shown while the last refresh failed and the screen displays a cached forecast. */
export function OfflineBanner() {
  const isOffline = useAppSelector(selectIsOffline);
  const fetchTimeText = useFetchTimeText();
  const retryAction = useRetryAction();

  if (!isOffline || fetchTimeText === null) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={`Offline – data from ${fetchTimeText}`}
      action={retryAction}
    />
  );
}
