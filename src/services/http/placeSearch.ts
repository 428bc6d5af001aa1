import { z } from 'zod';

import type { Place } from '@/domain/stations/place';
import { stationSchema } from '@/domain/stations/station';

import type { components, paths } from './api.generated';
import { sendRequest } from './sendRequest';

export interface PlaceSearch {
  /** Resolves with the best match first. Rejects when the request fails or `signal` aborts. */
  searchPlaces(query: string, signal?: AbortSignal): Promise<Place[]>;
}

const PATH = '/places';

/** The server's limit. No place matches a longer query. */
const MAX_QUERY_LENGTH = 100;

const responseSchema: z.ZodType<components['schemas']['PlacesResponse']> = z.object({
  places: z.array(
    stationSchema.pick({ name: true, lat: true, lon: true, timeZone: true }).extend({
      id: z.number(),
      region: z.string().nullable(),
      country: z.string(),
      elevationM: z.number().nullable(),
    }),
  ),
});

export function createPlaceSearch(serverUrl: string): PlaceSearch {
  return {
    async searchPlaces(query, signal) {
      const params: paths[typeof PATH]['get']['parameters']['query'] = { query: query.trim() };
      if (params.query === '' || params.query.length > MAX_QUERY_LENGTH) return [];

      const response = await sendRequest({ baseURL: serverUrl, url: PATH, params }, signal);
      return responseSchema.parse(JSON.parse(response.data)).places.map((place) => ({
        ...place,
        region: place.region ?? undefined,
        elevationM: place.elevationM ?? undefined,
      }));
    },
  };
}
