import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { formatPosition } from '@/domain/geo/format';
import type { Observer } from '@/domain/stations/station';
import { findTimeZone } from '@/domain/stations/timeZone';
import { createPanGesture, createPinchGesture } from '@/rendering/camera/cameraControls';
import { useServices } from '@/services/ServicesContext';

import type { OrbitCamera } from './OrbitCamera';
import type { GlobeScene } from './useGlobeScene';

/** A smaller rotation is ignored, because every pinch includes some. */
const MIN_ROTATION_RAD = 0.2;

export function useGlobeGestures(
  { host, camera }: GlobeScene,
  onPickObserver: (observer: Observer) => void,
): ComposedGesture {
  const { haptics } = useServices();
  const navigation = useNavigation();

  return useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId('globe-tap')
      .runOnJS(true)
      .onStart((point) => {
        const target = host.getView()?.pickTarget(point);
        if (!target) return;
        haptics.playSelection();
        if ('kind' in target) navigation.navigate('ObjectDetail', { object: target });
        else onPickObserver(target);
      });

    const longPress = Gesture.LongPress()
      .withTestId('globe-long-press')
      .runOnJS(true)
      .onStart((point) => {
        const position = host.getView()?.pickGroundPosition(point);
        if (!position) return;
        haptics.playImpact();
        onPickObserver({
          ...position,
          name: formatPosition(position),
          timeZone: findTimeZone(position),
        });
      });

    return Gesture.Race(createCameraGesture(camera), longPress, tap);
  }, [host, camera, haptics, navigation, onPickObserver]);
}

function createCameraGesture(camera: OrbitCamera): ComposedGesture {
  const pan = createPanGesture(camera).withTestId('globe-pan');
  const pinch = createPinchGesture(camera).withTestId('globe-pinch');
  const roll = Gesture.Rotation()
    .runOnJS(true)
    .onChange(({ rotation, rotationChange }) => {
      if (Math.abs(rotation) > MIN_ROTATION_RAD) camera.rollView(rotationChange);
    });
  return Gesture.Simultaneous(pan, pinch, roll);
}
