import { type Dispatch, useEffect } from 'react';

import type { GeoPosition } from '@/domain/geo/position';
import { useAttitude } from '@/features/motion/useAttitude';
import { useAppDispatch } from '@/state/hooks';
import { showNotice } from '@/state/notice';

import type { CameraMode, InteractionEvent } from './model/interaction';
import type { SkyCamera } from './scene/SkyCamera';

/** Applies `cameraMode`, and falls back to dragging with a notice when there is no motion sensor. */
export function useCameraMode(
  skyCamera: SkyCamera,
  cameraMode: CameraMode,
  observer: GeoPosition,
  sendEvent: Dispatch<InteractionEvent>,
): void {
  const dispatch = useAppDispatch();
  const isEnabled = cameraMode === 'motion';
  const status = useAttitude({
    observer,
    isEnabled,
    onAttitude: (attitude) => skyCamera.setAttitude(attitude),
  });

  useEffect(() => {
    // A drag has already set the mode, and setting it again would stop the inertia.
    if (skyCamera.getMode() !== cameraMode) skyCamera.setMode(cameraMode);
  }, [skyCamera, cameraMode]);

  useEffect(() => {
    if (!isEnabled || status !== 'unavailable') return;
    dispatch(showNotice('No motion sensor found. Drag the sky to look around.'));
    sendEvent({ type: 'setCameraMode', cameraMode: 'manual' });
  }, [isEnabled, status, dispatch, sendEvent]);
}
