import { Line3, type PerspectiveCamera, Vector2, Vector3 } from 'three';

import type { Vector } from '@/domain/geo/vector';
import type { Label } from '@/rendering/labels/layOutLabels';
import {
  createSquare,
  getFocalLength,
  projectToScreen,
  type ScreenPoint,
  type ScreenRect,
  type ScreenSize,
} from '@/rendering/labels/screenSpace';

import type { SpaceTarget } from './types';

/** In points. */
const LABEL_GAP = 4;
/** In Earth radii: encloses the low orbits. */
const LOW_ORBIT_RADIUS = 1.25;
const EARTH_CENTER = new Vector3();

interface ScreenDisc {
  anchor: ScreenPoint;
  screenRadius: number;
}

export type ProjectedTarget = SpaceTarget & ScreenDisc;

export interface SpaceLabels {
  labels: Label[];
  obstacles: ScreenRect[];
}

function projectSphere(
  { position, radius }: Pick<SpaceTarget, 'position' | 'radius'>,
  camera: PerspectiveCamera,
  viewport: ScreenSize,
): ScreenDisc | null {
  const anchor = projectToScreen(position, camera, viewport);
  const focalLength = getFocalLength(camera, viewport);
  const distance = camera.position.distanceTo(new Vector3(...position));
  return anchor && { anchor, screenRadius: (radius * focalLength) / distance };
}

export function isBehindEarth(position: Vector, camera: PerspectiveCamera): boolean {
  const sightLine = new Line3(camera.position, new Vector3(...position));
  return sightLine.closestPointToPoint(EARTH_CENTER, true, new Vector3()).length() < 1;
}

/** Leaves out the targets behind the camera or the Earth. */
export function projectTargets(
  targets: readonly SpaceTarget[],
  camera: PerspectiveCamera,
  viewport: ScreenSize,
): ProjectedTarget[] {
  return targets.flatMap((target) => {
    const disc = projectSphere(target, camera, viewport);
    const isVisible = target.id === 'earth' || !isBehindEarth(target.position, camera);
    return disc && isVisible ? { ...target, ...disc } : [];
  });
}

function moveOutsideDisc(point: ScreenPoint, { anchor, screenRadius }: ScreenDisc): ScreenPoint {
  return new Vector2().subVectors(point, anchor).clampLength(screenRadius, Infinity).add(anchor);
}

/** Earlier `targets` take priority, and all yield to labels of priority 0 or more. */
export function createLabels(
  targets: readonly SpaceTarget[],
  camera: PerspectiveCamera,
  viewport: ScreenSize,
): SpaceLabels {
  const projectedTargets = projectTargets(targets, camera, viewport);
  const discs: ScreenDisc[] = [...projectedTargets];
  // A satellite's label is as wide as the Earth, so it stands outside the low orbits.
  const lowOrbits = targets.some(({ variant }) => variant === 'satellite')
    ? projectSphere({ position: [0, 0, 0], radius: LOW_ORBIT_RADIUS }, camera, viewport)
    : null;
  if (lowOrbits) discs.push({ ...lowOrbits, screenRadius: Math.SQRT1_2 * lowOrbits.screenRadius });

  return {
    labels: projectedTargets.map(({ id, text, variant, anchor, screenRadius }, index) => ({
      id,
      text,
      variant,
      anchor: lowOrbits && variant === 'satellite' ? moveOutsideDisc(anchor, lowOrbits) : anchor,
      anchorRadius: screenRadius + LABEL_GAP,
      priority: -1 - index,
    })),
    obstacles: discs.map(({ anchor, screenRadius }) => createSquare(anchor, screenRadius)),
  };
}
