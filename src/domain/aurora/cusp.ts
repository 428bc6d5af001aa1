import { computeStarkovBoundaries } from './models/starkov';
import type { MeridianBoundaries } from './models/types';
import { OVAL_MLT_HOURS } from './ovalMeridians';

/** The height at which the cusp's red emission is drawn. */
export const CUSP_ALTITUDE_KM = 250;
export const CUSP_START_MLT_HOURS = 10.5;
export const CUSP_END_MLT_HOURS = 13.5;

/** The day-side cusp: the Feldstein-Starkov band around magnetic noon, whatever model is drawn. */
export function computeCuspMeridians(kp: number): MeridianBoundaries[] {
  return OVAL_MLT_HOURS.filter(
    (mltHours) => mltHours >= CUSP_START_MLT_HOURS && mltHours <= CUSP_END_MLT_HOURS,
  ).map((mltHours) => ({ mltHours, ...computeStarkovBoundaries(kp, mltHours) }));
}
