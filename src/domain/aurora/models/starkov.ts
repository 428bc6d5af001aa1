import coefficients from '@assets/data/oval-models.json';

import type { OvalBoundaries } from './types';
import { MAX_KP } from '../../forecast/kp';
import { clamp } from '../../math';

const { kpToAl, poleward, equatorward } = coefficients.starkov;
const RADIANS_PER_HOUR = Math.PI / 12;

function evaluateCubic(terms: number[], x: number): number {
  return terms[0] + x * (terms[1] + x * (terms[2] + x * terms[3]));
}

function computeBoundaryLat(
  { amplitudes, phases }: typeof poleward,
  logAl: number,
  mltHours: number,
): number {
  let colatitudeDeg = evaluateCubic(amplitudes[0], logAl);
  for (let harmonic = 1; harmonic < amplitudes.length; harmonic++) {
    // The phase is in hours, and the harmonic number does not multiply it.
    const angleHours = harmonic * mltHours + evaluateCubic(phases[harmonic - 1], logAl);
    colatitudeDeg +=
      evaluateCubic(amplitudes[harmonic], logAl) * Math.cos(angleHours * RADIANS_PER_HOUR);
  }
  return 90 - colatitudeDeg;
}

/** The Feldstein-Starkov oval, driven by the magnitude of the AL index that is typical of `kp`. */
export function computeStarkovBoundaries(kp: number, mltHours: number): OvalBoundaries {
  const logAl = Math.log10(evaluateCubic(kpToAl, clamp(kp, 0, MAX_KP)));
  return {
    polewardLat: computeBoundaryLat(poleward, logAl, mltHours),
    equatorwardLat: computeBoundaryLat(equatorward, logAl, mltHours),
  };
}
