import { useMemo } from 'react';

import { computeSkySnapshot, type SkySnapshot } from '@/domain/compass/skySnapshot';
import { interpolateKp } from '@/domain/forecast/kp';
import type { GeoPosition } from '@/domain/geo/position';
import { selectKpBins } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';
import { selectEpochYear, selectPrimaryModel } from '@/state/settings';

export function useSkySnapshot({ lat, lon }: GeoPosition, timeMs: number): SkySnapshot {
  const kp = interpolateKp(useAppSelector(selectKpBins), timeMs);
  const model = useAppSelector(selectPrimaryModel);
  const epochYear = useAppSelector(selectEpochYear);
  return useMemo(
    () => computeSkySnapshot({ lat, lon }, { model, kp, timeMs, epochYear }),
    [lat, lon, model, kp, timeMs, epochYear],
  );
}
