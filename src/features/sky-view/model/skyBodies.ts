import { CELESTIAL_BODIES, type CelestialBody } from '@/domain/astronomy/celestialBody';
import { convertToJ2000Vector } from '@/domain/astronomy/frames';
import { getBodyEphemeris, getGeocentricVectorKm } from '@/domain/astronomy/positions';
import { toRadians } from '@/domain/geo/angles';
import { EARTH_RADIUS_KM, type GeoPosition } from '@/domain/geo/position';
import {
  getAngleBetween,
  getVectorLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '@/domain/geo/vector';

import { getJ2000ToWorldMatrix } from './localFrame';

const RADII_KM = { sun: 695_700, moon: 1737.4 };
const MIN_SUN_MOON_RADIUS_POINTS = 15;
/** Planets are enlarged to this size, because their true discs are a few points at full zoom. */
const PLANET_RADIUS_RAD = toRadians(0.07);

/** A body as the observer sees it. Directions are in the J2000 frame. */
export interface SkyBody {
  body: CelestialBody;
  direction: Vector;
  /** From the body towards the Sun, not normalized. */
  sunDirection: Vector;
  distanceKm: number;
  magnitude: number;
}

export type SkyBodies = Record<CelestialBody, SkyBody>;

export function computeSkyBodies(observer: GeoPosition, timeMs: number): SkyBodies {
  const [, , zenith] = getJ2000ToWorldMatrix(observer, timeMs);
  const sunKm = getGeocentricVectorKm('sun', timeMs);
  const entries = CELESTIAL_BODIES.map((body): [CelestialBody, SkyBody] => {
    const ephemeris = getBodyEphemeris(body, timeMs);
    const geocentricKm = scaleVector(convertToJ2000Vector(ephemeris), ephemeris.distanceKm);
    const topocentricKm = subtractVectors(geocentricKm, scaleVector(zenith, EARTH_RADIUS_KM));
    const skyBody = {
      body,
      direction: normalizeVector(topocentricKm),
      sunDirection: subtractVectors(sunKm, geocentricKm),
      distanceKm: getVectorLength(topocentricKm),
      magnitude: ephemeris.magnitude,
    };
    return [body, skyBody];
  });
  return Object.fromEntries(entries) as SkyBodies;
}

export function isSunOrMoon(body: CelestialBody) {
  return body === 'sun' || body === 'moon';
}

/** In a wide view the Sun and the Moon are enlarged, but never into a false eclipse. */
export function getDrawnRadiusRad(
  body: CelestialBody,
  bodies: SkyBodies,
  radiansPerPoint: number,
): number {
  if (!isSunOrMoon(body)) return PLANET_RADIUS_RAD;
  const separationRad = toRadians(getAngleBetween(bodies.sun.direction, bodies.moon.direction));
  const enlargedRad = Math.min(MIN_SUN_MOON_RADIUS_POINTS * radiansPerPoint, separationRad / 2);
  return Math.max(RADII_KM[body] / bodies[body].distanceKm, enlargedRad);
}
