import { isTooBrightForAurora } from './chance';
import { getNearestSolarMidnight, getSunElevation } from '../astronomy/sun';
import { getTwilightPhase } from '../astronomy/twilight';
import type { GeoPosition } from '../geo/position';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/duration';

export const NIGHT_STEP_MS = 30 * MINUTE_MS;

/** The hours this near solar midnight always count as night, so the midnight sun has one too. */
const MIN_HALF_NIGHT_MS = 3 * HOUR_MS;
/** Farther from solar midnight, civil twilight counts as day and so separates sunless nights. */
const MAX_HALF_NIGHT_MS = 9 * HOUR_MS;

/** The first half hour after `timeMs`. */
export function getNextStepTime(timeMs: number): number {
  return (Math.floor(timeMs / NIGHT_STEP_MS) + 1) * NIGHT_STEP_MS;
}

/**
 * The step times from `fromMs` or the next sunset until sunrise, for at most 24 hours.
 * A night counts as over from morning civil twilight, when nothing more can be seen.
 */
export function findNightTimes(position: GeoPosition, fromMs: number): number[] {
  const remainingTimes = listNightTimes(position, fromMs);
  const isBeforeMidnight = fromMs < getNearestSolarMidnight(position, fromMs);
  const isUnderWay = remainingTimes.some(
    (timeMs) => isBeforeMidnight || !isTooBrightForAurora(getSunElevation(position, timeMs)),
  );
  if (isUnderWay) return remainingTimes;

  let startMs = getNextStepTime(remainingTimes.at(-1) ?? fromMs);
  while (!isNight(position, startMs)) startMs += NIGHT_STEP_MS;
  return listNightTimes(position, startMs);
}

/** Empty when `startMs` is in the daytime. */
function listNightTimes(position: GeoPosition, startMs: number): number[] {
  const timesMs: number[] = [];
  let timeMs = startMs;
  while (timeMs < startMs + DAY_MS && isNight(position, timeMs)) {
    timesMs.push(timeMs);
    timeMs = getNextStepTime(timeMs);
  }
  return timesMs;
}

function isNight(position: GeoPosition, timeMs: number): boolean {
  const midnightOffsetMs = Math.abs(timeMs - getNearestSolarMidnight(position, timeMs));
  if (midnightOffsetMs <= MIN_HALF_NIGHT_MS) return true;
  const sunElevationDeg = getSunElevation(position, timeMs);
  if (midnightOffsetMs > MAX_HALF_NIGHT_MS) return !isTooBrightForAurora(sunElevationDeg);
  return getTwilightPhase(sunElevationDeg) !== 'day';
}
