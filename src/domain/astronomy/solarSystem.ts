import { HelioVector, PlanetOrbitalPeriod } from 'astronomy-engine';

import { ENGINE_BODIES, type Planet } from './celestialBody';
import type { Vector } from '../geo/vector';
import { DAY_MS } from '../time/duration';

/** From the Sun to `planet` in the J2000 equatorial frame, in astronomical units. */
export function getHeliocentricVectorAu(planet: Planet | 'earth', timeMs: number): Vector {
  const { x, y, z } = HelioVector(ENGINE_BODIES[planet], new Date(timeMs));
  return [x, y, z];
}

/**
 * `pointCount` heliocentric positions over the revolution centred on `timeMs`, at equal time
 * steps. Join the last to the first to close the orbit.
 */
export function computeOrbitPolylineAu(
  planet: Planet | 'earth',
  timeMs: number,
  pointCount: number,
): Vector[] {
  const periodMs = PlanetOrbitalPeriod(ENGINE_BODIES[planet]) * DAY_MS;
  return Array.from({ length: pointCount }, (_, index) =>
    getHeliocentricVectorAu(planet, timeMs + (index / pointCount - 0.5) * periodMs),
  );
}
