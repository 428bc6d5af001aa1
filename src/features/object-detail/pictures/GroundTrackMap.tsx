import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { formatPosition } from '@/domain/geo/format';
import type { GeoPosition } from '@/domain/geo/position';
import { computeSatelliteTrack } from '@/domain/satellites/positions';
import type { Satellite } from '@/domain/satellites/satellite';
import { selectNowMs } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';
import { useTheme } from '@/theme/ThemeContext';

import { ScenePicture } from './ScenePicture';
import { createTrackPath, MAP_VIEW_BOX } from './trackPath';
import { createWorldMapView } from './worldMapView';

interface GroundTrackMapProps {
  satellite: Satellite;
  position: GeoPosition;
}

/** The last half revolution dotted and the next whole one solid, with the observer as a ring. */
export function GroundTrackMap({ satellite, position }: GroundTrackMapProps) {
  const { colors } = useTheme();
  const nowMs = useAppSelector(selectNowMs);
  const observer = useAppSelector(selectObserver);
  const [pastPath, futurePath] = useMemo(
    () =>
      [
        { startMs: nowMs - satellite.periodMs / 2, endMs: nowMs },
        { startMs: nowMs, endMs: nowMs + satellite.periodMs },
      ].map((range) => createTrackPath(computeSatelliteTrack(satellite, range))),
    [satellite, nowMs],
  );
  const line = {
    fill: 'none',
    stroke: colors.info,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const marker = { cx: position.lon, cy: -position.lat };

  return (
    <ScenePicture
      createView={createWorldMapView}
      aspectRatio={2}
      summary={`World map with the next orbit of ${satellite.name}, now over ${formatPosition(position)}`}
      caption="Next orbit"
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Svg width="100%" height="100%" viewBox={MAP_VIEW_BOX} preserveAspectRatio="none">
          <Path {...line} d={pastPath} strokeWidth={1.4} strokeDasharray="0.1 4" opacity={0.8} />
          <Path {...line} d={futurePath} strokeWidth={1.6} />
          {observer && (
            <Circle
              cx={observer.lon}
              cy={-observer.lat}
              r={3.2}
              fill={colors.background}
              stroke={colors.accent}
              strokeWidth={1.8}
            />
          )}
          <Circle {...marker} r={9} fill={colors.info} opacity={0.3} />
          <Circle {...marker} r={4} fill={colors.textPrimary} stroke={colors.background} />
        </Svg>
      </View>
    </ScenePicture>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
