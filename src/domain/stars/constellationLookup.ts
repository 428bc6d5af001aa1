import { Constellation } from 'astronomy-engine';

import type { CatalogPosition } from './star';
import { DEGREES_PER_HOUR } from '../astronomy/frames';

/** The IAU abbreviation of the constellation whose boundaries contain the position. */
export function findConstellationId({ ra, dec }: CatalogPosition): string {
  return Constellation(ra / DEGREES_PER_HOUR, dec).symbol;
}
