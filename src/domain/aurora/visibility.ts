import { AURORA_ALTITUDE_KM, type HemisphereOval, type Oval } from './oval';
import { computeOvalBoundaries, getMarginDeg } from './ovalBoundaries';
import { getHorizonCosine, getLineOfSight } from './skyProjection';
import { convertToHorizontalPosition } from '../astronomy/frames';
import { getDistanceKm, getLocalAxes } from '../geo/greatCircle';
import type { GeoPosition } from '../geo/position';
import {
  addVectors,
  convertToGeoPosition,
  convertToUnitVector,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../geo/vector';
import { convertToCgmPosition } from '../magnetic/cgm';
import { getMagneticEpoch } from '../magnetic/epoch';
import { getMagneticLocalTime } from '../magnetic/magneticLocalTime';
import { clamp, modulo } from '../math';

/** Geometry only: it ignores daylight and brightness. */
export type VisibilityStatus = 'overhead' | 'onHorizon' | 'notVisible';

export interface NearestEdge {
  /** Clockwise from true north. */
  bearingDeg: number;
  /** Along the ground. */
  distanceKm: number;
  /** At the emission height. For an observer outside the band, this is its highest point. */
  elevationDeg: number;
}

export function getVisibilityStatus(oval: Oval, position: GeoPosition): VisibilityStatus {
  const { cgmLat, cgmLon } = convertToCgmPosition(position, oval.epochYear);
  const mltHours = getMagneticLocalTime(cgmLon, oval.sunMagneticLon);
  const boundaries = computeOvalBoundaries(oval.model, oval.kp, mltHours);
  if (getMarginDeg(boundaries, cgmLat) === 0) return 'overhead';

  const observer = convertToUnitVector(position);
  const edgeCosine = getDotProduct(findNearestEdgePoint(oval, observer), observer);
  return edgeCosine > getHorizonCosine(AURORA_ALTITUDE_KM) ? 'onHorizon' : 'notVisible';
}

/** The nearest point below either edge of the oval in the observer's magnetic hemisphere. */
export function findNearestEdge(oval: Oval, position: GeoPosition): NearestEdge {
  const axes = getLocalAxes(position);
  const edgePoint = findNearestEdgePoint(oval, axes.up);
  const lineOfSight = getLineOfSight(edgePoint, AURORA_ALTITUDE_KM, axes);
  const { azimuthDeg, elevationDeg } = convertToHorizontalPosition(lineOfSight, axes);
  const distanceKm = getDistanceKm(position, convertToGeoPosition(edgePoint));
  return { bearingDeg: azimuthDeg, distanceKm, elevationDeg };
}

/** The oval on the same side of the dipole equator as the unit vector `observer`. */
export function getHemisphereOval(oval: Oval, observer: Vector): HemisphereOval {
  const northPole = getMagneticEpoch(oval.epochYear).axes.z;
  return oval.getHemisphere(getDotProduct(observer, northPole) >= 0 ? 'north' : 'south');
}

/** The index of the unit vector in `points` that is nearest to `target`. */
export function findNearestIndex(points: readonly Vector[], target: Vector): number {
  const [x, y, z] = target;
  let nearestIndex = 0;
  let maxCosine = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const cosine = point[0] * x + point[1] * y + point[2] * z;
    if (cosine > maxCosine) {
      maxCosine = cosine;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

function findNearestEdgePoint(oval: Oval, observer: Vector): Vector {
  const { poleward, equatorward } = getHemisphereOval(oval, observer).band;
  const candidates = [poleward, equatorward].flatMap((ring) => {
    const index = findNearestIndex(ring, observer);
    return [index - 1, index + 1].map((neighborIndex) =>
      projectOntoSegment(observer, ring[index], ring[modulo(neighborIndex, ring.length)]),
    );
  });
  return candidates[findNearestIndex(candidates, observer)];
}

function projectOntoSegment(point: Vector, start: Vector, end: Vector): Vector {
  const chord = subtractVectors(end, start);
  const squaredLength = getDotProduct(chord, chord);
  // Vertices coincide where a poleward edge reaches the magnetic pole.
  if (squaredLength === 0) return start;
  const fraction = getDotProduct(subtractVectors(point, start), chord) / squaredLength;
  return normalizeVector(addVectors(start, scaleVector(chord, clamp(fraction, 0, 1))));
}
