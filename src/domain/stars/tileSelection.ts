import { findTilesInCone } from './cubeGrid';
import { STAR_LEVELS } from './tileFormat';
import type { Vector } from '../geo/vector';

/** At this zoom the limiting magnitude is well past the faintest star. */
export const MIN_FIELD_OF_VIEW_DEG = 1;

export const NAKED_EYE_MAGNITUDE = 6.5;
const NAKED_EYE_FIELD_OF_VIEW_DEG = 70;
/** Keeps the number of stars on screen roughly constant until the catalogue runs out. */
const MAGNITUDES_PER_TENFOLD_ZOOM = 5.5;

export interface StarView {
  /** The J2000 unit vector at the centre of the screen. */
  direction: Vector;
  /** From the top edge of the screen to the bottom edge. */
  fieldOfViewDeg: number;
  /** Width divided by height. */
  aspectRatio: number;
}

export interface StarTileAddress {
  /** Unique across levels, for use as a cache key. */
  key: string;
  level: number;
  tileIndex: number;
}

/** The magnitude of the faintest stars to draw. */
export function getLimitingMagnitude(fieldOfViewDeg: number): number {
  const zoom = NAKED_EYE_FIELD_OF_VIEW_DEG / fieldOfViewDeg;
  return NAKED_EYE_MAGNITUDE + MAGNITUDES_PER_TENFOLD_ZOOM * Math.log10(zoom);
}

/** The tiles that cover the view at any roll angle, brightest level first. */
export function selectStarTiles(view: StarView): StarTileAddress[] {
  const limitingMagnitude = getLimitingMagnitude(view.fieldOfViewDeg);
  const radiusDeg = (view.fieldOfViewDeg / 2) * Math.hypot(1, view.aspectRatio);
  return STAR_LEVELS.flatMap(({ gridSize, minMagnitude }, level) => {
    if (limitingMagnitude <= minMagnitude) return [];
    return findTilesInCone(gridSize, view.direction, radiusDeg).map((tileIndex) => ({
      key: `${level}/${tileIndex}`,
      level,
      tileIndex,
    }));
  });
}
