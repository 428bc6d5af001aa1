import type { GeoPosition } from '../geo/position';

/** A result of the place search. */
export interface Place extends GeoPosition {
  id: number;
  name: string;
  region?: string;
  country: string;
  elevationM?: number;
  /** IANA name. */
  timeZone: string;
}
