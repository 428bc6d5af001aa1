import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';
import { Euler, Quaternion } from 'three';

/** Android emits on the first frame after this interval, so 16 would skip frames at 60 Hz. */
const UPDATE_INTERVAL_MS = 15;
/** At zero yaw, magnetic north lies along the device's x axis on iOS and its y axis on Android. */
const YAW_OFFSET_RAD = Platform.OS === 'ios' ? Math.PI / 2 : 0;

/** Neither platform needs a permission for the attitude. */
export interface MotionSensor {
  isAvailable: () => Promise<boolean>;
  /**
   * Calls `listener` about 60 times a second with the rotation from device axes (x right, y top,
   * z out of the screen) to magnetic east, north and up. Returns the function that unsubscribes.
   */
  subscribe: (listener: (magneticAttitude: Quaternion) => void) => () => void;
}

export const deviceMotionSensor: MotionSensor = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),

  subscribe: (listener) => {
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    // Android omits `rotation` until its rotation vector sensor has reported.
    const subscription = DeviceMotion.addListener(
      ({ rotation }: Partial<DeviceMotionMeasurement>) => {
        if (!rotation) return;
        const { alpha, beta, gamma } = rotation;
        const angles = new Euler(beta, gamma, alpha + YAW_OFFSET_RAD, 'ZXY');
        listener(new Quaternion().setFromEuler(angles));
      },
    );
    return () => subscription.remove();
  },
};
