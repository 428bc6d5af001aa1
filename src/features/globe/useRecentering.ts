import { useCallback, useEffect } from 'react';

import { getDistanceKm } from '@/domain/geo/greatCircle';
import type { GeoPosition } from '@/domain/geo/position';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';

import type { OrbitCamera } from './OrbitCamera';
import { getHomePosition } from './homePosition';

/** A new fix of the device's location within this distance leaves the camera where it is. */
const MIN_OBSERVER_SHIFT_KM = 50;

/** Turns to the observer's oval whenever the observer changes. Returns the same action. */
export function useRecentering(camera: OrbitCamera): () => void {
  const { clock } = useServices();
  const observer = useAppSelector(selectObserver, areNearby);
  const recenterCamera = useCallback(
    () => camera.flyToPosition(getHomePosition(observer, clock.getTimeMs())),
    [camera, observer, clock],
  );
  useEffect(recenterCamera, [recenterCamera]);
  return recenterCamera;
}

function areNearby(first: GeoPosition | null, second: GeoPosition | null): boolean {
  return first && second ? getDistanceKm(first, second) < MIN_OBSERVER_SHIFT_KM : first === second;
}
