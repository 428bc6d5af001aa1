import { GeoVector, Illumination, KM_PER_AU } from 'astronomy-engine';

import {
  ENGINE_BODIES,
  type CelestialBody,
  type EquatorialPosition,
  type SkyTarget,
} from './celestialBody';
import {
  convertToEquatorialPosition,
  convertToHorizontalPosition,
  convertToJ2000Vector,
  getJ2000ToEarthFixedMatrix,
  rotateVector,
} from './frames';
import { getLocalAxes } from '../geo/greatCircle';
import { EARTH_RADIUS_KM, type GeoPosition, type HorizontalPosition } from '../geo/position';
import { getVectorLength, scaleVector, subtractVectors, type Vector } from '../geo/vector';

/** Far enough for a fixed target to show no parallax. */
const FIXED_TARGET_DISTANCE_KM = 1e13;

interface BodyEphemeris extends EquatorialPosition {
  distanceKm: number;
  magnitude: number;
}

/** From Earth's centre to `target` in the J2000 frame; a body's light time is included. */
export function getGeocentricVectorKm(target: SkyTarget, timeMs: number): Vector {
  if (typeof target !== 'string') {
    return scaleVector(convertToJ2000Vector(target), FIXED_TARGET_DISTANCE_KM);
  }
  const { x, y, z } = GeoVector(ENGINE_BODIES[target], new Date(timeMs), true);
  return scaleVector([x, y, z], KM_PER_AU);
}

/** From Earth's centre to `target` in the Earth-fixed frame. */
export function getEarthFixedVectorKm(target: SkyTarget, timeMs: number): Vector {
  return rotateVector(getJ2000ToEarthFixedMatrix(timeMs), getGeocentricVectorKm(target, timeMs));
}

/** Geocentric J2000 position, distance and visual magnitude. */
export function getBodyEphemeris(body: CelestialBody, timeMs: number): BodyEphemeris {
  const vectorKm = getGeocentricVectorKm(body, timeMs);
  return {
    ...convertToEquatorialPosition(vectorKm),
    distanceKm: getVectorLength(vectorKm),
    magnitude: Illumination(ENGINE_BODIES[body], new Date(timeMs)).mag,
  };
}

/** Where `target` stands in the sky at `position`, with parallax and without refraction. */
export function getHorizontalPosition(
  target: SkyTarget,
  position: GeoPosition,
  timeMs: number,
): HorizontalPosition {
  const axes = getLocalAxes(position);
  const observerKm = scaleVector(axes.up, EARTH_RADIUS_KM);
  const direction = subtractVectors(getEarthFixedVectorKm(target, timeMs), observerKm);
  return convertToHorizontalPosition(direction, axes);
}
