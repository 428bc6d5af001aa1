import { useMemo } from 'react';

import type { Satellite } from '@/domain/satellites/satellite';
import type { Observer } from '@/domain/stations/station';
import { SPACE_VIEW_DISTANCE } from '@/features/space/scene/types';
import type { Timeline } from '@/features/timeline/useTimeline';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';
import { selectSatellites } from '@/state/satellites';
import { selectEpochYear, selectLayers } from '@/state/settings';
import { selectStations } from '@/state/stations';
import { useTheme } from '@/theme/ThemeContext';

import type { OrbitCamera } from './OrbitCamera';
import type { GlobeInput } from './scene/types';
import { useIsCameraBeyond } from './useIsCameraBeyond';

/** Element sets are parsed on the way out, which delays neither the first frame nor the fade-in. */
const SATELLITE_LOAD_DISTANCE = SPACE_VIEW_DISTANCE / 2;
const NO_SATELLITES: Satellite[] = [];

/** `sheetObserver` gets a pin too while its sheet is open. */
export function useGlobeInput(
  { timeMs, kp }: Timeline,
  sheetObserver: Observer | null,
  camera: OrbitCamera,
): GlobeInput {
  const backgroundColor = useTheme().colors.background;
  const layers = useAppSelector(selectLayers);
  const epochYear = useAppSelector(selectEpochYear);
  const stations = useAppSelector(selectStations);
  const selectedObserver = useAppSelector(selectObserver);
  const needsSatellites = useIsCameraBeyond(camera, SATELLITE_LOAD_DISTANCE);
  const satellites = useAppSelector(needsSatellites ? selectSatellites : () => NO_SATELLITES);

  const pins = useMemo(
    () =>
      [...new Set([...stations, selectedObserver, sheetObserver])]
        .filter((observer) => observer !== null)
        .map((observer) => ({
          observer,
          isSelected: observer === (sheetObserver ?? selectedObserver),
        })),
    [stations, selectedObserver, sheetObserver],
  );

  return useMemo(
    () => ({ timeMs, kp, epochYear, layers, pins, satellites, backgroundColor }),
    [timeMs, kp, epochYear, layers, pins, satellites, backgroundColor],
  );
}
