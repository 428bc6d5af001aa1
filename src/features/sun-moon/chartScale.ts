import type { SunMoonDay } from '@/domain/astronomy/sunMoonDay';
import type { TimeRange } from '@/domain/time/duration';

export const CHART_HEIGHT = 150;
const PADDING_DEG = 10;
const TICKS_DEG = [-60, -30, 0, 30, 60];
const FINE_TICKS_DEG = [-40, -20, 0, 20, 40];
const MAX_FINE_SPAN_DEG = 110;

export interface ChartScale {
  /** From 0 at the start of the day to 1 at its end, however long the day is. */
  getXFraction: (timeMs: number) => number;
  getY: (elevationDeg: number) => number;
  ticksDeg: number[];
}

/** Fits both curves and the horizon. */
export function createChartScale({ sun, moon }: SunMoonDay, range: TimeRange): ChartScale {
  const elevationsDeg = [...sun.curve, ...moon.curve].map(({ elevationDeg }) => elevationDeg);
  const minDeg = Math.min(0, ...elevationsDeg) - PADDING_DEG;
  const maxDeg = Math.max(0, ...elevationsDeg) + PADDING_DEG;
  const spanDeg = maxDeg - minDeg;
  return {
    getXFraction: (timeMs) => (timeMs - range.startMs) / (range.endMs - range.startMs),
    getY: (elevationDeg) => (CHART_HEIGHT * (maxDeg - elevationDeg)) / spanDeg,
    ticksDeg: (spanDeg > MAX_FINE_SPAN_DEG ? TICKS_DEG : FINE_TICKS_DEG).filter(
      (tickDeg) => minDeg < tickDeg && tickDeg < maxDeg,
    ),
  };
}
