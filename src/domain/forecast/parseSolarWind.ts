import { z } from 'zod';

import { createMeasurementSchema, parseNoaaRows, timeTagSchema } from './noaaJson';
import type { SolarWind } from './types';
import { MINUTE_MS } from '../time/duration';

/** The instruments drop out separately, so a value may come from a row up to this much older. */
const MAX_DROPOUT_MS = 10 * MINUTE_MS;

// The ranges admit every physical value and exclude fill values such as −9999.
const rowSchema = z.object({
  time_tag: timeTagSchema,
  bz: createMeasurementSchema(-500, 500),
  speed: createMeasurementSchema(1, 5000),
  density: createMeasurementSchema(0, 500),
});

/**
 * Returns the latest measurements in NOAA's propagated solar wind product.
 * Throws when `responseText` is not that product or holds no measurement.
 */
export function parseSolarWind(responseText: string, fetchedAt: number): SolarWind {
  const rowsNewestFirst = parseNoaaRows(responseText, rowSchema)
    .filter((row) => (row.bz ?? row.speed ?? row.density) !== null)
    .sort((first, second) => second.time_tag - first.time_tag);
  if (rowsNewestFirst.length === 0) throw new Error('The solar wind response has no measurement');

  const measuredUtc = rowsNewestFirst[0].time_tag;
  const recentRows = rowsNewestFirst.filter((row) => measuredUtc - row.time_tag <= MAX_DROPOUT_MS);
  const findLatestValue = (column: 'bz' | 'speed' | 'density') =>
    recentRows.find((row) => row[column] !== null)?.[column] ?? null;

  return {
    measuredUtc,
    bzNt: findLatestValue('bz'),
    speedKmPerS: findLatestValue('speed'),
    densityPerCm3: findLatestValue('density'),
    fetchedAt,
  };
}
