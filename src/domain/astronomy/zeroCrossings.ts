import { MINUTE_MS, SECOND_MS, type TimeRange } from '../time/duration';

/** A body that rises and sets within one step clears the horizon by less than 0.01°. */
const SCAN_STEP_MS = 10 * MINUTE_MS;

interface ZeroCrossing {
  timeMs: number;
  isAscending: boolean;
}

/** Every time in `range` at which `getValue` changes sign, to one second and in time order. */
export function findZeroCrossings(
  getValue: (timeMs: number) => number,
  range: TimeRange,
): ZeroCrossing[] {
  const crossings: ZeroCrossing[] = [];
  let wasPositive = getValue(range.startMs) > 0;
  for (let startMs = range.startMs; startMs < range.endMs; startMs += SCAN_STEP_MS) {
    const endMs = Math.min(startMs + SCAN_STEP_MS, range.endMs);
    const isPositive = getValue(endMs) > 0;
    if (isPositive !== wasPositive) {
      const hasCrossed = (timeMs: number) => getValue(timeMs) > 0 === isPositive;
      crossings.push({ timeMs: bisectRange(hasCrossed, startMs, endMs), isAscending: isPositive });
    }
    wasPositive = isPositive;
  }
  return crossings;
}

function bisectRange(
  hasCrossed: (timeMs: number) => boolean,
  startMs: number,
  endMs: number,
): number {
  const middleMs = Math.floor((startMs + endMs) / 2);
  if (endMs - startMs <= SECOND_MS) return middleMs;
  return hasCrossed(middleMs)
    ? bisectRange(hasCrossed, startMs, middleMs)
    : bisectRange(hasCrossed, middleMs, endMs);
}
