import { StyleSheet, View } from 'react-native';

import { AxisLabels } from '@/components/AxisLabels';
import { Scrubber } from '@/components/Scrubber';
import type { KpSlot } from '@/domain/forecast/kpChart';
import { spacing } from '@/theme/tokens';

import { KpBar } from './KpBar';
import { KpChartBackdrop } from './KpChartBackdrop';
import { KpChartMarkers } from './KpChartMarkers';
import { KP_AXIS_WIDTH, PLOT_HEIGHT } from './chartScale';
import { formatChartSummary, formatSlotValue } from './chartText';
import type { KpChartData } from './useKpChart';

interface KpChartProps {
  chart: KpChartData;
  selectedSlot: KpSlot | undefined;
  onSelect: (slotStartMs: number) => void;
}

export function KpChart({ chart, selectedSlot, onSelect }: KpChartProps) {
  const { range, slots, currentSlot, peakBin, nowMs, formatter } = chart;
  const spokenSlot = selectedSlot ?? currentSlot ?? slots[0];
  return (
    <View style={styles.chart}>
      <Scrubber
        label={formatChartSummary(range, peakBin, formatter)}
        valueText={formatSlotValue(spokenSlot, nowMs, formatter)}
        index={slots.indexOf(spokenSlot)}
        count={slots.length}
        onIndexChange={(index) => onSelect(slots[index].startMs)}
      >
        <View style={styles.plot}>
          <KpChartBackdrop chart={chart} />
          {slots.map((slot) => (
            <KpBar
              key={slot.startMs}
              kp={slot.bin?.kp}
              isPast={slot.endMs <= nowMs}
              isSelected={slot === selectedSlot}
            />
          ))}
          <KpChartMarkers chart={chart} />
        </View>
      </Scrubber>
      <AxisLabels labels={chart.dayLabels} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins hold the labels that the backdrop and the markers draw outside the plot.
  chart: { marginTop: spacing.lg, marginLeft: KP_AXIS_WIDTH, marginRight: spacing.lg },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
});
