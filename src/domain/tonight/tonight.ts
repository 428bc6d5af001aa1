import {
  computeViewingConditions,
  estimateAurora,
  isTooBrightForAurora,
  type ViewingConditions,
} from './chance';
import { findForecastGaps } from './forecastGaps';
import { findNightTimes, getNextStepTime, NIGHT_STEP_MS } from './nightTimes';
import type { NightForecast, NightOutcome, NightStep } from './types';
import { findViewingWindow, type EstimatedStep } from './viewingWindow';
import { getNearestSolarMidnight } from '../astronomy/sun';
import { interpolateKp, MAX_KP } from '../forecast/kp';
import type { KpForecastBin } from '../forecast/types';
import type { GeoPosition } from '../geo/position';
import { DAY_MS, HOUR_MS } from '../time/duration';

/** With tonight, these span NOAA's three days. */
const FOLLOWING_NIGHT_COUNT = 2;

/** This long after solar midnight, people mean the coming evening by "tonight". */
const MORNING_OFFSET_MS = 3 * HOUR_MS;

/**
 * The rest of the current night at `position`, or the next; 24 hours in unbroken darkness.
 * In the morning, the current night counts only while a window in it has half an hour left.
 */
export function computeTonight(
  position: GeoPosition,
  nowMs: number,
  bins: readonly KpForecastBin[],
): NightForecast {
  const night = computeNight(position, nowMs, nowMs, bins);
  const { solarMidnightMs, outcome } = night;
  if (nowMs - solarMidnightMs < MORNING_OFFSET_MS) return { ...night, period: 'tonight' };
  if (outcome.kind === 'window' && outcome.window.endMs - nowMs >= NIGHT_STEP_MS) {
    return { ...night, period: 'thisMorning' };
  }
  const noonMs = getNextStepTime(solarMidnightMs + DAY_MS / 2);
  return { ...computeNight(position, noonMs, nowMs, bins), period: 'tonight' };
}

/** The two nights after the one that `computeTonight` gives; noon to noon in unbroken darkness. */
export function computeFollowingNights(
  position: GeoPosition,
  nowMs: number,
  bins: readonly KpForecastBin[],
): NightForecast[] {
  const { solarMidnightMs } = computeTonight(position, nowMs, bins);
  return Array.from({ length: FOLLOWING_NIGHT_COUNT }, (_, index) => {
    const noonMs = getNextStepTime(solarMidnightMs + (index + 0.5) * DAY_MS);
    return { ...computeNight(position, noonMs, nowMs, bins), period: 'later' };
  });
}

function computeNight(
  position: GeoPosition,
  fromMs: number,
  nowMs: number,
  bins: readonly KpForecastBin[],
): Omit<NightForecast, 'period'> {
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
    solarMidnightMs: getNearestSolarMidnight(position, timesMs[Math.floor(timesMs.length / 2)]),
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
