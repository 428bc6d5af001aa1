import type { OvalBoundaries } from './types';

/**
 * Electron energy flux in erg/cm²/s at each of `PROFILE_LATITUDES` on one magnetic meridian.
 * Extrapolation below Kp 0.75 can leave slightly negative values outside the band.
 */
export type FluxProfile = readonly number[];

/** The flux that defines the edge of the oval. */
export const BOUNDARY_FLUX = 0.25;

const MIN_LAT = 30;
const LAT_STEP = 0.5;

export const PROFILE_LATITUDES: readonly number[] = Array.from(
  { length: (90 - MIN_LAT) / LAT_STEP + 1 },
  (_, index) => MIN_LAT + index * LAT_STEP,
);

interface FluxPeak {
  index: number;
  lat: number;
  flux: number;
}

export function findFluxPeak(profile: FluxProfile): FluxPeak {
  const flux = Math.max(...profile);
  const index = profile.indexOf(flux);
  return { index, lat: PROFILE_LATITUDES[index], flux };
}

/** The band around `peak` with more than `minFlux`; of zero width when the peak has no more. */
export function findFluxBand(
  profile: FluxProfile,
  peak: FluxPeak,
  minFlux = BOUNDARY_FLUX,
): OvalBoundaries {
  if (peak.flux <= minFlux) return { polewardLat: peak.lat, equatorwardLat: peak.lat };
  return {
    polewardLat: findCrossingLat(profile, peak.index, 1, minFlux),
    equatorwardLat: findCrossingLat(profile, peak.index, -1, minFlux),
  };
}

/** Returns the end of the profile when the flux never falls to `minFlux`. */
function findCrossingLat(
  profile: FluxProfile,
  peakIndex: number,
  direction: 1 | -1,
  minFlux: number,
): number {
  const lastIndex = direction === 1 ? profile.length - 1 : 0;
  let index = peakIndex;
  while (index !== lastIndex && profile[index + direction] > minFlux) index += direction;
  if (index === lastIndex) return PROFILE_LATITUDES[lastIndex];
  const fraction = (profile[index] - minFlux) / (profile[index] - profile[index + direction]);
  return PROFILE_LATITUDES[index] + direction * fraction * LAT_STEP;
}

/** The highest flux within `radiusDeg` of the absolute latitude `lat`. */
export function getMaxFluxNear(profile: FluxProfile, lat: number, radiusDeg: number): number {
  const startIndex = Math.max(0, Math.ceil((lat - radiusDeg - MIN_LAT) / LAT_STEP));
  const endIndex = Math.max(0, Math.floor((lat + radiusDeg - MIN_LAT) / LAT_STEP) + 1);
  return Math.max(0, ...profile.slice(startIndex, endIndex));
}
