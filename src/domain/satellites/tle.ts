import { z } from 'zod';

const TLE_LINE_LENGTH = 69;

export const satelliteTleSchema = z.object({
  noradId: z.int().positive(),
  name: z.string(),
  line1: z.string().length(TLE_LINE_LENGTH),
  line2: z.string().length(TLE_LINE_LENGTH),
  epochUtc: z.number(),
  fetchedAt: z.number(),
});
export type SatelliteTle = z.infer<typeof satelliteTleSchema>;
