import { memo, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { getTwilightPhase, type TwilightPhase } from '@/domain/astronomy/twilight';
import type { SkyAurora, SkySnapshot } from '@/domain/compass/skySnapshot';
import { useTheme } from '@/theme/ThemeContext';
import { TWILIGHT_COLOR_NAMES } from '@/theme/colors';

import { GlowingBand } from './GlowingBand';
import { POINTER_LENGTH_RATIO } from './dialLayout';
import {
  getCenteredSvgProps,
  getRingRadius,
  projectDirection,
  RING_ELEVATIONS_DEG,
} from './plotGeometry';

const SUNLIGHT_OPACITIES: Record<TwilightPhase, number> = {
  day: 0.4,
  civil: 0.5,
  nautical: 0.25,
  astronomical: 0.1,
  night: 0,
};

interface SkyDiscProps {
  snapshot: SkySnapshot;
  radius: number;
}

/** The sky from the zenith to the horizon, north up: daylight, aurora and elevation rings. */
export const SkyDisc = memo(function SkyDisc({ snapshot: { sun, aurora }, radius }: SkyDiscProps) {
  const { colors } = useTheme();
  const id = useId();
  const phase = getTwilightPhase(sun.elevationDeg);
  const sunPoint = projectDirection(sun, radius);
  return (
    <Svg {...getCenteredSvgProps(2 * radius)}>
      <Defs>
        <ClipPath id={`${id}-horizon`}>
          <Circle r={radius} />
        </ClipPath>
        <RadialGradient id={`${id}-haze`}>
          <Stop offset={0.3} stopColor={colors.phaseDay} stopOpacity={0.06} />
          <Stop offset={1} stopColor={colors.phaseDay} stopOpacity={0.26} />
        </RadialGradient>
        <RadialGradient
          id={`${id}-sunlight`}
          cx={sunPoint.x}
          cy={sunPoint.y}
          r={0.75 * radius}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={colors.sun} stopOpacity={SUNLIGHT_OPACITIES[phase]} />
          <Stop offset={0.4} stopColor={colors.sun} stopOpacity={SUNLIGHT_OPACITIES[phase] / 3} />
          <Stop offset={1} stopColor={colors.sun} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={colors[TWILIGHT_COLOR_NAMES[phase]]} />
      <Circle r={radius} fill={`url(#${id}-haze)`} />
      <Circle r={radius} fill={`url(#${id}-sunlight)`} />
      <G clipPath={`url(#${id}-horizon)`}>
        {aurora && <AuroraShapes aurora={aurora} horizonRadius={radius} />}
      </G>
      <G fill="none" stroke={colors.textPrimary} strokeOpacity={0.28}>
        {RING_ELEVATIONS_DEG.map((elevationDeg) => (
          <Circle
            key={elevationDeg}
            r={getRingRadius(elevationDeg, radius)}
            strokeDasharray="1 4"
          />
        ))}
        <Path d="M-4 0H4M0-4V4" strokeOpacity={0.8} />
      </G>
      <Circle r={radius - 0.75} fill="none" stroke={colors.accent} strokeWidth={1.5} />
    </Svg>
  );
});

function AuroraShapes({ aurora, horizonRadius }: { aurora: SkyAurora; horizonRadius: number }) {
  const { colors } = useTheme();
  const { band, cusp, glow, model, nearestEdge } = aurora;
  const layers = [
    { variant: 'glow', band: glow, color: colors.zhangPaxton, opacity: 0.15 },
    { variant: 'oval', band, color: colors[model], opacity: 0.32 },
    { variant: 'cusp', band: cusp, color: colors.cusp, opacity: 0.3 },
  ] as const;
  const pointerLength = POINTER_LENGTH_RATIO * horizonRadius;
  return (
    <>
      {layers.map(
        (layer) =>
          layer.band && (
            <GlowingBand
              key={layer.variant}
              {...layer}
              band={layer.band}
              horizonRadius={horizonRadius}
            />
          ),
      )}
      {!band && (
        <G transform={`rotate(${nearestEdge.bearingDeg.toFixed(1)})`} stroke={colors[model]}>
          <Path d={`M0-9V${8 - pointerLength}`} strokeWidth={1.5} strokeDasharray="4 4" />
          <Path d={`M0 ${-pointerLength}l6 13l-6-3l-6 3z`} fill={colors[model]} />
        </G>
      )}
    </>
  );
}
