import { toDegrees, toRadians } from './angles';
import type { GeoPosition } from './position';

export type Vector = readonly [x: number, y: number, z: number];

export function addVectors(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getVectorLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / getVectorLength(vector));
}

/** The angle between `a` and `b` in degrees, accurate near 0 and 180 too. */
export function getAngleBetween(a: Vector, b: Vector): number {
  return toDegrees(Math.atan2(getVectorLength(getCrossProduct(a, b)), getDotProduct(a, b)));
}

/** Earth-fixed frame: x towards 0° N 0° E, y towards 0° N 90° E, z towards the north pole. */
export function convertToUnitVector({ lat, lon }: GeoPosition): Vector {
  const latRad = toRadians(lat);
  const lonRad = toRadians(lon);
  const cosLat = Math.cos(latRad);
  return [cosLat * Math.cos(lonRad), cosLat * Math.sin(lonRad), Math.sin(latRad)];
}

/** The inverse of `convertToUnitVector`, for a vector of any length. */
export function convertToGeoPosition([x, y, z]: Vector): GeoPosition {
  return { lat: toDegrees(Math.atan2(z, Math.hypot(x, y))), lon: toDegrees(Math.atan2(y, x)) };
}
