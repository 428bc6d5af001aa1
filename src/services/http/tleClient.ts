import { z } from 'zod';

import { type SatelliteTle, satelliteTleSchema } from '@/domain/satellites/tle';

import type { components, paths } from './api.generated';
import { sendRequest } from './sendRequest';

export interface TleClient {
  /** Never resolves with an empty list, which would replace the cached element sets. */
  fetchTles(): Promise<SatelliteTle[]>;
}

const PATH: keyof paths = '/tles';

const responseSchema: z.ZodType<components['schemas']['TlesResponse']> = z.object({
  tles: z
    .array(satelliteTleSchema.omit({ fetchedAt: true }).extend({ epochUtc: z.iso.datetime() }))
    .min(1),
});

export function createTleClient(serverUrl: string, getTimeMs: () => number): TleClient {
  return {
    async fetchTles() {
      const response = await sendRequest({ baseURL: serverUrl, url: PATH });
      const { tles } = responseSchema.parse(JSON.parse(response.data));
      const fetchedAt = getTimeMs();
      return tles.map((tle) => ({ ...tle, epochUtc: Date.parse(tle.epochUtc), fetchedAt }));
    },
  };
}
