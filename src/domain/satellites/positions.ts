import { ecfToLookAngles, eciToEcf, eciToGeodetic, gstime } from 'satellite.js';

import { propagateSatellite, type Satellite } from './satellite';
import { getSubsolarPosition } from '../astronomy/sun';
import { toDegrees, toRadians } from '../geo/angles';
import { EARTH_RADIUS_KM, type GeoPosition, type HorizontalPosition } from '../geo/position';
import {
  convertToUnitVector,
  getCrossProduct,
  getDotProduct,
  getVectorLength,
  scaleVector,
  type Vector,
} from '../geo/vector';

const EARTH_CENTER: Vector = [0, 0, 0];

export interface SatelliteState extends GeoPosition {
  altitudeKm: number;
  speedKmPerS: number;
  isSunlit: boolean;
}

export interface SatelliteSighting extends HorizontalPosition {
  satellite: Satellite;
  isSunlit: boolean;
}

function getSiderealAngleRad(timeMs: number): number {
  return gstime(new Date(timeMs));
}

/** The Earth-fixed position, or null for a decayed satellite. */
export function getSatelliteVectorKm(
  satellite: Satellite,
  timeMs: number,
  siderealAngleRad = getSiderealAngleRad(timeMs),
): Vector | null {
  const state = propagateSatellite(satellite, timeMs);
  if (!state) return null;
  const { x, y, z } = eciToEcf(state.position, siderealAngleRad);
  return [x, y, z];
}

export function convertToLookAngles(
  [x, y, z]: Vector,
  { lat, lon }: GeoPosition,
): HorizontalPosition {
  const observer = { latitude: toRadians(lat), longitude: toRadians(lon), height: 0 };
  const { azimuth, elevation } = ecfToLookAngles(observer, { x, y, z });
  return { azimuthDeg: toDegrees(azimuth), elevationDeg: toDegrees(elevation) };
}

/** Treats Earth's shadow as a cylinder. */
export function isPositionSunlit(vectorKm: Vector, timeMs: number): boolean {
  const sunDirection = convertToUnitVector(getSubsolarPosition(timeMs));
  return (
    getDotProduct(vectorKm, sunDirection) > 0 ||
    getVectorLength(getCrossProduct(vectorKm, sunDirection)) > EARTH_RADIUS_KM
  );
}

/**
 * Writes the Earth-fixed position of `satellites[i]`, in Earth radii, to `positions` at 3 × i. One
 * that has decayed by `timeMs` gets (0, 0, 0), where the Earth hides it.
 */
export function writeSatellitePositions(
  satellites: readonly Satellite[],
  timeMs: number,
  positions: Float32Array,
): void {
  const siderealAngleRad = getSiderealAngleRad(timeMs);
  satellites.forEach((satellite, index) => {
    const vectorKm = getSatelliteVectorKm(satellite, timeMs, siderealAngleRad) ?? EARTH_CENTER;
    positions.set(scaleVector(vectorKm, 1 / EARTH_RADIUS_KM), 3 * index);
  });
}

/**
 * The revolution centred on `timeMs`, in Earth radii. Every point uses the Earth-fixed frame of
 * `timeMs`, so the result is the orbit's ellipse and not a ground track. It has `segmentCount` + 1
 * points, or fewer when the satellite decays.
 */
export function computeSatelliteOrbit(
  satellite: Satellite,
  timeMs: number,
  segmentCount: number,
): Vector[] {
  const siderealAngleRad = getSiderealAngleRad(timeMs);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const offsetMs = (index / segmentCount - 0.5) * satellite.periodMs;
    return getSatelliteVectorKm(satellite, timeMs + offsetMs, siderealAngleRad);
  })
    .filter((vectorKm) => vectorKm !== null)
    .map((vectorKm) => scaleVector(vectorKm, 1 / EARTH_RADIUS_KM));
}

/** The geodetic position, speed and illumination, or null for a decayed satellite. */
export function getSatelliteState(satellite: Satellite, timeMs: number): SatelliteState | null {
  const state = propagateSatellite(satellite, timeMs);
  const vectorKm = getSatelliteVectorKm(satellite, timeMs);
  if (!state || !vectorKm) return null;
  const { latitude, longitude, height } = eciToGeodetic(
    state.position,
    getSiderealAngleRad(timeMs),
  );
  return {
    lat: toDegrees(latitude),
    lon: toDegrees(longitude),
    altitudeKm: height,
    speedKmPerS: Math.hypot(state.velocity.x, state.velocity.y, state.velocity.z),
    isSunlit: isPositionSunlit(vectorKm, timeMs),
  };
}

/** The look angles of those of `satellites` that are above the observer's horizon. */
export function listSatellitesAboveHorizon(
  satellites: readonly Satellite[],
  observer: GeoPosition,
  timeMs: number,
): SatelliteSighting[] {
  const siderealAngleRad = getSiderealAngleRad(timeMs);
  return satellites.flatMap((satellite) => {
    const vectorKm = getSatelliteVectorKm(satellite, timeMs, siderealAngleRad);
    if (!vectorKm) return [];
    const lookAngles = convertToLookAngles(vectorKm, observer);
    if (lookAngles.elevationDeg <= 0) return [];
    return { ...lookAngles, satellite, isSunlit: isPositionSunlit(vectorKm, timeMs) };
  });
}
