import { type Dispatch, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SceneCanvas } from '@/rendering/SceneCanvas';
import { LabelOverlay } from '@/rendering/labels/LabelOverlay';

import { SelectionMarkerView } from './SelectionMarkerView';
import type { CameraMode, InteractionEvent } from './model/interaction';
import type { SkyCamera } from './scene/SkyCamera';
import type { SkyInput } from './scene/types';
import type { SkySceneHandle } from './useSkyScene';

const ZOOM_STEP = 2;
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
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <SceneCanvas
          host={scene.host}
          input={input}
          summary={summary}
          actions={listCameraActions(scene.skyCamera, sendEvent)}
        />
        <LabelOverlay pool={scene.labelPool} />
        <SelectionMarkerView marker={scene.marker} hasReticle={cameraMode !== 'tracking'} />
      </View>
    </GestureDetector>
  );
}

/** Every gesture runs on the JavaScript thread, where the three.js objects live. */
function createGesture(
  { host, skyCamera }: SkySceneHandle,
  cameraMode: CameraMode,
  sendEvent: Dispatch<InteractionEvent>,
) {
  const pan = Gesture.Pan()
    .withTestId('sky-pan')
    .runOnJS(true)
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      // One finger takes over from tracking or the phone's motion; a pinch does not.
      if (numberOfPointers === 1) skyCamera.setMode('manual');
    })
    .onChange(({ changeX, changeY }) => skyCamera.panView(changeX, changeY))
    .onEnd(({ velocityX, velocityY }) => {
      skyCamera.startInertia(velocityX, velocityY);
      // React learns of the new mode only now, so that nothing renders during the drag.
      if (skyCamera.getMode() !== cameraMode)
        sendEvent({ type: 'setCameraMode', cameraMode: skyCamera.getMode() });
    });
  const pinch = Gesture.Pinch()
    .withTestId('sky-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => skyCamera.zoomView(scaleChange));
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
    { label: 'Zoom in', onPerform: () => skyCamera.zoomView(ZOOM_STEP) },
    { label: 'Zoom out', onPerform: () => skyCamera.zoomView(1 / ZOOM_STEP) },
    { label: 'Look left', onPerform: () => panView(PAN_STEP_POINTS, 0) },
    { label: 'Look right', onPerform: () => panView(-PAN_STEP_POINTS, 0) },
    { label: 'Look up', onPerform: () => panView(0, PAN_STEP_POINTS) },
    { label: 'Look down', onPerform: () => panView(0, -PAN_STEP_POINTS) },
  ];
}
