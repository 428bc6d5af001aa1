import { AURORA_CHANCES, type AuroraEstimate, type ViewingConditions } from './chance';
import { getNextStepTime } from './nightTimes';
import type {
  AuroraStrength,
  LookDirection,
  Moonlight,
  ViewingAdvice,
  ViewingWindow,
} from './types';
import { convertToHorizontalPosition } from '../astronomy/frames';
import { getMoonIlluminatedFraction } from '../astronomy/moon';
import { findRiseSetEvents, isAboveHorizon } from '../astronomy/riseSet';
import { getTwilightPhase } from '../astronomy/twilight';
import { AURORA_ALTITUDE_KM } from '../aurora/oval';
import { getLineOfSight } from '../aurora/skyProjection';
import { getLocalAxes } from '../geo/greatCircle';
import type { GeoPosition } from '../geo/position';
import { convertCgmToUnitVector } from '../magnetic/cgm';
import { getEpochYear } from '../magnetic/epoch';
import { HOUR_MS, MINUTE_MS } from '../time/duration';

const HALF_WINDOW_MS = 90 * MINUTE_MS;
const MIN_MODERATE_FLUX = 2;
const MIN_STRONG_FLUX = 5;
const MAX_OVERHEAD_OFFSET_DEG = 2;

/** A dark step with a known Kp. */
export interface EstimatedStep {
  conditions: ViewingConditions;
  estimate: AuroraEstimate;
}

/** The best hours among `steps`, which are in time order. Null when no step has a chance. */
export function findViewingWindow(
  position: GeoPosition,
  steps: readonly EstimatedStep[],
  nowMs: number,
): ViewingWindow | null {
  if (steps.length === 0) return null;
  const peak = steps.reduce((best, step) =>
    isBetterEstimate(step.estimate, best.estimate) ? step : best,
  );
  const advice = getViewingAdvice(position, peak);
  if (!advice) return null;

  const peakMs = peak.conditions.timeMs;
  const timesMs = steps
    .filter(({ estimate }) => estimate.chance !== 'none')
    .map(({ conditions }) => conditions.timeMs)
    .filter((timeMs) => Math.abs(timeMs - peakMs) <= HALF_WINDOW_MS);
  const startMs = timesMs[0];
  // A window of one step lasts until the next, so that it has a duration.
  const endMs = Math.max(...timesMs, getNextStepTime(startMs));
  const onsetMs = findEarlyOnset(steps, startMs);
  return {
    startMs,
    endMs,
    isInProgress: startMs === nowMs,
    peakMs,
    ...advice,
    isTwilight: getTwilightPhase(peak.conditions.sunElevationDeg) === 'nautical',
    earlyOnset: onsetMs === null ? null : { timeMs: onsetMs, isNow: onsetMs === nowMs },
    moonlight: getMoonlight(position, startMs, endMs),
  };
}

/** Where to look during `step`, and for what. Null when it has no chance. */
export function getViewingAdvice(position: GeoPosition, step: EstimatedStep): ViewingAdvice | null {
  const { chance, flux } = step.estimate;
  if (chance === 'none') return null;
  return { chance, strength: classifyStrength(flux), direction: getLookDirection(position, step) };
}

function isBetterEstimate(candidate: AuroraEstimate, best: AuroraEstimate): boolean {
  if (candidate.chance === best.chance) return candidate.flux > best.flux;
  return AURORA_CHANCES.indexOf(candidate.chance) > AURORA_CHANCES.indexOf(best.chance);
}

/** A storm can be strong for hours before its peak, which the window alone would hide. */
function findEarlyOnset(steps: readonly EstimatedStep[], windowStartMs: number): number | null {
  const onsetMs = steps.find(
    ({ estimate }) => estimate.chance === 'high' && estimate.flux >= MIN_STRONG_FLUX,
  )?.conditions.timeMs;
  return onsetMs !== undefined && onsetMs <= windowStartMs - HOUR_MS ? onsetMs : null;
}

function classifyStrength(flux: number): AuroraStrength {
  if (flux >= MIN_STRONG_FLUX) return 'strong';
  return flux >= MIN_MODERATE_FLUX ? 'moderate' : 'faint';
}

function getLookDirection(
  position: GeoPosition,
  { conditions, estimate }: EstimatedStep,
): LookDirection {
  const { cgmLat, cgmLon } = conditions.cgmPosition;
  const peakCgmLat = Math.sign(cgmLat) * estimate.peakLat;
  const groundPoint = convertCgmToUnitVector(
    { cgmLat: peakCgmLat, cgmLon },
    getEpochYear(conditions.timeMs),
  );
  const axes = getLocalAxes(position);
  return {
    ...convertToHorizontalPosition(getLineOfSight(groundPoint, AURORA_ALTITUDE_KM, axes), axes),
    isOverhead: Math.abs(peakCgmLat - cgmLat) <= MAX_OVERHEAD_OFFSET_DEG,
  };
}

function getMoonlight(position: GeoPosition, startMs: number, endMs: number): Moonlight | null {
  const events = findRiseSetEvents('moon', position, startMs, endMs);
  if (events.length === 0 && !isAboveHorizon('moon', position, startMs)) return null;
  return { events, illuminatedFraction: getMoonIlluminatedFraction(startMs) };
}
