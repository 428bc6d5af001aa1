import { AppText } from '@/components/AppText';

import type { KpChartData } from './useKpChart';

/** Explains the chart, naming only the marks that it shows. */
export function KpChartNote({ chart }: { chart: KpChartData }) {
  const { range, slots, darkIntervals, nowMs, formatter } = chart;
  const zoneName = formatter.formatZoneName(nowMs);
  const sentences = [
    range.endMs <= nowMs && `This forecast ended ${formatter.formatDateTime(range.endMs)}.`,
    'The higher the Kp, the farther the aurora spreads.',
    darkIntervals.length > 0 && 'Night is shaded.',
    slots.some(({ bin }) => !bin) && '“?” marks a missing value.',
    zoneName && `Times are in ${zoneName}.`,
    'Tap or slide to read a bar.',
  ];
  return <AppText variant="caption">{sentences.filter(Boolean).join(' ')}</AppText>;
}
