import { toRadians } from '@/domain/geo/angles';
import { getDotProduct, type Vector } from '@/domain/geo/vector';
import type { SatelliteSighting } from '@/domain/satellites/positions';
import { isInLowOrbit } from '@/domain/satellites/satellite';

import type { SkyFrame } from './types';
import { isSunOrMoon, type SkyBody } from '../model/skyBodies';

/** Objects this bright can be found by day too, although the sky outshines them. */
export const DAYTIME_MAGNITUDE_LIMIT = 2;

export function isHiddenByGround([, , up]: Vector, { groundTransparency }: SkyFrame): boolean {
  return up < 0 && groundTransparency < 0.5;
}

/** The bodies that have a label and can be picked. */
export function listMarkedBodies({ bodies, limitingMagnitude }: SkyFrame): SkyBody[] {
  const maxMagnitude = Math.max(limitingMagnitude - 1.5, DAYTIME_MAGNITUDE_LIMIT);
  return Object.values(bodies).filter(
    ({ body, magnitude }) => isSunOrMoon(body) || magnitude < maxMagnitude,
  );
}

/** A satellite in shadow or in a high orbit is too faint for the eye, so it gets no label. */
export function isSatelliteProminent({ satellite, isSunlit }: SatelliteSighting): boolean {
  return isSunlit && isInLowOrbit(satellite);
}

/** The angle from the center of the screen to its corners. */
export function getViewRadiusRad({ fieldOfViewDeg, aspectRatio }: SkyFrame['starView']): number {
  return Math.atan(Math.tan(toRadians(fieldOfViewDeg / 2)) * Math.hypot(1, aspectRatio));
}

/** A fast test of whether a J2000 unit vector is within the cone around the screen's corners. */
export function createViewTest({ starView }: SkyFrame): (j2000Direction: Vector) => boolean {
  const minCosine = Math.cos(getViewRadiusRad(starView));
  return (j2000Direction) => getDotProduct(j2000Direction, starView.direction) > minCosine;
}
