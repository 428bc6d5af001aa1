import { normalizeAzimuth } from './angles';
import type { GeoPosition } from './position';
import { formatNumber } from '../formatNumber';
import type { Units } from '../settings/settings';

const KM_PER_MILE = 1.609344;
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const CARDINAL_DIRECTIONS = ['north', 'east', 'south', 'west'];

/** For example "69.65° N, 18.96° E". */
export function formatPosition({ lat, lon }: GeoPosition): string {
  const latText = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}`;
  const lonText = `${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latText}, ${lonText}`;
}

export function convertDistance(distanceKm: number, units: Units): { value: number; unit: string } {
  return units === 'metric'
    ? { value: distanceKm, unit: 'km' }
    : { value: distanceKm / KM_PER_MILE, unit: 'mi' };
}

/** For example "1,240 km" or "771 mi". */
export function formatDistance(distanceKm: number, units: Units): string {
  const { value, unit } = convertDistance(distanceKm, units);
  return `${formatNumber(value)} ${unit}`;
}

/** The nearest of the 16 compass points, for example "NNE". */
export function formatCompassPoint(azimuthDeg: number): string {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.floor(normalizeAzimuth(azimuthDeg + sectorDeg / 2) / sectorDeg)];
}

/** The nearest of the four cardinal directions, for example "north". */
export function formatCardinalDirection(azimuthDeg: number): string {
  return CARDINAL_DIRECTIONS[Math.floor(normalizeAzimuth(azimuthDeg + 45) / 90)];
}

/** For example "24° NNE". */
export function formatAzimuth(azimuthDeg: number): string {
  return `${normalizeAzimuth(Math.round(azimuthDeg))}°\u00a0${formatCompassPoint(azimuthDeg)}`;
}
