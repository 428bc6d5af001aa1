import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { SUN_AND_MOON } from '@/domain/astronomy/bodyText';
import type { ElevationSample, SunMoonDay } from '@/domain/astronomy/sunMoonDay';
import { findRuns } from '@/domain/runs';
import type { TimeRange } from '@/domain/time/duration';
import { useTheme } from '@/theme/ThemeContext';
import { TWILIGHT_COLOR_NAMES } from '@/theme/colors';

import { CHART_HEIGHT, type ChartScale } from './chartScale';

const DARKNESS_BAR_HEIGHT = 4;

interface ElevationPlotProps {
  day: SunMoonDay;
  scale: ChartScale;
}

/** Both curves over the twilight bands, with a bar under the dark, moonless hours. */
export const ElevationPlot = memo(function ElevationPlot({ day, scale }: ElevationPlotProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const getX = (timeMs: number) => scale.getXFraction(timeMs) * width;
  // Whole points, so that no antialiased seam shows between adjacent bands.
  const getSpan = ({ startMs, endMs }: TimeRange) => {
    const x = Math.round(getX(startMs));
    return { x, width: Math.round(getX(endMs)) - x };
  };
  const formatPoint = ({ timeMs, elevationDeg }: ElevationSample) =>
    `${getX(timeMs).toFixed(2)} ${scale.getY(elevationDeg).toFixed(2)}`;
  const createPathData = (curves: ElevationSample[][]) =>
    curves.map((curve) => `M${curve.map(formatPoint).join('L')}`).join('');

  return (
    <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {day.twilightIntervals.map((interval) => (
          <Rect
            key={interval.startMs}
            {...getSpan(interval)}
            height={CHART_HEIGHT}
            fill={colors[TWILIGHT_COLOR_NAMES[interval.phase]]}
          />
        ))}
        {day.darkMoonlessIntervals.map((interval) => (
          <Rect
            key={interval.startMs}
            {...getSpan(interval)}
            y={CHART_HEIGHT - DARKNESS_BAR_HEIGHT}
            height={DARKNESS_BAR_HEIGHT}
            fill={colors.aurora}
          />
        ))}
        {scale.ticksDeg.map((tickDeg) => (
          <Path
            key={tickDeg}
            d={`M0 ${scale.getY(tickDeg)}H${width}`}
            stroke={colors.textPrimary}
            strokeOpacity={tickDeg === 0 ? 0.6 : 0.1}
          />
        ))}
        {SUN_AND_MOON.map((body) => (
          <G key={body} fill="none" stroke={colors[body]} strokeLinecap="round">
            <Path d={createPathData([day[body].curve])} strokeWidth={1.5} strokeOpacity={0.55} />
            <Path
              d={createPathData(findRuns(day[body].curve, ({ elevationDeg }) => elevationDeg >= 0))}
              strokeWidth={2.75}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ plot: { borderRadius: 6, overflow: 'hidden' } });
