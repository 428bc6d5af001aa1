import { MINUTE_MS } from '@/domain/time/duration';

/** An asymmetric matcher for epoch milliseconds within `toleranceMs` of the ISO time `expected`. */
export function expectTime(expected, toleranceMs = 2 * MINUTE_MS) {
  return {
    asymmetricMatch: (timeMs) => Math.abs(timeMs - Date.parse(expected)) <= toleranceMs,
    expected,
  };
}
