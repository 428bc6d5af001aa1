import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polyline, Rect, Stop } from 'react-native-svg';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { ChartLabel } from '@/components/ChartLabel';
import { Pill } from '@/components/Pill';
import { formatDistance } from '@/domain/geo/format';
import { getDistanceKm } from '@/domain/geo/greatCircle';
import { lerp } from '@/domain/math';
import type { RocketTrajectory } from '@/domain/rockets/rockets';
import type { Units } from '@/domain/settings/settings';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { formatRoughDistance } from '../quantityText';

// In view box units.
const WIDTH = 320;
const HEIGHT = 190;
const MARGIN_X = 14;
const APOGEE_Y = 36;

/** The usual heights of the aurora: green near its lower edge, and red at the top. */
const AURORA_BOTTOM_KM = 90;
const AURORA_TOP_KM = 290;

interface AltitudeProfileProps {
  rocket: RocketTrajectory;
  units: Units;
}

/** Altitude against distance from the launch site, over the heights of the aurora. */
export function AltitudeProfile({ rocket, units }: AltitudeProfileProps) {
  const { colors } = useTheme();
  const { site, points, apogeeKm, modelled } = rocket;
  const getY = (altitudeKm: number) => lerp(HEIGHT, APOGEE_Y, altitudeKm / apogeeKm);
  const getX = (distanceKm: number) =>
    lerp(MARGIN_X, WIDTH - MARGIN_X, distanceKm / modelled.rangeKm);
  const getLabelStyle = (altitudeKm: number) => [
    styles.label,
    { bottom: `${100 * (1 - getY(altitudeKm) / HEIGHT)}%` } as const,
  ];
  const arc = points.flatMap((point) => [getX(getDistanceKm(site, point)), getY(point.altKm)]);
  const apogeeText = formatDistance(apogeeKm, units);
  const rangeText = `${formatRoughDistance(modelled.rangeKm, units)} away`;

  return (
    <Card>
      <CardHeader title="Altitude">
        <Pill label="Approximate path" color="rocket" />
      </CardHeader>
      <View
        accessible
        role="img"
        aria-label={`It climbed from ${site.name} to ${apogeeText} and came down ${rangeText}.`}
      >
        <View style={styles.plot}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            <Defs>
              <LinearGradient id="auroraHeights" x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={colors.cusp} stopOpacity={0} />
                <Stop offset={0.3} stopColor={colors.cusp} stopOpacity={0.12} />
                <Stop offset={0.85} stopColor={colors.aurora} stopOpacity={0.32} />
                <Stop offset={1} stopColor={colors.aurora} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Rect
              y={getY(AURORA_TOP_KM)}
              width={WIDTH}
              height={getY(AURORA_BOTTOM_KM) - getY(AURORA_TOP_KM)}
              fill="url(#auroraHeights)"
            />
            <Polyline
              points={arc}
              fill="none"
              stroke={colors.rocket}
              strokeWidth={7}
              opacity={0.15}
            />
            <Polyline points={arc} fill="none" stroke={colors.rocket} strokeWidth={2} />
            <Circle cx={WIDTH / 2} cy={APOGEE_Y} r={4} fill={colors.textPrimary} />
            <Line
              x2={WIDTH}
              y1={HEIGHT}
              y2={HEIGHT}
              stroke={colors.textSecondary}
              strokeWidth={2}
            />
          </Svg>
          <ChartLabel variant="label" style={getLabelStyle(apogeeKm)}>
            {apogeeText}
          </ChartLabel>
          <ChartLabel color="textPrimary" style={getLabelStyle(AURORA_BOTTOM_KM)}>
            Height of the aurora
          </ChartLabel>
        </View>
        <View style={styles.axis}>
          <ChartLabel>{site.name}</ChartLabel>
          <ChartLabel>{rangeText}</ChartLabel>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { aspectRatio: WIDTH / HEIGHT },
  label: { position: 'absolute', alignSelf: 'center', paddingBottom: spacing.sm },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xs },
});
