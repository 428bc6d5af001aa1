import { RotationAxis } from 'astronomy-engine';

import { type CelestialBody, ENGINE_BODIES } from './celestialBody';
import type { RotationMatrix } from './frames';
import { toRadians } from '../geo/angles';
import {
  addVectors,
  getCrossProduct,
  normalizeVector,
  scaleVector,
  type Vector,
} from '../geo/vector';

/** The IAU body-fixed frame: x towards the prime meridian and z towards the north pole. */
export function getJ2000ToBodyFixedMatrix(body: CelestialBody, timeMs: number): RotationMatrix {
  const { north, spin } = RotationAxis(ENGINE_BODIES[body], new Date(timeMs));
  const zAxis: Vector = [north.x, north.y, north.z];
  // `spin` is measured from the ascending node of the body's equator on the J2000 equator.
  const node = normalizeVector(getCrossProduct([0, 0, 1], zAxis));
  const xAxis = addVectors(
    scaleVector(node, Math.cos(toRadians(spin))),
    scaleVector(getCrossProduct(zAxis, node), Math.sin(toRadians(spin))),
  );
  return [xAxis, getCrossProduct(zAxis, xAxis), zAxis];
}
