import type { Observer } from '@/domain/stations/station';
import { SceneCanvas } from '@/rendering/SceneCanvas';
import { LabelOverlay } from '@/rendering/labels/LabelOverlay';

import { formatGlobeSummary, listCameraActions } from './globeAccessibility';
import type { GlobeInput } from './scene/types';
import { useGlobeGestures } from './useGlobeGestures';
import type { GlobeScene } from './useGlobeScene';

const MIN_CARD_AND_TAB_BAR_HEIGHT = 200;

interface GlobeCanvasProps {
  scene: GlobeScene;
  input: GlobeInput;
  /** Called for a tapped pin or a long-pressed position. */
  onPickObserver: (observer: Observer) => void;
}

export function GlobeCanvas({ scene, input, onPickObserver }: GlobeCanvasProps) {
  const gesture = useGlobeGestures(scene, onPickObserver);
  return (
    <SceneCanvas
      host={scene.host}
      input={input}
      summary={formatGlobeSummary(input)}
      gesture={gesture}
      errorInsets={{ paddingBottom: MIN_CARD_AND_TAB_BAR_HEIGHT }}
      actions={listCameraActions(scene.camera)}
    >
      <LabelOverlay pool={scene.labelPool} />
    </SceneCanvas>
  );
}
