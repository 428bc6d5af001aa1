import { type Camera, Raycaster, Sphere, Vector2, Vector3 } from 'three';

import type { GeoPosition } from '@/domain/geo/position';
import { convertToGeoPosition } from '@/domain/geo/vector';
import type { ScreenPoint, ScreenSize } from '@/rendering/labels/screenSpace';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const EARTH_SPHERE = new Sphere(new Vector3(), 1);

/** Null when `point` is beside the Earth. */
export function findGroundPosition(
  { x, y }: ScreenPoint,
  camera: Camera,
  { width, height }: ScreenSize,
): GeoPosition | null {
  const raycaster = new Raycaster();
  raycaster.setFromCamera(new Vector2((2 * x) / width - 1, 1 - (2 * y) / height), camera);
  const intersection = raycaster.ray.intersectSphere(EARTH_SPHERE, new Vector3());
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
