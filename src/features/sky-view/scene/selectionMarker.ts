import { type Camera, Vector3 } from 'three';

import { toRadians } from '@/domain/geo/angles';
import { getAngleBetween } from '@/domain/geo/vector';
import { containsPoint, type ScreenPoint, type ScreenRect } from '@/rendering/labels/screenSpace';

import type { SkyFrame } from './types';
import { getDrawnRadiusRad } from '../model/skyBodies';

export const SELECTION_RING_RADIUS = 19;
/** An object within this circle counts as found, even where the controls reach the centre. */
export const ARROW_DIAL_RADIUS = 52;
/** A larger disc needs no ring to stand out. */
const MAX_RINGED_DISC_RADIUS = 7;

/** A ring around the selection, or an arrow towards it: `angleRad` is clockwise from straight up. */
export type SelectionMarker =
  ({ kind: 'ring' } & ScreenPoint) | { kind: 'arrow'; angleRad: number };

/** Null with no selection, and for one on screen that is too large for the ring. */
export function getSelectionMarker(
  frame: SkyFrame,
  camera: Camera,
  bounds: ScreenRect,
): SelectionMarker | null {
  const { selectionDirection, bodies, radiansPerPoint } = frame;
  const { selection } = frame.input;
  if (!selection || !selectionDirection) return null;

  const point = frame.projectDirection(selectionDirection);
  const offsetRad = toRadians(getAngleBetween(frame.viewDirection, selectionDirection));
  const isCentered = offsetRad < ARROW_DIAL_RADIUS * radiansPerPoint;
  if (!point || !(isCentered || containsPoint(bounds, point))) {
    // The camera's frame gives the shortest turn, also to an object behind the user.
    const { x, y } = new Vector3(...selectionDirection).transformDirection(
      camera.matrixWorldInverse,
    );
    return { kind: 'arrow', angleRad: Math.atan2(x, y) };
  }
  const isLargeDisc =
    selection.kind === 'body' &&
    getDrawnRadiusRad(selection.body, bodies, radiansPerPoint) >
      MAX_RINGED_DISC_RADIUS * radiansPerPoint;
  return isLargeDisc || selection.kind === 'constellation' ? null : { kind: 'ring', ...point };
}
