import { MathUtils } from 'three';

import { lerp } from '@/domain/math';
import { SPACE_VIEW_DISTANCE } from '@/features/space/scene/types';
import type { ScreenRect } from '@/rendering/labels/screenSpace';

// Camera distances from the Earth's centre, in Earth radii.
export const MIN_DISTANCE = 1.05;
export const DEFAULT_DISTANCE = 3.6;
export const MAX_DISTANCE = 500;

/** The Earth's share of the shorter side of the free area, at the default distance. */
const EARTH_SIZE_FRACTION = 0.93;
/** At 0 the screen would span about 20 texels of the Earth's map at the minimum distance. */
const CLOSE_UP_ALTITUDE_EXPONENT = 0.43;
/** Brings the geostationary ring, the Moon and the orbit of Venus into view as they appear. */
const SPACE_FOCAL_LENGTH_FACTOR = 0.6;

/** In points. */
export interface Framing {
  /** The screen y of the Earth's centre. */
  centerY: number;
  /** At the default distance. */
  focalLength: number;
}

export function computeFraming({ y, width, height }: ScreenRect): Framing {
  const earthRadius = (EARTH_SIZE_FRACTION * Math.min(width, height)) / 2;
  return {
    centerY: y + height / 2,
    focalLength: earthRadius * Math.sqrt(DEFAULT_DISTANCE ** 2 - 1),
  };
}

/** 1 at the default distance. The field of view widens towards both ends of the zoom range. */
export function getFocalLengthFactor(distance: number): number {
  const closeUpFactor = Math.min(distance - 1, 1) ** CLOSE_UP_ALTITUDE_EXPONENT;
  const spaceFraction = MathUtils.smoothstep(distance, DEFAULT_DISTANCE, SPACE_VIEW_DISTANCE);
  return closeUpFactor * lerp(1, SPACE_FOCAL_LENGTH_FACTOR, spaceFraction);
}
