import { Body, HelioState, MassProduct } from 'astronomy-engine';

import { ENGINE_BODIES, type Planet } from './celestialBody';
import { scaleVector, type Vector } from '../geo/vector';

export interface OrbitalState {
  position: Vector;
  /** In units of the speed of a circular orbit of radius 1. */
  velocity: Vector;
}

/** Relative to the Sun in the J2000 equatorial frame, in astronomical units. */
export function getHeliocentricState(planet: Planet | 'earth', timeMs: number): OrbitalState {
  const { x, y, z, vx, vy, vz } = HelioState(ENGINE_BODIES[planet], new Date(timeMs));
  const circularSpeedAuPerDay = Math.sqrt(MassProduct(Body.Sun));
  return { position: [x, y, z], velocity: scaleVector([vx, vy, vz], 1 / circularSpeedAuPerDay) };
}
