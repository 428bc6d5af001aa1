import { useMemo } from 'react';

import type { SkySnapshot } from '@/domain/compass/skySnapshot';
import { useSatellites } from '@/features/satellites/useSatellites';
import type { FreeArea } from '@/rendering/labels/screenSpace';
import { useAppSelector } from '@/state/hooks';
import { selectEpochYear, selectLayers } from '@/state/settings';

import type { Interaction } from './model/interaction';
import type { SkyInput } from './scene/types';

export function useSkyInput(
  { position: observer, timeMs, aurora }: SkySnapshot,
  isLive: boolean,
  { selection, isLaserOn }: Interaction,
  freeArea: FreeArea | null,
): SkyInput {
  const layers = useAppSelector(selectLayers);
  const epochYear = useAppSelector(selectEpochYear);
  const satellites = useSatellites();
  return useMemo(
    () => ({
      observer,
      timeMs,
      isLive,
      layers,
      epochYear,
      aurora,
      satellites,
      selection,
      isLaserOn,
      freeArea,
    }),
    [
      observer,
      timeMs,
      isLive,
      layers,
      epochYear,
      aurora,
      satellites,
      selection,
      isLaserOn,
      freeArea,
    ],
  );
}
