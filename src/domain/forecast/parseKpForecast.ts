import { z } from 'zod';

import { KP_BIN_MS, MAX_KP } from './kp';
import { sortUniqueBins } from './mergeBins';
import { createMeasurementSchema, parseNoaaRows, timeTagSchema } from './noaaJson';
import { type KpForecastBin, kpForecastBinSchema } from './types';

const rowSchema = z.object({
  time_tag: timeTagSchema.refine(
    (timeMs) => timeMs % KP_BIN_MS === 0,
    'time_tag is not the start of a 3-hour bin',
  ),
  kp: createMeasurementSchema(0, MAX_KP),
  observed: kpForecastBinSchema.shape.kind,
});

/**
 * Parses NOAA's planetary K-index forecast into bins in time order, omitting rows without a Kp.
 * Throws when `responseText` is not that product or holds no Kp.
 */
export function parseKpForecast(responseText: string, fetchedAt: number): KpForecastBin[] {
  const bins = parseNoaaRows(responseText, rowSchema).flatMap(
    ({ time_tag: startUtc, kp, observed: kind }) =>
      kp === null ? [] : { startUtc, endUtc: startUtc + KP_BIN_MS, kp, kind, fetchedAt },
  );
  if (bins.length === 0) throw new Error('The Kp forecast response has no Kp value');
  return sortUniqueBins(bins);
}
