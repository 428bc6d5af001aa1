import { Color } from 'three';

import { MIN_SUN_ELEVATION_DEG } from '@/domain/astronomy/twilight';
import { clamp, lerp } from '@/domain/math';
import { createColorUniform } from '@/rendering/createMaterial';

export interface SkyLighting {
  zenithColor: Color;
  horizonColor: Color;
  /** Added near the horizon on the Sun's side. */
  glowColor: Color;
  /** How many magnitudes of faint stars the sky's brightness hides. */
  magnitudeLoss: number;
  /** The visibility of the Milky Way and the aurora, from 0 to 1. */
  darkness: number;
}

const NO_ATMOSPHERE_DEG = -24;
const FULL_DAYLIGHT_DEG = 12;

function createKeyframe(
  sunElevationDeg: number,
  colors: string[],
  magnitudeLoss: number,
  darkness: number,
) {
  const [zenithColor, horizonColor, glowColor] = colors.map(
    (color) => createColorUniform(color).value,
  );
  return { sunElevationDeg, zenithColor, horizonColor, glowColor, magnitudeLoss, darkness };
}

const KEYFRAMES = [
  createKeyframe(NO_ATMOSPHERE_DEG, ['#000000', '#020308', '#000000'], 0, 1),
  createKeyframe(-18, ['#020512', '#0E1E42', '#000000'], 0, 1),
  createKeyframe(-12, ['#040B24', '#172C5C', '#1C2226'], 0.7, 0.75),
  createKeyframe(-6, ['#0A1A48', '#3A4680', '#D0601A'], 2.4, 0.1),
  createKeyframe(-1, ['#163574', '#8C7C9E', '#FF8A1E'], 5.5, 0),
  createKeyframe(4, ['#1B4890', '#9CAAC4', '#F0A040'], 8.5, 0),
  createKeyframe(FULL_DAYLIGHT_DEG, ['#1C55AC', '#A2C8EC', '#38342A'], 10, 0),
];

/** The argument of `getSkyLighting`. It is clamped so that an animation spends no time unchanged. */
export function getLightingElevation(sunElevationDeg: number, hasSkyColor: boolean): number {
  return hasSkyColor
    ? clamp(sunElevationDeg, MIN_SUN_ELEVATION_DEG.astronomical, FULL_DAYLIGHT_DEG)
    : NO_ATMOSPHERE_DEG;
}

export function getSkyLighting(elevationDeg: number): SkyLighting {
  const passedCount = KEYFRAMES.filter((frame) => frame.sunElevationDeg <= elevationDeg).length;
  const endIndex = clamp(passedCount, 1, KEYFRAMES.length - 1);
  const [start, end] = KEYFRAMES.slice(endIndex - 1);
  const fraction =
    (elevationDeg - start.sunElevationDeg) / (end.sunElevationDeg - start.sunElevationDeg);
  return {
    zenithColor: new Color().lerpColors(start.zenithColor, end.zenithColor, fraction),
    horizonColor: new Color().lerpColors(start.horizonColor, end.horizonColor, fraction),
    glowColor: new Color().lerpColors(start.glowColor, end.glowColor, fraction),
    magnitudeLoss: lerp(start.magnitudeLoss, end.magnitudeLoss, fraction),
    darkness: lerp(start.darkness, end.darkness, fraction),
  };
}
