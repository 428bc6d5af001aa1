import constellationData from '@assets/data/constellations.json';

import { findStarByHr } from './brightStars';
import { getJ2000Direction, type CatalogPosition } from './star';
import type { Vector } from '../geo/vector';

export interface Constellation {
  /** IAU abbreviation, such as "UMa". */
  id: string;
  name: string;
  genitive: string;
  englishName: string;
  /** Label priority, from 1 (prominent) to 3 (faint). */
  rank: number;
  labelPosition: CatalogPosition;
  /** The figure, as polylines of HR numbers. */
  lines: number[][];
}

export const CONSTELLATIONS: readonly Constellation[] = constellationData;

const constellationsById = new Map(CONSTELLATIONS.map((entry) => [entry.id, entry]));

export function getConstellation(id: string): Constellation {
  const constellation = constellationsById.get(id);
  if (!constellation) throw new Error(`Unknown constellation id "${id}"`);
  return constellation;
}

/** The figure's line segments, as pairs of J2000 unit vectors. */
export function getConstellationSegments({ lines }: Constellation): [Vector, Vector][] {
  return lines.flatMap((line) => {
    const vertices = line.flatMap((hr) => findStarByHr(hr) ?? []).map(getJ2000Direction);
    return vertices.slice(1).map((end, index): [Vector, Vector] => [vertices[index], end]);
  });
}
