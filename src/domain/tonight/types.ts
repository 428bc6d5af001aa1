import type { AuroraChance } from './chance';
import type { RiseSetEvent } from '../astronomy/riseSet';
import type { HorizontalPosition } from '../geo/position';
import type { TimeRange } from '../time/duration';

export interface NightStep {
  timeMs: number;
  /** Unknown when it is dark and no Kp bin covers `timeMs`. */
  chance: AuroraChance | 'unknown';
  /** See `AuroraEstimate.flux`. Null when it is too bright or the chance is unknown. */
  flux: number | null;
}

export type AuroraStrength = 'faint' | 'moderate' | 'strong';

/** The brightest aurora on the observer's magnetic meridian; it can be below the horizon. */
export interface LookDirection extends HorizontalPosition {
  isOverhead: boolean;
}

export interface Moonlight {
  illuminatedFraction: number;
  /** Within the window. Empty when the Moon is up throughout. */
  events: RiseSetEvent[];
}

export interface ViewingWindow extends TimeRange {
  /** The window starts at the present instant. */
  isInProgress: boolean;
  peakMs: number;
  /** The best chance of the night. This and the next three fields describe `peakMs`. */
  chance: Exclude<AuroraChance, 'none'>;
  strength: AuroraStrength;
  direction: LookDirection;
  isTwilight: boolean;
  /** When strong aurora can begin, if that is an hour or more before the window; otherwise null. */
  earlyOnset: { timeMs: number; isNow: boolean } | null;
  /** Null when the Moon is down throughout. */
  moonlight: Moonlight | null;
}

export type ViewingAdvice = Pick<ViewingWindow, 'chance' | 'strength' | 'direction'>;

export type NightOutcome =
  | { kind: 'window'; window: ViewingWindow }
  | { kind: 'noDarkness' }
  | {
      /** No step has a chance: `unknown` when the forecast misses a dark step. */
      kind: 'lowActivity' | 'unknown';
      /** The whole Kp from which upwards the night has a fair chance; null when Kp 9 gives none. */
      requiredKp: number | null;
    };

/** Dark hours without Kp. A null end means that the gap reaches that end of the dark hours. */
export interface ForecastGap {
  startMs: number | null;
  endMs: number | null;
}

export interface NightForecast {
  /** `thisMorning` is the end of a night under way; `later` is one of the following nights. */
  period: 'thisMorning' | 'tonight' | 'later';
  /** Identifies the night. It can be in the past. */
  solarMidnightMs: number;
  /** Never empty. On each half hour, after a first step at the present for a night under way. */
  steps: NightStep[];
  outcome: NightOutcome;
  forecastGaps: ForecastGap[];
}
