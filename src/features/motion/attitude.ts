import { Quaternion, Vector3 } from 'three';

import { normalizeAzimuth, toDegrees, toRadians } from '@/domain/geo/angles';

/** The weight of each reading. At 60 readings a second, the time constant is about 0.1 s. */
const SMOOTHING_FACTOR = 0.15;
const UP_AXIS = new Vector3(0, 0, 1);

/**
 * Returns a low-pass filter that also turns magnetic north into true north. It interpolates
 * rotations, because angles jump between 359° and 0° and when the device is upright.
 */
export function createAttitudeFilter(
  declinationDeg: number,
): (magneticAttitude: Quaternion) => Quaternion {
  const magneticToTrue = new Quaternion().setFromAxisAngle(UP_AXIS, -toRadians(declinationDeg));
  let smoothedAttitude: Quaternion | undefined;
  return (magneticAttitude) => {
    smoothedAttitude ??= magneticAttitude.clone();
    smoothedAttitude.slerp(magneticAttitude, SMOOTHING_FACTOR);
    return magneticToTrue.clone().multiply(smoothedAttitude);
  };
}

/**
 * The azimuth that the holder of the device faces, in [0, 360). It is derived from the device's
 * x axis, which stays level whether the device is flat, upright or held overhead.
 */
export function getHeading(attitude: Quaternion): number {
  const { x: east, y: north } = new Vector3(1, 0, 0).applyQuaternion(attitude);
  return normalizeAzimuth(toDegrees(Math.atan2(-north, east)));
}
