import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AxisLabels } from '@/components/AxisLabels';
import { Card } from '@/components/Card';
import { Scrubber } from '@/components/Scrubber';
import { formatSkyDirection, SUN_AND_MOON, TWILIGHT_LABELS } from '@/domain/astronomy/bodyText';
import { getBodyName } from '@/domain/astronomy/celestialBody';
import { getHorizontalPosition } from '@/domain/astronomy/positions';
import type { SunMoonDay } from '@/domain/astronomy/sunMoonDay';
import { getTwilightPhase } from '@/domain/astronomy/twilight';
import { formatNumber } from '@/domain/formatNumber';
import type { Observer } from '@/domain/stations/station';
import { type CalendarDate, getDayRange, getTimeAtHour } from '@/domain/time/calendar';
import { useTimeFormatter } from '@/features/observer/useTimeFormatter';
import { selectCoarseNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { spacing } from '@/theme/tokens';
import { useFontScale } from '@/theme/useFontScale';

import { ChartCursor } from './ChartCursor';
import { ElevationPlot } from './ElevationPlot';
import { createChartScale } from './chartScale';

const LABELED_HOURS = [0, 6, 12, 18, 24];
const SAMPLES_PER_HOUR = 6;
const TICK_LINE_HEIGHT = 14;

// At font scale 1. Fixed widths keep the readout from rewrapping and moving the chart in a drag.
const TIME_TEXT_WIDTH = 94;
const POSITION_TEXT_WIDTH = 150;

interface ElevationChartProps {
  observer: Observer;
  date: CalendarDate;
  day: SunMoonDay;
}

/** The day's chart with a readout of its cursor, which starts at the present or else at midday. */
export function ElevationChart({ observer, date, day }: ElevationChartProps) {
  const { formatHour, formatTime, timeZone } = useTimeFormatter(observer.timeZone);
  const fontScale = useFontScale();
  const scale = useMemo(
    () => createChartScale(day, getDayRange(date, timeZone)),
    [day, date, timeZone],
  );
  const hourLabels = LABELED_HOURS.map((hour) => getTimeAtHour(date, hour, timeZone)).map(
    (hourMs) => ({ text: formatHour(hourMs), fraction: scale.getXFraction(hourMs) }),
  );

  const nowFraction = scale.getXFraction(useAppSelector(selectCoarseNowMs));
  const [selectedFraction, setSelectedFraction] = useState<number | null>(null);
  const fraction = selectedFraction ?? (nowFraction >= 0 && nowFraction < 1 ? nowFraction : 0.5);
  const lastIndex = day.sun.curve.length - 1;
  const sampleIndex = Math.round(fraction * lastIndex);

  const { timeMs, elevationDeg: sunElevationDeg } = day.sun.curve[sampleIndex];
  const twilightLabel = TWILIGHT_LABELS[getTwilightPhase(sunElevationDeg)];
  const [sunText, moonText] = SUN_AND_MOON.map(
    (body) =>
      `${getBodyName(body)} ${formatSkyDirection(getHorizontalPosition(body, observer, timeMs))}`,
  );

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.readout}>
        <View style={{ width: TIME_TEXT_WIDTH * fontScale }}>
          <AppText variant="heading">{formatTime(timeMs)}</AppText>
          <AppText variant="caption">{twilightLabel}</AppText>
        </View>
        <View style={[styles.positions, { flexBasis: POSITION_TEXT_WIDTH * fontScale }]}>
          <AppText variant="caption" color="sun" style={styles.position}>
            {sunText}
          </AppText>
          <AppText variant="caption" color="moon" style={styles.position}>
            {moonText}
          </AppText>
        </View>
      </View>
      <View style={styles.chart}>
        <View aria-hidden style={styles.elevationAxis}>
          {scale.ticksDeg.map((tickDeg) => (
            <AppText
              key={tickDeg}
              variant="caption"
              allowFontScaling={false}
              style={[styles.tick, { top: scale.getY(tickDeg) - TICK_LINE_HEIGHT / 2 }]}
            >
              {formatNumber(tickDeg)}°
            </AppText>
          ))}
        </View>
        <Scrubber
          label="Sun and Moon elevation"
          valueText={`${formatTime(timeMs)}. ${twilightLabel}. ${sunText}. ${moonText}.`}
          index={sampleIndex}
          count={lastIndex + 1}
          accessibilityStep={SAMPLES_PER_HOUR}
          onIndexChange={(index) => setSelectedFraction(index / lastIndex)}
          style={styles.scrubber}
        >
          <ElevationPlot day={day} scale={scale} />
          <AxisLabels labels={hourLabels} />
          <ChartCursor observer={observer} day={day} scale={scale} sampleIndex={sampleIndex} />
        </Scrubber>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.sm },
  readout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.xs },
  positions: { flexGrow: 1 },
  position: { textAlign: 'right' },
  chart: { flexDirection: 'row', gap: spacing.xs, marginLeft: -spacing.sm },
  elevationAxis: { width: 30 },
  tick: { position: 'absolute', right: 0, fontSize: 11, lineHeight: TICK_LINE_HEIGHT },
  scrubber: { flex: 1, marginRight: spacing.sm },
});
