import { isTooBrightForAurora } from './chance';
import { getSunElevation } from '../astronomy/sun';
import type { GeoPosition } from '../geo/position';
import { findRuns } from '../runs';
import { MINUTE_MS, type TimeRange } from '../time/duration';

const STEP_MS = 15 * MINUTE_MS;

/** The parts of `range` that are dark enough for aurora at `position`, to a quarter of an hour. */
export function findDarkIntervals(position: GeoPosition, range: TimeRange): TimeRange[] {
  const stepStartsMs = Array.from(
    { length: (range.endMs - range.startMs) / STEP_MS },
    (_, index) => range.startMs + index * STEP_MS,
  );
  const isDark = (startMs: number) =>
    !isTooBrightForAurora(getSunElevation(position, startMs + STEP_MS / 2));
  return findRuns(stepStartsMs, isDark).map((run) => ({
    startMs: run[0],
    endMs: run[0] + run.length * STEP_MS,
  }));
}
