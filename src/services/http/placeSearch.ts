import type { Place } from '@/domain/stations/place';

export interface PlaceSearch {
  /** Resolves with the best match first. Rejects when the request fails or `signal` aborts. */
  searchPlaces(query: string, signal?: AbortSignal): Promise<Place[]>;
}
