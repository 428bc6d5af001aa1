import coefficients from '@assets/data/oval-models.json';

import type { FluxModel } from './types';

/** Converts keV/cm²/s/sr to erg/cm²/s for isotropic precipitation. */
const FLUX_PER_INTENSITY = Math.PI * 1.602176634e-9;
const MIN_EQUATORWARD_LOG_INTENSITY = 6;
const MIN_POLEWARD_LOG_INTENSITY = 7;

/** Hardy et al. 1987: an Epstein function of latitude for log10 of the intensity. */
export const hardyModel: FluxModel = {
  levels: coefficients.hardy,

  computeLevelProfile: ([r, h0, s1, s2], latitudes) =>
    latitudes.map((lat) => {
      const offsetDeg = lat - h0;
      const slopeRatio = -s1 / s2;
      const transition = Math.log((1 + slopeRatio * Math.exp(offsetDeg)) / (1 + slopeRatio));
      return Math.max(
        r + s1 * offsetDeg + (s2 - s1) * transition,
        offsetDeg < 0 ? MIN_EQUATORWARD_LOG_INTENSITY : MIN_POLEWARD_LOG_INTENSITY,
      );
    }),

  // The last level holds every observation from Kp 6− upwards, so the oval stops growing there.
  getUpperWeight: (kp, lowerKp, upperKp) => Math.min(1, (kp - lowerKp) / (upperKp - lowerKp)),

  interpolateFlux: (lower, upper, upperWeight) =>
    lower.map((lowerValue, index) => {
      const logIntensity = lowerValue + (upper[index] - lowerValue) * upperWeight;
      return FLUX_PER_INTENSITY * Math.exp(Math.LN10 * logIntensity);
    }),
};
