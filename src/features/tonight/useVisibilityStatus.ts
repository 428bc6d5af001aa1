import { useMemo } from 'react';

import { getSunElevation } from '@/domain/astronomy/sun';
import { getVisibilityStatus } from '@/domain/aurora/visibility';
import type { GeoPosition } from '@/domain/geo/position';
import { getAuroraChance } from '@/domain/tonight/chance';
import type { AuroraInstant } from '@/domain/tonight/instantText';
import { selectCurrentOval } from '@/state/forecastOval';
import { useAppSelector } from '@/state/hooks';

/** The oval's status and the chance at present. Null when no Kp bin covers the present. */
export function useVisibilityStatus({ lat, lon }: GeoPosition): AuroraInstant | null {
  const oval = useAppSelector(selectCurrentOval);
  return useMemo(() => {
    if (!oval) return null;
    const position = { lat, lon };
    return {
      status: getVisibilityStatus(oval, position),
      chance: getAuroraChance(position, oval.timeMs, oval.kp),
      sunElevationDeg: getSunElevation(position, oval.timeMs),
    };
  }, [oval, lat, lon]);
}
