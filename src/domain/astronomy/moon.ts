import {
  Body,
  Illumination,
  MoonPhase as getEclipticElongation,
  SearchMoonPhase,
} from 'astronomy-engine';

import { getHorizontalPosition } from './positions';
import { getBearing } from '../geo/greatCircle';
import type { GeoPosition } from '../geo/position';
import { DAY_MS } from '../time/duration';

export interface MoonPhase {
  /** The Moon's ecliptic longitude minus the Sun's: 0 new, 90 first quarter, 180 full. */
  phaseAngleDeg: number;
  illuminatedFraction: number;
  /** Time since the last new Moon. */
  ageDays: number;
}

const MAX_LUNATION_DAYS = 31;
/** A principal phase keeps its name for about half a day on either side. */
const PRINCIPAL_PHASE_TOLERANCE_DEG = 7;
const PRINCIPAL_PHASE_NAMES = ['New Moon', 'First quarter', 'Full Moon', 'Last quarter'];
const INTERMEDIATE_PHASE_NAMES = [
  'Waxing crescent',
  'Waxing gibbous',
  'Waning gibbous',
  'Waning crescent',
];

export function getMoonIlluminatedFraction(timeMs: number): number {
  return Illumination(Body.Moon, new Date(timeMs)).phase_fraction;
}

/** Searches for the last new Moon, which takes milliseconds: not for use in every frame. */
export function getMoonPhase(timeMs: number): MoonPhase {
  const date = new Date(timeMs);
  const newMoon = SearchMoonPhase(0, date, -MAX_LUNATION_DAYS);
  if (!newMoon)
    throw new Error(`No new Moon in ${MAX_LUNATION_DAYS} days before timeMs ${timeMs}.`);
  return {
    phaseAngleDeg: getEclipticElongation(date),
    illuminatedFraction: getMoonIlluminatedFraction(timeMs),
    ageDays: (timeMs - newMoon.date.getTime()) / DAY_MS,
  };
}

/** For example "Waxing crescent". */
export function getMoonPhaseName(phaseAngleDeg: number): string {
  const nearestQuarter = Math.round(phaseAngleDeg / 90);
  return Math.abs(phaseAngleDeg - nearestQuarter * 90) <= PRINCIPAL_PHASE_TOLERANCE_DEG
    ? PRINCIPAL_PHASE_NAMES[nearestQuarter % 4]
    : INTERMEDIATE_PHASE_NAMES[Math.floor(phaseAngleDeg / 90)];
}

/**
 * The direction of the Moon's lit side for an upright observer who faces it, in degrees clockwise
 * from the top of the disc: 90 is lit on the right, 270 on the left.
 */
export function getMoonBrightLimbAngle(position: GeoPosition, timeMs: number): number {
  const moon = getHorizontalPosition('moon', position, timeMs);
  const sun = getHorizontalPosition('sun', position, timeMs);
  // On a sphere whose pole is the zenith, this is the bearing from the Moon to the Sun.
  return getBearing(
    { lat: moon.elevationDeg, lon: moon.azimuthDeg },
    { lat: sun.elevationDeg, lon: sun.azimuthDeg },
  );
}

export interface MoonAppearance {
  illuminatedFraction: number;
  isWaxing: boolean;
  /** Clockwise from the north-up view, in which a waxing Moon is lit on the right. */
  rotationDeg: number;
}

/**
 * The Moon as an upright observer at `position` sees it. Below the horizon it has the usual
 * orientation of that hemisphere, and with no `position` it is north-up.
 */
export function getMoonAppearance(position: GeoPosition | null, timeMs: number): MoonAppearance {
  const isWaxing = getEclipticElongation(new Date(timeMs)) < 180;
  const phase = { illuminatedFraction: getMoonIlluminatedFraction(timeMs), isWaxing };
  if (!position) return { ...phase, rotationDeg: 0 };
  if (getHorizontalPosition('moon', position, timeMs).elevationDeg < 0) {
    return { ...phase, rotationDeg: position.lat < 0 ? 180 : 0 };
  }
  return {
    ...phase,
    rotationDeg: getMoonBrightLimbAngle(position, timeMs) - (isWaxing ? 90 : 270),
  };
}
