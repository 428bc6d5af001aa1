import brightStarData from '@assets/data/bright-stars.json';

import { BRIGHT_STAR_SCALES, type BrightStarTable } from './brightStarFormat';
import { getJ2000Direction, type CatalogPosition, type Star } from './star';

const table: BrightStarTable = brightStarData;

/** The B−V of a white star, for drawing a star whose colour was not measured. */
export const DEFAULT_COLOR_INDEX = 0.4;

/** Vertex attributes of the bright stars, brightest first. */
export interface BrightStarAttributes {
  /** J2000 unit vectors, three components per star. */
  directions: Float32Array;
  magnitudes: Float32Array;
  colorIndices: Float32Array;
}

let attributes: BrightStarAttributes | undefined;

function getPosition(index: number): CatalogPosition {
  const { angle } = BRIGHT_STAR_SCALES;
  return { ra: table.ra[index] / angle, dec: table.dec[index] / angle };
}

function getMagnitude(index: number): number {
  return table.mag[index] / BRIGHT_STAR_SCALES.magnitude;
}

function getColorIndex(index: number): number | undefined {
  const value = table.colorIndex[index];
  return value === null ? undefined : value / BRIGHT_STAR_SCALES.magnitude;
}

function createAttributes(): BrightStarAttributes {
  const starCount = table.hr.length;
  const directions = new Float32Array(3 * starCount);
  const magnitudes = new Float32Array(starCount);
  const colorIndices = new Float32Array(starCount);
  for (let index = 0; index < starCount; index++) {
    directions.set(getJ2000Direction(getPosition(index)), 3 * index);
    magnitudes[index] = getMagnitude(index);
    colorIndices[index] = getColorIndex(index) ?? DEFAULT_COLOR_INDEX;
  }
  return { directions, magnitudes, colorIndices };
}

/** Computed on the first call and shared by all callers, which must not modify the arrays. */
export function getBrightStarAttributes(): BrightStarAttributes {
  return (attributes ??= createAttributes());
}

/** `index` is the star's position in `BrightStarAttributes`. */
export function getBrightStar(index: number): Star {
  const { ra, dec } = getPosition(index);
  return {
    hr: table.hr[index],
    ra,
    dec,
    mag: getMagnitude(index),
    colorIndex: getColorIndex(index),
    name: table.name[index] ?? undefined,
    bayer: table.bayer[index] ?? undefined,
    flamsteed: table.flamsteed[index] ?? undefined,
    constellation: table.constellation[index],
  };
}

export function findStarByHr(hr: number): Star | undefined {
  const index = table.hr.indexOf(hr);
  return index === -1 ? undefined : getBrightStar(index);
}

function filterStars(isIncluded: (index: number) => boolean): Star[] {
  return [...table.hr.keys()].filter(isIncluded).map(getBrightStar);
}

/** The stars that have a proper name, brightest first. */
export function listNamedStars(): Star[] {
  return filterStars((index) => table.name[index] !== null);
}

/** The stars that have a proper name or a Bayer or Flamsteed designation, brightest first. */
export function listDesignatedStars(): Star[] {
  return filterStars(
    (index) => (table.name[index] ?? table.bayer[index] ?? table.flamsteed[index]) !== null,
  );
}
