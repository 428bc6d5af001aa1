import type { EquatorialPosition } from '../astronomy/celestialBody';
import { convertToJ2000Vector } from '../astronomy/frames';
import type { Vector } from '../geo/vector';

/** J2000 right ascension and declination, in degrees. */
export interface CatalogPosition {
  ra: number;
  dec: number;
}

export interface Star extends CatalogPosition {
  /** Bright Star Catalog number. A star from a Tycho-2 tile has none. */
  hr?: number;
  /** Visual magnitude. */
  mag: number;
  /** B−V. */
  colorIndex?: number;
  name?: string;
  /** A letter and an optional component number, such as "α1". */
  bayer?: string;
  flamsteed?: string;
  /** IAU abbreviation, such as "Lyr". */
  constellation: string;
}

/** The position as a target for the astronomy functions, such as `findRiseSetEvents`. */
export function convertToSkyTarget({ ra, dec }: CatalogPosition): EquatorialPosition {
  return { raDeg: ra, decDeg: dec };
}

export function getJ2000Direction(position: CatalogPosition): Vector {
  return convertToJ2000Vector(convertToSkyTarget(position));
}
