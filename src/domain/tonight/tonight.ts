import {
  computeViewingConditions,
  estimateAurora,
  isTooBrightForAurora,
  type ViewingConditions,
} from './chance';
import { findForecastGaps } from './forecastGaps';
import { findNightTimes, getNextStepTime } from './nightTimes';
import type { NightForecast, NightOutcome, NightStep } from './types';
import { findViewingWindow, type EstimatedStep } from './viewingWindow';
import { getNearestSolarMidnight } from '../astronomy/sun';
import { interpolateKp, MAX_KP } from '../forecast/kp';
import type { KpForecastBin } from '../forecast/types';
import type { GeoPosition } from '../geo/position';
import { DAY_MS } from '../time/duration';

/** With tonight, these span NOAA's three days. */
const FOLLOWING_NIGHT_COUNT = 2;

/** The rest of the current night at `position`, or the next; 24 hours in unbroken darkness. */
export function computeTonight(
  position: GeoPosition,
  nowMs: number,
  bins: readonly KpForecastBin[],
): NightForecast {
  return computeNight(position, nowMs, nowMs, bins);
}

/** The two nights after the one that `computeTonight` gives; noon to noon in unbroken darkness. */
export function computeFollowingNights(
  position: GeoPosition,
  nowMs: number,
  bins: readonly KpForecastBin[],
): NightForecast[] {
  const midnightMs = getNightMidnight(position, findNightTimes(position, nowMs));
  return Array.from({ length: FOLLOWING_NIGHT_COUNT }, (_, index) => {
    const noonMs = midnightMs + (index + 0.5) * DAY_MS;
    return computeNight(position, getNextStepTime(noonMs), nowMs, bins);
  });
}

function getNightMidnight(position: GeoPosition, timesMs: readonly number[]): number {
  return getNearestSolarMidnight(position, timesMs[Math.floor(timesMs.length / 2)]);
}

function computeNight(
  position: GeoPosition,
  fromMs: number,
  nowMs: number,
  bins: readonly KpForecastBin[],
): NightForecast {
  const timesMs = findNightTimes(position, fromMs);
  const steps: NightStep[] = [];
  const darkConditions: ViewingConditions[] = [];
  const estimatedSteps: EstimatedStep[] = [];

  for (const conditions of computeViewingConditions(position, timesMs)) {
    const { timeMs, sunElevationDeg } = conditions;
    const isDark = !isTooBrightForAurora(sunElevationDeg);
    const kp = interpolateKp(bins, timeMs);
    if (isDark) darkConditions.push(conditions);
    if (isDark && kp !== null) {
      const estimate = estimateAurora(conditions, kp);
      estimatedSteps.push({ conditions, estimate });
      steps.push({ timeMs, chance: estimate.chance, flux: estimate.flux });
    } else {
      steps.push({ timeMs, chance: isDark ? 'unknown' : 'none', flux: null });
    }
  }

  const forecastGaps = findForecastGaps(
    bins,
    darkConditions.map(({ timeMs }) => timeMs),
  );
  const window = findViewingWindow(position, estimatedSteps, nowMs);
  return {
    isTonight: fromMs === nowMs,
    solarMidnightMs: getNightMidnight(position, timesMs),
    steps,
    outcome: window
      ? { kind: 'window', window }
      : getNoWindowOutcome(darkConditions, forecastGaps.length > 0),
    forecastGaps,
  };
}

function getNoWindowOutcome(
  darkConditions: readonly ViewingConditions[],
  hasForecastGap: boolean,
): NightOutcome {
  if (darkConditions.length === 0) return { kind: 'noDarkness' };
  return {
    kind: hasForecastGap ? 'unknown' : 'lowActivity',
    requiredKp: findRequiredKp(darkConditions),
  };
}

function findRequiredKp(darkConditions: readonly ViewingConditions[]): number | null {
  const hasFairChance = (kp: number) =>
    darkConditions.some((conditions) => {
      const { chance } = estimateAurora(conditions, kp);
      return chance === 'fair' || chance === 'high';
    });
  let requiredKp: number | null = null;
  for (let kp = MAX_KP; kp >= 0 && hasFairChance(kp); kp--) requiredKp = kp;
  return requiredKp;
}
