import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartLabel } from '@/components/ChartLabel';
import { Icon } from '@/components/Icon';
import { HOUR_MS } from '@/domain/time/duration';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { getKpHeight, getWidthPercent, KP_AXIS_WIDTH } from './chartScale';
import type { KpChartData } from './useKpChart';

const GRID_KP_VALUES = [0, 3, 6, 9];
/** A shorter night is narrower than its icon. */
const MIN_ICON_SPAN_MS = 5 * HOUR_MS;

/** Behind the bars: the nights, the Kp grid and a tick at each midnight. */
export const KpChartBackdrop = memo(function KpChartBackdrop({ chart }: { chart: KpChartData }) {
  const styles = useStyles();
  const { range, darkIntervals, dayLabels } = chart;
  return (
    <View style={[StyleSheet.absoluteFill, styles.daylight]}>
      {darkIntervals.map(({ startMs, endMs }) => (
        <View
          key={startMs}
          style={[
            styles.night,
            {
              left: getWidthPercent(startMs - range.startMs, range),
              width: getWidthPercent(endMs - startMs, range),
            },
          ]}
        >
          {endMs - startMs >= MIN_ICON_SPAN_MS && (
            <Icon name="moon" size={10} color="textSecondary" />
          )}
        </View>
      ))}
      {GRID_KP_VALUES.map((kp) => (
        <View key={kp} style={[styles.gridLine, { bottom: getKpHeight(kp) }]}>
          <ChartLabel style={styles.gridLabel}>{kp}</ChartLabel>
        </View>
      ))}
      {dayLabels.slice(1).map(({ startMs }) => (
        <View
          key={startMs}
          style={[styles.midnightTick, { left: getWidthPercent(startMs - range.startMs, range) }]}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  daylight: { backgroundColor: addOpacity(colors.surfaceMuted, 0.55) },
  night: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    paddingTop: spacing.xs,
    backgroundColor: addOpacity(colors.background, 0.85),
  },
  gridLine: {
    position: 'absolute',
    width: '100%',
    height: 1,
    backgroundColor: addOpacity(colors.textSecondary, 0.12),
  },
  gridLabel: { position: 'absolute', left: -KP_AXIS_WIDTH, top: -8, height: 21 },
  midnightTick: {
    position: 'absolute',
    top: '100%',
    width: 1,
    height: 5,
    backgroundColor: colors.textSecondary,
  },
}));
