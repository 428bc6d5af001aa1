import coefficients from '@assets/data/oval-models.json';

import type { FluxModel } from './types';

function getHemisphericPowerGw(kp: number): number {
  return kp <= 5 ? 38.66 * Math.exp(0.1967 * kp) - 33.99 : 4.592 * Math.exp(0.4731 * kp) + 20.47;
}

/** Zhang and Paxton 2008: an Epstein function of colatitude, weighted by hemispheric power. */
export const zhangPaxtonModel: FluxModel = {
  levels: coefficients.zhangPaxton,

  computeLevelProfile: ([a, b, c, d], latitudes) =>
    latitudes.map((lat) => {
      const offsetDeg = 90 - lat - b;
      const denominator = 1 + Math.exp(offsetDeg / d);
      return (a * Math.exp(offsetDeg / c)) / (denominator * denominator);
    }),

  // Not clamped: the model extrapolates below its first level.
  getUpperWeight: (kp, lowerKp, upperKp) => {
    const lowerPowerGw = getHemisphericPowerGw(lowerKp);
    return (
      (getHemisphericPowerGw(kp) - lowerPowerGw) / (getHemisphericPowerGw(upperKp) - lowerPowerGw)
    );
  },

  interpolateFlux: (lower, upper, upperWeight) =>
    lower.map((flux, index) => flux + (upper[index] - flux) * upperWeight),
};
