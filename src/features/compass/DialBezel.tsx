import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

import { createCirclePathData, getCenteredSvgProps, getPolarPoint } from './plotGeometry';

const TICK_SETS = [
  { intervalDeg: 5, length: 3, strokeWidth: 1, strokeOpacity: 0.5 },
  { intervalDeg: 15, length: 6, strokeWidth: 1, strokeOpacity: 0.8 },
  { intervalDeg: 45, length: 7, strokeWidth: 1.75, strokeOpacity: 1 },
];

interface DialBezelProps {
  size: number;
  horizonRadius: number;
}

/** The graduated gold ring around the sky. */
export const DialBezel = memo(function DialBezel({ size, horizonRadius }: DialBezelProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg {...getCenteredSvgProps(size)} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} />
          <Stop offset={0.55} stopColor={colors.accent} stopOpacity={0.25} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.6} />
        </LinearGradient>
      </Defs>
      <Path
        d={createCirclePathData(size / 2) + createCirclePathData(horizonRadius)}
        fill={colors.surfaceRaised}
        fillRule="evenodd"
      />
      <Circle r={size / 2 - 0.5} fill="none" stroke={`url(#${gradientId})`} />
      {TICK_SETS.map(({ intervalDeg, length, ...strokeProps }) => (
        <Path
          key={intervalDeg}
          d={createTickPathData(intervalDeg, horizonRadius, horizonRadius + length)}
          stroke={colors.accent}
          {...strokeProps}
        />
      ))}
    </Svg>
  );
});

function createTickPathData(intervalDeg: number, innerRadius: number, outerRadius: number): string {
  return Array.from({ length: 360 / intervalDeg }, (_, index) => {
    const start = getPolarPoint(index * intervalDeg, innerRadius);
    const end = getPolarPoint(index * intervalDeg, outerRadius);
    return `M${start.x.toFixed(2)} ${start.y.toFixed(2)}L${end.x.toFixed(2)} ${end.y.toFixed(2)}`;
  }).join('');
}
