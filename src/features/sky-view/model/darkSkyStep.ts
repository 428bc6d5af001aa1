import { getSunElevation } from '@/domain/astronomy/sun';
import { getTwilightPhase } from '@/domain/astronomy/twilight';
import type { GeoPosition } from '@/domain/geo/position';
import { DAY_MS } from '@/domain/time/duration';
import { isTooBrightForAurora } from '@/domain/tonight/chance';
import { getStepOffsetMs, getStepTimeMs } from '@/features/timeline/timelineSteps';

/**
 * The first timeline step in full darkness within a day, or the darkest where twilight lasts all
 * night. Null when none is darker than civil twilight.
 */
export function findDarkSkyStep(observer: GeoPosition, nowMs: number): number | null {
  const elevationsDeg: number[] = [];
  for (let stepIndex = 0; getStepOffsetMs(stepIndex) <= DAY_MS; stepIndex++) {
    const elevationDeg = getSunElevation(observer, getStepTimeMs(stepIndex, nowMs));
    if (getTwilightPhase(elevationDeg) === 'night') return stepIndex;
    elevationsDeg.push(elevationDeg);
  }
  const minElevationDeg = Math.min(...elevationsDeg);
  return isTooBrightForAurora(minElevationDeg) ? null : elevationsDeg.indexOf(minElevationDeg);
}
