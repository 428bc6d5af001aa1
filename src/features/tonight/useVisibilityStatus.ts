import { useMemo } from 'react';

import type { GeoPosition } from '@/domain/geo/position';
import { type AuroraInstant, computeAuroraInstant } from '@/domain/tonight/instant';
import { selectCurrentOval } from '@/state/forecastOval';
import { useAppSelector } from '@/state/hooks';

/** The oval's status and the chance at present. Null when no Kp bin covers the present. */
export function useVisibilityStatus({ lat, lon }: GeoPosition): AuroraInstant | null {
  const oval = useAppSelector(selectCurrentOval);
  return useMemo(() => oval && computeAuroraInstant(oval, { lat, lon }), [oval, lat, lon]);
}
