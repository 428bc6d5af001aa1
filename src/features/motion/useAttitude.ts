import { useEffect, useEffectEvent, useState } from 'react';
import type { Quaternion } from 'three';

import { useIsScreenVisible } from '@/components/useIsScreenVisible';
import type { GeoPosition } from '@/domain/geo/position';
import { getMagneticDeclination } from '@/domain/magnetic/declination';
import { SECOND_MS } from '@/domain/time/duration';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectDevicePosition } from '@/state/location';

import { createAttitudeFilter } from './attitude';

const FIRST_READING_TIMEOUT_MS = 2 * SECOND_MS;

/** "pending" until the first reading; "unavailable" also covers a sensor that never emits. */
export type MotionStatus = 'pending' | 'available' | 'unavailable';

interface AttitudeOptions {
  /** Supplies the declination while the device's own position is unknown. */
  observer: GeoPosition;
  isEnabled?: boolean;
  /** Receives the rotation from device axes (x right, y top, z out) to true east, north and up. */
  onAttitude: (attitude: Quaternion) => void;
}

/** Delivers the smoothed attitude while the screen is visible, without a render per reading. */
export function useAttitude({
  observer,
  isEnabled = true,
  onAttitude,
}: AttitudeOptions): MotionStatus {
  const { clock, motionSensor } = useServices();
  const { lat, lon } = useAppSelector(selectDevicePosition) ?? observer;
  const isActive = useIsScreenVisible() && isEnabled;
  const [hasSensor, setHasSensor] = useState<boolean | null>(null);
  const [status, setStatus] = useState<MotionStatus>('pending');
  const emitAttitude = useEffectEvent(onAttitude);

  useEffect(() => {
    motionSensor.isAvailable().then(setHasSensor, () => setHasSensor(false));
  }, [motionSensor]);

  useEffect(() => {
    if (!isActive || !hasSensor) return;
    const declinationDeg = getMagneticDeclination({ lat, lon }, clock.getTimeMs());
    const filterAttitude = createAttitudeFilter(declinationDeg);
    const timer = setTimeout(() => setStatus('unavailable'), FIRST_READING_TIMEOUT_MS);
    let isFirstReading = true;
    const unsubscribe = motionSensor.subscribe((magneticAttitude) => {
      if (isFirstReading) {
        isFirstReading = false;
        clearTimeout(timer);
        setStatus('available');
      }
      emitAttitude(filterAttitude(magneticAttitude));
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isActive, hasSensor, lat, lon, clock, motionSensor]);

  return hasSensor === false ? 'unavailable' : status;
}
