import type { MoonPhase } from './moon';
import type { TwilightPhase } from './twilight';
import { formatNumber } from '../formatNumber';
import { formatAzimuth } from '../geo/format';
import type { HorizontalPosition } from '../geo/position';

export const SUN_AND_MOON = ['sun', 'moon'] as const;
export type SunOrMoon = (typeof SUN_AND_MOON)[number];

export const TWILIGHT_LABELS: Record<TwilightPhase, string> = {
  day: 'Daylight',
  civil: 'Civil twilight',
  nautical: 'Nautical twilight',
  astronomical: 'Astro twilight',
  night: 'Night',
};

/** Whether `elevationDeg` is negative once it is rounded for display. */
export function isBelowHorizon(elevationDeg: number): boolean {
  return elevationDeg <= -0.5;
}

/** "16° up" or "19° below". */
export function formatElevation(elevationDeg: number): string {
  return `${formatNumber(Math.abs(elevationDeg))}° ${isBelowHorizon(elevationDeg) ? 'below' : 'up'}`;
}

/** For example "16° up · 225° SW". */
export function formatSkyDirection({ azimuthDeg, elevationDeg }: HorizontalPosition): string {
  return `${formatElevation(elevationDeg)} · ${formatAzimuth(azimuthDeg)}`;
}

export function formatIllumination({ illuminatedFraction }: MoonPhase): string {
  return `${formatNumber(illuminatedFraction * 100)}%`;
}

export function formatMoonAge({ ageDays }: MoonPhase): string {
  return `${formatNumber(ageDays, 1)} days old`;
}
