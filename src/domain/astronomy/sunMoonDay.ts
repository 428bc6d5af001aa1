import { getGeocentricElevation } from './frames';
import { createGroundTrack } from './groundTrack';
import { getGeocentricVectorKm } from './positions';
import {
  findNextRiseSetEvent,
  findRiseSetEvents,
  findTransits,
  isAboveHorizon,
  type RiseSetEvent,
  type Transit,
} from './riseSet';
import { getTwilightPhase, MIN_SUN_ELEVATION_DEG, type TwilightPhase } from './twilight';
import { findZeroCrossings } from './zeroCrossings';
import { toDegrees, toRadians } from '../geo/angles';
import { EARTH_RADIUS_KM, type GeoPosition } from '../geo/position';
import { getVectorLength } from '../geo/vector';
import { MINUTE_MS, type TimeRange } from '../time/duration';

const CURVE_STEP_MS = 10 * MINUTE_MS;

export interface ElevationSample {
  timeMs: number;
  elevationDeg: number;
}

export interface BodyDay {
  /** Every 10 minutes, both ends of the day included; with parallax, without refraction. */
  curve: ElevationSample[];
  /** Zero, one or two of each kind, in time order. */
  events: RiseSetEvent[];
  transits: Transit[];
  /** Null unless the body neither rises nor sets that day. */
  allDay: { state: 'up' | 'down'; nextEvent: RiseSetEvent | null } | null;
}

export interface TwilightInterval extends TimeRange {
  phase: TwilightPhase;
}

export interface SunMoonDay {
  sun: BodyDay;
  moon: BodyDay;
  /** Adjacent intervals that cover the whole day. */
  twilightIntervals: TwilightInterval[];
  /** The Moon is down and the Sun is below −12°, where twilight no longer hides aurora. */
  darkMoonlessIntervals: TimeRange[];
}

export function computeSunMoonDay(position: GeoPosition, day: TimeRange): SunMoonDay {
  const sun = computeBodyDay('sun', position, day);
  const moon = computeBodyDay('moon', position, day);
  const sunTrack = createGroundTrack('sun', day);
  const getSunElevationAt = (timeMs: number) => getGeocentricElevation(position, sunTrack(timeMs));
  const findSunCrossings = (elevationDeg: number) =>
    findZeroCrossings((timeMs) => getSunElevationAt(timeMs) - elevationDeg, day);

  const phaseChanges = Object.values(MIN_SUN_ELEVATION_DEG).flatMap(findSunCrossings);
  const twilightIntervals = splitRange(day, phaseChanges).map((interval) => ({
    ...interval,
    phase: getTwilightPhase(getSunElevationAt(getMidpoint(interval))),
  }));

  const darknessChanges = [...findSunCrossings(MIN_SUN_ELEVATION_DEG.nautical), ...moon.events];
  const darkMoonlessIntervals = splitRange(day, darknessChanges).filter(
    (interval) =>
      getSunElevationAt(getMidpoint(interval)) <= MIN_SUN_ELEVATION_DEG.nautical &&
      !isAboveHorizon('moon', position, getMidpoint(interval)),
  );

  return { sun, moon, twilightIntervals, darkMoonlessIntervals };
}

function computeBodyDay(body: 'sun' | 'moon', position: GeoPosition, day: TimeRange): BodyDay {
  const curve = computeElevationCurve(body, position, day);
  const events = findRiseSetEvents(body, position, day.startMs, day.endMs);
  const transits = findTransits(body, position, day.startMs, day.endMs);
  if (events.length > 0) return { curve, events, transits, allDay: null };
  const state = isAboveHorizon(body, position, day.startMs) ? 'up' : 'down';
  const nextEvent = findNextRiseSetEvent(body, position, day.endMs);
  return { curve, events, transits, allDay: { state, nextEvent } };
}

function computeElevationCurve(
  body: 'sun' | 'moon',
  position: GeoPosition,
  day: TimeRange,
): ElevationSample[] {
  const track = createGroundTrack(body, day);
  const distanceKm = getVectorLength(getGeocentricVectorKm(body, getMidpoint(day)));
  const parallaxDeg = toDegrees(EARTH_RADIUS_KM / distanceKm);
  const stepCount = Math.ceil((day.endMs - day.startMs) / CURVE_STEP_MS);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const timeMs = Math.min(day.startMs + index * CURVE_STEP_MS, day.endMs);
    const geocentricDeg = getGeocentricElevation(position, track(timeMs));
    return {
      timeMs,
      elevationDeg: geocentricDeg - parallaxDeg * Math.cos(toRadians(geocentricDeg)),
    };
  });
}

function splitRange(range: TimeRange, events: readonly { timeMs: number }[]): TimeRange[] {
  const times = new Set([range.startMs, range.endMs, ...events.map(({ timeMs }) => timeMs)]);
  const sortedTimes = [...times].sort((a, b) => a - b);
  return sortedTimes.slice(1).map((endMs, index) => ({ startMs: sortedTimes[index], endMs }));
}

function getMidpoint({ startMs, endMs }: TimeRange): number {
  return (startMs + endMs) / 2;
}
