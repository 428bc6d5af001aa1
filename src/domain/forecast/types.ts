import { z } from 'zod';

// Every time below is in epoch milliseconds.

export const kpForecastBinSchema = z.object({
  startUtc: z.number(),
  endUtc: z.number(),
  kp: z.number().min(0).max(9),
  kind: z.enum(['observed', 'estimated', 'predicted']),
  fetchedAt: z.number(),
});
export type KpForecastBin = z.infer<typeof kpForecastBinSchema>;

/** NOAA's G scale; 0 is no storm. */
const stormLevelSchema = z.literal([0, 1, 2, 3, 4, 5]);
export type StormLevel = z.infer<typeof stormLevelSchema>;

export const spaceWeatherOutlookSchema = z.object({
  issuedUtc: z.number(),
  text: z.string(),
  /** The highest level on each of the three UTC days, starting with the day of issue. */
  gLevels: z.tuple([stormLevelSchema, stormLevelSchema, stormLevelSchema]),
  fetchedAt: z.number(),
});
export type SpaceWeatherOutlook = z.infer<typeof spaceWeatherOutlookSchema>;

/** A null value was not measured. */
export const solarWindSchema = z.object({
  measuredUtc: z.number(),
  bzNt: z.number().nullable(),
  speedKmPerS: z.number().nullable(),
  densityPerCm3: z.number().nullable(),
  fetchedAt: z.number(),
});
export type SolarWind = z.infer<typeof solarWindSchema>;
