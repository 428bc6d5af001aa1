import { computeFluxProfile, type FluxModelId } from './models/fluxModels';
import { BOUNDARY_FLUX, findFluxBand, findFluxPeak } from './models/fluxProfile';
import { computeStarkovBoundaries } from './models/starkov';
import type { MeridianBoundaries, OvalBoundaries } from './models/types';
import type { OvalModelId } from './ovalModel';

export const OVAL_MERIDIAN_COUNT = 96;

/** Equally spaced, from 0 up to but excluding 24. */
export const OVAL_MLT_HOURS: readonly number[] = Array.from(
  { length: OVAL_MERIDIAN_COUNT },
  (_, index) => (24 * index) / OVAL_MERIDIAN_COUNT,
);

export interface MeridianFlux {
  /** In erg/cm²/s. The flux at the boundaries is `BOUNDARY_FLUX`. */
  peakFlux: number;
  /** Where the flux has fallen to half of `peakFlux`; never outside the boundaries. */
  halfMaximum: OvalBoundaries;
}

/** A cross-section of the oval. Latitudes are absolute CGM latitudes. */
export interface OvalMeridian extends MeridianBoundaries {
  /** The latitude of the highest flux, or the middle of the band for a model without flux. */
  peakLat: number;
  /** Null for `kpBoundary`, which gives only boundaries. */
  flux: MeridianFlux | null;
}

/** The picture and the status of one instant ask for the same Kp in turn. */
const lastResults = new Map<OvalModelId, { kp: number; meridians: readonly OvalMeridian[] }>();

/** The cross-section at each of `OVAL_MLT_HOURS`, for any time, epoch and hemisphere. */
export function computeOvalMeridians(model: OvalModelId, kp: number): readonly OvalMeridian[] {
  const lastResult = lastResults.get(model);
  if (lastResult?.kp === kp) return lastResult.meridians;
  const meridians = OVAL_MLT_HOURS.map((mltHours) =>
    model === 'kpBoundary'
      ? computeBoundaryMeridian(kp, mltHours)
      : computeFluxMeridian(model, kp, mltHours),
  );
  lastResults.set(model, { kp, meridians });
  return meridians;
}

function computeBoundaryMeridian(kp: number, mltHours: number): OvalMeridian {
  const { polewardLat, equatorwardLat } = computeStarkovBoundaries(kp, mltHours);
  const peakLat = (polewardLat + equatorwardLat) / 2;
  return { mltHours, polewardLat, equatorwardLat, peakLat, flux: null };
}

function computeFluxMeridian(model: FluxModelId, kp: number, mltHours: number): OvalMeridian {
  const profile = computeFluxProfile(model, kp, mltHours);
  const peak = findFluxPeak(profile);
  const { polewardLat, equatorwardLat } = findFluxBand(profile, peak);
  const halfMaximum = findFluxBand(profile, peak, Math.max(BOUNDARY_FLUX, peak.flux / 2));
  const flux = { peakFlux: peak.flux, halfMaximum };
  return { mltHours, polewardLat, equatorwardLat, peakLat: peak.lat, flux };
}
