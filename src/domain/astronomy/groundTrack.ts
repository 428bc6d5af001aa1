import type { SkyTarget } from './celestialBody';
import { getEarthFixedVectorKm } from './positions';
import { normalizeLongitude } from '../geo/angles';
import type { GeoPosition } from '../geo/position';
import { convertToGeoPosition } from '../geo/vector';
import { lerp } from '../math';
import { HOUR_MS, type TimeRange } from '../time/duration';

/** Linear interpolation over this step misplaces the Moon by less than 0.005°. */
const NODE_STEP_MS = 3 * HOUR_MS;

/** The subpoint of a target as a function of time. Its longitude is not wrapped. */
type GroundTrack = (timeMs: number) => GeoPosition;

/** The position on Earth that has `target` in its zenith. */
export function getSubpoint(target: SkyTarget, timeMs: number): GeoPosition {
  return convertToGeoPosition(getEarthFixedVectorKm(target, timeMs));
}

/** Interpolates the ephemeris over a time range, so that a search can sample it cheaply. */
export function createGroundTrack(target: SkyTarget, { startMs, endMs }: TimeRange): GroundTrack {
  const segmentCount = Math.max(1, Math.ceil((endMs - startMs) / NODE_STEP_MS));
  const nodes = Array.from({ length: segmentCount + 1 }, (_, index) =>
    getSubpoint(target, startMs + index * NODE_STEP_MS),
  );
  return (timeMs) => {
    const nodeOffset = (timeMs - startMs) / NODE_STEP_MS;
    const index = Math.min(Math.floor(nodeOffset), segmentCount - 1);
    const fraction = nodeOffset - index;
    const from = nodes[index];
    const to = nodes[index + 1];
    return {
      lat: lerp(from.lat, to.lat, fraction),
      lon: from.lon + normalizeLongitude(to.lon - from.lon) * fraction,
    };
  };
}
