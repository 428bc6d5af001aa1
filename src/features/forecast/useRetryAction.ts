import { refreshForecast, selectIsRefreshing } from '@/state/forecast';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

/** The props of a button that refreshes the forecast. */
export function useRetryAction() {
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector(selectIsRefreshing);
  return { label: 'Retry', isBusy, onPress: () => void dispatch(refreshForecast()) };
}
