import { useId, useMemo } from 'react';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { getMoonAppearance, type MoonAppearance } from '@/domain/astronomy/moon';
import type { GeoPosition } from '@/domain/geo/position';
import { useTheme } from '@/theme/ThemeContext';

const RADIUS = 48;

/** The near side's maria, north up: the western chain, the eastern chain, Crisium and Frigoris. */
const MARIA_PATH = [
  'M-8-32c-9-4-19 0-22 7c-8 4-13 14-11 25c1 8 7 10 8 17c1 8 9 10 12 4c4 5 14 5 16-2c1-6-5-8-6-13',
  'c-1-4 5-5 4-9c-1-3-7-2-9-5c-1-4 8-4 11-9c3-6 2-12-3-15z',
  'M12-31c-7 1-9 9-6 14c-5 2-6 8-1 9c4 1 6-3 9-1c0 7 3 11 7 12c-2 5 0 13 5 12c4-1 2-7 3-10',
  'c2 6 4 12 8 10c5-3 4-13 0-17c-3-3-4-10-10-13c-3-2-4-4-4-8c-1-6-6-9-11-8z',
  'M36-22c-4 1-4 7-2 11c2 3 6 4 7 0c1-5-1-11-5-11z',
  'M-18-38c9-5 22-5 31-1c1 2-1 3-4 3c-8-2-17-2-25 0c-2 0-3-1-2-2z',
].join('');
/** Strokes of these widths soften the edges of the maria. */
const MARIA_STROKE_WIDTHS = [0, 3, 7];

interface MoonPhaseIconProps {
  /** Null draws the Moon north-up. */
  observer: GeoPosition | null;
  timeMs: number;
  size: number;
}

/** Decorative: the text beside it gives the phase. */
export function MoonPhaseIcon({ observer, timeMs, size }: MoonPhaseIconProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const appearance = useMemo(() => getMoonAppearance(observer, timeMs), [observer, timeMs]);
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <Defs>
        <RadialGradient id={gradientId} cx={0} cy={0} r={RADIUS} gradientUnits="userSpaceOnUse">
          <Stop offset={0.6} stopColor={colors.moon} />
          <Stop offset={1} stopColor={colors.moon} stopOpacity={0.88} />
        </RadialGradient>
      </Defs>
      <Circle
        r={RADIUS}
        fill={colors.surfaceMuted}
        stroke={colors.moon}
        strokeOpacity={0.25}
        strokeWidth={2}
      />
      <G transform={`rotate(${appearance.rotationDeg.toFixed(1)})`}>
        <Path d={createLitPath(appearance)} fill={`url(#${gradientId})`} />
        <G fill={colors.surfaceRaised} stroke={colors.surfaceRaised} strokeLinejoin="round">
          {MARIA_STROKE_WIDTHS.map((width) => (
            <Path
              key={width}
              d={MARIA_PATH}
              fillOpacity={0.07}
              strokeOpacity={0.04}
              strokeWidth={width}
            />
          ))}
        </G>
      </G>
    </Svg>
  );
}

/** The bright limb from pole to pole, then back along the terminator, which is half an ellipse. */
function createLitPath({ illuminatedFraction, isWaxing }: MoonAppearance): string {
  const terminatorRadius = (RADIUS * Math.abs(2 * illuminatedFraction - 1)).toFixed(2);
  const isGibbous = illuminatedFraction > 0.5;
  const limb = `A${RADIUS} ${RADIUS} 0 0 ${Number(isWaxing)} 0 ${RADIUS}`;
  const terminator = `A${terminatorRadius} ${RADIUS} 0 0 ${Number(isWaxing === isGibbous)} 0 ${-RADIUS}`;
  return `M0 ${-RADIUS}${limb}${terminator}Z`;
}
