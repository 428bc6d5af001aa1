import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { SceneHost } from '@/rendering/SceneHost';
import { useLabelPool } from '@/rendering/labels/useLabelPool';
import { useServices } from '@/services/ServicesContext';

import { SkyCamera } from './scene/SkyCamera';
import { SkyScene, type SkySceneBindings } from './scene/SkyScene';
import type { SelectionMarker } from './scene/selectionMarker';
import { SKY_LABEL_CAPACITIES } from './scene/skyLabels';
import type { SkyInput } from './scene/types';

export interface SkySceneHandle extends Pick<SkySceneBindings, 'skyCamera' | 'labelPool'> {
  host: SceneHost<SkyInput, SkyScene>;
  marker: SharedValue<SelectionMarker | null>;
  setLightingElevation: (elevationDeg: number) => void;
}

/** Only the values of the first render are used. */
interface InitialOptions extends Pick<SkySceneBindings, 'onLaserPick'> {
  azimuthDeg: number;
  lightingElevationDeg: number;
}

/** The state that outlives React renders and GL contexts. */
export function useSkyScene({
  azimuthDeg,
  lightingElevationDeg,
  onLaserPick,
}: InitialOptions): SkySceneHandle {
  const { assetReader, clock } = useServices();
  const labelPool = useLabelPool(SKY_LABEL_CAPACITIES);
  const marker = useSharedValue<SelectionMarker | null>(null);

  const [handle] = useState((): SkySceneHandle => {
    const lighting = { elevationDeg: lightingElevationDeg };
    const host: SkySceneHandle['host'] = new SceneHost(
      assetReader,
      (context) =>
        new SkyScene(context, {
          skyCamera,
          labelPool,
          clock,
          onLaserPick,
          getLightingElevation: () => lighting.elevationDeg,
          showMarker: (value) => marker.set(value),
        }),
    );
    const skyCamera = new SkyCamera(azimuthDeg, host.requestFrame);
    const setLightingElevation = (elevationDeg: number) => {
      lighting.elevationDeg = elevationDeg;
      host.requestFrame();
    };
    return { host, skyCamera, labelPool, marker, setLightingElevation };
  });
  return handle;
}
