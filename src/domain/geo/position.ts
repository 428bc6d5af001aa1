/** Geodetic latitude and east longitude, in degrees. */
export interface GeoPosition {
  lat: number;
  lon: number;
}

export type Axis = keyof GeoPosition;

/** The largest magnitude of each coordinate. */
export const COORDINATE_LIMITS: Record<Axis, number> = { lat: 90, lon: 180 };

/** A direction in an observer's sky. Azimuth is clockwise from true north. */
export interface HorizontalPosition {
  azimuthDeg: number;
  elevationDeg: number;
}

export const EARTH_RADIUS_KM = 6371.2;
