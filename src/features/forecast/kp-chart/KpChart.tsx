import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AxisLabels } from '@/components/AxisLabels';
import type { KpSlot } from '@/domain/forecast/kpChart';
import { clamp } from '@/domain/math';
import { spacing } from '@/theme/tokens';

import { KpBar } from './KpBar';
import { KpChartBackdrop } from './KpChartBackdrop';
import { KpChartMarkers } from './KpChartMarkers';
import { PLOT_HEIGHT } from './chartScale';
import { formatChartSummary, formatSlotValue } from './chartText';
import type { KpChartData } from './useKpChart';

/** Points of travel after which a drag counts as a slide or as a scroll. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface KpChartProps {
  chart: KpChartData;
  selectedSlot: KpSlot | undefined;
  onSelect: (slotStartMs: number) => void;
}

/** The bars. A tap, a horizontal slide or a screen reader's adjust gesture selects one. */
export function KpChart({ chart, selectedSlot, onSelect }: KpChartProps) {
  const { range, slots, currentSlot, peakBin, nowMs, formatter } = chart;
  const [plotWidth, setPlotWidth] = useState(1);
  const spokenSlot = selectedSlot ?? currentSlot ?? slots[0];

  const selectIndex = (index: number) => onSelect(slots[clamp(index, 0, slots.length - 1)].startMs);
  const selectAtTouch = ({ x }: { x: number }) =>
    selectIndex(Math.floor((x / plotWidth) * slots.length));

  const slideGesture = Gesture.Pan()
    .withTestId('kp-chart-slide')
    .runOnJS(true)
    .activeOffsetX(DRAG_THRESHOLDS)
    .failOffsetY(DRAG_THRESHOLDS)
    .onUpdate(selectAtTouch);
  const tapGesture = Gesture.Tap()
    .withTestId('kp-chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLDS[1])
    .onStart(selectAtTouch);

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={Gesture.Race(slideGesture, tapGesture)} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={formatChartSummary(range, peakBin, formatter)}
          aria-valuetext={formatSlotValue(spokenSlot, nowMs, formatter)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            selectIndex(slots.indexOf(spokenSlot) + (actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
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
      </GestureDetector>
      <AxisLabels labels={chart.dayLabels} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins hold the labels that the backdrop and the markers draw outside the plot.
  chart: { marginTop: spacing.lg, marginLeft: 14, marginRight: spacing.lg },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
});
