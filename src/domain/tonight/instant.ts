import { getAuroraChance } from './chance';
import type { AuroraInstant } from './instantText';
import { getSunElevation } from '../astronomy/sun';
import type { Oval } from '../aurora/oval';
import { getVisibilityStatus } from '../aurora/visibility';
import type { GeoPosition } from '../geo/position';

/** The status and the chance at `position`, for the time and Kp of `oval`. */
export function computeAuroraInstant(oval: Oval, position: GeoPosition): AuroraInstant {
  return {
    status: getVisibilityStatus(oval, position),
    chance: getAuroraChance(position, oval.timeMs, oval.kp),
    sunElevationDeg: getSunElevation(position, oval.timeMs),
  };
}
