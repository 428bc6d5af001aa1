import { z } from 'zod';

import type { GeoPosition } from '../geo/position';

export const MAX_STATION_COUNT = 50;
export const MAX_STATION_NAME_LENGTH = 40;

export const stationSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  elevationM: z.number().optional(),
  /** IANA name. */
  timeZone: z.string().min(1),
  notify: z.boolean(),
  sortIndex: z.int(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Station = z.infer<typeof stationSchema>;

/** A place whose sky is shown: a station, the device's location or a point on the globe. */
export interface Observer extends GeoPosition {
  name: string;
  /** IANA name. */
  timeZone: string;
  /** Present when the observer is a saved station. */
  id?: string;
}
