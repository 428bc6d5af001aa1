import { View } from 'react-native';

import { SunOrMoonIcon } from '@/components/SunOrMoonIcon';
import { SUN_AND_MOON } from '@/domain/astronomy/bodyText';
import type { SunMoonDay } from '@/domain/astronomy/sunMoonDay';
import type { GeoPosition } from '@/domain/geo/position';
import { createThemedStyles } from '@/theme/ThemeContext';

import { CHART_HEIGHT, type ChartScale } from './chartScale';

const MARKER_SIZES = { sun: 24, moon: 17 };

interface ChartCursorProps {
  observer: GeoPosition;
  day: SunMoonDay;
  scale: ChartScale;
  sampleIndex: number;
}

/** A vertical line with the Sun and the Moon on their curves, which also tells the curves apart. */
export function ChartCursor({ observer, day, scale, sampleIndex }: ChartCursorProps) {
  const styles = useStyles();
  const { timeMs } = day.sun.curve[sampleIndex];
  return (
    <View style={[styles.line, { left: `${scale.getXFraction(timeMs) * 100}%` }]}>
      <View style={styles.handle} />
      {SUN_AND_MOON.map((body) => {
        const size = MARKER_SIZES[body];
        const top = scale.getY(day[body].curve[sampleIndex].elevationDeg) - size / 2;
        return (
          <View key={body} style={[styles.marker, { top, width: size, height: size }]}>
            <SunOrMoonIcon body={body} observer={observer} timeMs={timeMs} size={size} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    alignItems: 'center',
    width: 1,
    height: CHART_HEIGHT,
    backgroundColor: colors.accentHighlight,
  },
  handle: {
    top: -4,
    width: 20,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.accentHighlight,
  },
  marker: { position: 'absolute', justifyContent: 'center' },
}));
