import { normalizeAzimuth, toDegrees, toRadians } from './angles';
import { EARTH_RADIUS_KM, type GeoPosition } from './position';
import {
  addVectors,
  convertToGeoPosition,
  convertToUnitVector,
  getAngleBetween,
  getCrossProduct,
  getDotProduct,
  scaleVector,
  type Vector,
} from './vector';

export interface LocalAxes {
  east: Vector;
  north: Vector;
  up: Vector;
}

/** The Earth-fixed unit vectors of the horizon frame. At a pole, `lon` fixes the north direction. */
export function getLocalAxes(position: GeoPosition): LocalAxes {
  const up = convertToUnitVector(position);
  const east = convertToUnitVector({ lat: 0, lon: position.lon + 90 });
  return { east, north: getCrossProduct(up, east), up };
}

export function getDistanceKm(from: GeoPosition, to: GeoPosition): number {
  const angleDeg = getAngleBetween(convertToUnitVector(from), convertToUnitVector(to));
  return toRadians(angleDeg) * EARTH_RADIUS_KM;
}

/** The initial great-circle bearing in degrees, clockwise from true north. */
export function getBearing(from: GeoPosition, to: GeoPosition): number {
  const { east, north } = getLocalAxes(from);
  const target = convertToUnitVector(to);
  const bearingRad = Math.atan2(getDotProduct(target, east), getDotProduct(target, north));
  return normalizeAzimuth(toDegrees(bearingRad));
}

export function getDestination(
  from: GeoPosition,
  bearingDeg: number,
  distanceKm: number,
): GeoPosition {
  const { east, north, up } = getLocalAxes(from);
  const tangent = rotateTowards(north, east, toRadians(bearingDeg));
  return convertToGeoPosition(rotateTowards(up, tangent, distanceKm / EARTH_RADIUS_KM));
}

function rotateTowards(start: Vector, perpendicular: Vector, angleRad: number): Vector {
  return addVectors(
    scaleVector(start, Math.cos(angleRad)),
    scaleVector(perpendicular, Math.sin(angleRad)),
  );
}
