import { MakeTime, Pivot, Rotation_EQJ_EQD, SiderealTime } from 'astronomy-engine';

import type { EquatorialPosition } from './celestialBody';
import { normalizeAzimuth, RADIANS_PER_DEGREE, toDegrees } from '../geo/angles';
import type { LocalAxes } from '../geo/greatCircle';
import type { GeoPosition, HorizontalPosition } from '../geo/position';
import {
  convertToGeoPosition,
  convertToUnitVector,
  getDotProduct,
  type Vector,
} from '../geo/vector';
import { clamp } from '../math';

export const DEGREES_PER_HOUR = 15;

/** The three rows of a rotation matrix. */
export type RotationMatrix = readonly [Vector, Vector, Vector];

export const IDENTITY_ROTATION: RotationMatrix = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export function rotateVector(matrix: RotationMatrix, vector: Vector): Vector {
  return [
    getDotProduct(matrix[0], vector),
    getDotProduct(matrix[1], vector),
    getDotProduct(matrix[2], vector),
  ];
}

/** Applies precession, nutation and Earth's rotation. The result is in the frame of `Vector`. */
export function getJ2000ToEarthFixedMatrix(timeMs: number): RotationMatrix {
  const time = MakeTime(new Date(timeMs));
  const zAxisIndex = 2;
  const rotationDeg = -DEGREES_PER_HOUR * SiderealTime(time);
  // astronomy-engine stores a matrix by columns.
  const [x, y, z] = Pivot(Rotation_EQJ_EQD(time), zAxisIndex, rotationDeg).rot;
  return [
    [x[0], y[0], z[0]],
    [x[1], y[1], z[1]],
    [x[2], y[2], z[2]],
  ];
}

/** J2000 frame: x towards the March equinox, z towards the north celestial pole. */
export function convertToJ2000Vector({ raDeg, decDeg }: EquatorialPosition): Vector {
  return convertToUnitVector({ lat: decDeg, lon: raDeg });
}

export function convertToEquatorialPosition(j2000Vector: Vector): EquatorialPosition {
  const { lat, lon } = convertToGeoPosition(j2000Vector);
  return { raDeg: normalizeAzimuth(lon), decDeg: lat };
}

/** `direction` is Earth-fixed, of any length, and starts at the observer. */
export function convertToHorizontalPosition(
  direction: Vector,
  { east, north, up }: LocalAxes,
): HorizontalPosition {
  const eastward = getDotProduct(direction, east);
  const northward = getDotProduct(direction, north);
  const upward = getDotProduct(direction, up);
  return {
    azimuthDeg: normalizeAzimuth(toDegrees(Math.atan2(eastward, northward))),
    elevationDeg: toDegrees(Math.atan2(upward, Math.hypot(eastward, northward))),
  };
}

/** The elevation at `position`, without parallax, of a body in the zenith of `subpoint`. */
export function getGeocentricElevation(position: GeoPosition, subpoint: GeoPosition): number {
  const latRad = position.lat * RADIANS_PER_DEGREE;
  const decRad = subpoint.lat * RADIANS_PER_DEGREE;
  const hourAngleRad = (position.lon - subpoint.lon) * RADIANS_PER_DEGREE;
  const sinElevation =
    Math.sin(latRad) * Math.sin(decRad) +
    Math.cos(latRad) * Math.cos(decRad) * Math.cos(hourAngleRad);
  return toDegrees(Math.asin(clamp(sinElevation, -1, 1)));
}
