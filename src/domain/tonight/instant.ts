import { getAuroraChance, type AuroraChance } from './chance';
import { getSunElevation } from '../astronomy/sun';
import type { Oval } from '../aurora/oval';
import {
  findNearestEdge,
  getVisibilityStatus,
  type NearestEdge,
  type VisibilityStatus,
} from '../aurora/visibility';
import type { GeoPosition } from '../geo/position';

const MIN_NEAR_ZENITH_ELEVATION_DEG = 60;

/** One observer at one instant. */
export interface AuroraInstant {
  chance: AuroraChance;
  status: VisibilityStatus;
  nearestEdge: NearestEdge;
  sunElevationDeg: number;
}

/** The status and the chance at `position`, for the time and Kp of `oval`. */
export function computeAuroraInstant(oval: Oval, position: GeoPosition): AuroraInstant {
  return {
    status: getVisibilityStatus(oval, position),
    nearestEdge: findNearestEdge(oval, position),
    chance: getAuroraChance(position, oval.timeMs, oval.kp),
    sunElevationDeg: getSunElevation(position, oval.timeMs),
  };
}

export function isOvalNearZenith({ status, nearestEdge }: AuroraInstant): boolean {
  return status === 'overhead' || nearestEdge.elevationDeg >= MIN_NEAR_ZENITH_ELEVATION_DEG;
}
