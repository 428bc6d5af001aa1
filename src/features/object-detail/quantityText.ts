import { DEGREES_PER_HOUR } from '@/domain/astronomy/frames';
import { formatNumber } from '@/domain/formatNumber';
import { convertDistance, formatDistance } from '@/domain/geo/format';
import type { Units } from '@/domain/settings/settings';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/duration';

const MILLION = 1e6;

/** By the upper limit of B−V. */
const STAR_COLORS = [
  { maxColorIndex: 0.05, name: 'Blue-white' },
  { maxColorIndex: 0.3, name: 'White' },
  { maxColorIndex: 0.6, name: 'Yellow-white' },
  { maxColorIndex: 0.95, name: 'Yellow' },
  { maxColorIndex: 1.55, name: 'Orange' },
];

/** Whole units, minutes and seconds. Rounding comes first, so that no part reads 60. */
function splitSexagesimal(value: number): [units: number, minutes: number, seconds: number] {
  const seconds = Math.round(value * 3600);
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** For example "18h 36m 56s". */
export function formatRightAscension(raDeg: number): string {
  const [hours, minutes, seconds] = splitSexagesimal(raDeg / DEGREES_PER_HOUR);
  return `${hours % 24}h ${padNumber(minutes)}m ${padNumber(seconds)}s`;
}

/** For example "+38° 47′ 01″". */
export function formatDeclination(decDeg: number): string {
  const [degrees, minutes, seconds] = splitSexagesimal(Math.abs(decDeg));
  return `${decDeg < 0 ? '−' : '+'}${degrees}° ${padNumber(minutes)}′ ${padNumber(seconds)}″`;
}

/** "1.3 s", "8 min 19 s" or "1 h 32 min". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${formatNumber(durationMs / SECOND_MS, 1)} s`;
  const [hours, minutes, seconds] = splitSexagesimal(durationMs / HOUR_MS);
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min ${seconds} s`;
}

/** "384,400 km" or "149.6 million km". */
export function formatLongDistance(distanceKm: number, units: Units): string {
  if (distanceKm < MILLION) return formatDistance(distanceKm, units);
  const { value, unit } = convertDistance(distanceKm, units);
  return `${formatNumber(value / MILLION, 1)} million ${unit}`;
}

/** Two significant digits, for example "about 650 mi". */
export function formatRoughDistance(distanceKm: number, units: Units): string {
  const { value, unit } = convertDistance(distanceKm, units);
  return `about ${formatNumber(Number(value.toPrecision(2)))} ${unit}`;
}

/** For example "7.66 km/s". */
export function formatSpeed(speedKmPerS: number, units: Units): string {
  const { value, unit } = convertDistance(speedKmPerS, units);
  return `${formatNumber(value, 2)} ${unit}/s`;
}

export function formatStarColor(colorIndex: number): string {
  return STAR_COLORS.find(({ maxColorIndex }) => colorIndex <= maxColorIndex)?.name ?? 'Orange-red';
}
