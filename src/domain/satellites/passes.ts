import { convertToLookAngles, getSatelliteVectorKm, isPositionSunlit } from './positions';
import type { Satellite } from './satellite';
import { getSunElevation } from '../astronomy/sun';
import { MIN_SUN_ELEVATION_DEG } from '../astronomy/twilight';
import { toDegrees } from '../geo/angles';
import type { GeoPosition, HorizontalPosition } from '../geo/position';
import { convertToUnitVector, getAngleBetween, type Vector } from '../geo/vector';
import { lerp } from '../math';
import { DAY_MS, SECOND_MS, type TimeRange } from '../time/duration';

export const PASS_SEARCH_DAYS = 3;

const POLAR_RADIUS_KM = 6356.7;
/** Covers the difference between geodetic and geocentric latitude. */
const FOOTPRINT_MARGIN_DEG = 0.5;
const MAX_STEPS_PER_ORBIT = 240;
const SEGMENTS_PER_PASS = 48;
const MIN_VISIBLE_ELEVATION_DEG = 10;

export interface PassPoint extends HorizontalPosition {
  timeMs: number;
}

/** `visible` means sunlit and at least 10° up in a dark sky, for some part of the pass. */
export type PassVisibility = 'visible' | 'tooLow' | 'skyTooBright' | 'inEarthShadow';

export interface SatellitePass {
  kind: 'pass';
  /** Null when the satellite is already up. `peak` then refers to the rest of the pass. */
  rise: PassPoint | null;
  peak: PassPoint;
  /** Null when the satellite stays up for more than `PASS_SEARCH_DAYS`. */
  set: PassPoint | null;
  visibility: PassVisibility;
}

/** `neverRises` and `alwaysUp` hold for the next `PASS_SEARCH_DAYS`. */
type PassPrediction = SatellitePass | { kind: 'neverRises' } | { kind: 'alwaysUp' };

interface TrackPoint extends PassPoint {
  /** Null once the satellite has decayed. */
  vectorKm: Vector | null;
}

interface Track {
  satellite: Satellite;
  observer: GeoPosition;
}

function getTrackPoint({ satellite, observer }: Track, timeMs: number): TrackPoint {
  const vectorKm = getSatelliteVectorKm(satellite, timeMs);
  if (!vectorKm) return { timeMs, vectorKm, azimuthDeg: 0, elevationDeg: -90 };
  return { timeMs, vectorKm, ...convertToLookAngles(vectorKm, observer) };
}

function isUp(point: PassPoint): boolean {
  return point.elevationDeg > 0;
}

/** A lower bound on the time until the satellite's footprint reaches the observer. */
function getMinTimeToRiseMs({ satellite, observer }: Track, vectorKm: Vector): number {
  const footprintDeg = toDegrees(Math.acos(POLAR_RADIUS_KM / satellite.maxRadiusKm));
  const distanceDeg = getAngleBetween(vectorKm, convertToUnitVector(observer));
  const eccentricity = satellite.record.ecco;
  const perigeeRateFactor = Math.sqrt((1 + eccentricity) / (1 - eccentricity) ** 3);
  const maxDegreesPerMs = (360 / satellite.periodMs) * perigeeRateFactor + 360 / DAY_MS;
  return (distanceDeg - footprintDeg - FOOTPRINT_MARGIN_DEG) / maxDegreesPerMs;
}

/** The first point, to a second, that is on the same side of the horizon as `after`. */
function bisectCrossing(track: Track, before: TrackPoint, after: TrackPoint): TrackPoint {
  if (after.timeMs - before.timeMs <= SECOND_MS) return after;
  const middle = getTrackPoint(track, (before.timeMs + after.timeMs) / 2);
  return isUp(middle) === isUp(after)
    ? bisectCrossing(track, before, middle)
    : bisectCrossing(track, middle, after);
}

function findHorizonCrossing(track: Track, start: TrackPoint): TrackPoint | null {
  const minStepMs = track.satellite.periodMs / MAX_STEPS_PER_ORBIT;
  let point = start;
  while (point.vectorKm && point.timeMs < start.timeMs + PASS_SEARCH_DAYS * DAY_MS) {
    const stepMs = Math.max(minStepMs, getMinTimeToRiseMs(track, point.vectorKm));
    const next = getTrackPoint(track, point.timeMs + stepMs);
    if (isUp(next) !== isUp(start)) return bisectCrossing(track, point, next);
    point = next;
  }
  return null;
}

function sampleTrack(track: Track, startMs: number, endMs: number): TrackPoint[] {
  return Array.from({ length: SEGMENTS_PER_PASS + 1 }, (_, index) =>
    getTrackPoint(track, lerp(startMs, endMs, index / SEGMENTS_PER_PASS)),
  );
}

/** Resamples around the highest of `points` until the samples are under a second apart. */
function findPeak(track: Track, points: TrackPoint[]): TrackPoint {
  const peak = points.reduce((a, b) => (b.elevationDeg > a.elevationDeg ? b : a));
  const index = points.indexOf(peak);
  const startMs = (points[index - 1] ?? peak).timeMs;
  const endMs = (points[index + 1] ?? peak).timeMs;
  return endMs - startMs <= 2 * SECOND_MS
    ? peak
    : findPeak(track, sampleTrack(track, startMs, endMs));
}

function getVisibility(observer: GeoPosition, points: TrackPoint[]): PassVisibility {
  const highPoints = points.filter((point) => point.elevationDeg >= MIN_VISIBLE_ELEVATION_DEG);
  if (highPoints.length === 0) return 'tooLow';
  const darkPoints = highPoints.filter(
    (point) => getSunElevation(observer, point.timeMs) <= MIN_SUN_ELEVATION_DEG.civil,
  );
  if (darkPoints.length === 0) return 'skyTooBright';
  return darkPoints.some(({ vectorKm, timeMs }) => vectorKm && isPositionSunlit(vectorKm, timeMs))
    ? 'visible'
    : 'inEarthShadow';
}

/** The pass in progress at `startMs`, or else the next one. */
export function findNextPass(
  satellite: Satellite,
  observer: GeoPosition,
  startMs: number,
): PassPrediction {
  const track = { satellite, observer };
  const start = getTrackPoint(track, startMs);
  const first = isUp(start) ? start : findHorizonCrossing(track, start);
  if (!first) return { kind: 'neverRises' };
  const rise = first === start ? null : first;
  const set = findHorizonCrossing(track, first);
  if (!rise && !set) return { kind: 'alwaysUp' };

  const endMs = set?.timeMs ?? first.timeMs + PASS_SEARCH_DAYS * DAY_MS;
  const points = sampleTrack(track, first.timeMs, endMs);
  const visibility = getVisibility(observer, points);
  return { kind: 'pass', rise, peak: findPeak(track, points), set, visibility };
}

/** The first `visible` pass that peaks within `range`, or null. */
export function findVisiblePass(
  satellite: Satellite,
  observer: GeoPosition,
  { startMs, endMs }: TimeRange,
): SatellitePass | null {
  const pass = findNextPass(satellite, observer, startMs);
  if (pass.kind !== 'pass' || pass.peak.timeMs > endMs) return null;
  if (pass.visibility === 'visible') return pass;
  return pass.set && findVisiblePass(satellite, observer, { startMs: pass.set.timeMs, endMs });
}
