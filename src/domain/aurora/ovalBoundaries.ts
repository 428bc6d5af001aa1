import { computeFluxProfile } from './models/fluxModels';
import { findFluxBand, findFluxPeak } from './models/fluxProfile';
import { computeStarkovBoundaries } from './models/starkov';
import type { OvalBoundaries } from './models/types';
import type { OvalModelId } from './ovalModel';

export function computeOvalBoundaries(
  model: OvalModelId,
  kp: number,
  mltHours: number,
): OvalBoundaries {
  if (model === 'kpBoundary') return computeStarkovBoundaries(kp, mltHours);
  const profile = computeFluxProfile(model, kp, mltHours);
  return findFluxBand(profile, findFluxPeak(profile));
}

/** How many degrees `cgmLat`, of either sign, lies outside the band on either side; 0 inside. */
export function getMarginDeg(
  { polewardLat, equatorwardLat }: OvalBoundaries,
  cgmLat: number,
): number {
  const lat = Math.abs(cgmLat);
  return Math.max(0, equatorwardLat - lat, lat - polewardLat);
}
