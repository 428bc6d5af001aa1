import { getEnabledModels } from '@/domain/aurora/ovalModel';
import { formatKp } from '@/domain/forecast/kpText';
import { LAYER_OPTIONS } from '@/features/layers/layerOptions';
import type { CanvasAction } from '@/rendering/GlSurface';
import { listZoomActions } from '@/rendering/camera/cameraControls';

import type { OrbitCamera } from './OrbitCamera';
import type { GlobeInput } from './scene/types';

/** In points. */
const DRAG_STEP = 100;

export function formatGlobeSummary({ kp, layers }: GlobeInput): string {
  const modelNames = getEnabledModels(layers).map((model) => LAYER_OPTIONS[model].title);
  if (kp.ovalKp === null || modelNames.length === 0) return 'Globe with no auroral oval';
  const activity =
    kp.coverage === 'forecast' ? `at Kp ${formatKp(kp.binKp)}` : 'beyond the forecast';
  return `Globe with the auroral ovals ${activity}: ${modelNames.join(', ')}`;
}

/** A screen reader's equivalents of the drag and pinch gestures. */
export function listCameraActions(camera: OrbitCamera): CanvasAction[] {
  return [
    ...listZoomActions(camera),
    { label: 'Rotate left', onPerform: () => camera.panView(-DRAG_STEP, 0) },
    { label: 'Rotate right', onPerform: () => camera.panView(DRAG_STEP, 0) },
    { label: 'Rotate up', onPerform: () => camera.panView(0, -DRAG_STEP) },
    { label: 'Rotate down', onPerform: () => camera.panView(0, DRAG_STEP) },
  ];
}
