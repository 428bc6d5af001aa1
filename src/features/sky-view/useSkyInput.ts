import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { SkySnapshot } from '@/domain/compass/skySnapshot';
import type { Satellite } from '@/domain/satellites/satellite';
import type { ScreenRect } from '@/rendering/labels/screenSpace';
import { useAppSelector } from '@/state/hooks';
import { selectEpochYear, selectLayers } from '@/state/settings';

import type { Interaction } from './model/interaction';
import type { SkyInput } from './scene/types';

/** The toolbar and the badges are children of the content area. */
type RegionName = 'content' | 'toolbar' | 'badges';

/** The scene's input, and the `onLayout` handlers that tell it where the controls are. */
export function useSkyInput(
  { position: observer, timeMs, aurora }: SkySnapshot,
  isLive: boolean,
  satellites: readonly Satellite[],
  { selection, isLaserOn }: Interaction,
) {
  const layers = useAppSelector(selectLayers);
  const epochYear = useAppSelector(selectEpochYear);
  const [regions, setRegions] = useState<Partial<Record<RegionName, ScreenRect>>>({});

  const input = useMemo((): SkyInput => {
    const { content: contentRect = null, ...controls } = regions;
    const obstacles = Object.values(controls).map((rect) => ({
      ...rect,
      y: rect.y + (contentRect?.y ?? 0),
    }));
    return {
      observer,
      timeMs,
      isLive,
      layers,
      epochYear,
      aurora,
      satellites,
      selection,
      isLaserOn,
      contentRect,
      obstacles,
    };
  }, [
    observer,
    timeMs,
    isLive,
    layers,
    epochYear,
    aurora,
    satellites,
    selection,
    isLaserOn,
    regions,
  ]);

  const createLayoutHandler =
    (name: RegionName) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setRegions((previous) => ({ ...previous, [name]: layout }));

  return { input, createLayoutHandler };
}
