import { type Camera, type Ray, Raycaster, Vector2, Vector3 } from 'three';

import type { Vector } from '@/domain/geo/vector';

/** In points from the top left corner of the canvas. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenSize {
  width: number;
  height: number;
}

export type ScreenRect = ScreenPoint & ScreenSize;

/** The part of a canvas between its header and its footer, and the controls within that part. */
export interface FreeArea {
  bounds: ScreenRect;
  obstacles: readonly ScreenRect[];
}

const scratchVector = new Vector3();

/** Null behind the camera. Call `camera.updateMatrixWorld()` after moving the camera. */
export function projectToScreen(
  position: Vector,
  camera: Camera,
  { width, height }: ScreenSize,
): ScreenPoint | null {
  scratchVector.fromArray(position).applyMatrix4(camera.matrixWorldInverse);
  if (scratchVector.z >= 0) return null;
  const { x, y } = scratchVector.applyMatrix4(camera.projectionMatrix);
  return { x: ((1 + x) / 2) * width, y: ((1 - y) / 2) * height };
}

/** The line of sight through a point on screen: the inverse of `projectToScreen`. */
export function getSightRay(
  { x, y }: ScreenPoint,
  camera: Camera,
  { width, height }: ScreenSize,
): Ray {
  const raycaster = new Raycaster();
  raycaster.setFromCamera(new Vector2((2 * x) / width - 1, 1 - (2 * y) / height), camera);
  return raycaster.ray;
}

/** The points on screen per radian at the camera's axis. */
export function getFocalLength(camera: Camera, { height }: ScreenSize): number {
  return (camera.projectionMatrix.elements[5] * height) / 2;
}

export function createFullArea({ width, height }: ScreenSize): FreeArea {
  return { bounds: { x: 0, y: 0, width, height }, obstacles: [] };
}

export function createSquare({ x, y }: ScreenPoint, halfSize: number): ScreenRect {
  return { x: x - halfSize, y: y - halfSize, width: 2 * halfSize, height: 2 * halfSize };
}

export function containsPoint(rect: ScreenRect, { x, y }: ScreenPoint): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function containsRect(outer: ScreenRect, inner: ScreenRect): boolean {
  const farCorner = { x: inner.x + inner.width, y: inner.y + inner.height };
  return containsPoint(outer, inner) && containsPoint(outer, farCorner);
}

export function intersectsRect(a: ScreenRect, b: ScreenRect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}
