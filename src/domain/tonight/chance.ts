import { getSunElevation } from '../astronomy/sun';
import { MIN_SUN_ELEVATION_DEG } from '../astronomy/twilight';
import { computeFluxProfile } from '../aurora/models/fluxModels';
import { findFluxBand, findFluxPeak, getMaxFluxNear } from '../aurora/models/fluxProfile';
import { getMarginDeg } from '../aurora/ovalBoundaries';
import type { GeoPosition } from '../geo/position';
import { convertToCgmPosition } from '../magnetic/cgm';
import type { CgmPosition } from '../magnetic/dipole';
import { getEpochYear } from '../magnetic/epoch';
import { getMagneticLocalTime, getSunMagneticLongitude } from '../magnetic/magneticLocalTime';
import { assertFiniteNumbers } from '../math';

/** In ascending order. */
export const AURORA_CHANCES = ['none', 'low', 'fair', 'high'] as const;
export type AuroraChance = (typeof AURORA_CHANCES)[number];

const MAX_FAIR_MARGIN_DEG = 4;
const MAX_LOW_MARGIN_DEG = 6;

/** Everything but Kp that the chance depends on. */
export interface ViewingConditions {
  timeMs: number;
  cgmPosition: CgmPosition;
  mltHours: number;
  sunElevationDeg: number;
}

export interface AuroraEstimate {
  chance: AuroraChance;
  /** The highest Zhang-Paxton flux within 4° of the observer's CGM latitude, in erg/cm²/s. */
  flux: number;
  /** The absolute CGM latitude of the highest flux on the observer's meridian. */
  peakLat: number;
}

export function isTooBrightForAurora(sunElevationDeg: number): boolean {
  return sunElevationDeg > MIN_SUN_ELEVATION_DEG.civil;
}

/** The chance of seeing aurora under a clear sky, with the magnetic field of that date. */
export function getAuroraChance(position: GeoPosition, timeMs: number, kp: number): AuroraChance {
  assertFiniteNumbers({ timeMs, kp });
  const [conditions] = computeViewingConditions(position, [timeMs]);
  return estimateAurora(conditions, kp).chance;
}

/** The conditions at each of `timesMs`, all with the magnetic epoch of the first. */
export function computeViewingConditions(
  position: GeoPosition,
  timesMs: readonly number[],
): ViewingConditions[] {
  const epochYear = getEpochYear(timesMs[0]);
  const cgmPosition = convertToCgmPosition(position, epochYear);
  return timesMs.map((timeMs) => ({
    timeMs,
    cgmPosition,
    mltHours: getMagneticLocalTime(cgmPosition.cgmLon, getSunMagneticLongitude(timeMs, epochYear)),
    sunElevationDeg: getSunElevation(position, timeMs),
  }));
}

export function estimateAurora(
  { cgmPosition: { cgmLat }, mltHours, sunElevationDeg }: ViewingConditions,
  kp: number,
): AuroraEstimate {
  const profile = computeFluxProfile('zhangPaxton', kp, mltHours);
  const peak = findFluxPeak(profile);
  return {
    chance: classifyChance(getMarginDeg(findFluxBand(profile, peak), cgmLat), sunElevationDeg),
    flux: getMaxFluxNear(profile, Math.abs(cgmLat), MAX_FAIR_MARGIN_DEG),
    peakLat: peak.lat,
  };
}

function classifyChance(marginDeg: number, sunElevationDeg: number): AuroraChance {
  if (isTooBrightForAurora(sunElevationDeg)) return 'none';
  const isTwilight = sunElevationDeg > MIN_SUN_ELEVATION_DEG.nautical;
  if (marginDeg === 0) return isTwilight ? 'fair' : 'high';
  if (marginDeg <= MAX_FAIR_MARGIN_DEG) return isTwilight ? 'low' : 'fair';
  if (marginDeg <= MAX_LOW_MARGIN_DEG) return isTwilight ? 'none' : 'low';
  return 'none';
}
