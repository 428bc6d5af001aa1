import { useId } from 'react';
import { ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { SkyBand } from '@/domain/aurora/skyOval';
import type { SkyPath } from '@/domain/aurora/skyProjection';

import { createCirclePathData, createSkyPathData } from './plotGeometry';

/** Relative stroke widths. Stacked, they imitate a blur, whose strength differs by platform. */
const FADE_WIDTHS = [1, 0.86, 0.73, 0.61, 0.5, 0.4, 0.31, 0.23, 0.15, 0.08];

/** The widest of those strokes, relative to the horizon's radius. */
const FADE_RATIOS = { oval: 0.22, glow: 0.3, cusp: 0.5 };

/** Rays converge on the zenith in perspective. Overlaid, these counts show no regular pattern. */
const RAY_COUNTS = [23, 37, 61];

interface GlowingBandProps {
  band: SkyBand;
  horizonRadius: number;
  color: string;
  opacity: number;
  /** `oval` is brightest at its equatorward edge and `cusp` in its middle; `glow` is uniform. */
  variant: keyof typeof FADE_RATIOS;
}

export function GlowingBand({ band, horizonRadius, color, opacity, variant }: GlowingBandProps) {
  const id = useId();
  const area = `${createSkyPathData([band.polygon], horizonRadius)}Z`;
  const equatorwardEdge = createSkyPathData(band.equatorwardEdges, horizonRadius);
  const outline =
    variant === 'cusp'
      ? area
      : equatorwardEdge + createSkyPathData(band.polewardEdges, horizonRadius);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <ClipPath id={`${id}-inside`}>
          <Path d={area} />
        </ClipPath>
        <ClipPath id={`${id}-outside`}>
          <Path d={createCirclePathData(2 * horizonRadius) + area} clipRule="evenodd" />
        </ClipPath>
        <RadialGradient
          id={`${id}-rays`}
          cx={0}
          cy={0}
          r={horizonRadius}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0.1} stopColor={color} stopOpacity={0} />
          <Stop offset={1} stopColor={color} stopOpacity={0.11} />
        </RadialGradient>
        <RadialGradient id={`${id}-core`}>
          <Stop offset={0} stopColor={color} stopOpacity={0.6} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={area} fill={color} fillOpacity={opacity} />
      <G clipPath={`url(#${id}-outside)`} clipRule="evenodd" stroke={color}>
        <FadingStroke
          pathData={outline}
          width={FADE_RATIOS[variant] * horizonRadius}
          opacity={opacity}
        />
      </G>
      {variant !== 'glow' && (
        <G clipPath={`url(#${id}-inside)`}>
          {RAY_COUNTS.map((rayCount) => (
            <Path
              key={rayCount}
              d={createSkyPathData(createRays(rayCount), horizonRadius)}
              fill={`url(#${id}-rays)`}
            />
          ))}
        </G>
      )}
      {variant === 'cusp' && <Path d={area} fill={`url(#${id}-core)`} />}
      {variant === 'oval' && (
        <G stroke={color}>
          <G clipPath={`url(#${id}-inside)`}>
            <FadingStroke pathData={equatorwardEdge} width={0.3 * horizonRadius} opacity={0.5} />
          </G>
          <Path d={equatorwardEdge} strokeWidth={1.5} />
        </G>
      )}
    </G>
  );
}

/** Evenly spaced wedges from the zenith to the horizon. */
function createRays(rayCount: number): SkyPath[] {
  const spacingDeg = 360 / rayCount;
  return Array.from({ length: rayCount }, (_, index) => [
    { azimuthDeg: 0, elevationDeg: 90 },
    { azimuthDeg: index * spacingDeg, elevationDeg: 0 },
    { azimuthDeg: (index + 0.5) * spacingDeg, elevationDeg: 0 },
  ]);
}

interface FadingStrokeProps {
  pathData: string;
  width: number;
  /** Reached on the centre line. */
  opacity: number;
}

function FadingStroke({ pathData, width, opacity }: FadingStrokeProps) {
  const layerOpacity = 1 - (1 - opacity) ** (1 / FADE_WIDTHS.length);
  return FADE_WIDTHS.map((fraction) => (
    <Path key={fraction} d={pathData} strokeWidth={fraction * width} strokeOpacity={layerOpacity} />
  ));
}
