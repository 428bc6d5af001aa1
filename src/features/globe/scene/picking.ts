import { type Camera, Sphere, Vector3 } from 'three';

import type { GeoPosition } from '@/domain/geo/position';
import { convertToGeoPosition } from '@/domain/geo/vector';
import { getSightRay, type ScreenPoint, type ScreenSize } from '@/rendering/labels/screenSpace';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const EARTH_SPHERE = new Sphere(new Vector3(), 1);

/** Null when `point` is beside the Earth. */
export function findGroundPosition(
  point: ScreenPoint,
  camera: Camera,
  viewport: ScreenSize,
): GeoPosition | null {
  const intersection = getSightRay(point, camera, viewport).intersectSphere(
    EARTH_SPHERE,
    new Vector3(),
  );
  return intersection && convertToGeoPosition(intersection.toArray());
}

/** The target nearest to `point`, if a finger there covers it. */
export function findTouchedTarget<Target extends { anchor: ScreenPoint }>(
  targets: readonly Target[],
  point: ScreenPoint,
): Target | undefined {
  const getDistance = ({ anchor }: Target) => Math.hypot(anchor.x - point.x, anchor.y - point.y);
  return targets
    .filter((target) => getDistance(target) <= MIN_TOUCH_SIZE / 2)
    .sort((a, b) => getDistance(a) - getDistance(b))
    .at(0);
}
