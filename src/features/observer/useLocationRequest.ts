import { useState } from 'react';

import type { GeoPosition } from '@/domain/geo/position';
import type { LocationFailure } from '@/services/locator';
import { useAppDispatch } from '@/state/hooks';
import { locateDevice } from '@/state/location';

/** The state of one "Use my location" control. */
export function useLocationRequest(onLocated: (position: GeoPosition) => void) {
  const dispatch = useAppDispatch();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  const requestLocation = () => {
    setIsLocating(true);
    setFailure(null);
    void dispatch(locateDevice()).then((result) => {
      setIsLocating(false);
      if (result.status === 'located') onLocated(result.position);
      else setFailure(result.status);
    });
  };

  return { isLocating, failure, requestLocation };
}
