import { useSyncExternalStore } from 'react';

import type { OrbitCamera } from './OrbitCamera';

/** Renders only when the camera crosses `distance`, in Earth radii. */
export function useIsCameraBeyond(camera: OrbitCamera, distance: number): boolean {
  return useSyncExternalStore(camera.subscribeToDistance, () => camera.distance > distance);
}
