import { CUSP_ALTITUDE_KM } from './cusp';
import { AURORA_ALTITUDE_KM, type BandEdges, type Oval } from './oval';
import { clipPolygon, clipPolyline, projectPolyline, type SkyPath } from './skyProjection';
import {
  findNearestEdge,
  findNearestIndex,
  getHemisphereOval,
  getVisibilityStatus,
  type NearestEdge,
  type VisibilityStatus,
} from './visibility';
import { getLocalAxes, type LocalAxes } from '../geo/greatCircle';
import type { GeoPosition } from '../geo/position';
import { scaleVector, type Vector } from '../geo/vector';

/** The part of a band above the horizon. Join the points with straight lines on a polar plot. */
export interface SkyBand {
  /**
   * One closed polygon to fill, under either fill rule. Do not stroke it: it joins separate parts
   * and holes by seams of zero width.
   */
  polygon: SkyPath;
  /** Open polylines to stroke; none when that edge is below the horizon. */
  polewardEdges: SkyPath[];
  equatorwardEdges: SkyPath[];
}

export interface SkyOval {
  status: VisibilityStatus;
  /** Null when it is wholly below the horizon. */
  band: SkyBand | null;
  /** Null when it is wholly below the horizon. */
  cusp: SkyBand | null;
  nearestEdge: NearestEdge;
}

/** The oval and the cusp at their emission heights, as seen from `position`. */
export function computeSkyOval(oval: Oval, position: GeoPosition): SkyOval {
  const axes = getLocalAxes(position);
  const { band, cusp } = getHemisphereOval(oval, axes.up);
  return {
    status: getVisibilityStatus(oval, position),
    band: projectStrip(cutRing(band, axes.up), AURORA_ALTITUDE_KM, axes),
    cusp: projectStrip(cusp, CUSP_ALTITUDE_KM, axes),
    nearestEdge: findNearestEdge(oval, position),
  };
}

/** Turns a ring into a strip whose two ends meet on the meridian farthest from `observer`. */
function cutRing({ poleward, equatorward }: BandEdges, observer: Vector): BandEdges {
  const cutIndex = findNearestIndex(equatorward, scaleVector(observer, -1));
  const cutEdge = (edge: Vector[]) => [...edge.slice(cutIndex), ...edge.slice(0, cutIndex + 1)];
  return { poleward: cutEdge(poleward), equatorward: cutEdge(equatorward) };
}

function projectStrip(
  { poleward, equatorward }: BandEdges,
  altitudeKm: number,
  axes: LocalAxes,
): SkyBand | null {
  const lastIndex = poleward.length - 1;
  const [equatorwardPath, endPath, polewardPath, startPath] = [
    equatorward,
    [equatorward[lastIndex], poleward[lastIndex]],
    [...poleward].reverse(),
    [poleward[0], equatorward[0]],
  ].map((side) => projectPolyline(side, altitudeKm, axes));

  const polygon = clipPolygon([...equatorwardPath, ...endPath, ...polewardPath, ...startPath]);
  if (!polygon) return null;
  return {
    polygon,
    polewardEdges: clipPolyline(polewardPath),
    equatorwardEdges: clipPolyline(equatorwardPath),
  };
}
