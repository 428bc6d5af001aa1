import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SUN_AND_MOON } from '@/domain/astronomy/bodyText';
import type { SkySnapshot } from '@/domain/compass/skySnapshot';
import { formatPlotSummary } from '@/domain/compass/snapshotText';
import { formatCompassPoint } from '@/domain/geo/format';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { addOpacity } from '@/theme/colors';
import { fontFamilies } from '@/theme/tokens';

import { BodyMarker } from './BodyMarker';
import { DialBezel } from './DialBezel';
import { PlotItem } from './PlotItem';
import { SkyDisc } from './SkyDisc';
import { layOutDialLabels, MARKER_RADIUS } from './dialLayout';
import { getPolarPoint, projectDirection } from './plotGeometry';

const BEZEL_WIDTH = 31;
/** From the horizon to a compass point's centre. It clears a marker on the horizon. */
const COMPASS_POINT_OFFSET = 20;
const COMPASS_POINT_AZIMUTHS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

interface CompassDialProps {
  snapshot: SkySnapshot;
  /** The azimuth at the top of the dial. */
  headingDeg: SharedValue<number>;
  size: number;
}

/** The sky plot in its bezel. Its text has a fixed size; the cards below repeat it and scale. */
export function CompassDial({ snapshot, headingDeg, size }: CompassDialProps) {
  const styles = useStyles();
  const units = useAppSelector(selectUnits);
  const radius = size / 2 - BEZEL_WIDTH;
  const rotatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(-headingDeg.get()).toFixed(2)}deg` }],
  }));
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg.get().toFixed(2)}deg` }],
  }));

  return (
    <View style={styles.container}>
      <Animated.View
        accessible
        role="img"
        aria-label={formatPlotSummary(snapshot, units)}
        style={[styles.dial, { width: size, height: size }, rotatedStyle]}
      >
        <DialBezel size={size} horizonRadius={radius} />
        <SkyDisc snapshot={snapshot} radius={radius} />
        {COMPASS_POINT_AZIMUTHS_DEG.map((azimuthDeg) => (
          <PlotItem
            key={azimuthDeg}
            point={getPolarPoint(azimuthDeg, radius + COMPASS_POINT_OFFSET)}
            style={uprightStyle}
          >
            <AppText
              allowFontScaling={false}
              color={azimuthDeg === 0 ? 'accent' : 'accentHighlight'}
              style={azimuthDeg % 90 === 0 ? styles.cardinal : styles.intercardinal}
            >
              {formatCompassPoint(azimuthDeg)}
            </AppText>
          </PlotItem>
        ))}
        {SUN_AND_MOON.map((body) => (
          <PlotItem
            key={body}
            point={projectDirection(snapshot[body], radius)}
            style={uprightStyle}
          >
            <BodyMarker body={body} snapshot={snapshot} size={2 * MARKER_RADIUS} />
          </PlotItem>
        ))}
        {layOutDialLabels(snapshot, radius, units).map(({ title, value, ...point }) => (
          <PlotItem key={title} point={point} style={uprightStyle}>
            <AppText allowFontScaling={false} style={[styles.label, !value && styles.ringLabel]}>
              {value ? `${title}\n${value}` : title}
            </AppText>
          </PlotItem>
        ))}
      </Animated.View>
      <View style={styles.headingMark}>
        <Icon name="caret-down" size={18} color="accentHighlight" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The corners of the turned square would otherwise take touches from the controls around it.
  container: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dial: { alignItems: 'center', justifyContent: 'center' },
  headingMark: { position: 'absolute', top: -10 },
  cardinal: { fontFamily: fontFamilies.display, fontSize: 17 },
  intercardinal: { fontFamily: fontFamilies.display, fontSize: 10, color: colors.textSecondary },
  label: {
    fontSize: 11,
    lineHeight: 13,
    fontWeight: '600',
    textAlign: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: addOpacity(colors.background, 0.45),
  },
  ringLabel: { fontSize: 10, fontWeight: '400', paddingVertical: 0 },
}));
