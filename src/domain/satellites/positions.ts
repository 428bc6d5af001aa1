import {
  constants,
  ecfToLookAngles,
  eciToEcf,
  eciToGeodetic,
  type EciVec3,
  gstime,
} from 'satellite.js';

import { propagateSatellite, type Satellite } from './satellite';
import { getSubsolarPosition } from '../astronomy/sun';
import { toDegrees, toRadians } from '../geo/angles';
import { EARTH_RADIUS_KM, type GeoPosition, type HorizontalPosition } from '../geo/position';
import {
  convertToGeoPosition,
  convertToUnitVector,
  getCrossProduct,
  getDotProduct,
  getVectorLength,
  type Vector,
} from '../geo/vector';
import { lerp } from '../math';
import type { TimeRange } from '../time/duration';

const TRACK_SEGMENT_COUNT = 180;
const SURFACE_ORBIT_SPEED_KM_PER_S = Math.sqrt(constants.mu / EARTH_RADIUS_KM);
const DECAYED_STATE = { position: { x: 0, y: 0, z: 0 }, velocity: { x: 0, y: 0, z: 0 } };

export interface SatelliteState extends GeoPosition {
  /** Earth-fixed. */
  vectorKm: Vector;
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
 * Writes the state of `satellites[i]` at 3 × i, on Earth-fixed axes: its position in Earth radii,
 * and its inertial velocity in units of the speed of a circular orbit of radius 1. One that has
 * decayed by `timeMs` gets (0, 0, 0), where the Earth hides it.
 */
export function writeSatelliteStates(
  satellites: readonly Satellite[],
  timeMs: number,
  positions: Float32Array,
  velocities: Float32Array,
): void {
  const siderealAngleRad = getSiderealAngleRad(timeMs);
  const convertVector = (inertialVector: EciVec3<number>, unit: number): Vector => {
    const { x, y, z } = eciToEcf(inertialVector, siderealAngleRad);
    return [x / unit, y / unit, z / unit];
  };
  satellites.forEach((satellite, index) => {
    const { position, velocity } = propagateSatellite(satellite, timeMs) ?? DECAYED_STATE;
    positions.set(convertVector(position, EARTH_RADIUS_KM), 3 * index);
    velocities.set(convertVector(velocity, SURFACE_ORBIT_SPEED_KM_PER_S), 3 * index);
  });
}

/** The positions below the satellite at equal time steps. They end early if it decays. */
export function computeSatelliteTrack(
  satellite: Satellite,
  { startMs, endMs }: TimeRange,
): GeoPosition[] {
  return Array.from({ length: TRACK_SEGMENT_COUNT + 1 }, (_, index) =>
    getSatelliteVectorKm(satellite, lerp(startMs, endMs, index / TRACK_SEGMENT_COUNT)),
  )
    .filter((vectorKm) => vectorKm !== null)
    .map(convertToGeoPosition);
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
    vectorKm,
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
