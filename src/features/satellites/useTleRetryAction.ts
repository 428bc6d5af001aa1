import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { retryTles, selectIsRefreshingTles } from '@/state/satellites';

/** The props of a control that downloads the element sets again. */
export function useTleRetryAction() {
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector(selectIsRefreshingTles);
  return { isBusy, onPress: () => void dispatch(retryTles()) };
}
