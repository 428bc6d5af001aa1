import { DEGREES_PER_HOUR, getGeocentricElevation } from './frames';
import { normalizeLongitude, toDegrees, toRadians } from '../geo/angles';
import type { GeoPosition } from '../geo/position';
import { DAY_MS, HOUR_MS } from '../time/duration';

const J2000_MS = Date.UTC(2000, 0, 1, 12);

/**
 * Where the Sun is in the zenith, to 0.02°. This is the Astronomical Almanac's low-precision
 * formula: a night's forecast needs it a hundred times, which the full ephemeris is too slow for.
 */
export function getSubsolarPosition(timeMs: number): GeoPosition {
  const days = (timeMs - J2000_MS) / DAY_MS;
  const meanAnomalyRad = toRadians(357.528 + 0.9856003 * days);
  const centerDeg = 1.915 * Math.sin(meanAnomalyRad) + 0.02 * Math.sin(2 * meanAnomalyRad);
  const eclipticLonRad = toRadians(280.46 + 0.9856474 * days + centerDeg);
  const obliquityRad = toRadians(23.439 - 4e-7 * days);
  const sinEclipticLon = Math.sin(eclipticLonRad);
  const raRad = Math.atan2(Math.cos(obliquityRad) * sinEclipticLon, Math.cos(eclipticLonRad));
  const siderealTimeDeg = 280.46061837 + 360.98564736629 * days;
  return {
    lat: toDegrees(Math.asin(Math.sin(obliquityRad) * sinEclipticLon)),
    lon: normalizeLongitude(toDegrees(raRad) - siderealTimeDeg),
  };
}

/** The elevation of the Sun's centre in degrees, without refraction. */
export function getSunElevation(position: GeoPosition, timeMs: number): number {
  return getGeocentricElevation(position, getSubsolarPosition(timeMs));
}

/** The Sun's lower transit within 12 hours of `timeMs`, to half a minute. */
export function getNearestSolarMidnight(position: GeoPosition, timeMs: number): number {
  const pastMidnightDeg = normalizeLongitude(position.lon - getSubsolarPosition(timeMs).lon + 180);
  return Math.round(timeMs - (pastMidnightDeg / DEGREES_PER_HOUR) * HOUR_MS);
}
