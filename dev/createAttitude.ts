import { Euler, Quaternion } from 'three';

import { toRadians } from '@/domain/geo/angles';

/** A device that faces `headingDeg`. `pitchDeg` is 0 flat, 90 upright and 180 screen down. */
export function createAttitude(headingDeg: number, pitchDeg = 0): Quaternion {
  const angles = new Euler(toRadians(pitchDeg), 0, -toRadians(headingDeg), 'ZXY');
  return new Quaternion().setFromEuler(angles);
}
