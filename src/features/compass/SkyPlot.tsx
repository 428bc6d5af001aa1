import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { isBelowHorizon, SUN_AND_MOON } from '@/domain/astronomy/bodyText';
import { formatPlotSummary } from '@/domain/compass/snapshotText';
import { formatCompassPoint } from '@/domain/geo/format';
import type { GeoPosition } from '@/domain/geo/position';
import { selectCoarseNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { fontFamilies } from '@/theme/tokens';

import { BodyMarker } from './BodyMarker';
import { PlotItem } from './PlotItem';
import { SkyDisc } from './SkyDisc';
import { getPolarPoint, projectDirection } from './plotGeometry';
import { useSkySnapshot } from './useSkySnapshot';

const CARDINAL_AZIMUTHS_DEG = [0, 90, 180, 270];
const MARGIN = 14;
const MARKER_SIZE = 13;

/** A small north-up plot of the present sky, with the Sun and the Moon when they are up. */
export function SkyPlot({ observer, size }: { observer: GeoPosition; size: number }) {
  const snapshot = useSkySnapshot(observer, useAppSelector(selectCoarseNowMs));
  const units = useAppSelector(selectUnits);
  const radius = size / 2 - MARGIN;
  return (
    <View
      accessible
      role="img"
      aria-label={formatPlotSummary(snapshot, units)}
      style={[styles.plot, { width: size, height: size }]}
    >
      <SkyDisc snapshot={snapshot} radius={radius} />
      {CARDINAL_AZIMUTHS_DEG.map((azimuthDeg) => (
        <PlotItem key={azimuthDeg} point={getPolarPoint(azimuthDeg, radius + 0.6 * MARGIN)}>
          <AppText
            allowFontScaling={false}
            color={azimuthDeg === 0 ? 'accent' : 'textSecondary'}
            style={styles.compassPoint}
          >
            {formatCompassPoint(azimuthDeg)}
          </AppText>
        </PlotItem>
      ))}
      {SUN_AND_MOON.filter((body) => !isBelowHorizon(snapshot[body].elevationDeg)).map((body) => (
        <PlotItem key={body} point={projectDirection(snapshot[body], radius)}>
          <BodyMarker body={body} snapshot={snapshot} size={MARKER_SIZE} />
        </PlotItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'center', justifyContent: 'center' },
  compassPoint: { fontFamily: fontFamilies.display, fontSize: 11 },
});
