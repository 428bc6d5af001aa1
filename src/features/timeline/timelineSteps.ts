import { clamp } from '@/domain/math';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/duration';

const SHORT_STEP_MS = 15 * MINUTE_MS;
export const SHORT_TERM_MS = 6 * HOUR_MS;
const LONG_TERM_MS = 3 * DAY_MS;

const SHORT_STEP_COUNT = SHORT_TERM_MS / SHORT_STEP_MS;
export const LAST_STEP_INDEX = SHORT_STEP_COUNT + (LONG_TERM_MS - SHORT_TERM_MS) / HOUR_MS;

export function getStepOffsetMs(stepIndex: number): number {
  return stepIndex <= SHORT_STEP_COUNT
    ? stepIndex * SHORT_STEP_MS
    : SHORT_TERM_MS + (stepIndex - SHORT_STEP_COUNT) * HOUR_MS;
}

/** Offsets count from the nearest quarter hour, so that a selected time does not drift. */
export function getTimelineOriginMs(nowMs: number): number {
  return Math.round(nowMs / SHORT_STEP_MS) * SHORT_STEP_MS;
}

/** Step 0 is the present itself. */
export function getStepTimeMs(stepIndex: number, nowMs: number): number {
  return stepIndex === 0 ? nowMs : getTimelineOriginMs(nowMs) + getStepOffsetMs(stepIndex);
}

/** The position of `offsetMs` on the slider, clamped to 0 to 1. Every step is equally wide. */
export function getTrackFraction(offsetMs: number): number {
  const stepCount =
    Math.min(offsetMs, SHORT_TERM_MS) / SHORT_STEP_MS +
    Math.max(offsetMs - SHORT_TERM_MS, 0) / HOUR_MS;
  return clamp(stepCount / LAST_STEP_INDEX, 0, 1);
}

/** For example "+45 min", "+2 h 15 min" or "+1 d 4 h". */
export function formatOffset(offsetMs: number): string {
  const amounts = {
    d: Math.floor(offsetMs / DAY_MS),
    h: Math.floor((offsetMs % DAY_MS) / HOUR_MS),
    min: (offsetMs % HOUR_MS) / MINUTE_MS,
  };
  const parts = Object.entries(amounts).filter(([, amount]) => amount > 0);
  return `+${parts.map(([unit, amount]) => `${amount} ${unit}`).join(' ')}`;
}
