import type { CelestialBody, SkyTarget } from './celestialBody';
import { getGeocentricElevation } from './frames';
import { createGroundTrack, getSubpoint } from './groundTrack';
import { getHorizontalPosition } from './positions';
import { MIN_SUN_ELEVATION_DEG } from './twilight';
import { findZeroCrossings } from './zeroCrossings';
import { toRadians } from '../geo/angles';
import type { GeoPosition } from '../geo/position';
import { assertFiniteNumbers } from '../math';
import { DAY_MS } from '../time/duration';

export interface RiseSetEvent {
  kind: 'rise' | 'set';
  timeMs: number;
}

export interface Transit {
  timeMs: number;
  /** Negative when the target passes the meridian below the horizon. */
  elevationDeg: number;
}

const MOON_HORIZON_DEG = 0.125;
const POINT_SOURCE_HORIZON_DEG = -0.567;
const MAX_SEARCH_MS = 366 * DAY_MS;

/** Upper bounds, in degrees per day. */
const MAX_DECLINATION_RATES: Record<CelestialBody, number> = {
  sun: 0.41,
  moon: 8,
  mercury: 1.2,
  venus: 0.7,
  mars: 0.4,
  jupiter: 0.12,
  saturn: 0.07,
  uranus: 0.03,
  neptune: 0.02,
};
const MAX_PRECESSION_RATE = 0.0001;

/** The geocentric elevation of the centre of `target` when its upper limb meets the horizon. */
function getHorizonElevation(target: SkyTarget): number {
  if (target === 'sun') return MIN_SUN_ELEVATION_DEG.day;
  return target === 'moon' ? MOON_HORIZON_DEG : POINT_SOURCE_HORIZON_DEG;
}

/** Whether `target` has risen, by the same definition as `findRiseSetEvents`. */
export function isAboveHorizon(target: SkyTarget, position: GeoPosition, timeMs: number): boolean {
  return (
    getGeocentricElevation(position, getSubpoint(target, timeMs)) > getHorizonElevation(target)
  );
}

/** Every rise and set from `startMs` to `endMs`, in time order. */
export function findRiseSetEvents(
  target: SkyTarget,
  position: GeoPosition,
  startMs: number,
  endMs: number,
): RiseSetEvent[] {
  assertFiniteNumbers({ lat: position.lat, lon: position.lon, startMs, endMs });
  const range = { startMs, endMs };
  const track = createGroundTrack(target, range);
  const horizonDeg = getHorizonElevation(target);
  return findZeroCrossings(
    (timeMs) => getGeocentricElevation(position, track(timeMs)) - horizonDeg,
    range,
  ).map(({ timeMs, isAscending }) => ({ kind: isAscending ? 'rise' : 'set', timeMs }));
}

/** Every upper meridian transit from `startMs` to `endMs`, in time order. */
export function findTransits(
  target: SkyTarget,
  position: GeoPosition,
  startMs: number,
  endMs: number,
): Transit[] {
  const range = { startMs, endMs };
  const track = createGroundTrack(target, range);
  return findZeroCrossings((timeMs) => Math.sin(toRadians(position.lon - track(timeMs).lon)), range)
    .filter(({ isAscending }) => isAscending)
    .map(({ timeMs }) => ({
      timeMs,
      elevationDeg: getHorizontalPosition(target, position, timeMs).elevationDeg,
    }));
}

/** The first rise or set after `startMs`, or null when there is none within a year. */
export function findNextRiseSetEvent(
  target: SkyTarget,
  position: GeoPosition,
  startMs: number,
): RiseSetEvent | null {
  let timeMs = startMs;
  while (timeMs < startMs + MAX_SEARCH_MS) {
    const skippedDayCount = Math.floor(getMinDaysToHorizon(target, position, timeMs));
    if (skippedDayCount === 0) {
      const event = findRiseSetEvents(target, position, timeMs, timeMs + DAY_MS).at(0);
      if (event) return event;
    }
    timeMs += Math.max(1, skippedDayCount) * DAY_MS;
  }
  return null;
}

/** A lower bound on the time until the daily circle of `target` touches the horizon. */
function getMinDaysToHorizon(target: SkyTarget, { lat }: GeoPosition, timeMs: number): number {
  const decDeg = getSubpoint(target, timeMs).lat;
  const horizonDeg = getHorizonElevation(target);
  const maxElevationDeg = 90 - Math.abs(lat - decDeg);
  const minElevationDeg = Math.abs(lat + decDeg) - 90;
  const maxRate = typeof target === 'string' ? MAX_DECLINATION_RATES[target] : MAX_PRECESSION_RATE;
  return Math.max(0, horizonDeg - maxElevationDeg, minElevationDeg - horizonDeg) / maxRate;
}
