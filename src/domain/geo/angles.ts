import { modulo } from '../math';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function toRadians(degrees: number): number {
  return degrees * RADIANS_PER_DEGREE;
}

export function toDegrees(radians: number): number {
  return radians / RADIANS_PER_DEGREE;
}

/** Wraps `degrees` into [0, 360). */
export function normalizeAzimuth(degrees: number): number {
  return modulo(degrees, 360);
}

/** Wraps `degrees` into [-180, 180). */
export function normalizeLongitude(degrees: number): number {
  return modulo(degrees + 180, 360) - 180;
}
