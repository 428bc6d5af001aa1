import { useState } from 'react';

import { SceneHost } from '@/rendering/SceneHost';
import type { LabelPool } from '@/rendering/labels/LabelPool';
import { useLabelPool } from '@/rendering/labels/useLabelPool';
import { useServices } from '@/services/ServicesContext';

import { OrbitCamera } from './OrbitCamera';
import { createGlobeView, GLOBE_LABEL_CAPACITIES, type GlobeView } from './scene/globeView';
import type { GlobeInput } from './scene/types';

/** The state that outlives React renders and GL contexts. */
export interface GlobeScene {
  host: SceneHost<GlobeInput, GlobeView>;
  camera: OrbitCamera;
  labelPool: LabelPool;
}

export function useGlobeScene(): GlobeScene {
  const { assetReader } = useServices();
  const labelPool = useLabelPool(GLOBE_LABEL_CAPACITIES);
  const [scene] = useState(() => {
    const host: GlobeScene['host'] = new SceneHost(assetReader, (context) =>
      createGlobeView(context, camera, labelPool),
    );
    const camera = new OrbitCamera(host.requestFrame);
    return { host, camera, labelPool };
  });
  return scene;
}
