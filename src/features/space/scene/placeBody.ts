import { type Object3D, type PerspectiveCamera, Vector3 } from 'three';

import { type CelestialBody, getBodyName } from '@/domain/astronomy/celestialBody';
import type { Vector } from '@/domain/geo/vector';
import { SATURN_RING_RADIUS } from '@/rendering/bodies/saturnRings';

import type { SpaceTarget } from './types';

const REFERENCE_DISTANCE = 500;
/** In Earth radii at `REFERENCE_DISTANCE`, where one is about 0.75 points. */
const REFERENCE_RADII: Record<CelestialBody | 'earth', number> = {
  sun: 10,
  moon: 3,
  mercury: 4.4,
  venus: 6,
  earth: 5.6,
  mars: 6,
  jupiter: 16,
  saturn: 12,
  uranus: 11.4,
  neptune: 11,
};
/** Below 1, so that a body grows on screen as the camera approaches, but only slowly. */
const SIZE_EXPONENT = 0.72;
/** In near plane distances: clear of that plane, yet before the Earth. */
const MIN_RELATIVE_DEPTH = 1.8;
const FRONT_LIGHT_WEIGHT = 1.3;

interface BodyPlacement {
  body: CelestialBody | 'earth';
  position: Vector;
  sizeFactor: number;
}

/** Positions and scales `mesh`, of radius 1, so that it is visible and unclipped at any distance. */
export function placeBody(
  mesh: Object3D,
  camera: PerspectiveCamera,
  { body, position, sizeFactor }: BodyPlacement,
): SpaceTarget {
  const offset = new Vector3(...position).sub(camera.position);
  const distance = offset.length();
  const radius =
    sizeFactor * REFERENCE_RADII[body] * (distance / REFERENCE_DISTANCE) ** SIZE_EXPONENT;
  // Scaling about the camera changes the depth of the mesh and not its picture.
  const depth = -new Vector3(...position).applyMatrix4(camera.matrixWorldInverse).z;
  const depthScale = depth > 0 ? Math.max(1, (MIN_RELATIVE_DEPTH * camera.near) / depth) : 1;
  mesh.position.copy(camera.position).addScaledVector(offset, depthScale);
  mesh.scale.setScalar(radius * depthScale);

  const outerRadius = body === 'saturn' ? SATURN_RING_RADIUS * radius : radius;
  const object = body === 'earth' ? null : ({ kind: 'body', body } as const);
  return {
    id: body,
    object,
    position,
    radius: outerRadius,
    text: getBodyName(body),
    variant: 'body',
  };
}

/** Tilts the sunlight towards the camera. A backlit body would be black, and so invisible. */
export function addFrontLight(
  sunDirection: Vector,
  camera: PerspectiveCamera,
  fraction: number,
): Vector {
  return new Vector3(...sunDirection)
    .normalize()
    .add(camera.position.clone().setLength(FRONT_LIGHT_WEIGHT * fraction))
    .toArray();
}
