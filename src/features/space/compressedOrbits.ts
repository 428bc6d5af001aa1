import type { Planet } from '@/domain/astronomy/celestialBody';
import { getHeliocentricState, type OrbitalState } from '@/domain/astronomy/solarSystem';
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from '@/domain/geo/vector';

/**
 * Semi-major axes, true and as drawn in Earth radii. The drawn orbits of Venus and Mars clear the
 * geostationary ring, and all of Neptune's is in view from the maximum camera distance.
 */
const SEMI_MAJOR_AXES: Record<Planet | 'earth', { trueAu: number; drawn: number }> = {
  mercury: { trueAu: 0.387, drawn: 17 },
  venus: { trueAu: 0.723, drawn: 26.5 },
  earth: { trueAu: 1, drawn: 35 },
  mars: { trueAu: 1.524, drawn: 46.5 },
  jupiter: { trueAu: 5.203, drawn: 76 },
  saturn: { trueAu: 9.537, drawn: 112 },
  uranus: { trueAu: 19.19, drawn: 146 },
  neptune: { trueAu: 30.07, drawn: 176 },
};

/** The heliocentric J2000 state in Earth radii. Each orbit keeps its shape and orientation. */
export function getCompressedState(planet: Planet | 'earth', timeMs: number): OrbitalState {
  const { trueAu, drawn } = SEMI_MAJOR_AXES[planet];
  const { position, velocity } = getHeliocentricState(planet, timeMs);
  const scale = drawn / trueAu;
  return {
    position: scaleVector(position, scale),
    velocity: scaleVector(velocity, 1 / Math.sqrt(scale)),
  };
}

/** The point of the orbit through `state` that lies at the orbital longitude of `direction`. */
export function getOrbitPoint({ position, velocity }: OrbitalState, direction: Vector): Vector {
  const momentum = getCrossProduct(position, velocity);
  const eccentricity = subtractVectors(
    getCrossProduct(velocity, momentum),
    normalizeVector(position),
  );
  const radial = normalizeVector(getCrossProduct(getCrossProduct(momentum, direction), momentum));
  const radius = getDotProduct(momentum, momentum) / (1 + getDotProduct(eccentricity, radial));
  return scaleVector(radial, radius);
}
