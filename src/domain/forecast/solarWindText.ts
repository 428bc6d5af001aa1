import type { SolarWind } from './types';
import { formatNumber } from '../formatNumber';
import { convertDistance } from '../geo/format';
import type { Units } from '../settings/settings';
import { DAY_MS, HOUR_MS } from '../time/duration';

// These limits choose words only. They are rules of thumb, not a published scale.
const MIN_DIRECTED_BZ_NT = 2;
const MIN_STRONG_BZ_NT = 10;
const TYPICAL_SPEED_KM_PER_S = { min: 350, max: 500 };
const TYPICAL_DENSITY_PER_CM3 = { min: 2, max: 10 };

/** The wind takes about this long from the spacecraft to Earth, so an older sample has passed. */
const TRAVEL_TIME_MS = HOUR_MS;

export interface SolarWindReading {
  name: 'Bz' | 'Speed' | 'Density';
  valueText: string;
  unit: string;
  /** For example "Southward" or "Fast". */
  rating: string;
  favorsAurora: boolean;
}

type Measurement = Omit<SolarWindReading, 'name'>;

const MISSING_MEASUREMENT = { valueText: '–', unit: '', rating: 'No reading', favorsAurora: false };

export function formatSolarWindReadings(
  { bzNt, speedKmPerS, densityPerCm3 }: SolarWind,
  units: Units,
): SolarWindReading[] {
  return [
    { name: 'Bz', ...formatBz(bzNt) },
    { name: 'Speed', ...formatSpeed(speedKmPerS, units) },
    { name: 'Density', ...formatDensity(densityPerCm3) },
  ];
}

/** What a current measurement of Bz means for the aurora. */
export function formatBzEffect(bzNt: number | null): string {
  if (bzNt === null) return 'Without Bz, the wind’s magnetic direction, its effect is unknown.';
  if (bzNt <= -MIN_STRONG_BZ_NT) {
    return 'The wind’s magnetic field points strongly south. If that lasts, expect bright aurora within the hour.';
  }
  if (bzNt <= -MIN_DIRECTED_BZ_NT) {
    return 'The wind’s magnetic field points south, which feeds the aurora over the next hour.';
  }
  return bzNt < MIN_DIRECTED_BZ_NT
    ? 'The wind’s magnetic field is near neutral. The aurora grows when it turns south.'
    : 'The wind’s magnetic field points north, which holds the aurora back until it turns south.';
}

/** "2 h old" or "3 days old"; null while the measurement still describes the coming hour. */
export function formatSolarWindAge({ measuredUtc }: SolarWind, nowMs: number): string | null {
  const ageMs = nowMs - measuredUtc;
  if (Math.abs(ageMs) < TRAVEL_TIME_MS) return null;
  if (ageMs < 0) return 'Age unknown';
  return ageMs < 2 * DAY_MS
    ? `${Math.floor(ageMs / HOUR_MS)} h old`
    : `${Math.floor(ageMs / DAY_MS)} days old`;
}

function formatBz(bzNt: number | null): Measurement {
  if (bzNt === null) return MISSING_MEASUREMENT;
  const favorsAurora = bzNt <= -MIN_DIRECTED_BZ_NT;
  const otherRating = bzNt < MIN_DIRECTED_BZ_NT ? 'Neutral' : 'Northward';
  return {
    valueText: formatNumber(bzNt, 1),
    unit: 'nT',
    rating: favorsAurora ? 'Southward' : otherRating,
    favorsAurora,
  };
}

function formatSpeed(speedKmPerS: number | null, units: Units): Measurement {
  if (speedKmPerS === null) return MISSING_MEASUREMENT;
  const { value, unit } = convertDistance(speedKmPerS, units);
  const favorsAurora = speedKmPerS >= TYPICAL_SPEED_KM_PER_S.max;
  const otherRating = speedKmPerS < TYPICAL_SPEED_KM_PER_S.min ? 'Slow' : 'Typical';
  return {
    valueText: formatNumber(value),
    unit: `${unit}/s`,
    rating: favorsAurora ? 'Fast' : otherRating,
    favorsAurora,
  };
}

function formatDensity(densityPerCm3: number | null): Measurement {
  if (densityPerCm3 === null) return MISSING_MEASUREMENT;
  const favorsAurora = densityPerCm3 >= TYPICAL_DENSITY_PER_CM3.max;
  const otherRating = densityPerCm3 < TYPICAL_DENSITY_PER_CM3.min ? 'Thin' : 'Typical';
  return {
    valueText: formatNumber(densityPerCm3, 1),
    unit: '/cm³',
    rating: favorsAurora ? 'Dense' : otherRating,
    favorsAurora,
  };
}
