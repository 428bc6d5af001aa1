import { Gesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';

import type { CanvasAction } from '../GlSurface';

const ZOOM_STEP = 2;

/** Distances are in points, and velocities in points per second. */
interface ControlledCamera {
  stopMotion: () => void;
  panView: (deltaX: number, deltaY: number) => void;
  startInertia: (velocityX: number, velocityY: number) => void;
  /** A `scale` above 1 zooms in. */
  zoomView: (scale: number) => void;
}

export function createPanGesture(camera: ControlledCamera): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(() => camera.stopMotion())
    .onChange(({ changeX, changeY }) => camera.panView(changeX, changeY))
    .onEnd(({ velocityX, velocityY }) => camera.startInertia(velocityX, velocityY));
}

export function createPinchGesture(camera: ControlledCamera): PinchGesture {
  return Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => camera.zoomView(scaleChange));
}

/** A screen reader's equivalents of the pinch. */
export function listZoomActions(camera: ControlledCamera): CanvasAction[] {
  return [
    { label: 'Zoom in', onPerform: () => camera.zoomView(ZOOM_STEP) },
    { label: 'Zoom out', onPerform: () => camera.zoomView(1 / ZOOM_STEP) },
  ];
}
