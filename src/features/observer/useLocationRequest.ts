import { useEffect, useEffectEvent, useState } from 'react';

import type { GeoPosition } from '@/domain/geo/position';
import type { LocationFailure } from '@/services/locator';
import { useAppDispatch } from '@/state/hooks';
import { locateDevice } from '@/state/location';

/**
 * The state of one "Use my location" control. A fix can take seconds, so `onLocated` is not called
 * after `cancelRequest` or unmounting, when it would overwrite a later choice.
 */
export function useLocationRequest(onLocated: (position: GeoPosition) => void) {
  const dispatch = useAppDispatch();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const reportPosition = useEffectEvent(onLocated);

  useEffect(() => {
    if (!isLocating) return;
    let isCancelled = false;
    void dispatch(locateDevice()).then((result) => {
      if (isCancelled) return;
      setIsLocating(false);
      if (result.status === 'located') reportPosition(result.position);
      else setFailure(result.status);
    });
    return () => {
      isCancelled = true;
    };
  }, [dispatch, isLocating]);

  const requestLocation = () => {
    setIsLocating(true);
    setFailure(null);
  };
  const cancelRequest = () => setIsLocating(false);

  return { isLocating, failure, requestLocation, cancelRequest };
}
