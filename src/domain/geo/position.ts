/** Geodetic latitude and east longitude, in degrees. */
export interface GeoPosition {
  lat: number;
  lon: number;
}

/** A direction in an observer's sky. Azimuth is clockwise from true north. */
export interface HorizontalPosition {
  azimuthDeg: number;
  elevationDeg: number;
}

export const EARTH_RADIUS_KM = 6371.2;
