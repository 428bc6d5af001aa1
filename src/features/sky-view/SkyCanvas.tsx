import { type Dispatch, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { SceneCanvas } from '@/rendering/SceneCanvas';
import {
  createPanGesture,
  createPinchGesture,
  listZoomActions,
} from '@/rendering/camera/cameraControls';
import { LabelOverlay } from '@/rendering/labels/LabelOverlay';

import { SelectionMarkerView } from './SelectionMarkerView';
import type { CameraMode, InteractionEvent } from './model/interaction';
import type { SkyCamera } from './scene/SkyCamera';
import type { SkyInput } from './scene/types';
import type { SkySceneHandle } from './useSkyScene';

const PAN_STEP_POINTS = 150;

interface SkyCanvasProps {
  scene: SkySceneHandle;
  input: SkyInput;
  summary: string;
  cameraMode: CameraMode;
  sendEvent: Dispatch<InteractionEvent>;
}

export function SkyCanvas({ scene, input, summary, cameraMode, sendEvent }: SkyCanvasProps) {
  const gesture = useMemo(
    () => createGesture(scene, cameraMode, sendEvent),
    [scene, cameraMode, sendEvent],
  );
  return (
    <SceneCanvas
      host={scene.host}
      input={input}
      summary={summary}
      gesture={gesture}
      actions={listCameraActions(scene.skyCamera, sendEvent)}
    >
      <LabelOverlay pool={scene.labelPool} />
      <SelectionMarkerView marker={scene.marker} hasReticle={cameraMode !== 'tracking'} />
    </SceneCanvas>
  );
}

function createGesture(
  { host, skyCamera }: SkySceneHandle,
  cameraMode: CameraMode,
  sendEvent: Dispatch<InteractionEvent>,
) {
  const pan = createPanGesture(skyCamera)
    .withTestId('sky-pan')
    .onStart(({ numberOfPointers }) => {
      // One finger takes over from tracking or the phone's motion; a pinch does not.
      if (numberOfPointers === 1) skyCamera.setMode('manual');
    })
    .onFinalize(() => {
      // React learns of the new mode only now, so that nothing renders during the drag.
      if (skyCamera.getMode() !== cameraMode)
        sendEvent({ type: 'setCameraMode', cameraMode: skyCamera.getMode() });
    });
  const pinch = createPinchGesture(skyCamera).withTestId('sky-pinch');
  const tap = Gesture.Tap()
    .withTestId('sky-tap')
    .runOnJS(true)
    .onStart((point) =>
      sendEvent({ type: 'tap', selection: host.getView()?.pickAtPoint(point) ?? null }),
    );
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** A screen reader's equivalents of the drag and pinch gestures. */
function listCameraActions(skyCamera: SkyCamera, sendEvent: Dispatch<InteractionEvent>) {
  const panView = (x: number, y: number) => {
    skyCamera.setMode('manual');
    skyCamera.panView(x, y);
    sendEvent({ type: 'setCameraMode', cameraMode: 'manual' });
  };
  return [
    ...listZoomActions(skyCamera),
    { label: 'Look left', onPerform: () => panView(PAN_STEP_POINTS, 0) },
    { label: 'Look right', onPerform: () => panView(-PAN_STEP_POINTS, 0) },
    { label: 'Look up', onPerform: () => panView(0, PAN_STEP_POINTS) },
    { label: 'Look down', onPerform: () => panView(0, -PAN_STEP_POINTS) },
  ];
}
