import { z } from 'zod';

import { COORDINATE_LIMITS, type GeoPosition } from '../geo/position';

export const MAX_STATION_COUNT = 50;

export const stationSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  lat: z.number().min(-COORDINATE_LIMITS.lat).max(COORDINATE_LIMITS.lat),
  lon: z.number().min(-COORDINATE_LIMITS.lon).max(COORDINATE_LIMITS.lon),
  elevationM: z.number().optional(),
  /** IANA name. */
  timeZone: z.string().min(1),
  notify: z.boolean(),
  sortIndex: z.int(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Station = z.infer<typeof stationSchema>;

/** Where a station is. */
export type StationSite = Pick<Station, 'lat' | 'lon' | 'elevationM' | 'timeZone'>;

/** The fields that the editor supplies. */
export type StationInput = StationSite & Pick<Station, 'id' | 'name' | 'notify'>;

/** Whether `stations` can hold the station `id`, which may already be one of them. */
export function hasCapacityFor(stations: Station[], id: string): boolean {
  return stations.length < MAX_STATION_COUNT || stations.some((station) => station.id === id);
}

/** A place whose sky is shown: a station, the device's location or a point on the globe. */
export interface Observer extends GeoPosition {
  name: string;
  /** IANA name. */
  timeZone: string;
  /** Present when the observer is a saved station. */
  id?: string;
}
