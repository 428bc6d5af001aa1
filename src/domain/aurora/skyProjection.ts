import { convertToHorizontalPosition } from '../astronomy/frames';
import { normalizeAzimuth, normalizeLongitude, toRadians } from '../geo/angles';
import type { LocalAxes } from '../geo/greatCircle';
import { EARTH_RADIUS_KM, type HorizontalPosition } from '../geo/position';
import {
  addVectors,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../geo/vector';
import { findRuns } from '../runs';

/** The largest angle in the sky between consecutive points, so that straight lines look smooth. */
const MAX_STEP_DEG = 4;
const MIN_STEP_COSINE = Math.cos(toRadians(MAX_STEP_DEG));

/** Points in an observer's sky. */
export type SkyPath = HorizontalPosition[];

/** The cosine of the ground distance, as an angle, at which `altitudeKm` meets the horizon. */
export function getHorizonCosine(altitudeKm: number): number {
  return EARTH_RADIUS_KM / (EARTH_RADIUS_KM + altitudeKm);
}

/** The unit vector from the observer to `altitudeKm` above the unit vector `groundPoint`. */
export function getLineOfSight(groundPoint: Vector, altitudeKm: number, axes: LocalAxes): Vector {
  const observer = scaleVector(axes.up, getHorizonCosine(altitudeKm));
  return normalizeVector(subtractVectors(groundPoint, observer));
}

/**
 * Projects the polyline at `altitudeKm` above `groundPoints` into the sky, including its parts
 * below the horizon. The result has a point at elevation 0 wherever it crosses the horizon.
 */
export function projectPolyline(
  groundPoints: readonly Vector[],
  altitudeKm: number,
  axes: LocalAxes,
): SkyPath {
  let lastPoint = groundPoints[0];
  let lastDirection = getLineOfSight(lastPoint, altitudeKm, axes);
  const path = [convertToHorizontalPosition(lastDirection, axes)];

  // One segment can span most of the sky near the zenith, so segments are halved as needed.
  function extendPath(point: Vector): void {
    const direction = getLineOfSight(point, altitudeKm, axes);
    while (getDotProduct(direction, lastDirection) < MIN_STEP_COSINE) {
      extendPath(normalizeVector(addVectors(lastPoint, point)));
    }
    const from = path[path.length - 1];
    const to = convertToHorizontalPosition(direction, axes);
    if (from.elevationDeg * to.elevationDeg < 0) path.push(interpolateHorizonCrossing(from, to));
    path.push(to);
    lastPoint = point;
    lastDirection = direction;
  }

  groundPoints.slice(1).forEach(extendPath);
  return path;
}

/** The parts of a projected polyline that are above the horizon. */
export function clipPolyline(path: SkyPath): SkyPath[] {
  return findRuns(path, ({ elevationDeg }) => elevationDeg >= 0);
}

/**
 * Clips a projected polygon, whose last point equals its first, by replacing each part below the
 * horizon with the arc of the horizon that has the same net change of azimuth. That preserves
 * which directions the polygon encloses. Returns null when it encloses none above the horizon.
 */
export function clipPolygon(path: SkyPath): SkyPath | null {
  const startIndex = path.findIndex(({ elevationDeg }) => elevationDeg >= 0);
  if (startIndex === -1) {
    const enclosesObserver = Math.abs(getAzimuthSweep(path)) > 180;
    return enclosesObserver ? createHorizonArc(0, 360) : null;
  }
  const rotatedPath = [...path.slice(startIndex), ...path.slice(1, startIndex + 1)];
  const polygon: SkyPath = [];
  let lastVisibleIndex = -1;
  rotatedPath.forEach((point, index) => {
    if (point.elevationDeg < 0) return;
    if (index > lastVisibleIndex + 1) {
      const hiddenPath = rotatedPath.slice(lastVisibleIndex, index + 1);
      const arc = createHorizonArc(hiddenPath[0].azimuthDeg, getAzimuthSweep(hiddenPath));
      polygon.push(...arc.slice(1, -1));
    }
    polygon.push(point);
    lastVisibleIndex = index;
  });
  return polygon;
}

function interpolateHorizonCrossing(
  from: HorizontalPosition,
  to: HorizontalPosition,
): HorizontalPosition {
  const fraction = from.elevationDeg / (from.elevationDeg - to.elevationDeg);
  const azimuthDeg = normalizeAzimuth(from.azimuthDeg + fraction * getAzimuthSweep([from, to]));
  return { azimuthDeg, elevationDeg: 0 };
}

/** The net change of azimuth along `path` in degrees, positive clockwise. */
function getAzimuthSweep(path: SkyPath): number {
  let sweepDeg = 0;
  for (let index = 1; index < path.length; index++) {
    sweepDeg += normalizeLongitude(path[index].azimuthDeg - path[index - 1].azimuthDeg);
  }
  return sweepDeg;
}

/** Includes both ends. */
function createHorizonArc(startAzimuthDeg: number, sweepDeg: number): SkyPath {
  const stepCount = Math.max(1, Math.ceil(Math.abs(sweepDeg) / MAX_STEP_DEG));
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    azimuthDeg: normalizeAzimuth(startAzimuthDeg + (sweepDeg * index) / stepCount),
    elevationDeg: 0,
  }));
}
