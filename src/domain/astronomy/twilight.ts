export type TwilightPhase = 'day' | 'civil' | 'nautical' | 'astronomical' | 'night';

/** The elevation of the Sun's centre at which each phase ends in the evening. */
export const MIN_SUN_ELEVATION_DEG = {
  day: -0.833,
  civil: -6,
  nautical: -12,
  astronomical: -18,
} as const;

export function getTwilightPhase(sunElevationDeg: number): TwilightPhase {
  if (sunElevationDeg > MIN_SUN_ELEVATION_DEG.day) return 'day';
  if (sunElevationDeg > MIN_SUN_ELEVATION_DEG.civil) return 'civil';
  if (sunElevationDeg > MIN_SUN_ELEVATION_DEG.nautical) return 'nautical';
  if (sunElevationDeg > MIN_SUN_ELEVATION_DEG.astronomical) return 'astronomical';
  return 'night';
}
