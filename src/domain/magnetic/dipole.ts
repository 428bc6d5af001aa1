import { toDegrees, toRadians } from '../geo/angles';
import { getCrossProduct, getDotProduct, normalizeVector, type Vector } from '../geo/vector';

/** Corrected geomagnetic (CGM) latitude, negative in the south, and longitude, in degrees. */
export interface CgmPosition {
  cgmLat: number;
  cgmLon: number;
}

/** The Earth-fixed unit vectors of the centred dipole frame; `z` is the northern pole. */
export interface DipoleAxes {
  x: Vector;
  y: Vector;
  z: Vector;
}

/** Takes the three first-degree IGRF coefficients. */
export function computeDipoleAxes([g10, g11, h11]: readonly number[]): DipoleAxes {
  const z = normalizeVector([-g11, -h11, -g10]);
  const y = normalizeVector(getCrossProduct([0, 0, 1], z));
  return { x: getCrossProduct(y, z), y, z };
}

/** The Earth-fixed unit vector that the position would have in a pure dipole field. */
export function convertFromDipoleFrame(
  { cgmLat, cgmLon }: CgmPosition,
  { x, y, z }: DipoleAxes,
): Vector {
  const latRad = toRadians(cgmLat);
  const lonRad = toRadians(cgmLon);
  const alongX = Math.cos(latRad) * Math.cos(lonRad);
  const alongY = Math.cos(latRad) * Math.sin(lonRad);
  const alongZ = Math.sin(latRad);
  return [
    alongX * x[0] + alongY * y[0] + alongZ * z[0],
    alongX * x[1] + alongY * y[1] + alongZ * z[1],
    alongX * x[2] + alongY * y[2] + alongZ * z[2],
  ];
}

/** The inverse of `convertFromDipoleFrame`, for a `vector` of any length. */
export function convertToDipoleFrame(vector: Vector, { x, y, z }: DipoleAxes): CgmPosition {
  const alongX = getDotProduct(vector, x);
  const alongY = getDotProduct(vector, y);
  return {
    cgmLat: toDegrees(Math.atan2(getDotProduct(vector, z), Math.hypot(alongX, alongY))),
    cgmLon: toDegrees(Math.atan2(alongY, alongX)),
  };
}
