import rocketData from '@assets/data/rockets.json';

import { EARTH_RADIUS_KM, type GeoPosition } from '../geo/position';
import { convertToUnitVector, scaleVector, type Vector } from '../geo/vector';

export interface TrajectoryPoint extends GeoPosition {
  /** Seconds after launch. */
  t: number;
  altKm: number;
}

/** A real sounding rocket flight. `modelled` and `points` are approximate; the rest is on record. */
export interface RocketTrajectory {
  id: string;
  name: string;
  launchUtc: number;
  site: GeoPosition & { name: string };
  vehicle: string;
  apogeeKm: number;
  modelled: { azimuthDeg: number; rangeKm: number; flightTimeS: number };
  /** A ballistic arc from the site to the modelled impact. Its middle point is the apogee. */
  points: TrajectoryPoint[];
}

export const ROCKET_TRAJECTORIES: readonly RocketTrajectory[] = rocketData;

export function getRocketTrajectory(id: string): RocketTrajectory {
  const trajectory = ROCKET_TRAJECTORIES.find((candidate) => candidate.id === id);
  if (!trajectory) throw new Error(`Unknown rocket id "${id}"`);
  return trajectory;
}

/** The arc in the Earth-fixed frame, in Earth radii. */
export function getTrajectoryVectors({ points }: RocketTrajectory): Vector[] {
  return points.map((point) =>
    scaleVector(convertToUnitVector(point), 1 + point.altKm / EARTH_RADIUS_KM),
  );
}
