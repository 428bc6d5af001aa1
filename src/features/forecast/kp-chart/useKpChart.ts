import { useMemo } from 'react';

import { findPeakBin, getChartRange, type KpSlot, listChartSlots } from '@/domain/forecast/kpChart';
import type { KpForecastBin } from '@/domain/forecast/types';
import type { Observer } from '@/domain/stations/station';
import type { TimeRange } from '@/domain/time/duration';
import type { TimeFormatter } from '@/domain/time/timeFormatter';
import { findDarkIntervals } from '@/domain/tonight/darkIntervals';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { selectCoarseNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';

import { type DayLabel, getDayLabels } from './chartScale';

export interface KpChartData {
  nowMs: number;
  /** In the observer's zone. */
  formatter: TimeFormatter;
  range: TimeRange;
  slots: KpSlot[];
  /** Undefined when `nowMs` is outside `range`. */
  currentSlot: KpSlot | undefined;
  peakBin: KpForecastBin | undefined;
  dayLabels: DayLabel[];
  /** Empty without an observer. */
  darkIntervals: TimeRange[];
}

/** Everything on the chart that does not depend on the selection. `bins` is not empty. */
export function useKpChart(bins: readonly KpForecastBin[], observer: Observer | null): KpChartData {
  const nowMs = useAppSelector(selectCoarseNowMs);
  const formatter = useTimeFormatter(observer?.timeZone);
  return useMemo(() => {
    const range = getChartRange(bins, nowMs);
    const slots = listChartSlots(bins, range);
    return {
      nowMs,
      formatter,
      range,
      slots,
      currentSlot: slots.find(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs),
      peakBin: findPeakBin(slots, nowMs),
      dayLabels: getDayLabels(range, nowMs, formatter),
      darkIntervals: observer ? findDarkIntervals(observer, range) : [],
    };
  }, [bins, observer, nowMs, formatter]);
}
