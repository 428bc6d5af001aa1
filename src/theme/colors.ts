import type { TwilightPhase } from '@/domain/astronomy/twilight';
import { getStormLevel } from '@/domain/forecast/kp';
import type { StormLevel } from '@/domain/forecast/types';

import type { ColorName } from './palettes';

/** 4− on the scale of thirds, which NOAA calls "active". */
const MIN_ACTIVE_KP = 3.66;

export const TWILIGHT_COLOR_NAMES: Record<TwilightPhase, ColorName> = {
  day: 'phaseDay',
  civil: 'phaseCivil',
  nautical: 'phaseNautical',
  astronomical: 'phaseAstronomical',
  night: 'phaseNight',
};

/** Appends an alpha channel to a "#RRGGBB" `color`; `opacity` runs from 0 to 1. */
export function addOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getStormColorName(level: StormLevel): ColorName {
  return level === 0 ? 'kpActive' : `g${level}`;
}

export function getKpColorName(kp: number): ColorName {
  return kp < MIN_ACTIVE_KP ? 'kpQuiet' : getStormColorName(getStormLevel(kp));
}
