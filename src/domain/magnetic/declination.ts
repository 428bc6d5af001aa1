import { model as getWorldMagneticModel } from 'geomagnetism';

import type { GeoPosition } from '../geo/position';
import { clamp } from '../math';

// The dates that the models in `geomagnetism` cover. Outside them it throws or logs an error.
const FIRST_MODEL_MS = Date.UTC(2015, 0, 1);
const LAST_MODEL_MS = Date.UTC(2029, 10, 13);

/** Degrees from true north to magnetic north, positive eastwards. */
export function getMagneticDeclination({ lat, lon }: GeoPosition, timeMs: number): number {
  const date = new Date(clamp(timeMs, FIRST_MODEL_MS, LAST_MODEL_MS));
  return getWorldMagneticModel(date).point([lat, lon]).decl;
}
