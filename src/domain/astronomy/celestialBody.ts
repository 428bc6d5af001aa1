import { Body } from 'astronomy-engine';

/** The planets in Earth's sky, outwards from the Sun. */
export const PLANETS = [
  'mercury',
  'venus',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
] as const;
export type Planet = (typeof PLANETS)[number];

export const CELESTIAL_BODIES = ['sun', 'moon', ...PLANETS] as const;
export type CelestialBody = (typeof CELESTIAL_BODIES)[number];

/** J2000 right ascension and declination, both in degrees. */
export interface EquatorialPosition {
  raDeg: number;
  decDeg: number;
}

/** A body of the solar system, or a fixed direction such as a star's. */
export type SkyTarget = CelestialBody | EquatorialPosition;

export const ENGINE_BODIES: Record<CelestialBody | 'earth', Body> = {
  sun: Body.Sun,
  moon: Body.Moon,
  mercury: Body.Mercury,
  venus: Body.Venus,
  earth: Body.Earth,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
  uranus: Body.Uranus,
  neptune: Body.Neptune,
};

/** For example "Jupiter". */
export function getBodyName(body: CelestialBody | 'earth'): string {
  return ENGINE_BODIES[body];
}
