import { useMemo } from 'react';

import type { Observer } from '@/domain/stations/station';
import type { Timeline } from '@/features/timeline/useTimeline';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';
import { selectEpochYear, selectLayers } from '@/state/settings';
import { selectStations } from '@/state/stations';
import { useTheme } from '@/theme/ThemeContext';

import type { GlobeInput } from './scene/types';

/** `sheetObserver` gets a pin too while its sheet is open. */
export function useGlobeInput(
  { timeMs, kp }: Timeline,
  sheetObserver: Observer | null,
): GlobeInput {
  const backgroundColor = useTheme().colors.background;
  const layers = useAppSelector(selectLayers);
  const epochYear = useAppSelector(selectEpochYear);
  const stations = useAppSelector(selectStations);
  const selectedObserver = useAppSelector(selectObserver);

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
    () => ({ timeMs, kp, epochYear, layers, pins, backgroundColor }),
    [timeMs, kp, epochYear, layers, pins, backgroundColor],
  );
}
