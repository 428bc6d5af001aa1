import { SUN_AND_MOON } from '@/domain/astronomy/bodyText';
import { getBodyName } from '@/domain/astronomy/celestialBody';
import type { SkySnapshot } from '@/domain/compass/skySnapshot';
import { formatNumber } from '@/domain/formatNumber';
import { formatDistance } from '@/domain/geo/format';
import type { Units } from '@/domain/settings/settings';

import {
  getPolarPoint,
  getRingRadius,
  type PlotPoint,
  projectDirection,
  RING_ELEVATIONS_DEG,
} from './plotGeometry';

/** The length of the arrow to an oval below the horizon, relative to the horizon's radius. */
export const POINTER_LENGTH_RATIO = 0.78;
export const MARKER_RADIUS = 13;

const BODY_LABEL_RADIUS = 21;
const POINTER_LABEL_RADIUS = 30;
const RING_LABEL_RADIUS = 12;
const LINE_CLEARANCE = 7;
const POINTER_SAMPLE_FRACTIONS = [0.2, 0.35, 0.5, 0.65, 0.8, 0.95];
/** In order of preference, relative to the direction of the plot's centre. */
const CANDIDATE_ANGLES_DEG = [0, 30, -30, 60, -60, 90, -90, 120, -120, 150, -150, 180];
const CANDIDATE_GAPS = [1, 14, 28, 42, 56];

/** Labels stay upright while the dial turns, so each reserves the circle that it sweeps. */
interface PlotCircle extends PlotPoint {
  radius: number;
}

interface DialLabel extends PlotCircle {
  title: string;
  /** Absent for an elevation ring. */
  value?: string;
}

/** Places labels inside the horizon, clear of the markers and each other at any rotation. */
export function layOutDialLabels(
  snapshot: SkySnapshot,
  horizonRadius: number,
  units: Units,
): DialLabel[] {
  const requests = SUN_AND_MOON.map((body) => ({
    title: getBodyName(body),
    value: `${formatNumber(snapshot[body].elevationDeg)}°`,
    radius: BODY_LABEL_RADIUS,
    azimuthDeg: snapshot[body].azimuthDeg,
    anchor: { ...projectDirection(snapshot[body], horizonRadius), radius: MARKER_RADIUS },
  }));
  const obstacles = [
    { x: 0, y: 0, radius: LINE_CLEARANCE },
    ...requests.map(({ anchor }) => anchor),
  ];

  if (snapshot.aurora && !snapshot.aurora.band) {
    const { bearingDeg, distanceKm } = snapshot.aurora.nearestEdge;
    const pointerCircles = POINTER_SAMPLE_FRACTIONS.map((fraction) => ({
      ...getPolarPoint(bearingDeg, fraction * POINTER_LENGTH_RATIO * horizonRadius),
      radius: LINE_CLEARANCE,
    }));
    obstacles.push(...pointerCircles);
    requests.push({
      title: 'Oval',
      value: formatDistance(distanceKm, units),
      radius: POINTER_LABEL_RADIUS,
      azimuthDeg: bearingDeg,
      anchor: pointerCircles[pointerCircles.length - 2],
    });
  }

  const labels: DialLabel[] = [];
  const isUnobstructed = (circle: PlotCircle) =>
    Math.hypot(circle.x, circle.y) + circle.radius <= horizonRadius &&
    ![...obstacles, ...labels].some((other) => doCirclesOverlap(circle, other));

  for (const { anchor, azimuthDeg, radius, title, value } of requests) {
    const circle = listCandidates(anchor, azimuthDeg + 180, radius).find(isUnobstructed);
    if (circle) labels.push({ ...circle, title, value });
  }
  const ringLabels = RING_ELEVATIONS_DEG.map((elevationDeg) => ({
    ...getPolarPoint(0, getRingRadius(elevationDeg, horizonRadius)),
    radius: RING_LABEL_RADIUS,
    title: `${elevationDeg}°`,
  }));
  const mirroredRingLabels = ringLabels.map((label) => ({ ...label, y: -label.y }));
  return labels.concat(
    ringLabels.every(isUnobstructed) ? ringLabels : mirroredRingLabels.filter(isUnobstructed),
  );
}

function listCandidates(anchor: PlotCircle, inwardDeg: number, radius: number): PlotCircle[] {
  return CANDIDATE_GAPS.flatMap((gap) =>
    CANDIDATE_ANGLES_DEG.map((angleDeg) => {
      const offset = getPolarPoint(inwardDeg + angleDeg, anchor.radius + gap + radius);
      return { x: anchor.x + offset.x, y: anchor.y + offset.y, radius };
    }),
  );
}

function doCirclesOverlap(a: PlotCircle, b: PlotCircle): boolean {
  return Math.hypot(a.x - b.x, a.y - b.y) < a.radius + b.radius;
}
