import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ChartLabel } from '@/components/ChartLabel';
import { MIN_STORM_KP } from '@/domain/forecast/kp';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';

import { getKpHeight, getWidthPercent, PLOT_HEIGHT } from './chartScale';
import type { KpChartData } from './useKpChart';

const STORM_LINE_Y = PLOT_HEIGHT - getKpHeight(MIN_STORM_KP);

/** In front of the bars: the G1 threshold and the present. */
export const KpChartMarkers = memo(function KpChartMarkers({ chart }: { chart: KpChartData }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { range, nowMs, currentSlot } = chart;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        <Line
          x2="100%"
          y1={STORM_LINE_Y}
          y2={STORM_LINE_Y}
          stroke={colors.g1}
          strokeOpacity={0.6}
          strokeDasharray="3 4"
        />
      </Svg>
      <ChartLabel color="g1" style={styles.stormLabel}>
        G1
      </ChartLabel>
      {currentSlot && (
        <View style={[styles.nowLine, { left: getWidthPercent(nowMs - range.startMs, range) }]}>
          <ChartLabel variant="captionBold" style={styles.nowLabel}>
            Now
          </ChartLabel>
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  stormLabel: {
    position: 'absolute',
    left: '100%',
    top: STORM_LINE_Y - 9,
    width: 28,
    paddingLeft: 4,
  },
  nowLine: {
    position: 'absolute',
    top: -3,
    bottom: 0,
    width: 1.5,
    backgroundColor: colors.textPrimary,
  },
  nowLabel: { position: 'absolute', bottom: '100%', left: -24, width: 50, textAlign: 'center' },
}));
